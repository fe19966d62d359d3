import {
  columnsProblem,
  importKindOf,
  parseNumber,
  type ImportColumn,
  type ImportKind,
  type ImportOptions,
} from '@coachfit/core';
import { Refusal } from '../../errors';
import { looksLikeDate } from './dates';
import { readHeading } from './headers';
import { HEADERLESS_LAYOUTS } from './layouts';
import { AnswersNeeded, shortened } from './problems';
import { recogniseHeader, suggestRoles, type Roles } from './recognise';
import type { Table } from './table';
import { isUnit } from './units';

export interface Column extends ImportColumn {
  index: number;
  unit: string | null;
}

/** How one file is to be read. */
export interface FileLayout {
  app: string | null;
  kind: ImportKind;
  columns: Column[];
  writesRealZeros: boolean;
  leavesNamesUnquoted: boolean;
  answers: ImportOptions;
}

const SAMPLED_ROWS = 200;
const SAMPLES_SHOWN = 3;
const MOST_WEIGH_INS_A_DAY = 3;

function describeColumns(table: Table, roles: Roles): Column[] {
  const sampled = table.rows.slice(0, SAMPLED_ROWS);
  return table.header.map((header, index) => {
    const values = new Set(sampled.map(({ cells }) => cells[index] ?? '').filter(Boolean));
    const unitBelow = table.units[index] ?? '';
    return {
      index,
      header: shortened(header),
      role: roles[index] ?? null,
      unit: readHeading(header).unit ?? (isUnit(unitBelow) ? unitBelow : null),
      samples: [...values].slice(0, SAMPLES_SHOWN).map(shortened),
    };
  });
}

/** Many weights to each date, beside a column that we do not know, may well be loads. */
function listsSets(rows: Table['rows'], roles: Roles): boolean {
  if (!roles.includes('weight') || !roles.includes(null)) return false;
  const [date, time] = [roles.indexOf('date'), roles.indexOf('time')];
  const moments = rows.slice(0, SAMPLED_ROWS).map(({ cells }) => `${cells[date]} ${cells[time]}`);
  return moments.length > new Set(moments).size * MOST_WEIGH_INS_A_DAY;
}

function recogniseTable({ header, rows }: Table) {
  if (header.some(Boolean)) {
    const found = recogniseHeader(header);
    const isSpreadsheet = found?.layout.app === null && found.layout.kind === 'measurements';
    return isSpreadsheet && listsSets(rows, found.roles) ? null : found;
  }
  // Each of these layouts ends in numbers and then a comment, whatever stray separators follow.
  const sampled = rows.slice(0, SAMPLED_ROWS);
  const holdsNumbers = (at: number) =>
    sampled.filter(({ cells }) => parseNumber(cells[at] ?? '') !== null).length * 2 >
    sampled.length;
  const width = header.map((_, at) => holdsNumbers(at)).lastIndexOf(true) + 2;
  for (const { app, firstCell, orders, answers } of HEADERLESS_LAYOUTS) {
    const implied = orders.map(order => order.split(',')).find(o => o.length === width);
    const found = implied && firstCell.test(rows[0]?.cells[0] ?? '') && recogniseHeader(implied);
    if (found) return { roles: found.roles, layout: { ...found.layout, app, answers } };
  }
  return null;
}

export function settleLayout(table: Table, options: ImportOptions): FileLayout {
  const known = recogniseTable(table);
  const roles = options.columns ?? known?.roles;
  if (!roles) {
    const dateColumn = table.rows[0]?.cells.findIndex(looksLikeDate) ?? -1;
    throw new AnswersNeeded({
      message: 'We do not know these column names. Tell us what each column holds.',
      needs: ['columns'],
      examples: {},
      columns: describeColumns(table, suggestRoles(table.header, dateColumn)),
    });
  }
  const columns = describeColumns(table, roles);
  const kind = importKindOf(roles);
  const problem = columnsProblem(kind, roles.slice(0, columns.length));
  if (problem) throw new Refusal(400, problem);

  // The patient's choice of these two says that bare numbers are seconds.
  for (const column of options.columns ? columns : []) {
    if (column.role === 'seconds' || column.role === 'workoutDuration') column.unit ??= 's';
  }
  const layout = known?.layout;
  return {
    app: layout?.app ?? null,
    kind,
    columns,
    writesRealZeros: layout?.writesRealZeros ?? false,
    leavesNamesUnquoted: layout?.leavesNamesUnquoted ?? false,
    answers: { ...options, ...layout?.answers },
  };
}
