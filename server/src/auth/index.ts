import { DAY_MS } from '@coachfit/core';
import type { Area } from '../area';
import { profileRoutes, signInRoutes } from './routes';
import { forgetIdleSessions } from './sessions';

export const auth: Area = {
  routes(api, context) {
    signInRoutes(api, context);
    profileRoutes(api, context);
  },
  jobs: [{ name: 'forget-idle-sessions', everyMs: DAY_MS, run: forgetIdleSessions }],
};
