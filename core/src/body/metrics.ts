import { z } from 'zod';

export const METRIC_KEYS = [
  'weight_kg',
  'body_fat_pct',
  'waist_cm',
  'chest_cm',
  'hips_cm',
  'arm_cm',
  'thigh_cm',
  'resting_hr',
  'steps',
] as const;
export const metricKeyField = z.enum(METRIC_KEYS, 'That is not a measurement we track.');
export type MetricKey = z.infer<typeof metricKeyField>;

const CIRCUMFERENCE = { min: 10, max: 250, message: 'Enter a length between 10 and 250 cm.' };

export const METRIC_RANGES: Record<MetricKey, { min: number; max: number; message: string }> = {
  weight_kg: { min: 20, max: 400, message: 'Enter a weight between 20 and 400 kg.' },
  body_fat_pct: { min: 2, max: 75, message: 'Enter a body fat between 2 and 75%.' },
  waist_cm: CIRCUMFERENCE,
  chest_cm: CIRCUMFERENCE,
  hips_cm: CIRCUMFERENCE,
  arm_cm: CIRCUMFERENCE,
  thigh_cm: CIRCUMFERENCE,
  resting_hr: { min: 20, max: 250, message: 'Enter a heart rate between 20 and 250.' },
  steps: { min: 0, max: 200_000, message: 'Enter between 0 and 200,000 steps.' },
};
