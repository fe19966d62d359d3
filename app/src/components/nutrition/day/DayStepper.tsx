import { dateField, shiftDay } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatDay, formatRelativeDay } from '../../../utils/format';
import { Button, DateField, Sheet, Stepper, SubmitButton, useForm } from '../../ui';

interface DayStepperProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

const schema = z.object({ date: dateField });

function DayForm({ date, today, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { date }, schema, onSubmit: day => onChange(day.date) });
  return (
    <>
      <DateField label={t('nutrition.form.day')} {...form.field('date')} />
      <SubmitButton form={form} title={t('nutrition.day.open')} />
      {date !== today && (
        <Button
          variant="neutral"
          title={t('nutrition.day.backToToday')}
          onPress={() => onChange(today)}
        />
      )}
    </>
  );
}

/** Steps a day at a time, or jumps to any day from its title. */
export function DayStepper({ date, today, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Stepper
        title={formatRelativeDay(date, today, 'weekday')}
        detail={formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? 'dated' : 'weekday')}
        previousLabel={t('nutrition.day.previous')}
        nextLabel={t('nutrition.day.next')}
        onPrevious={() => onChange(shiftDay(date, -1))}
        onNext={() => onChange(shiftDay(date, 1))}
        onPressTitle={() => setChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('nutrition.day.choose')}
        onClose={() => setChoosing(false)}
      >
        <DayForm
          date={date}
          today={today}
          onChange={chosen => {
            setChoosing(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
