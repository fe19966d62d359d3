import { dateField, instantAfter, wholeNumberField } from '@coachfit/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { WorkoutTimes } from '../../store/logger/workouts';
import { toInputText } from '../../utils/format';
import { localDay, useToday } from '../../utils/useClock';
import { SideBySide } from '../SideBySide';
import { DateField, NumberField, SubmitButton, TimeField, typedNumber, useForm } from '../ui';

interface WorkoutTimesFormProps {
  initial: WorkoutTimes;
  submitTitle?: string;
  onSubmit: (times: WorkoutTimes) => unknown;
}

/** When a finished workout began, on this phone's clock, and how long it took. */
export function WorkoutTimesForm({ initial, submitTitle, onSubmit }: WorkoutTimesFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const start = new Date(initial.startedAt);
  const lengthMs = Date.parse(initial.endedAt ?? initial.startedAt) - start.getTime();
  const initialValues = {
    date: localDay(initial.startedAt),
    time: lightFormat(start, 'HH:mm'),
    minutes: toInputText(Math.max(1, lengthMs / 60_000), 0),
  };
  const startOf = ({ date, time }: { date: string; time: string }) =>
    date === initialValues.date && time === initialValues.time
      ? start
      : new Date(`${date}T${time}`);

  const form = useForm({
    initialValues,
    schema: z
      .object({
        date: dateField,
        time: z.iso.time(t('logger.times.timeMissing')),
        minutes: typedNumber(wholeNumberField(1, 1440, t('logger.times.lengthRange'))),
      })
      .refine(when => !(startOf(when).getTime() > Date.now()), {
        error: t('logger.times.future'),
        path: ['date'],
      }),
    onSubmit({ minutes, ...when }) {
      const startedAt = startOf(when).toISOString();
      return onSubmit({ startedAt, endedAt: instantAfter(startedAt, minutes * 60) });
    },
  });

  return (
    <>
      <DateField label={t('logger.times.date')} max={today} {...form.field('date')} />
      <SideBySide>
        <TimeField grow label={t('logger.times.start')} {...form.field('time')} />
        <NumberField
          grow
          whole
          label={t('logger.times.length')}
          unit={t('logger.times.minutes')}
          {...form.field('minutes')}
        />
      </SideBySide>
      <SubmitButton form={form} title={submitTitle} />
    </>
  );
}
