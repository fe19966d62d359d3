import { stemOf } from '../words';

/** Millilitres in each US measure of volume. */
export const VOLUMES = new Map([
  ['cup', 236.588],
  ['tbsp', 14.787],
  ['tsp', 4.929],
  ['fl oz', 29.574],
  ['pint', 473.176],
  ['ml', 1],
]);

export interface Measure {
  unit: string;
  /** How many of `unit` the typed word stands for: a kilogram is 1,000 g. */
  times: number;
}

const SPELLINGS: [unit: string, times: number, spellings: string][] = [
  ['g', 1, 'g, gr, gm, gram, gramme'],
  ['g', 1000, 'kg, kgs, kilo, kilogram'],
  ['g', 0.001, 'mg, milligram'],
  ['oz', 1, 'oz, ozs, ounce'],
  ['lb', 1, 'lb, lbs, pound'],
  ['ml', 1, 'ml, mls, millilitre, milliliter'],
  ['ml', 10, 'cl'],
  ['ml', 100, 'dl'],
  ['ml', 1000, 'l, litre, liter'],
  ['fl oz', 1, 'fl oz, floz, fluid ounce, fl ounce'],
  ['cup', 1, 'cup, c, cupful'],
  ['tbsp', 1, 'tbsp, tbs, tbl, tablespoon, tablespoonful'],
  ['tsp', 1, 'tsp, teaspoon, teaspoonful'],
  ['tsp', 2, 'dessertspoon, dessert spoon, dsp'],
  ['spoon', 1, 'spoon, spoonful'],
  ['slice', 1, 'slice, rasher, round'],
  ['piece', 1, 'piece, pc, pcs'],
  ['can', 1, 'can, tin'],
  ['serving', 1, 'serving, portion, helping'],
  ['container', 1, 'container, pot, tub, carton'],
  ['package', 1, 'package, pack, packet, bag, sachet'],
];
const ONE_SPELLING =
  'pint glass mug bowl plate bottle scoop bar stick fillet clove handful pat shot square wedge ' +
  'strip link patty ear stalk spear leaf cube jar pinch dash splash bunch head loaf box ' +
  'dollop knob drizzle sprinkle squeeze';

const keyOf = (text: string) => text.split(/[. ]/).map(stemOf).join(' ');

const MEASURES = new Map<string, Measure>([
  ...ONE_SPELLING.split(' ').map(unit => [keyOf(unit), { unit, times: 1 }] as const),
  ...SPELLINGS.flatMap(([unit, times, spellings]) =>
    spellings.split(', ').map(spelling => [keyOf(spelling), { unit, times }] as const),
  ),
]);

export const measureNamed = (text: string): Measure | undefined => MEASURES.get(keyOf(text));

export const SIZES = new Map([
  ['extra large', 'extra large'],
  ['xl', 'extra large'],
  ['extra small', 'extra small'],
  ['jumbo', 'jumbo'],
  ['large', 'large'],
  ['big', 'large'],
  ['medium', 'medium'],
  ['med', 'medium'],
  ['small', 'small'],
  ['thin', 'thin'],
  ['thick', 'thick'],
]);
