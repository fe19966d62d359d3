import { isHeavier, isSameDistance, type PlacedSet } from '../sets';

// Both take an exercise's sets oldest first, so that a tie stays with the set that came first.

/** The heaviest working set at each rep count done, fewest reps first. */
export function bestLoadPerReps<Item extends PlacedSet>(sets: readonly Item[]): Item[] {
  const byReps = new Map<number, Item>();
  for (const set of sets) {
    if (set.isWarmup || !set.reps || !set.loadKg) continue;
    if (isHeavier(set.loadKg, byReps.get(set.reps)?.loadKg ?? 0)) byReps.set(set.reps, set);
  }
  return [...byReps].sort(([a], [b]) => a - b).map(([, set]) => set);
}

/** The quickest working set at each distance done, shortest first. */
export function bestTimePerDistance<Item extends PlacedSet>(sets: readonly Item[]): Item[] {
  const rows: { distanceM: number; seconds: number; set: Item }[] = [];
  for (const set of sets) {
    const { distanceM, seconds } = set;
    if (set.isWarmup || !distanceM || !seconds) continue;
    const row = rows.find(other => isSameDistance(other.distanceM, distanceM));
    if (!row) rows.push({ distanceM, seconds, set });
    else if (seconds < row.seconds) Object.assign(row, { seconds, set });
  }
  return rows.sort((a, b) => a.distanceM - b.distanceM).map(row => row.set);
}
