import {
  daysBetween,
  type Goal,
  goalMetric,
  inMetricUnit,
  type Measurement,
  type MetricKey,
  METRICS,
  metricUnit,
  type UnitSystem,
} from '@coachfit/core';
import { i18n } from '../locales';
import { formatDay, formatNumber, formatQuantity, formatSigned, withUnit } from './format';

interface ReadingOptions {
  /** A change, written with its sign. */
  signed?: boolean;
  decimals?: number;
}

export const metricName = (key: MetricKey): string => i18n.t(`body.metrics.${key}`);

export function metricUnitLabel(key: MetricKey, system: UnitSystem): string {
  const unit = metricUnit(key, system);
  return unit === 'percent' || unit === 'bpm' || unit === 'steps'
    ? i18n.t(`body.units.${unit}`)
    : i18n.t(`common.units.${unit}`);
}

/** A stored reading as the reader's number and unit, for drawing the two apart. */
export function readingParts(
  key: MetricKey,
  stored: number,
  system: UnitSystem,
  { signed = false, decimals = METRICS[key].decimals }: ReadingOptions = {},
): { value: string; unit: string } {
  const shown = inMetricUnit(key, stored, system);
  // Weights line up, and read as a scale shows them, with their decimal kept: 80.0.
  const value = signed ? formatSigned(shown, decimals) : formatNumber(shown, decimals, decimals);
  return { value, unit: metricUnitLabel(key, system) };
}

/** `80.0 kg`, `−1.2 lb`, `23.5%` or `8,003 steps`. */
export function formatReading(...args: Parameters<typeof readingParts>): string {
  const { value, unit } = readingParts(...args);
  return args[0] === 'body_fat_pct' ? i18n.t('body.percent', { value }) : withUnit(value, unit);
}

export const sourceName = ({ source, recordedBy }: Pick<Measurement, 'source' | 'recordedBy'>) =>
  i18n.t(`body.sources.${recordedBy ? 'coach' : source}`);

export function formatGoalValue(
  goal: Pick<Goal, 'type' | 'metricKey' | 'unit'>,
  value: number,
  system: UnitSystem,
): string {
  const metric = goalMetric(goal);
  if (metric) return formatReading(metric, value, system);
  if (goal.type === 'exercise_load') return formatQuantity(value, 'mass', system);
  if (goal.type === 'workouts_per_week') return i18n.t('goals.workouts', { count: value });
  return withUnit(formatNumber(value, 2), goal.unit).trim();
}

/** `100.0 kg to 90.0 kg`, or `3 workouts a week`. */
export function formatGoalAim(goal: Goal, system: UnitSystem): string {
  const target = formatGoalValue(goal, goal.targetValue, system);
  return goal.type === 'workouts_per_week'
    ? i18n.t('goals.weekly', { target })
    : i18n.t('goals.fromTo', { start: formatGoalValue(goal, goal.startValue, system), target });
}

/** A date for the middle of a sentence: `Jan 6`, with its year when that could be mistaken. */
export const formatShortDay = (day: string, today: string): string =>
  formatDay(day, Math.abs(daysBetween(today, day)) < 180 ? 'short' : 'dated');
