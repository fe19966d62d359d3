import { describe, expect, test } from 'vitest';
import { toShown, toStored } from '../../common';
import {
  bestLoadPerReps,
  bestTimePerDistance,
  dailyTops,
  doubtAbout,
  replayBests,
  setLogSchema,
  setProblem,
  volumeOf,
} from '..';
import { ASSISTED, inOrder, LIFT, NO_VALUES, REPS, RUN, TIMED } from './history';

const kg = (loadKg, reps, more?) => ({ loadKg, reps, ...more });
const lb = (load, reps) => kg(toStored(load, 'lb'), reps);
const run = (distanceM, seconds) => ({ distanceM, seconds });

const replay = (exercise, ...sets) => replayBests(exercise, inOrder(sets));
const lastBeat = (exercise, ...sets) =>
  replay(exercise, ...sets).beaten.get(`s${sets.length - 1}`) ?? [];
const lastKinds = (exercise, ...sets) => lastBeat(exercise, ...sets).map(best => best.kind);

describe('lifts', () => {
  test('the first set is a baseline, and a heavier one names both kinds', () => {
    expect([...replay(LIFT, kg(100, 5), kg(105, 5)).beaten]).toEqual([
      [
        's1',
        [
          { kind: 'max_load', previous: 100, value: 105 },
          { kind: 'est_1rm', previous: 116.666667, value: 122.5 },
        ],
      ],
    ]);
  });

  test('a tie is no best, also between different sets with one estimate', () => {
    expect(lastKinds(LIFT, kg(100, 5), kg(100, 5))).toEqual([]);
    expect(lastKinds(LIFT, kg(100, 5), kg(87.5, 10))).toEqual([]);
  });

  test('one more rep is a best, however light the load', () => {
    expect(lastKinds(LIFT, kg(0.5, 20), kg(0.5, 21))).toEqual(['est_1rm']);
  });

  test('145 kg beats 310 lb by 9.7 lb', () => {
    const [best] = lastBeat(LIFT, lb(310, 5), kg(145, 5));
    expect(toShown(best.value - best.previous, 'lb')).toBe(9.7);
  });

  test('a load shown in pounds counts as the same load before the estimate', () => {
    expect(lastKinds(LIFT, kg(100, 5), lb(220.5, 5))).toEqual([]);
    expect(lastBeat(LIFT, kg(100, 5), lb(220.5, 6))).toMatchObject([{ value: 120 }]);
    expect(lastKinds(LIFT, kg(100, 5), kg(120, 3), lb(220.5, 9))).toEqual([]);
    expect(lastKinds(LIFT, kg(100, 5), kg(100.05, 5))).toEqual([]);
    expect(lastKinds(LIFT, kg(100, 5), kg(100.06, 5))).toEqual(['max_load', 'est_1rm']);
  });

  test('a deleted typo leaves no trace', () => {
    const [first, , third] = inOrder([kg(100, 5), kg(400, 5), kg(105, 5)]);
    expect(replayBests(LIFT, [first]).state.held.max_load.value).toBe(100);
    expect([...replayBests(LIFT, [first, third]).beaten.keys()]).toEqual(['s2']);
  });

  test('a back-dated workout takes the badge from a later one', () => {
    const on = (day, loadKg) => kg(loadKg, 5, { id: day, startedAt: `2026-03-${day}T09:00:00Z` });
    const { beaten } = replay(LIFT, on('02', 100), on('06', 105), on('04', 110));
    expect([...beaten.keys()]).toEqual(['04']);
  });

  test('warm-ups are neither bests nor baselines', () => {
    const warmUp = kg(200, 5, { isWarmup: true });
    expect([...replay(LIFT, warmUp, kg(100, 5), warmUp, kg(105, 5)).beaten.keys()]).toEqual(['s3']);
  });

  test('a single uses the same formula, and no reps is refused', () => {
    expect(replay(LIFT, kg(100, 1)).state.held.est_1rm.value).toBeCloseTo(103.3, 1);
    const set = { workoutLogId: 'w', exerciseId: 'e', setIndex: 0, ...kg(120, 0) };
    expect(setLogSchema.safeParse(set).error.issues[0].message).toMatch(/reps between 1/);
  });
});

describe('reps and time', () => {
  test('sets with no load count reps, apart from loaded ones', () => {
    expect(lastKinds(REPS, { reps: 10 }, { reps: 12 })).toEqual(['max_reps']);
    expect(lastKinds(LIFT, kg(0, 10), kg(20, 30), kg(null, 12))).toEqual(['max_reps']);
    expect(lastKinds(LIFT, kg(0, 10), kg(20, 12))).toEqual([]);
  });

  test('more reps with more assistance is no best', () => {
    expect(lastKinds(ASSISTED, kg(20, 8), kg(30, 10))).toEqual([]);
    expect(lastKinds(ASSISTED, kg(20, 8), kg(30, 10), lb(44.1, 9))).toEqual(['max_reps']);
    expect(lastKinds({ ...LIFT, isAssisted: true }, kg(20, 8), kg(30, 8))).toEqual([]);
  });

  test('a longer hold is a best', () => {
    expect(lastBeat(TIMED, { seconds: 30 }, { seconds: 31 })).toEqual([
      { kind: 'longest', previous: 30, value: 31 },
    ]);
  });
});

