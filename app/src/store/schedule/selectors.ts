import {
  compareText,
  completedItemIds,
  instantAt,
  itemStatus,
  type ScheduledItem,
} from '@coachfit/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { deviceTimeZone } from '../../services/timeZone';
import { localDay } from '../../utils/useClock';
import type { RootState } from '../createStore';
import { selectRecords } from '../records/selectors';

const haveSameIds = (a: ReadonlySet<string>, b: ReadonlySet<string>) =>
  a.size === b.size && [...a].every(id => b.has(id));

/** The same set until a workout completes an item or stops doing so. */
export const selectCompletedIds = createSelector(
  [(state: RootState) => selectRecords(state, 'workoutLog')],
  completedItemIds,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameIds } },
);

/**
 * The items from `firstDay` on, the earliest first, as they stand at `nowMs`. The stored status
 * can lag behind a workout finished offline, or behind the clock.
 */
export const selectItemsFrom = createSelector(
  [
    (state: RootState) => selectRecords(state, 'scheduledItem'),
    selectCompletedIds,
    (_: RootState, firstDay: string) => firstDay,
    (_: RootState, __: string, nowMs: number) => nowMs,
  ],
  (items, completedIds, firstDay, nowMs): ScheduledItem[] => {
    const from = instantAt(firstDay, '00:00', deviceTimeZone());
    return items
      .filter(item => item.startsAt >= from)
      .map(item => ({ ...item, status: itemStatus(item, completedIds, nowMs) }))
      .sort((a, b) => compareText(a.startsAt, b.startsAt) || compareText(a.id, b.id));
  },
  // The time is an argument, so only the latest answers are worth keeping.
  { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { maxSize: 4 } },
);

export const itemDay = (item: ScheduledItem): string => localDay(item.startsAt);
