import { HOUR_MS } from '@coachfit/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { selectRefusedEdits, selectUnsentCount } from '../../app/src/store/records/selectors';
import { signOut } from '../../app/src/store/session/lifecycle';
import { openClient } from '../../app/src/store/session/profile';
import { selectUser } from '../../app/src/store/session/selectors';
import { selectIsOffline, selectSyncProblem } from '../../app/src/store/sync/connectionSlice';
import { startProgram } from '../../server/src/test-utils';
import { startPhone } from './startPhone';

let program;
beforeAll(async () => {
  program = await startProgram({ now: '2027-01-06T12:00:00Z' });
});
afterAll(() => program.stop());

const soup = (id, more = {}) => ({
  type: 'foodEntry',
  id,
  data: { date: '2027-01-06', meal: 'lunch', name: id, amount: 1, unit: 'g', kcal: 9, ...more },
});
const names = records => records.map(record => record.name).sort();

test('calls that meet an expired token share one refresh', async () => {
  const phone = await startPhone(program, await program.addPatient());
  program.clock.advance(HOUR_MS);
  const { api } = phone.store.runtime;
  const replies = await Promise.all([1, 2, 3].map(() => api.request({ url: '/me' })));
  expect(replies).toHaveLength(3);
  expect(phone.requests.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test('no signal never signs anyone out', async () => {
  const phone = await startPhone(program, await program.addPatient());
  program.clock.advance(HOUR_MS);
  phone.signal = 'none';
  expect(await phone.sync()).toBe(false);
  expect(phone.select(selectIsOffline)).toBe(true);

  phone.signal = 'good';
  expect(await phone.sync()).toBe(true);
  expect(phone.select(selectIsOffline)).toBe(false);
});

test('after a refused refresh, unsent records wait for their owner and nobody else', async () => {
  const [patient, other] = [await program.addPatient(), await program.addPatient()];
  const phone = await startPhone(program, patient);
  await phone.save(soup('synced'));
  await phone.sync();
  await phone.save(soup('unsent'));
  await program.stranger.post('/auth/sign-out', await phone.device.vault.read());
  await phone.sync();
  await vi.waitFor(() => expect(phone.select(selectUser)).toBeNull());

  await phone.signIn(other);
  await phone.sync();
  expect(phone.records('foodEntry')).toEqual([]);
  expect(await other.records('foodEntry')).toEqual([]);
  await phone.store.dispatch(signOut('asked'));

  await phone.signIn(patient);
  await phone.sync();
  expect(names(phone.records('foodEntry'))).toEqual(['synced', 'unsent']);
  expect(names(await patient.records('foodEntry'))).toEqual(['synced', 'unsent']);
  expect(phone.unexpectedErrors).toEqual([]);
});

test("a refused edit returns to the server's version and keeps what was typed", async () => {
  const patient = await program.addPatient();
  const reading = { takenAt: '2027-01-06T07:00:00Z', metricKey: 'weight_kg', value: 80 };
  const weight = data => ({ type: 'measurement', id: 'w', data: { ...reading, ...data } });
  const phone = await startPhone(program, patient);
  await phone.save(weight());
  await phone.sync();

  await phone.save(weight({ value: 81, source: 'fitbit' }), soup('fine'));
  await phone.sync();
  await phone.restart();
  expect(phone.records('measurement')).toMatchObject([{ value: 80 }]);
  expect(names(await patient.records('foodEntry'))).toEqual(['fine']);
  expect(phone.select(selectRefusedEdits)).toMatchObject([
    { id: 'w', message: expect.any(String), typed: { value: 81 } },
  ]);

  await phone.save(weight({ value: 81 }));
  await phone.sync();
  expect(phone.select(selectRefusedEdits)).toEqual([]);
  expect(await patient.records('measurement')).toMatchObject([{ value: 81 }]);
});

test('an outbox larger than one request reaches a second device whole', async () => {
  const patient = await program.addPatient();
  const [first, second] = [await startPhone(program, patient), await startPhone(program, patient)];
  await first.save(...Array.from({ length: 2300 }, (_, index) => soup(`soup-${index}`)));
  await first.sync();
  await second.sync();
  expect(first.select(selectUnsentCount)).toBe(0);
  expect(second.records('foodEntry')).toHaveLength(2300);
});

test('a pull that cannot be stored is shown, and is made again later', async () => {
  const patient = await program.addPatient();
  const phone = await startPhone(program, patient);
  await patient.push([soup('elsewhere')]);
  phone.device.diskFull = true;
  expect(await phone.sync()).toBe(false);
  expect(phone.select(selectSyncProblem)).toMatch(/could not be saved on your phone/);

  phone.device.diskFull = false;
  await phone.sync();
  expect(names(phone.records('foodEntry'))).toEqual(['elsewhere']);
  expect(phone.select(selectSyncProblem)).toBeNull();
});

test('a coach reads an opened client offline, and keeps nothing after signing out', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await patient.push([soup('client-soup')]);
  const phone = await startPhone(program, coach);
  await phone.store.dispatch(openClient(patient.user));

  phone.signal = 'none';
  await phone.restart();
  await phone.store.dispatch(openClient(patient.user));
  expect(names(phone.records('foodEntry'))).toEqual(['client-soup']);

  await phone.store.dispatch(signOut('asked'));
  expect([...phone.device.items.values()].join()).not.toContain('client-soup');
});
