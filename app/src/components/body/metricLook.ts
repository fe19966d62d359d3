import { type Goal, isTowardGoal, type MetricKey, roundTo } from '@coachfit/core';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

const ICONS: Partial<Record<MetricKey, IconName>> = {
  weight_kg: 'scale',
  body_fat_pct: 'percent',
  resting_hr: 'pulse',
  steps: 'steps',
};

export const metricIcon = (key: MetricKey): IconName => ICONS[key] ?? 'ruler';

/** Mint toward the patient's own goal. Any other change is neutral, never a warning. */
export const changeTone = (change: number, goal: Goal | undefined): Tone =>
  goal && isTowardGoal(roundTo(change, 1), goal) ? 'mint' : 'soft';
