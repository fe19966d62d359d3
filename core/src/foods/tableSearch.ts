import { collectMatches, type Match } from './table/ranking';
import { addRespellings, meaningsOf } from './table/vocabulary';
import { wordingsOf, type Wording } from './wordings';

/** Words that people add and that make no difference when the table does not use them. */
export const PASSING_WORDS = new Set(
  (
    'baby chopped cold cooked diced fillet fillets  fresh homemade hot lean my natural ' +
    'organic plain raw regular ripe shredded sliced some steamed tinned warm whole'
  ).split(' '),
);

function matchesOf(wordings: readonly Wording[], limit: number, respell: boolean): Match[] {
  const best: Match[] = [];
  for (const { words, unfinished, cost } of wordings) {
    const typedWords = words.map((word, at) => {
      const open = unfinished && at === words.length - 1;
      const meanings = meaningsOf(word, open);
      if (respell && (meanings.size === 0 || word.length > 3)) addRespellings(meanings, word, open);
      return meanings;
    });
    collectMatches(best, typedWords, cost, limit);
  }
  return best;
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
export const matchesRespelt = (words: string[], unfinished: boolean, limit: number): Match[] =>
  matchesOf(wordingsOf(words, unfinished), limit, true);

/** Foods whose names hold all the words but one. The last word usually names the food. */
export function matchesButOne(words: string[], unfinished: boolean, limit: number): Match[] {
  const wordings = words.flatMap((_, dropped) => {
    const isLast = dropped === words.length - 1;
    const rest = words.filter((__, at) => at !== dropped);
    return wordingsOf(rest, unfinished && !isLast).map(wording => ({
      ...wording,
      cost: wording.cost + (isLast ? 10 : 0),
    }));
  });
  return matchesOf(wordings, limit, false);
}
