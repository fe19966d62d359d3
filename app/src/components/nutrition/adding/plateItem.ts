import {
  firstProblem,
  type Food,
  type FoodPortion,
  foodPortionSchema,
  portionToLog,
} from '@coachfit/core';
import type { PhrasePart } from '@coachfit/core/foods';
import { i18n, translateMessage } from '../../../locales';
import { typedNumber } from '../../ui';

/** A food that is chosen and not yet logged. */
export interface PlateItem {
  key: string;
  /** Null for a part of a phrase that named no food we know. */
  food: Food | null;
  /** Exact until the patient types over it. */
  amount: number | string;
  unit: string;
  /** The part of a phrase that it came from, until the patient corrects it. */
  part?: PhrasePart;
  /** The saved portion that it came from, until its amount changes. */
  saved?: FoodPortion;
}

export const itemOfFood = (key: string, food: Food): PlateItem => ({ key, food, ...food.usual });

export function itemOfPart(key: string, part: PhrasePart): PlateItem {
  const { amount, unit } =
    part.problem === null ? part.portion : { amount: '', unit: part.food?.usual.unit ?? 'g' };
  return { key, food: part.food, amount, unit, part };
}

export const nameOfItem = ({ food, part }: PlateItem): string => food?.name ?? part?.text ?? '';

export type ReadItem = { portion: FoodPortion; error?: never } | { portion?: never; error: string };

export function checkPortion(portion: FoodPortion | null): ReadItem {
  const { data, error } = foodPortionSchema.safeParse(portion);
  return error ? { error: translateMessage(firstProblem(error)) } : { portion: data };
}

const typedAmount = typedNumber(foodPortionSchema.shape.amount);

/** What an item would log, or why it cannot be logged yet. */
export function readItem({ food, amount, unit, part }: PlateItem): ReadItem {
  if (!food || part?.problem) {
    const problem = part?.problem ?? 'unknown_food';
    return { error: i18n.t(`nutrition.add.problems.${problem}`, { text: part?.text ?? '' }) };
  }
  if (typeof amount === 'number') return checkPortion(portionToLog(food, amount, unit));
  const { data, error } = typedAmount.safeParse(amount);
  return error
    ? { error: translateMessage(firstProblem(error)) }
    : checkPortion(portionToLog(food, data, unit));
}

/** What the phrase reader filled in for this item, so that nothing is guessed silently. */
export function assumptionOf({ part }: PlateItem): string | null {
  if (part?.problem !== null) return null;
  const { food, amount } = part.assumed;
  if (!food) return amount ? i18n.t('nutrition.add.assumedAmount') : null;
  return i18n.t(`nutrition.add.${amount ? 'assumedBoth' : 'assumedFood'}`, {
    text: part.foodWords,
  });
}
