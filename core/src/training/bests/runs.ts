import { DISTANCE_TOLERANCE_M, isFarther, isSameDistance, paceOf, type Run } from '../sets';
import { distanceMeanings } from './conversions';
import type { BestsState, Claim } from './state';

/** The distance that `run` counts as beside one of `otherM`. */
const distanceBeside = (run: Run, otherM: number | null | undefined): number =>
  otherM && isSameDistance(run.distanceM, otherM) ? otherM : run.distanceM;

const pace = (run: Run) => paceOf(run.distanceM, run.seconds);
const paceBeside = (run: Run, other: Run) =>
  paceOf(distanceBeside(run, other.distanceM), run.seconds);

function outpaces(run: Run, other: Run): boolean {
  if (isSameDistance(run.distanceM, other.distanceM)) return run.seconds < other.seconds;
  return (
    paceOf(Math.min(...distanceMeanings(run.distanceM)), run.seconds) <
    paceOf(Math.max(...distanceMeanings(other.distanceM)), other.seconds)
  );
}

export function paceClaims({ held, runs }: BestsState, run: Run): Claim[] {
  const asLong = runs.filter(earlier => !isFarther(run.distanceM, earlier.distanceM));
  if (!asLong.every(earlier => outpaces(run, earlier))) return [];

  const best = held.fastest;
  const distanceM = distanceBeside(run, best?.distanceM);
  const value = paceOf(distanceM, run.seconds);
  if (!best || outpaces(run, { distanceM: best.distanceM ?? 0, seconds: best.seconds ?? 0 })) {
    return [{ kind: 'fastest', previous: best?.value ?? null, value, countedAs: { distanceM } }];
  }

  // With nothing as long before it, this is the baseline for its distance.
  const [rival] = asLong.sort((a, b) => pace(a) - pace(b));
  if (!rival) return [];
  return [
    {
      kind: 'fastest',
      previous: pace(rival),
      value: paceBeside(run, rival),
      overDistanceM: run.distanceM,
    },
  ];
}

/** Whatever beats `a` also beats `b`, however unit rounding falls, so `b` can be forgotten. */
export const outruns = (a: Run, b: Run): boolean =>
  a.distanceM >= b.distanceM &&
  (a.seconds <= b.seconds || pace(a) <= paceOf(b.distanceM + 2 * DISTANCE_TOLERANCE_M, b.seconds));
