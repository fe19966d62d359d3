import {
  RECORD_KINDS,
  RECORD_TYPES,
  type Change,
  type RecordOf,
  type RecordType,
  type Version,
} from '@coachfit/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedForList } from '../db/prepared';
import { anyTable, upsertInto, type Row } from '../db/rows';
import { tableOf } from './tables';

/** The latest version of a record. `record` is null once it has been deleted. */
export interface Stored<Type extends RecordType = RecordType> extends Version {
  id: string;
  record: RecordOf<Type> | null;
}

export const toChange = (type: RecordType, { id, changedAt, record }: Stored): Change => ({
  type,
  id,
  changedAt,
  data: record,
});

/** The same queries serve every record table, whose columns are the fields of its schema. */
function queriesOf(type: RecordType) {
  const table = tableOf(type);
  const records = (db: Db, patientId: string) =>
    anyTable(db).selectFrom(table).selectAll().where('patientId', '=', patientId);
  // One statement reads a version with its data, so that the two always belong together.
  const versions = (db: Db, patientId: string) =>
    anyTable(db)
      .selectFrom('recordVersions as version')
      .leftJoin(`${table} as record`, join =>
        join
          .onRef('record.patientId', '=', 'version.patientId')
          .onRef('record.id', '=', 'version.id'),
      )
      .selectAll('record')
      .select(['version.id as versionOf', 'version.changedAt', 'version.deviceId'])
      .where('version.patientId', '=', patientId)
      // As an expression, or PostgreSQL without statistics reads a whole history by this column.
      .where(sql`${sql.ref('version.type')} || ''`, '=', type);
  return {
    all: prepared(records),
    records: preparedForList((db, patientId, ids: string[]) =>
      records(db, patientId).where('id', 'in', ids),
    ),
    versions: preparedForList((db, patientId, ids: string[]) =>
      versions(db, patientId).where('version.id', 'in', ids),
    ),
    revisions: prepared((db, patientId: string, after: number, upTo: number) =>
      versions(db, patientId)
        .where('version.revision', '>', after)
        .where('version.revision', '<=', upTo)
        .orderBy('version.revision'),
    ),
    save: preparedForList(upsertInto(table, ['id'], Object.keys(RECORD_KINDS[type].schema.shape))),
    remove: preparedForList((db, patientId, ids: string[]) =>
      anyTable(db).deleteFrom(table).where('patientId', '=', patientId).where('id', 'in', ids),
    ),
  };
}

const QUERIES = Object.fromEntries(RECORD_TYPES.map(type => [type, queriesOf(type)])) as Record<
  RecordType,
  ReturnType<typeof queriesOf>
>;

/** All of a patient's records of one type, or those among `ids`. */
export function readRecords<Type extends RecordType>(
  db: Db,
  patientId: string,
  type: Type,
  ids?: Iterable<string>,
): Promise<RecordOf<Type>[]> {
  const { all, records } = QUERIES[type];
  return (ids ? records(db, patientId, ids) : all(db, patientId)) as Promise<RecordOf<Type>[]>;
}

const toStored = <Type extends RecordType>({ versionOf, changedAt, deviceId, ...record }: Row) =>
  ({ id: versionOf, changedAt, deviceId, record: record.id ? record : null }) as Stored<Type>;

/** The versions of those ids that were ever written, tombstones included. */
export async function readVersions<Type extends RecordType>(
  db: Db,
  patientId: string,
  type: Type,
  ids: Iterable<string>,
): Promise<Map<string, Stored<Type>>> {
  const rows = await QUERIES[type].versions(db, patientId, ids);
  return new Map(rows.map(toStored<Type>).map(stored => [stored.id, stored]));
}

export async function readRevisions(
  db: Db,
  patientId: string,
  type: RecordType,
  { after, upTo }: { after: number; upTo: number },
): Promise<Stored[]> {
  return (await QUERIES[type].revisions(db, patientId, after, upTo)).map(toStored);
}

/** Stores the records of these versions, and removes the deleted ones. */
export async function saveRecords<Type extends RecordType>(
  tx: Db,
  patientId: string,
  type: Type,
  versions: Stored<Type>[],
): Promise<void> {
  const records = versions.flatMap(({ record }) => record ?? []);
  const deletedIds = versions.filter(({ record }) => !record).map(({ id }) => id);
  await QUERIES[type].save(tx, patientId, records);
  await QUERIES[type].remove(tx, patientId, deletedIds);
}
