import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';

export const BUSY_TIMEOUT_MS = 5000;
/** About 16 MB. A commit that takes the log this far runs a checkpoint itself. */
const MAX_LOG_PAGES = 4000;
/** Only a large write takes the log past this. */
const MAX_IDLE_LOG_BYTES = 20 * 1024 * 1024;
const MAX_CACHED_STATEMENTS = 500;
const MAX_CACHED_SQL_LENGTH = 8000;

type Row = Record<string, unknown>;

/** SQLite has neither type, so such columns are recognised by how they were declared. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: stored => JSON.parse(String(stored)),
};

const bindable = (values: readonly unknown[]) =>
  values.map(value => (typeof value === 'boolean' ? Number(value) : value));

function withTypes(statement: Sqlite.Statement<unknown[], Row>): SqliteStatement {
  const decoders = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const decode = DECODERS[type?.toLowerCase() ?? ''];
    return decode ? [{ name, decode }] : [];
  });
  const decodeRow = (row: Row) => {
    for (const { name, decode } of decoders) if (row[name] !== null) row[name] = decode(row[name]);
    return row;
  };
  return {
    reader: statement.reader,
    run: values => statement.run(bindable(values)),
    all: values => statement.all(bindable(values)).map(decodeRow),
    *iterate(values) {
      for (const row of statement.iterate(bindable(values))) yield decodeRow(row);
    },
  };
}

function cachingPrepare(file: Sqlite.Database) {
  const cache = new Map<string, SqliteStatement>();
  return (sql: string) => {
    const cached = cache.get(sql);
    if (cached) return cached;
    const statement = withTypes(file.prepare(sql));
    if (cache.size >= MAX_CACHED_STATEMENTS) cache.clear();
    if (sql.length <= MAX_CACHED_SQL_LENGTH) cache.set(sql, statement);
    return statement;
  };
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('temp_store = MEMORY');
  // Otherwise a deleted member's records would stay readable in the file's free pages.
  file.pragma('secure_delete = ON');
  file.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);
  file.pragma(`journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  const config = { database: { prepare: cachingPrepare(file), close: () => file.close() } };

  class Driver extends SqliteDriver {
    // Taking the write lock first makes a second process wait its turn and not fail midway.
    override async beginTransaction(
      connection: DatabaseConnection,
      settings?: TransactionSettings,
    ) {
      const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
      await connection.executeQuery(CompiledQuery.raw(begin));
    }
    // A full disk rolls back by itself, and a second rollback's error would hide the cause.
    override async rollbackTransaction(connection: DatabaseConnection) {
      if (file.inTransaction) await super.rollbackTransaction(connection);
    }
  }
  class Adapter extends SqliteAdapter {
    override get supportsTransactionalDdl() {
      return true;
    }
  }
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createAdapter: () => new Adapter(),
  });
}
