import type { BeatenBest, Exercise, SetValues } from '@coachfit/core';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { EnteredSet } from '../../store/logger/workouts';
import { createSignal } from '../../utils/signal';

/** A set that beats something. */
export interface Feat {
  exercise: Exercise;
  values: EnteredSet;
  bests: readonly BeatenBest[];
}

export const valuesOf = ({ reps, loadKg, seconds, distanceM }: SetValues): SetValues => ({
  reps,
  loadKg,
  seconds,
  distanceM,
});

export const isSameFeat = (a: Feat, b: Feat): boolean =>
  a.exercise === b.exercise &&
  shallowEqual(valuesOf(a.values), valuesOf(b.values)) &&
  a.bests.length === b.bests.length &&
  a.bests.every((best, at) => shallowEqual(best, b.bests[at]));

const upcoming = createSignal<Feat | null>(null);

/** What the set about to be logged would achieve, so that its banner can be built ahead. */
export const useUpcomingFeat = upcoming.useValue;

export function useForetellFeat(feat: Feat | null): void {
  useEffect(() => upcoming.update(last => (last && feat && isSameFeat(last, feat) ? last : feat)));
  useEffect(() => () => upcoming.update(() => null), []);
}
