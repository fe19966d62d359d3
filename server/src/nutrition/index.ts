import type { Area } from '../area';
import { seedNutrition } from './demo/seed';
import { nutritionRoutes } from './routes';

export const nutrition: Area = {
  routes: nutritionRoutes,
  rules: {
    completeFoodDay: {
      prepare(changes) {
        for (const { id, data, refuse } of changes) {
          if (data && data.date !== id) refuse('A completed day is saved under its own date.');
        }
      },
    },
  },
  seedDemo: seedNutrition,
};
