import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { writeRecords } from '../../sync/writer';
import { startProgram } from '../../test-utils';

let program;
beforeAll(async () => {
  program = await startProgram({ now: '2026-03-30T12:00:00.000Z' });
});
afterAll(() => program.stop());

const clientsOf = async coach => (await coach.get('/clients')).body.clients;
const invite = (coach, email, displayName = 'Sam') =>
  coach.post('/clients', { email, displayName });

const workout = (date, loadKg, more?) => [
  {
    type: 'workoutLog',
    id: date,
    data: { startedAt: `${date}T09:00:00Z`, status: 'completed', ...more },
  },
  {
    type: 'setLog',
    id: date,
    data: { workoutLogId: date, exerciseId: 'ex-squat', setIndex: 0, loadKg, reps: 5 },
  },
];
const meal = date => ({
  type: 'foodEntry',
  id: date,
  data: { date, meal: 'lunch', name: 'Soup', amount: 1, unit: 'bowl', kcal: 200 },
});
const weighIn = (date, source) => ({
  type: 'measurement',
  id: date,
  data: {
    date,
    takenAt: `${date}T07:00:00Z`,
    metricKey: 'weight_kg',
    value: 80,
    source,
    externalId: date,
  },
});

test('the list shows last activity, recent bests and recent pain, and follows deletions', async () => {
  const coach = await program.addCoach();
  const zoe = await program.addPatient(coach, { displayName: 'Zoe' });
  await program.addPatient(coach, { displayName: 'émile' });
  await program.addPatient();
  await zoe.push([
    ...workout('2026-01-05', 50, { hadPain: true, painNote: 'Long ago' }),
    ...workout('2026-03-01', 55),
    ...workout('2026-03-20', 60, { hadPain: true, painNote: 'Left knee' }),
    ...workout('2026-03-24', 65),
    ...workout('2026-03-26', 65),
  ]);
  expect(await clientsOf(coach)).toMatchObject([
    { displayName: 'émile', lastActivity: null, recentBests: 0, pain: null },
    {
      displayName: 'Zoe',
      lastActivity: { kind: 'workout', date: '2026-03-26' },
      recentBests: 2,
      pain: { date: '2026-03-20', note: 'Left knee' },
    },
  ]);

  await zoe.push([{ type: 'workoutLog', id: '2026-03-20', data: null }]);
  expect((await clientsOf(coach))[1]).toMatchObject({ recentBests: 1, pain: null });
});

test('only what a patient logged themselves, up to today, is activity', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const activity = async () => (await clientsOf(coach))[0].lastActivity;

  await patient.push([meal('2026-03-10'), meal('2026-04-05')]);
  await writeRecords(program.context, patient.id, [weighIn('2026-03-29', 'withings')]);
  expect(await activity()).toEqual({ kind: 'food', date: '2026-03-10' });
  await patient.push([weighIn('2026-03-12', 'manual')]);
  expect(await activity()).toEqual({ kind: 'measurement', date: '2026-03-12' });
});

test('an invitation is mailed, makes one account however often it is sent, and says if mail failed', async () => {
  const coach = await program.addCoach();
  expect((await invite(coach, ' Sam@Example.com ')).body.mail).toBe('sent');
  expect(program.mails('sam@example.com')).toHaveLength(1);

  vi.spyOn(program.context.mailer, 'send').mockRejectedValueOnce(new Error('No route to host'));
  expect((await invite(coach, 'sam@example.com')).body.mail).toBe('failed');
  expect(await clientsOf(coach)).toMatchObject([{ email: 'sam@example.com', onboarded: false }]);
  expect((await program.signIn('sam@example.com')).user.coachId).toBe(coach.id);
  expect((await invite(coach, 'sam@')).body.message).toMatch(/Enter an e-mail address/);
});

