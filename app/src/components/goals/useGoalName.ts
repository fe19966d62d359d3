import { type Goal, goalMetric } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectExercise } from '../../store/training/selectors';
import { metricName } from '../../utils/formatBody';

export function useGoalName(goal: Pick<Goal, 'type' | 'metricKey' | 'title'>): string {
  const { t } = useTranslation();
  const exercise = useAppSelector(state =>
    goal.type === 'exercise_load' && goal.metricKey
      ? selectExercise(state, goal.metricKey)
      : undefined,
  );
  const metric = goalMetric(goal);
  return (
    goal.title ?? exercise?.name ?? (metric ? metricName(metric) : t(`goals.types.${goal.type}`))
  );
}
