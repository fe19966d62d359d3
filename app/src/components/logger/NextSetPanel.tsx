import {
  bestsWithinReach,
  type Exercise,
  inputsOf,
  isSurprising,
  lastTimeSets,
  prefillFor,
  setProblem,
  valuesFor,
  workingSets,
  type WorkoutEntry,
  type WorkoutLog,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateMessage } from '../../locales';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { secondsOn, selectStopwatch } from '../../store/logger/timers';
import type { EnteredSet } from '../../store/logger/workouts';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { space } from '../../theme';
import { errorMessage } from '../../utils/errorMessage';
import { formatBestKind } from '../../utils/formatTraining';
import { Button, Card, Chip, Icon, Notice, Row, Text, Touchable } from '../ui';
import { confirmSurprise } from './confirmSurprise';
import { LastTimeSets } from './LastTimeSets';
import { SetFootnote } from './SetFootnote';
import { SetInputs } from './SetInputs';
import { StopwatchControl } from './StopwatchControl';

interface NextSetPanelProps {
  workout: WorkoutLog;
  entry: WorkoutEntry;
  exercise: Exercise;
  /** Rejects when the set could not be stored. */
  onLog: (entry: WorkoutEntry, set: EnteredSet) => Promise<void>;
}

interface Entered {
  /** How many sets there were at the time, so that the next one starts afresh. */
  after: number;
  changes: Partial<EnteredSet>;
  problem?: string;
}

export function NextSetPanel({ workout, entry, exercise, onLog }: NextSetPanelProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const history = useAppSelector(state => selectExerciseHistory(state, exercise.id));
  const isHistoryReady = useAppSelector(selectHistoryReady);
  const stopwatch = useAppSelector(selectStopwatch);
  const after = entry.sets.length;
  const [entered, setEntered] = useState<Entered>({ after, changes: {} });
  if (entered.after !== after) setEntered({ after, changes: {} });
  const { changes, problem } = entered;

  const isLive = workout.status === 'draft';
  const running =
    stopwatch?.workoutId === workout.id && stopwatch.entryKey === entry.key ? stopwatch : null;
  const lastTime = lastTimeSets(history.sets, workout);
  const set = { ...prefillFor(exercise, entry, lastTime), isWarmup: false, ...changes };
  const number = workingSets(entry.sets).length + 1;
  const mayHint = isLive && isHistoryReady && !set.isWarmup && !running;
  const withinReach = mayHint ? bestsWithinReach(exercise, entry, history.state, set) : [];

  const change = (more: Partial<EnteredSet>) =>
    setEntered(current => ({ after, changes: { ...current.changes, ...more } }));
  const complain = (message: string) => setEntered(current => ({ ...current, problem: message }));

  async function log() {
    const done = running ? { ...set, seconds: Math.max(1, secondsOn(running, Date.now())) } : set;
    const missing = setProblem(exercise, done);
    if (missing) return complain(translateMessage(missing));
    const isDoubtful = isSurprising(exercise, entry, history.state, done);
    if (isDoubtful && !(await confirmSurprise(exercise, done, system))) return;
    await onLog(entry, done).catch(error => complain(errorMessage(error)));
  }

  return (
    <>
      <LastTimeSets
        exercise={exercise}
        sets={lastTime}
        onCopy={copied => change(valuesFor(exercise, copied))}
      />
      <Card padding="md" style={styles.panel}>
        <Row style={styles.top}>
          <Text variant="eyebrow" tone="mint" grow>
            {t(
              number > (entry.item.targetSets ?? Infinity) ? 'logger.set.extra' : 'logger.set.next',
            )}
          </Text>
          <Touchable
            role="checkbox"
            aria-checked={set.isWarmup}
            label={t('history.warmUp')}
            onPress={() => change({ isWarmup: !set.isWarmup })}
            style={styles.warmUp}
          >
            <Chip
              tone={set.isWarmup ? 'mint' : 'soft'}
              icon={set.isWarmup ? 'check' : 'flame'}
              label={t('history.warmUp')}
            />
          </Touchable>
        </Row>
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
            onStop={seconds => change({ seconds })}
          />
        )}
        {!running && <SetFootnote exercise={exercise} values={set} />}
        {withinReach.length > 0 && (
          <Row>
            <Icon name="star" size={14} tone="gold" />
            <Text variant="detail" tone="gold">
              {t('logger.set.hint', {
                kinds: withinReach.map(best => formatBestKind(best, system)).join(', '),
              })}
            </Text>
          </Row>
        )}
        <Notice tone="error" message={problem} />
        <Button
          icon="check"
          title={set.isWarmup ? t('logger.set.logWarmUp') : t('logger.set.log', { number })}
          onPress={log}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0 },
  top: { marginBottom: -space.sm },
  warmUp: { justifyContent: 'center' },
});
