import { catalogueExercise, setLogSchema, workoutExerciseSchema } from '../../training';

export const BENCH = catalogueExercise('ex-bench-press');
export const PLANK = catalogueExercise('ex-plank');
export const WALK = catalogueExercise('ex-walking');

export const itemOf = (exercise, targets = {}) =>
  workoutExerciseSchema.parse({ exerciseId: exercise.id, ...targets });

/** Sets of one exercise, in order. */
export const setsOf = (exercise, values, workoutLogId = 'today') =>
  values.map((set, setIndex) => ({
    ...setLogSchema.parse({ workoutLogId, exerciseId: exercise.id, setIndex, ...set }),
    id: `${workoutLogId}-${exercise.id}-${setIndex}`,
  }));

export const lift = (loadKg, reps, more) => ({
  loadKg,
  reps,
  seconds: null,
  distanceM: null,
  ...more,
});
