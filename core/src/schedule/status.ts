import type { Role } from '../accounts';
import { DAY_MS, MINUTE_MS } from '../common';
import type { WorkoutLog } from '../training';
import type { ScheduledItem } from './records';

export const MISSED_AFTER_MS = DAY_MS;

export const itemEndMs = (item: Pick<ScheduledItem, 'startsAt' | 'durationMin'>): number =>
  Date.parse(item.startsAt) + item.durationMin * MINUTE_MS;

/** The ids of the items that these workouts complete. */
export const completedItemIds = (
  workouts: readonly Pick<WorkoutLog, 'status' | 'scheduledItemId'>[],
): ReadonlySet<string> =>
  new Set(workouts.flatMap(log => (log.status === 'completed' && log.scheduledItemId) || []));

/**
 * Where an item stands. Cancelling, and marking done anything but a workout, are people's choices.
 * The rest follows from the workouts and the clock, so the order in which they sync is of no account.
 */
export function itemStatus(
  item: Pick<ScheduledItem, 'id' | 'kind' | 'status' | 'startsAt' | 'durationMin'>,
  completedIds: ReadonlySet<string>,
  nowMs: number,
): ScheduledItem['status'] {
  if (item.status === 'cancelled') return 'cancelled';
  if (item.kind === 'workout' ? completedIds.has(item.id) : item.status === 'done') return 'done';
  return nowMs >= itemEndMs(item) + MISSED_AFTER_MS ? 'missed' : 'scheduled';
}

/** Who creates and changes items of a kind. */
export const plannerOf = (kind: ScheduledItem['kind']): Role =>
  kind === 'appointment' ? 'coach' : 'patient';
