import { standingBests, type BestsState, type PersonalBest } from '@coachfit/core';
import type { Db } from '../db/database';
import { prepared, preparedForList } from '../db/prepared';
import { upsertInto } from '../db/rows';

export const readBests: (db: Db, patientId: string) => Promise<PersonalBest[]> = prepared(
  (db, patientId: string) =>
    db
      .selectFrom('personalBests')
      .selectAll()
      .where('patientId', '=', patientId)
      .orderBy('exerciseId')
      .orderBy('kind'),
);

export const readHeaviestLoads = preparedForList((db, patientId, exerciseIds: string[]) =>
  db
    .selectFrom('personalBests')
    .select(['exerciseId', 'value', 'achievedAt'])
    .where('patientId', '=', patientId)
    .where('exerciseId', 'in', exerciseIds)
    .where('kind', '=', 'max_load'),
);

const setsBy = (column: 'workoutLogId' | 'exerciseId') =>
  preparedForList((db, patientId, ids: string[]) =>
    db
      .selectFrom('setLogs')
      .selectAll()
      .where('patientId', '=', patientId)
      .where(column, 'in', ids),
  );
export const readSetsOfWorkouts = setsBy('workoutLogId');
export const readSetsOfExercises = setsBy('exerciseId');

const selectStarts = preparedForList((db, patientId, workoutIds: string[]) =>
  db
    .selectFrom('workoutLogs')
    .select(['id', 'startedAt'])
    .where('patientId', '=', patientId)
    .where('id', 'in', workoutIds),
);

/** When the workouts of these sets started, by workout id. */
export async function readStarts(db: Db, patientId: string, sets: { workoutLogId: string }[]) {
  const workoutIds = sets.map(set => set.workoutLogId);
  return new Map(
    (await selectStarts(db, patientId, workoutIds)).map(row => [row.id, row.startedAt]),
  );
}

export const readStates = preparedForList((db, patientId, exerciseIds: string[]) =>
  db
    .selectFrom('bestsStates')
    .select(['exerciseId', 'state'])
    .where('patientId', '=', patientId)
    .where('exerciseId', 'in', exerciseIds),
);

export type ExerciseState = { exerciseId: string; state: BestsState };

export const saveStates = preparedForList(upsertInto('bestsStates', ['exerciseId'], ['state']));

const deleteBests = preparedForList((db, patientId, exerciseIds: string[]) =>
  db
    .deleteFrom('personalBests')
    .where('patientId', '=', patientId)
    .where('exerciseId', 'in', exerciseIds),
);
const addBests = preparedForList(
  upsertInto('personalBests', ['exerciseId', 'kind'], ['value', 'setLogId', 'achievedAt']),
);

export async function replaceBests(tx: Db, patientId: string, states: ExerciseState[]) {
  const exerciseIds = states.map(({ exerciseId }) => exerciseId);
  const bests = states.flatMap(({ exerciseId, state }) =>
    standingBests(state).map(best => ({ ...best, exerciseId })),
  );
  await deleteBests(tx, patientId, exerciseIds);
  await addBests(tx, patientId, bests);
}
