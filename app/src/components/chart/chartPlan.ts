import {
  type AxisScale,
  highest,
  leastSpan,
  lowest,
  tightAxis,
  zeroAxis,
  type ValueAxis,
} from './valueAxis';
import type { AxisName, ChartSeries, GoalSeries } from './types';

/** What a chart shows of its series, whatever its size. */
export interface ChartPlan {
  from: string;
  to: string;
  series: ChartSeries[];
  axes: Record<AxisName, ValueAxis | null>;
  /** Goals that lie off the chart. */
  distantGoals: { goal: GoalSeries; side: 'above' | 'below' }[];
}

/** A goal may stretch the axis by this many times the spread of the readings. */
const GOAL_REACH = 1.5;

export const axisNameOf = (series: ChartSeries): AxisName => series.axis ?? 'first';

const isReference = (series: ChartSeries) => series.kind === 'goal' || series.kind === 'target';

function within<Series extends ChartSeries>(series: Series, from: string, to: string): Series {
  if (series.kind === 'goal') return series;
  const points = series.points.filter((point, index) => {
    // A target set earlier is still in force on the first day.
    const next = series.points[index + 1];
    const carriesOver = series.kind === 'target' && (!next || next.date > from);
    return point.date <= to && (point.date >= from || carriesOver);
  });
  return { ...series, points };
}

const valuesOf = (series: ChartSeries): number[] =>
  series.kind === 'goal' ? [series.value] : series.points.flatMap(point => point.value ?? []);

function planAxis(series: ChartSeries[], name: AxisName, scale?: AxisScale): ValueAxis | null {
  const own = series.filter(each => axisNameOf(each) === name);
  const readings = own.filter(each => !isReference(each)).flatMap(valuesOf);
  if (readings.length === 0) return null;
  if (own.some(each => each.kind === 'bars')) {
    return zeroAxis(highest(own.flatMap(valuesOf)), name === 'first' ? 5 : 3);
  }

  const [low, high] = [lowest(readings), highest(readings)];
  const reach = Math.max(high - low, leastSpan(high)) * GOAL_REACH;
  const shown = own
    .filter(
      each => each.kind !== 'goal' || (each.value >= low - reach && each.value <= high + reach),
    )
    .flatMap(valuesOf);
  return tightAxis(lowest(shown), highest(shown), scale);
}

export function planChart(
  all: readonly ChartSeries[],
  from: string,
  to: string,
  scale?: AxisScale,
): ChartPlan {
  const visible = all.map(series => within(series, from, to));
  const axes = { first: planAxis(visible, 'first', scale), second: planAxis(visible, 'second') };
  const plan: ChartPlan = { from, to, axes, series: [], distantGoals: [] };

  for (const series of visible) {
    const axis = axes[axisNameOf(series)];
    if (!axis) continue;
    if (series.kind === 'goal' && (series.value < axis.min || series.value > axis.max)) {
      plan.distantGoals.push({ goal: series, side: series.value < axis.min ? 'below' : 'above' });
    } else if (valuesOf(series).length > 0) {
      plan.series.push(series);
    }
  }
  return plan;
}
