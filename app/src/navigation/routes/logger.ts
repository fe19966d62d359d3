import type { WorkoutLog } from '@coachfit/core';
import { LoggerScreen } from '../../screens/logger/LoggerScreen';
import { WorkoutSummaryScreen } from '../../screens/logger/WorkoutSummaryScreen';
import { WorkoutDetailScreen } from '../../screens/plans/WorkoutDetailScreen';
import type { ScreenTable } from '../screenTable';

export type LoggerRoutes = {
  WorkoutDetail: { planDayId: string; scheduledItemId?: string };
  /** `unsaved` is a past workout that has no set yet. */
  Logger: { workoutId: string; unsaved?: WorkoutLog };
  WorkoutSummary: { workoutId: string };
};

export const loggerScreens: ScreenTable<LoggerRoutes> = {
  WorkoutDetail: { component: WorkoutDetailScreen },
  Logger: { component: LoggerScreen, coversTabs: true },
  WorkoutSummary: { component: WorkoutSummaryScreen, coversTabs: true },
};
