import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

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
