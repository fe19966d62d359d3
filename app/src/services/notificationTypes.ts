import { idField } from '@coachfit/core';
import { z } from 'zod';

/** Where a tap leads. It comes back from the system as plain data, so it is read again. */
export const tapTargetSchema = z.discriminatedUnion('opens', [
  z.object({ opens: z.literal('workout'), planDayId: idField, scheduledItemId: idField }),
  z.object({ opens: z.enum(['today', 'messages']) }),
]);
export type TapTarget = z.infer<typeof tapTargetSchema>;

/** Its words can be read on a locked phone, so they never hold a name or a health detail. */
export interface AppNotification {
  /** A later one with the same id replaces it. */
  id: string;
  /** The Android channel, under the name that the phone's settings show. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  target?: TapTarget;
}

export interface NotificationService {
  /** Called once, as the bundle loads. */
  listenForTaps(): void;
  /** Also hears the tap that started the app. Returns the function that stops it. */
  onTap(listener: (target: TapTarget) => void): () => void;
  show(notification: AppNotification): Promise<void>;
  schedule(notification: AppNotification, atMs: number): Promise<void>;
  /** The ids of those that are pending or on show. */
  ids(): Promise<string[]>;
  withdraw(id: string): Promise<void>;
}

/** `inexact` is Android without its permission for exact alarms: they come, perhaps late. */
export type NotificationAccess = 'allowed' | 'inexact' | 'unasked' | 'denied' | 'pageOnly';
