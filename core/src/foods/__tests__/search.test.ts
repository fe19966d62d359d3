import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foodFromPortion, portionOfFood, unitsOfFood } from '..';
import { foodPortionSchema } from '../../nutrition';
import { searchFoods, tableFood } from '../lookup';
import { FOOD_ROWS } from '../table/foods.generated';
import { foodInRow } from '../table/rows';
import { HELD_OUT } from './heldOutQueries';
import { ownFood } from './ownFood';

const names = (query, own = []) => searchFoods(query, own).map(food => food.name);

describe('the table', () => {
  const foods = FOOD_ROWS.map((_, row) => foodInRow(row));

  it("keeps USDA's numbers and wording", () => {
    expect(foods).toHaveLength(14_220);
    expect(tableFood('sr28-09040')).toMatchObject({
      tableName: 'Bananas, raw',
      kcal: 89,
      proteinG: 1.09,
      carbsG: 22.84,
      fatG: 0.33,
    });
    expect(tableFood('fndds-11100000')).toMatchObject({ name: 'Milk', tableName: 'Milk, NFS' });
    expect(tableFood('sr28-0904')).toBeNull();
  });

  it('shows no survey jargon', () => {
    const shown = foods.flatMap(food => [food.name, ...unitsOfFood(food)]);
    expect(shown.filter(text => /NFS|\bNS\b|NLEA|specified|Guideline|[A-Z]{5}/.test(text))).toEqual(
      [],
    );
  });

  it('can log the usual amount of every food', () => {
    const refused = foods.filter(
      food =>
        !foodPortionSchema.safeParse(portionOfFood(food, food.usual.amount, food.usual.unit))
          .success,
    );
    expect(refused).toEqual([]);
  });

  it.each([
    ['banana', 'medium'],
    ['egg', 'large'],
    ['milk', 'cup'],
  ])('offers one %s as a %s', (query, unit) => {
    expect(searchFoods(query)[0].usual).toEqual({ amount: 1, unit });
  });
});

describe('searchFoods', () => {
  it.each([
    ['apple', 'Apple, raw'],
    ['rice', 'Rice, cooked'],
    ['eggs', 'Egg, cooked'],
    ['milk', 'Milk'],
    ['coffee', 'Coffee'],
    ['chicken breast', 'Chicken breast, without skin'],
    ['breast chicken', 'Chicken breast, without skin'],
    ['chikcen brest', 'Chicken breast, without skin'],
    ['tea', 'Tea, hot, leaf, black'],
    ['oats', 'Oats, raw'],
    ['salmon', 'Fish, salmon'],
    ['pasta', 'Pasta, cooked'],
    ['ban', 'Banana, raw'],
    ['raspberry', 'Raspberries, raw'],
    ['JALAPEÑO', 'Peppers, jalapenos'],
    ['porridge', 'Oatmeal'],
    ['porrid', 'Oatmeal'],
    ['poridge', 'Oatmeal'],
    ['aubergine', 'Eggplant, raw'],
    ['crisps', 'Potato chips'],
    ['icecream', 'Ice cream'],
    ['organic banana', 'Banana, raw'],
  ])('puts the plain food first for "%s"', (query, name) => {
    expect(names(query)[0]).toBe(name);
  });

  it('is right first time for most queries that it was not tuned on', () => {
    const hits = HELD_OUT.filter(([query, right]) => right.test(names(query)[0] ?? ''));
    expect(hits.length / HELD_OUT.length).toBeGreaterThan(0.8);
  });

  it('folds near-duplicates together', () => {
    expect(names('banana').filter(name => /^Bananas?, raw$/.test(name))).toHaveLength(1);
  });

  it("lists the patient's own foods first, the most used on top", () => {
    const own = [ownFood('Apple slaw', 1), ownFood('Beef stew', 50), ownFood('Apple bake', 9)];
    expect(names('appl', own).slice(0, 3)).toEqual(['Apple bake', 'Apple slaw', 'Apple, raw']);
    expect(names('aplpe', own)[0]).toBe('Apple bake');
    expect(names('beer', own)[0]).toBe('Beer');
  });

  it('lists a logged table food once, with its portions and the last amount', () => {
    const [banana] = searchFoods('banana');
    const own = [{ food: foodFromPortion(portionOfFood(banana, 80, 'g')), uses: 1 }];
    const [first, ...rest] = searchFoods('banana', own);
    expect(first).toEqual({ ...banana, usual: { amount: 80, unit: 'g' } });
    expect(rest.map(food => food.id)).not.toContain(banana.id);
  });

  it('gives the same first results however many are asked for', () => {
    fc.assert(
      fc.property(fc.nat(FOOD_ROWS.length - 1), fc.integer({ min: 1, max: 16 }), (row, length) => {
        const query = foodInRow(row).name.slice(0, length);
        expect(searchFoods(query, [], 3)).toEqual(searchFoods(query, [], 40).slice(0, 3));
      }),
      { seed: 1 },
    );
  });

  it.each(['', '  ', '?!', 'zzqqxx', 'apple '.repeat(5000)])(
    'finds nothing in nonsense %#',
    query => {
      expect(names(query)).toEqual([]);
    },
  );
});