test("no one else's account can be taken over, and the refusal does not say whose it is", async () => {
  const [coach, other] = [await program.addCoach(), await program.addCoach()];
  const mine = (await invite(coach, 'mine@example.com')).body.patient;
  const [theirs, ended] = [await program.addPatient(other), await program.addPatient(other)];
  const coachless = await program.addPatient(other, { coachId: null });
  await other.delete(`/patients/${ended.id}/enrolment`);

  const refusals = new Set();
  for (const { email } of [theirs, ended, coachless, other]) {
    const replies = [
      await invite(coach, email),
      await coach.put(`/patients/${mine.id}/email`, { email }),
    ];
    for (const { status, body } of replies) refusals.add(`${status} ${body.message}`);
  }
  expect([...refusals]).toEqual([expect.stringMatching(/^409 That e-mail cannot be used/)]);

  const email = 'taken-over@example.com';
  expect((await coach.put(`/patients/${theirs.id}/email`, { email })).status).toBe(404);
  expect((await coach.delete(`/patients/${theirs.id}/enrolment`)).status).toBe(404);
  expect((await theirs.put(`/patients/${theirs.id}/email`, { email })).status).toBe(403);
  expect((await theirs.get('/clients')).status).toBe(403);
  expect(await clientsOf(coach)).toMatchObject([{ id: mine.id, email: mine.email }]);
  expect(await clientsOf(other)).toMatchObject([{ id: theirs.id, email: theirs.email }]);
});

test('correcting an address shuts out whoever had the old one, unused code included', async () => {
  const coach = await program.addCoach();
  const [typo, email] = ['rihgt@example.com', 'right@example.com'];
  const { id } = (await invite(coach, typo)).body.patient;
  await program.stranger.post('/auth/code', { email: typo });
  const code = program.latestCode(typo);

  const { body } = await coach.put(`/patients/${id}/email`, { email });
  expect(body).toMatchObject({ patient: { email }, mail: 'sent' });
  expect((await program.stranger.post('/auth/verify', { email, code })).status).toBe(400);
  expect((await program.stranger.post('/auth/code', { email: typo })).status).toBe(404);
  expect((await program.signIn(email)).id).toBe(id);
});

test('after its first sign-in a coach can invite an address again, but never change it', async () => {
  const coach = await program.addCoach();
  const email = 'owner@example.com';
  const address = `/patients/${(await invite(coach, email)).body.patient.id}/email`;
  const takeOver = async () => (await coach.put(address, { email: 'my.own@example.com' })).status;
  const patient = await program.signIn(email);

  expect(await takeOver()).toBe(409);
  expect((await coach.put(address, { email })).body.mail).toBe('sent');
  expect((await patient.get('/me')).body.email).toBe(email);

  await coach.delete(`/patients/${patient.id}/enrolment`);
  await invite(coach, email);
  expect(await takeOver()).toBe(409);
  expect(await clientsOf(coach)).toMatchObject([{ email, hasSignedIn: true, onboarded: false }]);
});

test('of coaches who ask for one address at the same moment, one gets it', async () => {
  const coaches = await Promise.all([1, 2, 3, 4].map(() => program.addCoach()));
  for (const round of [1, 2, 3, 4, 5]) {
    const email = `wanted${round}@example.com`;
    const [first, ...others] = coaches;
    const { id } = (await invite(first, `typo${round}@example.com`)).body.patient;
    const replies = await Promise.all([
      ...others.map(coach => invite(coach, email)),
      first.put(`/patients/${id}/email`, { email }),
    ]);
    const refusal = { status: 409, body: { message: expect.stringContaining('cannot be used') } };
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject(others.map(() => refusal));
  }
});

test('ending an enrolment ends access both ways, and a new invitation brings the records back', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await patient.push([meal('2026-03-10')]);

  expect((await coach.delete(`/patients/${patient.id}/enrolment`)).status).toBe(204);
  expect((await patient.get('/me')).status).toBe(401);
  expect((await coach.get(`/patients/${patient.id}/changes`)).status).toBe(404);
  expect(await clientsOf(coach)).toEqual([]);

  await invite(coach, patient.email);
  expect(await (await program.signIn(patient.email)).records('foodEntry')).toHaveLength(1);
});
