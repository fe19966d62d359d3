import { randomUUID } from 'node:crypto';
import type { ChatFrame, Message, MessagePage, SendFrame } from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { afterCommit, inTransaction } from '../db/transactions';
import { requireOwnImage } from '../media/images';
import type { MessagesTables } from './tables';
import { membersOf, requireOpen, requireThread, SIDES, type ThreadRow } from './threads';

const PAGE_SIZE = 50;

function toMessage(row: MessagesTables['messages'], thread: ThreadRow): Message {
  const { fromPatient, ...message } = row;
  const readUpTo = fromPatient ? thread.coachReadUpTo : thread.patientReadUpTo;
  return { ...message, state: row.position <= readUpTo ? 'read' : 'sent' };
}

export async function readMessages(db: Db, thread: ThreadRow, before?: number) {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where('position', '<', before ?? thread.lastPosition + 1)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const messages = rows.map(row => toMessage(row, thread));
  return { messages, more: (rows.at(-1)?.position ?? 0) > 1 } satisfies MessagePage;
}

/** Stores and delivers a message. One whose `clientId` was seen before is returned as it is. */
export function sendMessage(
  context: Context,
  sender: Member,
  { clientId, body, imageKey, ...address }: SendFrame,
  sentAt = context.now().toISOString(),
): Promise<Message> {
  return inTransaction(context.db, async tx => {
    const { id: threadId } = await requireThread(tx, sender, address);
    const change = tx.updateTable('threads').where('id', '=', threadId).returningAll();
    // Holding the row puts two servers' messages, and a retry and its original, in one order.
    const thread = await change
      .set(({ ref }) => ({ lastPosition: ref('lastPosition') }))
      .executeTakeFirstOrThrow();
    const seen = await tx
      .selectFrom('messages')
      .selectAll()
      .where('senderId', '=', sender.id)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (seen) return toMessage(seen, thread);

    await requireOpen(tx, sender, thread);
    await requireOwnImage(tx, sender, imageKey);
    const position = thread.lastPosition + 1;
    const author = { senderId: sender.id, fromPatient: sender.role === 'patient' };
    const row = {
      id: randomUUID(),
      threadId,
      position,
      clientId,
      body,
      imageKey,
      sentAt,
      ...author,
    };
    await tx.insertInto('messages').values(row).execute();
    await change.set({ lastPosition: position }).execute();

    const message = toMessage(row, thread);
    const frame: ChatFrame = { type: 'message.new', message };
    afterCommit(tx, () => context.bus.publish(membersOf(thread), frame));
    return message;
  });
}

export async function markRead(context: Context, reader: Member, thread: ThreadRow, to = Infinity) {
  const { read } = SIDES[reader.role];
  const upTo = Math.min(to, thread.lastPosition);
  const moved = await context.db
    .updateTable('threads')
    .set(read, upTo)
    .where('id', '=', thread.id)
    .where(read, '<', upTo)
    .returning('id')
    .executeTakeFirst();
  const frame: ChatFrame = { type: 'message.read', threadId: thread.id, readerId: reader.id, upTo };
  if (moved) context.bus.publish(membersOf(thread), frame);
}
