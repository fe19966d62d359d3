import type { WorkoutExercise } from '@coachfit/core';
import type { RootState } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { selectRecord } from '../records/selectors';

// Both timers keep an instant and never count ticks, so a locked phone or a restart changes nothing.

const USUAL_REST_SECONDS = 90;
export const REST_EXTENSION_SECONDS = 15;

export interface Rest {
  workoutId: string;
  endsAt: number;
  seconds: number;
}

export interface Stopwatch {
  workoutId: string;
  entryKey: string;
  startedAt: number;
  /** A stopped time is kept until its set is logged. */
  stoppedAt: number | null;
}

const rest = defineKeptValue<Rest | null>('rest', null);
const stopwatch = defineKeptValue<Stopwatch | null>('stopwatch', null);
const restLengths = defineKeptValue<Record<string, number>>(
  'restLengths',
  {},
  { outlivesSignOut: true },
);

/** A timer goes with its workout, whichever device finishes or discards that. */
const whileDraft =
  <Timer extends { workoutId: string }>(select: (state: RootState) => Timer | null) =>
  (state: RootState): Timer | null => {
    const timer = select(state);
    return selectRecord(state, 'workoutLog', timer?.workoutId)?.status === 'draft' ? timer : null;
  };

export const selectRest = whileDraft(rest.select);
export const selectStopwatch = whileDraft(stopwatch.select);

/** The patient's own choice for the exercise, else the coach's. */
export const selectRestLength = (state: RootState, item: WorkoutExercise): number =>
  restLengths.select(state)[item.exerciseId] ?? item.restSeconds ?? USUAL_REST_SECONDS;

export const rememberRestLength = (exerciseId: string, seconds: number) =>
  restLengths.update(lengths => ({ ...lengths, [exerciseId]: seconds }));

export const startRest = (workoutId: string, seconds: number) =>
  rest.set(seconds > 0 ? { workoutId, seconds, endsAt: Date.now() + seconds * 1000 } : null);

export const extendRest = () =>
  rest.update(
    current =>
      current && {
        ...current,
        seconds: current.seconds + REST_EXTENSION_SECONDS,
        endsAt: current.endsAt + REST_EXTENSION_SECONDS * 1000,
      },
  );

export const endRest = () => rest.set(null);

/** Leaves alone a rest that was extended or replaced in the meantime. */
export const expireRest = (ended: Rest) =>
  rest.update(current => (current === ended ? null : current));

export const startStopwatch = (workoutId: string, entryKey: string) =>
  stopwatch.set({ workoutId, entryKey, startedAt: Date.now(), stoppedAt: null });

export const stopStopwatch = (stoppedAt: number) =>
  stopwatch.update(current => current && { ...current, stoppedAt });

export const clearStopwatch = () => stopwatch.set(null);

export const secondsOn = ({ startedAt, stoppedAt }: Stopwatch, nowMs: number): number =>
  Math.max(0, Math.floor(((stoppedAt ?? nowMs) - startedAt) / 1000));
