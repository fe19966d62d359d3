import {
  dayAt,
  daysInRange,
  type FoodDay,
  type FoodEntry,
  type FoodPortion,
  type Meal,
  RECENT_FOOD_DAYS,
  shiftDay,
  suggestFoods,
} from '@coachfit/core';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { localDay, useClock, useToday } from '../../utils/useClock';
import type { RootState } from '../createStore';
import { useAppSelector, useIsCoach, usePatient, useRecords } from '../hooks';
import { selectDayEntries, selectFoodDay } from './selectors';

/** Where a food is logged. */
export interface MealSlot {
  date: string;
  meal: Meal;
}

function useEachDay<Value>(
  from: string,
  to: string,
  select: (state: RootState, date: string) => Value,
): Value[] {
  const dates = useMemo(() => daysInRange(from, to), [from, to]);
  return useAppSelector(state => dates.map(date => select(state, date)), shallowEqual);
}

export const useFoodDay = (date: string) => useAppSelector(state => selectFoodDay(state, date));

export const useFoodDays = (from: string, to: string): FoodDay[] =>
  useEachDay(from, to, selectFoodDay);

export const useDayEntries = (date: string) =>
  useAppSelector(state => selectDayEntries(state, date));

export function useRecentEntries(): FoodEntry[] {
  const today = useToday();
  const days = useEachDay(shiftDay(today, -RECENT_FOOD_DAYS), today, selectDayEntries);
  return useMemo(() => days.flat(), [days]);
}

export function useSuggestedFoods({ date, meal }: MealSlot): FoodPortion[] {
  const today = useToday();
  const recent = useRecentEntries();
  const customFoods = useRecords('customFood');
  return useMemo(
    () => suggestFoods(recent, customFoods, { date, meal, today }),
    [recent, customFoods, date, meal, today],
  );
}

/** Today where the patient is, which for a coach may not be their own today. */
export function usePatientToday(): string {
  const { timeZone } = usePatient();
  const isCoach = useIsCoach();
  const read = useCallback(
    () => (isCoach ? dayAt(Date.now(), timeZone) : localDay()),
    [isCoach, timeZone],
  );
  return useClock(read, 15_000);
}
