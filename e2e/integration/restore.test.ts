import { DAY_MS } from '@coachfit/core';
import { expect, onTestFinished, test } from 'vitest';
import { createBackup } from '../../server/src/backup/createBackup';
import { restoreBackup } from '../../server/src/backup/restoreBackup';
import { writeRecords } from '../../server/src/sync/writer';
import { startProgram } from '../../server/src/test-utils';
import { startPhone } from './startPhone';

const workout = (id, day) => ({
  type: 'workoutLog',
  id,
  data: { startedAt: `2026-01-0${day}T09:00:00.000Z`, status: 'completed' },
});
const set = (id, workoutLogId, loadKg, exerciseId = 'ex-squat') => ({
  type: 'setLog',
  id,
  data: { workoutLogId, exerciseId, loadKg, reps: 5, setIndex: Number(id.slice(1)) },
});
const byId = records => records.sort((a, b) => (a.id < b.id ? -1 : 1));

async function start() {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const restore = path =>
    program.restart(() => restoreBackup(program.env, path, { replace: true }));
  return { program, coach, patient, restore, phone: await startPhone(program, patient) };
}

test('after a restore, phones send back additions, edits, deletions and what was unsent', async () => {
  const { program, patient, phone, restore } = await start();
  await phone.save(workout('old', 1), workout('discarded', 2));
  await phone.save(set('s1', 'old', 60), set('s2', 'old', 200), set('s3', 'old', 65));
  await phone.save(set('s4', 'discarded', 150));
  await phone.sync();
  const stale = await startPhone(program, patient);
  await stale.sync();
  const path = await createBackup(program.context);

  // A day on, each phone's tokens have moved past the backup's.
  program.clock.advance(DAY_MS);
  const tablet = await startPhone(program, patient);
  await phone.save({ type: 'setLog', id: 's2', data: null }, set('s3', 'old', 55));
  await phone.save({ type: 'workoutLog', id: 'discarded', data: null });
  await phone.save(workout('new', 3), set('s5', 'new', 70));
  await phone.sync();
  await tablet.sync();
  await tablet.save(set('s6', 'new', 62));
  await tablet.sync();
  // Unsent, and its workout is not in the backup.
  await phone.save(set('s7', 'new', 80));

  await restore(path);
  program.clock.advance(DAY_MS);
  phone.signal = 'repliesLost';
  await phone.sync();
  phone.signal = 'good';
  const phones = [stale, phone, tablet];
  for (const each of [...phones, ...phones]) expect(await each.sync()).toBe(true);

  const sets = byId(await patient.records('setLog'));
  expect(sets.map(log => [log.id, log.loadKg, log.isPersonalBest])).toEqual([
    ['s1', 60, false],
    ['s3', 55, false],
    ['s5', 70, true],
    ['s6', 62, false],
    ['s7', 80, true],
  ]);
  const { bests } = (await patient.get(`/patients/${patient.id}/bests`)).body;
  expect(bests.find(best => best.kind === 'max_load')).toMatchObject({ value: 80, setLogId: 's7' });
  for (const each of phones) {
    expect(each.records('setLog')).toEqual(sets);
    expect(each.records('workoutLog').map(({ id }) => id)).toEqual(['new', 'old']);
    expect(each.store.runtime.account.ownReplica.progress.refused).toEqual([]);
    expect(each.unexpectedErrors).toEqual([]);
  }
});

test("sets keep a coach's exercise that the backup lacks, and one it has stays the coach's", async () => {
  const { program, coach, patient, phone, restore } = await start();
  const prescribe = id =>
    writeRecords(program.context, patient.id, [
      { type: 'exercise', id, data: { name: id, metric: 'weight_reps', createdBy: coach.id } },
    ]);
  await prescribe('earlier');
  const path = await createBackup(program.context);
  await prescribe('later');
  await phone.sync();
  await phone.save(workout('w', 1), set('s1', 'w', 10, 'earlier'), set('s2', 'w', 10, 'later'));
  await phone.sync();

  await restore(path);
  await phone.sync();
  expect(await patient.records('setLog')).toHaveLength(2);
  expect(phone.records('exercise').map(({ createdBy }) => createdBy)).toEqual([
    coach.id,
    patient.id,
  ]);
  expect(phone.store.runtime.account.ownReplica.progress.refused).toEqual([]);
});
