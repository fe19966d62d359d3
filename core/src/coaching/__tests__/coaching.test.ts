import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalogueExercise } from '../../training';
import {
  copyAsDraft,
  fromWeeks,
  moveAt,
  planContentSchema,
  searchClients,
  startingPrescription,
  toWeeks,
} from '..';

const RUNS = { seed: 7, numRuns: 100 };

let made = 0;
const newId = () => `id${made++}`;
const dayWith = count => ({
  id: newId(),
  title: 'Legs',
  items: Array.from({ length: count }, () => ({
    id: newId(),
    exerciseId: 'ex-squat',
    targetSets: 3,
  })),
});
const weekOf = minLength => fc.array(fc.nat(3).map(dayWith), { minLength, maxLength: 7 });
const plans = fc
  .tuple(fc.array(weekOf(0), { maxLength: 4 }), weekOf(1))
  .map(([earlier, last]) => [...earlier, last]);
const contentOf = weeks => ({
  name: 'Start',
  startDate: '2026-03-02',
  status: 'active',
  ...fromWeeks(weeks, []),
});

test('weeks come back as they were saved, weeks of rest included, whatever order the days are in', () => {
  fc.assert(
    fc.property(plans, weeks => {
      const { days } = planContentSchema.parse(contentOf(weeks));
      expect(toWeeks(days.reverse())).toMatchObject(weeks);
    }),
    RUNS,
  );
});

test('a copy is a draft of the same plan that shares no id with it', () => {
  const idsOf = ({ days }) => days.flatMap(day => [day.id, ...day.items.map(item => item.id)]);
  const withoutIds = ({ days }) => JSON.stringify(days, (key, value) => (key === 'id' ? 0 : value));
  fc.assert(
    fc.property(plans.map(contentOf), content => {
      const copy = copyAsDraft(content, newId);
      expect([copy.status, withoutIds(copy)]).toEqual(['draft', withoutIds(content)]);
      expect(new Set([...idsOf(content), ...idsOf(copy)]).size).toBe(2 * idsOf(content).length);
    }),
    RUNS,
  );
});

test('moving swaps neighbours and stops at the ends', () => {
  expect(moveAt([...'abc'], 0, 1)).toEqual([...'bac']);
  expect(moveAt([...'abc'], 2, -1)).toEqual([...'acb']);
  expect(moveAt([...'abc'], 0, -1)).toEqual([...'abc']);
  expect(moveAt([...'abc'], 2, 1)).toEqual([...'abc']);
});

test('an added exercise starts as the plan last had it, or else from the last load lifted', () => {
  const start = (id, weeks = [], lastSet?) =>
    startingPrescription(catalogueExercise(id), weeks, lastSet);
  expect(start('ex-squat')).toMatchObject({ targetSets: 3, targetReps: 10, targetLoadKg: null });
  expect(start('ex-squat', [], { loadKg: 40 }).targetLoadKg).toBe(40);
  expect(start('ex-push-up', [], { loadKg: 10 }).targetLoadKg).toBeNull();
  expect(start('ex-plank')).toMatchObject({ targetSeconds: 30, targetReps: null });
  const weeks = [50, 55].map(targetLoadKg => [
    { items: [{ exerciseId: 'ex-squat', targetLoadKg }] },
  ]);
  expect(start('ex-squat', weeks, { loadKg: 40 }).targetLoadKg).toBe(55);
});

test('client search ignores case, accents and word order, and reads e-mails', () => {
  const clients = [
    { displayName: 'José Núñez', email: 'jn@example.com' },
    { displayName: 'Joan Nunn', email: 'runner@example.com' },
  ];
  const found = query =>
    searchClients(query, clients)
      .map(({ email }) => email[0])
      .join('');
  expect(['', ' NUNEZ  jose', 'jo', 'runner@', '.*'].map(found)).toEqual([
    'jr',
    'j',
    'jr',
    'r',
    '',
  ]);
});
