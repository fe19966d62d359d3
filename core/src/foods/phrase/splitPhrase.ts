import type { OwnFood } from '../food';
import { PASSING_WORDS } from '../tableSearch';
import { plainWords } from '../words';
import { chooseFood, isWithinName } from './chooseFood';
import { quantityIn, type Quantity } from './quantity';

// A comma between digits belongs to a number, and "and a half" to the amount before it.
const SEPARATOR =
  /((?:[;\n+]|,(?!\d)|(?<!\d),|\.(?=\s+\S)(?<=[a-z]{5}\.)|\s(?:and|with|plus|on|in|&|w\/)(?=\s|$))(?:[\s,]|and\b|plus\b)*)/i;
const FRACTION = /^(a (half|quarter|third)\b|[¼-¾⅐-⅞]|\d\/\d)/i;
const DISH = /\S\s+(sandwich(es)?|(wrap|omelet|omelette|pizza|soup|pie|burrito|quiche)s?)\s*$/i;
const LATER_AMOUNT = /\s+(?=\d(?![\d.]*\s?%)|[¼-¾⅐-⅞]|(?:an?|one|two|three|four|five|six|half)\s)/i;
const LATER_AMOUNTS = new RegExp(LATER_AMOUNT, 'gi');
const TRAILING_AMOUNTS = /\d\s?(?:g|kg|ml|oz|cups?|tbsp|tsp|slices?)?\s+/gi;
const LONGEST_NAME_PIECES = 6;

export function quantityOf(text: string, ownFoods: readonly OwnFood[]): Quantity {
  return quantityIn(text, words => {
    const tokens = words.split(' ');
    if (/^an?$/.test(tokens[0] ?? '') || /[./,]/.test(tokens[0] ?? '')) return false;
    const isLinked = tokens[1] === 'and';
    return isWithinName(tokens.slice(0, isLinked ? 3 : 2).join(' '), words, ownFoods);
  });
}

function continuesAmount(left: string, link: string, right: string, own: readonly OwnFood[]) {
  const { amount, foodWords } = quantityOf(left, own);
  if (/and|&/i.test(link) && FRACTION.test(right) && amount !== null && !foodWords) return true;
  // "Rice, 150g": an amount with no food belongs to the food before it.
  const after = quantityOf(right, own);
  return link.trim() === ',' && amount === null && after.amount !== null && !after.foodWords;
}

function continuesName(left: string, link: string, right: string, own: readonly OwnFood[]) {
  if (/[;\n+.]|plus/i.test(link)) return false;
  const { foodWords } = quantityOf(left + link + right, own);
  const before = plainWords(left).at(-1);
  const after = plainWords(right)[0];
  if (!before || !after) return false;
  const isComma = link.trim() === ',';
  if (!isComma && isWithinName(`${before} ${link} ${after}`, foodWords, own)) return true;
  const whole = quantityOf(right, own).amount === null && chooseFood(foodWords, own);
  if (!whole) return false;
  // "Tuna in brine" and "corn on the cob" are one food, but "beans on toast" is two.
  if (/\b(on|in)\b/i.test(link)) return whole.isClear;
  // "Ham and cheese sandwich" lists one dish's fillings.
  if (!isComma) return /and|&/i.test(link) && DISH.test(right);
  // "Eggs, scrambled" is one food, but "bread, cheese" is two.
  if (plainWords(right).every(word => PASSING_WORDS.has(word) || /.{3}ed$/.test(word))) return true;
  const alone = chooseFood(right, own);
  const namesOwnFood =
    alone?.isClear && plainWords(alone.food.name).length <= plainWords(right).length + 1;
  return !namesOwnFood || alone.food.name === whole.food.name;
}

function isFullName(text: string, own: readonly OwnFood[]): boolean {
  const { foodWords } = quantityOf(text, own);
  const food = chooseFood(foodWords, own)?.food;
  if (!food || (food.tableName !== null && text.split(SEPARATOR).length <= 3)) return false;
  return plainWords(food.name).join() === plainWords(foodWords).join();
}

/** Parts "2 eggs 1 banana" or "chicken 200g rice 150g", where only the amounts tell foods apart. */
function splitAtAmounts(text: string, own: readonly OwnFood[]): string[] {
  if (!LATER_AMOUNT.test(text)) return [text];
  const isFood = (words: string) => chooseFood(quantityOf(words, own).foodWords, own) !== null;
  if (isFood(text)) return [text];
  const amountsLead = quantityOf(text.split(LATER_AMOUNT)[0] ?? '', own).amount !== null;
  const amountsTrail = !amountsLead && quantityOf(text, own).amount !== null;
  for (const { index, 0: gap } of text.matchAll(amountsTrail ? TRAILING_AMOUNTS : LATER_AMOUNTS)) {
    const first = text.slice(0, index + gap.length).trim();
    const rest = text.slice(index + gap.length);
    if (quantityOf(first, own).foodWords && quantityOf(rest, own).foodWords) {
      return [first, ...splitAtAmounts(rest, own)];
    }
  }
  return [text];
}

/** The text of each food in a phrase. Only the separators between them are left out. */
export function splitPhrase(phrase: string, ownFoods: readonly OwnFood[]): string[] {
  const pieces = phrase.split(SEPARATOR);
  const parts: string[] = [];
  for (let at = 0; at < pieces.length; at += 2) {
    const start = at;
    const upTo = (end: number) => pieces.slice(start, end + 1).join('');
    for (let end = Math.min(pieces.length - 1, at + 2 * LONGEST_NAME_PIECES); end > at; end -= 2) {
      if (isFullName(upTo(end), ownFoods)) at = end;
    }
    for (; at + 2 < pieces.length; at += 2) {
      const seam = [upTo(at), pieces[at + 1] ?? '', pieces[at + 2] ?? '', ownFoods] as const;
      if (!continuesAmount(...seam) && !continuesName(...seam)) break;
    }
    parts.push(...splitAtAmounts(upTo(at).trim(), ownFoods));
  }
  return parts.filter(part => part !== '');
}
