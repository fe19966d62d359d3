import { z } from 'zod';
import { dateField, idField } from '../common';
import { goalFieldsSchema } from './goalRecord';
import { METRIC_KEYS } from './metrics';
import { measurementSchema, measurementSourceField } from './records';

/** The reply of `GET /patients/{id}/measurements/{metricKey}`. */
export const dayValuesReplySchema = z.object({
  points: z.array(z.object({ date: dateField, value: z.number(), source: measurementSourceField })),
});

/** The reply of `GET /patients/{id}/goals`. */
export const goalsReplySchema = z.object({
  goals: z.array(
    goalFieldsSchema.extend({
      id: idField,
      patientId: idField,
      progress: z.number().min(0).max(100),
    }),
  ),
});

/** The body of `POST /patients/{id}/readings`. The ids make a retry harmless. */
export const coachReadingsSchema = z.object({
  readings: z
    .array(measurementSchema.safeExtend({ id: idField }), 'Send the readings as a list.')
    .min(1, 'Enter at least one value.')
    .max(METRIC_KEYS.length, 'Send one reading of each kind at a time.'),
});
export type CoachReadings = z.input<typeof coachReadingsSchema>;
