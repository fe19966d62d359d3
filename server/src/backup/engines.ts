import { sql, type RawBuilder } from 'kysely';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';
import { IN_USE_LOCK } from '../db/postgres';
import { anyTable, type Row } from '../db/rows';
import { inTransaction } from '../db/transactions';
import { errorCode } from '../errors';
import type { Settings } from '../settings';

/** The few steps of a backup or a restore that differ between the two databases. */
export interface Engine {
  listTables(db: Db): Promise<string[]>;
  readRows(tx: Db, table: string): AsyncIterable<Row>;
  /** Runs `work` in a transaction, unless a server or another command has the database open. */
  alone(db: Db, work: (tx: Db) => Promise<void>): Promise<void>;
  dropTable(tx: Db, table: string): Promise<unknown>;
  /** Lets `load` add rows in any order. Their references are checked afterwards. */
  inAnyOrder(tx: Db, load: () => Promise<void>): Promise<void>;
}

const IN_USE = 'A server or another command is using the database. Stop it, then restore.';

const names = async (db: Db, query: RawBuilder<{ name: string }>) =>
  (await query.execute(db)).rows.map(({ name }) => name);

const sqlite: Engine = {
  listTables: db =>
    names(
      db,
      sql`select name from sqlite_schema
        where type = 'table' and name not like 'sqlite%' order by rowid desc`,
    ),
  readRows: (tx, table) => anyTable(tx).selectFrom(table).selectAll().stream(),
  async alone(db, work) {
    // Every open connection holds a shared lock on the file, even while it is idle.
    await sql`pragma locking_mode = exclusive`.execute(db);
    await sql`pragma busy_timeout = 0`.execute(db);
    await inTransaction(db, async tx => {
      await sql`pragma defer_foreign_keys = on`.execute(tx);
      await work(tx);
    }).catch(error => {
      throw errorCode(error) === 'SQLITE_BUSY' ? new Error(IN_USE) : error;
    });
  },
  dropTable: (tx, table) => tx.schema.dropTable(table).execute(),
  inAnyOrder: (_tx, load) => load(),
};

const postgres: Engine = {
  listTables: db =>
    names(db, sql`select tablename as name from pg_tables where schemaname = current_schema()`),
  async *readRows(tx, table) {
    await sql`declare dumped no scroll cursor for select * from ${sql.table(table)}`.execute(tx);
    const next = sql<Row>`fetch ${sql.lit(ROWS_PER_STATEMENT)} from dumped`;
    for (let rows; (rows = (await next.execute(tx)).rows).length > 0;) yield* rows;
    await sql`close dumped`.execute(tx);
  },
  alone: (db, work) =>
    inTransaction(db, async tx => {
      const lock = await sql`select 1 where pg_try_advisory_xact_lock(${IN_USE_LOCK})`.execute(tx);
      if (lock.rows.length === 0) throw new Error(IN_USE);
      await work(tx);
    }),
  dropTable: (tx, table) => tx.schema.dropTable(table).cascade().execute(),
  async inAnyOrder(tx, load) {
    const { rows: keys } = await sql<{ remove: string; add: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
        format('alter table %s add constraint %I %s',
          conrelid::regclass, conname, pg_get_constraintdef(pg_constraint.oid)) as add
      from pg_constraint join pg_namespace on pg_namespace.oid = connamespace
      where contype = 'f' and nspname = current_schema()`.execute(tx);
    for (const { remove } of keys) await sql.raw(remove).execute(tx);
    await load();
    for (const table of await postgres.listTables(tx)) {
      await sql`analyze ${sql.table(table)}`.execute(tx);
    }
    for (const { add } of keys) await sql.raw(add).execute(tx);
  },
};

export const engineFor = ({ DATABASE_URL }: Settings): Engine => (DATABASE_URL ? postgres : sqlite);
