// The entry point of `@coachfit/core/foods`. Importing it loads the table.
export { readFoodField, type FoodField } from './foodField';
export { readPhrase, type PhrasePart, type PhraseProblem } from './phrase/readPhrase';
export { searchFoods } from './search';
export { tableFood } from './table/rows';
