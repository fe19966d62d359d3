import { type SetLog, sumBy, volumeOf } from '@coachfit/core';
import type { RootState } from '../createStore';
import { selectHistoryReady, selectUnsentCount } from '../records/selectors';
import { selectBeatenBy } from './exerciseHistory';
import { selectExercise, selectWorkoutSets } from './selectors';

/** The server's verdict needs no replay. It stands until this device has edits that it has not seen. */
export const selectIsBest = (state: RootState, set: SetLog): boolean =>
  selectHistoryReady(state) && selectUnsentCount(state) > 0
    ? selectBeatenBy(state, set).length > 0
    : set.isPersonalBest;

export const selectWorkoutVolume = (state: RootState, workoutId: string): number =>
  sumBy(selectWorkoutSets(state, workoutId), set => {
    const exercise = selectExercise(state, set.exerciseId);
    return exercise ? volumeOf(exercise, [set]) : 0;
  });

/** A new object each time, so select it with `shallowEqual`. Warm-ups are left out. */
export function selectWorkoutTotals(state: RootState, workoutId: string) {
  const sets = selectWorkoutSets(state, workoutId).filter(set => !set.isWarmup);
  return {
    sets: sets.length,
    volumeKg: selectWorkoutVolume(state, workoutId),
    bests: sets.filter(set => selectIsBest(state, set)).length,
  };
}
