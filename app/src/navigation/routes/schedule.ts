import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import type { ScreenTable } from '../screenTable';

export type ScheduleRoutes = {
  Schedule: undefined;
};

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  Schedule: { component: ScheduleScreen },
};
