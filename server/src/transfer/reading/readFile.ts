import type { ImportOptions, ImportQuestion } from '@coachfit/core';
import { settleLayout } from './columns';
import { AnswersNeeded } from './problems';
import { readReadings } from './readings';
import { readWorkouts } from './sets';
import { Sheet, type Reader } from './sheet';
import { readTable } from './table';

const WHAT_IS_OPEN: Record<ImportQuestion, string> = {
  weightUnit: 'whether weights are in kg or lb',
  distanceUnit: 'whether distances are in km, miles or metres',
  lengthUnit: 'whether lengths are in cm or inches',
  dateOrder: 'whether the day or the month comes first',
};

/** Turns a file into workouts or readings in stored units. It touches no database. */
export async function readFile(bytes: Uint8Array, options: ImportOptions, reader: Reader) {
  const table = await readTable(bytes);
  const layout = settleLayout(table, options);
  const sheet = new Sheet(table, layout, reader);
  const content =
    layout.kind === 'workouts'
      ? { kind: layout.kind, ...(await readWorkouts(sheet)) }
      : { kind: layout.kind, readings: await readReadings(sheet) };

  const { app, columns } = layout;
  if (sheet.questions.size > 0) {
    const open = [...sheet.questions].map(([need, cell]) => `${WHAT_IS_OPEN[need]} (“${cell}”)`);
    throw new AnswersNeeded({
      message: `The file does not say ${open.join(', or ')}.`,
      needs: [...sheet.questions.keys()],
      examples: Object.fromEntries(sheet.questions),
      columns,
    });
  }
  return { ...content, app, columns, skipped: sheet.skipped.sort((a, b) => a.row - b.row) };
}

export type ReadFile = Awaited<ReturnType<typeof readFile>>;
