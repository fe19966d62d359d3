import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NO_BESTS, replayBests } from '../../training';
import {
  bestsWithinReach,
  isSurprising,
  lastTimeSets,
  prefillFor,
  setsAsPlanned,
} from '../nextSet';
import { BENCH, itemOf, lift, setsOf, WALK } from './workout';

const PLAN = { targetSets: 3, targetReps: 8, targetLoadKg: 60 };
const entry = (targets, done = [], exercise = BENCH) => ({
  key: 'entry',
  item: itemOf(exercise, targets),
  sets: setsOf(exercise, done),
});
const on = (day, values, exercise = BENCH) =>
  setsOf(exercise, values, day).map(set => ({ ...set, startedAt: `${day}T10:00:00.000Z` }));
const bestsOf = (values, exercise = BENCH) =>
  replayBests(exercise, on('2026-01-01', values, exercise)).state;

describe('prefill', () => {
  const pyramid = [lift(40, 10), lift(50, 8), lift(55, 6)];

  test.each([
    ['the plan before last time', PLAN, [], lift(60, 8)],
    ['last time where the plan is silent', { targetReps: 12 }, [], lift(40, 12)],
    ['last time with no plan', {}, [], lift(40, 10)],
    ["last time's next set while following it", {}, [lift(40, 10)], lift(50, 8)],
    ["last time's last set beyond its end", {}, pyramid, lift(55, 6)],
    ['what was just done, when that differed', PLAN, [lift(55, 7)], lift(55, 7)],
    ['the plan again after a warm-up', PLAN, [lift(20, 15, { isWarmup: true })], lift(60, 8)],
  ])('takes %s', (_, targets, done, expected) => {
    expect(prefillFor(BENCH, entry(targets, done), pyramid)).toEqual(expected);
  });

  test('invents no load, and no pace from a planned time', () => {
    expect(prefillFor(BENCH, entry({}), []).loadKg).toBeNull();
    const lastWalk = setsOf(WALK, [{ distanceM: 3000, seconds: 2400 }]);
    expect(prefillFor(WALK, entry({ targetSeconds: 600 }, [], WALK), lastWalk)).toMatchObject({
      distanceM: null,
      seconds: 600,
    });
  });
});

test('last time is the workout before this one, without its warm-ups', () => {
  const history = [
    ...on('2026-01-01', [lift(50, 5)]),
    ...on('2026-01-03', [lift(20, 5, { isWarmup: true }), lift(60, 5), lift(65, 5)]),
    ...on('2026-01-04', [lift(20, 5, { isWarmup: true })]),
    ...on('2026-01-05', [lift(70, 5)]),
  ];
  const loadsBefore = day =>
    lastTimeSets(history, { id: day, startedAt: `${day}T10:00:00.000Z` }).map(set => set.loadKg);
  expect(loadsBefore('2026-01-05')).toEqual([60, 65]);
  expect(loadsBefore('2026-01-02')).toEqual([50]);
  expect(loadsBefore('2026-01-01')).toEqual([]);
});

describe('the hint', () => {
  const bests = bestsOf([lift(55, 8)]);
  const kinds = (...args) => bestsWithinReach(...args).map(best => best.kind);

  test('names the bests of a set as planned, or as entered with no plan', () => {
    expect(kinds(BENCH, entry(PLAN), bests, lift(60, 8))).toEqual(['max_load', 'est_1rm']);
    expect(kinds(BENCH, entry({}), bests, lift(55, 9))).toEqual(['est_1rm']);
    expect(kinds(BENCH, entry(PLAN), bests, lift(55, 8))).toEqual([]);
  });

  test('never points past the prescribed load, reps or sets', () => {
    const attempt = fc.tuple(
      fc.integer({ min: 40, max: 80 }),
      fc.integer({ min: 1, max: 15 }),
      fc.nat(4),
    );
    fc.assert(
      fc.property(attempt, ([loadKg, reps, done]) => {
        const sofar = entry(PLAN, Array(done).fill(lift(40, 8)));
        const isHinted = kinds(BENCH, sofar, bests, lift(loadKg, reps)).length > 0;
        return !isHinted || (loadKg <= 60 && reps <= 8 && done < 3);
      }),
      { seed: 3 },
    );
  });

  test('never points to a farther or quicker walk than prescribed', () => {
    const walked = bestsOf([{ distanceM: 2000, seconds: 1800 }], WALK);
    const plan = entry({ targetDistanceM: 2000, targetSeconds: 1700 }, [], WALK);
    const walk = (distanceM, seconds) => lift(null, null, { distanceM, seconds });
    expect(kinds(WALK, plan, walked, walk(2000, 1700))).toEqual(['fastest']);
    expect(kinds(WALK, plan, walked, walk(2000, 1600))).toEqual([]);
    expect(kinds(WALK, plan, walked, walk(2500, 2400))).toEqual([]);
  });
});

test('a doubtful set is questioned once, and never when the coach prescribed it', () => {
  const bests = bestsOf([lift(20, 10)]);
  expect(isSurprising(BENCH, entry({}), bests, lift(20, 191))).toBe(true);
  expect(isSurprising(BENCH, entry({}, [lift(20, 191)]), bests, lift(20, 191))).toBe(false);
  expect(isSurprising(BENCH, entry({}), bests, lift(60, 8))).toBe(true);
  expect(isSurprising(BENCH, entry(PLAN), bests, lift(60, 8))).toBe(false);
});

test('a walk typed in seconds instead of minutes is a surprise, and a bike ride is not', () => {
  const surprises = (distanceM, seconds) =>
    isSurprising(WALK, entry({}, [], WALK), NO_BESTS, { distanceM, seconds });
  expect(surprises(1609, 20)).toBe(true);
  expect(surprises(20_000, 1800)).toBe(false);
});

test('the sets to go can be logged as planned only when the plan gives every value', () => {
  expect(setsAsPlanned(BENCH, entry(PLAN, [lift(50, 8)]))).toEqual([lift(60, 8), lift(60, 8)]);
  expect(setsAsPlanned(BENCH, entry({ ...PLAN, targetLoadKg: null }))).toEqual([]);
  expect(setsAsPlanned(WALK, entry({ targetSets: 1 }, [], WALK))).toEqual([]);
});
