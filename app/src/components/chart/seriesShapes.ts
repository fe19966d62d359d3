import { dayFromNumber, dayNumber, daysBetween, groupBy, sumBy } from '@coachfit/core';
import { palette } from '../../theme';
import { barPath, discsPath, levelPath, linePath, thinned } from './paths';
import type { BarSeries, ChartPoint, ChartSeries, LineSeries, Shape, TargetSeries } from './types';

/** Where days and values fall on the canvas. */
export interface Frame {
  from: string;
  to: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  dayWidth: number;
  xOf(date: string): number;
  yOf(value: number): number;
}

export const FAINT_OPACITY = 0.45;
const DOT_ROOM = 3;
const MARKER_ROOM = 14;
const LEAST_BAR_ROOM = 3;
const WIDEST_BAR = 26;
const DASHED = { strokeWidth: 1.5, dash: [5, 5] } satisfies Partial<Shape>;

const spotOf = (point: ChartPoint, frame: Frame) => ({
  x: frame.xOf(point.date),
  y: frame.yOf(point.value),
});

function unbrokenRuns({ points, maxGapDays = Infinity }: LineSeries): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && daysBetween(previous.date, point.date) <= maxGapDays) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

function lineShapes(series: LineSeries, frame: Frame): Shape[] {
  const { color, faint, points } = series;
  const runs = unbrokenRuns(series).map(run => thinned(run.map(point => spotOf(point, frame))));
  const lines = runs.filter(run => run.length > 1);
  const bridges = runs
    .slice(1)
    .map((run, index) => [...(runs[index] ?? []).slice(-1), ...run.slice(0, 1)]);
  const isCrowded = series.dots && points.length * DOT_ROOM > frame.right - frame.left;
  // A few days amid years would make a line too short to see.
  const specks = runs.filter(run => (run.at(-1)?.x ?? 0) - (run[0]?.x ?? 0) < DOT_ROOM);
  const dotted = series.dots && !isCrowded ? runs : specks.map(run => run.slice(-1));

  return [
    {
      path: faint ? '' : bridges.map(linePath).join(''),
      color,
      opacity: 0.6,
      strokeWidth: 1.5,
      dash: [0.5, 5],
    },
    {
      path: lines.map(linePath).join(''),
      color,
      opacity: faint ? FAINT_OPACITY : 1,
      strokeWidth: faint || isCrowded ? 1.2 : 3,
    },
    { path: discsPath(dotted.flat(), faint ? 2 : 4), color, opacity: faint ? 0.8 : 1 },
  ];
}

/** Where days are too narrow to see, a bar stands for several and shows their average. */
function averagedBars({ points }: BarSeries, frame: Frame, days: number): BarSeries['points'] {
  if (days === 1) return points;
  const first = dayNumber(frame.from);
  const buckets = groupBy(points, point => Math.floor((dayNumber(point.date) - first) / days));
  return [...buckets].map(([bucket, members]) => ({
    date: dayFromNumber(Math.min(first + Math.floor((bucket + 0.5) * days), dayNumber(frame.to))),
    value: sumBy(members, point => point.value) / members.length,
    color: new Set(members.map(point => point.color)).size === 1 ? members[0]?.color : undefined,
  }));
}

function barShapes(series: BarSeries, frame: Frame): Shape[] {
  const days = Math.ceil(LEAST_BAR_ROOM / frame.dayWidth);
  const width = Math.min(frame.dayWidth * days * 0.7, WIDEST_BAR);
  const bars = averagedBars(series, frame, days).filter(bar => bar.value > 0);
  return [...groupBy(bars, bar => bar.color ?? series.color)].map(([color, members]) => ({
    path: members.map(bar => barPath(spotOf(bar, frame), width, frame.bottom)).join(''),
    color,
    opacity: series.axis === 'second' ? FAINT_OPACITY : 1,
  }));
}

function targetPath({ points }: TargetSeries, frame: Frame): string {
  const edgeOf = (date: string) =>
    date <= frame.from ? frame.left : frame.xOf(date) - frame.dayWidth / 2;
  // Daily points that repeat a value are one step, or the dashes would restart every day.
  const steps = points.filter((point, index) => point.value !== points[index - 1]?.value);
  return steps
    .map(({ date, value }, index) => {
      const next = steps[index + 1];
      const right = next ? edgeOf(next.date) : frame.right;
      return value === null ? '' : levelPath(edgeOf(date), right, frame.yOf(value));
    })
    .join('');
}

export function seriesShapes(series: ChartSeries, frame: Frame): Shape[] {
  switch (series.kind) {
    case 'line':
      return lineShapes(series, frame);
    case 'bars':
      return barShapes(series, frame);
    case 'markers': {
      const spots = series.points.map(point => spotOf(point, frame));
      // Years of bests at full size would hide the line that they mark.
      if (spots.length * MARKER_ROOM > frame.right - frame.left) {
        return [{ path: discsPath(spots, 2), color: palette.gold }];
      }
      return [
        { path: discsPath(spots, 6.5), color: palette.card },
        { path: discsPath(spots, 4.5), color: palette.gold },
      ];
    }
    case 'goal': {
      const path = levelPath(frame.left, frame.right, frame.yOf(series.value));
      return [{ path, color: series.color, ...DASHED }];
    }
    case 'target':
      return [{ path: targetPath(series, frame), color: series.color, ...DASHED }];
  }
}
