import { daysBetween } from '../common';
import type { DatedValue } from './dayValues';
import type { MetricKey } from './metrics';

export const FIGURE_KEYS = [
  'bmi',
  'waistToHeight',
  'waistToHip',
  'fatMassKg',
  'leanMassKg',
] as const;
export type FigureKey = (typeof FIGURE_KEYS)[number];

/** Two readings further apart than this do not describe the same body. */
const PAIRING_DAYS = 14;

/** The latest of `leading` that has one of `others` near it, with the nearest of those. */
function latestPair(leading: readonly DatedValue[], others: readonly DatedValue[]) {
  let remaining = others.length;
  for (const first of [...leading].reverse()) {
    const gapTo = (index: number) => {
      const other = others[index];
      return other ? daysBetween(first.date, other.date) : -Infinity;
    };
    while (gapTo(remaining - 1) > 0) remaining -= 1;
    const nearest = Math.abs(gapTo(remaining)) < -gapTo(remaining - 1) ? remaining : remaining - 1;
    const second = others[nearest];
    if (second && Math.abs(gapTo(nearest)) <= PAIRING_DAYS) {
      return { date: first.date, first: first.value, second: second.value };
    }
  }
  return null;
}

/** Figures worked out from the latest readings. One that lacks an input is left out. */
export function bodyFigures(
  pointsOf: (key: MetricKey) => readonly DatedValue[],
  heightCm: number | null,
): Partial<Record<FigureKey, DatedValue>> {
  const weight = pointsOf('weight_kg').at(-1);
  const waist = pointsOf('waist_cm').at(-1);
  const tape = latestPair(pointsOf('waist_cm'), pointsOf('hips_cm'));
  const fat = latestPair(pointsOf('body_fat_pct'), pointsOf('weight_kg'));

  const figures: Partial<Record<FigureKey, DatedValue>> = {};
  if (weight && heightCm) {
    figures.bmi = { date: weight.date, value: weight.value / (heightCm / 100) ** 2 };
  }
  if (waist && heightCm) {
    figures.waistToHeight = { date: waist.date, value: waist.value / heightCm };
  }
  if (tape) figures.waistToHip = { date: tape.date, value: tape.first / tape.second };
  if (fat) {
    const fatMass = (fat.second * fat.first) / 100;
    figures.fatMassKg = { date: fat.date, value: fatMass };
    figures.leanMassKg = { date: fat.date, value: fat.second - fatMass };
  }
  return figures;
}
