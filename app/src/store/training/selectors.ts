import {
  catalogueExercise,
  compareText,
  dayAt,
  type Exercise,
  type SetLog,
  type WorkoutLog,
} from '@coachfit/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { deviceTimeZone } from '../../services/timeZone';
import type { RootState } from '../createStore';
import { createRecordIndex, selectRecord, selectRecords } from '../records/selectors';

/** From the catalogue, or from the patient's own records. */
export const selectExercise = (state: RootState, id: string): Exercise | undefined =>
  catalogueExercise(id) ?? selectRecord(state, 'exercise', id);

/** The server dates a workout that was saved without a day. */
export const workoutDay = (workout: WorkoutLog): string =>
  workout.date ?? dayAt(workout.startedAt, deviceTimeZone());

/** Every workout, drafts included, the latest first. */
export const selectWorkouts = createSelector(
  [(state: RootState) => selectRecords(state, 'workoutLog')],
  workouts =>
    [...workouts].sort((a, b) => compareText(b.startedAt, a.startedAt) || compareText(b.id, a.id)),
);

const selectUnorderedSets = createRecordIndex('setLog', set => set.workoutLogId);
const inSetOrder = weakMapMemoize((sets: readonly SetLog[]): readonly SetLog[] =>
  [...sets].sort((a, b) => a.setIndex - b.setIndex || compareText(a.id, b.id)),
);

export const selectWorkoutSets = (state: RootState, workoutId: string): readonly SetLog[] =>
  inSetOrder(selectUnorderedSets(state, workoutId));
