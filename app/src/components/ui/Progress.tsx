import { clamp } from '@coachfit/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { palette, radius } from '../../theme';

interface MeterProps {
  /** From 0 to 100; anything beyond is drawn full. */
  percent: number;
  label: string;
  /** Said instead of the percentage: "100 kcal over". */
  valueText?: string;
  color?: string;
  testID?: string;
}

const fillOf = (percent: number) => clamp(percent || 0, 0, 100);

const meterRole = ({ percent, label, valueText, testID }: MeterProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fillOf(percent)),
    'aria-valuetext': valueText,
    testID,
  }) as const;

export function ProgressBar({ height = 8, ...meter }: MeterProps & { height?: number }) {
  const fill = {
    width: `${fillOf(meter.percent)}%`,
    backgroundColor: meter.color ?? palette.mint,
  } as const;
  return (
    <View {...meterRole(meter)} style={[styles.track, { height }]}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

interface RingProps extends MeterProps {
  size?: number;
  thickness?: number;
  /** Degrees of arc. Under 360 it is a gauge, open at the bottom. */
  sweep?: number;
  /** Drawn in the middle. */
  children?: ReactNode;
}

export function Ring({ size = 62, thickness = 5, sweep = 360, children, ...meter }: RingProps) {
  const still = useReducedMotion();
  const fill = fillOf(meter.percent);
  // Each frame of a sweep is a render, so a screen opens with its rings filled and only changes move.
  const [prefill] = useState(fill);
  const arc = {
    size,
    width: thickness,
    fill,
    arcSweepAngle: sweep,
    rotation: sweep === 360 ? 0 : 360 - sweep / 2,
    tintColor: meter.color ?? palette.mint,
    backgroundColor: palette.track,
    lineCap: 'round',
  } as const;
  return (
    <View {...meterRole(meter)} style={{ width: size, height: size }}>
      {still ? (
        <CircularProgress {...arc} />
      ) : (
        <AnimatedCircularProgress
          {...arc}
          prefill={prefill}
          duration={fill === prefill ? 0 : 600}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.middle, { padding: thickness }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: palette.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
