import {
  bestsBeatenBy,
  bestsWithinReach,
  comesAfter,
  type Exercise,
  inputsOf,
  isSettled,
  isSurprising,
  lastTimeSets,
  prefillFor,
  setProblem,
  workingSets,
  type WorkoutEntry,
  type WorkoutLog,
} from '@coachfit/core';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateMessage } from '../../locales';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { secondsOn, selectStopwatch } from '../../store/logger/timers';
import type { EnteredSet } from '../../store/logger/workouts';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { useUnhurriedSelector } from '../../store/useUnhurriedSelector';
import { palette, space } from '../../theme';
import { errorMessage } from '../../utils/errorMessage';
import { formatBestKind } from '../../utils/formatTraining';
import { Button, Card, Icon, Notice, Row, Text, Touchable, usePromptPress } from '../ui';
import { confirmSurprise } from './confirmSurprise';
import { useForetellFeat } from './feats';
import { LastTimeSets } from './LastTimeSets';
import { SetFootnote } from './SetFootnote';
import { SetInputs } from './SetInputs';
import { SetRows } from './SetRows';
import { StopwatchControl } from './StopwatchControl';
import { useUnloggedValues } from './useUnloggedValues';

interface NextSetPanelProps {
  workout: WorkoutLog;
  entry: WorkoutEntry;
  exercise: Exercise;
  /** Rejects when the set could not be stored. */
  onLog: (entry: WorkoutEntry, set: EnteredSet) => Promise<void>;
}

interface PanelTopProps {
  isExtra: boolean;
  isWarmup: boolean;
  onChange: (changes: Partial<EnteredSet>) => void;
}

const PanelTop = memo(function Top({ isExtra, isWarmup, onChange }: PanelTopProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.top}>
      <Text variant="eyebrow" tone="mint" grow>
        {t(isExtra ? 'logger.set.extra' : 'logger.set.next')}
      </Text>
      <Touchable
        role="checkbox"
        aria-checked={isWarmup}
        onPress={() => onChange({ isWarmup: !isWarmup })}
        style={styles.warmUp}
      >
        <View style={[styles.box, isWarmup && styles.ticked]}>
          {isWarmup && <Icon name="check" size={12} tone="onBright" />}
        </View>
        <Text variant="label" tone={isWarmup ? 'plain' : 'muted'}>
          {t('history.warmUp')}
        </Text>
      </Touchable>
    </Row>
  );
});

export function NextSetPanel({ workout, entry, exercise, onLog }: NextSetPanelProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const history = useUnhurriedSelector(selectExerciseHistory, exercise.id);
  const isHistoryReady = useAppSelector(selectHistoryReady);
  const stopwatch = useAppSelector(selectStopwatch);
  const { values: changes, change: enter, clear } = useUnloggedValues(workout.id, entry.key);
  const [problem, setProblemShown] = useState<string>();

  const isLive = workout.status === 'draft';
  const own =
    stopwatch?.workoutId === workout.id && stopwatch.entryKey === entry.key ? stopwatch : null;
  const running = own?.stoppedAt === null ? own : null;
  const timed = () => own && { seconds: Math.max(1, secondsOn(own, Date.now())) };
  const lastTime = lastTimeSets(history.sets, workout, entry.item.listing);
  const set = { ...prefillFor(exercise, entry, lastTime), ...timed(), isWarmup: false, ...changes };
  const number = workingSets(entry.sets).length + 1;
  // Where a later workout has this exercise, only a replay can say what the set beats.
  const place = { id: '', workoutLogId: workout.id, startedAt: workout.startedAt };
  const isLatest = comesAfter(history.state, { ...place, setIndex: Infinity });
  const mayHint = isLive && isHistoryReady && isLatest && !set.isWarmup && !running;
  const [withinReach] = mayHint ? bestsWithinReach(exercise, entry, history.state, set) : [];
  const bests = mayHint ? bestsBeatenBy(exercise, history.state, set) : [];
  useForetellFeat(bests.length > 0 ? { exercise, values: set, bests } : null);

  const change = useCallback(
    (more: Partial<EnteredSet>) => {
      setProblemShown(undefined);
      enter(more);
    },
    [enter],
  );

  async function log() {
    const done = running ? { ...set, ...timed() } : set;
    const missing = setProblem(exercise, done);
    if (missing) return setProblemShown(translateMessage(missing));
    const isDoubtful = isSurprising(exercise, entry, history.state, done);
    if (isDoubtful && !(await confirmSurprise(exercise, done, system))) return;
    if (problem) setProblemShown(undefined);
    await onLog(entry, done).then(clear, error => setProblemShown(errorMessage(error)));
  }
  const press = usePromptPress(log);

  return (
    <>
      <SetRows
        workout={workout}
        entry={entry}
        exercise={exercise}
        due={isLive && !isSettled(entry) ? { ...set, ...(running && { seconds: null }) } : null}
        isDueBest={bests.length > 0}
        onLog={log}
      />
      <LastTimeSets exercise={exercise} sets={lastTime} onCopy={change} />
      <Card padding="md" style={styles.panel}>
        <PanelTop
          isExtra={number > (entry.item.targetSets ?? Infinity)}
          isWarmup={set.isWarmup}
          onChange={change}
        />
        <SetInputs
          exercise={exercise}
          values={set}
          without={running ? 'seconds' : undefined}
          onChange={change}
        />
        {isLive && inputsOf(exercise).includes('seconds') && (
          <StopwatchControl
            workoutId={workout.id}
            entryKey={entry.key}
            running={running}
            targetSeconds={entry.item.targetSeconds}
            onStop={seconds => change({ seconds })}
          />
        )}
        {!running && <SetFootnote exercise={exercise} values={set} />}
        {withinReach && (
          <Row>
            <Icon name="star" size={14} tone="gold" />
            <Text variant="detail" tone="gold">
              {t('logger.set.hint', { kind: formatBestKind(withinReach, system) })}
            </Text>
          </Row>
        )}
        <Notice tone="error" message={problem} />
        <Button
          icon="check"
          title={set.isWarmup ? t('logger.set.logWarmUp') : t('logger.set.log', { number })}
          {...press}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0 },
  top: { marginBottom: -space.sm },
  warmUp: { flexDirection: 'row', alignItems: 'center', gap: space.sm - 2 },
  box: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  ticked: { borderColor: palette.mint, backgroundColor: palette.mint },
});
