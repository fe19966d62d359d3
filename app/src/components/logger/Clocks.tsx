import { activeTime, type WorkoutLog } from '@coachfit/core';
import { type ComponentProps, useCallback } from 'react';
import { useAppSelector } from '../../store/hooks';
import { type Rest, secondsOn, selectStopwatch, type Stopwatch } from '../../store/logger/timers';
import { selectWorkoutSets } from '../../store/training/selectors';
import { useUnhurriedSelector } from '../../store/useUnhurriedSelector';
import { formatClock } from '../../utils/format';
import { useClock } from '../../utils/useClock';
import { Text } from '../ui';

// Each clock is a leaf, so that a passing second redraws one line of text and nothing else.

/** Read more often than it changes, so that no second is skipped. */
const READ_EVERY_MS = 250;

type ClockProps = Omit<ComponentProps<typeof Text>, 'children'>;

function useActiveTimeReader({ id, startedAt }: WorkoutLog) {
  const sets = useUnhurriedSelector(selectWorkoutSets, id);
  const stopwatch = useAppSelector(selectStopwatch);
  return useCallback(() => {
    const now = Date.now();
    const underWay =
      stopwatch?.workoutId === id
        ? [
            {
              loggedAt: new Date(stopwatch.stoppedAt ?? now).toISOString(),
              seconds: secondsOn(stopwatch, now),
            },
          ]
        : [];
    return activeTime(startedAt, [...sets, ...underWay], now);
  }, [id, startedAt, sets, stopwatch]);
}

export function useIsLeftOpen(draft: WorkoutLog): boolean {
  const read = useActiveTimeReader(draft);
  return useClock(
    useCallback(() => read().isLeftOpen, [read]),
    10_000,
  );
}

export function WorkoutClock({ draft, ...text }: ClockProps & { draft: WorkoutLog }) {
  const read = useActiveTimeReader(draft);
  const seconds = useClock(
    useCallback(() => read().seconds, [read]),
    READ_EVERY_MS,
  );
  return <Text {...text}>{formatClock(seconds)}</Text>;
}

export function StopwatchClock({ stopwatch, ...text }: ClockProps & { stopwatch: Stopwatch }) {
  const read = useCallback(() => secondsOn(stopwatch, Date.now()), [stopwatch]);
  return <Text {...text}>{formatClock(useClock(read, READ_EVERY_MS))}</Text>;
}

export function useRestLeft({ endsAt }: Rest): number {
  const read = useCallback(() => Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)), [endsAt]);
  return useClock(read, READ_EVERY_MS);
}
