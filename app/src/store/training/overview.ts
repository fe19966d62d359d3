import {
  compareSets,
  type Exercise,
  groupBy,
  mondayOf,
  shiftDay,
  sumBy,
  type WorkoutLog,
} from '@coachfit/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { selectRecords } from '../records/selectors';
import { type ExerciseHistory, type PastSet, selectExerciseHistory } from './exerciseHistory';
import { selectExercise, selectWorkouts, workoutDay } from './selectors';
import { selectWorkoutTotals, selectWorkoutVolume } from './totals';

export const selectFinishedWorkouts = createSelector([selectWorkouts], workouts =>
  workouts.filter(workout => workout.status === 'completed'),
);

const selectWorkoutsByDay = createSelector([selectWorkouts], workouts =>
  groupBy(workouts, workoutDay),
);

export const selectWorkoutsOn = (state: RootState, days: string[]): WorkoutLog[] =>
  days.flatMap(day => selectWorkoutsByDay(state).get(day) ?? []);

const weekFrom = (firstDay: string) => Array.from({ length: 7 }, (_, at) => shiftDay(firstDay, at));

/** The Monday-to-Sunday week around `day`. A draft's sets count before the draft itself does. */
export function selectWeekTotals(state: RootState, day: string) {
  const workouts = selectWorkoutsOn(state, weekFrom(mondayOf(day)));
  const totals = workouts.map(workout => selectWorkoutTotals(state, workout.id));
  return {
    workouts: workouts.filter(workout => workout.status === 'completed').length,
    bests: sumBy(totals, total => total.bests),
    volumeKg: sumBy(totals, total => total.volumeKg),
  };
}

/**
 * The volume of each of the last `count` spans of seven days, oldest first. Today counts only once
 * it has a finished workout, or every training day would begin with a dip.
 */
export function selectWeeklyVolumes(state: RootState, today: string, count: number): number[] {
  const hasTrained = selectWorkoutsOn(state, [today]).some(log => log.status === 'completed');
  const firstDay = shiftDay(today, (hasTrained ? 1 : 0) - 7 * count);
  return Array.from({ length: count }, (_, at) =>
    sumBy(selectWorkoutsOn(state, weekFrom(shiftDay(firstDay, 7 * at))), workout =>
      selectWorkoutVolume(state, workout.id),
    ),
  );
}

export const selectTrainedIds = createSelector(
  [(state: RootState) => selectRecords(state, 'setLog')],
  sets => [...new Set(sets.map(set => set.exerciseId))],
);

export interface TrainedExercise {
  exercise: Exercise;
  history: ExerciseHistory;
}

/** Every exercise with a working set, in no order. Select it with `haveSameHistories`. */
export const selectTrainedExercises = (state: RootState): TrainedExercise[] =>
  selectTrainedIds(state).flatMap(id => {
    const exercise = selectExercise(state, id);
    const history = selectExerciseHistory(state, id);
    return exercise && history.state.last ? [{ exercise, history }] : [];
  });

export const haveSameHistories = (a: TrainedExercise[], b: TrainedExercise[]): boolean =>
  a.length === b.length && a.every(({ history }, at) => history === b[at]?.history);

export interface BestMoment extends TrainedExercise {
  set: PastSet;
}

/** Looks back only as far as it must. */
function latestBestSets({ sets, beaten }: ExerciseHistory, most: number): PastSet[] {
  const found: PastSet[] = [];
  for (let at = sets.length - 1; at >= 0 && found.length < Math.min(most, beaten.size); at--) {
    const set = sets[at];
    if (set && beaten.has(set.id)) found.push(set);
  }
  return found;
}

/** The sets that beat a best, the latest first. */
export const bestMoments = (trained: TrainedExercise[], most = Infinity): BestMoment[] =>
  trained
    .flatMap(item => latestBestSets(item.history, most).map(set => ({ ...item, set })))
    .sort((a, b) => compareSets(b.set, a.set))
    .slice(0, most);
