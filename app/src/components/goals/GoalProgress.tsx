import { estimateGoalDate, goalMetric } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { selectGoalPoints, type TrackedGoal } from '../../store/body/goals';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { formatDay } from '../../utils/format';
import { formatGoalValue, formatShortDay } from '../../utils/formatBody';
import { ProgressBar, Stack, Text } from '../ui';

/** The bar of an active goal, with what is left, when it is due and when it may be reached. */
export function GoalProgress({ tracked, name }: { tracked: TrackedGoal; name: string }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const today = usePatientToday();
  const { goal, progress, currentValue } = tracked;
  const points = useAppSelector(state => selectGoalPoints(state, goal));
  const { startDate, dueDate, targetValue } = goal;

  function standing() {
    if (goal.type !== 'workouts_per_week') {
      return t('goals.standing', {
        current: formatGoalValue(goal, currentValue, system),
        left: formatGoalValue(goal, Math.abs(targetValue - currentValue), system),
      });
    }
    return startDate && startDate > today
      ? t('goals.begins', { day: formatDay(startDate, 'long') })
      : t('goals.thisWeek', { done: currentValue, target: targetValue });
  }

  // Steps start from nothing each day, so they have no pace to carry forward.
  const metric = goalMetric(goal);
  const estimate = metric && metric !== 'steps' ? estimateGoalDate(points, goal, today) : null;
  const day = estimate?.kind === 'date' ? formatShortDay(estimate.date, today) : '';

  return (
    <Stack gap="sm">
      <ProgressBar percent={progress} label={t('goals.progress', { name })} />
      <Stack gap="none">
        <Text variant="label" tone="soft">
          {standing()}
        </Text>
        {dueDate && (
          <Text variant="detail">
            {t(dueDate < today ? 'goals.pastDue' : 'goals.due', {
              day: formatShortDay(dueDate, today),
            })}
          </Text>
        )}
        {estimate && (
          <Text variant="detail" tone={day ? 'mint' : 'muted'}>
            {t(`goals.estimate.${estimate.kind}`, { day })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
