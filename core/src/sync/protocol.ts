import { z } from 'zod';
import { idField, instantField, textField } from '../common';

export const MAX_CHANGES_PER_REQUEST = 1000;

/** One version of one record. `data` is null for a deletion. */
export const changeSchema = z.object({
  type: z.string('That record has no type.'),
  id: idField,
  changedAt: instantField,
  data: z.record(z.string(), z.unknown(), 'That record has no data.').nullable(),
});
export type Change = z.infer<typeof changeSchema>;

export const cursorField = z.string('That is not a sync cursor.').max(100);

export const syncRequestSchema = z.object({
  cursor: cursorField.nullable().default(null),
  // Each is checked on its own, so that one bad change does not refuse the rest.
  changes: z
    .array(z.unknown(), 'Send the changes as a list.')
    .max(MAX_CHANGES_PER_REQUEST, 'Send at most 1,000 changes at a time.')
    .default([]),
  deviceId: textField(0, 120, 'That is not a device id we can use.').nullish(),
});
export type SyncRequest = z.input<typeof syncRequestSchema>;

/** A page of a patient's records: the reply of `GET /patients/{id}/changes`. */
export const changePageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  changes: z.array(changeSchema),
  /** The cursor sent dates from before a restore, so this page starts again from the beginning. */
  reset: z.boolean(),
  serverTime: instantField,
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const rejectionSchema = z.object({ type: z.string(), id: z.string(), message: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

export const syncReplySchema = changePageSchema.extend({ rejected: z.array(rejectionSchema) });
export type SyncReply = z.infer<typeof syncReplySchema>;

/** Sent on the WebSocket when a patient's records have changed. */
export interface SyncNudge {
  type: 'sync.nudge';
  patientId: string;
  /** The device that wrote, which has no need to pull. */
  deviceId: string | null;
}
