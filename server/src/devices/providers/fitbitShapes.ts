import { dateField, dayAtOffset, instantField, type DeviceSample } from '@coachfit/core';
import { z } from 'zod';

// The Google Health API sends 64-bit integers as text, and leaves out zeros and empty lists.

const SCOPE_PREFIX = 'https://www.googleapis.com/auth/googlehealth.';
export const BODY_SCOPE = `${SCOPE_PREFIX}health_metrics_and_measurements.readonly`;
export const ACTIVITY_SCOPE = `${SCOPE_PREFIX}activity_and_fitness.readonly`;

const integer = z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]);
const twoDigits = (value: number) => String(value).padStart(2, '0');

export const civilDate = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }) => `${year}-${twoDigits(month)}-${twoDigits(day)}`)
  .pipe(dateField);

export function toCivilDate(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

const pointId = z.string().transform(name => name.slice(name.lastIndexOf('/') + 1));

const sampleTime = z
  .object({
    physicalTime: instantField,
    utcOffset: z
      .string()
      .regex(/^-?\d{1,5}s$/)
      .optional(),
  })
  .transform(({ physicalTime, utcOffset }) => ({
    takenAt: physicalTime,
    date: utcOffset && dayAtOffset(physicalTime, parseInt(utcOffset, 10)),
  }));

const fromInstant = (field: string) => (day: string) =>
  `${field}.sample_time.physical_time >= "${day}T00:00:00Z"`;

/** The data types that are listed point by point. */
export const LISTED_TYPES = [
  {
    metricKey: 'weight_kg',
    path: 'weight',
    filterFrom: fromInstant('weight'),
    point: z
      .object({ name: pointId, weight: z.object({ sampleTime, weightGrams: z.number() }) })
      .transform(({ name, weight }): DeviceSample => ({
        id: name,
        ...weight.sampleTime,
        value: weight.weightGrams / 1000,
      })),
  },
  {
    metricKey: 'body_fat_pct',
    path: 'body-fat',
    filterFrom: fromInstant('body_fat'),
    point: z
      .object({ name: pointId, bodyFat: z.object({ sampleTime, percentage: z.number() }) })
      .transform(({ name, bodyFat }): DeviceSample => ({
        id: name,
        ...bodyFat.sampleTime,
        value: bodyFat.percentage,
      })),
  },
  {
    metricKey: 'resting_hr',
    path: 'daily-resting-heart-rate',
    filterFrom: (day: string) => `daily_resting_heart_rate.date >= "${day}"`,
    point: z
      .object({ dailyRestingHeartRate: z.object({ date: civilDate, beatsPerMinute: integer }) })
      .transform(({ dailyRestingHeartRate: { date, beatsPerMinute } }): DeviceSample => ({
        date,
        value: beatsPerMinute,
      })),
  },
] as const;

export const stepsRollup = z
  .object({
    civilStartTime: z.object({ date: civilDate }),
    steps: z.object({ countSum: integer.optional() }).optional(),
  })
  .transform(({ civilStartTime, steps }) => ({
    date: civilStartTime.date,
    value: steps?.countSum ?? 0,
  }));

const points = z.array(z.unknown()).default([]);
export const pointsPage = z
  .object({ dataPoints: points, rollupDataPoints: points, nextPageToken: z.string().optional() })
  .transform(page => ({
    items: [...page.dataPoints, ...page.rollupDataPoints],
    next: page.nextPageToken,
  }));

export const refreshReply = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
});
export const exchangeReply = refreshReply.required().extend({ scope: z.string() });
export const identityReply = z.object({ healthUserId: z.string() });

export const grantRefusal = z.object({ error: z.enum(['invalid_grant', 'invalid_token']) });
export const errorReasons = z
  .object({ error: z.object({ details: z.array(z.object({ reason: z.string().optional() })) }) })
  .transform(({ error }) => error.details.map(({ reason }) => reason));

const interval = z.object({ physicalTimeInterval: z.object({ startTime: instantField }) });
export const webhookEvent = z
  .object({ data: z.object({ healthUserId: z.string(), intervals: z.array(interval).catch([]) }) })
  .transform(({ data }) => ({
    accountId: data.healthUserId,
    changedFrom:
      data.intervals.map(each => each.physicalTimeInterval.startTime.slice(0, 10)).sort()[0] ??
      null,
  }));
