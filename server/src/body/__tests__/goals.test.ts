import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProgram, type TestProgram } from '../../test-utils';

let program: TestProgram;
// A Wednesday.
beforeAll(async () => void (program = await startProgram({ now: '2026-03-04T09:00:00Z' })));
afterAll(() => program.stop());

const goal = data => ({ type: 'goal', id: 'goal', data: { startDate: '2026-03-02', ...data } });
const LOSE = { type: 'weight', startValue: 100, targetValue: 90, unit: 'kg' };
const weight = (day, value) => ({
  type: 'measurement',
  id: `weight-${day}`,
  data: { metricKey: 'weight_kg', takenAt: `2026-${day}T07:00:00Z`, value },
});
const workout = (day, status = 'completed') => ({
  type: 'workoutLog',
  id: `workout-${day}`,
  data: { startedAt: `2026-${day}T07:00:00Z`, status },
});
const squat = loadKg => ({
  type: 'setLog',
  id: 'set',
  data: { workoutLogId: 'workout-03-03', exerciseId: 'ex-squat', setIndex: 0, reps: 5, loadKg },
});

/** Pushes, then checks that the route and the synced record tell the same story. */
async function after(patient, ...changes) {
  expect((await patient.push(changes)).rejected).toEqual([]);
  const [{ progress, status }] = (await patient.get(`/patients/${patient.id}/goals`)).body.goals;
  expect(await patient.records('goal')).toMatchObject([{ status }]);
  return [progress, status];
}

test('a weight goal follows the latest reading, and a corrected typo undoes its achievement', async () => {
  const patient = await program.addPatient();
  expect(await after(patient, goal({ ...LOSE, status: 'achieved' }))).toEqual([0, 'active']);
  expect(await after(patient, weight('01-01', 85), weight('02-20', 95))).toEqual([50, 'active']);
  expect(await after(patient, weight('03-03', 49))).toEqual([100, 'achieved']);
  expect(await after(patient, weight('03-04', 93))).toEqual([100, 'achieved']);
  expect(await after(patient, weight('03-03', 94))).toEqual([70, 'active']);
  expect(await after(patient, goal({ ...LOSE, status: 'abandoned' }), weight('03-04', 90))).toEqual(
    [100, 'abandoned'],
  );
});

test('achieving a goal leaves its changedAt alone', async () => {
  const patient = await program.addPatient();
  const changedAt = '2026-03-02T08:00:00.000Z';
  await patient.push([{ ...goal(LOSE), changedAt }]);
  const { changes } = await patient.push([weight('03-03', 90)]);
  expect(changes.find(({ type }) => type === 'goal')).toMatchObject({
    changedAt,
    data: { status: 'achieved' },
  });
});

test('a load goal follows the best as sets are corrected and deleted', async () => {
  const patient = await program.addPatient();
  const lift = goal({
    type: 'exercise_load',
    metricKey: 'ex-squat',
    startValue: 100,
    targetValue: 120,
  });
  expect(await after(patient, lift, workout('03-03'), squat(150))).toEqual([100, 'achieved']);
  expect(await after(patient, squat(105))).toEqual([25, 'active']);
  expect(await after(patient, squat(120))).toEqual([100, 'achieved']);
  expect(await after(patient, { ...workout('03-03'), data: null })).toEqual([0, 'active']);
});

test("a weekly goal counts this week's completed workouts", async () => {
  const patient = await program.addPatient();
  const weekly = goal({ type: 'workouts_per_week', startValue: 0, targetValue: 2 });
  expect(
    await after(patient, weekly, workout('03-01'), workout('03-02'), workout('03-03', 'draft')),
  ).toEqual([50, 'active']);
  expect(await after(patient, workout('03-03'))).toEqual([100, 'achieved']);
  expect(await after(patient, { ...workout('03-02'), data: null })).toEqual([50, 'active']);
});

test('only the patient and their coach can read goals and measurements', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const readers = [patient, coach, await program.addPatient(coach), await program.addCoach()];
  for (const route of ['goals', 'measurements/steps']) {
    const replies = await Promise.all(
      readers.map(reader => reader.get(`/patients/${patient.id}/${route}`)),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  }
});
