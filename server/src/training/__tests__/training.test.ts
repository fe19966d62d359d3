import { groupBy, catalogueExercise, replayBests, standingBests } from '@coachfit/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProgram } from '../../test-utils';
import { savePlan } from '../savePlan';

let program;
beforeAll(async () => {
  program = await startProgram();
});
afterAll(() => program.stop());

const BENCH = 'ex-bench-press';
const startOn = day => `2026-03-${String(day).padStart(2, '0')}T09:00:00.000Z`;
const workout = (id, day, more?) => ({
  type: 'workoutLog',
  id,
  data: { startedAt: startOn(day), status: 'completed', ...more },
});
const set = (id, workoutLogId, loadKg, more?) => ({
  type: 'setLog',
  id,
  data: { workoutLogId, exerciseId: BENCH, setIndex: 0, loadKg, reps: 5, ...more },
});
const exercise = (id, more?) => ({
  type: 'exercise',
  id,
  data: { name: 'Sandbag lift', metric: 'weight_reps', ...more },
});
const deletion = (type, id) => ({ type, id, data: null });

const bestsOf = async (reader, id = reader.id) =>
  (await reader.get(`/patients/${id}/bests`)).body.bests;
const heaviest = async patient => (await bestsOf(patient)).find(b => b.kind === 'max_load')?.value;
const flagged = async patient =>
  (await patient.records('setLog')).flatMap(s => (s.isPersonalBest ? s.id : [])).sort();

test('105 kg after 100 kg is a best, whatever the phone claims, seen only by patient and coach', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await patient.push([
    set('b', 'w', 105, { setIndex: 1 }),
    set('a', 'w', 100, { isPersonalBest: true }),
    workout('w', 2),
  ]);
  expect(await flagged(patient)).toEqual(['b']);
  const held = { patientId: patient.id, exerciseId: BENCH, setLogId: 'b', achievedAt: startOn(2) };
  expect(await bestsOf(coach, patient.id)).toEqual([
    { ...held, kind: 'est_1rm', value: 122.5 },
    { ...held, kind: 'max_load', value: 105 },
  ]);
  for (const other of [await program.addCoach(), await program.addPatient(coach)]) {
    expect((await other.get(`/patients/${patient.id}/bests`)).status).toBe(404);
  }
});

test('a back-dated workout takes the badge, and the later set comes down again unedited', async () => {
  const patient = await program.addPatient();
  const first = await patient.push([
    ...[workout('mon', 2), set('a', 'mon', 100)],
    ...[workout('fri', 6), set('b', 'fri', 105)],
  ]);
  const { changes } = await patient.push([workout('wed', 4), set('c', 'wed', 110)]);
  expect(changes.find(change => change.id === 'b')).toMatchObject({
    changedAt: first.changes.find(change => change.id === 'b').changedAt,
    data: { isPersonalBest: false },
  });
  expect(await flagged(patient)).toEqual(['c']);
});

test('deleting a workout deletes its sets and their bests', async () => {
  const patient = await program.addPatient();
  await patient.push([workout('w', 2), set('a', 'w', 100), workout('x', 3), set('b', 'x', 400)]);
  const { changes } = await patient.push([deletion('workoutLog', 'x')]);
  expect(changes).toContainEqual(expect.objectContaining({ id: 'b', data: null }));
  expect(await heaviest(patient)).toBe(100);
  await patient.push([workout('y', 4), set('c', 'y', 105)]);
  expect(await flagged(patient)).toEqual(['c']);
});

test('appending sets and finishing a draft never read earlier sets', async () => {
  const patient = await program.addPatient();
  await patient.push([workout('w', 2), set('a', 'w', 100)]);
  // Only a replay would notice this.
  const { db } = program.context;
  await db
    .updateTable('setLogs')
    .set({ loadKg: 900 })
    .where('patientId', '=', patient.id)
    .execute();
  await patient.push([workout('x', 3, { status: 'draft' }), set('b', 'x', 105)]);
  await patient.push([workout('x', 3), set('b', 'x', 105), set('c', 'x', 110, { setIndex: 1 })]);
  expect(await flagged(patient)).toEqual(['b', 'c']);
});

test('a set that does not fit is refused alone, and the rest is filled in', async () => {
  const patient = await program.addPatient(undefined, { timeZone: 'Pacific/Honolulu' });
  const { rejected } = await patient.push([
    workout('w', 2),
    set('good', 'w', 100),
    set('lost', 'nowhere', 100),
    set('odd', 'w', 100, { exerciseId: 'unheard-of' }),
    set('untimed', 'w', null, { exerciseId: 'ex-plank' }),
  ]);
  expect(Object.fromEntries(rejected.map(({ id, message }) => [id, message]))).toEqual({
    lost: expect.stringMatching(/could not find the workout/),
    odd: 'We could not find that exercise.',
    untimed: 'Enter the time for this set.',
  });
  expect(await patient.records('setLog')).toMatchObject([{ id: 'good', loggedAt: startOn(2) }]);
  expect(await patient.records('workoutLog')).toMatchObject([{ date: '2026-03-01' }]);
});

