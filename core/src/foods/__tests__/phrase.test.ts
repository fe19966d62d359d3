import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFoodField, readPhrase } from '../lookup';
import { ownFood } from './ownFood';

const summary = (phrase, own = []) =>
  readPhrase(phrase, own).map(
    ({ problem, portion }) => problem ?? `${portion.amount} ${portion.unit}: ${portion.name}`,
  );

describe('readPhrase', () => {
  it('reads each food with its text and weight', () => {
    expect(readPhrase('2 eggs, 150g rice and a banana')).toMatchObject([
      { text: '2 eggs', grams: 100, portion: { name: 'Egg, cooked', amount: 2, unit: 'large' } },
      { text: '150g rice', grams: 150, portion: { name: 'Rice, cooked', kcal: 193.5 } },
      { text: 'a banana', grams: 118, assumed: { food: false, amount: false } },
    ]);
  });

  it.each([
    '1,5 cups milk',
    '1.5 cups of milk',
    '1 1/2 cups milk',
    '1½ cups milk',
    'one and a half cups milk',
    'a cup and a half of milk',
    'milk 1,5 cups',
    'Milk, 1.5 Cups',
    '3 x 1/2 cup milk',
  ])('reads "%s"', phrase => {
    expect(summary(phrase)).toEqual(['1.5 cup: Milk']);
  });

  it.each([
    ['6 oz salmon', 170.1],
    ['1/2 lb ground beef', 226.8],
    ['250ml milk', 257.8],
    ['0,2 kg rice', 200],
    ['2 tbsp olive oil', 28],
    ['2 slices of toast', 50],
    ['2 small bananas', 202],
    ['half an avocado', 75],
    ['2x egg', 100],
    ['eggs x2', 100],
    ['10 almonds', 12],
    ['2 chicken breasts (300 g)', 300],
    ['2 eggs, scrambled', 110],
  ])('weighs "%s"', (phrase, grams) => {
    expect(readPhrase(phrase)).toMatchObject([{ grams: expect.closeTo(grams, 0) }]);
  });

  it.each([
    ['1 cup mac and cheese', '1 cup: Macaroni and cheese'],
    ['2 cups 2% milk', '2 cup: Milk, reduced fat (2%)'],
    ['a can of 7up', '12 fl oz: Soft drink, lemon-lime soda, no caffeine'],
    ['1 apple, raw', '1 medium: Apple, raw'],
    ['2 peanut butter and jelly sandwiches', '2 sandwich: Peanut butter and jelly sandwich'],
  ])('keeps the name in "%s" whole', (phrase, read) => {
    expect(summary(phrase)).toEqual([read]);
  });

  it.each([
    ['2 flurbs', 'unknown_food'],
    ['2 zorgle apples', 'unknown_food'],
    ['150g', 'no_food'],
    ['2-3 eggs', 'bad_amount'],
    ['-2 eggs', 'bad_amount'],
    ['1/0 eggs', 'bad_amount'],
    ['150 rice', 'no_unit'],
    ['2 slices milk', 'unknown_unit'],
    ['10 kg rice', 'too_much'],
  ])('says what is wrong with "%s" and reads the rest', (part, problem) => {
    expect(summary(`an egg, ${part}`)).toEqual(['1 large: Egg, cooked', problem]);
  });

  it('says what it assumed', () => {
    expect(readPhrase('2 bananna and a bowl of porridge').map(part => part.assumed)).toEqual([
      { food: true, amount: false },
      { food: false, amount: true },
    ]);
  });

  it("reads the patient's own foods, and only where they are meant", () => {
    const own = [ownFood('Rice pudding'), ownFood('Ham, egg and chips'), ownFood('3 bean chili')];
    expect(summary('2 ham, egg and chips, 3 bean chili and 150g rice', own)).toEqual([
      '2 serving: Ham, egg and chips',
      '1 serving: 3 bean chili',
      '150 g: Rice, cooked',
    ]);
    expect(summary('100g rice pudding', own)).toEqual(['unknown_unit']);
  });

  it('never drops a word', () => {
    const word = fc.constantFrom(
      ...'2 1/2 half a cup of g egg rice mac cheese and with , , x2 zorgle 🍎 7up large'.split(' '),
    );
    const kept = text => text.split(/[ ,]+/).filter(token => !['and', 'with', ''].includes(token));
    fc.assert(
      fc.property(fc.array(word, { maxLength: 10 }), words => {
        const phrase = words.join(' ');
        expect(readPhrase(phrase).flatMap(part => kept(part.text))).toEqual(kept(phrase));
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('refuses pasted prose whole', () => {
    expect(summary('an egg, '.repeat(1000))).toEqual(['too_long']);
  });
});

describe('readFoodField', () => {
  it.each([
    ['350', 350],
    ['350 kcal', 350],
    ['1,200cal', 1200],
  ])('takes "%s" as a quick-add', (typed, kcal) => {
    expect(readFoodField(typed)).toEqual({ kind: 'quick_add', kcal });
  });

  it.each([
    'a',
    'apple',
    '2% milk',
    '7up',
    'half and half',
    'mac and cheese',
    'ham and cheese sandwich',
    'milk, whole',
    'pound cake',
  ])('searches for "%s"', typed => {
    expect(readFoodField(typed).kind).toBe('search');
  });

  it.each(['an apple', 'rice 150g', 'eggs and bacon', 'bread, cheese'])(
    'takes "%s" as a phrase',
    typed => {
      expect(readFoodField(typed).kind).toBe('phrase');
    },
  );
});
