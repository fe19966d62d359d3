import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foodFromCustom } from '../../foods';
import { foodBehindPortion, ownFoodsOf, portionToLog, quickAddPortion, suggestFoods } from '..';

const GRANOLA = {
  id: 'granola',
  name: 'Granola',
  basis: 'per_100g',
  servingGrams: 45,
  kcal: 447,
  proteinG: 9.8,
  carbsG: 61,
  fatG: null,
};
const granola = foodFromCustom(GRANOLA);
const typed = { amount: 1, unit: 'serving', kcal: 300, proteinG: 9, carbsG: 1, fatG: 1 };
const rescale = (portion, amount, source = null) =>
  portionToLog(foodBehindPortion(portion, source), amount, portion.unit);

describe('rescaling', () => {
  it('makes two servings of 300 kcal 600, however often they are reopened', () => {
    const doubled = rescale({ ...typed, name: 'Pie', foodId: null }, 2);
    expect(doubled).toMatchObject({ kcal: 600, proteinG: 18 });
    expect(rescale(rescale(doubled, 2), 2)).toEqual(doubled);
  });

  it('does not magnify the rounding of a small amount, or invent an unknown macro', () => {
    const amounts = fc.integer({ min: 1, max: 900 });
    fc.assert(
      fc.property(amounts, amounts, (first, second) => {
        const logged = portionToLog(granola, first, 'g');
        expect(rescale(logged, second, granola)).toEqual(portionToLog(granola, second, 'g'));
        expect(logged.fatG).toBeNull();
      }),
      { seed: 4 },
    );
  });

  it('keeps to the entry once its food has changed', () => {
    const logged = portionToLog(granola, 100, 'g');
    expect(rescale(logged, 200, { ...granola, kcal: 100 }).kcal).toBe(894);
  });
});

describe('foods to log again', () => {
  let count = 100;
  const ate = (day, meal, name, more = {}) => ({
    ...typed,
    id: `e${count++}`,
    date: `2026-${day}`,
    foodId: null,
    loggedAt: null,
    meal,
    name,
    ...more,
  });
  const slot = { date: '2026-03-12', today: '2026-03-12', meal: 'breakfast' };
  const history = [
    ...['01-15', '01-16', '01-17'].map(day => ate(day, 'breakfast', 'Old habit')),
    ate('03-08', 'breakfast', 'oats'),
    ate('03-09', 'breakfast', 'Oats', { amount: 2 }),
    ate('03-10', 'snack', 'Oats', { amount: 5 }),
    ate('03-11', 'breakfast', 'Egg'),
    ate('03-11', 'dinner', 'Curry'),
    ate('03-11', 'breakfast', '', quickAddPortion('Quick add', 200)),
  ];
  const offered = entries => suggestFoods(entries, [], slot).map(each => each.name);

  it("put this meal's habits first, in the amount last eaten at it", () => {
    expect(offered(history)).toEqual(['Oats', 'Egg', 'Old habit', 'Curry']);
    expect(suggestFoods(history, [], slot)[0].amount).toBe(2);
  });

  it('hold still while the day is filled in', () => {
    const today = ['Curry', 'Curry', 'Kiwi'].map(name => ate('03-12', 'breakfast', name));
    expect(offered([...history, ...today])).toEqual([...offered(history), 'Kiwi']);
  });

  it("use a custom food's present values", () => {
    const entries = [ate('03-11', 'breakfast', '', portionToLog(granola, 50, 'g'))];
    const corrected = [{ ...GRANOLA, kcal: 400 }];
    expect(suggestFoods(entries, corrected, slot)).toMatchObject([{ amount: 50, kcal: 200 }]);
    expect(ownFoodsOf(entries, corrected)).toMatchObject([
      { uses: 1, food: { kcal: 400, usual: { amount: 50, unit: 'g' } } },
    ]);
  });
});
