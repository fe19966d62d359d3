import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { useIsCramped } from '../useIsCramped';
import { ItemSheet } from './ItemSheet';

/** "Schedule" on Workout Detail. */
export function ScheduleWorkoutButton(day: { planDayId: string; title: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        grow={useIsCramped()}
        variant="secondary"
        icon="calendar"
        title={t('schedule.title')}
        onPress={() => setIsOpen(true)}
      />
      <ItemSheet
        visible={isOpen}
        subject={{ kind: 'workout', ...day }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
