import { DAY_MS, dayAt, dayNumber, instantAt, type ImportOptions } from '@coachfit/core';
import { lightFormat } from 'date-fns/lightFormat';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { parse } from 'date-fns/parse';
import { memoize } from '../memoize';
import { cellProblem } from './problems';

export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

export interface Moment {
  /** The patient's calendar day. */
  day: string;
  /** Null where the file gives only a day. */
  instant: string | null;
  /** The day and time as the file has them, which no change of time zone alters. */
  written: string;
}

const CLOCK =
  /(?:T|\bat |\b)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:(?:UTC|GMT)?\s*([+-]\d\d):?(\d\d)?|(Z|UTC|GMT))?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const YEAR_LAST = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const SERIAL_NUMBER = /^[2-6]\d{4}([.,]\d+)?$/;
const SERIAL_DAY_ZERO = dayNumber('1899-12-30');
const LONGEST_DATE = 60;

const LOCALES = [enUS, de, fr, es, it, pt, nl];
// Two-digit years fall within fifty years of this.
const CENTURY_ANCHOR = new Date(2020, 0, 1);

/** Each shape of a day's words, with its date-fns pattern. */
const DAY_SHAPES: [RegExp, string][] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d\d? \p{L}{3,} \d{4}$/u, 'd MMMM yyyy'],
  [/^\d\d? \p{L}{3,} \d\d$/u, 'd MMMM yy'],
  [/^\p{L}{3,} \d\d? \d{4}$/u, 'MMMM d yyyy'],
  [/^\p{L}{3,} \d\d? \d\d$/u, 'MMMM d yy'],
  [/^\d{4} \p{L}{3,} \d\d?$/u, 'yyyy MMMM d'],
];

/** Parts a cell into the words of its day, separated by single spaces, and its clock time. */
function splitDate(cell: string) {
  let text = cell.slice(0, LONGEST_DATE).normalize('NFKC');
  if (SERIAL_NUMBER.test(text)) {
    const milliseconds = (Number(text.replace(',', '.')) + SERIAL_DAY_ZERO) * DAY_MS;
    const stamp = new Date(Math.round(milliseconds / 1000) * 1000).toISOString();
    text = stamp.slice(0, /[.,]/.test(text) ? 19 : 10);
  }
  const clock = CLOCK.exec(text);
  const words = text
    .slice(0, clock?.index)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/ (de|of) |[\s,./年月日-]+/g, ' ')
    .trim()
    .replace(/\bsept\b/, 'sep')
    .replace(WEEKDAY, '');
  return { words, clock };
}

function readDay(words: string, order: DateOrder): string | null {
  const year = YEAR_LAST.exec(words)?.[3];
  const pattern = year
    ? `${order === 'dmy' ? 'd M' : 'M d'} ${'y'.repeat(year.length)}`
    : DAY_SHAPES.find(([shape]) => shape.test(words))?.[1];
  if (!pattern) return null;
  for (const locale of pattern.includes('MMM') ? LOCALES : [enUS]) {
    const date = parse(words, pattern, CENTURY_ANCHOR, { locale });
    // 1900 is a spreadsheet's empty date, and no record can be kept past 2199.
    const isKeepable = date.getFullYear() > 1900 && date.getFullYear() < 2199;
    if (isKeepable) return lightFormat(date, 'yyyy-MM-dd');
  }
  return null;
}

/** Whether a cell is plainly a date. A bare number may be anything. */
export function looksLikeDate(cell: string): boolean {
  if (/^\s*\d+([.,]\d+)?\s*$/.test(cell)) return false;
  const { words } = splitDate(cell.trim());
  return Boolean(readDay(words, 'dmy') ?? readDay(words, 'mdy'));
}

/** The one order in which a date such as 31/01/2024 can be read, or `either` for 01/02/2024. */
export function orderShownBy(cell: string): DateOrder | 'either' | null {
  const [, first = 0, second = 0] = YEAR_LAST.exec(splitDate(cell).words)?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12) return null;
  return first > 12 ? 'dmy' : second > 12 ? 'mdy' : 'either';
}

function readClock(clock: RegExpExecArray) {
  const [, hourText, minutes, seconds = '00', fraction = '', half, zoneHours, zoneMinutes] = clock;
  const hour = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  return {
    time: `${String(hour).padStart(2, '0')}:${minutes}:${seconds}`,
    milliseconds: Number(fraction.padEnd(3, '0').slice(0, 3)),
    offset: zoneHours ? `${zoneHours}:${zoneMinutes ?? '00'}` : clock[8] && 'Z',
  };
}

/** Reads a date cell, with the time from a second cell where the file keeps them apart. */
export function createDateReader(order: DateOrder, timeZone: string) {
  const dayOf = memoize(words => readDay(words, order));

  return (dateCell: string, timeCell = ''): Moment => {
    const date = splitDate(dateCell);
    const day = dayOf(date.words);
    if (!day) throw cellProblem(dateCell, 'is not a date we can read.');
    const apart = splitDate(timeCell);
    const clockText = apart.clock ?? date.clock;
    if (!clockText) return { day, instant: null, written: day };

    const clock = readClock(clockText);
    // A time cell may carry its own day, as for a reading taken in another time zone.
    const clockDay = apart.clock && apart.words ? dayOf(apart.words) : day;
    const unreadable = () => cellProblem(clockText.input, 'is not a time we can read.');
    if (!clock || !clockDay) throw unreadable();
    const { time, milliseconds, offset } = clock;
    const epoch = Date.parse(
      offset ? `${clockDay}T${time}${offset}` : instantAt(clockDay, time, timeZone),
    );
    if (Number.isNaN(epoch)) throw unreadable();
    return {
      day: offset === 'Z' && !apart.clock ? dayAt(epoch, timeZone) : day,
      instant: new Date(epoch + milliseconds).toISOString(),
      written: `${clockDay} ${time}${offset ?? ''}`,
    };
  };
}
