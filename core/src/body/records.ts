import { z } from 'zod';
import { dateField, idField, instantField, noteField, optional, textField } from '../common';
import { recordKind, type Saved } from '../sync/recordKind';
import { goalSchema } from './goalRecord';
import { metricKeyField, rangeProblem } from './metrics';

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
    const message = rangeProblem(metricKey, value, 'metric');
    if (message) context.addIssue({ code: 'custom', message, path: ['value'] });
  });
export type Measurement = Saved<typeof measurementSchema>;

export const BODY_RECORDS = {
  measurement: recordKind({
    schema: measurementSchema,
    pushedByPatient: true,
    filedUnder: reading => reading.date ?? reading.takenAt,
  }),
  goal: recordKind({ schema: goalSchema, pushedByPatient: true }),
};
