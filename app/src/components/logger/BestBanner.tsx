import type { SetLog } from '@coachfit/core';
import { memo, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { haptics } from '../../services/haptics';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectBeatenBy } from '../../store/training/exerciseHistory';
import { selectExercise, selectWorkoutSets } from '../../store/training/selectors';
import { palette, radius, space, tint } from '../../theme';
import { describeBest, formatSet } from '../../utils/formatTraining';
import { columnStyle, liveInBrowser, Row, Stack, Text, Touchable, useAnnouncement } from '../ui';
import { BestChanges } from './BestChanges';
import { Trophy } from './Trophy';

const SHOWN_MS = 5000;
/** With another best waiting its turn. */
const HURRIED_MS = 1500;
const FADE_MS = 250;
/** Any larger, and the banner would leave a small phone no room for the next set. */
const MOST_TEXT_SCALE = 1.25;

const DROP_IN = {
  animationName: css.keyframes({
    from: { opacity: 0.6, transform: [{ translateY: -48 }, { scale: 0.92 }] },
    '55%': { opacity: 1, transform: [{ translateY: 4 }, { scale: 1.02 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] },
  }),
  animationDuration: 380,
  animationTimingFunction: 'ease-out',
} as const;

const LIFT_OUT = {
  animationName: css.keyframes({ to: { opacity: 0, transform: [{ translateY: -48 }] } }),
  animationDuration: FADE_MS,
  animationFillMode: 'forwards',
} as const;

interface BannerProps {
  set: SetLog;
  isHurried: boolean;
  onDone: (id: string) => void;
}

const Banner = memo(function Celebration({ set, isHurried, onDone }: BannerProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const exercise = useAppSelector(state => selectExercise(state, set.exerciseId));
  const bests = useAppSelector(state => selectBeatenBy(state, set));
  const still = useReducedMotion();
  const [motion, setMotion] = useState<typeof DROP_IN | typeof LIFT_OUT>(DROP_IN);

  useEffect(() => haptics.celebrate(), []);

  useEffect(() => {
    const shownMs = isHurried ? HURRIED_MS : SHOWN_MS;
    const leave = () => setMotion(LIFT_OUT);
    const timers = [
      setTimeout(leave, shownMs),
      setTimeout(() => onDone(set.id), shownMs + FADE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isHurried, onDone, set.id]);

  const spoken =
    exercise &&
    [
      t('logger.best.title'),
      exercise.name,
      ...bests.map(best => t('logger.best.spoken', describeBest(exercise, best, system))),
    ].join('. ');
  useAnnouncement(spoken);
  if (!exercise) return null;

  return (
    <Animated.View testID="best-banner" style={[columnStyle, styles.place, !still && motion]}>
      <Touchable
        accessibilityHint={t('common.dismiss')}
        onPress={() => onDone(set.id)}
        style={styles.banner}
      >
        <Row gap="lg">
          <Trophy size={42} sparks={14} />
          <Stack gap="none" grow>
            <Text variant="title" tone="gold" maxFontSizeMultiplier={1.1}>
              {t('logger.best.title')}
            </Text>
            <Text
              variant="label"
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
            >{`${exercise.name} · ${formatSet(exercise, set, system)}`}</Text>
          </Stack>
        </Row>
        <View>
          <BestChanges exercise={exercise} bests={bests} maxFontSizeMultiplier={MOST_TEXT_SCALE} />
        </View>
      </Touchable>
    </Animated.View>
  );
});

/**
 * Celebrates, one at a time, each best among the sets logged since it was mounted. The banner lies
 * over `children`, the header, and shares its room, so it can never cover anything below.
 */
export function BestBanner({ workoutId, children }: { workoutId: string; children: ReactNode }) {
  const sets = useAppSelector(state => selectWorkoutSets(state, workoutId));
  const [seen, setSeen] = useState(() => new Set(sets.map(set => set.id)));
  const [best, waiting] = useAppSelector(
    state =>
      selectHistoryReady(state)
        ? sets.filter(set => !seen.has(set.id) && selectBeatenBy(state, set).length > 0)
        : [],
    shallowEqual,
  );
  const markSeen = useCallback((id: string) => setSeen(ids => new Set(ids).add(id)), []);
  return (
    <View style={styles.layers}>
      <View style={styles.layer}>{children}</View>
      <View
        aria-live={liveInBrowser('assertive')}
        pointerEvents="box-none"
        style={[styles.layer, styles.above]}
      >
        {best && (
          <Banner key={best.id} set={best} isHurried={waiting !== undefined} onDone={markSeen} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', zIndex: 1 },
  layer: { width: '100%' },
  above: { marginLeft: '-100%' },
  place: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  banner: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm + 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: tint(palette.gold, 0.55),
    backgroundColor: palette.goldDeep,
    boxShadow: `0 4px 24px ${tint(palette.gold, 0.22)}`,
  },
});
