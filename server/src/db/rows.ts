import type { Kysely } from 'kysely';
import type { Db } from './database';

export type Row = Record<string, unknown>;

/** For queries that serve many tables alike. */
export const anyTable = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

export const toColumn = (value: unknown) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : value;

/** Builds the query that adds a patient's rows, or replaces those with the same `key`. */
export const upsertInto =
  (table: string, key: string[], fields: string[]) => (db: Db, patientId: string, rows: Row[]) =>
    anyTable(db)
      .insertInto(table)
      .values(
        rows.map(row => ({
          patientId,
          ...Object.fromEntries([...key, ...fields].map(name => [name, row[name]])),
        })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['patientId', ...key])
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(fields.map(name => [name, ref(`excluded.${name}`)])),
          ),
      );
