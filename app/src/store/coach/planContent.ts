import {
  catalogueExercise,
  type Exercise,
  type PlanContent,
  type PlanProgress,
  type SetValues,
} from '@coachfit/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { selectDayItems } from '../logger/plans';
import { selectRecords } from '../records/selectors';
import { selectPatientId } from '../session/selectors';
import { selectExerciseHistory } from '../training/exerciseHistory';

/** What the open client or their coach added to the catalogue. */
export const selectAddedExercises = createSelector(
  [(state: RootState) => selectRecords(state, 'exercise')],
  (exercises): Exercise[] => exercises.filter(({ id }) => !catalogueExercise(id)),
);

/** An assigned plan, put back together from the open client's records. */
export function readPlanContent(state: RootState, { plan, days }: PlanProgress): PlanContent {
  const { name, startDate, status } = plan;
  const planned = days.map(day => ({ ...day, items: [...selectDayItems(state, day.id)] }));
  const used = new Set(planned.flatMap(day => day.items.map(item => item.exerciseId)));
  const exercises = selectAddedExercises(state).filter(({ id }) => used.has(id));
  return { name, startDate, status, days: planned, exercises };
}

/** A client's latest working set. A notification may have opened another client meanwhile. */
export function readLastSet(
  state: RootState,
  patientId: string,
  exerciseId: string,
): SetValues | undefined {
  if (selectPatientId(state) !== patientId) return undefined;
  return selectExerciseHistory(state, exerciseId)
    .sets.filter(set => !set.isWarmup)
    .pop();
}
