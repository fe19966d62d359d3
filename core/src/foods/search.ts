import type { Food, OwnFood } from './food';
import { searchOwnFoods } from './ownSearch';
import { familyOf, type Match } from './table/ranking';
import { foodInRow, rowOfFood } from './table/rows';
import { matchesAsTyped, matchesButOne, matchesOfKnownWords, matchesRespelt } from './tableSearch';
import { secondMeaningOf } from './wordings';
import { plainWords, searchWords } from './words';

/** Longer than any food's name, so that pasted prose is turned away without being searched. */
const MAX_NAME_WORDS = 24;
const MAX_NAME_LENGTH = 200;

export function queryWords(query: string): string[] {
  const words = query.length > MAX_NAME_LENGTH ? [] : [...new Set(searchWords(query))];
  return words.length > MAX_NAME_WORDS ? [] : words;
}

function withSecondMeaning(matches: Match[], words: string[]): Match[] {
  const meaning = secondMeaningOf(words);
  const [second] = meaning ? matchesAsTyped(meaning, false, 1) : [];
  if (!second) return matches;
  const others = matches.filter(({ family }) => family !== second.family);
  return [...others.slice(0, 1), second, ...others.slice(1)];
}

function tableMatches(words: string[], unfinished: boolean, limit: number): Match[] {
  for (const find of [matchesAsTyped, matchesRespelt, matchesButOne, matchesOfKnownWords]) {
    const matches = find(words, unfinished, limit);
    if (matches.length > 0) return withSecondMeaning(matches, words);
  }
  return [];
}

// The next keystroke shows mostly the same foods, and unpacking them is a fifth of its work.
const shownFoods = new Map<number, Food>();

function shownFood({ row }: Match): Food {
  const food = shownFoods.get(row) ?? foodInRow(row);
  shownFoods.set(row, food);
  return food;
}

/** The patient's matching foods, then the table's, plainest first. The query may be half typed. */
export function searchFoods(query: string, ownFoods: readonly OwnFood[] = [], limit = 20): Food[] {
  const typed = plainWords(query);
  const meaningful = queryWords(query);
  // Alone, "a" or "to" is the start of a food and not a linking word.
  const words = meaningful.length === 0 && typed.length === 1 ? typed : meaningful;
  if (words.length === 0) return [];
  const unfinished = words.at(-1)?.endsWith(typed.at(-1) ?? '') === true;

  const own = searchOwnFoods(words, unfinished, ownFoods, limit);
  const ownFamilies = own.flatMap(({ id }) => rowOfFood(id) ?? []).map(familyOf);
  const fromTable = tableMatches(words, unfinished, limit)
    .filter(({ family }) => !ownFamilies.includes(family))
    .slice(0, limit - own.length);
  return [...own, ...fromTable.map(shownFood)];
}
