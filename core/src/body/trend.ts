import { dayNumber, daysBetween, shiftDay, sumBy } from '../common';
import type { DatedValue } from './dayValues';

const DAILY_MEMORY = 0.9;
/** The longer window serves someone who measures every fortnight or month. */
const WINDOW_WEEKS = [4, 16];
const STALE_AFTER_DAYS = 14;
const FURTHEST_ESTIMATE_DAYS = 730;
type Enough = { readings: number; days: number };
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

/** The least-squares line through some weeks' readings. The trend would lag behind it. */
function lineOver(weeks: number, points: readonly DatedValue[], today: string, enough: Enough) {
  const since = shiftDay(today, -7 * weeks);
  const recent = points.filter(({ date }) => date >= since && date <= today);
  const [first, last] = [recent[0], recent.at(-1)];
  if (!first || !last || recent.length < enough.readings) return null;
  const span = daysBetween(first.date, last.date);
  const staleAfter = Math.max(STALE_AFTER_DAYS, (1.5 * span) / (recent.length - 1));
  if (span < enough.days || daysBetween(last.date, today) > staleAfter) return null;

  const meanDay = sumBy(recent, point => dayNumber(point.date)) / recent.length;
  const meanValue = sumBy(recent, point => point.value) / recent.length;
  const offsets = recent.map(({ date, value }) => ({
    x: dayNumber(date) - meanDay,
    y: value - meanValue,
  }));
  const spread = sumBy(offsets, ({ x }) => x * x);
  const perDay = sumBy(offsets, ({ x, y }) => x * y) / spread;
  const scatter = sumBy(offsets, ({ x, y }) => (y - perDay * x) ** 2) / (recent.length - 2);
  return {
    weeks,
    perDay,
    standardError: Math.sqrt(scatter / spread),
    valueToday: meanValue + perDay * (dayNumber(today) - meanDay),
  };
}

function recentLine(points: readonly DatedValue[], today: string, enough: Enough) {
  for (const weeks of WINDOW_WEEKS) {
    const line = lineOver(weeks, points, today, enough);
    if (line) return line;
  }
  return null;
}

/** Change per week and the weeks that it is taken over, or null without enough recent readings. */
export function weeklyRate(points: readonly DatedValue[], today: string) {
  const line = recentLine(points, today, ENOUGH_FOR_RATE);
  return line && { change: line.perDay * 7, weeks: line.weeks };
}

type GoalEstimate = { kind: 'date'; date: string } | { kind: 'needsData' | 'notYet' };

/** When the readings would meet the target at their recent pace, if that stands out from noise. */
export function estimateGoalDate(
  points: readonly DatedValue[],
  goal: { startValue: number; targetValue: number },
  today: string,
): GoalEstimate {
  const line = recentLine(points, today, ENOUGH_FOR_ESTIMATE);
  if (!line) return { kind: 'needsData' };

  const pace = line.perDay * Math.sign(goal.targetValue - goal.startValue);
  const days = Math.round((goal.targetValue - line.valueToday) / line.perDay);
  if (pace <= 2 * line.standardError || days > FURTHEST_ESTIMATE_DAYS) return { kind: 'notYet' };
  return { kind: 'date', date: shiftDay(today, Math.max(1, days)) };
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

/** The mean of a daily total from `from` on. Today's is still growing, and is left out. */
export function dailyAverage(points: readonly DatedValue[], from: string, today: string) {
  const within = points.filter(({ date }) => date >= from && date < today);
  return within.length > 0 ? sumBy(within, point => point.value) / within.length : null;
}
