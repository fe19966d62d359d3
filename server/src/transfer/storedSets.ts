import { chunk, groupBy, type SetLog } from '@coachfit/core';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';

/** The sets of each of these workouts, by the workout's id. */
export async function readSetsOf(db: Db, patientId: string, workouts: { id: string }[]) {
  const pages: SetLog[][] = [];
  for (const some of chunk(workouts, ROWS_PER_STATEMENT)) {
    const ids = some.map(({ id }) => id);
    const sets = db.selectFrom('setLogs').selectAll().where('patientId', '=', patientId);
    pages.push(await sets.where('workoutLogId', 'in', ids).execute());
  }
  return groupBy(pages.flat(), set => set.workoutLogId);
}
