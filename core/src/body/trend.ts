import { dayNumber, daysBetween, shiftDay, sumBy } from '../common';
import type { DatedValue } from './dayValues';

const DAILY_MEMORY = 0.9;
const RATE_WINDOW_DAYS = 28;
const STALE_AFTER_DAYS = 14;
const FURTHEST_ESTIMATE_DAYS = 730;
const ENOUGH_FOR_RATE = { readings: 3, days: 7 };
const ENOUGH_FOR_ESTIMATE = { readings: 4, days: 14 };

/** An exponential average. The longer the gap before a reading, the more that reading counts. */
export function trendOf(points: readonly DatedValue[]): DatedValue[] {
  let last: DatedValue | undefined;
  return points.map(({ date, value }) => {
    const kept = last ? DAILY_MEMORY ** daysBetween(last.date, date) : 0;
    last = { date, value: value + kept * ((last?.value ?? value) - value) };
    return last;
  });
}

/** The least-squares line through recent readings. The trend would lag behind a change of pace. */
function recentSlope(points: readonly DatedValue[], today: string, enough: typeof ENOUGH_FOR_RATE) {
  const since = shiftDay(today, -RATE_WINDOW_DAYS);
  const recent = points.filter(({ date }) => date >= since && date <= today);
  const [first, last] = [recent[0], recent.at(-1)];
  if (!first || !last || recent.length < enough.readings) return null;
  if (daysBetween(first.date, last.date) < enough.days) return null;
  if (daysBetween(last.date, today) > STALE_AFTER_DAYS) return null;

  const meanDay = sumBy(recent, point => dayNumber(point.date)) / recent.length;
  const meanValue = sumBy(recent, point => point.value) / recent.length;
  const offsets = recent.map(({ date, value }) => ({
    x: dayNumber(date) - meanDay,
    y: value - meanValue,
  }));
  const spread = sumBy(offsets, ({ x }) => x * x);
  const perDay = sumBy(offsets, ({ x, y }) => x * y) / spread;
  const scatter = sumBy(offsets, ({ x, y }) => (y - perDay * x) ** 2) / (recent.length - 2);
  return { perDay, standardError: Math.sqrt(scatter / spread) };
}

/** Change per week over the last four weeks, or null without enough recent readings. */
export function weeklyRate(points: readonly DatedValue[], today: string): number | null {
  const slope = recentSlope(points, today, ENOUGH_FOR_RATE);
  return slope && slope.perDay * 7;
}

export type GoalEstimate = { kind: 'date'; date: string } | { kind: 'needsData' | 'notYet' };

/** When the trend would meet the target at its recent pace, if that pace stands out from noise. */
export function estimateGoalDate(
  points: readonly DatedValue[],
  goal: { startValue: number; targetValue: number },
  today: string,
): GoalEstimate {
  const slope = recentSlope(points, today, ENOUGH_FOR_ESTIMATE);
  const level = trendOf(points).findLast(point => point.date <= today);
  if (!slope || !level) return { kind: 'needsData' };

  const pace = slope.perDay * Math.sign(goal.targetValue - goal.startValue);
  const days = Math.ceil((goal.targetValue - level.value) / slope.perDay);
  if (pace <= 2 * slope.standardError || days > FURTHEST_ESTIMATE_DAYS) return { kind: 'notYet' };
  const daysLeft = Math.max(1, days - daysBetween(level.date, today));
  return { kind: 'date', date: shiftDay(today, daysLeft) };
}

/** How far a series has moved since `from` (or its start), and the day that this is measured from. */
export function changeSince(
  points: readonly DatedValue[],
  from = '',
): { change: number; since: string } | null {
  const first = points.find(point => point.date >= from);
  const last = points.at(-1);
  if (!first || !last || first === last) return null;
  return { change: last.value - first.value, since: first.date };
}

/** The mean of the days that have a value, or null when none has. */
export function averageBetween(points: readonly DatedValue[], from: string, to: string) {
  const within = points.filter(({ date }) => date >= from && date <= to);
  return within.length > 0 ? sumBy(within, point => point.value) / within.length : null;
}
