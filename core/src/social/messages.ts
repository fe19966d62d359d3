import { z } from 'zod';
import { idField, instantField, optional, textField } from '../common';

export const messageBodyField = textField(1, 4000, 'Write a message of 1 to 4,000 characters.');

const messageSchema = z.object({
  id: idField,
  threadId: idField,
  /** Its place in the thread, from 1. */
  position: z.int(),
  /** Null once the sender has deleted their account. */
  senderId: idField.nullable(),
  clientId: idField,
  body: z.string().nullable(),
  imageKey: idField.nullable(),
  sentAt: instantField,
  state: z.enum(['sent', 'read']),
});
export type Message = z.infer<typeof messageSchema>;

/** A conversation as one of its two members sees it. */
const threadSchema = z.object({
  id: idField,
  patientId: idField.nullable(),
  coachId: idField.nullable(),
  otherName: z.string(),
  /** False once the two are no longer patient and coach. It can still be read. */
  isOpen: z.boolean(),
  lastMessageAt: instantField.nullable(),
  lastMessage: messageSchema.pick({ senderId: true, body: true, imageKey: true }).nullable(),
  unread: z.int(),
  /** The position up to which the other member has read. */
  otherReadUpTo: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadsReplySchema = z.object({ threads: z.array(threadSchema) });
export type ThreadsReply = z.infer<typeof threadsReplySchema>;

/** Newest first. */
export const messagePageSchema = z.object({ messages: z.array(messageSchema), more: z.boolean() });
export type MessagePage = z.infer<typeof messagePageSchema>;

/** A patient may leave both out, to mean the thread with their coach. */
export const threadAddressSchema = z.object({
  threadId: optional(idField),
  patientId: optional(idField),
});
export type ThreadAddress = z.infer<typeof threadAddressSchema>;

export const sendFrameSchema = threadAddressSchema
  .extend({ clientId: idField, body: optional(messageBodyField), imageKey: optional(idField) })
  .refine(({ body, imageKey }) => body ?? imageKey, 'Write a message or add a photo.');
export type SendFrame = z.infer<typeof sendFrameSchema>;

/** With no `upTo`, everything has been read. */
export const readFrameSchema = threadAddressSchema.extend({
  upTo: z.int().min(0).max(1e9).optional(),
});

/** What the server sends about conversations. */
export type ChatFrame =
  | { type: 'message.ack'; clientId: string; id: string; state: Message['state'] }
  | { type: 'message.new'; message: Message }
  | { type: 'message.read'; threadId: string; readerId: string; upTo: number }
  | { type: 'typing'; threadId: string }
  | { type: 'error'; clientId?: string; status: number; message: string };
