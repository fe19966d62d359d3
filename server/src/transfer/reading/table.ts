import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy, type SkippedRow } from '@coachfit/core';
import Papa from 'papaparse';
import { Refusal } from '../../errors';
import { looksLikeDate } from './dates';
import { countKnownHeaders, recogniseHeader } from './recognise';
import { isUnit, unitName } from './units';

export interface Row {
  /** From 1, as a spreadsheet counts. */
  number: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** Empty cells where the file has no header. */
  header: string[];
  /** The row of units that some spreadsheets keep under the header. */
  units: string[];
  rows: Row[];
  skipped: SkippedRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const PIECE_LENGTH = 64 * 1024;
const OPENING_ROWS = 40;
const MAX_COLUMNS = 200;
const MAX_ROWS = 400_000;

const isFilled = (cell: string) => /[^\s-]/.test(cell);
const hasDigit = (cell: string) => /\p{Nd}/u.test(cell);

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      400,
      'That file is not UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or unpack a ZIP and pick the CSV inside.',
    );
  }
}

/** A spreadsheet that expects another separator takes a line as one cell, and saves it in quotes. */
function unwrapped(cells: string[], delimiter: string): string[] {
  const [line = ''] = cells;
  if (cells.length > 1 || !line.includes(`${delimiter}"`)) return cells;
  return Papa.parse<string[]>(line, { delimiter, newline: '\r' }).data[0] ?? cells;
}

/** Finds the separator and the header, below any title, from the file's first rows. */
function findStart(text: string) {
  const readings = DELIMITERS.map(delimiter => {
    const config = { delimiter, newline: '\n', preview: OPENING_ROWS } as const;
    const rows = Papa.parse<string[]>(text.slice(0, PIECE_LENGTH), config).data.map(row =>
      unwrapped(row, delimiter),
    );
    const wide = rows.filter(row => row.filter(isFilled).length > 1 && row.length <= MAX_COLUMNS);
    const [usual = []] = [...groupBy(wide, row => row.length).values()].sort(
      (a, b) => b.length - a.length,
    );
    const dated = usual.findIndex(row => row.some(looksLikeDate));
    const known = wide.find(row => recogniseHeader(row));
    const first = known ?? usual[Math.max(dated - 1, 0)] ?? [];
    const score = (known ? PIECE_LENGTH : 0) + usual.length * first.length;
    return { delimiter, first, at: rows.indexOf(first), hasHeader: !!known || dated !== 0, score };
  });
  const [best] = readings.sort((a, b) => b.score - a.score);
  if (!best?.score) throw new Refusal(400, 'We found no table in that file. Pick a CSV export.');
  return best;
}

async function* piecesOf(text: string) {
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    yield text.slice(start, start + PIECE_LENGTH);
    await nextTurn();
  }
}

/** Calls `take` for each row until it answers false. */
function parseRows(
  text: string,
  delimiter: string,
  take: (cells: string[], hasBadQuote: boolean) => boolean,
): Promise<void> {
  const pieces = Readable.from(piecesOf(text));
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(pieces, {
      delimiter,
      newline: '\n',
      step: ({ data, errors }, parser) => {
        if (take(data, errors.length > 0)) return;
        pieces.destroy();
        parser.abort();
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}

export async function readTable(bytes: Uint8Array): Promise<Table> {
  let text = decode(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, first, at, hasHeader } = findStart(text);
  // Where a space follows every separator, it hides the quotes that open a cell.
  if (first.slice(1).every(cell => cell.startsWith(' '))) {
    text = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  }

  const table: Table = { delimiter, header: first.map(() => ''), units: [], rows: [], skipped: [] };
  let number = 0;
  let above: string[] = [];
  await parseRows(text, delimiter, (raw, hasBadQuote) => {
    number += 1;
    if (number <= at) return true;
    const cells = (hasBadQuote ? raw : unwrapped(raw, delimiter)).map((cell, index) => {
      // Most cells repeat the one above. Sharing its text keeps a long file small in memory.
      const trimmed = cell.trim();
      return (trimmed === above[index] && above[index]) || trimmed;
    });
    above = cells;
    if (hasHeader && number === at + 1) {
      table.header = cells;
      return true;
    }
    if (!cells.some(hasDigit)) {
      if (table.rows.length === 0 && cells.some(cell => isUnit(unitName(cell)))) {
        table.units = cells.map(unitName);
        return true;
      }
      // An empty row, a heading between rows, or the header again after two files were joined.
      if (cells.filter(isFilled).length < 2 || cells.join() === table.header.join()) return true;
      if (countKnownHeaders(cells) > 0 && table.rows.length > 0) {
        const reason = 'Another table starts here. Only the first one was read.';
        table.skipped.push({ row: number, reason });
        return false;
      }
    }
    const lines = hasBadQuote ? cells.join('').trim().split('\n').length : 1;
    const reason = `A quotation mark is not closed, so ${lines} lines could not be read.`;
    if (lines > 1) table.skipped.push({ row: number, reason });
    else table.rows.push({ number, cells });
    return table.rows.length + table.skipped.length <= MAX_ROWS;
  });

  const rowCount = table.rows.length + table.skipped.length;
  if (rowCount === 0) throw new Refusal(400, 'That file has column names but no rows under them.');
  if (rowCount > MAX_ROWS) {
    throw new Refusal(400, 'That file has over 400,000 rows. Split it and import each part.');
  }
  return table;
}
