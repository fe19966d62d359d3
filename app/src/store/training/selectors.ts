import {
  catalogueExercise,
  compareText,
  type Exercise,
  type SetLog,
  type WorkoutLog,
} from '@coachfit/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { localDay } from '../../utils/useClock';
import type { RootState } from '../createStore';
import { createRecordIndex, selectRecord, selectRecords } from '../records/selectors';

/** From the catalogue, or from the patient's own records. */
export const selectExercise = (state: RootState, id: string): Exercise | undefined =>
  catalogueExercise(id) ?? selectRecord(state, 'exercise', id);

/** A workout saved on this phone has no `date` of the server's yet. */
export const workoutDay = (workout: WorkoutLog): string =>
  workout.date ?? localDay(workout.startedAt);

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
