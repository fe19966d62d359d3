import { memo, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { haptics } from '../../services/haptics';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectBeatenBy } from '../../store/training/exerciseHistory';
import { selectExercise, selectWorkoutSets } from '../../store/training/selectors';
import { palette, radius, space, tint } from '../../theme';
import { describeBest, formatSet } from '../../utils/formatTraining';
import { useAfterPaint } from '../../utils/useAfterPaint';
import { columnStyle, liveInBrowser, Row, Stack, Text, Touchable, useAnnouncement } from '../ui';
import { BestChanges } from './BestChanges';
import { type Feat, isSameFeat, useUpcomingFeat } from './feats';
import { likenessOf } from './justStored';
import { Reveal } from './Reveal';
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

interface PlaqueProps {
  feat: Feat;
  isCheered: boolean;
  onPress: () => void;
}

function FeatPlaque({ feat: { exercise, values, bests }, isCheered, onPress }: PlaqueProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const spoken = () =>
    [
      t('logger.best.title'),
      exercise.name,
      ...bests.map(best => t('logger.best.spoken', describeBest(exercise, best, system))),
    ].join('. ');
  useAnnouncement(isCheered ? spoken() : undefined);

  return (
    <Touchable accessibilityHint={t('common.dismiss')} onPress={onPress} style={styles.banner}>
      <Row gap="lg">
        <Trophy size={42} sparks={isCheered ? 14 : 0} />
        <Stack gap="none" grow>
          <Text variant="title" tone="gold" maxFontSizeMultiplier={1.1}>
            {t('logger.best.title')}
          </Text>
          <Text
            variant="label"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
          >{`${exercise.name} · ${formatSet(exercise, values, system)}`}</Text>
        </Stack>
      </Row>
      <View>
        <BestChanges exercise={exercise} bests={bests} maxFontSizeMultiplier={MOST_TEXT_SCALE} />
      </View>
    </Touchable>
  );
}

const Plaque = memo(
  FeatPlaque,
  ({ feat: before, ...was }, { feat: after, ...is }) =>
    shallowEqual(was, is) && isSameFeat(before, after),
);

interface BannerProps {
  feat: Feat;
  /** False while the set has yet to be logged. */
  isShown: boolean;
  isHurried: boolean;
  onDone: () => void;
}

function Banner({ feat, isShown, isHurried, onDone }: BannerProps) {
  const still = useReducedMotion();
  const [motion, setMotion] = useState<typeof DROP_IN | typeof LIFT_OUT>(DROP_IN);
  const isCheered = useAfterPaint(isShown) && isShown;
  // Dropping in from above, it has not reached the cards in its first frame.
  const needsRoom = still ? isShown : isCheered;
  const animationPlayState = isShown ? 'running' : 'paused';

  useEffect(() => {
    if (isCheered) haptics.celebrate();
    else setMotion(DROP_IN);
  }, [isCheered]);

  useEffect(() => {
    if (!isCheered) return;
    const shownMs = isHurried ? HURRIED_MS : SHOWN_MS;
    const leave = () => setMotion(LIFT_OUT);
    const timers = [setTimeout(leave, shownMs), setTimeout(onDone, shownMs + FADE_MS)];
    return () => timers.forEach(clearTimeout);
  }, [isCheered, isHurried, onDone]);

  return (
    <Reveal
      isShown={isShown}
      turnsFor={isShown ? undefined : likenessOf(feat.exercise.id, feat.values)}
      testID="best-banner"
      style={[columnStyle, styles.place, needsRoom ? styles.filling : styles.roomless]}
    >
      <Animated.View style={[styles.filling, !still && { ...motion, animationPlayState }]}>
        <Plaque feat={feat} isCheered={isCheered} onPress={onDone} />
      </Animated.View>
    </Reveal>
  );
}

/** Celebrates, one at a time, each best among the sets logged since it was mounted. */
function Celebrations({ workoutId }: { workoutId: string }) {
  const sets = useAppSelector(state => selectWorkoutSets(state, workoutId));
  const [seen, setSeen] = useState(() => new Set(sets.map(set => set.id)));
  const [best, waiting] = useAppSelector(
    state =>
      selectHistoryReady(state)
        ? sets.filter(set => !seen.has(set.id) && selectBeatenBy(state, set).length > 0)
        : [],
    shallowEqual,
  );
  const achieved = useAppSelector(state => {
    const exercise = best && selectExercise(state, best.exerciseId);
    return exercise && { exercise, values: best, bests: selectBeatenBy(state, best) };
  }, shallowEqual);
  const upcoming = useUpcomingFeat();
  const feat = achieved ?? upcoming;
  const markSeen = useLatestCallback(() => best && setSeen(ids => new Set(ids).add(best.id)));
  return (
    feat && (
      <Banner
        key={seen.size}
        feat={feat}
        isShown={feat === achieved}
        isHurried={waiting !== undefined}
        onDone={markSeen}
      />
    )
  );
}

/** Lies over `children`, the header, and shares its room, so it covers nothing below. */
export function BestBanner({ workoutId, children }: { workoutId: string; children: ReactNode }) {
  return (
    <View style={styles.layers}>
      <View style={styles.layer}>{children}</View>
      <View
        aria-live={liveInBrowser('assertive')}
        pointerEvents="box-none"
        style={[styles.layer, styles.above]}
      >
        <Celebrations workoutId={workoutId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', zIndex: 1 },
  layer: { width: '100%' },
  above: { marginLeft: '-100%' },
  filling: { flexGrow: 1 },
  place: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  roomless: { height: 0 },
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
