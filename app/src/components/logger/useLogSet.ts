import { isSettled, type WorkoutEntry, type WorkoutLog } from '@coachfit/core';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { haptics } from '../../services/haptics';
import type { RootState } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import {
  clearStopwatch,
  selectRestLength,
  selectStopwatch,
  startRest,
} from '../../store/logger/timers';
import { type EnteredSet, logSets } from '../../store/logger/workouts';
import { nextPaint } from '../../utils/nextPaint';
import { showError } from '../ui';
import { likenessOf, showingFirst } from './justStored';
import type { TapShieldHandle } from './TapShield';

/** Nobody does a set this quickly, so a tap within it is the second half of a double tap. */
const DOUBLE_TAP_MS = 450;

/** Logs a set and starts the rest. `shield` goes on a TapShield over the cards. */
export function useLogSet(workout: WorkoutLog, entries: readonly WorkoutEntry[]) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const shield = useRef<TapShieldHandle>(null);
  // The second tap can arrive before the shield is drawn.
  const isBusy = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  async function startTimers(entry: WorkoutEntry, set: EnteredSet) {
    const { item, sets } = entry;
    const setsDone = [...sets, set].filter(({ isWarmup }) => !isWarmup).length;
    const wasLastOfAll =
      setsDone === item.targetSets && entries.every(other => other === entry || isSettled(other));
    const state = store.getState();
    await Promise.all([
      dispatch(startRest(workout.id, wasLastOfAll ? 0 : selectRestLength(state, item))),
      selectStopwatch(state)?.entryKey === entry.key && dispatch(clearStopwatch()),
    ]);
  }

  async function log(entry: WorkoutEntry, set: EnteredSet): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await showingFirst(likenessOf(entry.item.exerciseId, set), showFirst =>
        dispatch(logSets(workout, entry.item, [set], showFirst)),
      );
    } catch (error) {
      isBusy.current = false;
      throw error;
    }
    haptics.medium();
    await nextPaint();
    shield.current?.setRaised(true);
    timer.current = setTimeout(() => {
      isBusy.current = false;
      shield.current?.setRaised(false);
    }, DOUBLE_TAP_MS);
    if (workout.status === 'draft') startTimers(entry, set).catch(showError);
  }

  return { log, shield };
}
