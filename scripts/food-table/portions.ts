import { roundTo, type HouseholdPortion } from '@coachfit/core';
import { VOLUMES } from '../../core/src/foods/phrase/measures';
import type { SourceFood } from './source';

const SURVEY_DEFAULT = 'Quantity not specified';
const LEADING_AMOUNT = /^(\d*\.?\d+)(?:\/(\d+))? (.+)$/;
const NOT_HOUSEHOLD =
  /^(oz|ounce|lb|g|gram)s?\b(?! (container|bag|can|bottle))|(cubic|surface|linear) inch|from 1 lb|with ice|yields?$|as purchased|refuse\)?$|^unit/i;

const LABEL_REWORDINGS: [RegExp, string][] = [
  [/^cup, dry, yields$/, 'cup, measured dry'],
  [/,? \(?(NFS|NS as to [^,)]*|any size|no ice)\)?/g, ''],
  [/ or NFS/g, ''],
  [/^(NLEA )?serving\b.*/i, 'serving'],
  [/ ?\((?![\d.]+ (fl )?oz\))[^)]*\)+/g, ''],
  [/ ?\(1 NLEA.*| NLEA/g, ''],
  [/^cup \(8 fl oz\)/, 'cup'],
  [/\btablespoons?/i, 'tbsp'],
  [/\bteaspoons?/i, 'tsp'],
  [/extra-large/, 'extra large'],
  [/small or thin(\/very thin)? slice/, 'small or thin slice'],
  [/medium or regular/, 'medium'],
  [/^fruit\b/, 'whole'],
  [/,? (without|excluding) refuse/, ''],
  [/^([\d.]+) oz container/, 'container ($1 oz)'],
  [/^100 calorie/, '100-calorie'],
  [/\b[A-Z]{3,}\b/g, ''],
  [/ {2,}/g, ' '],
  [/^[ ,]+|[ ,]+$/g, ''],
];

function forOneUnit({ label, grams }: HouseholdPortion): HouseholdPortion[] {
  const [, top, bottom, rest] = LEADING_AMOUNT.exec(label) ?? [];
  const amount = Number(top) / Number(bottom ?? 1);
  if (!rest || !(amount > 0) || /from 1 lb/.test(rest)) return [];
  const reworded = LABEL_REWORDINGS.reduce((text, [from, to]) => text.replace(from, to), rest);
  if (reworded === '' || reworded.length > 40 || NOT_HOUSEHOLD.test(reworded)) return [];
  // Half a bottle of wine is a portion, and so is a whole one.
  const single = amount > 1 ? reworded.replace(/^(\w+[^s\W])s\b/, '$1').toLowerCase() : reworded;
  return [{ label: single, grams: roundTo(grams / amount, 4) }];
}

const isSize = ({ label }: HouseholdPortion) =>
  /^((extra )?(small|large)|medium|jumbo)$/.test(label);

/** The food's own portions, and sizes from `twin`, the same food elsewhere, if it has none. */
export function householdPortions(food: SourceFood, twin?: SourceFood): HouseholdPortion[] {
  const portions = food.portions.flatMap(forOneUnit);
  if (twin && !portions.some(isSize)) portions.push(...householdPortions(twin).filter(isSize));
  const fluidOunce = portions.find(({ label }) => label === 'fl oz');
  if (fluidOunce) {
    const mlPerOunce = VOLUMES.get('fl oz') ?? 1;
    portions.push(
      { label: 'cup', grams: roundTo(fluidOunce.grams * 8, 4) },
      { label: 'ml', grams: roundTo(fluidOunce.grams / mlPerOunce, 4) },
    );
  }
  return portions.filter(
    ({ label }, at) => portions.findIndex(other => other.label === label) === at,
  );
}

function typicalGrams({ name, category, portions }: SourceFood): number {
  // The survey's default for dry oats is a sprinkling.
  if (/^Oats\b/.test(name)) return 40;
  const stated = portions.find(({ label }) => label === SURVEY_DEFAULT || /serving/.test(label));
  const surveyed = portions.find(({ label }) => label === SURVEY_DEFAULT) ?? stated;
  if (surveyed) return surveyed.grams;
  if (/Spices/.test(category)) return 2;
  if (/Fats and Oils/.test(category)) return 14;
  if (/Nut and Seed/.test(category)) return 28;
  return (
    portions.find(({ label, grams }) => grams < 400 && !/^1 (fl )?oz/.test(label))?.grams ?? 100
  );
}

/** How much less natural each count is than one. */
const AMOUNT_COSTS = [
  [1, 0],
  [2, 0.3],
  [0.5, 0.35],
  [3, 0.5],
  [0.25, 0.6],
  [4, 0.7],
  [8, 0.9],
  [10, 0.9],
] as const;

const WHOLE_ITEM = /^(medium|whole)$/;
const MAX_USUAL_COST = 0.75;

function labelCost({ label, grams }: HouseholdPortion, amount: number, food: SourceFood): number {
  const isDrink = food.portions.some(portion => portion.label.startsWith('1 fl oz'));
  if (label === 'ml' || label === 'fl oz') return Infinity;
  if (amount < 1 && !label.startsWith('cup') && !WHOLE_ITEM.test(label)) return 1;
  if (label === 'large' && /^Egg/.test(food.name)) return -0.6;
  if (WHOLE_ITEM.test(label) && !isDrink) {
    const isHandSized = amount === 1 && /, raw/.test(food.name) && grams >= 45 && grams <= 260;
    return isHandSized ? -2 : -0.35;
  }
  if (label === 'glass') return -0.35;
  if (/^cup(, cooked)?$/.test(label)) return isDrink || label !== 'cup' ? -0.35 : 0.1;
  if (/^medium slice|^can\b|^tbsp$|regular/.test(label)) return -0.2;
  if (
    /^leaf|mini|fun size|individual|packet|package|pouch|single serving|personal|100-/.test(label)
  ) {
    return 0.8;
  }
  return /small|large|thin|thick|not eaten|dry|melted|mashed|pureed/.test(label) ? 0.25 : 0;
}

/** The portion and count closest to what people typically eat. With none close, that many grams. */
export function usualAmount(food: SourceFood, portions: readonly HouseholdPortion[]) {
  const typical = typicalGrams(food);
  const options = portions.flatMap(portion =>
    AMOUNT_COSTS.map(([amount, countCost]) => {
      const distance = Math.abs(Math.log((amount * portion.grams) / typical));
      return { portion, amount, cost: distance + countCost + labelCost(portion, amount, food) };
    }),
  );
  const [best] = options.sort((a, b) => a.cost - b.cost);
  return best && best.cost < MAX_USUAL_COST ? best : { portion: null, amount: Math.ceil(typical) };
}
