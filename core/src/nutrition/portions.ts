import { type Food, foodFromPortion, gramsOfFood, portionOfFood } from '../foods/food';
import { NUTRIENTS, withoutDust } from './nutrients';
import type { FoodPortion } from './records';

/** Stands in for a food's id on a quick-add, which is no food to offer again. */
export const QUICK_ADD_ID = 'quick-add';
export const SERVING_UNIT = 'serving';

export const quickAddPortion = (name: string, kcal: number): FoodPortion => ({
  name,
  amount: 1,
  unit: SERVING_UNIT,
  kcal,
  proteinG: null,
  carbsG: null,
  fatG: null,
  foodId: QUICK_ADD_ID,
});

/** An amount of a food as it is logged: in whole kcal, so that a meal's rows add up to its total. */
export function portionToLog(food: Food, amount: number, unit: string): FoodPortion | null {
  const portion = portionOfFood(food, amount, unit);
  const isAsStated = amount === food.per.amount && unit === food.per.unit;
  return portion && !isAsStated ? { ...portion, kcal: Math.round(portion.kcal) } : portion;
}

/**
 * The food from which to rescale a logged portion. That is its `source` while the two still
 * agree, which brings back the other units and the unrounded kcal; otherwise the portion itself.
 */
export function foodBehindPortion(portion: FoodPortion, source: Food | null): Food {
  const { name, amount, unit } = portion;
  const fresh = source && portionToLog(source, amount, unit);
  const cleaned = (value: number | null) => value && withoutDust(value);
  const agrees = fresh && NUTRIENTS.every(each => cleaned(fresh[each]) === cleaned(portion[each]));
  return source && agrees ? { ...source, name, usual: { amount, unit } } : foodFromPortion(portion);
}

/** The same quantity of a food in another unit, or null when the weight of either is not known. */
export function convertFoodAmount(food: Food, amount: number, from: string, to: string) {
  if (from === to) return amount;
  const [grams, gramsInOne] = [gramsOfFood(food, amount, from), gramsOfFood(food, 1, to)];
  return grams === null || gramsInOne === null ? null : grams / gramsInOne;
}
