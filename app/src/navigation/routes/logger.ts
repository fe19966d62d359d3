import type { ScreenTable } from '../screenTable';

export type LoggerRoutes = {
  WorkoutDetail: { planDayId: string; scheduledItemId?: string };
  Logger: { workoutId: string };
};

export const loggerScreens: ScreenTable<LoggerRoutes> = {
  WorkoutDetail: { component: () => null }, // SLOT
  Logger: { component: () => null }, // SLOT
};
