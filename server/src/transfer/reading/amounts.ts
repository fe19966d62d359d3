import { parseNumber } from '@coachfit/core';
import { cellProblem } from './problems';
import { unitName, UNITS, type Dimension } from './units';

export type DecimalMark = '.' | ',';

export interface NumberStyle {
  /** The mark that the file's other numbers use, where they agree. */
  decimalMark: DecimalMark | null;
  delimiter: string;
}

/** A cell's number. It is already in stored units where the cell names its own unit. */
export interface Amount {
  value: number;
  isStored: boolean;
}

const MISSING = /^([-–—]*|n\/?a|null|none|bw|body ?weight)$/i;
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const EXPONENT = /^-?\d+([.,]\d+)?e[+-]?\d+$/i;
const STOPWATCH = /^(?:(\d+):)?(\d+):([0-5]\d(?:\.\d+)?)$/;
const NUMBER_AND_UNIT = /([-−+]?[\d.,]*\d)\s*([^\d\s,]+)[\s,]*/gy;
const LONGEST_AMOUNT = 40;

/** The decimal mark that a cell can only be using, as in `62,5` or `1,234.5`. */
export function decimalMarkShownBy(cell: string): DecimalMark | null {
  if (cell.length > LONGEST_AMOUNT) return null;
  const digits = /^[\d.,]*\d/.exec(cell)?.[0] ?? '';
  if (DECIMAL_OR_THOUSANDS.test(digits)) return null;
  return /^[^.]*\.\d+$/.test(digits) ? '.' : /^[^,]*,\d+$/.test(digits) ? ',' : null;
}

function readNumber(text: string, dimension: Dimension, style: NumberStyle): number | null {
  if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
  const mark = DECIMAL_OR_THOUSANDS.exec(text)?.[1];
  if (!mark) return parseNumber(text);

  const thousands = Number(text.replace(mark, ''));
  if (dimension === 'count') return thousands;
  const decimalMark = style.decimalMark ?? (style.delimiter === ',' ? '.' : null);
  if (decimalMark) return mark === decimalMark ? thousands / 1000 : thousands;
  throw cellProblem(
    text,
    `could mean ${thousands / 1000} or ${thousands}. Write it as one of those.`,
  );
}

/** Adds up `82 kg`, `12 st 6 lb` or `1h 43m`. Null unless every part is understood. */
function readWithUnits(text: string, dimension: Dimension, style: NumberStyle): number | null {
  let total = 0;
  let length = 0;
  const joined = text.replace(/(\d)\s(?=\d{3}\b)/g, '$1');
  for (const [part, digits = '', unit = ''] of joined.matchAll(NUMBER_AND_UNIT)) {
    const size = UNITS[dimension].get(unitName(unit));
    const number = readNumber(digits, dimension, style);
    if (size === undefined || number === null) return null;
    total += number * size;
    length += part.length;
  }
  return length === joined.length ? total : null;
}

/** Null for an empty cell or a mark that stands for one. */
export function readAmount(cell: string, dimension: Dimension, style: NumberStyle): Amount | null {
  if (MISSING.test(cell)) return null;
  if (cell.length <= LONGEST_AMOUNT) {
    const text = cell.normalize('NFKC');
    const number = readNumber(text, dimension, style);
    if (number !== null) return { value: number, isStored: false };

    const stopwatch = dimension === 'time' ? STOPWATCH.exec(text) : null;
    const [, hours = 0, minutes = 0, seconds = 0] = stopwatch ?? [];
    const value = stopwatch
      ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)
      : readWithUnits(text, dimension, style);
    if (value !== null) return { value, isStored: true };
  }
  throw cellProblem(cell, 'is not a number we can read.');
}
