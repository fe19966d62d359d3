import type { Kysely } from 'kysely';
import type { Db } from './database';

export type Row = Record<string, unknown>;

/** For queries that serve many tables alike. */
export const anyTable = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

export const toColumn = (value: unknown) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
