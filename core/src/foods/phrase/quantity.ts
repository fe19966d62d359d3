import { afterFillers, amountAt, tokensOf } from './amounts';
import { measureNamed, SIZES } from './measures';

/** One part of a phrase, taken apart. Null is "not said". */
export interface Quantity {
  amount: number | null;
  size: string | null;
  unit: string | null;
  foodWords: string;
}

/** Whether these words open a food's name, as those of "7 up" and "pound cake" do. */
export type OpensName = (words: string) => boolean;

const LEAD_INS = new Set(
  'i just had ate drank have about around roughly approx some also then x'.split(' '),
);
/** Words that say when, or say no definite amount. The part still shows them as typed. */
const ASIDES =
  /\b(for (a |my )?(breakfast|brunch|lunch|dinner|supper|tea|dessert|pudding|snack)|this (morning|afternoon|evening)|today|tonight|a (few|little bit of|bit of|little|side of|touch of)|several|(heaped|heaping|level)(?= t))\b/gi;
const WEIGHED_UNITS = new Set(['g', 'oz', 'lb', 'ml', 'fl oz']);

function lookUpAt<Value>(
  tokens: readonly string[],
  at: number,
  find: (text: string) => Value | undefined,
): { value: Value; end: number } | null {
  for (const end of [at + 2, at + 1]) {
    const value = end <= tokens.length ? find(tokens.slice(at, end).join(' ')) : undefined;
    if (value !== undefined) return { value, end };
  }
  return null;
}

function leadingQuantity(tokens: readonly string[], opensName: OpensName): Quantity {
  const isName = (at: number) => at + 1 < tokens.length && opensName(tokens.slice(at).join(' '));
  const quantity: Quantity = { amount: null, size: null, unit: null, foodWords: '' };
  let at = 0;
  // A second round reads "2 x 150g" and "a 12 oz can", where the first number counts the second.
  for (let round = 0; round < 2 && !quantity.unit && (round === 0 || at > 0); round++) {
    const amount = amountAt(tokens, at);
    if (amount && !isName(at)) {
      const isMeasured = lookUpAt(tokens, amount.end, measureNamed) !== null;
      const isCounted = round === 0 || isMeasured || quantity.amount === 1;
      quantity.amount = isCounted ? (quantity.amount ?? 1) * amount.value : NaN;
      at = afterFillers(tokens, amount.end);
    }
    const size = lookUpAt(tokens, at, text => SIZES.get(text));
    if (size && size.end < tokens.length && !isName(at)) {
      quantity.size = size.value;
      at = size.end;
    }
    const measure = lookUpAt(tokens, at, measureNamed);
    const isSaid = measure && (quantity.amount !== null || tokens[measure.end] === 'of');
    if (measure && isSaid && !isName(at)) {
      const half = tokens.slice(measure.end, measure.end + 3).join(' ') === 'and a half';
      quantity.unit = measure.value.unit;
      quantity.amount = ((quantity.amount ?? 1) + (half ? 0.5 : 0)) * measure.value.times;
      at = afterFillers(tokens, measure.end + (half ? 3 : 0));
    }
  }
  // In "12 oz can of cola" the weight has said it all.
  const vessel = lookUpAt(tokens, at, measureNamed);
  if (vessel && tokens[vessel.end] === 'of' && WEIGHED_UNITS.has(quantity.unit ?? '')) {
    at = vessel.end + 1;
  }
  return { ...quantity, foodWords: tokens.slice(at).join(' ') };
}

/** "Rice 150g", "eggs x2" and "2 chicken breasts (300 g)", where the weight is of them all. */
function withTrailingQuantity(leading: Quantity): Quantity {
  const tokens = leading.foodWords.split(' ');
  for (let at = 1; at < tokens.length; at++) {
    if (!/^(x$|half$|[-−]?[.,]?\d)/.test(tokens[at] ?? '')) continue;
    const tail = tokens.slice(tokens[at] === 'x' ? at + 1 : at);
    const { amount, size, unit, foodWords: rest } = leadingQuantity(tail, () => false);
    if (amount === null || (rest !== '' && rest !== 'each')) continue;
    const foodWords = tokens.slice(0, at).join(' ');
    if (unit === null) return { ...leading, amount: (leading.amount ?? 1) * amount, foodWords };
    return { amount: amount * (rest ? (leading.amount ?? 1) : 1), size, unit, foodWords };
  }
  return leading;
}

export function quantityIn(text: string, opensName: OpensName): Quantity {
  const tokens = tokensOf(text.replace(ASIDES, ' '));
  const start = tokens.findIndex(token => !LEAD_INS.has(token));
  const leading = leadingQuantity(tokens.slice(Math.max(0, start)), opensName);
  return /\d|half/.test(leading.foodWords) && !opensName(leading.foodWords)
    ? withTrailingQuantity(leading)
    : leading;
}
