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
  threads: (db, id) =>
    db.selectFrom('threads').select(['id', 'patientId', 'coachId']).where('patientId', '=', id),
  messages: (db, id) =>
    db
      .selectFrom('messages')
      .innerJoin('threads', 'threads.id', 'messages.threadId')
      .selectAll('messages')
      .where('threads.patientId', '=', id)
      .orderBy('threadId')
      .orderBy('position'),
  images: (db, id) => db.selectFrom('images').select('key').where('ownerId', '=', id),
  posts: (db, id) => db.selectFrom('posts').selectAll().where('authorId', '=', id),
  comments: (db, id) => db.selectFrom('comments').selectAll().where('authorId', '=', id),
  likes: (db, id) => db.selectFrom('likes').selectAll().where('userId', '=', id),
  reports: (db, id) => db.selectFrom('reports').selectAll().where('reporterId', '=', id),

  bestsStates: null,
  deviceGrants: null,
  deviceLinkAttempts: null,
  dismissedReadings: null,
  importedRecords: null,
  planDrafts: null, // A coach's unfinished work, which the patient has not been given.
  postponedReplays: null,
  pushTokens: null,
  recordVersions: null,
  sessions: null,
  signInStates: null,
};