describe('distances', () => {
  test('one sprint does not end all pace bests', () => {
    const sets = [run(5000, 1800), run(200, 40), run(5000, 1700)];
    expect(lastBeat(RUN, ...sets)).toEqual([
      { kind: 'fastest', previous: 360, value: 340, overDistanceM: 5000 },
    ]);
    expect(replay(RUN, ...sets).state.held.fastest).toMatchObject({ value: 200, setLogId: 's1' });
  });

  test('a first long, slow run is only the longest', () => {
    expect(lastKinds(RUN, run(1000, 300), run(5000, 1800))).toEqual(['longest']);
  });

  test('5 km shown in miles is neither longer nor faster', () => {
    const again = run(toStored(3.11, 'mi'), 1500);
    expect(lastKinds(RUN, run(5000, 1500), again)).toEqual([]);
    expect(lastKinds(RUN, run(10_000, 3000), run(5000, 1500), again)).toEqual([]);
    expect(lastKinds(RUN, run(5000, null), run(5010, null))).toEqual(['longest']);
  });
});

test.each([
  [kg(20, 191), 'reps'],
  [kg(20, 100), null],
  [kg(150, 5), 'load'],
  [kg(145, 5), null],
])('after 100 kg, %j is doubted for: %s', (set, doubt) => {
  expect(doubtAbout(LIFT, replay(LIFT, kg(100, 5)).state, set)).toBe(doubt);
});

test('doubling a light load, or a first load, is not doubted', () => {
  expect(doubtAbout(LIFT, replay(LIFT, kg(10, 5)).state, kg(25, 5))).toBeNull();
  expect(doubtAbout(LIFT, replay(LIFT).state, kg(200, 5))).toBeNull();
});

test('metres typed as kilometres, and a stopwatch left on all night, are doubted', () => {
  expect(doubtAbout(RUN, replay(RUN).state, run(400_000))).toBe('distance');
  expect(doubtAbout(RUN, replay(RUN, run(60_000, 9000)).state, run(85_000, 14_000))).toBeNull();
  const { state } = replay(TIMED, { seconds: 45 });
  expect(doubtAbout(TIMED, state, { seconds: 14 * 3600 })).toBe('time');
  expect(doubtAbout(TIMED, state, { seconds: 180 })).toBeNull();
});

test('a set must hold what its exercise measures', () => {
  expect(setProblem(LIFT, { ...NO_VALUES, loadKg: 50 })).toMatch(/reps/);
  expect(setProblem(TIMED, { ...NO_VALUES, reps: 5 })).toMatch(/time/);
  expect(setProblem(RUN, { ...NO_VALUES, reps: 5 })).toMatch(/distance/);
  expect(setProblem(LIFT, { ...NO_VALUES, reps: 5 })).toBeNull();
});

test('volume leaves out warm-ups and assistance', () => {
  const sets = inOrder([kg(40, 10, { isWarmup: true }), kg(100, 5), kg(null, 8)]);
  expect([volumeOf(LIFT, sets), volumeOf(ASSISTED, sets)]).toEqual([500, 0]);
});

test('the tables keep the first best set of each rep count and distance', () => {
  const ids = sets => sets.map(set => set.id);
  const lifts = inOrder([kg(90, 8), kg(100, 5), lb(220.5, 5), kg(92.5, 8)]);
  expect(ids(bestLoadPerReps(lifts))).toEqual(['s1', 's3']);
  const runs = inOrder([run(5000, 1800), run(1000, 300), run(5005, 1750), run(1000, 300)]);
  expect(ids(bestTimePerDistance(runs))).toEqual(['s1', 's2']);
});

test("a day's top set is the heaviest, or the one with the lowest pace", () => {
  const tops = (exercise, kind, sets) => dailyTops(exercise, kind, inOrder(sets)).map(t => t.value);
  const [monday, friday] = [{ date: '2026-03-02' }, { date: '2026-03-06' }];
  const lifts = [kg(60, 5, monday), kg(80, 5, { ...monday, isWarmup: true }), kg(0, 9, friday)];
  expect([tops(LIFT, 'max_load', lifts), tops(LIFT, 'max_reps', lifts)]).toEqual([[60], [9]]);
  const runs = [run(1000, 360), run(2000, 640), run(3000, null)].map(set => ({
    ...set,
    ...monday,
  }));
  expect([tops(RUN, 'fastest', runs), tops(RUN, 'longest', runs)]).toEqual([[320], [3000]]);
});
