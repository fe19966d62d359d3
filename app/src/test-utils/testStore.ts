import { RECORD_KINDS } from '@coachfit/core';
import { AxiosError } from 'axios';
import { createStore } from '../store/createStore';
import { resumeSession } from '../store/session/lifecycle';
import { createMemoryDevice } from './memoryDevice';

export const TEST_PATIENT = {
  id: 'patient-1',
  role: 'patient',
  email: 'patient@example.com',
  displayName: 'Test Patient',
  coachId: 'coach-1',
  coachName: 'Test Coach',
  createdAt: '2026-01-01T00:00:00.000Z',
  unitSystem: 'metric',
  birthYear: 1970,
  heightCm: 170,
  timeZone: 'UTC',
  onboarded: true,
  reminderMin: 30,
  notifyWorkouts: true,
  notifyActivities: true,
  notifyAppointments: true,
  notifyMessages: true,
};

/** A phone with no signal. Anything that needs a server is tested against the real one, in e2e/. */
const noSignal = config => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

/**
 * The real store on an in-memory phone, signed in and caught up. `records` are as if pulled
 * earlier: `[{type, id, data}]`. Pass the `device` of an earlier store to restart the app.
 */
export async function createTestStore({ user = {}, records = [], device, watchers = [] } = {}) {
  const member = { ...TEST_PATIENT, ...user };
  const phone = device ?? createMemoryDevice({ member: JSON.stringify(member) });
  if (!device) await phone.vault.write({ accessToken: 'access', refreshToken: 'refresh' });
  const errors = [];
  const store = createStore({
    baseUrl: 'http://127.0.0.1',
    storage: phone.storage,
    vault: phone.vault,
    adapter: noSignal,
    watchers,
    now: () => Date.now(),
    reportError: error => errors.push(error),
  });
  await store.dispatch(resumeSession());

  /** Stores records as a pull from the server would. */
  const receive = pulled =>
    store.runtime.account.ownReplica.commit(() => ({
      progress: { caughtUp: true },
      updates: pulled.map(({ type, id, data }) => ({
        type,
        id,
        stored: {
          id,
          changedAt: member.createdAt,
          value: data && { ...RECORD_KINDS[type].schema.parse(data), id, patientId: member.id },
        },
      })),
    }));
  if (!device && member.role === 'patient') await receive(records);
  return Object.assign(store, { device: phone, errors, receive });
}
