import { unitsOfFood, type Food, type OwnFood } from './food';
import { tableFood } from './table/rows';
import { isTableWord, startsTableWord } from './table/vocabulary';
import { wordingsOf } from './wordings';
import { respellings, stemOf, stemsOf } from './words';

// Splitting every name again would be most of a keystroke's work.
const stemsByFood = new WeakMap<Food, string[]>();

function nameStems(food: Food): string[] {
  const stems = stemsByFood.get(food) ?? stemsOf(food.name);
  stemsByFood.set(food, stems);
  return stems;
}

function wordTest(word: string, unfinished: boolean): (stem: string) => boolean {
  const typedStem = stemOf(word);
  // "Beer" is not a slip for "beef".
  const isKnown = isTableWord(word) || (unfinished && startsTableWord(word));
  const slips = new Set(isKnown || word.length < 4 ? [] : respellings(typedStem));
  return stem => stem === typedStem || (unfinished && stem.startsWith(word)) || slips.has(stem);
}

/** A logged table food gets the table's portions back, and keeps the patient's usual amount. */
function withTablePortions(food: Food): Food {
  const original = food.id === null ? null : tableFood(food.id);
  if (!original || original.name !== food.name) return food;
  return unitsOfFood(original).includes(food.usual.unit)
    ? { ...original, usual: food.usual }
    : food;
}

/** The patient's foods that hold every word: exact names first, then the most used. */
export function searchOwnFoods(
  words: string[],
  unfinished: boolean,
  ownFoods: readonly OwnFood[],
  limit: number,
): Food[] {
  if (ownFoods.length === 0) return [];
  const wordings = wordingsOf(words, unfinished).map(wording =>
    wording.words.map((word, at) =>
      wordTest(word, wording.unfinished && at === wording.words.length - 1),
    ),
  );
  const isExact = (food: Food) => Number(nameStems(food).length <= words.length);
  return ownFoods
    .filter(({ food }) => wordings.some(tests => tests.every(test => nameStems(food).some(test))))
    .sort((a, b) => isExact(b.food) - isExact(a.food) || b.uses - a.uses)
    .slice(0, limit)
    .map(({ food }) => withTablePortions(food));
}
