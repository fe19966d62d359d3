import {
  type ChatFrame,
  idField,
  messagePageSchema,
  readFrameSchema,
  sendFrameSchema,
  threadAddressSchema,
  threadsReplySchema,
} from '@coachfit/core';
import { z } from 'zod';
import { spendAllowance } from '../allowances';
import type { Area } from '../area';
import { socketEvent } from '../socket/socketEvent';
import { seedMessages } from './demo';
import { markRead, readMessages, sendMessage } from './messages';
import { leaveThreads, listThreads, membersOf, requireOpen, requireThread } from './threads';

export const messages: Area = {
  routes(api, { db }) {
    api.get(
      '/threads',
      { config: { access: 'member' }, schema: { response: { 200: threadsReplySchema } } },
      async ({ member }) => ({ threads: await listThreads(db, member) }),
    );

    api.get(
      '/threads/:threadId/messages',
      {
        config: { access: 'member' },
        schema: {
          params: z.object({ threadId: idField }),
          querystring: z.object({ before: z.coerce.number().int().min(1).max(1e9).optional() }),
          response: { 200: messagePageSchema },
        },
      },
      async ({ member, params, query }) =>
        readMessages(db, await requireThread(db, member, params), query.before),
    );
  },

  socketEvents: [
    socketEvent({
      type: 'message.send',
      access: 'member',
      schema: sendFrameSchema,
      async handle(frame, { context, member, reply }) {
        spendAllowance(context, member, 'messages');
        const { clientId, id, state } = await sendMessage(context, member, frame);
        reply<ChatFrame>({ type: 'message.ack', clientId, id, state });
      },
    }),
    socketEvent({
      type: 'message.read',
      access: 'member',
      schema: readFrameSchema,
      async handle(frame, { context, member }) {
        await markRead(context, member, await requireThread(context.db, member, frame), frame.upTo);
      },
    }),
    socketEvent({
      type: 'typing',
      access: 'member',
      schema: threadAddressSchema,
      async handle(frame, { context: { db, bus }, member }) {
        const thread = await requireThread(db, member, frame);
        await requireOpen(db, member, thread);
        const others = membersOf(thread).filter(id => id !== member.id);
        bus.publish<ChatFrame>(others, { type: 'typing', threadId: thread.id });
      },
    }),
  ],

  async onMemberLeaving(_context, tx, { member, reason }) {
    if (reason === 'accountDeleted') await leaveThreads(tx, member);
  },

  seedDemo: seedMessages,
};
