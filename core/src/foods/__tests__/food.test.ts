import { expect, it } from 'vitest';
import { foodFromPortion, portionOfFood, unitsOfFood } from '..';
import { ownFood } from './ownFood';

it('scales a serving of unknown weight only by servings, and keeps unknown macros unknown', () => {
  const { food } = ownFood('Stew');
  expect(unitsOfFood(food)).toEqual(['serving']);
  expect(portionOfFood(food, 2, 'serving')).toMatchObject({
    kcal: 600,
    proteinG: 40,
    carbsG: null,
  });
  expect(portionOfFood(food, 100, 'g')).toBeNull();
});

it('converts between grams and a serving of known weight', () => {
  const perServing = ownFood('Stew', 1, { servingGrams: 200 }).food;
  const per100g = ownFood('Stew', 1, { servingGrams: 200, basis: 'per_100g' }).food;
  expect(portionOfFood(perServing, 50, 'g').kcal).toBe(75);
  expect(portionOfFood(per100g, 1, 'serving').kcal).toBe(600);
  expect(portionOfFood(per100g, 1, 'oz').kcal).toBeCloseTo(85.05, 2);
});

it('does not scale twice when a logged portion is reopened', () => {
  const logged = portionOfFood(ownFood('Stew').food, 2, 'serving');
  expect(portionOfFood(foodFromPortion(logged), 2, 'serving')).toEqual(logged);
  expect(portionOfFood(foodFromPortion(logged), 3, 'serving').kcal).toBe(900);
});
