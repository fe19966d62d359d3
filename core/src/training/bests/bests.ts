import {
  compareSets,
  isFarther,
  isHeavier,
  liftIn,
  runIn,
  type ExerciseRules,
  type PlacedSet,
  type SetPlace,
  type SetValues,
} from '../sets';
import { liftClaims, outlifts } from './lifts';
import { outruns, paceClaims } from './runs';
import {
  BEST_KINDS,
  NO_BESTS,
  type BeatenBest,
  type BestKind,
  type BestsState,
  type Claim,
  type HeldBest,
} from './state';

function claimIfHigher(state: BestsState, kind: BestKind, value: number | null): Claim[] {
  const previous = state.held[kind]?.value ?? null;
  return value && value > (previous ?? 0) ? [{ kind, previous, value }] : [];
}

function claimsOf(exercise: ExerciseRules, state: BestsState, set: SetValues): Claim[] {
  if (exercise.metric === 'duration') return claimIfHigher(state, 'longest', set.seconds);

  if (exercise.metric === 'distance') {
    const run = runIn(exercise, set);
    const isLongest = !state.held.longest || isFarther(set.distanceM ?? 0, state.farthestM);
    return [
      ...(isLongest ? claimIfHigher(state, 'longest', set.distanceM) : []),
      ...(run ? paceClaims(state, run) : []),
    ];
  }

  const lift = liftIn(exercise, set);
  if (lift) return liftClaims(state, lift);

  const best = state.held.max_reps;
  const hadMoreHelp = exercise.isAssisted && best && isHeavier(set.loadKg ?? 0, best.loadKg ?? 0);
  return hadMoreHelp ? [] : claimIfHigher(state, 'max_reps', set.reps);
}

const beatenAmong = (claims: Claim[]): BeatenBest[] =>
  claims.flatMap(({ kind, previous, value, overDistanceM }) =>
    previous === null ? [] : [{ kind, previous, value, ...(overDistanceM && { overDistanceM }) }],
  );

/** What a working set would beat if it came next. A baseline or a tie beats nothing. */
export const bestsBeatenBy = (
  exercise: ExerciseRules,
  state: BestsState,
  set: SetValues,
): BeatenBest[] => beatenAmong(claimsOf(exercise, state, set));

function keepUnbeaten<Item>(
  items: Item[],
  item: Item | null,
  outdoes: (a: Item, b: Item) => boolean,
): Item[] {
  if (!item || items.some(earlier => outdoes(earlier, item))) return items;
  return [...items.filter(earlier => !outdoes(item, earlier)), item];
}

function stateAfter(
  exercise: ExerciseRules,
  state: BestsState,
  set: PlacedSet,
  claims: Claim[],
): BestsState {
  const { id, workoutLogId, setIndex, startedAt, reps, loadKg, seconds, distanceM } = set;
  let { held } = state;
  for (const { kind, value, countedAs, overDistanceM } of claims) {
    if (overDistanceM) continue;
    const values = { reps, loadKg, seconds, distanceM, ...countedAs };
    held = { ...held, [kind]: { value, setLogId: id, achievedAt: startedAt, ...values } };
  }
  return {
    held,
    lifts: keepUnbeaten(state.lifts, liftIn(exercise, set), outlifts),
    runs: keepUnbeaten(state.runs, runIn(exercise, set), outruns),
    farthestM: Math.max(state.farthestM, distanceM ?? 0),
    last: { id, workoutLogId, setIndex, startedAt },
  };
}

export interface BestsReplay {
  state: BestsState;
  /** By set id, oldest first. A set is a personal best exactly when it is here. */
  beaten: Map<string, BeatenBest[]>;
}

/**
 * The one rule for personal bests. It takes one exercise's sets in any order: its whole history,
 * or, continuing `from` an earlier state, sets for which `comesAfter` holds.
 */
export function replayBests(
  exercise: ExerciseRules,
  sets: readonly PlacedSet[],
  from: BestsState = NO_BESTS,
): BestsReplay {
  let state = from;
  const beaten = new Map<string, BeatenBest[]>();
  for (const set of sets.filter(({ isWarmup }) => !isWarmup).sort(compareSets)) {
    const claims = claimsOf(exercise, state, set);
    const bests = beatenAmong(claims);
    if (bests.length > 0) beaten.set(set.id, bests);
    state = stateAfter(exercise, state, set, claims);
  }
  return { state, beaten };
}

/** Whether a set follows everything that `state` has taken in. */
export const comesAfter = (state: Pick<BestsState, 'last'>, set: SetPlace): boolean =>
  state.last === null || compareSets(set, state.last) > 0;

type StandingBest = HeldBest & { kind: BestKind };

/** The standing bests, baselines included, the headline kind first. */
export const standingBests = ({ held }: Pick<BestsState, 'held'>): StandingBest[] =>
  BEST_KINDS.flatMap(kind => (held[kind] ? [{ kind, ...held[kind] }] : []));
