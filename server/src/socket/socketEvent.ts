import { firstProblem } from '@coachfit/core';
import type { z } from 'zod';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { requireRole, type RoleRule } from '../http/access';
import type { Frame } from './eventBus';

export interface Sender {
  context: Context;
  member: Member;
  /** Answers on the socket that the frame came from. */
  reply<Sent extends Frame>(frame: Sent): void;
}

export interface SocketEvent<Received = unknown> {
  type: string;
  access: RoleRule;
  /** A socket's frames are handled one at a time. A thrown Refusal becomes an `error` frame. */
  handle(frame: Received, sender: Sender): Promise<void>;
}

/** An event that the app may send. Its handler sees only frames that pass the rule and schema. */
export const socketEvent = <Schema extends z.ZodType>({
  schema,
  ...event
}: SocketEvent<z.output<Schema>> & { schema: Schema }): SocketEvent => ({
  ...event,
  async handle(frame, sender) {
    requireRole(sender.member, event.access);
    const parsed = schema.safeParse(frame);
    if (!parsed.success) throw new Refusal(400, firstProblem(parsed.error));
    await event.handle(parsed.data, sender);
  },
});
