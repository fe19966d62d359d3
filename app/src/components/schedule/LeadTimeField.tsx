import { REMINDER_MINUTES, type User } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../ui';
import { useIsCramped } from '../useIsCramped';

const ONE_LINE_FROM_WIDTH = 360;

interface LeadTimeFieldProps {
  label: string;
  hint?: string;
  value: User['reminderMin'];
  onChange(minutes: User['reminderMin']): void;
}

/** How long before the start a reminder comes. */
export function LeadTimeField(field: LeadTimeFieldProps) {
  const { t } = useTranslation();
  const look = useIsCramped(ONE_LINE_FROM_WIDTH) ? 'wrap' : 'fill';
  const options = REMINDER_MINUTES.map(value => {
    const label = t(`schedule.leadTimes.min${value}`);
    const spoken = value === 0 ? label : t('schedule.leadTimeSpoken', { time: label });
    return { value, label, spoken };
  });
  return <ChoiceField {...field} look={look} options={options} />;
}
