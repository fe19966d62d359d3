import { z } from 'zod';
import {
  dateField,
  idField,
  instantField,
  nameField,
  noteField,
  numberField,
  optional,
  textField,
} from '../common';
import { recordKind, type Saved } from '../sync/recordKind';
import { METRIC_RANGES, metricKeyField } from './metrics';

export const measurementSourceField = z.enum(
  ['manual', 'health_store', 'fitbit', 'withings'],
  'That is not a source we know.',
);
export type MeasurementSource = z.infer<typeof measurementSourceField>;

export const measurementSchema = z
  .object({
    takenAt: instantField,
    /** The patient's calendar day. The server fills it in from their time zone when absent. */
    date: optional(dateField),
    metricKey: metricKeyField,
    value: z.number('Enter a number.'),
    source: measurementSourceField.default('manual'),
    externalId: optional(textField(1, 200, 'That reading has an id we cannot use.')),
    note: noteField,
    /** The coach who took the reading. Set by the server. */
    recordedBy: optional(idField),
  })
  .superRefine(({ metricKey, value }, context) => {
    const { min, max, message } = METRIC_RANGES[metricKey];
    if (value < min || value > max) context.addIssue({ code: 'custom', message, path: ['value'] });
  });
export type Measurement = Saved<typeof measurementSchema>;

export const GOAL_TYPES = [
  'weight',
  'body_fat',
  'measurement',
  'workouts_per_week',
  'exercise_load',
  'custom',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

const goalValueField = numberField(-1e9, 1e9, 'Enter a number.');

export const goalSchema = z
  .object({
    type: z.enum(GOAL_TYPES, 'Choose a kind of goal.'),
    /** The measurement's key, or the exercise's id on an `exercise_load` goal. */
    metricKey: optional(idField),
    startValue: goalValueField,
    targetValue: goalValueField,
    unit: textField(0, 20, 'Keep the unit under 20 characters.').default(''),
    dueDate: optional(dateField),
    status: z.enum(['active', 'achieved', 'abandoned']).default('active'),
    /** The day the goal began. The server fills it in from `changedAt` when absent. */
    startDate: optional(dateField),
    title: optional(nameField),
    /** Where a `custom` goal stands. */
    currentValue: optional(goalValueField),
  })
  .refine(goal => goal.targetValue !== goal.startValue, {
    error: 'Choose a target that differs from where you start.',
    path: ['targetValue'],
  });
export type Goal = Saved<typeof goalSchema>;

export const BODY_RECORDS = {
  measurement: recordKind({
    schema: measurementSchema,
    pushedByPatient: true,
    filedUnder: reading => reading.date ?? reading.takenAt,
  }),
  goal: recordKind({ schema: goalSchema, pushedByPatient: true }),
};
