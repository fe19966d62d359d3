import { type ScheduledItem, shiftDay } from '@coachfit/core';
import { useAppSelector } from '../../store/hooks';
import { selectItemsFrom } from '../../store/schedule/selectors';
import { useNow, useToday } from '../../utils/useClock';

/** What patients cancel themselves just goes. That the coach cancelled is news, so it stays. */
const isListed = ({ kind, status }: ScheduledItem) =>
  status !== 'cancelled' || kind === 'appointment';

/** The items to list, from `daysBack` before today onwards. */
export function useSchedule(daysBack = 0) {
  const today = useToday();
  const nowMs = useNow();
  const items = useAppSelector(state => selectItemsFrom(state, shiftDay(today, -daysBack), nowMs));
  return { today, nowMs, items: items.filter(isListed) };
}
