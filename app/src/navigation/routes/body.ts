import type { MetricKey } from '@coachfit/core';
import { CompareDatesScreen } from '../../screens/body/CompareDatesScreen';
import { MetricScreen } from '../../screens/body/MetricScreen';
import type { ScreenTable } from '../screenTable';

export type BodyRoutes = {
  Metric: { metricKey: MetricKey };
  CompareDates: undefined;
};

export const bodyScreens: ScreenTable<BodyRoutes> = {
  Metric: { component: MetricScreen },
  CompareDates: { component: CompareDatesScreen },
};
