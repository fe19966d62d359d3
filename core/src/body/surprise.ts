import { daysBetween, type UnitSystem } from '../common';
import { pointAsOf, type DatedValue } from './dayValues';
import { inMetricUnit, METRICS, storedReading, type MetricKey } from './metrics';
import { trendOf } from './trend';

/** The share of the usual value by which a reading may differ from one day to the next. */
const LEEWAY = { mass: 0.07, length: 0.15, percent: 0.3, bpm: 0.4 };
const LEEWAY_PER_DAY = 0.002;
const MOST_EXTRA_LEEWAY = 0.25;
const SURPRISING_STEPS = { above: 40_000, timesUsual: 3 };

interface Surprise {
  usual: number;
  /** The stored value, had the same number been meant in the other unit system, if that fits. */
  inOtherUnit: number | null;
}

function isFar(key: MetricKey, value: number, date: string, from: DatedValue): boolean {
  const { measures } = METRICS[key];
  if (measures === 'steps') {
    return value > Math.max(SURPRISING_STEPS.above, from.value * SURPRISING_STEPS.timesUsual);
  }
  const gap = Math.abs(daysBetween(from.date, date));
  const leeway = LEEWAY[measures] + Math.min(gap * LEEWAY_PER_DAY, MOST_EXTRA_LEEWAY);
  return Math.abs(value - from.value) > from.value * leeway;
}

/** Whether a reading in range is so far from the patient's history that it is likely a slip. */
export function surpriseIn(
  reading: DatedValue & { metricKey: MetricKey },
  history: readonly DatedValue[],
  system: UnitSystem,
): Surprise | null {
  const { metricKey: key, date, value } = reading;
  const trend = pointAsOf(trendOf(history), date) ?? history[0];
  const neighbour = pointAsOf(history, date) ?? history[0];
  if (!trend || !neighbour) return null;
  // A jump that was confirmed yesterday is not questioned again while the trend catches up.
  if (!isFar(key, value, date, trend) || !isFar(key, value, date, neighbour)) return null;

  const typed = inMetricUnit(key, value, system);
  const other = storedReading(key, typed, system === 'metric' ? 'imperial' : 'metric');
  return { usual: trend.value, inOtherUnit: isFar(key, other, date, trend) ? null : other };
}
