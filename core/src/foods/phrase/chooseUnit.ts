import { roundTo } from '../../common';
import { unitsOfFood, type Food, type FoodAmount, type HouseholdPortion } from '../food';
import { plainWords, stemOf, stemsOf } from '../words';
import { measureNamed, VOLUMES } from './measures';
import type { Quantity } from './quantity';

export interface Measured extends FoodAmount {
  /** The words did not fix the amount, so a usual one stands in. */
  isAssumed: boolean;
}

/** What stands in, openly, for a measure that the table has no weight for. */
const STAND_INS: [measures: RegExp, times: number, unit: string][] = [
  [/^(glass|mug|bowl)$/, 1, 'cup'],
  [/^(can|plate)$/, 1.5, 'cup'],
  [/^scoop$/, 0.5, 'cup'],
  [/^(spoon|dollop|knob)$/, 1, 'tbsp'],
  [/^splash$/, 2, 'tbsp'],
  [/^(drizzle|dash|sprinkle|squeeze)$/, 1, 'tsp'],
  [/^pinch$/, 0.5, 'g'],
  [/^handful$/, 1, 'oz'],
  [/^(slice|square)$/, 1, 'piece'],
  [/^(piece|strip)$/, 1, 'slice'],
];
const DRINK_VESSELS = new Map([
  ['can', { amount: 12, unit: 'fl oz' }],
  ['bottle', { amount: 500, unit: 'ml' }],
  ['splash', { amount: 30, unit: 'ml' }],
]);
/** Measures that mean one of whatever the food usually comes as. */
const USUAL_HELPINGS = /^(serving|bar|fillet|container|package)$/;
const WHOLE_ITEM = /^(medium|whole|fruit|berry|nut|item|regular)\b(?! (slice|piece))/;
const MOST_SERVINGS_COUNTED = 6;

const labelStems = (label: string) => plainWords(label).map(stemOf);
const sizesIn = (label: string): string[] => label.match(/(extra )?[a-z]+/g) ?? [];
const isBulk = (label: string) => /^(g|oz|lb|ml|fl oz|cup|tbsp|tsp|pint)\b/.test(label);
const isDrink = (food: Food) => food.portions.some(({ label }) => label === 'fl oz');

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
  if (unit === 'oz' && isDrink(food)) return { amount, unit: 'fl oz' };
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
  if (isDrink(food)) return undefined;
  const items = food.portions.map(({ label }) => label).filter(isItem);
  return items.find(label => WHOLE_ITEM.test(label)) ?? items[0] ?? (isPart ? unit : undefined);
}

const usualTimes = ({ usual }: Food, count: number): Measured => ({
  amount: usual.amount * count,
  unit: usual.unit,
  isAssumed: true,
});

function standInFor(food: Food, count: number, unit: string): FoodAmount | null {
  if (USUAL_HELPINGS.test(unit)) return usualTimes(food, count);
  const vessel = isDrink(food) && DRINK_VESSELS.get(unit);
  if (vessel) return inUnit(food, count * vessel.amount, null, vessel.unit);
  const [, times = 1, standIn] = STAND_INS.find(([measures]) => measures.test(unit)) ?? [];
  const near = standIn ? inUnit(food, count * times, null, standIn) : null;
  const item = unit === 'piece' && countedUnit(food);
  return near ?? (item ? { amount: count, unit: item } : null);
}

/** The amount of a food that a quantity stands for, or null if the food has no such measure. */
export function chooseUnit(food: Food, { amount, size, unit }: Quantity): Measured | null {
  const count = amount ?? 1;
  if (unit !== null) {
    const exact = inUnit(food, count, size, unit);
    if (exact) return { ...exact, isAssumed: false };
    const near = inUnit(food, count, null, unit) ?? standInFor(food, count, unit);
    return near && { ...near, isAssumed: true };
  }
  const sized = size === null ? undefined : portionCalled(food, size, null);
  if (sized) return { amount: count, unit: sized.label, isAssumed: false };
  if (amount === null) return usualTimes(food, 1);
  const counted = countedUnit(food);
  if (counted) return { amount: count, unit: counted, isAssumed: size !== null };
  // "2 sugars" counts spoons.
  if (food.usual.unit === 'tsp' && count <= MOST_SERVINGS_COUNTED) {
    return { amount: count, unit: 'tsp', isAssumed: true };
  }
  // "150 rice" has lost its unit; it is not 150 servings.
  return count > MOST_SERVINGS_COUNTED ? null : usualTimes(food, count);
}
