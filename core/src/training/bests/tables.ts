import { compareText } from '../../common';
import {
  estimateOneRepMax,
  isHeavier,
  isSameDistance,
  liftIn,
  paceOf,
  runIn,
  type ExerciseRules,
  type PlacedSet,
  type SetValues,
} from '../sets';
import type { BestKind } from './state';

// These take an exercise's sets oldest first, so that a tie stays with the set that came first.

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

function valueOfKind(exercise: ExerciseRules, kind: BestKind, set: SetValues): number | null {
  const lift = liftIn(exercise, set);
  const run = runIn(exercise, set);
  switch (kind) {
    case 'max_load':
      return lift && lift.loadKg;
    case 'est_1rm':
      return lift && estimateOneRepMax(lift.loadKg, lift.reps);
    case 'max_reps':
      return lift ? null : set.reps;
    case 'longest':
      return exercise.metric === 'distance' ? set.distanceM : set.seconds;
    case 'fastest':
      return run && paceOf(run.distanceM, run.seconds);
  }
}

/** Each day's top working set by one kind of best, oldest first. */
export function dailyTops<Item extends PlacedSet & { date: string }>(
  exercise: ExerciseRules,
  kind: BestKind,
  sets: readonly Item[],
): { date: string; value: number; set: Item }[] {
  const tops = new Map<string, { date: string; value: number; set: Item }>();
  for (const set of sets) {
    const value = set.isWarmup ? null : valueOfKind(exercise, kind, set);
    if (value === null) continue;
    const top = tops.get(set.date);
    if (!top || (kind === 'fastest' ? value < top.value : value > top.value)) {
      tops.set(set.date, { date: set.date, value, set });
    }
  }
  return [...tops.values()].sort((a, b) => compareText(a.date, b.date));
}
