import type { Food, OwnFood } from '../food';
import { searchOwnFoods } from '../ownSearch';
import { queryWords } from '../search';
import { foodInRow } from '../table/rows';
import { EVERYDAY_COST, matchesAsTyped, matchesRespelt } from '../tableSearch';
import { isInOtherName, namesMissingFood } from '../wordings';
import { plainWords, stemOf, stemsOf } from '../words';

export interface Choice {
  food: Food;
  /** False for a corrected spelling, a similar food, or a name that says much more than was typed. */
  isClear: boolean;
}

const OWN_CANDIDATES = 10;

/** "Rice" means the patient's "Mum's rice" but not their "Rice pudding", nor a logged "Fried rice". */
function isMeantBy(food: Food, stems: readonly string[]): boolean {
  const title = stemsOf(food.name.split(/[,(]| with /)[0] ?? '');
  const needed = food.tableName === null ? title.slice(-1) : title;
  return needed.every(stem => stems.includes(stem));
}

/** The one food that some words in a phrase stand for. No word is ever left out to find one. */
export function chooseFood(text: string, ownFoods: readonly OwnFood[]): Choice | null {
  const words = queryWords(text);
  if (words.length === 0) return null;
  const own = searchOwnFoods(words, false, ownFoods, OWN_CANDIDATES);
  const meant = own.find(food => isMeantBy(food, words.map(stemOf)));
  if (meant) return { food: meant, isClear: true };

  const [match] = matchesAsTyped(words, false, 1);
  if (match && match.cost <= EVERYDAY_COST) {
    return { food: foodInRow(match.row), isClear: !namesMissingFood(words) };
  }
  if (own[0]) return { food: own[0], isClear: false };
  const guess = match ?? matchesAsTyped(words, true, 1)[0] ?? matchesRespelt(words, false, 1)[0];
  if (guess) return { food: foodInRow(guess.row), isClear: false };
  const [started] = searchOwnFoods(words, true, ownFoods, 1);
  return started ? { food: started, isClear: false } : null;
}

const spaced = (text: string) =>
  ` ${plainWords(text.replace(/(\d)(?=[a-z])/gi, '$1 ').replace(/\d"/g, '$&inch '))
    .map(stemOf)
    .join(' ')} `;

/** Whether the name of the food that `text` finds has `fragment` in it, word for word. */
export function isWithinName(
  fragment: string,
  text: string,
  ownFoods: readonly OwnFood[],
): boolean {
  if (isInOtherName(fragment)) return true;
  const choice = chooseFood(text, ownFoods);
  if (!choice || !spaced(choice.food.name).includes(spaced(fragment))) return false;
  return choice.isClear || /^\d/.test(fragment);
}
