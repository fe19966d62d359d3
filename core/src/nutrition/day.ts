import { compareText } from '../common';
import {
  type Nutrient,
  type Nutrients,
  perNutrient,
  type StatedNutrients,
  totalNutrients,
  unknownMacros,
  withoutDust,
} from './nutrients';
import type { FoodEntry, Meal } from './records';

export const FOOD_DAY_STATUSES = ['not_logged', 'partly_logged', 'logged'] as const;
const ON_TARGET_SHARE = 0.1;

export interface FoodDay {
  date: string;
  status: (typeof FOOD_DAY_STATUSES)[number];
  target: Nutrients | null;
  totals: Nutrients;
  /** Below zero when over the target. */
  remaining: Nutrients | null;
  /** Macros whose total is only a lower bound. */
  incomplete: Nutrient[];
}

interface DayRecords {
  date: string;
  entries: readonly StatedNutrients[];
  target: Nutrients | null;
  markedComplete: boolean;
}

export function summariseFoodDay({ date, entries, target, markedComplete }: DayRecords): FoodDay {
  const totals = totalNutrients(entries);
  const isPartial = target !== null && totals.kcal < target.kcal / 2 && !markedComplete;
  return {
    date,
    status: entries.length === 0 ? 'not_logged' : isPartial ? 'partly_logged' : 'logged',
    target: target && perNutrient(nutrient => target[nutrient]),
    totals,
    remaining: target && perNutrient(nutrient => withoutDust(target[nutrient] - totals[nutrient])),
    incomplete: unknownMacros(entries),
  };
}

export type NutrientVerdict = 'under' | 'on_target' | 'over';

/** Null when the day cannot be judged: no target, not fully logged, or the total is unknown. */
export function judgeNutrient(day: FoodDay, nutrient: Nutrient): NutrientVerdict | null {
  if (day.status !== 'logged' || !day.target || !day.remaining) return null;
  const margin = withoutDust(day.target[nutrient] * ON_TARGET_SHARE);
  if (day.remaining[nutrient] < -margin) return 'over';
  if (day.incomplete.includes(nutrient)) return null;
  return day.remaining[nutrient] > margin ? 'under' : 'on_target';
}

/** The meal that someone logging at this hour (0 to 23) most likely means. */
export function mealAtHour(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 21 ? 'dinner' : 'snack';
}

/** Oldest first. Foods logged together follow their ids, which are made in order. */
export const compareFoodEntries = (a: FoodEntry, b: FoodEntry): number =>
  compareText(a.date, b.date) ||
  compareText(a.loggedAt ?? '', b.loggedAt ?? '') ||
  compareText(a.id, b.id);
