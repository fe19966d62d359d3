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
export const snapshotOf = (items: readonly PlanItem[]): WorkoutExercise[] =>
  items.map(item => workoutExerciseSchema.parse(item));

function takeShare(item: WorkoutExercise, sets: SetLog[]): SetLog[] {
  if (item.skipped) return [];
  const last = workingSets(sets)[(item.targetSets ?? Infinity) - 1];
  return sets.splice(0, last ? sets.indexOf(last) + 1 : sets.length);
}

/**
 * Gives each exercise its sets, which must be in order. An exercise listed twice, such as a walk
 * before and after, fills its first entry first. Sets of unlisted exercises come last.
 */
export function entriesOf(
  items: readonly WorkoutExercise[],
  sets: readonly SetLog[],
): WorkoutEntry[] {
  const setsLeft = groupBy(sets, set => set.exerciseId);
  const listed = groupBy(items, item => item.exerciseId);
  const unlisted = [...setsLeft.keys()].filter(id => !listed.has(id)).map(unplannedItem);
  return [...items, ...unlisted].map(item => {
    const repeats = listed.get(item.exerciseId) ?? [item];
    const turn = repeats.indexOf(item);
    const own = setsLeft.get(item.exerciseId) ?? [];
    return {
      key: entryKey(item.exerciseId, turn),
      item,
      sets: turn === repeats.length - 1 ? own : takeShare(item, own),
    };
  });
}

export const entryKey = (exerciseId: string, turn = 0): string => `${exerciseId} ${turn}`;

const setsToGo = ({ item, sets }: WorkoutEntry): number =>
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
