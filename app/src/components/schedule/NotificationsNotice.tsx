import { AccessNotice } from './AccessNotice';
import { useSchedule } from './useSchedule';

const REFUSALS = ['denied', 'pageOnly'] as const;

/** Shown on Today while notifications are denied. Lesser gaps wait until a reminder is at stake. */
export function NotificationsNotice() {
  const awaitsReminder = useSchedule().items.some(item => item.status === 'scheduled');
  return <AccessNotice only={awaitsReminder ? undefined : REFUSALS} />;
}
