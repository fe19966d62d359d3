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

const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * How far clocks in `timeZone` are ahead of UTC at an instant. It reads plain digits, because
 * time-zone libraries rely on parts of Intl that Hermes has only through large polyfills.
 */
function offsetMs(timeZone: string, atMs: number): number {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clocks.set(timeZone, clock);
  const digits = clock.format(atMs).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hours = 0, minutes, seconds] = digits.map(Number);
  // Some engines write midnight as 24.
  const shownMs = Date.UTC(year, month - 1, day, hours % 24, minutes, seconds);
  return shownMs - Math.floor(atMs / 1000) * 1000;
}

/** The calendar day in `timeZone` at an instant. */
export function dayAt(instant: string | number, timeZone: string): string {
  const atMs = new Date(instant).getTime();
  return new Date(atMs + offsetMs(timeZone, atMs)).toISOString().slice(0, 10);
}

/**
 * The instant at which clocks in `timeZone` show `time` (`HH:mm` or `HH:mm:ss`) on `day`.
 * A time that comes twice is the first, and one that the clocks skip moves forward with them.
 */
export function instantAt(day: string, time: string, timeZone: string): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  const shownMs = Date.UTC(year, month - 1, date, hours, minutes, seconds);
  const before = offsetMs(timeZone, shownMs - DAY_MS);
  const after = offsetMs(timeZone, shownMs + DAY_MS);
  const fits = (offset: number) => offsetMs(timeZone, shownMs - offset) === offset;
  const hasChanged = before !== after && !fits(before) && fits(after);
  return new Date(shownMs - (hasChanged ? after : before)).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
