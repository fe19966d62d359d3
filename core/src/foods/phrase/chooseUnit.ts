import { roundTo } from '../../common';
import { unitsOfFood, type Food, type FoodAmount, type HouseholdPortion } from '../food';
import { plainWords, stemOf, stemsOf } from '../words';
import { measureNamed, VOLUMES } from './measures';
import type { Quantity } from './quantity';

export interface Measured extends FoodAmount {
  /** The words did not fix the amount, so a usual one stands in. */
  isAssumed: boolean;
}

/** What stands in, openly, for a vessel that the table has no weight for. */
const STAND_INS = new Map<string, [times: number, unit: string]>([
  ['glass', [1, 'cup']],
  ['mug', [1, 'cup']],
  ['bowl', [1, 'cup']],
  ['can', [12, 'fl oz']],
  ['bottle', [500, 'ml']],
  ['spoon', [1, 'tbsp']],
  ['handful', [1, 'oz']],
  ['slice', [1, 'piece']],
  ['piece', [1, 'slice']],
  ['square', [1, 'piece']],
  ['strip', [1, 'slice']],
]);
const WHOLE_ITEM = /^(medium|whole|fruit|berry|nut|item|regular)\b(?! (slice|piece))/;
const MOST_SERVINGS_COUNTED = 6;

const labelStems = (label: string) => plainWords(label).map(stemOf);
const sizesIn = (label: string): string[] => label.match(/(extra )?[a-z]+/g) ?? [];
const isBulk = (label: string) => /^(g|oz|lb|ml|fl oz|cup|tbsp|tsp|pint)\b/.test(label);

/** The first portion, so the usual one if it fits, whose label has these words. */
function portionCalled(food: Food, size: string | null, unit: string | null) {
  const isUnit = (stem: string) => measureNamed(stem)?.unit === unit;
  const fitting = food.portions.filter(({ label }) => {
    const name = label.replace(/ \(.*/, '');
    if (size && !sizesIn(name).includes(size)) return false;
    if (unit === null) return !isBulk(name);
    return VOLUMES.has(unit) ? name.startsWith(unit) : labelStems(name).some(isUnit);
  });
  const isPlain = ({ label }: HouseholdPortion) => label === (unit ?? size);
  const isMiddling = ({ label }: HouseholdPortion) => /medium|regular/.test(label);
  const usual = fitting.find(({ label }) => label === food.usual.unit);
  return fitting.find(isPlain) ?? usual ?? fitting.find(isMiddling) ?? fitting[0];
}

function gramsPerMl(food: Food): number | null {
  for (const [unit, ml] of VOLUMES) {
    const portion = portionCalled(food, null, unit);
    if (portion) return portion.grams / ml;
  }
  return null;
}

function inUnit(food: Food, amount: number, size: string | null, unit: string): FoodAmount | null {
  const units = unitsOfFood(food);
  if (unit === 'oz' && units.includes('fl oz')) return { amount, unit: 'fl oz' };
  if (!size && units.includes(unit)) return { amount, unit };
  const portion = portionCalled(food, size, unit);
  if (portion) return { amount, unit: portion.label };
  if (!size && measureNamed(food.per.unit)?.unit === unit) return { amount, unit: food.per.unit };
  const ml = VOLUMES.get(unit);
  if (ml && !size && units.includes('ml')) return { amount: roundTo(amount * ml, 1), unit: 'ml' };
  const density = size ? null : gramsPerMl(food);
  return ml && density ? { amount: roundTo(amount * ml * density, 2), unit: 'g' } : null;
}

/** What "2" counts in "2 eggs" or "10 almonds". */
function countedUnit(food: Food): string | undefined {
  const names = stemsOf(food.name);
  const isItem = (label: string) =>
    !isBulk(label) && (WHOLE_ITEM.test(label) || names.includes(labelStems(label)[0] ?? ''));
  const { unit } = food.usual;
  const isPart = /^(slice|section|wedge)$/.test(unit) && food.usual.amount !== 1;
  if (!isBulk(unit) && !isPart) return unit;
  if (food.portions.some(({ label }) => label === 'fl oz')) return undefined;
  const items = food.portions.map(({ label }) => label).filter(isItem);
  return items.find(label => WHOLE_ITEM.test(label)) ?? items[0] ?? (isPart ? unit : undefined);
}

const usualTimes = ({ usual }: Food, count: number): Measured => ({
  amount: usual.amount * count,
  unit: usual.unit,
  isAssumed: true,
});

/** The amount of a food that a quantity stands for, or null if the food has no such measure. */
export function chooseUnit(food: Food, { amount, size, unit }: Quantity): Measured | null {
  const count = amount ?? 1;
  if (unit !== null) {
    const exact = inUnit(food, count, size, unit);
    if (exact) return { ...exact, isAssumed: false };
    if (unit === 'serving') return usualTimes(food, count);
    const [times, standIn] = STAND_INS.get(unit) ?? [1, unit];
    // A cup of tuna says nothing about a can of it.
    const fits = times === 1 || unitsOfFood(food).includes(standIn);
    const near =
      inUnit(food, count, null, unit) ?? (fits ? inUnit(food, count * times, null, standIn) : null);
    return near && { ...near, isAssumed: true };
  }
  const sized = size === null ? undefined : portionCalled(food, size, null);
  if (sized) return { amount: count, unit: sized.label, isAssumed: false };
  if (amount === null) return usualTimes(food, 1);
  const counted = countedUnit(food);
  if (counted) return { amount: count, unit: counted, isAssumed: size !== null };
  // "150 rice" has lost its unit; it is not 150 servings.
  return count > MOST_SERVINGS_COUNTED ? null : usualTimes(food, count);
}
