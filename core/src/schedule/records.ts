import { z } from 'zod';
import { DEFAULT_REMINDER_MINUTES, reminderMinField } from '../accounts';
import { idField, instantField, nameField, optional, wholeNumberField } from '../common';
import { recordKind, type Saved } from '../sync/recordKind';

export const scheduledItemSchema = z.object({
  kind: z.enum(['workout', 'activity', 'appointment'], 'Choose what to schedule.'),
  planDayId: optional(idField),
  title: nameField,
  startsAt: instantField,
  durationMin: wholeNumberField(1, 1440, 'Enter a length of 1 to 1,440 minutes.'),
  status: z.enum(['scheduled', 'done', 'missed', 'cancelled']),
  reminderMin: reminderMinField.default(DEFAULT_REMINDER_MINUTES),
});
export type ScheduledItem = Saved<typeof scheduledItemSchema>;

export const SCHEDULE_RECORDS = {
  scheduledItem: recordKind({
    schema: scheduledItemSchema,
    pushedByPatient: false,
    filedUnder: item => item.startsAt,
  }),
};
