import { HOUR_MS } from '@coachfit/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startProgram } from '../../test-utils';
import { savePlan } from '../../training/savePlan';

const NOW = '2026-03-02T09:00:00.000Z';
const WALK = { kind: 'activity', title: 'Walk', startsAt: '2026-03-02T10:00:00Z', durationMin: 60 };
const CHECK_IN = { ...WALK, kind: 'appointment', title: 'Check-in' };

let program, coach, patient, workout;
beforeAll(async () => void (program = await startProgram({ now: NOW })));
afterAll(() => program.stop());
beforeEach(async () => {
  program.clock.set(NOW);
  coach = await program.addCoach();
  patient = await program.addPatient(coach, { reminderMin: 60 });
  const { days } = await savePlan(program.context, patient.id, {
    name: 'Plan',
    coachId: coach.id,
    startDate: '2026-03-02',
    status: 'active',
    days: [{ weekIndex: 0, dayIndex: 0, title: 'Legs', items: [] }],
  });
  workout = { ...WALK, kind: 'workout', title: 'Legs', planDayId: days[0].id };
});

const address = id => `/patients/${patient.id}/scheduled-items/${id}`;
const plan = (member, id, body) => member.put(address(id), body);
const mark = (member, id, status) => member.put(`${address(id)}/status`, { status });
const statuses = async () =>
  Object.fromEntries((await patient.records('scheduledItem')).map(item => [item.id, item.status]));
const log = (id, status, scheduledItemId = 'legs') =>
  patient.push([
    { type: 'workoutLog', id, data: status && { status, scheduledItemId, startedAt: NOW } },
  ]);

async function afterHours(hours) {
  program.clock.advance(hours * HOUR_MS);
  await program.runJob('markMissedItems');
  patient = await program.addDevice(patient);
}

describe('scheduling', () => {
  it('makes one item however often it is sent, with the patient’s lead time', async () => {
    await Promise.all([plan(coach, 'visit', CHECK_IN), plan(coach, 'visit', CHECK_IN)]);
    expect(await patient.records('scheduledItem')).toMatchObject([
      { id: 'visit', status: 'scheduled', reminderMin: 60, startsAt: '2026-03-02T10:00:00.000Z' },
    ]);
  });

  it('moves an item, keeping its lead time', async () => {
    await plan(patient, 'walk', { ...WALK, reminderMin: 0 });
    const moved = await plan(patient, 'walk', { ...WALK, startsAt: '2026-03-03T08:00:00+01:00' });
    expect(moved.body).toMatchObject({ startsAt: '2026-03-03T07:00:00.000Z', reminderMin: 0 });
  });

  it('keeps a cancelled item cancelled through a late retry, until it is put back', async () => {
    await plan(patient, 'walk', WALK);
    await mark(patient, 'walk', 'cancelled');
    expect((await plan(patient, 'walk', WALK)).body.status).toBe('cancelled');
    const moved = await plan(patient, 'walk', { ...WALK, startsAt: '2026-03-04T10:00:00Z' });
    expect(moved.body.message).toBe('This is already cancelled, so it cannot be moved.');
    expect((await mark(patient, 'walk', 'scheduled')).body.status).toBe('scheduled');
  });

  it.each([
    [{ startsAt: '2026-03-02T08:00:00Z' }, /has passed/],
    [{ startsAt: '2062-03-02T08:00:00Z' }, /two years/],
    [{ title: ' ' }, /name of 1 to 80/],
    [{ durationMin: 0 }, /length of 1 to/],
    [{ reminderMin: 20 }, /reminder times/],
    [{ kind: 'workout' }, /needs a day of a plan/],
    [{ kind: 'workout', planDayId: 'unknown' }, /no longer in your plan/],
  ])('refuses %j', async (wrong, message) => {
    const { status, body } = await plan(patient, 'walk', { ...WALK, ...wrong });
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
    expect(await statuses()).toEqual({});
  });

  it('leaves appointments to the coach, and the rest to the patient', async () => {
    await plan(coach, 'visit', CHECK_IN);
    await plan(patient, 'walk', WALK);
    const replies = [
      await plan(patient, 'other', CHECK_IN),
      await plan(patient, 'visit', WALK),
      await mark(patient, 'visit', 'cancelled'),
      await plan(coach, 'other', workout),
      await mark(coach, 'walk', 'done'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
    expect(await statuses()).toEqual({ visit: 'scheduled', walk: 'scheduled' });
  });

  it('shows no such patient to another coach or patient', async () => {
    await plan(coach, 'visit', CHECK_IN);
    for (const other of [await program.addCoach(), await program.addPatient(coach)]) {
      expect((await plan(other, 'visit', CHECK_IN)).status).toBe(404);
      expect((await mark(other, 'visit', 'cancelled')).status).toBe(404);
    }
  });
});

describe('status', () => {
  it('becomes missed a day after the end, and can still be moved or marked done', async () => {
    for (const id of ['moved', 'late', 'done', 'cancelled']) await plan(patient, id, WALK);
    await mark(patient, 'done', 'done');
    await mark(patient, 'cancelled', 'cancelled');
    const settled = { done: 'done', cancelled: 'cancelled' };
    await afterHours(25.99);
    expect(await statuses()).toEqual({ ...settled, moved: 'scheduled', late: 'scheduled' });
    await afterHours(0.02);
    expect(await statuses()).toEqual({ ...settled, moved: 'missed', late: 'missed' });

    await plan(patient, 'moved', { ...WALK, startsAt: '2026-03-05T10:00:00Z' });
    await mark(patient, 'late', 'done');
    expect(await statuses()).toEqual({ ...settled, moved: 'scheduled', late: 'done' });
  });

  it('is done while any linked workout is completed', async () => {
    await plan(patient, 'legs', workout);
    expect((await mark(patient, 'legs', 'done')).status).toBe(400);
    const seen = [];
    const steps = [
      ['first', 'draft'],
      ['first', 'completed'],
      ['second', 'completed'],
      ['first', null],
      ['second', null],
    ];
    for (const step of steps) {
      await log(...step);
      seen.push((await statuses()).legs);
    }
    expect(seen).toEqual(['scheduled', 'done', 'done', 'done', 'scheduled']);
  });

  it('is done by a workout that syncs late, and missed again if that is deleted', async () => {
    await plan(patient, 'legs', workout);
    await afterHours(72);
    await log('first', 'completed');
    expect(await statuses()).toEqual({ legs: 'done' });
    await log('first', null);
    expect(await statuses()).toEqual({ legs: 'missed' });
  });

  it('saves a workout whose item is unknown or cancelled', async () => {
    await plan(patient, 'legs', workout);
    await mark(patient, 'legs', 'cancelled');
    await log('first', 'completed');
    await log('second', 'completed', 'unknown');
    expect(await patient.records('workoutLog')).toHaveLength(2);
    expect(await statuses()).toEqual({ legs: 'cancelled' });
  });
});

it('keeps one push token for each signed-in device', async () => {
  const stored = () =>
    program.context.db.selectFrom('pushTokens').select(['token', 'userId']).execute();
  const register = (member, token) => member.put('/push-token', { token, platform: 'ios' });

  expect((await register(patient, 'old')).status).toBe(204);
  await patient.put('/push-token', { token: 'new' });
  expect(await stored()).toEqual([{ token: 'new', userId: patient.id }]);
  expect((await register(patient, '')).status).toBe(400);

  await register(coach, 'new');
  expect(await stored()).toEqual([{ token: 'new', userId: coach.id }]);
  await program.stranger.post('/auth/sign-out', { refreshToken: coach.tokens.refreshToken });
  expect(await stored()).toEqual([]);
});
