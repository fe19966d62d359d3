import { DAY_MS, MINUTE_MS } from '@coachfit/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { httpClient, startProgram, type TestProgram } from '../../test-utils';
import { inviteMember, removeMember } from '../enrolment';
import { findMember } from '../members';

let program: TestProgram;
beforeAll(async () => {
  program = await startProgram({ now: '2026-03-02T09:00:00Z', onError: () => {} });
});
afterAll(() => program.stop());

const ask = email => program.stranger.post('/auth/code', { email });
const verify = (email, code) => program.stranger.post('/auth/verify', { email, code });
const refresh = ({ refreshToken }) => program.stranger.post('/auth/refresh', { refreshToken });
const meWith = ({ accessToken }) => httpClient(program.url, accessToken).get('/me');
const otherThan = code => (code === '000000' ? '111111' : '000000');
const row = async ({ id }) => (await findMember(program.context.db, id))!;
async function freshCode(email) {
  expect(await ask(email)).toMatchObject({ status: 200 });
  return program.latestCode(email);
}

describe('codes', () => {
  test('a mailed code signs in once, however the e-mail and code are typed', async () => {
    const { email, user } = await program.addPatient();
    expect((await ask(`  ${email.toUpperCase()} `)).body).toEqual({});
    const code = program.latestCode(email);
    const stored = await program.context.db.selectFrom('signInStates').select('codeHash').execute();
    expect(JSON.stringify(stored)).not.toContain(code);

    const replies = await Promise.all(
      [1, 2, 3].map(() => verify(email, code.replace(/^.../, '$& '))),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    const { body } = replies.find(({ status }) => status === 200)!;
    expect(body.user).toEqual(user);
    expect((await meWith(body)).body).toEqual(user);
  });

  test('an unknown e-mail is told to contact their coach', async () => {
    expect(await ask('nobody@example.com')).toMatchObject({
      status: 404,
      body: { message: 'No program account for this e-mail – contact your coach' },
    });
  });

  test('a code lasts ten minutes, and verifying does not reveal who is a member', async () => {
    const { email } = await program.addPatient();
    const code = await freshCode(email);
    program.clock.advance(10 * MINUTE_MS);
    const late = await verify(email, code);
    expect(late).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/expired/) },
    });
    expect((await verify('nobody@example.com', code)).body).toEqual(late.body);
  });

  test('a code allows five tries, even when they arrive together', async () => {
    const { email } = await program.addPatient();
    const code = await freshCode(email);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => verify(email, otherThan(code))),
    );
    expect(replies.filter(({ body }) => /not right/.test(body.message))).toHaveLength(4);
    expect((await verify(email, code)).body.message).toMatch(/too many times/);
  });

  test('the sixth request in 15 minutes is refused and leaves the last code valid', async () => {
    const { email } = await program.addPatient();
    for (let count = 0; count < 5; count++) await freshCode(email);
    expect((await ask(email)).status).toBe(429);
    expect((await verify(email, program.latestCode(email))).status).toBe(200);
    program.clock.advance(15 * MINUTE_MS);
    expect((await ask(email)).status).toBe(200);
  });

  test.each(['a day', 'a new invitation'])('twenty wrong guesses lock until %s', async until => {
    const coach = await program.addCoach();
    const { email } = await program.addPatient(coach);
    for (let round = 0; round < 4; round++) {
      const wrong = otherThan(await freshCode(email));
      for (let count = 0; count < 5; count++) await verify(email, wrong);
    }
    expect((await ask(email)).status).toBe(429);
    expect((await verify(email, program.latestCode(email))).status).toBe(429);

    if (until === 'a day') program.clock.advance(DAY_MS);
    else {
      await inviteMember(program.context, { email, displayName: 'Pat', coach: await row(coach) });
    }
    expect((await program.signIn(email)).email).toBe(email);
  });

  test('a mail that fails says so and leaves the previous code valid', async () => {
    const { email } = await program.addPatient();
    const code = await freshCode(email);
    vi.spyOn(program.context.mailer!, 'send').mockRejectedValueOnce(new Error('refused'));
    expect((await ask(email)).status).toBe(503);
    expect((await verify(email, code)).status).toBe(200);
  });

  test('one address gets only so many requests a minute', async () => {
    const limited = await startProgram({ env: { CODE_REQUESTS_PER_MINUTE: '2' } });
    onTestFinished(() => limited.stop());
    const tryOne = () => limited.stranger.post('/auth/code', { email: 'nobody@example.com' });
    expect([(await tryOne()).status, (await tryOne()).status]).toEqual([404, 404]);
    const { status, body } = await tryOne();
    expect([status, body]).toEqual([429, { message: expect.stringMatching(/wait a minute/) }]);
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes, and outlives a restart', async () => {
    const { tokens } = await program.addPatient();
    await program.restart();
    program.clock.advance(15 * MINUTE_MS - 1000);
    expect((await meWith(tokens)).status).toBe(200);
    program.clock.advance(1000);
    expect((await meWith(tokens)).status).toBe(401);
  });

  test('a refresh token survives a lost reply, and ends once its successor is used', async () => {
    const { tokens } = await program.addPatient();
    await refresh(tokens);
    const second = (await refresh(tokens)).body;
    expect(second.refreshToken).not.toBe(tokens.refreshToken);
    const third = (await refresh(second)).body;
    expect((await refresh(tokens)).status).toBe(401);
    expect((await meWith(third)).status).toBe(200);
  });

  test('an altered, misplaced or long-idle token is refused', async () => {
    const { tokens } = await program.addPatient();
    expect(
      (await refresh({ refreshToken: tokens.refreshToken.replace('.0.', '.1.') })).status,
    ).toBe(401);
    expect((await refresh({ refreshToken: tokens.accessToken })).status).toBe(401);
    expect((await meWith({ accessToken: tokens.refreshToken })).status).toBe(401);
    program.clock.advance(180 * DAY_MS);
    expect((await refresh(tokens)).status).toBe(401);
  });

  test('sign-out ends that device at once, and no other', async () => {
    const phone = await program.addPatient();
    const tablet = await program.addDevice(phone);
    const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
    expect((await program.stranger.post('/auth/sign-out', phone.tokens)).status).toBe(204);

    expect(await phoneSocket.closed).toBe(4401);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
    expect(await tabletSocket.settle()).toEqual([]);
  });

  test('an ended enrolment shuts every door until a new invitation', async () => {
    const coach = await program.addCoach();
    const patient = await program.addPatient(coach);
    const socket = await patient.connect();
    await removeMember(program.context, { member: await row(patient), reason: 'enrolmentEnded' });

    expect(await socket.closed).toBe(4401);
    expect((await ask(patient.email)).status).toBe(404);
    expect((await coach.get(`/patients/${patient.id}`)).status).toBe(404);

    const invitation = { email: patient.email, displayName: 'Pat', coach: await row(coach) };
    expect(await inviteMember(program.context, invitation)).toMatchObject({
      isNew: false,
      mail: 'sent',
    });
    expect((await patient.get('/me')).status).toBe(401);
    expect((await program.signIn(patient.email)).id).toBe(patient.id);
  });
});

test("an invitation takes over neither another coach's patient nor a coach", async () => {
  const coach = await row(await program.addCoach());
  for (const { email } of [await program.addPatient(), await program.addCoach()]) {
    const invitation = inviteMember(program.context, { email, displayName: 'Pat', coach });
    await expect(invitation).rejects.toMatchObject({ status: 409 });
  }
});

test('members change their own profile, but not their role, e-mail or coach', async () => {
  const patient = await program.addPatient();
  const change = { unitSystem: 'imperial', heightCm: 170.18, notifyMessages: false };
  const forbidden = { role: 'coach', email: 'other@example.com', coachId: patient.id };
  expect((await patient.patch('/me', { ...change, ...forbidden })).body).toEqual({
    ...patient.user,
    ...change,
  });
  expect((await patient.patch('/me', {})).body).toEqual({ ...patient.user, ...change });
  expect((await patient.patch('/me', { timeZone: 'Mars' })).body).toEqual({
    message: 'That time zone is not known.',
  });
});
