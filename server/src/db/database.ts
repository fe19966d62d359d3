import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Settings } from '../settings';
import { MIGRATIONS } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;

/** Keeps a statement within both databases' limits on bound values. */
export const ROWS_PER_STATEMENT = 500;

export const SQLITE_FILE = 'coachfit.sqlite';

/** Connects and brings the schema up to date. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  onConnectionLost: (error: Error) => void,
): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: DATABASE_URL
      ? postgresDialect(DATABASE_URL, onConnectionLost)
      : sqliteDialect(join(DATA_DIR, SQLITE_FILE)),
  });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
