import { RECORD_TYPES, type Change, type ChangePage } from '@coachfit/core';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { readRevisions, toChange } from './store';

const CHANGES_PER_PAGE = 1000;

export interface FeedPosition {
  patientId: string;
  epoch: string;
  after: number;
  reset: boolean;
}

/** Where a cursor points. One that this database never gave out starts from the beginning. */
export async function findPosition(
  db: Db,
  patientId: string,
  cursor: string | null,
): Promise<FeedPosition> {
  const { epoch, revision } = await db
    .selectFrom(['users', 'syncEpoch'])
    .select(['epoch', 'revision'])
    .where('users.id', '=', patientId)
    .executeTakeFirstOrThrow();
  const [, cursorEpoch, cursorRevision] = cursor?.match(/^(.+)\.(\d+)$/) ?? [];
  const isKnown = cursorEpoch === epoch && Number(cursorRevision) <= revision;
  const after = isKnown ? Number(cursorRevision) : 0;
  return { patientId, epoch, after, reset: Boolean(cursor) && !isKnown };
}

export async function readPage(
  { db, now }: Context,
  { patientId, epoch, after, reset }: FeedPosition,
): Promise<ChangePage> {
  const next = await db
    .selectFrom('recordVersions')
    .select(['type', 'revision'])
    .where('patientId', '=', patientId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(CHANGES_PER_PAGE + 1)
    .execute();
  const page = next.slice(0, CHANGES_PER_PAGE);
  const upTo = page.at(-1)?.revision ?? after;
  const types = new Set(page.map(({ type }) => type));

  // A record that is written meanwhile leaves this range, and comes with a later page.
  const changes: Change[] = [];
  for (const type of RECORD_TYPES.filter(name => types.has(name))) {
    const versions = await readRevisions(db, patientId, type, { after, upTo });
    changes.push(...versions.map(version => toChange(type, version)));
  }
  return {
    cursor: `${epoch}.${upTo}`,
    more: next.length > page.length,
    changes,
    reset,
    serverTime: now().toISOString(),
  };
}
