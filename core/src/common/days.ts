import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

// A day is `YYYY-MM-DD` text. Day arithmetic runs in UTC, where no day has 23 or 25 hours.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;
export const dayFromNumber = (number: number): string =>
  new Date(number * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day: string, days: number): string => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);

/** Every day from `from` to `to`, both included. */
export const daysInRange = (from: string, to: string): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

/** 0 for Monday to 6 for Sunday. */
export const weekdayIndex = (day: string): number => (new Date(day).getUTCDay() + 6) % 7;
export const mondayOf = (day: string): string => shiftDay(day, -weekdayIndex(day));

/** The calendar day in `timeZone` at an instant. */
export const dayAt = (instant: string | number, timeZone: string): string =>
  lightFormat(new TZDate(new Date(instant), timeZone), 'yyyy-MM-dd');

/** The instant at which clocks in `timeZone` show `time` (`HH:mm` or `HH:mm:ss`) on `day`. */
export function instantAt(day: string, time: string, timeZone: string): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  const local = new TZDate(year, month - 1, date, hours, minutes, seconds, timeZone);
  return new Date(local.getTime()).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
