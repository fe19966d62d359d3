import type { MetricKey } from '@coachfit/core';
import { selectMetricGoal } from '../../store/body/goals';
import { selectMetricHistory } from '../../store/body/selectors';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';

/** What every view of one metric needs. */
export function useMetric(key: MetricKey) {
  const today = usePatientToday();
  const system = useUnitSystem();
  const history = useAppSelector(state => selectMetricHistory(state, key));
  const tracked = useAppSelector(state => selectMetricGoal(state, key, today));
  return { ...history, latest: history.points.at(-1), tracked, goal: tracked?.goal, system, today };
}
