import { collectMatches, type Match, type Shortlist } from './table/ranking';
import { addRespellings, isTableWord, meaningsOf } from './table/vocabulary';
import { wordingsOf, type Wording } from './wordings';

/** Words that people add and that make no difference when the table does not use them. */
export const PASSING_WORDS = new Set(
  (
    'baby boneless chopped cold cooked diced fillet fillets fresh grated homemade hot lean ' +
    'leftover mature my natural organic plain raw regular ripe shredded sliced some steamed ' +
    'tinned warm whole'
  ).split(' '),
);

/** A food that costs no more than this is plainly what its words name. */
export const EVERYDAY_COST = 38;

function matchesOf(wordings: readonly Wording[], limit: number, respell: boolean): Match[] {
  const best: Shortlist = { matches: [], byFamily: new Map() };
  for (const { words, unfinished, cost } of wordings) {
    const typedWords = words.map((word, at) => {
      const open = unfinished && at === words.length - 1;
      const meanings = meaningsOf(word, open);
      if (respell && (meanings.size === 0 || word.length > 3)) addRespellings(meanings, word, open);
      return meanings;
    });
    collectMatches(best, typedWords, cost, limit);
  }
  return best.matches;
}

/** Foods whose names hold every word, spelt as typed. */
export function matchesAsTyped(words: string[], unfinished: boolean, limit: number): Match[] {
  const wordings = wordingsOf(words, unfinished);
  const needed = words.filter(word => !PASSING_WORDS.has(word));
  if (needed.length > 0 && needed.length < words.length) {
    const stillOpen = unfinished && needed.at(-1) === words.at(-1);
    for (const wording of wordingsOf(needed, stillOpen)) {
      wordings.push({ ...wording, cost: wording.cost + 12 });
    }
  }
  return matchesOf(wordings, limit, false);
}

/** Foods whose names hold every word, allowing a slip in each. */
export function matchesRespelt(words: string[], unfinished: boolean, limit: number): Match[] {
  const matches = matchesOf(wordingsOf(words, unfinished), limit, true);
  // Real words are respelt only into an everyday food: "fish pie" is not a deep dish pie crust.
  return words.every(isTableWord) ? matches.filter(({ cost }) => cost <= EVERYDAY_COST) : matches;
}

/**
 * Foods whose names hold all the words but one, with the best for each word left out first, so that
 * "avocado toast" offers both. The last word usually names the food.
 */
export function matchesButOne(words: string[], unfinished: boolean, limit: number): Match[] {
  const wordings = words.map((_, dropped) => {
    const isLast = dropped === words.length - 1;
    const rest = words.filter((__, at) => at !== dropped);
    return wordingsOf(rest, unfinished && !isLast).map(wording => ({
      ...wording,
      cost: wording.cost + (isLast ? 10 : 0),
    }));
  });
  const leaders = wordings
    .flatMap(some => matchesOf(some, 1, false))
    .sort((a, b) => a.cost - b.cost);
  return [...leaders, ...matchesOf(wordings.flat(), limit, false)].filter(
    ({ family }, at, all) => all.findIndex(other => other.family === family) === at,
  );
}

/** Foods that hold the words which the table knows, so that a shop's or maker's name hides nothing. */
export function matchesOfKnownWords(words: string[], _unfinished: boolean, limit: number): Match[] {
  const [known = []] = wordingsOf(words, false)
    .map(wording => wording.words.filter(isTableWord))
    .sort((a, b) => b.length - a.length);
  const matches = matchesAsTyped(known, false, limit);
  return matches.length > 0 ? matches : matchesButOne(known, false, limit);
}
