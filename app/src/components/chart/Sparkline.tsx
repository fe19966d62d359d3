import { dayNumber } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { palette } from '../../theme';
import { areaPath, discsPath, linePath, thinned } from './paths';
import { SvgShapes } from './SvgShapes';
import type { ChartPoint, Shape } from './types';
import { highest, lowest, tightAxis } from './valueAxis';

interface Props {
  points: readonly ChartPoint[];
  color?: string;
  height?: number;
  /** Without it the line takes the width that it is given. */
  width?: number;
}

const INSET = 3;

function sparkShapes({ points, color, width, height }: Required<Props>): Shape[] {
  if (points.length === 0) return [];
  const values = points.map(point => point.value);
  const days = points.map(point => dayNumber(point.date));
  const { min, max } = tightAxis(lowest(values), highest(values));
  const lastDay = highest(days);
  const span = Math.max(1, lastDay - lowest(days));
  const spots = thinned(
    points.map(({ date, value }) => ({
      x: width - INSET - ((lastDay - dayNumber(date)) / span) * (width - INSET * 2),
      y: INSET + ((max - value) / (max - min)) * (height - INSET * 2),
    })),
  );
  return [
    { path: areaPath(spots, height), color, opacity: 0.25, fade: [0, height] },
    { path: linePath(spots), color, strokeWidth: 1.8 },
    { path: discsPath(spots.slice(-1), 2.5), color },
  ];
}

/** A trend at a glance. It is decoration: the text beside it carries the meaning. */
export function Sparkline({ points, color = palette.mint, height = 32, width }: Props) {
  const [measured, setMeasured] = useState(0);
  const drawnWidth = width ?? measured;
  const shapes = useMemo(
    () => sparkShapes({ points, color, height, width: drawnWidth }),
    [points, color, height, drawnWidth],
  );
  return (
    <View
      aria-hidden
      style={{ width, height }}
      onLayout={width ? undefined : event => setMeasured(event.nativeEvent.layout.width)}
    >
      {drawnWidth > 0 && <SvgShapes shapes={shapes} width={drawnWidth} height={height} />}
    </View>
  );
}
