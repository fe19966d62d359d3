import { NEAREST_FOODS, OTHER_NAMES, SECOND_MEANINGS } from './otherNames';
import { firstAtOrAfter } from './table/packing';
import { isTableWord, startsTableWord } from './table/vocabulary';
import { plainWords, respellings, searchWords, stemOf } from './words';

/** One way to put a query in the table's words. */
export interface Wording {
  words: string[];
  /** Whether the last word may still be being typed. */
  unfinished: boolean;
  cost: number;
}

// A listed name typed alone beats a chance match on its words. Among other words it does not:
// "French toast" is not French bread, toasted.
const WHOLE_NAME_COST = -2;
const PART_NAME_COST = 4;
const GUESSED_NAME_COST = 8;
const SHORTEST_GUESSED_NAME = 4;
const LONGEST_NAME_WORDS = 3;

const keyOf = (words: readonly string[]) => words.map(stemOf).join(' ');
const byKey = (names: Record<string, string>) =>
  new Map(
    Object.entries(names).map(([name, words]) => [keyOf(searchWords(name)), searchWords(words)]),
  );
const LISTED_NAMES = { ...OTHER_NAMES, ...NEAREST_FOODS };
const TABLE_WORDS = byKey(LISTED_NAMES);
const SECOND_WORDS = byKey(SECOND_MEANINGS);
const NAME_KEYS = [...TABLE_WORDS.keys()].sort();
const NEAREST_KEYS = [...byKey(NEAREST_FOODS).keys()];
const NAMES_AS_WRITTEN = Object.keys(LISTED_NAMES)
  .map(name => keyOf(plainWords(name)))
  .join(' | ');

const holds = (text: string, words: string) => ` ${text} `.includes(` ${words} `);

/** Whether a listed name has `fragment` in it, word for word. */
export const isInOtherName = (fragment: string): boolean =>
  holds(NAMES_AS_WRITTEN, keyOf(plainWords(fragment)));

/** Whether these words name a food for which the table has only something similar. */
export function namesMissingFood(words: readonly string[]): boolean {
  const typed = keyOf(words);
  return NEAREST_KEYS.some(key => holds(typed, key));
}

export const secondMeaningOf = (words: readonly string[]): string[] | undefined =>
  words.length === 1 ? SECOND_WORDS.get(keyOf(words)) : undefined;

function guessedName(typed: readonly string[], unfinished: boolean): string | undefined {
  const text = typed.join(' ');
  if (text.length < SHORTEST_GUESSED_NAME) return undefined;
  const next = unfinished ? NAME_KEYS[firstAtOrAfter(NAME_KEYS, text)] : undefined;
  const started = next?.startsWith(text) ? next : undefined;
  if (typed.length > 1) return started;
  if (isTableWord(text)) return undefined;
  if (started || startsTableWord(text)) return started?.includes(' ') ? undefined : started;
  return respellings(stemOf(text)).find(spelling => TABLE_WORDS.has(spelling));
}

function otherNameAt({ words, unfinished }: Wording, at: number) {
  for (let length = Math.min(LONGEST_NAME_WORDS, words.length - at); length > 0; length--) {
    const typed = words.slice(at, at + length);
    const listed = TABLE_WORDS.get(keyOf(typed));
    if (listed) {
      return {
        length,
        words: listed,
        cost: length === words.length ? WHOLE_NAME_COST : PART_NAME_COST,
      };
    }
    const guess = guessedName(typed, unfinished && at + length === words.length);
    const guessed = guess && TABLE_WORDS.get(guess);
    if (guessed) return { length, words: guessed, cost: GUESSED_NAME_COST };
  }
  return null;
}

function withOtherNames(typed: Wording): Wording[] {
  const words: string[] = [];
  let { unfinished } = typed;
  let cost: number | null = null;
  for (let at = 0; at < typed.words.length;) {
    const name = otherNameAt(typed, at);
    words.push(...(name?.words ?? typed.words.slice(at, at + 1)));
    at += name?.length ?? 1;
    if (name) cost = Math.max(cost ?? name.cost, name.cost);
    if (name && at === typed.words.length) unfinished = false;
  }
  return cost === null ? [] : [{ words: [...new Set(words)], unfinished, cost }];
}

/** "Meat balls" is also "meatballs", and "icecream" is also "ice cream". */
function respaced(typed: Wording): Wording[] {
  const { words } = typed;
  const replacing = (at: number, count: number, ...others: string[]): Wording => ({
    ...typed,
    words: [...words.slice(0, at), ...others, ...words.slice(at + count)],
    cost: 1,
  });
  return words.flatMap((word, at) => {
    const next = words[at + 1];
    const wordings = next && isTableWord(word + next) ? [replacing(at, 2, word + next)] : [];
    for (let cut = 3; cut <= word.length - 3; cut++) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(isTableWord)) wordings.push(replacing(at, 1, ...halves));
    }
    return wordings;
  });
}

/** The words as typed, then the other ways to say them. */
export function wordingsOf(words: string[], unfinished: boolean): Wording[] {
  const typed = { words, unfinished, cost: 0 };
  return [typed, ...withOtherNames(typed), ...respaced(typed)];
}
