import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

type RowsOf = (db: Db, patientId: string) => { execute(): Promise<object[]> };

/**
 * A patient's rows in each table that does not sync as records. Null marks a table that holds
 * only secrets or the server's own bookkeeping. A test fails for a table that names a member
 * and is missing here.
 */
export const OWNED_ROWS: { [Table in keyof Tables]?: RowsOf | null } = {
  personalBests: (db, id) => db.selectFrom('personalBests').selectAll().where('patientId', '=', id),
  imports: (db, id) =>
    db
      .selectFrom('imports')
      .select(['id', 'kind', 'fileName', 'createdAt', 'added'])
      .where('patientId', '=', id),

  bestsStates: null,
  deviceGrants: null,
  deviceLinkAttempts: null,
  dismissedReadings: null,
  importedRecords: null,
  postponedReplays: null,
  recordVersions: null,
  sessions: null,
  signInStates: null,
};
