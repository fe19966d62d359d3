import {
  chunk,
  standingBests,
  type BestsState,
  type PersonalBest,
  type SetLog,
} from '@coachfit/core';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';
import type { Batch } from '../sync/rules';

async function inChunks<Item, Row>(items: Item[], run: (some: Item[]) => Promise<Row[]>) {
  const pages: Row[][] = [];
  for (const some of chunk(items, ROWS_PER_STATEMENT)) pages.push(await run(some));
  return pages.flat();
}

export const readBests = (db: Db, patientId: string): Promise<PersonalBest[]> =>
  db
    .selectFrom('personalBests')
    .selectAll()
    .where('patientId', '=', patientId)
    .orderBy('exerciseId')
    .orderBy('kind')
    .execute();

export const readSetsBy = (
  { tx, patient }: Batch,
  column: 'workoutLogId' | 'exerciseId',
  ids: string[],
): Promise<SetLog[]> =>
  inChunks(ids, some =>
    tx
      .selectFrom('setLogs')
      .selectAll()
      .where('patientId', '=', patient.id)
      .where(column, 'in', some)
      .execute(),
  );

export async function readStarts({ tx, patient }: Batch, workoutIds: string[]) {
  const rows = await inChunks([...new Set(workoutIds)], some =>
    tx
      .selectFrom('workoutLogs')
      .select(['id', 'startedAt'])
      .where('patientId', '=', patient.id)
      .where('id', 'in', some)
      .execute(),
  );
  return new Map(rows.map(row => [row.id, row.startedAt]));
}

export async function readStates({ tx, patient }: Batch, exerciseIds: string[]) {
  const rows = await inChunks(exerciseIds, some =>
    tx
      .selectFrom('bestsStates')
      .select(['exerciseId', 'state'])
      .where('patientId', '=', patient.id)
      .where('exerciseId', 'in', some)
      .execute(),
  );
  return new Map(rows.map(row => [row.exerciseId, row.state]));
}

type ExerciseState = { exerciseId: string; state: BestsState };

export async function saveStates({ tx, patient }: Batch, states: ExerciseState[]): Promise<void> {
  const rows = states.map(({ exerciseId, state }) => ({
    patientId: patient.id,
    exerciseId,
    state: JSON.stringify(state),
  }));
  await inChunks(rows, some =>
    tx
      .insertInto('bestsStates')
      .values(some)
      .onConflict(conflict =>
        conflict
          .columns(['patientId', 'exerciseId'])
          .doUpdateSet(({ ref }) => ({ state: ref('excluded.state') })),
      )
      .execute(),
  );
}

export async function replaceBests({ tx, patient }: Batch, states: ExerciseState[]): Promise<void> {
  const patientId = patient.id;
  const exerciseIds = states.map(({ exerciseId }) => exerciseId);
  await inChunks(exerciseIds, some =>
    tx
      .deleteFrom('personalBests')
      .where('patientId', '=', patientId)
      .where('exerciseId', 'in', some)
      .execute(),
  );
  const rows = states.flatMap(({ exerciseId, state }) =>
    standingBests(state).map(({ kind, value, setLogId, achievedAt }) => ({
      patientId,
      exerciseId,
      kind,
      value,
      setLogId,
      achievedAt,
    })),
  );
  await inChunks(rows, some => tx.insertInto('personalBests').values(some).execute());
}
