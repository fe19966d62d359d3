import type { MetricKey } from '@coachfit/core';
import type { ScreenTable } from '../screenTable';

export type BodyRoutes = {
  Metric: { metricKey: MetricKey };
};

export const bodyScreens: ScreenTable<BodyRoutes> = {
  Metric: { component: () => null }, // SLOT
};
