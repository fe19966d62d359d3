import type { ImportNeeds } from '@coachfit/core';

/** The file can be read once the patient has answered. */
export class AnswersNeeded extends Error {
  constructor(readonly reply: ImportNeeds) {
    super(reply.message);
  }
}

/** One row cannot be used. It is not an Error, because a stack for each bad row is slow. */
export class RowProblem {
  constructor(readonly reason: string) {}
}

const SHOWN_CHARACTERS = 40;

export const shortened = (cell: string): string =>
  cell.length > SHOWN_CHARACTERS ? `${cell.slice(0, SHOWN_CHARACTERS)}…` : cell;

export const cellProblem = (cell: string, complaint: string): RowProblem =>
  new RowProblem(`“${shortened(cell)}” ${complaint}`);
