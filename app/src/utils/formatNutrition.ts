import {
  type FoodAmount,
  type FoodDay,
  type FoodPortion,
  isWeightUnit,
  type Meal,
  MEALS,
  type Nutrient,
  QUICK_ADD_ID,
  SERVING_UNIT,
} from '@coachfit/core';
import { i18n } from '../locales';
import { formatNumber, withUnit } from './format';

const SHORT_MEASURES = ['ml', 'fl oz', 'tbsp', 'tsp'];

export const nutrientUnit = (nutrient: Nutrient): string =>
  i18n.t(nutrient === 'kcal' ? 'common.units.kcal' : 'common.units.g');

/** `1,200 kcal` or `45 g`. */
export const formatNutrient = (value: number, nutrient: Nutrient = 'kcal'): string =>
  withUnit(formatNumber(value), nutrientUnit(nutrient));

/** A total without its unit: `45`, or `45+` when some of it is unknown. */
export function formatTotal(
  sum: Pick<FoodDay, 'totals' | 'incomplete'>,
  nutrient: Nutrient,
): string {
  const value = formatNumber(sum.totals[nutrient]);
  return sum.incomplete.includes(nutrient) ? i18n.t('nutrition.atLeast', { value }) : value;
}

/** `150 g`, `2 servings`, `1.5 cups, cooked` or `2 × medium slice`. */
export function formatFoodAmount({ amount: count, unit }: FoodAmount): string {
  const amount = formatNumber(count, 2);
  if (unit === SERVING_UNIT) return i18n.t('nutrition.servings', { count, amount });
  if (/^cup\b/.test(unit)) {
    return i18n.t('nutrition.cups', { count: Math.ceil(count), amount, rest: unit.slice(3) });
  }
  const readsAlone = isWeightUnit(unit) || SHORT_MEASURES.includes(unit);
  return readsAlone || (count === 1 && !/^\d/.test(unit))
    ? withUnit(amount, unit)
    : i18n.t('nutrition.times', { amount, unit });
}

/** `150 g · 216 kcal`. */
export const describePortion = (portion: FoodPortion): string =>
  portion.foodId === QUICK_ADD_ID
    ? formatNutrient(portion.kcal)
    : `${formatFoodAmount(portion)} · ${formatNutrient(portion.kcal)}`;

/** One food by its name, several by their number. */
export const nameFoods = (foods: readonly { name: string }[]): string =>
  foods.length === 1 && foods[0]
    ? foods[0].name
    : i18n.t('nutrition.foodCount', { count: foods.length });

export const mealInText = (meal: Meal): string => i18n.t(`nutrition.mealsInText.${meal}`);

export const mealChoices = () =>
  MEALS.map(meal => ({ value: meal, label: i18n.t(`nutrition.meals.${meal}`) }));
