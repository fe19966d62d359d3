import {
  dayAt,
  groupBy,
  shiftDay,
  type ColumnRole,
  type ImportQuestion,
  type SkippedRow,
  type UnitSystem,
} from '@coachfit/core';
import { memoize } from '../memoize';
import { eachInTurns } from '../turns';
import { decimalMarkShownBy, readAmount, type Amount, type NumberStyle } from './amounts';
import type { Column, FileLayout } from './columns';
import { createDateReader, orderShownBy, type Moment } from './dates';
import { cellProblem, RowProblem, shortened } from './problems';
import { createRowFitter } from './rowFitter';
import type { Row, Table } from './table';
import { unitName, UNITS, type Dimension } from './units';

export interface Reader {
  timeZone: string;
  unitSystem: UnitSystem;
  now: number;
}

const QUESTION_FOR: Partial<Record<Dimension, ImportQuestion>> = {
  mass: 'weightUnit',
  distance: 'distanceUnit',
  length: 'lengthUnit',
};
const NUMERIC_ROLES =
  /^(weight|reps|seconds|distance|bodyFat|fatMass|waist|chest|hips|arm|thigh|value)$/;
// The apostrophe that keeps a formula as text in a spreadsheet.
const FORMULA_GUARD = /^'(?='*[=+\-@])/;

/** A table's cells by what they mean. It gathers the questions and skipped rows that they raise. */
export class Sheet {
  /** Each open question, with the first value that raised it. */
  readonly questions = new Map<ImportQuestion, string>();
  readonly skipped: SkippedRow[];
  private readonly byRole: Map<ColumnRole | null, Column[]>;
  private readonly style: NumberStyle;
  private readonly latestDay: string;
  private momentOf: (date: string) => (time: string) => Moment;
  private readonly amountOf = memoize((dimension: Dimension) =>
    memoize(cell => readAmount(cell, dimension, this.style)),
  );

  constructor(
    private readonly table: Table,
    readonly layout: FileLayout,
    readonly reader: Reader,
  ) {
    this.skipped = [...table.skipped];
    this.byRole = groupBy(layout.columns, column => column.role);
    this.style = { decimalMark: null, delimiter: table.delimiter };
    // A day's grace, for a file written in a time zone further east.
    this.latestDay = shiftDay(dayAt(reader.now, reader.timeZone), 1);
    this.momentOf = this.dateReader('dmy');
  }

  /** Reads every row. One that `read` refuses is skipped with its reason. */
  async eachRow(read: (row: Row) => void): Promise<void> {
    await this.settleStyle();
    const fit = createRowFitter(this.table, this.layout);
    await eachInTurns(this.table.rows, row => this.attempt(row, () => read(fit(row))));
  }

  attempt(row: Row, read: () => void): void {
    try {
      read();
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      const last = this.skipped.at(-1);
      if (last?.row !== row.number) this.skipped.push({ row: row.number, reason: error.reason });
      else if (!last.reason.includes(error.reason)) last.reason += ` ${error.reason}`;
    }
  }

  /** The role's first column that has something in this row. */
  column(row: Row, role: ColumnRole): Column | undefined {
    return this.byRole.get(role)?.find(({ index }) => row.cells[index]);
  }

  cell(row: Row, role: ColumnRole): string {
    const column = this.column(row, role);
    return (column && row.cells[column.index]) ?? '';
  }

  /** A cell as text that can be stored, cut to `length` characters. */
  text(row: Row, role: ColumnRole, length: number): string | null {
    const cell = this.cell(row, role);
    if (cell === '' || /^-+$/.test(cell)) return null;
    const clean = cell
      .slice(0, length * 2)
      .replace(/[^\P{Cc}\n\t]/gu, '')
      .replace(FORMULA_GUARD, '')
      .normalize('NFC');
    return (clean.length > length ? [...clean].slice(0, length).join('') : clean).trim() || null;
  }

  moment(row: Row, role: 'date' | 'endTime' = 'date'): Moment {
    const date = this.cell(row, role);
    if (!date) throw new RowProblem('This row has no date.');
    const moment = this.momentOf(date)(role === 'date' ? this.cell(row, 'time') : '');
    if (moment.day > this.latestDay) throw cellProblem(date, 'is in the future.');
    return moment;
  }

  /** The unit that a row states for a column: in a cell beside it, or else in its header. */
  unit(row: Row, role: ColumnRole, unitRole?: ColumnRole): string | null {
    return (
      (unitRole && unitName(this.cell(row, unitRole))) || (this.column(row, role)?.unit ?? null)
    );
  }

  /** A cell's number as written. Null where it is empty, or a 0 that stands for empty. */
  amount(row: Row, role: ColumnRole, dimension: Dimension): Amount | null {
    const amount = this.amountOf(dimension)(this.cell(row, role));
    return amount?.value === 0 && !this.layout.writesRealZeros ? null : amount;
  }

  /** A cell's value in stored units. A unit that nothing states becomes a question. */
  value(row: Row, role: ColumnRole, dimension: Dimension, unit: string | null): number | null {
    const amount = this.amount(row, role, dimension);
    if (!amount) return null;
    const isUnitless = dimension === 'count' || dimension === 'percent';
    if (amount.isStored || isUnitless || amount.value === 0) return amount.value;

    const question = QUESTION_FOR[dimension];
    const name = unit ?? (question && this.layout.answers[question]);
    if (name) {
      const size = UNITS[dimension].get(name);
      if (size === undefined) throw cellProblem(name, `is not a unit of ${dimension} we know.`);
      return amount.value * size;
    }
    const cell = this.cell(row, role);
    if (!question) throw cellProblem(cell, 'has no unit. Write it like 90 s or 20 min.');
    this.ask(question, cell);
    return amount.value;
  }

  private ask(question: ImportQuestion, example: string): void {
    if (!this.questions.has(question)) this.questions.set(question, shortened(example));
  }

  private dateReader(order: 'dmy' | 'mdy') {
    const read = createDateReader(order, this.reader.timeZone);
    return memoize(date => memoize(time => read(date, time)));
  }

  /** Learns the decimal mark and the order of day and month from the whole file. */
  private async settleStyle(): Promise<void> {
    const numeric = this.layout.columns.filter(({ role }) => NUMERIC_ROLES.test(role ?? ''));
    const marks = new Set<NumberStyle['decimalMark']>();
    const orders = new Map<ReturnType<typeof orderShownBy>, string>();
    const [markOf, orderOf] = [memoize(decimalMarkShownBy), memoize(orderShownBy)];
    await eachInTurns(this.table.rows, row => {
      for (const { index } of numeric) marks.add(markOf(row.cells[index] ?? ''));
      const date = this.cell(row, 'date');
      if (!orders.has(orderOf(date))) orders.set(orderOf(date), date);
    });
    if (marks.has('.') !== marks.has(',')) this.style.decimalMark = marks.has('.') ? '.' : ',';

    const shown =
      orders.has('dmy') === orders.has('mdy') ? null : orders.has('dmy') ? 'dmy' : 'mdy';
    const order = shown ?? this.layout.answers.dateOrder;
    const doubtful = orders.get('either') ?? orders.get('dmy');
    if (order) this.momentOf = this.dateReader(order);
    else if (doubtful) this.ask('dateOrder', doubtful);
  }
}
