import { roundTo } from '@coachfit/core';

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** What an axis measures: counts have no halves, and seconds are read as a clock. */
export type AxisScale = 'decimal' | 'count' | 'seconds';

const PADDING = 0.12;
const NICE_STEPS = [1, 2, 5, 10];
const CLOCK_STEPS = [1, 60, 3600].flatMap(unit => [1, 2, 5, 10, 15, 30].map(step => step * unit));

/** The smallest of 1, 2 or 5 times a power of ten that is at least `rough`. */
function niceStep(rough: number): number {
  const power = 10 ** Math.floor(Math.log10(rough));
  return (NICE_STEPS.find(step => step * power >= rough) ?? 10) * power;
}

function stepOf(scale: AxisScale, rough: number): number {
  if (scale === 'seconds') return CLOCK_STEPS.find(step => step >= rough) ?? niceStep(rough);
  return niceStep(scale === 'count' ? Math.max(rough, 1) : rough);
}

function withTicks(min: number, max: number, maxIntervals: number, scale: AxisScale): ValueAxis {
  const step = stepOf(scale, (max - min) / maxIntervals);
  const first = Math.ceil(min / step);
  const ticks = Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) =>
    roundTo((first + index) * step, 6),
  );
  return { min, max, ticks };
}

/** Keeps one value, or a few nearly equal ones, from being blown up into a mountain. */
export const leastSpan = (level: number): number => Math.max(Math.abs(level) * 0.02, 1);

/** Hugs the values, so that 80 to 82 kg fills the height. */
export function tightAxis(low: number, high: number, scale: AxisScale = 'decimal'): ValueAxis {
  const middle = (low + high) / 2;
  const reach = Math.max(high - low, leastSpan(middle)) * (0.5 + PADDING);
  const min = low >= 0 ? Math.max(0, middle - reach) : middle - reach;
  return withTicks(min, min + reach * 2, 6, scale);
}

/** Starts at zero, since a bar's length is its value. */
export const zeroAxis = (high: number, maxIntervals: number): ValueAxis =>
  withTicks(0, Math.max(high, 1) * (1 + PADDING), maxIntervals, 'count');

export const lowest = (values: readonly number[]) => values.reduce((a, b) => Math.min(a, b));
export const highest = (values: readonly number[]) => values.reduce((a, b) => Math.max(a, b));
