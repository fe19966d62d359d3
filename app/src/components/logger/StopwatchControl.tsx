import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import {
  clearStopwatch,
  endRest,
  secondsOn,
  startStopwatch,
  type Stopwatch,
} from '../../store/logger/timers';
import { palette, radius, space } from '../../theme';
import { Button, Row, showError } from '../ui';
import { StopwatchClock } from './Clocks';

interface StopwatchControlProps {
  workoutId: string;
  entryKey: string;
  running: Stopwatch | null;
  onStop: (seconds: number) => void;
}

export function StopwatchControl({ workoutId, entryKey, running, onStop }: StopwatchControlProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function start() {
    haptics.light();
    Promise.all([dispatch(startStopwatch(workoutId, entryKey)), dispatch(endRest())]).catch(
      showError,
    );
  }

  function stop(stopwatch: Stopwatch) {
    haptics.light();
    onStop(Math.max(1, secondsOn(stopwatch, Date.now())));
    dispatch(clearStopwatch()).catch(showError);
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
    <Row style={styles.well}>
      <StopwatchClock
        stopwatch={running}
        role="timer"
        variant="display"
        tone="yellow"
        align="center"
        grow
      />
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
