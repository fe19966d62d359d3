import { z } from 'zod';
import {
  idField,
  instantField,
  isTimeZone,
  nameField,
  numberField,
  unitSystemField,
  wholeNumberField,
} from '../common';

export const roleField = z.enum(['patient', 'coach'], 'Choose patient or coach.');
export type Role = z.infer<typeof roleField>;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .check(z.email(EMAIL_MESSAGE));

export const REMINDER_MINUTES = [0, 15, 30, 60, 1440] as const;
export const DEFAULT_REMINDER_MINUTES = 30;
export const reminderMinField = z.literal(REMINDER_MINUTES, 'Choose one of the reminder times.');

export const HEIGHT_RANGE_CM = { min: 90, max: 250 };
const TIME_ZONE_MESSAGE = 'That time zone is not known.';

/** What members may change about themselves. */
const profileShape = {
  displayName: nameField,
  unitSystem: unitSystemField,
  birthYear: wholeNumberField(1900, 2100, 'Enter a year of birth, like 1968.').nullable(),
  heightCm: numberField(
    HEIGHT_RANGE_CM.min,
    HEIGHT_RANGE_CM.max,
    'Enter a height between 90 and 250 cm.',
  ).nullable(),
  timeZone: z.string(TIME_ZONE_MESSAGE).max(64).refine(isTimeZone, TIME_ZONE_MESSAGE),
  /** False until the member has been through Onboarding. */
  onboarded: z.boolean(),
  reminderMin: reminderMinField,
  notifyWorkouts: z.boolean(),
  notifyActivities: z.boolean(),
  notifyAppointments: z.boolean(),
  notifyMessages: z.boolean(),
};

/** The body of `PATCH /me`. */
export const profileChangeSchema = z.object(profileShape).partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const userSchema = z.object({
  id: idField,
  role: roleField,
  email: z.string(),
  coachId: idField.nullable(),
  coachName: z.string().nullable(),
  createdAt: instantField,
  ...profileShape,
});
export type User = z.infer<typeof userSchema>;

/** A patient as their coach's screens need them: the reply of `GET /patients/{id}`. */
export const patientSchema = userSchema.pick({
  id: true,
  email: true,
  displayName: true,
  birthYear: true,
  heightCm: true,
  timeZone: true,
  createdAt: true,
});
export type Patient = z.infer<typeof patientSchema>;
