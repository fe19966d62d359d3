import {
  compareText,
  type DatedValue,
  type Goal,
  goalMetric,
  goalStanding,
  type GoalStanding,
  type GoalSubject,
  isHeavier,
  type MetricKey,
} from '@coachfit/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { selectRecords } from '../records/selectors';
import { type ExerciseHistory, selectExerciseHistory } from '../training/exerciseHistory';
import { selectFinishedWorkouts } from '../training/overview';
import { workoutDay } from '../training/selectors';
import { selectMetricHistory } from './selectors';

export interface TrackedGoal extends GoalStanding {
  goal: Goal;
}

const NONE: readonly never[] = [];

const bestLoadsOf = weakMapMemoize(({ state, sets }: ExerciseHistory): DatedValue[] => {
  const rises: DatedValue[] = [];
  for (const { date, loadKg, isWarmup } of state.held.max_load ? sets : []) {
    if (loadKg && !isWarmup && isHeavier(loadKg, rises.at(-1)?.value ?? 0)) {
      rises.push({ date, value: loadKg });
    }
  }
  return rises;
});

/** The readings or best loads that a goal follows. A weekly or custom goal has none. */
export function selectGoalPoints(state: RootState, subject: GoalSubject): readonly DatedValue[] {
  const metric = goalMetric(subject);
  if (metric) return selectMetricHistory(state, metric).points;
  return subject.type === 'exercise_load' && subject.metricKey
    ? bestLoadsOf(selectExerciseHistory(state, subject.metricKey))
    : NONE;
}

const selectWorkoutDays = createSelector([selectFinishedWorkouts], workouts =>
  workouts.map(workoutDay),
);

const trackGoal = weakMapMemoize(
  (
    goal: Goal,
    points: readonly DatedValue[],
    workoutDays: readonly string[],
    today: string,
  ): TrackedGoal => ({
    goal,
    ...goalStanding(goal, { points, workoutDays }, today),
  }),
);

const selectTrackedGoal = (state: RootState, goal: Goal, today: string) =>
  trackGoal(
    goal,
    selectGoalPoints(state, goal),
    goal.type === 'workouts_per_week' ? selectWorkoutDays(state) : NONE,
    today,
  );

const selectGoals = createSelector([(state: RootState) => selectRecords(state, 'goal')], goals =>
  [...goals].sort(
    (a, b) => compareText(a.startDate ?? '', b.startDate ?? '') || compareText(a.id, b.id),
  ),
);

/** Every goal as it stands on this phone, the oldest first. Select it with `shallowEqual`. */
export const selectTrackedGoals = (state: RootState, today: string): TrackedGoal[] =>
  selectGoals(state).map(goal => selectTrackedGoal(state, goal, today));

/** The newest goal that is being worked toward on a metric. */
export const selectMetricGoal = (state: RootState, key: MetricKey, today: string) =>
  selectGoals(state)
    .filter(goal => goalMetric(goal) === key)
    .map(goal => selectTrackedGoal(state, goal, today))
    .findLast(({ status }) => status === 'active');
