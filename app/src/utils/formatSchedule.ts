import { i18n } from '../locales';
import { formatRelativeDay, formatTime } from './format';
import { localDay } from './useClock';

/** "Tomorrow at 6:30 PM" on this device's clock, for somebody who reads it at `readAtMs`. */
export const formatWhen = (instant: string, readAtMs: number): string =>
  i18n.t('schedule.when', {
    day: formatRelativeDay(localDay(instant), localDay(readAtMs)),
    time: formatTime(instant),
  });
