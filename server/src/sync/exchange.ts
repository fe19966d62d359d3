import {
  groupBy,
  idField,
  isRecordType,
  type Change,
  type Rejection,
  type SyncReply,
  type syncRequestSchema,
} from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inSharedTransaction } from '../db/sharedCommits';
import { checkPushed, type Edit } from './edits';
import { findPosition, readPage } from './feed';
import { readVersions, toChange } from './store';
import { applyEdits } from './writer';

type Named = Pick<Change, 'type' | 'id'>;

/** Whatever can be read of a malformed change, to tell the device which one it was. */
const nameText = z.string().max(200).catch('');
const nameSchema = z.object({ type: nameText, id: nameText }).catch({ type: '', id: '' });

/** The server's versions of the named records, less those that the page already holds. */
async function versionsBeyond(db: Db, patientId: string, page: Change[], names: Named[]) {
  if (names.length === 0) return [];
  const inPage = new Set(page.map(({ type, id }) => `${type}/${id}`));
  const wanted = names.filter(
    ({ type, id }) => !inPage.has(`${type}/${id}`) && idField.safeParse(id).success,
  );
  const changes: Change[] = [];
  for (const [type, ofType] of groupBy(wanted, name => name.type)) {
    if (!isRecordType(type)) continue;
    const ids = ofType.map(({ id }) => id);
    const versions = await readVersions(db, patientId, type, ids);
    for (const version of versions.values()) changes.push(toChange(type, version));
  }
  return changes;
}

/** Commits what a device pushed, then gives it the next page of its feed. */
export async function exchangeChanges(
  context: Context,
  patientId: string,
  { cursor, changes, deviceId }: z.output<typeof syncRequestSchema>,
): Promise<SyncReply> {
  const { db } = context;
  // Before the push, which could raise the revision past a cursor from a lost future.
  const position = await findPosition(db, patientId, cursor);

  const edits: Edit[] = [];
  const malformed: Rejection[] = [];
  for (const sent of changes) {
    const checked = checkPushed(sent, deviceId ?? '');
    if (typeof checked === 'string') {
      malformed.push({ ...nameSchema.parse(sent), message: checked });
    } else edits.push(checked);
  }
  const push = (tx: Db) =>
    applyEdits(context, tx, { patientId, deviceId: deviceId ?? null }, edits);
  const { dropped, feedEnd } = await (edits.length > 0 ? inSharedTransaction(db, push) : push(db));
  const refused = dropped.flatMap(({ type, id, message }) =>
    message ? [{ type, id, message }] : [],
  );

  const page = await readPage(context, position, feedEnd);
  const kept = await versionsBeyond(db, patientId, page.changes, [...malformed, ...dropped]);
  return { ...page, changes: [...page.changes, ...kept], rejected: [...malformed, ...refused] };
}
