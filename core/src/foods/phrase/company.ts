import type { Quantity } from './quantity';

const HOT_MEAL =
  /\b(fish|cod|haddock|scampi|egg|steak|sausage|pie|chicken|gammon|ham|bean|pea|gravy|curry|finger)s?$/;

/** Foods that their company makes particular: what was typed, what is beside it, and its reading. */
const READINGS: [food: RegExp, beside: RegExp, reading: string][] = [
  [/^chips$/, HOT_MEAL, 'french fries'],
  [/^(fish|cod|haddock)$/, /^chips$/, 'fried $1'],
  [/^beans$/, /\b(toast|eggs?|sausages?|bacon|chips|jacket potato)$/, 'baked beans'],
  [/^biscuits?$/, /\b(tea|cuppa)$/, 'cookie'],
  [/^biscuits$/, /^cheese$/, 'crackers'],
  [/^(white|brown|wheat|whole ?wheat|wholemeal|rye)$/, /./, '$1 bread'],
];
const HOT_DRINK = /\b(tea|cuppa|coffee|americano|decaf)$/;
const WHITENER = /\b(milk|cream|creamer)$/;
const SWEETENER = /\b(sugar|sweetener|honey)s?$/;

/** Reads one part of a phrase in the light of the others: the chips beside fish are not crisps. */
export function inCompany(quantity: Quantity, at: number, all: readonly Quantity[]): Quantity {
  const { foodWords, amount } = quantity;
  const names = all.map(part => part.foodWords);
  const pouredInto = names.slice(0, at).filter(name => !SWEETENER.test(name));
  if (amount === null && WHITENER.test(foodWords) && HOT_DRINK.test(pouredInto.at(-1) ?? '')) {
    return { ...quantity, unit: 'splash' };
  }
  const others = names.filter((_, position) => position !== at);
  const rule = READINGS.find(
    ([food, beside]) => food.test(foodWords) && others.some(name => beside.test(name)),
  );
  return rule ? { ...quantity, foodWords: foodWords.replace(rule[0], rule[2]) } : quantity;
}
