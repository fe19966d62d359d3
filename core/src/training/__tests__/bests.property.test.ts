import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toShown, toStored } from '../../common';
import { bestsBeatenBy, comesAfter, replayBests, standingBests } from '..';
import { ASSISTED, inOrder, LIFT, REPS, RUN, TIMED } from './history';

const RUNS = { seed: 7, numRuns: 600 };
const exercises = fc.constantFrom(LIFT, REPS, ASSISTED, TIMED, RUN);
const steps = (step, count) => fc.integer({ min: 1, max: count }).map(n => n * step);
const histories = (loadKg, distanceM) =>
  fc
    .array(
      fc.record({
        reps: steps(1, 12),
        loadKg: fc.option(loadKg),
        seconds: fc.option(steps(150, 12)),
        distanceM: fc.option(distanceM),
        isWarmup: fc.nat(7).map(n => n === 0),
      }),
      { maxLength: 30, size: 'max' },
    )
    .map(inOrder);
const roundHistories = histories(steps(2.5, 12), steps(500, 10));

/** Each kind as a score where higher wins, with no tolerance and no state. */
function scoresOf({ metric }, { reps, loadKg, seconds, distanceM }) {
  if (metric === 'duration') return { longest: seconds };
  if (metric === 'distance') {
    return { longest: distanceM, fastest: distanceM && seconds && distanceM / seconds };
  }
  if (metric === 'reps' || !loadKg) return { max_reps: reps };
  return { max_load: loadKg, est_1rm: loadKg * (30 + reps) };
}

function plainReplay(exercise, history) {
  const sets = history.filter(set => !set.isWarmup);
  const holders = {};
  const beaten = {};
  sets.forEach((set, index) => {
    for (const [kind, score] of Object.entries(scoresOf(exercise, set))) {
      if (!score) continue;
      const holder = holders[kind];
      if (exercise.isAssisted && holder && set.loadKg > holder.loadKg) continue;
      const beats = other => score > scoresOf(exercise, other)[kind];
      const asLong = sets.slice(0, index).filter(s => s.seconds && s.distanceM >= set.distanceM);
      const isFastestSoFar = kind === 'fastest' && asLong.length > 0 && asLong.every(beats);
      if ((holder && beats(holder)) || isFastestSoFar) (beaten[set.id] ??= []).push(kind);
      if (!holder || beats(holder)) holders[kind] = set;
    }
  });
  return { beaten, holders: Object.entries(holders).map(([kind, set]) => `${kind} ${set.id}`) };
}

test('the fold equals a plain replay, whatever order the sets arrive in', () => {
  fc.assert(
    fc.property(exercises, roundHistories, (exercise, sets) => {
      const { state, beaten } = replayBests(exercise, [...sets].reverse());
      const plain = plainReplay(exercise, sets);
      const kinds = [...beaten].map(([id, bests]) => [id, bests.map(best => best.kind)]);
      expect(Object.fromEntries(kinds)).toEqual(plain.beaten);
      const holders = standingBests(state).map(best => `${best.kind} ${best.setLogId}`);
      expect(holders.sort()).toEqual(plain.holders.sort());
    }),
    RUNS,
  );
});

test('a stored state continues as if the whole history were replayed', () => {
  fc.assert(
    fc.property(exercises, roundHistories, fc.nat(30), (exercise, sets, cut) => {
      const stored = JSON.parse(JSON.stringify(replayBests(exercise, sets.slice(0, cut)).state));
      const rest = sets.slice(cut);
      const whole = replayBests(exercise, sets);
      expect(rest.every(set => comesAfter(stored, set))).toBe(true);
      expect(replayBests(exercise, rest, stored).state).toEqual(whole.state);
      const next = rest.find(set => !set.isWarmup);
      if (next) {
        expect(bestsBeatenBy(exercise, stored, next)).toEqual(whole.beaten.get(next.id) ?? []);
      }
    }),
    RUNS,
  );
});

test('repeating any set as it is shown in either unit is never a best', () => {
  const anyHistories = histories(
    fc.oneof(steps(2.5, 80), steps(0.01, 40), steps(0.37, 500)),
    fc.oneof(steps(500, 20), steps(3, 40), steps(37, 500)),
  );
  const units = fc.constantFrom(['kg', 'km'], ['lb', 'mi']);
  const retyped = (value, unit) => (value && toStored(toShown(value, unit), unit)) || value;
  fc.assert(
    fc.property(exercises, anyHistories, units, (exercise, sets, [mass, distance]) => {
      const { state } = replayBests(exercise, sets);
      const repeats = exercise.isAssisted ? standingBests(state) : sets.filter(s => !s.isWarmup);
      for (const set of repeats) {
        const loadKg = retyped(set.loadKg, mass);
        const distanceM = retyped(set.distanceM, distance);
        expect(bestsBeatenBy(exercise, state, { ...set, loadKg, distanceM })).toEqual([]);
      }
    }),
    RUNS,
  );
});

test('an exact tie between different loads or distances stays one in either unit', () => {
  const lifts = fc.tuple(steps(1, 12), steps(1, 12), steps(0.5, 10)).map(([a, b, size]) => ({
    exercise: LIFT,
    field: 'loadKg',
    units: ['kg', 'lb'],
    kind: 'est_1rm',
    sets: [
      { reps: a, typed: size * (30 + b) },
      { reps: b, typed: size * (30 + a) },
    ],
  }));
  const runs = fc.tuple(steps(0.5, 20), steps(0.5, 20)).map(distances => ({
    exercise: RUN,
    field: 'distanceM',
    units: ['km', 'mi'],
    kind: 'fastest',
    sets: distances.map(typed => ({ seconds: typed * 400, typed })),
  }));
  const picks = fc.tuple(fc.nat(1), fc.nat(1), fc.nat(1));
  fc.assert(
    fc.property(fc.oneof(lifts, runs), picks, ({ exercise, field, units, kind, sets }, picked) => {
      const [own, ...retypedIn] = picked.map(index => units[index]);
      const history = sets.map(({ typed, ...set }, index) => {
        const unit = retypedIn[index];
        return { ...set, [field]: toStored(toShown(toStored(typed, own), unit), unit) };
      });
      const beaten = replayBests(exercise, inOrder(history)).beaten.get('s1') ?? [];
      expect(beaten.map(best => best.kind)).not.toContain(kind);
    }),
    RUNS,
  );
});
