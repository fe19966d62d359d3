import { shiftDay } from '@coachfit/core';

export const PERIODS = ['week', 'month', 'quarter', 'halfYear', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAYS = { week: 7, month: 30, quarter: 91, halfYear: 182, year: 365 };

/** The first day of a period that ends today. All time begins at `firstDay`, and spans a week at least. */
export function periodStart(period: Period, today: string, firstDay?: string | null): string {
  if (period !== 'all') return shiftDay(today, 1 - PERIOD_DAYS[period]);
  const weekStart = periodStart('week', today);
  return firstDay && firstDay < weekStart ? firstDay : weekStart;
}
