import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activeTime } from '../activeTime';
import { entriesOf, entryToWorkOn, plannedSetsToGo, snapshotOf, swapFor } from '../entries';
import { BENCH, itemOf, lift, PLANK, setsOf, WALK } from './workout';

test('an exercise listed twice fills its first entry first, and unlisted sets come last', () => {
  const items = [itemOf(WALK, { targetSets: 1 }), itemOf(BENCH), itemOf(WALK, { targetSets: 1 })];
  const sets = [
    ...setsOf(WALK, [{ seconds: 60, isWarmup: true }, { seconds: 300 }, { seconds: 200 }]),
    ...setsOf(PLANK, [{ seconds: 30 }]),
  ];
  const seconds = entriesOf(items, sets).map(entry => entry.sets.map(set => set.seconds));
  expect(seconds).toEqual([[60, 300], [], [200], [30]]);
});

test('a set stays with the entry it was logged in, however the entries are moved', () => {
  const [before, bench, after] = snapshotOf([WALK, BENCH, WALK].map(done => itemOf(done)));
  const sets = setsOf(WALK, [{ seconds: 200, listing: after.listing }]);
  const counts = items => entriesOf(items, sets).map(entry => entry.sets.length);
  expect(counts([before, bench, after])).toEqual([0, 0, 1]);
  expect(counts([after, before, bench])).toEqual([1, 0, 0]);
  expect(counts([before, bench])).toEqual([1, 0]);
});

test('every set is in exactly one entry, and keys never clash', () => {
  const exercise = fc.constantFrom(BENCH, PLANK, WALK);
  const listing = fc.option(fc.nat(2));
  const targets = fc.record({
    listing,
    targetSets: fc.option(fc.integer({ min: 1, max: 3 })),
    skipped: fc.boolean(),
  });
  const plan = fc.array(fc.tuple(exercise, targets));
  fc.assert(
    fc.property(
      plan,
      fc.array(fc.record({ isWarmup: fc.boolean(), listing })),
      (listed, values) => {
        const sets = [BENCH, WALK].flatMap(done => setsOf(done, values));
        const entries = entriesOf(
          listed.map(item => itemOf(...item)),
          sets,
        );
        const ids = list => list.map(set => set.id).sort();
        expect(ids(entries.flatMap(entry => entry.sets))).toEqual(ids(sets));
        expect(new Set(entries.map(entry => entry.key)).size).toBe(entries.length);
      },
    ),
    { seed: 3 },
  );
});

test('work moves on past done and skipped exercises, then back to those passed over', () => {
  const items = [
    itemOf(WALK, { targetSets: 2 }),
    itemOf(BENCH, { targetSets: 1 }),
    itemOf(PLANK, { targetSets: 3, skipped: true }),
  ];
  const after = values => entriesOf(items, setsOf(BENCH, values));
  const benchKey = after([])[1].key;
  expect(entryToWorkOn(after([lift(20, 5, { isWarmup: true })]), benchKey).item).toBe(items[1]);
  expect(entryToWorkOn(after([lift(60, 5)]), benchKey).item).toBe(items[0]);
  expect(plannedSetsToGo(after([lift(60, 5), lift(60, 5)]))).toBe(2);
});

test("a swap keeps the sets done, and passes on the sets to go without the old lift's load", () => {
  const item = itemOf(BENCH, { targetSets: 3, targetReps: 8, targetLoadKg: 60, cue: 'Feet flat' });
  const other = { ...BENCH, id: 'machine' };
  const [entry] = entriesOf([item], setsOf(BENCH, [lift(60, 8)]));
  expect(swapFor(entry, BENCH, other)).toEqual([
    { ...item, skipped: true },
    itemOf(other, { targetSets: 2, targetReps: 8 }),
  ]);
  expect(swapFor({ ...entry, sets: [] }, BENCH, PLANK)).toEqual([itemOf(PLANK, { targetSets: 3 })]);
});

test.each([
  ['runs on between sets', [[10], [20]], 25, 25, false],
  ['stops at the last set when left overnight', [[10], [20]], 14 * 60, 20, true],
  [
    'leaves out the night when taken up again',
    [[20], [14 * 60], [14 * 60 + 5]],
    14 * 60 + 6,
    26,
    false,
  ],
  ['counts a long walk in full', [[150, 145]], 151, 151, false],
  ['never runs backwards with the clock', [[10]], -30, 10, false],
])('the length of a workout %s', (_, moments, now, minutes, isLeftOpen) => {
  const at = minute => Date.parse('2026-03-01T18:00:00Z') + minute * 60_000;
  const iso = minute => new Date(at(minute)).toISOString();
  const sets = moments.map(([minute, length = 0]) => ({
    loggedAt: iso(minute),
    seconds: length * 60,
  }));
  expect(activeTime(iso(0), sets, at(now))).toEqual({ seconds: minutes * 60, isLeftOpen });
});
