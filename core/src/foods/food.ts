import { UNIT_SIZES } from '../common';
import type { CustomFood, FoodPortion } from '../nutrition/records';

/** `unit` is `g`, `oz`, `lb`, or the label of one of the food's portions. */
export interface FoodAmount {
  amount: number;
  unit: string;
}

/** A household measure: the label for one of it (`cup`, `medium slice`) and its weight. */
export interface HouseholdPortion {
  label: string;
  grams: number;
}

export interface Food {
  /** Null for a food known only from an entry that the patient typed in. */
  id: string | null;
  name: string;
  /** USDA's own wording. Null for the patient's own foods. */
  tableName: string | null;
  /** The amount that the nutrients are for: 100 g, or a serving whose weight may be unknown. */
  per: FoodAmount;
  kcal: number;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
  portions: HouseholdPortion[];
  usual: FoodAmount;
}

/** A food that the patient made or has logged, and how often they have logged it. */
export interface OwnFood {
  food: Food;
  uses: number;
}

export const HUNDRED_GRAMS: FoodAmount = { amount: 100, unit: 'g' };
const ONE_SERVING: FoodAmount = { amount: 1, unit: 'serving' };

const GRAMS_PER_POUND = UNIT_SIZES.lb * 1000;
const WEIGHTS: HouseholdPortion[] = [
  { label: 'g', grams: 1 },
  { label: 'oz', grams: GRAMS_PER_POUND / 16 },
  { label: 'lb', grams: GRAMS_PER_POUND },
];

export const isWeightUnit = (unit: string): boolean => WEIGHTS.some(({ label }) => label === unit);

/** The weight of an amount of a food, or null when that unit's weight is not known. */
export function gramsOfFood(food: Food, amount: number, unit: string): number | null {
  const measure = [...WEIGHTS, ...food.portions].find(({ label }) => label === unit);
  return measure ? amount * measure.grams : null;
}

/** Every unit that `portionOfFood` accepts for this food. */
export function unitsOfFood(food: Food): string[] {
  if (gramsOfFood(food, 1, food.per.unit) === null) return [food.per.unit];
  return [...food.portions, ...WEIGHTS].map(({ label }) => label);
}

function scaleOf(food: Food, amount: number, unit: string): number | null {
  if (unit === food.per.unit) return amount / food.per.amount;
  const grams = gramsOfFood(food, amount, unit);
  const basisGrams = gramsOfFood(food, food.per.amount, food.per.unit);
  return grams === null || basisGrams === null ? null : grams / basisGrams;
}

/** What an amount of a food holds, unrounded. Null when the food cannot be measured in `unit`. */
export function portionOfFood(food: Food, amount: number, unit: string): FoodPortion | null {
  const scale = scaleOf(food, amount, unit);
  if (scale === null) return null;
  const scaled = (grams: number | null) => (grams === null ? null : grams * scale);
  return {
    name: food.name,
    amount,
    unit,
    kcal: food.kcal * scale,
    proteinG: scaled(food.proteinG),
    carbsG: scaled(food.carbsG),
    fatG: scaled(food.fatG),
    foodId: food.id,
  };
}

export function foodFromCustom(custom: Omit<CustomFood, 'patientId'>): Food {
  const { id, name, kcal, proteinG, carbsG, fatG, servingGrams } = custom;
  const per = custom.basis === 'per_100g' ? HUNDRED_GRAMS : ONE_SERVING;
  const portions = servingGrams === null ? [] : [{ label: ONE_SERVING.unit, grams: servingGrams }];
  const usual = servingGrams === null ? per : ONE_SERVING;
  return { id, name, tableName: null, per, kcal, proteinG, carbsG, fatG, portions, usual };
}

/** A logged portion as a food that can be scaled again. An amount of 0 counts as one serving. */
export function foodFromPortion(portion: FoodPortion): Food {
  const { foodId: id, name, amount, unit, kcal, proteinG, carbsG, fatG } = portion;
  const per = amount > 0 ? { amount, unit } : ONE_SERVING;
  return { id, name, tableName: null, per, kcal, proteinG, carbsG, fatG, portions: [], usual: per };
}
