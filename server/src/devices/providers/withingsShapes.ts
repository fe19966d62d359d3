import { dateField, instantField } from '@coachfit/core';
import { z } from 'zod';

export const MEASURE_TYPES = [
  { metricKey: 'weight_kg', type: 1 },
  { metricKey: 'body_fat_pct', type: 6 },
] as const;

/** Readings that may be somebody else's, and the weight typed in at sign-up. */
const DOUBTFUL_ATTRIBUTIONS = [1, 4];
const LAST_SECOND = 2 ** 33;

const id = z.union([z.string(), z.number().transform(String)]);

export const envelope = z.object({
  status: z.number(),
  error: z.string().optional(),
  body: z.unknown().optional(),
});

export const tokenReply = z.object({
  userid: id,
  access_token: z.string(),
  refresh_token: z.string(),
  scope: z.string(),
});
export const nonceReply = z.object({ nonce: z.string() });

const items = z.array(z.unknown()).default([]);
export const page = z.object({
  updatetime: id.optional(),
  measuregrps: items,
  activities: items,
  more: z.union([z.boolean(), z.number()]).optional(),
  offset: id.optional(),
});

export const measureGroup = z.object({
  grpid: id,
  attrib: z.number().refine(attribution => !DOUBTFUL_ATTRIBUTIONS.includes(attribution)),
  date: z
    .number()
    .min(0)
    .max(LAST_SECOND)
    .transform(seconds => new Date(seconds * 1000).toISOString())
    .pipe(instantField),
  measures: z.array(z.unknown()),
});

export const measure = z
  .object({ type: z.number(), value: z.int(), unit: z.int() })
  // Read as a decimal: multiplying 80200 by 0.001 would leave rounding noise.
  .transform(({ type, value, unit }) => ({ type, value: Number(`${value}e${unit}`) }));

export const activity = z
  .object({ date: dateField, steps: z.number() })
  .transform(({ date, steps }) => ({ date, value: steps }));

export const webhookEvent = z
  .object({ userid: id })
  .transform(({ userid }) => ({ accountId: userid, changedFrom: null }));
