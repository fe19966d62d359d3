import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { palette, radius, tint } from '../../theme';
import { Icon } from '../ui';

const BURST_MS = 1500;
/** Sparks wait until the set itself has been drawn. */
const SPARK_DELAY_MS = 160;
const SPARK_COLORS = [palette.gold, palette.ink, palette.gold, palette.mint];
const GOLDEN_ANGLE = 2.39996;

const BURST = {
  animationDuration: BURST_MS,
  animationTimingFunction: cubicBezier(0.15, 0.8, 0.4, 1),
  animationFillMode: 'forwards',
} as const;

/** Flies out, each at its own angle, then drifts down and fades. */
function Spark({ index, reach }: { index: number; reach: number }) {
  const distance = reach * (0.55 + 0.15 * (index % 4));
  const x = Math.cos(index * GOLDEN_ANGLE) * distance * 1.4;
  // Mostly upward, clear of the words beneath.
  const y = Math.sin(index * GOLDEN_ANGLE) * distance * 0.6 - reach * 0.3;
  const at = (translateX: number, translateY: number, turn: number) => [
    { translateX },
    { translateY },
    { rotate: `${index * 40 + turn}deg` },
  ];
  const flight = {
    backgroundColor: SPARK_COLORS[index % SPARK_COLORS.length],
    height: index % 3 === 0 ? 5 : 10,
    animationName: {
      from: { opacity: 1, transform: at(0, 0, 0) },
      '65%': { opacity: 1, transform: at(x, y, 240) },
      to: { opacity: 0, transform: at(x * 1.05, y + reach * 0.25, 320) },
    },
  };
  return <Animated.View style={[styles.spark, BURST, flight]} />;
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
    if (still || sparks === 0) return;
    const timers = [
      setTimeout(() => setIsBursting(true), SPARK_DELAY_MS),
      setTimeout(() => setIsBursting(false), SPARK_DELAY_MS + BURST_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [sparks, still]);
  return (
    <View aria-hidden pointerEvents="none" style={styles.centred}>
      {isBursting &&
        Array.from({ length: sparks }, (_, index) => (
          <Spark key={index} index={index} reach={size * 1.35} />
        ))}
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
