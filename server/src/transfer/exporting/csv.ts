import { dayAt, MINUTE_MS } from '@coachfit/core';
import { tzOffset } from '@date-fns/tz';
import Papa from 'papaparse';

type Cell = string | number | null | undefined;

/** A CSV file's columns, each with how to fill it from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

// Without it Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already opens with apostrophes gets one more, so an import can take exactly one off.
const STARTS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

const toLines = (rows: Cell[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: STARTS_LIKE_FORMULA })}\r\n`;

export async function* toCsv<Row>(columns: Columns<Row>, pages: AsyncIterable<Row[]> | Row[][]) {
  const cells = Object.values(columns);
  yield BYTE_ORDER_MARK + toLines([Object.keys(columns)]);
  for await (const rows of pages) {
    if (rows.length > 0) yield toLines(rows.map(row => cells.map(cell => cell(row))));
  }
}

export const yesOrBlank = (flag: boolean): string => (flag ? 'yes' : '');

/**
 * The patient's clock time with its offset, such as `18:05:12+01:00`. It has its own day in
 * front where that is not the record's, as after a move to another time zone.
 */
export function clockTime(instant: string, day: string | null, timeZone: string): string {
  const offset = Math.trunc(tzOffset(timeZone, new Date(instant)));
  const local = new Date(Date.parse(instant) + offset * MINUTE_MS).toISOString();
  const zone = new Date(Math.abs(offset) * MINUTE_MS).toISOString().slice(11, 16);
  const isOwnDay = local.startsWith(day ?? dayAt(instant, timeZone));
  return `${local.slice(isOwnDay ? 11 : 0).replace(/(\.000)?Z$/, '')}${offset < 0 ? '-' : '+'}${zone}`;
}
