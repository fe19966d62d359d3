import type { Exercise } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useUnitSystem } from '../../store/hooks';
import type { EnteredSet } from '../../store/logger/workouts';
import { palette, radius, space, tint, type Tone, tones } from '../../theme';
import { formatSet, formatSetPace } from '../../utils/formatTraining';
import { WaitingIcon } from '../sync/UnsentMark';
import { Icon, Text, Touchable } from '../ui';
import { likenessOf } from './justStored';
import { Reveal } from './Reveal';

const POP = {
  animationName: css.keyframes({ '35%': { transform: [{ scale: 1.35 }] } }),
  animationDuration: 360,
  animationTimingFunction: 'ease-out',
} as const;

const GLOW = {
  animationName: css.keyframes({ '15%': { opacity: 1 } }),
  animationDuration: 1600,
  animationTimingFunction: 'ease-out',
} as const;

export function toneOfSet(isWarmup: boolean, isBest: boolean) {
  if (isWarmup) return 'slate';
  return isBest ? 'gold' : 'mint';
}

// Values only, and no record, so that a row built before its set is logged needs no redrawing after.
interface SetProps extends EnteredSet {
  exercise: Exercise;
  number: number;
}

function useSetWords(set: SetProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  return {
    name: set.isWarmup ? t('history.warmUp') : t('logger.set.number', { number: set.number }),
    result: formatSet(set.exercise, set, system),
    pace: formatSetPace(set, system),
  };
}

function Words({ name, result, pace, tone }: ReturnType<typeof useSetWords> & { tone: Tone }) {
  const asideTone = tone === 'muted' ? tone : 'soft';
  return (
    <View style={styles.words}>
      <Text variant="detail" tone={asideTone}>
        {name}
      </Text>
      <Text variant="value" tone={tone}>
        {result}
      </Text>
      {pace ? (
        <Text variant="detail" tone={asideTone}>
          {pace}
        </Text>
      ) : null}
    </View>
  );
}

/** The log button does the same for a screen reader or a keyboard. */
const Due = memo(function DueSet({ onLog, ...set }: SetProps & { onLog: () => void }) {
  return (
    <Touchable
      accessible={false}
      tabIndex={-1}
      testID="due-set"
      onPress={onLog}
      style={[styles.row, styles.due]}
    >
      <View style={[styles.disc, styles.ring]} />
      <Words {...useSetWords(set)} tone="muted" />
    </Touchable>
  );
});

interface DoneProps extends SetProps {
  place: number;
  isBest: boolean;
  isWaiting: boolean;
  moves: boolean;
  onEdit: (place: number) => void;
}

const Done = memo(function DoneSet({ place, isBest, isWaiting, moves, onEdit, ...set }: DoneProps) {
  const { t } = useTranslation();
  const words = useSetWords(set);
  const label = [t('logger.set.row', words), words.pace].filter(Boolean).join(', ');
  const Disc = moves ? Animated.View : View;
  const backgroundColor = tones[toneOfSet(set.isWarmup, isBest)];
  return (
    <Touchable
      label={isBest ? t('history.bestOf', { result: label }) : label}
      accessibilityHint={t('logger.set.editHint')}
      onPress={() => onEdit(place)}
      style={[styles.row, isBest && styles.best]}
    >
      {moves && isBest && <Animated.View style={[StyleSheet.absoluteFill, styles.glow, GLOW]} />}
      <Disc style={[styles.disc, { backgroundColor }, moves && POP]}>
        <Icon name={set.isWarmup ? 'flame' : 'check'} size={14} tone="onBright" />
      </Disc>
      <Words {...words} tone={isBest ? 'gold' : 'plain'} />
      {isWaiting && <WaitingIcon />}
      {isBest && <Icon name="trophy" size={18} tone="gold" />}
      <Icon name="edit" size={14} tone="muted" />
    </Touchable>
  );
});

interface SetRowProps extends DoneProps {
  isDone: boolean;
  /** For the set that is due. */
  onLog?: () => void;
}

/**
 * A set on the open card: a tap logs one that is due, and edits one that is done. The done face is
 * laid out under the due one, so logging a set only swaps them.
 */
export const SetRow = memo(function TwoFacedRow(props: SetRowProps) {
  const { isDone, onLog, place, isBest, isWaiting, moves, onEdit, ...set } = props;
  const awaited = isDone ? undefined : likenessOf(set.exercise.id, set);
  return (
    <View>
      <Reveal isShown={isDone} turnsFor={awaited}>
        <Done {...set} {...{ place, isBest, isWaiting, moves, onEdit }} />
      </Reveal>
      {onLog && (
        <Reveal isShown={!isDone} turnsFor={awaited} aria-hidden style={StyleSheet.absoluteFill}>
          <Due {...set} onLog={onLog} />
        </Reveal>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  due: { flex: 1 },
  ring: { borderWidth: 1.5, borderColor: palette.outline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm + 2,
    paddingVertical: space.xs,
  },
  best: { backgroundColor: tint(palette.gold, 0.08) },
  glow: { opacity: 0, borderRadius: radius.control, backgroundColor: tint(palette.gold, 0.3) },
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
