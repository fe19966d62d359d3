import {
  chunk,
  RECORD_KINDS,
  type Change,
  type RecordOf,
  type RecordType,
  type Version,
} from '@coachfit/core';
import { sql } from 'kysely';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';
import { anyTable, toColumn, type Row } from '../db/rows';
import { tableOf } from './tables';

/** The latest version of a record. `record` is null once it has been deleted. */
export interface Stored<Type extends RecordType = RecordType> extends Version {
  id: string;
  record: RecordOf<Type> | null;
}

/** The same queries serve every record table, whose columns are the fields of its schema. */
const fieldsOf = (type: RecordType) => Object.keys(RECORD_KINDS[type].schema.shape);

export const toChange = (type: RecordType, { id, changedAt, record }: Stored): Change => ({
  type,
  id,
  changedAt,
  data: record,
});

/** All of a patient's records of one type, or those among `ids`. */
export async function readRecords<Type extends RecordType>(
  db: Db,
  patientId: string,
  type: Type,
  ids?: Iterable<string>,
): Promise<RecordOf<Type>[]> {
  const all = anyTable(db).selectFrom(tableOf(type)).selectAll().where('patientId', '=', patientId);
  const queries = ids
    ? chunk([...new Set(ids)], ROWS_PER_STATEMENT).map(some => all.where('id', 'in', some))
    : [all];
  const pages: Row[][] = [];
  for (const query of queries) pages.push(await query.execute());
  return pages.flat() as RecordOf<Type>[];
}

// One statement reads a version with its data, so that the two always belong together.
const versionsWithData = (db: Db, patientId: string, type: RecordType) =>
  anyTable(db)
    .selectFrom('recordVersions as version')
    .leftJoin(`${tableOf(type)} as record`, join =>
      join
        .onRef('record.patientId', '=', 'version.patientId')
        .onRef('record.id', '=', 'version.id'),
    )
    .selectAll('record')
    .select(['version.id as versionOf', 'version.changedAt', 'version.deviceId'])
    .where('version.patientId', '=', patientId)
    // As an expression, or PostgreSQL without statistics reads a whole history by this column.
    .where(sql`${sql.ref('version.type')} || ''`, '=', type);

const toStored = <Type extends RecordType>({ versionOf, changedAt, deviceId, ...record }: Row) =>
  ({ id: versionOf, changedAt, deviceId, record: record.id ? record : null }) as Stored<Type>;

/** The versions of those ids that were ever written, tombstones included. */
export async function readVersions<Type extends RecordType>(
  db: Db,
  patientId: string,
  type: Type,
  ids: Iterable<string>,
): Promise<Map<string, Stored<Type>>> {
  const versions = new Map<string, Stored<Type>>();
  for (const some of chunk([...new Set(ids)], ROWS_PER_STATEMENT)) {
    const rows = await versionsWithData(db, patientId, type)
      .where('version.id', 'in', some)
      .execute();
    for (const stored of rows.map(toStored<Type>)) versions.set(stored.id, stored);
  }
  return versions;
}

export async function readRevisions(
  db: Db,
  patientId: string,
  type: RecordType,
  { after, upTo }: { after: number; upTo: number },
): Promise<Stored[]> {
  const rows = await versionsWithData(db, patientId, type)
    .where('version.revision', '>', after)
    .where('version.revision', '<=', upTo)
    .orderBy('version.revision')
    .execute();
  return rows.map(toStored);
}

async function upsert(tx: Db, table: string, key: string[], fields: string[], rows: Row[]) {
  const columns = [...key, ...fields];
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    await anyTable(tx)
      .insertInto(table)
      .values(some.map(row => Object.fromEntries(columns.map(name => [name, toColumn(row[name])]))))
      .onConflict(conflict =>
        conflict
          .columns(key)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(fields.map(name => [name, ref(`excluded.${name}`)])),
          ),
      )
      .execute();
  }
}

/** Stores versions, and puts them at the end of the patient's feed. */
export async function saveVersions<Type extends RecordType>(
  tx: Db,
  patientId: string,
  type: Type,
  versions: Stored<Type>[],
): Promise<void> {
  if (versions.length === 0) return;
  const records = versions.flatMap(({ record }) => record ?? []);
  await upsert(tx, tableOf(type), ['patientId', 'id'], fieldsOf(type), records);

  const deletedIds = versions.filter(({ record }) => !record).map(({ id }) => id);
  for (const some of chunk(deletedIds, ROWS_PER_STATEMENT)) {
    const deletion = anyTable(tx).deleteFrom(tableOf(type)).where('patientId', '=', patientId);
    await deletion.where('id', 'in', some).execute();
  }

  const { revision } = await tx
    .updateTable('users')
    .set(eb => ({ revision: eb('revision', '+', versions.length) }))
    .where('id', '=', patientId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  const first = revision - versions.length + 1;
  await upsert(
    tx,
    'recordVersions',
    ['patientId', 'id', 'type'],
    ['changedAt', 'deviceId', 'revision'],
    versions.map((version, index) => ({ ...version, patientId, type, revision: first + index })),
  );
}
