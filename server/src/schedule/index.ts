import { MINUTE_MS } from '@coachfit/core';
import type { Area } from '../area';
import { seedSchedule } from './demo';
import { scheduleRoutes } from './routes';
import { followWorkouts, markMissedItems } from './statuses';

export const schedule: Area = {
  routes: scheduleRoutes,
  afterWrite: followWorkouts,
  jobs: [{ name: 'markMissedItems', everyMs: MINUTE_MS, run: markMissedItems }],
  seedDemo: seedSchedule,
};
