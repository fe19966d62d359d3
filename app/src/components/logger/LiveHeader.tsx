import type { WorkoutLog } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useAppNavigation } from '../../navigation/navigate';
import { useUnitSystem } from '../../store/hooks';
import { selectWorkoutTotals } from '../../store/training/totals';
import { useUnhurriedSelector } from '../../store/useUnhurriedSelector';
import { palette, radius, space } from '../../theme';
import { formatNumber, quantityParts } from '../../utils/format';
import { Button, columnStyle, IconButton, Row, Stack, Stat, Text } from '../ui';
import { useIsCramped } from '../useIsCramped';
import { useIsLeftOpen, WorkoutClock } from './Clocks';

// It stops after a few beats: redrawing for a whole workout costs battery and delays every tap.
const PULSE = {
  animationName: css.keyframes({ '50%': { opacity: 0.35 } }),
  animationDuration: 1400,
  animationIterationCount: 3,
} as const;

function LiveTitle({ draft }: { draft: WorkoutLog }) {
  const { t } = useTranslation();
  const isLeftOpen = useIsLeftOpen(draft);
  const still = useReducedMotion() || isLeftOpen;
  return (
    <Row>
      <Animated.View style={[styles.dot, !still && PULSE]} />
      <Text
        role="heading"
        variant="eyebrow"
        tone="mint"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(isLeftOpen ? 'logger.paused' : 'logger.live', {
          title: draft.title ?? t('logger.free'),
        })}
      </Text>
    </Row>
  );
}

export function LiveTotals({ workoutId }: { workoutId: string }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const totals = useUnhurriedSelector(selectWorkoutTotals, workoutId);
  const isCramped = useIsCramped();
  const look = { grow: !isCramped, size: 'small', align: 'center' } as const;
  const rule = !isCramped && <View style={styles.rule} />;
  return (
    <Row wrap justify="space-between" style={!isCramped && [columnStyle, styles.totals]}>
      <Stat
        {...look}
        label={t('history.figures.volume')}
        {...quantityParts(totals.volumeKg, 'mass', system, { decimals: 0 })}
      />
      {rule}
      <Stat {...look} label={t('history.figures.sets')} value={formatNumber(totals.sets)} />
      {rule}
      <Stat
        {...look}
        label={t('history.figures.bests')}
        tone={totals.bests > 0 ? 'gold' : 'plain'}
        value={formatNumber(totals.bests)}
      />
    </Row>
  );
}

interface LiveHeaderProps {
  draft: WorkoutLog;
  onOptions: () => void;
  onFinish: () => void;
}

export const LiveHeader = memo(function Header({ draft, onOptions, onFinish }: LiveHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.header, isCramped && styles.totals]}>
      <Row gap="xs" style={columnStyle}>
        <IconButton
          icon="chevronDown"
          variant="raised"
          tone="plain"
          label={t('logger.leave')}
          onPress={() => navigation.goBack()}
          style={styles.leave}
        />
        <Stack gap="none" grow>
          <LiveTitle draft={draft} />
          <WorkoutClock
            draft={draft}
            role="timer"
            variant={isCramped ? 'figure' : 'headline'}
            maxFontSizeMultiplier={1}
            style={styles.clock}
          />
        </Stack>
        <IconButton icon="more" label={t('logger.options')} onPress={onOptions} />
        <Button compact variant="secondary" title={t('logger.finish.short')} onPress={onFinish} />
      </Row>
      {/* With large text they scroll with the cards, which need the room. */}
      {!isCramped && <LiveTotals workoutId={draft.id} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    gap: space.sm,
    paddingTop: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  leave: { marginLeft: -3, marginRight: space.xs },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: palette.mint },
  clock: { fontVariant: ['tabular-nums'] },
  totals: { paddingBottom: space.sm + 2 },
  rule: { width: 1, height: 28, backgroundColor: palette.rule },
});
