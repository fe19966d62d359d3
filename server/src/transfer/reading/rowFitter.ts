import type { FileLayout } from './columns';
import { RowProblem } from './problems';
import type { Row, Table } from './table';

const SAMPLED_ROWS = 50;

/** Keeps each value under its own column. A stray separator would shift all those after it. */
export function createRowFitter({ header, rows, delimiter }: Table, layout: FileLayout) {
  // Some files end every row, but not the header, with a separator.
  const lengths = rows.slice(0, SAMPLED_ROWS).map(({ cells }) => cells.length);
  const width = Math.max(
    header.length,
    lengths.sort((a, b) => a - b)[Math.floor((lengths.length - 1) / 2)] ?? 0,
  );
  const nameAt = layout.columns.findIndex(({ role }) => role === 'exercise');

  return ({ number, cells }: Row): Row => {
    const surplus = cells.length - header.length;
    if (surplus <= 0) return { number, cells };
    // The pieces of a split name are words, and so is the category that follows it.
    const following = cells.slice(nameAt + 1, nameAt + surplus + 2);
    if (layout.leavesNamesUnquoted && following.every(cell => /\p{L}/u.test(cell))) {
      const mended = [...cells];
      mended.splice(nameAt, 0, mended.splice(nameAt, surplus + 1).join(`${delimiter} `));
      return { number, cells: mended };
    }
    if (cells.length <= width && !cells.slice(header.length).some(Boolean)) {
      return { number, cells };
    }
    throw new RowProblem(
      'This row has more cells than there are columns. A value may hold a comma.',
    );
  };
}
