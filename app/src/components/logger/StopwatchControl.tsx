import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countDownTo } from '../../store/logger/countDown';
import {
  endRest,
  secondsOn,
  selectStopwatch,
  startStopwatch,
  stopStopwatch,
  type Stopwatch,
} from '../../store/logger/timers';
import { palette, radius, space } from '../../theme';
import { Button, confirm, Row, showError } from '../ui';
import { StopwatchClock } from './Clocks';

interface StopwatchControlProps {
  workoutId: string;
  entryKey: string;
  running: Stopwatch | null;
  /** Sounded as it passes, since nobody can watch a screen from a plank. */
  targetSeconds: number | null;
  onStop: (seconds: number) => void;
}

export function StopwatchControl({
  workoutId,
  entryKey,
  running,
  targetSeconds,
  onStop,
}: StopwatchControlProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const isTimingAnother = useAppSelector(state => selectStopwatch(state)?.stoppedAt === null);

  useEffect(() => {
    if (running && targetSeconds) return countDownTo(running.startedAt + targetSeconds * 1000);
  }, [running, targetSeconds]);

  async function start() {
    const question = {
      title: t('logger.stopwatch.busy'),
      message: t('logger.stopwatch.busyHelp'),
      confirmLabel: t('logger.stopwatch.restart'),
    };
    if (isTimingAnother && !(await confirm(question))) return;
    haptics.light();
    Promise.all([dispatch(startStopwatch(workoutId, entryKey)), dispatch(endRest())]).catch(
      showError,
    );
  }

  function stop(stopwatch: Stopwatch) {
    haptics.light();
    const now = Date.now();
    onStop(Math.max(1, secondsOn(stopwatch, now)));
    dispatch(stopStopwatch(now)).catch(showError);
  }

  if (!running) {
    return (
      <Button
        variant="neutral"
        icon="stopwatch"
        title={t('logger.stopwatch.start')}
        onPress={start}
      />
    );
  }
  return (
    <Row wrap justify="space-around" style={styles.well}>
      <StopwatchClock stopwatch={running} role="timer" variant="display" tone="yellow" />
      <Button
        variant="neutral"
        icon="stop"
        title={t('logger.stopwatch.stop')}
        onPress={() => stop(running)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.lg, borderRadius: radius.button, backgroundColor: palette.page },
});
