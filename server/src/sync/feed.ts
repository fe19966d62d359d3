import { RECORD_TYPES, type Change, type ChangePage, type RecordType } from '@coachfit/core';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, preparedForList } from '../db/prepared';
import { upsertInto } from '../db/rows';
import { NOT_FOUND, Refusal } from '../errors';
import { readRevisions, toChange, type Stored } from './store';

const CHANGES_PER_PAGE = 1000;

export interface FeedPosition {
  patientId: string;
  epoch: string;
  after: number;
  reset: boolean;
}

/** What one write added to a feed, and the revision that it follows. */
export interface FeedEnd {
  after: number;
  changes: Change[];
}

const raiseRevision = prepared((db, patientId: string, by: number) =>
  db
    .updateTable('users')
    .set(eb => ({ revision: eb('revision', '+', by) }))
    .where('id', '=', patientId)
    .returning('revision'),
);
const saveEntries = preparedForList(
  upsertInto('recordVersions', ['id', 'type'], ['changedAt', 'deviceId', 'revision']),
);

/** Puts versions at the end of the patient's feed, parents first. */
export async function appendToFeed(
  tx: Db,
  patientId: string,
  versions: Map<RecordType, Map<string, Stored>>,
): Promise<FeedEnd> {
  const inOrder = RECORD_TYPES.flatMap(type =>
    Array.from(versions.get(type)?.values() ?? [], version => ({ type, version })),
  );
  const [patient] = await raiseRevision(tx, patientId, inOrder.length);
  const after = Number(patient?.revision) - inOrder.length;
  const entries = inOrder.map(({ type, version: { id, changedAt, deviceId } }, at) => ({
    id,
    type,
    changedAt,
    deviceId,
    revision: after + at + 1,
  }));
  await saveEntries(tx, patientId, entries);
  return { after, changes: inOrder.map(({ type, version }) => toChange(type, version)) };
}

const readLatest = prepared((db, patientId: string) =>
  db
    .selectFrom(['users', 'syncEpoch'])
    .select(['epoch', 'revision'])
    .where('users.id', '=', patientId),
);

/** Where a cursor points. One that this database never gave out starts from the beginning. */
export async function findPosition(
  db: Db,
  patientId: string,
  cursor: string | null,
): Promise<FeedPosition> {
  const [latest] = await readLatest(db, patientId);
  if (!latest) throw new Refusal(404, NOT_FOUND);
  const [, cursorEpoch, cursorRevision] = cursor?.match(/^(.+)\.(\d+)$/) ?? [];
  const isKnown = cursorEpoch === latest.epoch && Number(cursorRevision) <= latest.revision;
  const after = isKnown ? Number(cursorRevision) : 0;
  return { patientId, epoch: latest.epoch, after, reset: Boolean(cursor) && !isKnown };
}

const readEntries = prepared((db, patientId: string, after: number) =>
  db
    .selectFrom('recordVersions')
    .select(['type', 'revision'])
    .where('patientId', '=', patientId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(CHANGES_PER_PAGE + 1),
);

async function readAfter(db: Db, { patientId, after }: FeedPosition) {
  const next = await readEntries(db, patientId, after);
  const page = next.slice(0, CHANGES_PER_PAGE);
  const upTo = page.at(-1)?.revision ?? after;
  const types = new Set(page.map(({ type }) => type));

  // A record that is written meanwhile leaves this range, and comes with a later page.
  const changes: Change[] = [];
  for (const type of RECORD_TYPES.filter(name => types.has(name))) {
    const versions = await readRevisions(db, patientId, type, { after, upTo });
    changes.push(...versions.map(version => toChange(type, version)));
  }
  return { upTo, more: next.length > page.length, changes };
}

/** A device that was up to date before it wrote lacks only `written`, so nothing is read for it. */
export async function readPage(
  { db, now }: Context,
  position: FeedPosition,
  written?: FeedEnd,
): Promise<ChangePage> {
  const { epoch, after, reset } = position;
  const { upTo, more, changes } =
    written?.after === after && written.changes.length <= CHANGES_PER_PAGE
      ? { upTo: after + written.changes.length, more: false, changes: written.changes }
      : await readAfter(db, position);
  return { cursor: `${epoch}.${upTo}`, more, changes, reset, serverTime: now().toISOString() };
}
