import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { palette, radius, tint } from '../../theme';
import { Icon } from '../ui';

const BURST_MS = 1500;
/** Sparks wait until the set itself has been drawn. */
const SPARK_DELAY_MS = 160;
const SPARK_COLORS = [palette.gold, palette.ink, palette.gold, palette.mint];
const GOLDEN_ANGLE = 2.39996;

interface SparkProps {
  index: number;
  reach: number;
  progress: SharedValue<number>;
}

function Spark({ index, reach, progress }: SparkProps) {
  const distance = reach * (0.55 + 0.15 * (index % 4));
  const [x, y] = [Math.cos(index * GOLDEN_ANGLE), Math.sin(index * GOLDEN_ANGLE)];
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: x * distance * 1.4 * progress.value },
      { translateY: y * distance * progress.value + reach * 0.2 * progress.value ** 4 },
      { rotate: `${index * 40 + progress.value * 300}deg` },
    ],
  }));
  const look = {
    backgroundColor: SPARK_COLORS[index % SPARK_COLORS.length],
    height: index % 3 === 0 ? 5 : 10,
  };
  return <Animated.View style={[styles.spark, look, flight]} />;
}

function Burst({ size, sparks }: TrophyProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) });
  }, [progress]);
  return Array.from({ length: sparks }, (_, index) => (
    <Spark key={index} index={index} reach={size * 1.35} progress={progress} />
  ));
}

interface TrophyProps {
  size: number;
  sparks: number;
}

/** A gold medal that throws confetti once. With reduced motion it keeps still. */
export const Trophy = memo(function Medal({ size, sparks }: TrophyProps) {
  const still = useReducedMotion();
  const [isBursting, setIsBursting] = useState(false);
  useEffect(() => {
    if (still) return;
    const timers = [
      setTimeout(() => setIsBursting(true), SPARK_DELAY_MS),
      setTimeout(() => setIsBursting(false), SPARK_DELAY_MS + BURST_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [still]);
  return (
    <View aria-hidden pointerEvents="none" style={styles.centred}>
      {isBursting && <Burst size={size} sparks={sparks} />}
      <View style={[styles.centred, styles.medal, { width: size, height: size }]}>
        <Icon name="trophy" size={size * 0.54} tone="onBright" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  medal: {
    borderRadius: radius.pill,
    backgroundColor: palette.gold,
    boxShadow: `0 0 0 5px ${tint(palette.gold, 0.2)}, 0 0 28px ${tint(palette.gold, 0.45)}`,
  },
  spark: { position: 'absolute', width: 5, borderRadius: 2 },
});
