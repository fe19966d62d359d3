import { estimateOneRepMax, isHeavier, isSameLoad, type Lift } from '../sets';
import { loadMeanings } from './conversions';
import type { BestsState, Claim, HeldBest } from './state';

const beatsEstimate = ({ loadKg, reps }: Lift, best: HeldBest): boolean =>
  estimateOneRepMax(Math.min(...loadMeanings(loadKg)), reps) >
  estimateOneRepMax(Math.max(...loadMeanings(best.loadKg ?? 0)), best.reps ?? 0);

export function liftClaims({ held, lifts }: BestsState, lift: Lift): Claim[] {
  const claims: Claim[] = [];
  const asHeavy = lifts.filter(earlier => !isHeavier(lift.loadKg, earlier.loadKg));
  if (asHeavy.length === 0) {
    claims.push({ kind: 'max_load', previous: held.max_load?.value ?? null, value: lift.loadKg });
  }
  if (asHeavy.some(earlier => earlier.reps >= lift.reps)) return claims;

  const best = held.est_1rm;
  const loadKg =
    [best?.loadKg, ...asHeavy.map(earlier => earlier.loadKg)].find(
      earlier => earlier && isSameLoad(earlier, lift.loadKg),
    ) ?? lift.loadKg;
  const value = estimateOneRepMax(loadKg, lift.reps);
  if (!best || beatsEstimate({ ...lift, loadKg }, best)) {
    claims.push({ kind: 'est_1rm', previous: best?.value ?? null, value, countedAs: { loadKg } });
  }
  return claims;
}

export const outlifts = (a: Lift, b: Lift): boolean => a.loadKg >= b.loadKg && a.reps >= b.reps;
