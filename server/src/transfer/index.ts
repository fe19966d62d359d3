import type { Area } from '../area';
import { exportRoutes } from './exporting/routes';
import { importRoutes } from './importing/routes';

export const transfer: Area = {
  routes(api, context) {
    importRoutes(api, context);
    exportRoutes(api, context);
  },
};
