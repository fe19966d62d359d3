import type { User } from '../accounts';
import { compareText, MINUTE_MS } from '../common';
import type { ScheduledItem } from './records';
import { itemEndMs } from './status';

/** Android holds 50 pending triggers and iOS 64. The rest timer needs one of them. */
const MOST_PENDING_REMINDERS = 45;

const TOGGLE_OF_KIND = {
  workout: 'notifyWorkouts',
  activity: 'notifyActivities',
  appointment: 'notifyAppointments',
} as const;
type ReminderToggles = Pick<User, (typeof TOGGLE_OF_KIND)[ScheduledItem['kind']]>;

export interface Reminder {
  item: ScheduledItem;
  atMs: number;
}

export const reminderTimeMs = (item: Pick<ScheduledItem, 'startsAt' | 'reminderMin'>): number =>
  Date.parse(item.startsAt) - item.reminderMin * MINUTE_MS;

/**
 * The reminders that a phone should hold, the soonest first. One that is `due` is not set again,
 * but stays until its item ends: it may be on screen, or waiting on an alarm that runs late.
 */
export function planReminders(
  items: readonly ScheduledItem[],
  toggles: ReminderToggles,
  nowMs: number,
): { due: Reminder[]; upcoming: Reminder[] } {
  const reminders = items
    .filter(item => item.status === 'scheduled' && itemEndMs(item) > nowMs)
    .filter(item => toggles[TOGGLE_OF_KIND[item.kind]])
    .map(item => ({ item, atMs: reminderTimeMs(item) }))
    .sort((a, b) => a.atMs - b.atMs || compareText(a.item.id, b.item.id));
  return {
    due: reminders.filter(({ atMs }) => atMs <= nowMs),
    upcoming: reminders.filter(({ atMs }) => atMs > nowMs).slice(0, MOST_PENDING_REMINDERS),
  };
}
