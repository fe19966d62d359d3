import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from '@coachfit/core';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/transactions';
import { NOT_FOUND, Refusal } from '../../errors';
import { lockPatient, writeRecords } from '../../sync/writer';
import { postponeReplays, replayPostponed } from '../../training/postponedReplays';
import type { ImportedRecord } from '../tables';
import { BATCH_SIZE } from './plan';

type Type = ImportedRecord['type'];

/** A workout or custom exercise stays for as long as it has sets from elsewhere. */
async function withoutThoseInUse(tx: Db, patientId: string, type: Type, ids: string[]) {
  if (type !== 'workoutLog' && type !== 'exercise') return ids;
  const column = type === 'exercise' ? 'exerciseId' : 'workoutLogId';
  const rows = await tx
    .selectFrom('setLogs')
    .select(column)
    .distinct()
    .where('patientId', '=', patientId)
    .where(column, 'in', ids)
    .execute();
  const inUse = new Set(rows.map(row => row[column]));
  return ids.filter(id => !inUse.has(id));
}

/** Deletes what an import added. */
export async function undoImport(context: Context, patientId: string, importId: string) {
  const { db } = context;
  const found = await db
    .selectFrom('imports')
    .select('id')
    .where('id', '=', importId)
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  if (!found) throw new Refusal(404, NOT_FOUND);

  for (const type of ['measurement', 'setLog', 'workoutLog', 'exercise'] as const) {
    const records = await db
      .selectFrom('importedRecords')
      .select('recordId')
      .where('patientId', '=', patientId)
      .where('type', '=', type)
      .where(eb => eb('importId', '=', importId).or('importId', 'is', null))
      .execute();

    for (const some of chunk(records, BATCH_SIZE)) {
      await inTransaction(db, async tx => {
        await lockPatient(tx, patientId);
        postponeReplays(tx);
        const ids = await withoutThoseInUse(
          tx,
          patientId,
          type,
          some.map(r => r.recordId),
        );
        if (ids.length === 0) return;
        await writeRecords(
          context,
          patientId,
          ids.map(id => ({ type, id, data: null })),
          tx,
        );
        await tx
          .deleteFrom('importedRecords')
          .where('patientId', '=', patientId)
          .where('recordId', 'in', ids)
          .execute();
        if (type !== 'setLog' && type !== 'measurement') return;
        await tx
          .updateTable('imports')
          .set(eb => ({ added: eb('added', '-', ids.length) }))
          .where('id', '=', importId)
          .execute();
      });
      await nextTurn();
    }
  }
  await replayPostponed(context, patientId);
  await db.deleteFrom('imports').where('id', '=', importId).execute();
}
