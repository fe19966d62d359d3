import {
  compareFoodEntries,
  type FoodDay,
  type FoodEntry,
  type NutritionTarget,
  summariseFoodDay,
  targetOn,
} from '@coachfit/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { createRecordIndex, selectRecords } from '../records/selectors';

const entriesOn = createRecordIndex('foodEntry', entry => entry.date);
const completeMarksOn = createRecordIndex('completeFoodDay', mark => mark.date);

const inOrder = weakMapMemoize((entries: readonly FoodEntry[]): readonly FoodEntry[] =>
  [...entries].sort(compareFoodEntries),
);

export const selectDayEntries = (state: RootState, date: string) => inOrder(entriesOn(state, date));

export const selectIsMarkedComplete = (state: RootState, date: string): boolean =>
  completeMarksOn(state, date).length > 0;

const foodDayOf = weakMapMemoize(
  (
    targets: readonly NutritionTarget[],
    entries: readonly FoodEntry[],
    date: string,
    markedComplete: boolean,
  ) => summariseFoodDay({ date, entries, target: targetOn(targets, date), markedComplete }),
);

/** The same object until that day's entries, or the targets, change. */
export const selectFoodDay = (state: RootState, date: string): FoodDay =>
  foodDayOf(
    selectRecords(state, 'nutritionTarget'),
    entriesOn(state, date),
    date,
    selectIsMarkedComplete(state, date),
  );

/** The changes of target that the patient has acknowledged on this device. */
export const seenTargetNews = defineKeptValue<string[]>('seenTargetNews', [], {
  outlivesSignOut: true,
});
