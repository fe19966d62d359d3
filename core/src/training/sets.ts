import { compareText, roundTo, sumBy, UNIT_SIZES } from '../common';
import type { Exercise } from './planRecords';
import type { SetLog, WorkoutLog } from './workoutRecords';

export type SetValues = Pick<SetLog, 'reps' | 'loadKg' | 'seconds' | 'distanceM'>;

/** All that the rules need to know of an exercise. */
export type ExerciseRules = Pick<Exercise, 'metric' | 'isAssisted'>;

/** Where a set falls in an exercise's history. `startedAt` is its workout's. */
export type SetPlace = Pick<SetLog, 'id' | 'workoutLogId' | 'setIndex'> &
  Pick<WorkoutLog, 'startedAt'>;

export type PlacedSet = SetPlace & SetValues & Pick<SetLog, 'isWarmup'>;

/** By workout start and then `setIndex`. Ids break ties, so every device agrees. */
export const compareSets = (a: SetPlace, b: SetPlace): number =>
  compareText(a.startedAt, b.startedAt) ||
  compareText(a.workoutLogId, b.workoutLogId) ||
  a.setIndex - b.setIndex ||
  compareText(a.id, b.id);

const JUDGED_FIELDS = [
  'id',
  'workoutLogId',
  'setIndex',
  'isWarmup',
  'reps',
  'loadKg',
  'seconds',
  'distanceM',
] as const;
type JudgedSet = Pick<SetLog, (typeof JUDGED_FIELDS)[number]>;

/** Whether two versions of a set agree in everything that bests depend on. */
export const judgeAlike = (a: JudgedSet, b: JudgedSet): boolean =>
  a === b || JUDGED_FIELDS.every(field => a[field] === b[field]);

// Gaps this small come from showing a value in the other unit: 100 kg is 220.5 lb is 100.017 kg.
const LOAD_TOLERANCE_KG = 0.05;
export const DISTANCE_TOLERANCE_M = 0.005 * UNIT_SIZES.mi;

export const isHeavier = (loadKg: number, thanKg: number): boolean =>
  roundTo(loadKg - thanKg, 6) > LOAD_TOLERANCE_KG;
export const isSameLoad = (a: number, b: number): boolean => !isHeavier(a, b) && !isHeavier(b, a);

export const isFarther = (distanceM: number, thanM: number): boolean =>
  roundTo(distanceM - thanM, 6) > DISTANCE_TOLERANCE_M;
export const isSameDistance = (a: number, b: number): boolean =>
  !isFarther(a, b) && !isFarther(b, a);

/** Load × (1 + reps / 30), without the float noise that would turn a tie into a best. */
export const estimateOneRepMax = (loadKg: number, reps: number): number =>
  roundTo((loadKg * (30 + reps)) / 30, 6);

/** Seconds per km. */
export const paceOf = (distanceM: number, seconds: number): number =>
  roundTo((seconds * UNIT_SIZES.km) / distanceM, 6);

/** Whether a set's load is weight lifted, as opposed to help or nothing at all. */
export const liftsLoad = (exercise: ExerciseRules): boolean =>
  exercise.metric === 'weight_reps' && !exercise.isAssisted;

export interface Lift {
  loadKg: number;
  reps: number;
}

export interface Run {
  distanceM: number;
  seconds: number;
}

export const liftIn = (exercise: ExerciseRules, { loadKg, reps }: SetValues): Lift | null =>
  liftsLoad(exercise) && loadKg && reps ? { loadKg, reps } : null;

export const runIn = (exercise: ExerciseRules, { distanceM, seconds }: SetValues): Run | null =>
  exercise.metric === 'distance' && distanceM && seconds ? { distanceM, seconds } : null;

/** Load × reps in kg, over working sets. */
export const volumeOf = (
  exercise: ExerciseRules,
  sets: readonly (SetValues & Pick<SetLog, 'isWarmup'>)[],
): number =>
  liftsLoad(exercise)
    ? sumBy(sets, set => (set.isWarmup ? 0 : (set.loadKg ?? 0) * (set.reps ?? 0)))
    : 0;

/** What a set lacks for its exercise, in words for a patient, or null. */
export function setProblem({ metric }: ExerciseRules, set: SetValues): string | null {
  switch (metric) {
    case 'weight_reps':
    case 'reps':
      return set.reps === null ? 'Enter the reps for this set.' : null;
    case 'duration':
      return set.seconds === null ? 'Enter the time for this set.' : null;
    case 'distance':
      // A walk prescribed in minutes may have no known distance.
      return set.distanceM === null && set.seconds === null
        ? 'Enter the distance or the time for this set.'
        : null;
  }
}
