import {
  entriesOf,
  type Exercise,
  type SetLog,
  workingSets,
  type WorkoutLog,
} from '@coachfit/core';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectWorkoutSets } from '../../store/training/selectors';
import { selectIsBest } from '../../store/training/totals';
import { palette, radius, space, tint, tones } from '../../theme';
import { formatSet, formatSetPace } from '../../utils/formatTraining';
import { UnsentMark } from '../sync/UnsentMark';
import { Chip, Icon, Text, Touchable } from '../ui';
import { SetEditorSheet } from './SetEditorSheet';

interface SetProps {
  exercise: Exercise;
  set: SetLog;
}

const JUST_LOGGED_MS = 2000;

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

function useSetLook({ exercise, set }: SetProps) {
  const system = useUnitSystem();
  const isBest = useAppSelector(state => selectIsBest(state, set));
  const workingTone = isBest ? 'gold' : 'mint';
  return {
    isBest,
    tone: set.isWarmup ? 'slate' : workingTone,
    result: formatSet(exercise, set, system),
    pace: formatSetPace(set, system),
  } as const;
}

/** A set on a closed card. */
export function SetChip(props: SetProps) {
  const { t } = useTranslation();
  const { isBest, tone, result } = useSetLook(props);
  const label = props.set.isWarmup ? t('history.warmUpOf', { result }) : result;
  return (
    <View accessible role="img" aria-label={isBest ? t('history.bestOf', { result }) : label}>
      <Chip tone={tone} icon={isBest ? 'trophy' : undefined} label={label} />
    </View>
  );
}

/** A set on the open card. A tap edits it. */
const SetRow = memo(function EditableSet({ number, ...props }: SetProps & { number: number }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { isBest, tone, result, pace } = useSetLook(props);
  const { set } = props;
  const [isFresh] = useState(() => Date.now() - Date.parse(set.loggedAt ?? '') < JUST_LOGGED_MS);
  const moves = useDeferredValue(!useReducedMotion() && isFresh, false);
  const Disc = moves ? Animated.View : View;
  const name = set.isWarmup ? t('history.warmUp') : t('logger.set.number', { number });
  const label = [t('logger.set.row', { name, result }), pace].filter(Boolean).join(', ');
  return (
    <>
      <Touchable
        label={isBest ? t('history.bestOf', { result: label }) : label}
        accessibilityHint={t('logger.set.editHint')}
        onPress={() => setIsEditing(true)}
        style={[styles.row, isBest && styles.best]}
      >
        {moves && isBest && <Animated.View style={[StyleSheet.absoluteFill, styles.glow, GLOW]} />}
        <Disc style={[styles.disc, { backgroundColor: tones[tone] }, moves && POP]}>
          <Icon name={set.isWarmup ? 'flame' : 'check'} size={14} tone="onBright" />
        </Disc>
        <View style={styles.words}>
          <Text variant="detail" tone="soft">
            {name}
          </Text>
          <Text variant="value" tone={isBest ? 'gold' : 'plain'}>
            {result}
          </Text>
          {pace ? (
            <Text variant="detail" tone="soft">
              {pace}
            </Text>
          ) : null}
        </View>
        <UnsentMark type="setLog" id={set.id} />
        {isBest && <Icon name="trophy" size={18} tone="gold" />}
        <Icon name="edit" size={14} tone="muted" />
      </Touchable>
      {isEditing && <SetEditorSheet set={set} onClose={() => setIsEditing(false)} />}
    </>
  );
});

interface SetRowsProps {
  workout: WorkoutLog;
  entryKey: string;
  exercise: Exercise;
}

/** Reads its sets for itself, so that a new one shows before the rest of the screen has caught up. */
export function SetRows({ workout, entryKey, exercise }: SetRowsProps) {
  const all = useAppSelector(state => selectWorkoutSets(state, workout.id));
  const sets = entriesOf(workout.exercises, all).find(({ key }) => key === entryKey)?.sets ?? [];
  const counted = workingSets(sets);
  if (sets.length === 0) return null;
  return (
    <View style={styles.rows}>
      {sets.map(set => (
        <SetRow key={set.id} exercise={exercise} set={set} number={counted.indexOf(set) + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 2 },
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
