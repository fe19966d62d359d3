import { groupBy, sumBy } from '../common';
import {
  type Exercise,
  type PlanItem,
  type SetLog,
  type WorkoutExercise,
  workoutExerciseSchema,
} from '../training';

/** One card of the logger: an exercise of the workout with the sets logged for it. */
export interface WorkoutEntry {
  /** Stays the same while other entries are added or moved. */
  key: string;
  item: WorkoutExercise;
  sets: readonly SetLog[];
}

export const workingSets = <Item extends Pick<SetLog, 'isWarmup'>>(sets: readonly Item[]): Item[] =>
  sets.filter(set => !set.isWarmup);

export const unplannedItem = (exerciseId: string): WorkoutExercise =>
  workoutExerciseSchema.parse({ exerciseId });

/** A copy of a plan day's targets, so that later edits to the plan leave the workout alone. */
export function snapshotOf(items: readonly PlanItem[]): WorkoutExercise[] {
  const listed = groupBy(items, item => item.exerciseId);
  return items.map(item => {
    const repeats = listed.get(item.exerciseId) ?? [];
    const listing = repeats.length > 1 ? repeats.indexOf(item) : null;
    return workoutExerciseSchema.parse({ ...item, listing });
  });
}

function takeShare(item: WorkoutExercise, sets: SetLog[]): SetLog[] {
  if (item.skipped) return [];
  const last = workingSets(sets)[(item.targetSets ?? Infinity) - 1];
  return sets.splice(0, last ? sets.indexOf(last) + 1 : sets.length);
}

/** The entries of one exercise. Sets that name none of them fill the first one first. */
function shareOut(items: readonly WorkoutExercise[], sets: readonly SetLog[]): WorkoutEntry[] {
  const listings = new Set(items.flatMap(item => item.listing ?? []));
  const areNumbered = listings.size === items.length;
  const isPlaced = ({ listing }: SetLog) =>
    areNumbered && listing !== null && listings.has(listing);
  const loose = sets.filter(set => !isPlaced(set));
  return items.map((item, at) => ({
    key: entryKey(item.exerciseId, areNumbered ? (item.listing ?? at) : at),
    item,
    sets: [
      ...(at === items.length - 1 ? loose : takeShare(item, loose)),
      ...sets.filter(set => isPlaced(set) && set.listing === item.listing),
    ],
  }));
}

/**
 * Gives each exercise its sets, which must be in order. An exercise may be listed twice, such as a
 * walk before and after. Sets of unlisted exercises come last.
 */
export function entriesOf(
  items: readonly WorkoutExercise[],
  sets: readonly SetLog[],
): WorkoutEntry[] {
  const setsOf = groupBy(sets, set => set.exerciseId);
  const listedIds = new Set(items.map(item => item.exerciseId));
  const all = [...items, ...[...setsOf.keys()].filter(id => !listedIds.has(id)).map(unplannedItem)];
  return [...groupBy(all, item => item.exerciseId)]
    .flatMap(([id, repeats]) => shareOut(repeats, setsOf.get(id) ?? []))
    .sort((a, b) => all.indexOf(a.item) - all.indexOf(b.item));
}

export const entryKey = (exerciseId: string, turn = 0): string => `${exerciseId} ${turn}`;

export const setsToGo = ({ item, sets }: WorkoutEntry): number =>
  item.skipped ? 0 : Math.max(0, (item.targetSets ?? 0) - workingSets(sets).length);

export const plannedSetsToGo = (entries: readonly WorkoutEntry[]): number =>
  sumBy(entries, setsToGo);

/** Skipped, or with every planned set done. An exercise with no plan is never settled. */
export const isSettled = (entry: WorkoutEntry): boolean =>
  entry.item.skipped || (entry.item.targetSets !== null && setsToGo(entry) === 0);

/** The entry to work on: the one at `key` or, once it is settled, the next that is not. */
export function entryToWorkOn(
  entries: readonly WorkoutEntry[],
  key: string | undefined,
): WorkoutEntry | undefined {
  const from = entries.findIndex(entry => entry.key === key);
  const isOpen = (entry: WorkoutEntry) => !isSettled(entry);
  return entries.slice(Math.max(0, from)).find(isOpen) ?? entries.find(isOpen);
}

/** The entry of the set that was logged last. */
export function latestEntry(entries: readonly WorkoutEntry[]): WorkoutEntry | undefined {
  const lastLogged = ({ sets }: WorkoutEntry) => sets[sets.length - 1]?.loggedAt ?? '';
  return entries.reduce<WorkoutEntry | undefined>(
    (latest, entry) => (latest && lastLogged(latest) >= lastLogged(entry) ? latest : entry),
    undefined,
  );
}

export function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/**
 * What takes an entry's place when it is swapped. Sets already done stay with the old exercise.
 * The new one inherits the sets still to go, but not a load or cue meant for another movement.
 */
export function swapFor(entry: WorkoutEntry, from: Exercise, to: Exercise): WorkoutExercise[] {
  const { item, sets } = entry;
  const countsReps = ({ metric }: Exercise) => metric === 'weight_reps' || metric === 'reps';
  const replacement = {
    ...unplannedItem(to.id),
    targetSets: setsToGo({ ...entry, item: { ...item, skipped: false } }) || null,
    targetReps: countsReps(to) ? item.targetReps : null,
    targetSeconds: from.metric === to.metric ? item.targetSeconds : null,
    restSeconds: item.restSeconds,
  };
  return sets.length > 0
    ? [{ ...item, skipped: !isSettled(entry) || item.skipped }, replacement]
    : [replacement];
}
