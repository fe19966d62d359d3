import { compareText, type PlanItem, planProgress, type WorkoutLog } from '@coachfit/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { localDay } from '../../utils/useClock';
import type { RootState } from '../createStore';
import { createRecordIndex, selectRecords } from '../records/selectors';
import { selectCompletedIds } from '../schedule/selectors';
import { selectWorkouts } from '../training/selectors';

/** The plans that the coach has assigned, the newest first. */
export const selectPlanProgress = createSelector(
  [
    (state: RootState) => selectRecords(state, 'plan'),
    (state: RootState) => selectRecords(state, 'planDay'),
    selectWorkouts,
  ],
  (plans, days, workouts) =>
    plans
      .filter(plan => plan.status !== 'draft')
      .sort((a, b) => compareText(b.startDate, a.startDate) || compareText(a.id, b.id))
      .map(plan => planProgress(plan, days, workouts)),
);

const selectUnorderedItems = createRecordIndex('planItem', item => item.planDayId);
const inOrder = weakMapMemoize((items: readonly PlanItem[]) =>
  [...items].sort((a, b) => a.order - b.order),
);

export const selectDayItems = (state: RootState, planDayId: string): readonly PlanItem[] =>
  inOrder(selectUnorderedItems(state, planDayId));

/** The day's scheduled plan workouts that have not been done, the earliest first. */
export const selectWorkoutsDue = createSelector(
  [
    (state: RootState) => selectRecords(state, 'scheduledItem'),
    selectCompletedIds,
    (_: RootState, day: string) => day,
  ],
  (items, completedIds, day) =>
    items
      .filter(item => item.status === 'scheduled' && item.kind === 'workout' && item.planDayId)
      .filter(item => localDay(item.startsAt) === day)
      // The server marks an item done, but a workout finished offline has not reached it yet.
      .filter(({ id }) => !completedIds.has(id))
      .sort((a, b) => compareText(a.startsAt, b.startsAt)),
);

/** The last time that this workout was done before: the same plan day, or one of the same name. */
export const selectTimeBefore = (
  state: RootState,
  { planDayId, title, startedAt }: Pick<WorkoutLog, 'planDayId' | 'title'> & { startedAt?: string },
): WorkoutLog | undefined =>
  selectWorkouts(state).find(
    log =>
      log.status === 'completed' &&
      (!startedAt || log.startedAt < startedAt) &&
      ((planDayId !== null && log.planDayId === planDayId) ||
        (title !== null && log.title === title)),
  );
