import { isHeavier, liftsLoad, paceOf, type ExerciseRules, type SetValues } from '../sets';
import type { BestsState } from './state';

type Doubt = 'reps' | 'load' | 'pace' | 'distance' | 'time';

const MOST_LIKELY_REPS = 100;
/** Under a minute a kilometre, a time was most likely meant as minutes and typed as seconds. */
const QUICKEST_LIKELY_PACE = 60;

/** Half as much again as the best, and a clear margin too, since small values double easily. */
const leapFrom = (best: number, margin: number) => Math.max(best * 1.5, best + margin);

/** Metres typed as kilometres, or a stopwatch left running, goes past these. */
const MARGINS = { loadKg: 20, distanceM: 20_000, seconds: 3 * 60 * 60 };

/** Why to ask "Is that right?" before saving a set, or null. */
export function doubtAbout(
  exercise: ExerciseRules,
  { held, farthestM }: BestsState,
  { reps, loadKg, distanceM, seconds }: SetValues,
): Doubt | null {
  if (reps && reps > MOST_LIKELY_REPS) return 'reps';
  if (distanceM && seconds && paceOf(distanceM, seconds) < QUICKEST_LIKELY_PACE) return 'pace';
  if (distanceM && distanceM > leapFrom(farthestM, MARGINS.distanceM)) return 'distance';
  if (seconds && seconds > leapFrom(held.longest?.seconds ?? 0, MARGINS.seconds)) return 'time';
  if (!held.max_load || !liftsLoad(exercise)) return null;
  return isHeavier(leapFrom(held.max_load.value, MARGINS.loadKg), loadKg ?? 0) ? null : 'load';
}
