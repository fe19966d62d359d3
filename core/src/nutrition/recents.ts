import { daysBetween, groupBy, sumBy } from '../common';
import { type Food, foodFromCustom, foodFromPortion, type OwnFood } from '../foods/food';
import { compareFoodEntries } from './day';
import { portionToLog, QUICK_ADD_ID } from './portions';
import type { CustomFood, FoodEntry, FoodPortion, Meal } from './records';

/** Suggestions look no further back, so they cost the same after years of logging. */
export const RECENT_FOOD_DAYS = 60;
const HALF_LIFE_DAYS = 14;

/** Equal for entries of the same food. */
export const foodKeyOf = ({ foodId, name }: FoodPortion): string =>
  foodId ?? `name ${name.toLowerCase()}`;

/** Each food's entries, oldest first, in the order that the foods were first logged. */
const usesByFood = (entries: readonly FoodEntry[]) =>
  groupBy(
    entries.filter(entry => entry.foodId !== QUICK_ADD_ID).sort(compareFoodEntries),
    foodKeyOf,
  );

/** A custom food is logged again with its present values, in the amount last used. */
function repeated(last: FoodPortion, custom: CustomFood | undefined): FoodPortion {
  return (custom && portionToLog(foodFromCustom(custom), last.amount, last.unit)) ?? last;
}

/**
 * Foods to log again, each in its last amount: this meal's most frequent and recent first.
 * The day being filled in does not count, so the list holds still under the thumb.
 */
export function suggestFoods(
  recent: readonly FoodEntry[],
  customFoods: readonly CustomFood[],
  { date, meal, today }: { date: string; meal: Meal; today: string },
): FoodPortion[] {
  const customs = new Map(customFoods.map(custom => [custom.id, custom]));
  const weigh = (uses: FoodEntry[]) =>
    sumBy(uses, use =>
      use.date === date ? 0 : 0.5 ** (daysBetween(use.date, today) / HALF_LIFE_DAYS),
    );
  return [...usesByFood(recent)]
    .flatMap(([key, uses]) => {
      const atThisMeal = uses.filter(use => use.meal === meal);
      const last = atThisMeal.at(-1) ?? uses.at(-1);
      return last ? { key, last, here: weigh(atThisMeal), anywhere: weigh(uses) } : [];
    })
    .sort((a, b) => b.here - a.here || b.anywhere - a.anywhere)
    .map(({ key, last }) => repeated(last, customs.get(key)));
}

/** What search ranks above the table: custom foods, and whatever was logged lately. */
export function ownFoodsOf(
  recent: readonly FoodEntry[],
  customFoods: readonly CustomFood[],
): OwnFood[] {
  const own = new Map<string, OwnFood>(
    customFoods.map(custom => [custom.id, { food: foodFromCustom(custom), uses: 0 }]),
  );
  for (const [key, uses] of usesByFood(recent)) {
    const last = uses.at(-1);
    if (!last) continue;
    const custom = own.get(key)?.food;
    const food = custom ? inUsualAmount(custom, last) : foodFromPortion(last);
    own.set(key, { food, uses: uses.length });
  }
  return [...own.values()];
}

const inUsualAmount = (food: Food, { amount, unit }: FoodPortion): Food =>
  portionToLog(food, amount, unit) ? { ...food, usual: { amount, unit } } : food;
