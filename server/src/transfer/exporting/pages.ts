import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, type RecordOf, type RecordType } from '@coachfit/core';
import type { Db } from '../../db/database';
import { readRecords } from '../../sync/store';

/** The records with these ids, in that order, a page at a time and with a pause after each. */
export async function* recordPages<Type extends RecordType>(
  db: Db,
  patientId: string,
  type: Type,
  order: { id: string }[],
  pageSize = 500,
): AsyncGenerator<RecordOf<Type>[]> {
  for (const page of chunk(order, pageSize)) {
    const ids = page.map(({ id }) => id);
    const records = await readRecords(db, patientId, type, ids);
    const byId = new Map(records.map(record => [record.id, record]));
    yield ids.flatMap(id => {
      const record = byId.get(id);
      return record ? [record] : [];
    });
    await nextTurn();
  }
}
