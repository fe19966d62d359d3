import { REMINDER_MINUTES } from '@coachfit/core';
import { useTranslation } from 'react-i18next';

/** The choices of how long before the start a reminder comes. */
export function useLeadTimes() {
  const { t } = useTranslation();
  return REMINDER_MINUTES.map(value => {
    const label = t(`schedule.leadTimes.min${value}`);
    const spoken = value === 0 ? label : t('schedule.leadTimeSpoken', { time: label });
    return { value, label, spoken };
  });
}
