import { foodPortionSchema, type FoodPortion } from '../../nutrition/records';
import { gramsOfFood, portionOfFood, type Food, type OwnFood } from '../food';
import { chooseFood } from './chooseFood';
import { chooseUnit } from './chooseUnit';
import { inCompany } from './company';
import type { Quantity } from './quantity';
import { quantityOf, splitPhrase } from './splitPhrase';

export type PhraseProblem =
  /** An amount with no food after it. */
  | 'no_food'
  | 'unknown_food'
  /** Zero, negative, or not one number, such as "2-3". */
  | 'bad_amount'
  /** A number that counts nothing, as in "150 rice". */
  | 'no_unit'
  /** The food has no weight for the typed unit. */
  | 'unknown_unit'
  /** More than one entry may hold. */
  | 'too_much'
  /** The whole text is too long to be a meal. */
  | 'too_long';

interface TypedPart {
  /** This part of the phrase, as typed. */
  text: string;
  /** The text without its amount, to search with when correcting the food. */
  foodWords: string;
}

interface UnderstoodPart extends TypedPart {
  problem: null;
  food: Food;
  portion: FoodPortion;
  /** Null for a food that is measured only in servings. */
  grams: number | null;
  /** What the words left open and the reader filled in, for the preview to point out. */
  assumed: { food: boolean; amount: boolean };
}

interface UnreadPart extends TypedPart {
  problem: PhraseProblem;
  /** The food, when only its amount is the problem. */
  food: Food | null;
  typedUnit: string | null;
}

export type PhrasePart = UnderstoodPart | UnreadPart;

const MAX_PHRASE_LENGTH = 500;

/** "A tin of tuna" is canned tuna, but a can of cola is just cola. */
function foodOf({ foodWords, unit }: Quantity, ownFoods: readonly OwnFood[]) {
  const choice = chooseFood(foodWords, ownFoods);
  const canned = unit === 'can' && choice?.food.tableName && chooseFood(`canned ${foodWords}`, []);
  return canned && canned.isClear ? canned : choice;
}

function readPart(text: string, quantity: Quantity, ownFoods: readonly OwnFood[]): PhrasePart {
  const { amount, unit, foodWords } = quantity;
  const choice = foodOf(quantity, ownFoods);
  const unread = (problem: PhraseProblem): UnreadPart => ({
    text,
    foodWords,
    problem,
    food: choice?.food ?? null,
    typedUnit: unit,
  });
  if (!choice) return unread(foodWords === '' ? 'no_food' : 'unknown_food');
  if (amount !== null && !(amount > 0 && Number.isFinite(amount))) return unread('bad_amount');

  const { food } = choice;
  const measured = chooseUnit(food, quantity);
  const portion = measured && portionOfFood(food, measured.amount, measured.unit);
  if (!portion) return unread(unit === null ? 'no_unit' : 'unknown_unit');
  if (!foodPortionSchema.safeParse(portion).success) return unread('too_much');
  return {
    text,
    foodWords,
    problem: null,
    food,
    portion,
    grams: gramsOfFood(food, portion.amount, portion.unit),
    assumed: { food: !choice.isClear, amount: measured.isAssumed },
  };
}

/** Reads "2 eggs, 150g rice and a banana". Every part comes back, understood or with its problem. */
export function readPhrase(phrase: string, ownFoods: readonly OwnFood[] = []): PhrasePart[] {
  if (phrase.length > MAX_PHRASE_LENGTH) {
    return [{ text: phrase, foodWords: '', problem: 'too_long', food: null, typedUnit: null }];
  }
  const texts = splitPhrase(phrase, ownFoods);
  return texts
    .map(text => quantityOf(text, ownFoods))
    .map(inCompany)
    .map((quantity, at) => readPart(texts[at] ?? '', quantity, ownFoods));
}

export function isPhrase(text: string, ownFoods: readonly OwnFood[]): boolean {
  if (text.length > MAX_PHRASE_LENGTH) return true;
  const [first = '', ...others] = splitPhrase(text, ownFoods);
  const { amount, size } = quantityOf(first, ownFoods);
  // A lone "a" or "an" is the start of "apple" or "anchovy".
  return others.length > 0 || ((amount !== null || size !== null) && !/^an?$/i.test(first));
}
