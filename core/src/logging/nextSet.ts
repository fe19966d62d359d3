import { compareText } from '../common';
import {
  type BeatenBest,
  bestsBeatenBy,
  type BestsState,
  doubtAbout,
  type ExerciseRules,
  isFarther,
  isHeavier,
  isSameLoad,
  type PlacedSet,
  setProblem,
  type SetValues,
  type WorkoutExercise,
  type WorkoutLog,
} from '../training';
import { setsToGo, type WorkoutEntry, workingSets } from './entries';
import { inputsOf } from './setInputs';

const STARTING_REPS = 10;

const plannedValues = (item: WorkoutExercise): SetValues => ({
  reps: item.targetReps,
  loadKg: item.targetLoadKg,
  seconds: item.targetSeconds,
  distanceM: item.targetDistanceM,
});

/** Only the values that the exercise is measured in. */
export function valuesFor(exercise: ExerciseRules, from: Partial<SetValues>): SetValues {
  const values: SetValues = { reps: null, loadKg: null, seconds: null, distanceM: null };
  for (const input of inputsOf(exercise)) values[input] = from[input] ?? null;
  return values;
}

/** The sets still to go, exactly as prescribed. None if the plan leaves a value to the patient. */
export function setsAsPlanned(exercise: ExerciseRules, entry: WorkoutEntry): SetValues[] {
  const planned = valuesFor(exercise, plannedValues(entry.item));
  const lacksLoad = inputsOf(exercise).includes('loadKg') && planned.loadKg === null;
  return lacksLoad || setProblem(exercise, planned)
    ? []
    : Array.from({ length: setsToGo(entry) }, () => planned);
}

const isSameSet = (a: SetValues, b: SetValues | undefined): boolean =>
  b !== undefined &&
  isSameLoad(a.loadKg ?? 0, b.loadKg ?? 0) &&
  a.reps === b.reps &&
  a.seconds === b.seconds &&
  a.distanceM === b.distanceM;

/**
 * The working sets of the last workout before this one. `history` is oldest first. For an exercise
 * listed twice, they are those of the same `listing`, if it had any.
 */
export function lastTimeSets<Item extends PlacedSet & { listing?: number | null }>(
  history: readonly Item[],
  workout: Pick<WorkoutLog, 'id' | 'startedAt'>,
  listing: number | null = null,
): Item[] {
  const found: Item[] = [];
  // From the end, so that years of earlier sets are never looked at.
  for (let at = history.length - 1; at >= 0; at--) {
    const set = history[at];
    if (!set || (found[0] && found[0].workoutLogId !== set.workoutLogId)) break;
    const order =
      compareText(set.startedAt, workout.startedAt) || compareText(set.workoutLogId, workout.id);
    if (order < 0 && !set.isWarmup) found.unshift(set);
  }
  const alike = found.filter(set => listing !== null && set.listing === listing);
  return alike.length > 0 ? alike : found;
}

/**
 * The values that the next set starts from: the plan's, else last time's. Once the patient has
 * done a set differently, the next repeats what they did.
 */
export function prefillFor(
  exercise: ExerciseRules,
  { item, sets }: Pick<WorkoutEntry, 'item' | 'sets'>,
  lastTime: readonly SetValues[],
): SetValues {
  const planned = plannedValues(item);
  const expectedAt = (index: number): SetValues => {
    const before = lastTime[Math.min(index, lastTime.length - 1)];
    // A planned time with last time's distance would make up a pace.
    if (exercise.metric === 'distance') {
      return valuesFor(exercise, planned.distanceM || planned.seconds ? planned : { ...before });
    }
    return valuesFor(exercise, {
      loadKg: planned.loadKg ?? before?.loadKg,
      reps: planned.reps ?? before?.reps ?? STARTING_REPS,
      seconds: planned.seconds ?? before?.seconds,
    });
  };
  const done = workingSets(sets);
  const previous = done[done.length - 1];
  return previous && !isSameSet(previous, expectedAt(done.length - 1))
    ? valuesFor(exercise, previous)
    : expectedAt(done.length);
}

function goesPastPlan(exercise: ExerciseRules, { item, sets }: WorkoutEntry, set: SetValues) {
  const planned = plannedValues(item);
  const [load, plannedLoad] = [set.loadKg ?? 0, planned.loadKg];
  // With both a distance and a time prescribed, the harder run is the quicker one.
  const direction = planned.distanceM ? -1 : 1;
  return (
    workingSets(sets).length >= (item.targetSets ?? Infinity) ||
    (set.reps ?? 0) > (planned.reps ?? Infinity) ||
    (plannedLoad !== null &&
      (exercise.isAssisted ? isHeavier(plannedLoad, load) : isHeavier(load, plannedLoad))) ||
    (planned.distanceM !== null && isFarther(set.distanceM ?? 0, planned.distanceM)) ||
    (planned.seconds !== null &&
      ((set.seconds ?? planned.seconds) - planned.seconds) * direction > 0)
  );
}

/** The bests that the next set would beat. Silent about a set past what the coach prescribed. */
export const bestsWithinReach = (
  exercise: ExerciseRules,
  entry: WorkoutEntry,
  bests: BestsState,
  set: SetValues,
): BeatenBest[] =>
  goesPastPlan(exercise, entry, set) || doubtAbout(exercise, bests, set)
    ? []
    : bestsBeatenBy(exercise, bests, set);

/** Whether to ask "Is that right?". A set as prescribed, or like one just done, is no surprise. */
export const isSurprising = (
  exercise: ExerciseRules,
  { item, sets }: Pick<WorkoutEntry, 'item' | 'sets'>,
  bests: BestsState,
  set: SetValues,
): boolean =>
  doubtAbout(exercise, bests, set) !== null &&
  ![valuesFor(exercise, plannedValues(item)), ...sets].some(known => isSameSet(set, known));
