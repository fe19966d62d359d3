import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeRecords } from '../../sync/writer';
import { startProgram, type TestProgram } from '../../test-utils';

let program: TestProgram;
beforeAll(async () => void (program = await startProgram({ now: '2026-03-03T09:00:00Z' })));
afterAll(() => program.stop());

const reading = (id, source, more = {}) => ({
  type: 'measurement' as const,
  id,
  data: {
    takenAt: '2026-03-02T02:00:00Z',
    metricKey: 'weight_kg' as const,
    value: 80,
    source,
    ...more,
  },
});

test("a patient can neither forge nor overwrite a provider's reading, but may delete it", async () => {
  const patient = await program.addPatient();
  await writeRecords(program.context, patient.id, [reading('scale', 'withings')]);
  program.clock.advance(1000);

  const reply = await patient.push([reading('forged', 'fitbit'), reading('scale', 'manual')]);
  expect(reply.rejected.map(({ id }) => id)).toEqual(['forged', 'scale']);
  expect(await patient.records('measurement')).toMatchObject([{ id: 'scale', source: 'withings' }]);

  await patient.push([{ type: 'measurement', id: 'scale', data: null }]);
  expect(await patient.records('measurement')).toEqual([]);
});

test("a reading takes its day from the patient's zone, and cannot claim a coach took it", async () => {
  const patient = await program.addPatient(undefined, { timeZone: 'America/Chicago' });
  await patient.push([reading('own', 'manual', { recordedBy: patient.user.coachId })]);
  expect(await patient.records('measurement')).toMatchObject([
    { date: '2026-03-01', recordedBy: null },
  ]);
});

const steps = (id, value, changedAt?) => ({
  ...reading(id, 'health_store', { metricKey: 'steps', value, externalId: 'steps-2026-03-02' }),
  ...(changedAt && { changedAt }),
});
const pointsOf = async (patient, metric) =>
  (await patient.get(`/patients/${patient.id}/measurements/${metric}`)).body.points;

test('a manual 80.0 counts over 80.2 from the health store, and both are kept', async () => {
  const patient = await program.addPatient();
  await patient.push([
    reading('typed', 'manual'),
    reading('synced', 'health_store', { value: 80.2, takenAt: '2026-03-02T20:00:00Z' }),
    reading('earlier', 'health_store', { value: 81, date: '2026-03-01' }),
  ]);
  expect(await pointsOf(patient, 'weight_kg')).toEqual([
    { date: '2026-03-01', value: 81, source: 'health_store' },
    { date: '2026-03-02', value: 80, source: 'manual' },
  ]);
  expect(await patient.records('measurement')).toHaveLength(3);
});

test('one bad reading among a hundred is refused alone', async () => {
  const patient = await program.addPatient();
  const { rejected } = await patient.push(
    Array.from({ length: 100 }, (_, n) =>
      reading(`r${n}`, 'health_store', { externalId: `e${n}`, value: n === 50 ? 500 : 80 }),
    ),
  );
  expect(rejected).toEqual([
    { type: 'measurement', id: 'r50', message: 'Enter a weight between 20 and 400 kg.' },
  ]);
  expect(await patient.records('measurement')).toHaveLength(99);
});

test('a repeat under another id corrects the one row, unless it is older', async () => {
  const patient = await program.addPatient();
  await patient.push([steps('first', 17_089, '2026-03-02T10:00:00Z')]);
  const reply = await patient.push([steps('second', 8003, '2026-03-02T12:00:00Z')]);
  expect(reply.rejected).toEqual([]);
  expect(reply.changes).toContainEqual(expect.objectContaining({ id: 'second', data: null }));

  await patient.push([steps('late', 4000, '2026-03-02T11:00:00Z')]);
  expect(await patient.records('measurement')).toMatchObject([{ id: 'first', value: 8003 }]);
  await patient.push([steps('second', 9000, '2026-03-02T13:00:00Z')]);
  expect(await patient.records('measurement')).toMatchObject([{ id: 'first', value: 9000 }]);
});

