// Names and queries pass through the same steps, so a stem need not be a real word.

const LINKING_WORDS = new Set(
  'a an and as at by for from in made n of on or the to with'.split(' '),
);

/** Lower case without accents or apostrophes, split into words. `2%` stays one word. */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/&/g, ' and ')
    .replace(/(\d) ?(%|percent\b)/g, '$1%')
    .match(/\d+(\.\d+)?%|[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g) ?? [];

/** The form that a word shares with its plural. */
export function stemOf(word: string): string {
  if (word.length < 3 || !'sey'.includes(word.slice(-1))) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(..)(i|o|ch|sh|x|ss)e$/, '$1$2')
    .replace(/([^aeou])y$/, '$1i');
}

/** The words that tell foods apart. "Without salt" becomes `nosalt`, which "salt" does not find. */
export const searchWords = (text: string): string[] =>
  plainWords(text)
    .join(' ')
    .replace(/\b(?:no|not|without|excluding) (?:added )?(?=[a-z])/g, 'no')
    .split(' ')
    .filter(word => word !== '' && !LINKING_WORDS.has(word));

export const stemsOf = (text: string): string[] => searchWords(text).map(stemOf);

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST_CORRECTED = 3;
const LONGEST_CORRECTED = 20;

/** Every spelling one slip away: a letter missed, added, mistaken or swapped with the next. */
export function respellings(word: string): string[] {
  if (word.length < SHORTEST_CORRECTED || word.length > LONGEST_CORRECTED || /\d/.test(word)) {
    return [];
  }
  const spellings: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const rest = word.slice(at);
    const after = word.slice(at + 1);
    if (rest) spellings.push(before + after);
    if (after) spellings.push(before + after[0] + rest[0] + after.slice(1));
    for (const letter of LETTERS) {
      spellings.push(before + letter + rest);
      if (rest) spellings.push(before + letter + after);
    }
  }
  return spellings;
}

/** What a word shares with its spellings by ear: "brocolli" and "broccoli" are both `brkl`. */
export const soundOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(.)\1+/g, '$1')
    .replace(/\B[aeiouyh]/g, '');
