import { z } from 'zod';
import {
  roundTo,
  toShown,
  toStoredKeeping,
  UNIT_SIZES,
  unitOf,
  type Unit,
  type UnitSystem,
} from '../common';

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

type MetricUnit = Unit | 'percent' | 'bpm' | 'steps';

interface Metric {
  measures: 'mass' | 'length' | 'percent' | 'bpm' | 'steps';
  min: number;
  max: number;
  decimals: number;
  /** How a range message names it. */
  noun: string;
}

const TAPE: Metric = { measures: 'length', min: 10, max: 250, decimals: 1, noun: 'a length ' };

export const METRICS: Record<MetricKey, Metric> = {
  weight_kg: { measures: 'mass', min: 20, max: 400, decimals: 1, noun: 'a weight ' },
  body_fat_pct: { measures: 'percent', min: 2, max: 75, decimals: 1, noun: 'a body fat ' },
  waist_cm: TAPE,
  chest_cm: TAPE,
  hips_cm: TAPE,
  arm_cm: TAPE,
  thigh_cm: TAPE,
  resting_hr: { measures: 'bpm', min: 20, max: 250, decimals: 0, noun: 'a heart rate ' },
  steps: { measures: 'steps', min: 0, max: 200_000, decimals: 0, noun: '' },
};

export function metricUnit(key: MetricKey, system: UnitSystem): MetricUnit {
  const { measures } = METRICS[key];
  return measures === 'mass' || measures === 'length' ? unitOf(measures, system) : measures;
}

const converts = (unit: MetricUnit): unit is Unit => unit in UNIT_SIZES;

/** A stored value, or a difference of two, in the reader's unit and unrounded. */
export function inMetricUnit(key: MetricKey, stored: number, system: UnitSystem): number {
  const unit = metricUnit(key, system);
  return converts(unit) ? stored / UNIT_SIZES[unit] : stored;
}

/** What a field is prefilled with. */
export function editableReading(key: MetricKey, stored: number, system: UnitSystem): number {
  const unit = metricUnit(key, system);
  return converts(unit) ? toShown(stored, unit) : roundTo(stored, METRICS[key].decimals);
}

/** A typed value as stored. One left as it was prefilled keeps its `original`. */
export function storedReading(
  key: MetricKey,
  typed: number,
  system: UnitSystem,
  original: number | null = null,
): number {
  const unit = metricUnit(key, system);
  if (converts(unit)) return toStoredKeeping(typed, unit, original);
  return original !== null && editableReading(key, original, system) === typed ? original : typed;
}

/** The limits in the reader's unit, rounded inwards so that each is itself accepted. */
export function shownRange(key: MetricKey, system: UnitSystem): { min: number; max: number } {
  const { min, max } = METRICS[key];
  return {
    min: Math.ceil(inMetricUnit(key, min, system) * 10) / 10,
    max: Math.floor(inMetricUnit(key, max, system) * 10) / 10,
  };
}

/** Why a stored value is out of range, in the reader's unit, or null when it is fine. */
export function rangeProblem(key: MetricKey, stored: number, system: UnitSystem): string | null {
  if (stored >= METRICS[key].min && stored <= METRICS[key].max) return null;
  const { min, max } = shownRange(key, system);
  const unit = metricUnit(key, system);
  const suffix = unit === 'percent' ? '%' : ` ${unit}`;
  return `Enter ${METRICS[key].noun}between ${min} and ${max.toLocaleString('en-US')}${suffix}.`;
}

/** As `rangeProblem`, for what a person types: `8.500` steps is a slip, not eight and a half. */
export function typedReadingProblem(
  key: MetricKey,
  stored: number,
  system: UnitSystem,
): string | null {
  const isFraction = key === 'steps' && !Number.isInteger(stored);
  return rangeProblem(key, stored, system) ?? (isFraction ? 'Enter whole steps, like 8500.' : null);
}
