import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { Refusal } from '../errors';
import { removeSizes, renderSizes, writeSizes } from './files';

/** How long a phone has to attach what it uploaded. */
const UNATTACHED_MS = 7 * DAY_MS;

export async function storeImage(context: Context, ownerId: string, upload: Buffer) {
  const sizes = await renderSizes(upload);
  const key = randomUUID();
  const reviewAt = new Date(context.now().getTime() + UNATTACHED_MS).toISOString();
  // The row comes first, so that no crash can leave files that nothing would ever sweep.
  await context.db.insertInto('images').values({ key, ownerId, reviewAt }).execute();
  await writeSizes(context.settings, key, sizes);
  return key;
}

const ownImage = (db: Db, member: Member, key: string) =>
  db.selectFrom('images').select('key').where('key', '=', key).where('ownerId', '=', member.id);

export async function requireOwnImage(db: Db, member: Member, key: string | null): Promise<void> {
  if (key !== null && !(await ownImage(db, member, key).executeTakeFirst())) {
    throw new Refusal(400, 'That photo is not one that you uploaded. Please add it again.');
  }
}

const usesOf = (db: Db, key: string) => ({
  photos: db.selectFrom('progressPhotos').select('objectKey').where('objectKey', '=', key),
  messages: db.selectFrom('messages').select('imageKey').where('imageKey', '=', key),
  posts: db.selectFrom('posts').select('imageKey').where('imageKey', '=', key),
});

async function anyRow(queries: { executeTakeFirst(): Promise<unknown> }[]): Promise<boolean> {
  for (const query of queries) if (await query.executeTakeFirst()) return true;
  return false;
}

/** An image may be seen by its owner, and by whoever may see something that shows it. */
export function maySeeImage(db: Db, member: Member, key: string): Promise<boolean> {
  const { photos, messages, posts } = usesOf(db, key);
  return anyRow([
    ownImage(db, member, key),
    member.role === 'coach' ? posts : posts.where('hidden', '=', false),
    messages
      .innerJoin('threads', 'threads.id', 'messages.threadId')
      .where(member.role === 'coach' ? 'threads.coachId' : 'threads.patientId', '=', member.id),
    photos
      .innerJoin('users', 'users.id', 'progressPhotos.patientId')
      .where('users.coachId', '=', member.id)
      .where('users.endedAt', 'is', null)
      .where('users.deletedAt', 'is', null),
  ]);
}

/** Call after deleting something that showed an image. Its files go unless they are used elsewhere. */
export async function releaseImage(context: Context, db: Db, key: string | null): Promise<void> {
  if (key === null) return;
  const reviewAt = context.now().toISOString();
  await db.updateTable('images').set({ reviewAt }).where('key', '=', key).execute();
}

export async function sweepImages({ db, settings, now }: Context): Promise<void> {
  const due = await db
    .selectFrom('images')
    .selectAll()
    .where(eb => eb('ownerId', 'is', null).or('reviewAt', '<=', now().toISOString()))
    .execute();
  for (const { key, ownerId, reviewAt } of due) {
    if (ownerId !== null && (await anyRow(Object.values(usesOf(db, key))))) {
      const reviewed = db.updateTable('images').set({ reviewAt: null }).where('key', '=', key);
      await reviewed.where('reviewAt', '=', reviewAt).execute();
    } else {
      await removeSizes(settings, key);
      await db.deleteFrom('images').where('key', '=', key).execute();
    }
  }
}
