import { foodFromPortion, portionToLog } from '@coachfit/core';
import { act, renderHook } from '@testing-library/react-native';
import { useEntryForm } from '../forms/useEntryForm';

const slot = { date: '2026-03-12', meal: 'lunch' };
const PIE = {
  name: 'Pie',
  amount: 1,
  unit: 'serving',
  kcal: 300,
  proteinG: 10.04,
  carbsG: 30,
  fatG: null,
  foodId: null,
};
const EGG = {
  ...foodFromPortion({ ...PIE, name: 'Egg', amount: 100, unit: 'g', kcal: 150, foodId: 'egg' }),
  portions: [
    { label: 'large', grams: 50 },
    { label: 'small', grams: 40 },
  ],
};
const loggedPie = { portion: PIE, food: foodFromPortion(PIE) };
const loggedEggs = { portion: portionToLog(EGG, 2, 'large'), food: EGG };

/** Makes each `[field, text]` edit in turn, and gives the entry that would be saved. */
async function savedAfter(start, ...edits) {
  const onSubmit = jest.fn();
  const { result } = await renderHook(() => useEntryForm({ slot, start, onSubmit }));
  for (const [name, text] of edits) {
    const { form, amount, unit, nutrient } = result.current;
    const field = { name: form.field('name'), amount, unit }[name] ?? nutrient(name);
    await act(async () => field.onChange(text));
  }
  await act(() => result.current.form.submit());
  return onSubmit.mock.calls[0]?.[0];
}

it('saves an untouched entry exactly as it was', async () => {
  const third = { ...PIE, amount: 1 / 3 };
  const start = { portion: third, food: foodFromPortion(third) };
  expect(await savedAfter(start)).toEqual({ ...third, ...slot });
});

it('rescales once, through whatever is typed on the way', async () => {
  const keystrokes = ['', '0', '20', '2,', '2'].map(text => ['amount', text]);
  expect(await savedAfter(loggedPie, ...keystrokes)).toMatchObject({
    kcal: 600,
    proteinG: 20.08,
    fatG: null,
  });
});

it('rescales from a corrected value, and leaves the others alone', async () => {
  const edits = [
    ['amount', '2'],
    ['kcal', ''],
    ['kcal', '500'],
    ['amount', '4'],
  ];
  expect(await savedAfter(loggedPie, ...edits)).toMatchObject({ kcal: 1000, proteinG: 40.16 });
});

it('keeps the values when a serving is restated in grams', async () => {
  const saved = await savedAfter(loggedPie, ['unit', 'g'], ['amount', '150']);
  expect(saved).toMatchObject({ amount: 150, unit: 'g', kcal: 300 });
});

it('keeps the weight when changing to grams, and the count between portions', async () => {
  expect(await savedAfter(loggedEggs, ['unit', 'g'])).toMatchObject({ amount: 100, kcal: 150 });
  expect(await savedAfter(loggedEggs, ['unit', 'small'])).toMatchObject({ amount: 2, kcal: 120 });
});

it('takes a new food as typed, in whichever order', async () => {
  const saved = await savedAfter({ name: 'Stew' }, ['kcal', '1,200'], ['amount', '2']);
  expect(saved).toMatchObject({ amount: 2, kcal: 1200, proteinG: null });
});

it('no longer ties a renamed entry to its food', async () => {
  expect(await savedAfter(loggedEggs, ['name', 'Duck egg'])).toMatchObject({ foodId: null });
});