test('repeats within one push make one row, and another source or patient its own', async () => {
  const [patient, other] = [await program.addPatient(), await program.addPatient()];
  await other.push([steps('a', 1)]);
  await patient.push([
    steps('a', 100, '2026-03-02T10:00:00Z'),
    steps('b', 200, '2026-03-02T11:00:00Z'),
  ]);
  for (const [id, value] of [
    ['f1', 150],
    ['f2', 160],
  ]) {
    await writeRecords(program.context, patient.id, [
      reading(id, 'fitbit', { ...steps(id, value).data, source: 'fitbit' }),
    ]);
  }
  expect(await patient.records('measurement')).toMatchObject([
    { id: 'a', value: 200 },
    { id: 'f1', value: 160 },
  ]);
  expect(await pointsOf(patient, 'steps')).toMatchObject([{ value: 200 }]);
});

test('a device reading that the patient deleted stays deleted, whoever sends it again', async () => {
  const patient = await program.addPatient();
  const scale = id => reading(id, 'withings', { externalId: 'w1' });
  await writeRecords(program.context, patient.id, [scale('scale')]);
  await patient.push([steps('watch', 100)]);
  program.clock.advance(1000);
  await patient.push(
    ['scale', 'watch', 'unsent'].map(id => ({ type: 'measurement', id, data: null })),
  );

  program.clock.advance(1000);
  await writeRecords(program.context, patient.id, [scale('scale'), scale('again')]);
  const unsent = reading('unsent', 'health_store', { externalId: 'h1' });
  const { rejected } = await patient.push([steps('watch', 200), steps('other-phone', 200), unsent]);
  expect(rejected).toEqual([]);
  expect(await patient.records('measurement')).toEqual([]);
});

test('a reading that the provider took back may return, and a typed one may be restored', async () => {
  const patient = await program.addPatient();
  const scale = reading('scale', 'withings', { externalId: 'w1' });
  for (const write of [scale, { ...scale, data: null }, scale]) {
    await writeRecords(program.context, patient.id, [write]);
  }
  const typed = reading('typed', 'manual');
  for (const change of [typed, { ...typed, data: null }, typed]) await patient.push([change]);
  expect(await patient.records('measurement')).toHaveLength(2);
});

test('a health store reading that was edited into a manual one is not overwritten', async () => {
  const patient = await program.addPatient();
  const synced = reading('watch', 'health_store', { externalId: 'h1' });
  for (const change of [synced, reading('watch', 'manual', { value: 79 }), synced]) {
    await patient.push([change]);
  }
  expect(await patient.records('measurement')).toMatchObject([{ source: 'manual', value: 79 }]);
});

test("a coach records, corrects and deletes their own readings, but not the patient's", async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await patient.push([reading('own', 'manual')]);
  const url = `/patients/${patient.id}/readings`;
  const record = (who, id, value) =>
    who.post(url, { readings: [{ id, ...reading(id, 'fitbit', { value }).data }] });

  expect((await record(coach, 'visit', 500)).body.message).toBe(
    'Enter a weight between 20 and 400 kg.',
  );
  for (const value of [88, 78, 78]) expect((await record(coach, 'visit', value)).status).toBe(204);
  expect(await patient.records('measurement')).toMatchObject([
    { id: 'own' },
    { id: 'visit', value: 78, source: 'manual', recordedBy: coach.id },
  ]);

  expect((await record(coach, 'own', 70)).status).toBe(403);
  expect((await coach.delete(`${url}/own`)).status).toBe(403);
  expect((await record(patient, 'self', 70)).status).toBe(403);
  expect((await record(await program.addCoach(), 'stranger', 70)).status).toBe(404);
  await coach.delete(`${url}/visit`);
  expect(await patient.records('measurement')).toMatchObject([{ id: 'own', value: 80 }]);
});
