export interface ChartPoint {
  date: string;
  value: number;
}

export type AxisName = 'first' | 'second';

interface SeriesBase {
  /** Names the series in the legend. */
  label?: string;
  /** The second axis is labelled on the right, and its series get a band of their own below. */
  axis?: AxisName;
}

export interface LineSeries extends SeriesBase {
  kind: 'line';
  points: readonly ChartPoint[];
  color: string;
  faint?: boolean;
  /** Marks each point, while there is room. */
  dots?: boolean;
  /** Points further apart are joined by dots, not by a line that would claim to know the way. */
  maxGapDays?: number;
}

export interface BarSeries extends SeriesBase {
  kind: 'bars';
  points: readonly (ChartPoint & { color?: string })[];
  color: string;
}

/** Gold dots, for personal bests. */
interface MarkerSeries extends SeriesBase {
  kind: 'markers';
  points: readonly ChartPoint[];
}

/** A dashed level. It is left off when reaching it would flatten the lines. */
export interface GoalSeries extends SeriesBase {
  kind: 'goal';
  value: number;
  color: string;
}

/** Dashed steps. Each value holds from its date until the next; null means no target. */
export interface TargetSeries extends SeriesBase {
  kind: 'target';
  points: readonly { date: string; value: number | null }[];
  color: string;
}

/** Points are oldest first, one a day, in the units shown. */
export type ChartSeries = LineSeries | BarSeries | MarkerSeries | GoalSeries | TargetSeries;

export interface Spot {
  x: number;
  y: number;
}

/** An SVG path and how to paint it, which is all that a canvas needs to know. */
export interface Shape {
  path: string;
  color: string;
  opacity?: number;
  /** Without it the path is filled. */
  strokeWidth?: number;
  dash?: [number, number];
  /** A fill fades to nothing between these two heights. */
  fade?: [number, number];
}

export interface CanvasProps {
  shapes: readonly Shape[];
  width: number;
  height: number;
}
