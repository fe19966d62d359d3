import { mondayOf, shiftDay, sumBy } from '../common';
import { type FoodDay, judgeNutrient } from './day';
import type { Nutrient } from './nutrients';

export const FOOD_PERIODS = ['fortnight', 'week', 'month'] as const;
export type FoodPeriod = (typeof FOOD_PERIODS)[number];

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;

/** The week or calendar month that holds `day`, or the fortnight that ends on it. */
export function foodPeriodAt(period: FoodPeriod, day: string): { from: string; to: string } {
  if (period === 'fortnight') return { from: shiftDay(day, -13), to: day };
  if (period === 'week') return { from: mondayOf(day), to: shiftDay(mondayOf(day), 6) };
  const from = firstOfMonth(day);
  return { from, to: shiftDay(firstOfMonth(shiftDay(from, 31)), -1) };
}

export interface NutrientRecord {
  /** Over the fully logged days on which this nutrient's total is known. */
  average: number | null;
  /** Over those same days, of the targets then in force. */
  averageTarget: number | null;
  daysOnTarget: number;
  daysJudged: number;
}

const mean = (values: number[]) =>
  values.length === 0 ? null : sumBy(values, value => value) / values.length;

export function nutrientOverDays(days: readonly FoodDay[], nutrient: Nutrient): NutrientRecord {
  const known = days.filter(day => day.status === 'logged' && !day.incomplete.includes(nutrient));
  const verdicts = days.flatMap(day => judgeNutrient(day, nutrient) ?? []);
  return {
    average: mean(known.map(day => day.totals[nutrient])),
    averageTarget: mean(known.flatMap(day => day.target?.[nutrient] ?? [])),
    daysOnTarget: verdicts.filter(verdict => verdict === 'on_target').length,
    daysJudged: verdicts.length,
  };
}
