import { randomUUID } from 'node:crypto';
import { chunk, compareText, type Thread, type ThreadAddress } from '@coachfit/core';
import type { Selectable } from 'kysely';
import { liveMembers, type Member } from '../auth/members';
import { type Db, ROWS_PER_STATEMENT } from '../db/database';
import { NOT_FOUND, Refusal } from '../errors';
import type { ThreadsTable } from './tables';

export type ThreadRow = Selectable<ThreadsTable>;

const DELETED_MEMBER = 'Deleted member';

/** The columns of a thread, as each of its two members sees them. */
export const SIDES = {
  patient: { own: 'patientId', other: 'coachId', read: 'patientReadUpTo', seen: 'coachReadUpTo' },
  coach: { own: 'coachId', other: 'patientId', read: 'coachReadUpTo', seen: 'patientReadUpTo' },
} as const;

/** The patient-and-coach pairs that a member is in now. */
const currentPairs = (db: Db, member: Member) =>
  liveMembers(db)
    .select(['users.id as patientId', 'users.coachId'])
    .where(member.role === 'coach' ? 'users.coachId' : 'users.id', '=', member.id)
    .where('users.coachId', 'is not', null);

/** Threads are made when first needed, so inviting and handing over need not know of them. */
async function createMissingThreads(db: Db, member: Member): Promise<void> {
  const missing = await currentPairs(db, member)
    .leftJoin('threads', join =>
      join
        .onRef('threads.patientId', '=', 'users.id')
        .onRef('threads.coachId', '=', 'users.coachId'),
    )
    .where('threads.id', 'is', null)
    .execute();
  for (const pairs of chunk(missing, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('threads')
      .values(pairs.map(pair => ({ ...pair, id: randomUUID() })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** The member's own thread at that address. Anybody else's is not found. */
export async function requireThread(
  db: Db,
  member: Member,
  { threadId, patientId }: Partial<ThreadAddress>,
): Promise<ThreadRow> {
  const { own, other } = SIDES[member.role];
  const otherId = member.role === 'coach' ? patientId : member.coachId;
  if (!threadId && !otherId) throw new Refusal(400, 'Choose whom to write to.');
  const find = db
    .selectFrom('threads')
    .selectAll()
    .where(own, '=', member.id)
    .where(threadId ? 'id' : other, '=', threadId ?? otherId ?? '');

  const thread =
    (await find.executeTakeFirst()) ??
    (await createMissingThreads(db, member).then(() => find.executeTakeFirst()));
  if (!thread) throw new Refusal(404, NOT_FOUND);
  return thread;
}

export async function requireOpen(db: Db, member: Member, thread: ThreadRow): Promise<void> {
  const pair = await currentPairs(db, member)
    .where('users.id', '=', thread.patientId)
    .where('users.coachId', '=', thread.coachId)
    .executeTakeFirst();
  if (!pair) throw new Refusal(409, 'This conversation has ended.');
}

export const membersOf = ({ patientId, coachId }: ThreadRow): string[] =>
  [patientId, coachId].filter(id => id !== null);

/** Latest first, then those with no messages by name. */
export async function listThreads(db: Db, member: Member): Promise<Thread[]> {
  await createMissingThreads(db, member);
  const { own, other, read, seen } = SIDES[member.role];
  const rows = await db
    .selectFrom('threads')
    .leftJoin('users as other', join =>
      join.onRef('other.id', '=', `threads.${other}`).on('other.deletedAt', 'is', null),
    )
    .leftJoin('messages as last', join =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.position', '=', 'lastPosition'),
    )
    .selectAll('threads')
    .select(['other.displayName', 'last.sentAt', 'last.senderId', 'last.body', 'last.imageKey'])
    .select(eb =>
      eb
        .selectFrom('messages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('messages.threadId', '=', 'threads.id')
        .whereRef('messages.position', '>', `threads.${read}`)
        .where('messages.fromPatient', '=', member.role === 'coach')
        .as('unread'),
    )
    .where(`threads.${own}`, '=', member.id)
    .execute();
  const pairs = await currentPairs(db, member).execute();
  const current = new Set(pairs.map(pair => pair[other]));

  return rows
    .map(({ senderId, body, imageKey, ...row }) => ({
      id: row.id,
      patientId: row.patientId,
      coachId: row.coachId,
      otherName: row.displayName ?? DELETED_MEMBER,
      isOpen: current.has(row[other]),
      lastMessageAt: row.sentAt,
      lastMessage: row.sentAt ? { senderId, body, imageKey } : null,
      unread: row.unread ?? 0,
      otherReadUpTo: row[seen],
    }))
    .filter(thread => thread.isOpen || thread.lastMessage)
    .sort(
      (a, b) =>
        compareText(b.lastMessageAt ?? '', a.lastMessageAt ?? '') ||
        a.otherName.localeCompare(b.otherName),
    );
}

/** What a deleted member wrote stays with its reader. Their photos, and threads nobody has, go. */
export async function leaveThreads(tx: Db, member: Member): Promise<void> {
  const { own, other } = SIDES[member.role];
  await tx
    .deleteFrom('threads')
    .where(own, '=', member.id)
    .where(eb => eb(other, 'is', null).or('lastPosition', '=', 0))
    .execute();
  await tx.updateTable('threads').set(own, null).where(own, '=', member.id).execute();
  await tx
    .updateTable('messages')
    .set({ senderId: null, imageKey: null })
    .where('senderId', '=', member.id)
    .execute();
}
