import type { FoodPortion, Meal } from '@coachfit/core';
import { AddFoodScreen } from '../../screens/nutrition/AddFoodScreen';
import { FoodDayScreen } from '../../screens/nutrition/FoodDayScreen';
import { SavedMealScreen } from '../../screens/nutrition/SavedMealScreen';
import { TargetsScreen } from '../../screens/nutrition/TargetsScreen';
import type { ScreenTable } from '../screenTable';

export type NutritionRoutes = {
  AddFood: { date: string; meal: Meal };
  FoodDay: { date: string };
  /** Edits the meal with this id, or starts a new one from what is given. */
  SavedMeal: { id?: string; meal?: Meal | null; name?: string; items?: readonly FoodPortion[] };
  NutritionTargets: undefined;
};

export const nutritionScreens: ScreenTable<NutritionRoutes> = {
  AddFood: { component: AddFoodScreen, coversTabs: true },
  FoodDay: { component: FoodDayScreen },
  SavedMeal: { component: SavedMealScreen, coversTabs: true },
  NutritionTargets: { component: TargetsScreen },
};
