import type { Area } from '../area';
import { seedBody } from './demo';
import { keepGoalStatuses } from './goals';
import { bodyRoutes } from './routes';
import { bodyRules } from './rules';

export const body: Area = {
  rules: bodyRules,
  afterWrite: keepGoalStatuses,
  routes: bodyRoutes,
  seedDemo: seedBody,
};
