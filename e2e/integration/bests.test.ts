import { catalogueExercise, replayBests, standingBests } from '@coachfit/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { selectExerciseHistory } from '../../app/src/store/training/exerciseHistory';
import { startProgram } from '../../server/src/test-utils';
import { startPhone } from './startPhone';

let program;
beforeAll(async () => {
  program = await startProgram();
});
afterAll(() => program.stop());

const EXERCISES = ['ex-bench-press', 'ex-running'];
const WORKOUTS = ['w0', 'w1', 'w2'];

const workout = (id, month) => ({
  type: 'workoutLog',
  id,
  data: { startedAt: `2026-0${month}-10T09:00:00.000Z`, status: 'completed' },
});
const set = (id, data) => ({ type: 'setLog', id, data });

function replayed(phone, exerciseId) {
  const starts = new Map(phone.records('workoutLog').map(log => [log.id, log.startedAt]));
  const sets = phone
    .records('setLog')
    .filter(log => log.exerciseId === exerciseId && starts.has(log.workoutLogId))
    .map(log => ({ ...log, startedAt: starts.get(log.workoutLogId) }));
  return replayBests(catalogueExercise(exerciseId), sets);
}

test("after any edits, on or off line, the phone's bests and the server's equal a replay", async () => {
  const values = fc.record({
    workoutLogId: fc.constantFrom(...WORKOUTS),
    exerciseId: fc.constantFrom(...EXERCISES),
    loggedAt: fc.constantFrom('2026-01-10T09:00:00Z', '2026-02-10T09:00:00Z'),
    loadKg: fc.constantFrom(null, 95, 100, 100.017, 105),
    reps: fc.integer({ min: 1, max: 6 }),
    distanceM: fc.constantFrom(2000, 5000, 5005),
    seconds: fc.constantFrom(600, 900, 1500),
    isWarmup: fc.nat(5).map(n => n === 0),
  });
  const step = fc.record({
    kind: fc.constantFrom(...'add add add add edit delete redate discard sync restart'.split(' ')),
    pick: fc.nat(20),
    values,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async steps => {
      const patient = await program.addPatient();
      const phone = await startPhone(program, patient);
      await phone.sync();
      await phone.save(...WORKOUTS.map((id, at) => workout(id, at + 1)));

      for (const [setIndex, { kind, pick, values: data }] of steps.entries()) {
        const sets = phone.records('setLog');
        const { id = 'none' } = sets[pick % sets.length] ?? {};
        if (kind === 'add') await phone.save(set(`s${setIndex}`, { ...data, setIndex }));
        if (kind === 'edit') await phone.save(set(id, { ...data, setIndex: pick }));
        if (kind === 'delete') await phone.save(set(id, null));
        if (kind === 'redate') await phone.save(workout(data.workoutLogId, 1 + (pick % 4)));
        if (kind === 'discard' && pick < 7) {
          await phone.save({ type: 'workoutLog', id: data.workoutLogId, data: null });
        }
        if (kind === 'sync') await phone.sync();
        if (kind === 'restart') {
          await phone.restart();
          phone.select(selectExerciseHistory, data.exerciseId);
          await phone.store.runtime.account.ownReplica.loadHistory();
        }
        for (const exerciseId of EXERCISES) {
          const { state, beaten } = phone.select(selectExerciseHistory, exerciseId);
          expect({ state, beaten }).toEqual(replayed(phone, exerciseId));
        }
      }

      await phone.sync();
      const onPhone = EXERCISES.map(id => phone.select(selectExerciseHistory, id));
      const line = best => [best.kind, best.value, best.setLogId, best.achievedAt].join();
      const { bests } = (await patient.get(`/patients/${patient.id}/bests`)).body;
      expect(bests.map(line).sort()).toEqual(
        onPhone.flatMap(({ state }) => standingBests(state).map(line)).sort(),
      );
      for (const log of await patient.records('setLog')) {
        expect(log.isPersonalBest).toBe(onPhone.some(({ beaten }) => beaten.has(log.id)));
      }
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('a new set leaves other exercises and earlier verdicts untouched', async () => {
  const phone = await startPhone(program, await program.addPatient());
  const lift = (setIndex, exerciseId, loadKg) =>
    set(`s${setIndex}`, { workoutLogId: 'w', setIndex, exerciseId, loadKg, reps: 5 });
  const histories = () =>
    ['ex-squat', 'ex-deadlift'].map(id => phone.select(selectExerciseHistory, id));
  await phone.save(workout('w', 1), lift(0, 'ex-deadlift', 90), lift(1, 'ex-squat', 60));
  await phone.save(lift(2, 'ex-squat', 65));
  const [squat, deadlift] = histories();

  await phone.save(workout('x', 2), lift(3, 'ex-squat', 70));
  const [squatNow, deadliftNow] = histories();
  expect(deadliftNow).toBe(deadlift);
  expect(squatNow.beaten.get('s2')).toBe(squat.beaten.get('s2'));
  expect([...squatNow.beaten.keys()]).toEqual(['s2', 's3']);
});
