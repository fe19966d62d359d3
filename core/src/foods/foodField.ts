import type { Food, OwnFood } from './food';
import { readPhrase, isPhrase, type PhrasePart } from './phrase/readPhrase';
import { readQuickAdd } from './quickAdd';
import { searchFoods } from './search';

export type FoodField =
  | { kind: 'empty' }
  | { kind: 'quick_add'; kcal: number }
  | { kind: 'phrase'; parts: PhrasePart[] }
  | { kind: 'search'; foods: Food[] };

/** Reads the one field for adding food. A phrase names an amount, or more than one food. */
export function readFoodField(typed: string, ownFoods: readonly OwnFood[] = []): FoodField {
  if (typed.trim() === '') return { kind: 'empty' };
  const kcal = readQuickAdd(typed);
  if (kcal !== null) return { kind: 'quick_add', kcal };
  return isPhrase(typed, ownFoods)
    ? { kind: 'phrase', parts: readPhrase(typed, ownFoods) }
    : { kind: 'search', foods: searchFoods(typed, ownFoods) };
}
