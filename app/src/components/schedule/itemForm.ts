import {
  dateField,
  HOUR_MS,
  instantAt,
  nameField,
  reminderMinField,
  type ScheduledItem,
  scheduledItemSchema,
  startProblem,
} from '@coachfit/core';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { i18n } from '../../locales';
import { deviceTimeZone } from '../../services/timeZone';
import { localDay } from '../../utils/useClock';
import { typedNumber } from '../ui';

export const dateAndTimeOf = (instant: string | number) => ({
  date: localDay(instant),
  time: lightFormat(new Date(instant), 'HH:mm'),
});

/** A whole hour, far enough ahead for the usual reminder. */
export const suggestedStartMs = (nowMs: number): number =>
  new Date(nowMs + 2 * HOUR_MS).setMinutes(0, 0, 0);

/** The chosen instant, or null while the date or the time is incomplete. */
export function startOf(
  { date, time }: { date: string; time: string },
  stored?: ScheduledItem,
): string | null {
  if (!dateField.safeParse(date).success || time === '') return null;
  // When clocks go back, one time names two instants, so an untouched one is not read again.
  const before = stored && dateAndTimeOf(stored.startsAt);
  if (stored && before?.date === date && before.time === time) return stored.startsAt;
  return instantAt(date, time, deviceTimeZone());
}

export const itemFormSchema = (stored?: ScheduledItem) =>
  z
    .object({
      title: nameField,
      date: dateField,
      time: z.string().min(1, i18n.t('schedule.form.timeMissing')),
      durationMin: typedNumber(scheduledItemSchema.shape.durationMin),
      reminderMin: reminderMinField,
    })
    .transform(({ date, time, ...rest }, context) => {
      const startsAt = startOf({ date, time }, stored);
      if (!startsAt) return z.NEVER;
      const message = startsAt !== stored?.startsAt && startProblem(startsAt, Date.now());
      const path = [date === localDay() ? 'time' : 'date'];
      if (message) context.addIssue({ code: 'custom', message, path });
      return { ...rest, startsAt };
    });
