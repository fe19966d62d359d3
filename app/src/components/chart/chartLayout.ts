import { compareText, dayNumber } from '@coachfit/core';
import { palette } from '../../theme';
import { axisNameOf, type ChartPlan } from './chartPlan';
import { dayTicks, type DayTick } from './dayAxis';
import { levelPath } from './paths';
import { seriesShapes, type Frame } from './seriesShapes';
import type { AxisName, ChartSeries, Shape } from './types';

export interface PlotBox {
  left: number;
  right: number;
  height: number;
  /** The width that one label of the day axis needs. */
  dayLabelWidth: number;
}

/** A day that can be read, with where its lines pass. */
export interface Stop {
  date: string;
  x: number;
  dots: { y: number; color: string }[];
}

export interface ChartLayout {
  shapes: Shape[];
  valueTicks: Record<AxisName, { value: number; y: number }[]>;
  dayTicks: (DayTick & { x: number })[];
  stops: Stop[];
}

/** Room for a marker on the first or last day, or at the top. */
const INSET = 7;
/** Where the two axes meet, as a share of the height. Each keeps to its side, so nothing overlaps. */
const SPLIT = 0.7;
const PAINT_ORDER: ChartSeries['kind'][] = ['bars', 'target', 'goal', 'line', 'markers'];

function frameOf(plan: ChartPlan, name: AxisName, { left, right, height }: PlotBox): Frame {
  const { from, to } = plan;
  const { min, max } = plan.axes[name] ?? { min: 0, max: 1 };
  const first = dayNumber(from);
  const dayWidth = (right - left - INSET * 2) / (dayNumber(to) - first + 1);
  const isSplit = plan.axes.first !== null && plan.axes.second !== null;
  const top = isSplit && name === 'second' ? height * SPLIT : INSET;
  const bottom = isSplit && name === 'first' ? height * SPLIT : height - 1;
  return {
    ...{ from, to, left, right, top, bottom, dayWidth },
    xOf: date => left + INSET + (dayNumber(date) - first + 0.5) * dayWidth,
    yOf: value => bottom - ((value - min) / (max - min)) * (bottom - top),
  };
}

function stopsOf(plan: ChartPlan, frames: Record<AxisName, Frame>): Stop[] {
  const stops = new Map<string, Stop>();
  for (const series of plan.series) {
    if (series.kind === 'goal' || series.kind === 'target') continue;
    const { xOf, yOf } = frames[axisNameOf(series)];
    for (const { date, value } of series.points) {
      const stop = stops.get(date) ?? { date, x: xOf(date), dots: [] };
      if (series.kind === 'line') stop.dots.push({ y: yOf(value), color: series.color });
      stops.set(date, stop);
    }
  }
  return [...stops.values()].sort((a, b) => compareText(a.date, b.date));
}

export function layOutChart(plan: ChartPlan, box: PlotBox): ChartLayout {
  const frames = { first: frameOf(plan, 'first', box), second: frameOf(plan, 'second', box) };
  const ticksOf = (name: AxisName) =>
    (plan.axes[name]?.ticks ?? []).map(value => ({ value, y: frames[name].yOf(value) }));
  const valueTicks = { first: ticksOf('first'), second: ticksOf('second') };

  const rule = (y: number) => levelPath(box.left, box.right, y);
  const grid: Shape[] = [
    {
      path: valueTicks.first.map(({ y }) => rule(y)).join(''),
      color: palette.hairline,
      strokeWidth: 1,
    },
    { path: rule(frames.second.bottom), color: palette.rule, strokeWidth: 1 },
  ];
  const drawn = [...plan.series]
    .sort((a, b) => PAINT_ORDER.indexOf(a.kind) - PAINT_ORDER.indexOf(b.kind))
    .flatMap(series => seriesShapes(series, frames[axisNameOf(series)]));

  const room = Math.max(2, Math.floor((box.right - box.left) / box.dayLabelWidth));
  return {
    shapes: [...grid, ...drawn].filter(shape => shape.path !== ''),
    valueTicks,
    dayTicks: dayTicks(plan.from, plan.to, room).map(tick => ({
      ...tick,
      x: frames.first.xOf(tick.date),
    })),
    stops: stopsOf(plan, frames),
  };
}

/** The index of the stop nearest to `x`, by halving, so that ten years cost what a month does. */
export function nearestStop(stops: readonly Stop[], x: number): number {
  const xAt = (index: number) => stops[index]?.x ?? Infinity;
  let [low, high] = [0, stops.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (x > (xAt(middle) + xAt(middle + 1)) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}
