import { respellings, soundOf, stemOf } from '../words';
import { WORD_RARITY, WORDS } from './index.generated';
import { digitAt, firstAtOrAfter } from './packing';

/** The table's words that a typed word may mean, each with the cost of reading it that way. */
export type Meanings = Map<number, number>;

const COMPLETION_COST = 3;
const RESPELLING_COST = 12;
const SHORTEST_RESPELLED_PREFIX = 5;
const SHORTEST_SPELT_BY_EAR = 7;

const WORD_NUMBERS = new Map(WORDS.map((word, number) => [word, number]));

export const isTableWord = (word: string): boolean => WORD_NUMBERS.has(stemOf(word));

export const startsTableWord = (start: string): boolean =>
  WORDS[firstAtOrAfter(WORDS, start)]?.startsWith(start) ?? false;

function addGuess(meanings: Meanings, number: number, cost: number) {
  if (!meanings.has(number)) meanings.set(number, cost + digitAt(WORD_RARITY, number));
}

function addCompletions(meanings: Meanings, start: string, cost: number) {
  for (let number = firstAtOrAfter(WORDS, start); WORDS[number]?.startsWith(start); number++) {
    addGuess(meanings, number, cost);
  }
}

export function meaningsOf(word: string, unfinished: boolean): Meanings {
  const meanings: Meanings = new Map();
  const exact = WORD_NUMBERS.get(stemOf(word));
  // A rare word may be only the start of a common one, as "chick" is.
  if (exact !== undefined) meanings.set(exact, unfinished ? digitAt(WORD_RARITY, exact) : 0);
  if (unfinished) addCompletions(meanings, word, COMPLETION_COST);
  return meanings;
}

function addSoundAlikes(meanings: Meanings, stem: string) {
  const sound = soundOf(stem);
  const initial = stem.charAt(0);
  for (let number = firstAtOrAfter(WORDS, initial); WORDS[number]?.[0] === initial; number++) {
    const word = WORDS[number] ?? '';
    if (Math.abs(word.length - stem.length) <= 2 && soundOf(word) === sound) {
      addGuess(meanings, number, RESPELLING_COST);
    }
  }
}

/** Adds the words that sound like `word` or are one slip away, or failing that start one slip away. */
export function addRespellings(meanings: Meanings, word: string, unfinished: boolean) {
  const stem = stemOf(word);
  const spellings = respellings(word);
  for (const spelling of stem === word ? spellings : [...spellings, ...respellings(stem)]) {
    const number =
      WORD_NUMBERS.get(spelling) ??
      (/[sey]$/.test(spelling) ? WORD_NUMBERS.get(stemOf(spelling)) : undefined);
    // People seldom get the first letter wrong, and drop letters more often than they add them.
    const unlikely = (spelling[0] === word[0] ? 0 : 6) + (spelling.length < word.length ? 2 : 0);
    if (number !== undefined) addGuess(meanings, number, RESPELLING_COST + unlikely);
  }
  if (word.length >= SHORTEST_SPELT_BY_EAR) addSoundAlikes(meanings, stem);
  if (meanings.size > 0 || !unfinished || word.length < SHORTEST_RESPELLED_PREFIX) return;
  for (const spelling of spellings) {
    addCompletions(meanings, spelling, RESPELLING_COST + COMPLETION_COST);
  }
}
