import { compareText, dayAt, groupBy, instantAt } from '../common';
import type { Measurement, MeasurementSource } from './records';

export type Reading = Pick<Measurement, 'id' | 'date' | 'takenAt' | 'value' | 'source'>;

export interface DatedValue {
  date: string;
  value: number;
}

export interface DayValue extends DatedValue {
  source: MeasurementSource;
}

/** Why one of a day's readings counts and the others do not. */
type CountReason = 'manual' | 'latest' | 'larger';

export interface ReadingDay<Item extends Reading = Reading> {
  date: string;
  counted: Item;
  /** The rest of the day's readings, the runner-up first. */
  others: Item[];
  reason: CountReason | null;
}

/** The day a reading was made on. The time zone matters only if its source gave just an instant. */
export const dayOfReading = (reading: Pick<Reading, 'date' | 'takenAt'>, timeZone: string) =>
  reading.date ?? dayAt(reading.takenAt, timeZone);

const isManual = (reading: Reading) => reading.source === 'manual';

/** A total order, so that the day's value never depends on which reading arrived first. */
const byPrecedence = (a: Reading, b: Reading): number =>
  Number(isManual(b)) - Number(isManual(a)) ||
  compareText(b.takenAt, a.takenAt) ||
  b.value - a.value ||
  compareText(a.source, b.source) ||
  compareText(a.id, b.id);

function reasonFor(counted: Reading, others: readonly Reading[]): CountReason | null {
  const [runnerUp] = others;
  if (!runnerUp) return null;
  if (isManual(counted) && !isManual(runnerUp)) return 'manual';
  return counted.takenAt === runnerUp.takenAt && counted.value > runnerUp.value
    ? 'larger'
    : 'latest';
}

/** One metric's readings by day, oldest first, with the conflict rule applied. */
export function readingDays<Item extends Reading>(
  readings: readonly Item[],
  timeZone: string,
): ReadingDay<Item>[] {
  return [...groupBy(readings, reading => dayOfReading(reading, timeZone))]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([date, sameDay]) => {
      const [counted, ...others] = sameDay.sort(byPrecedence);
      return counted ? { date, counted, others, reason: reasonFor(counted, others) } : [];
    });
}

export const dayValueOf = ({ date, counted }: ReadingDay): DayValue => ({
  date,
  value: counted.value,
  source: counted.source,
});

export const dayValues = (readings: readonly Reading[], timeZone: string): DayValue[] =>
  readingDays(readings, timeZone).map(dayValueOf);

/** The last point on or before `date`, in points that run oldest first. */
export const pointAsOf = <Point extends DatedValue>(points: readonly Point[], date: string) =>
  points.findLast(point => point.date <= date);

/**
 * The time to give a reading typed for `date`: now, or noon when it is back-dated. It always
 * follows that day's other typed readings, since whoever types a second one means it to count.
 */
export function manualReadingTime(
  date: string,
  sameMetric: readonly Reading[],
  nowMs: number,
  timeZone: string,
): string {
  const natural =
    date === dayAt(nowMs, timeZone) ? nowMs : Date.parse(instantAt(date, '12:00', timeZone));
  const afterOthers = sameMetric
    .filter(reading => isManual(reading) && dayOfReading(reading, timeZone) === date)
    .map(reading => Date.parse(reading.takenAt) + 1);
  return new Date(Math.max(natural, ...afterOthers)).toISOString();
}
