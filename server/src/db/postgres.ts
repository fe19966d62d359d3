import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const ANSWER_TIMEOUT_MS = 10_000;
/** An advisory lock that every server and command shares, and that a restore takes for itself. */
export const IN_USE_LOCK = 0x636f6163;

export type Connection = pg.Client;

/** A connection outside the pool, which keeps a restore away for as long as it is open. */
export async function connectAsProgram(
  url: string,
  onLost: (error: Error) => void,
): Promise<Connection> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: ANSWER_TIMEOUT_MS,
  });
  client.on('error', onLost);
  try {
    await client.connect();
    const lock = 'select 1 where pg_try_advisory_lock_shared($1)';
    if ((await client.query(lock, [IN_USE_LOCK])).rowCount) return client;
    throw new Error('A backup is being restored. Try again when that has finished.');
  } catch (error) {
    await client.end();
    throw error;
  }
}

export function postgresDialect(url: string, onLost: (error: Error) => void): Dialect {
  // Counts and sums come back as text unless told otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
  });
  // Unheard, a dropped connection would end the process, whether it was idle or in use.
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', onLost));
  return new PostgresDialect({ pool });
}
