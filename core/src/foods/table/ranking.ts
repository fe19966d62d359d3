import { FOOD_WORDS, WORD_FOODS } from './index.generated';
import { digitAt, ROW_WIDTH, rowAt, SMALL_WIDTH, smallAt } from './packing';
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

// A line of FOOD_WORDS is the family, the cost with no word matched, then each word and its weight.
const FIRST_WORD_AT = ROW_WIDTH + SMALL_WIDTH;
const WORD_STEP = SMALL_WIDTH + 1;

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
function keep(best: Match[], match: Match, limit: number) {
  const relative = best.findIndex(({ family }) => family === match.family);
  if (relative >= 0) {
    if ((best[relative]?.cost ?? 0) <= match.cost) return;
    best.splice(relative, 1);
  }
  let at = best.length;
  while (at > 0 && (best[at - 1]?.cost ?? 0) > match.cost) at--;
  best.splice(at, 0, match);
  if (best.length > limit) best.pop();
}

function foodCount(meanings: Meanings): number {
  let count = 0;
  for (const word of meanings.keys()) count += WORD_FOODS[word]?.length ?? 0;
  return count;
}

/** Adds to `best` the cheapest foods whose names hold all the typed words. */
export function collectMatches(
  best: Match[],
  typedWords: readonly Meanings[],
  extraCost: number,
  limit: number,
) {
  const alone = typedWords.length === 1;
  const rarestFirst = alone
    ? typedWords
    : typedWords
        .map(meanings => ({ meanings, count: foodCount(meanings) }))
        .sort((a, b) => a.count - b.count)
        .map(({ meanings }) => meanings);
  for (const [word, readingCost] of rarestFirst[0] ?? []) {
    const rows = WORD_FOODS[word] ?? '';
    for (let at = 0; at < rows.length; at += ROW_WIDTH) {
      const worst = best[limit - 1]?.cost ?? Infinity;
      if (readingCost + extraCost >= worst) break;
      const row = rowAt(rows, at);
      const cost = costOf(FOOD_WORDS[row] ?? '', rarestFirst) + extraCost;
      if (cost < worst) keep(best, { row, family: familyOf(row), cost }, limit);
      // A word's foods are listed cheapest first, so on its own it has nothing better to come.
      else if (alone) break;
    }
  }
}
