import { afterAll, beforeEach, expect, test } from 'vitest';
import { startProgram, uploadedKey } from '../test-utils';
import { sendRaw } from './clinic';

// A client that is not our app: it sends only the required fields, and none that we add.

const NOW = '2026-03-04T12:00:00.000Z';
const program = await startProgram({ now: NOW });
afterAll(() => program.stop());
const coach = await program.addCoach();
let patient;
beforeEach(async () => {
  patient = await program.addPatient(coach);
});

const read = async path => (await coach.get(`/patients/${patient.id}/${path}`)).body;
const weight = (id, value, more = {}) => ({
  type: 'measurement',
  id,
  data: { takenAt: NOW, metricKey: 'weight_kg', value, source: 'manual', ...more },
});
const workout = { type: 'workoutLog', id: 'w', data: { startedAt: NOW, status: 'completed' } };

test('the server fills in owners and derived fields, whatever was sent for them', async () => {
  const set = (setIndex, loadKg, isPersonalBest) => ({
    type: 'setLog',
    id: `s${setIndex}`,
    data: { workoutLogId: 'w', exerciseId: 'press', setIndex, reps: 5, loadKg, isPersonalBest },
  });
  const exercise = { name: 'Press', metric: 'weight_reps', createdBy: '', patientId: coach.id };
  const changes = [
    set(1, 105, null),
    set(0, 100, true),
    workout,
    { type: 'exercise', id: 'press', data: exercise },
  ];
  const reply = await patient.post('/sync', {
    cursor: null,
    deviceId: 'Sam’s phone',
    changes: changes.map(change => ({ ...change, changedAt: NOW })),
  });

  expect(reply.body.rejected).toEqual([]);
  expect(await patient.records('exercise')).toMatchObject([
    { createdBy: patient.id, patientId: patient.id },
  ]);
  expect((await patient.records('setLog')).filter(each => each.isPersonalBest)).toMatchObject([
    { id: 's1' },
  ]);
  expect((await read('bests')).bests).toMatchObject([
    { kind: 'est_1rm', value: 122.5 },
    { kind: 'max_load', value: 105 },
  ]);
});

test('an edit after a journey leaves a record on its day', async () => {
  await patient.push([weight('m', 80), workout]);
  await patient.patch('/me', { timeZone: 'Pacific/Auckland' });
  await patient.push([weight('m', 81), workout, weight('later', 82)]);
  expect((await read('measurements/weight_kg')).points).toEqual([
    { date: '2026-03-04', value: 81, source: 'manual' },
    { date: '2026-03-05', value: 82, source: 'manual' },
  ]);
  expect(await patient.records('workoutLog')).toMatchObject([{ date: '2026-03-04' }]);
});

test('a request may name JSON as its type and have no body', async () => {
  const request = { token: patient.tokens.accessToken, type: 'application/json' };
  const url = `${program.url}/devices/health_store/link`;
  expect((await sendRaw(url, { ...request, method: 'POST' })).status).toBe(200);
  expect((await sendRaw(url, { ...request, method: 'DELETE' })).status).toBe(204);
});

test('a name cut in the middle of an emoji does not break the client list', async () => {
  await patient.patch('/me', { displayName: `${'a'.repeat(79)}\ud83d` });
  const { clients } = (await coach.get('/clients')).body;
  expect(clients.find(({ id }) => id === patient.id).displayName).toBe(`${'a'.repeat(79)}\ufffd`);
});

test('sending a post again corrects it and frees its photo, until it has been reported', async () => {
  const imageKey = await uploadedKey(patient);
  const send = async post => (await patient.post('/posts', { clientId: 'one', ...post })).body;
  const { id } = await send({ body: 'First', imageKey });
  expect(await send({ body: 'Second' })).toMatchObject({ id, body: 'Second', imageKey: null });
  await program.runJob('sweepImages');
  expect((await patient.get(`/media/${imageKey}`)).status).toBe(404);

  await coach.post(`/posts/${id}/reports`, { reason: 'Unkind' });
  expect(await send({ body: 'Third' })).toMatchObject({ id, body: 'Second' });
});