test('a custom exercise is archived, not erased, and keeps its metric once it has sets', async () => {
  const patient = await program.addPatient();
  const bag = { exerciseId: 'bag' };
  await patient.push([exercise('bag', { createdBy: 'x' }), workout('w', 2), set('a', 'w', 9, bag)]);
  const { rejected } = await patient.push([exercise('bag', { metric: 'duration' })]);
  expect(rejected).toMatchObject([{ message: expect.stringMatching(/has sets logged/) }]);
  await patient.push([deletion('exercise', 'bag'), set('b', 'w', 12, bag)]);
  expect(await patient.records('exercise')).toMatchObject([
    { archived: true, createdBy: patient.id },
  ]);
  expect(await heaviest(patient)).toBe(12);
  await patient.push([exercise('bag', { isAssisted: true })]);
  expect(await bestsOf(patient)).toMatchObject([{ kind: 'max_reps', value: 5 }]);
});

test("a plan's exercises come down with it, and the patient cannot change them", async () => {
  const patient = await program.addPatient();
  const planWith = exerciseId =>
    savePlan(program.context, patient.id, {
      ...{ name: 'Start', coachId: patient.user.coachId, startDate: '2026-03-02' },
      status: 'active',
      days: [{ weekIndex: 0, dayIndex: 0, title: 'One', items: [{ exerciseId, targetSets: 3 }] }],
    });
  await planWith(BENCH);
  await expect(planWith('unheard-of')).rejects.toThrow(/could not find that exercise/);
  const { rejected } = await patient.push([deletion('exercise', BENCH), exercise('ex-squat')]);
  expect(rejected).toHaveLength(2);
  expect(await patient.records('exercise')).toMatchObject([
    { name: 'Bench Press', archived: false },
  ]);
});

test('after any adds, edits, deletes and back-dating, bests equal a replay of history', async () => {
  const workoutId = fc.constantFrom('w0', 'w1', 'w2');
  const setId = fc.nat(11).map(n => `s${n}`);
  const day = fc.integer({ min: 1, max: 4 });
  const values = fc.record({
    exerciseId: fc.constantFrom(BENCH, BENCH, 'ex-assisted-pull-up', 'ex-running'),
    setIndex: fc.nat(3),
    reps: fc.integer({ min: 1, max: 6 }),
    seconds: fc.constantFrom(600, 900, 1500),
    distanceM: fc.constantFrom(2000, 5000, 5005),
    isWarmup: fc.nat(5).map(n => n === 0),
    isPersonalBest: fc.boolean(),
  });
  const load = fc.constantFrom(null, 95, 100, 100.017, 105);
  const change = fc.oneof(
    { weight: 10, arbitrary: fc.tuple(setId, workoutId, load, values).map(args => set(...args)) },
    { weight: 2, arbitrary: fc.tuple(workoutId, day).map(args => workout(...args)) },
    { weight: 2, arbitrary: setId.map(id => deletion('setLog', id)) },
    { weight: 1, arbitrary: workoutId.map(id => deletion('workoutLog', id)) },
  );
  const pushes = fc.array(fc.array(change, { minLength: 1, maxLength: 5 }), { minLength: 6 });

  await fc.assert(
    fc.asyncProperty(pushes, async batches => {
      const patient = await program.addPatient();
      const phone = new Map();
      for (const batch of [[workout('w0', 1), workout('w1', 2), workout('w2', 3)], ...batches]) {
        for (const { id, data } of (await patient.push(batch)).changes) phone.set(id, data);
        const sets = [...phone.values()]
          .filter(data => data?.workoutLogId)
          .map(data => ({ ...data, startedAt: phone.get(data.workoutLogId).startedAt }));
        const expected = [...groupBy(sets, s => s.exerciseId)].flatMap(([id, history]) => {
          const { state, beaten } = replayBests(catalogueExercise(id), history);
          for (const s of history) expect(s.isPersonalBest).toBe(beaten.has(s.id));
          return standingBests(state).map(best => ({ ...best, exerciseId: id }));
        });
        const lines = bests =>
          bests.map(b => [b.exerciseId, b.kind, b.value, b.setLogId, b.achievedAt].join()).sort();
        expect(lines(await bestsOf(patient))).toEqual(lines(expected));
      }
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('the demo has an active plan and past bests of every kind', async () => {
  const demo = await startProgram({ demo: true, now: '2027-03-01T00:30:00Z' });
  try {
    const { db } = demo.context;
    const { id } = await db
      .selectFrom('personalBests')
      .select('patientId as id')
      .executeTakeFirst();
    const patient = await demo.addDevice({ id });
    const bests = await bestsOf(patient);
    expect(new Set(bests.map(best => best.kind)).size).toBe(5);
    expect(bests.every(best => best.achievedAt < '2027-03-01')).toBe(true);
    expect(await patient.records('plan')).toContainEqual(
      expect.objectContaining({ status: 'active' }),
    );
  } finally {
    await demo.stop();
  }
});
