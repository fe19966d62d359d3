import { roundTo, sumBy } from '../common';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export const NUTRIENTS = ['kcal', ...MACROS] as const;
export type Macro = (typeof MACROS)[number];
export type Nutrient = (typeof NUTRIENTS)[number];
export type Nutrients = Record<Nutrient, number>;

/** What a food holds. A null macro is unknown, which is not zero. */
export type StatedNutrients = { kcal: number } & Record<Macro, number | null>;

export const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

export const perNutrient = <Value>(
  valueOf: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> => ({
  kcal: valueOf('kcal'),
  proteinG: valueOf('proteinG'),
  carbsG: valueOf('carbsG'),
  fatG: valueOf('fatG'),
});

/** Drops floating-point dust, so that a sum does not depend on the order of its terms. */
export const withoutDust = (value: number): number => roundTo(value, 6);

/** The sum of what is known. */
export const totalNutrients = (foods: readonly StatedNutrients[]): Nutrients =>
  perNutrient(nutrient => withoutDust(sumBy(foods, food => food[nutrient] ?? 0)));

/** The macros that some food leaves unknown, so that their total is only a lower bound. */
export const unknownMacros = (foods: readonly StatedNutrients[]): Nutrient[] =>
  MACROS.filter(macro => foods.some(food => food[macro] === null));

export const kcalOfMacros = (grams: Record<Macro, number>): number =>
  sumBy(MACROS, macro => grams[macro] * KCAL_PER_GRAM[macro]);
