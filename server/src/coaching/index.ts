import type { Area } from '../area';
import { clientRoutes } from './clientRoutes';

export const coaching: Area = {
  routes(api, context) {
    clientRoutes(api, context);
  },
};
