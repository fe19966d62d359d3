import {
  editableReading,
  metricUnit,
  type ImportKind,
  type MetricKey,
  type UnitSystem,
} from '@coachfit/core';
import { i18n } from '../../locales';
import { formatNumber } from '../../utils/format';

/** The values of a text that has a plural and shows its count with thousands marked. */
export const counted = (count: number) => ({ count, number: formatNumber(count) });

/** `1,204 sets` or `1 reading`. */
export const formatAmount = (kind: ImportKind, count: number): string =>
  i18n.t(kind === 'workouts' ? 'transfer.sets' : 'transfer.readings', counted(count));

export const progressOf = (added: number, total: number) => ({
  added: formatNumber(added),
  total: formatNumber(total),
});

const ROLE_OF_METRIC = {
  weight_kg: 'weight',
  body_fat_pct: 'bodyFat',
  waist_cm: 'waist',
  chest_cm: 'chest',
  hips_cm: 'hips',
  arm_cm: 'arm',
  thigh_cm: 'thigh',
  resting_hr: 'restingHr',
  steps: 'steps',
} as const;

export const metricLabel = (key: MetricKey): string =>
  i18n.t(`transfer.columns.roles.${ROLE_OF_METRIC[key]}`);

export function formatReading(key: MetricKey, stored: number, system: UnitSystem): string {
  const unit = metricUnit(key, system);
  const value = formatNumber(editableReading(key, stored, system), 1);
  return unit === 'percent' || unit === 'bpm' || unit === 'steps'
    ? value
    : `${value} ${i18n.t(`common.units.${unit}`)}`;
}
