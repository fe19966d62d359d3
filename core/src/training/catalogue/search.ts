import type { Exercise } from '../planRecords';
import { catalogueExercise, exerciseCatalogue } from './catalogue';

const SHORT_FORMS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['flye', 'fly'],
  ['flie', 'fly'],
  ['calve', 'calf'],
]);

const singular = (word: string) =>
  word.length > 2 ? word.replace(/(ss|ch|sh|x)es$/, '$1').replace(/([^s])s$/, '$1') : word;

/** A name's words in lower case and the singular, so that "DB Flyes" equals "dumbbell fly". */
export const exerciseWords = (name: string): string[] =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@[-`{-~–—]+/)
    .filter(Boolean)
    .map(singular)
    .map(word => SHORT_FORMS.get(word) ?? word);

interface SearchTerms {
  /** The name and each other name, with the spaces taken out. */
  names: string[];
  nameWords: string[];
  allWords: string[];
}

// "pushup" and "push up" are typed equally often.
const withJoinedPairs = (words: string[]) =>
  words.flatMap((word, index) => (index ? [word, words[index - 1] + word] : [word]));

const knownTerms = new WeakMap<Exercise, SearchTerms>();

function termsOf(exercise: Exercise): SearchTerms {
  let terms = knownTerms.get(exercise);
  if (!terms) {
    const builtIn = catalogueExercise(exercise.id);
    const names = [exercise.name, ...(builtIn?.otherNames ?? [])].map(exerciseWords);
    const traits = exerciseWords(`${builtIn?.equipment ?? ''} ${exercise.muscleGroup ?? ''}`);
    terms = {
      names: names.map(words => words.join('')),
      nameWords: withJoinedPairs(names[0] ?? []),
      allWords: [...names.flatMap(withJoinedPairs), ...traits],
    };
    knownTerms.set(exercise, terms);
  }
  return terms;
}

const holdsAll = (words: string[], typed: string[]) =>
  typed.every(start => words.some(word => word.startsWith(start)));

/** Lower is better, and null is no match. */
function rankOf(exercise: Exercise, typed: string[]): number | null {
  const { names, nameWords, allWords } = termsOf(exercise);
  const joined = typed.join('');
  if (names.includes(joined)) return 0;
  const rarity = catalogueExercise(exercise.id)?.isCommon === false ? 2 : 0;
  if (holdsAll(nameWords, typed)) return 1 + rarity;
  const isSplitWord = typed.length > 1 && names.some(name => name.includes(joined));
  return isSplitWord || holdsAll(allWords, typed) ? 2 + rarity : null;
}

/** Those of `exercises` that match, best first. Equal matches keep their order. */
export function filterExercises<Item extends Exercise>(
  query: string,
  exercises: readonly Item[],
): Item[] {
  const typed = exerciseWords(query);
  if (typed.length === 0) return [...exercises];
  const ranks: Item[][] = [];
  for (const exercise of exercises) {
    const rank = rankOf(exercise, typed);
    if (rank !== null) (ranks[rank] ??= []).push(exercise);
  }
  return ranks.flat();
}

/** Searches a member's own exercises and the catalogue. With nothing typed it lists them all. */
export function searchExercises(query: string, own: readonly Exercise[] = []): Exercise[] {
  const custom = own.filter(exercise => !exercise.archived && !catalogueExercise(exercise.id));
  return filterExercises(query, [...custom, ...exerciseCatalogue()]);
}
