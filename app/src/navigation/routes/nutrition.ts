import type { ScreenTable } from '../screenTable';

export type NutritionRoutes = {
  NutritionTargets: undefined;
};

export const nutritionScreens: ScreenTable<NutritionRoutes> = {
  NutritionTargets: { component: () => null }, // SLOT
};
