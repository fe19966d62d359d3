import { sumBy } from '../../common';
import { FOOD_WORDS, WORD_FOODS } from './index.generated';
import { digitAt, MAX_WORD_WEIGHT, pack, ROW_WIDTH, rowAt, SMALL_WIDTH, smallAt } from './packing';
import type { Meanings } from './vocabulary';

/**
 * A food costs how unusual it is, plus the weight of each word of its name that was not asked for.
 * The cheapest food is therefore the plainest one that fits.
 */
export interface Match {
  row: number;
  /** Near-duplicates share a family, and only its cheapest member is shown. */
  family: number;
  cost: number;
}

export interface Shortlist {
  matches: Match[];
  /** The cheapest seen of each family, even if it has since dropped off the end. */
  byFamily: Map<number, Match>;
}

// A line of FOOD_WORDS is the family, the cost with no word matched, then each word and its weight.
const FIRST_WORD_AT = ROW_WIDTH + SMALL_WIDTH;
const WORD_STEP = SMALL_WIDTH + 1;
// A line of WORD_FOODS is each food's row and its cost with that word matched, cheapest first.
const FOOD_STEP = ROW_WIDTH + SMALL_WIDTH;

export const familyOf = (row: number): number => rowAt(FOOD_WORDS[row] ?? '', 0);

/** Infinity unless every typed word is in the food's name. */
function costOf(line: string, typedWords: readonly Meanings[]): number {
  let cost = smallAt(line, ROW_WIDTH);
  const used: number[] = [];
  for (const meanings of typedWords) {
    let best = Infinity;
    let bestAt = 0;
    for (let at = FIRST_WORD_AT; at < line.length; at += WORD_STEP) {
      const reading = meanings.get(smallAt(line, at));
      if (reading === undefined || used.includes(at)) continue;
      const change = reading - digitAt(line, at + SMALL_WIDTH);
      if (change < best) {
        best = change;
        bestAt = at;
      }
    }
    if (best === Infinity) return Infinity;
    used.push(bestAt);
    cost += best;
  }
  return cost;
}

/** Keeps `best` sorted, within `limit`, and with one match a family. */
function keep(best: Shortlist, match: Match, limit: number) {
  const relative = best.byFamily.get(match.family);
  if (relative && relative.cost <= match.cost) return;
  best.byFamily.set(match.family, match);
  const { matches } = best;
  const relativeAt = relative ? matches.indexOf(relative) : -1;
  if (relativeAt !== -1) matches.splice(relativeAt, 1);
  let at = matches.length;
  while (at > 0 && (matches[at - 1]?.cost ?? 0) > match.cost) at--;
  matches.splice(at, 0, match);
  if (matches.length > limit) matches.pop();
}

function foodCount(meanings: Meanings): number {
  let count = 0;
  for (const word of meanings.keys()) count += WORD_FOODS[word]?.length ?? 0;
  return count;
}

/** A word with one meaning as a line holds it, so that most lines are ruled out without a walk. */
function soleMeaning(meanings: Meanings | undefined): string {
  const [word] = meanings?.size === 1 ? meanings.keys() : [];
  return word === undefined ? '' : pack(word, SMALL_WIDTH);
}

/** Adds to `best` the cheapest foods whose names hold all the typed words. */
export function collectMatches(
  best: Shortlist,
  typedWords: readonly Meanings[],
  extraCost: number,
  limit: number,
) {
  if (typedWords.some(meanings => meanings.size === 0)) return;
  const [rarest = [], ...others] = typedWords
    .map(meanings => ({ meanings, count: typedWords.length > 1 ? foodCount(meanings) : 0 }))
    .sort((a, b) => a.count - b.count)
    .map(({ meanings }) => meanings);
  const mostSavedByOthers = sumBy(others, other => MAX_WORD_WEIGHT - Math.min(...other.values()));
  const needed = soleMeaning(others[0]);
  let worst = best.matches[limit - 1]?.cost ?? Infinity;
  for (const [word, readingCost] of rarest) {
    const foods = WORD_FOODS[word] ?? '';
    for (let at = 0; at < foods.length; at += FOOD_STEP) {
      const costByThisWord = smallAt(foods, at + ROW_WIDTH) + readingCost + extraCost;
      if (costByThisWord - mostSavedByOthers >= worst) break;
      const row = rowAt(foods, at);
      const line = FOOD_WORDS[row] ?? '';
      if (!line.includes(needed)) continue;
      const cost = others.length === 0 ? costByThisWord : costOf(line, typedWords) + extraCost;
      if (cost >= worst) continue;
      keep(best, { row, family: familyOf(row), cost }, limit);
      worst = best.matches[limit - 1]?.cost ?? Infinity;
    }
  }
}
