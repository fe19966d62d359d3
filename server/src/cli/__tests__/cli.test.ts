import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createStorage, httpClient, startProgram } from '../../test-utils';
import { buildCommandLine } from '../../test-utils/serverProcess';

let storage, commandLine;
beforeAll(async () => {
  [storage, commandLine] = await Promise.all([createStorage(), buildCommandLine()]);
});
afterAll(() => commandLine.remove().then(storage.remove));

const coachfit = (args, env = {}) =>
  commandLine.run(args, { ...storage.env, PORT: '0', ...env }).finished;

test('invitations work before and beside a running server, which stops cleanly', async () => {
  const invite = (...args) => coachfit(['invite', ...args]);
  expect(await invite('Coach@Example.com', '--name', 'Zoë', '--role', 'coach')).toMatchObject({
    code: 0,
  });

  const server = await commandLine.serve(storage.env);
  const email = 'pat@example.com';
  expect(await invite(email, '--name', 'Pat', '--coach', 'coach@example.com')).toMatchObject({
    code: 0,
  });
  expect(storage.mails(email)).toMatchObject([{ subject: 'Welcome to CoachFit' }]);

  const client = httpClient(server.url);
  await client.post('/auth/code', { email });
  const { body } = await client.post('/auth/verify', { email, code: storage.latestCode(email) });
  expect(body.user).toMatchObject({ role: 'patient', coachName: 'Zoë', onboarded: false });

  expect((await server.kill('SIGTERM')).code).toBe(0);
});

test('patients are handed over, and then their old coach can be deleted', async () => {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  const run = (...args) => coachfit(args, program.env);
  const [leaving, staying] = [await program.addCoach(), await program.addCoach()];
  const [first, second] = [await program.addPatient(leaving), await program.addPatient(leaving)];
  const statuses = coach =>
    Promise.all([first, second].map(async ({ id }) => (await coach.get(`/patients/${id}`)).status));

  await run('hand-over', leaving.email, staying.email, '--patient', first.email);
  expect([await statuses(leaving), await statuses(staying)]).toEqual([
    [404, 200],
    [200, 404],
  ]);
  expect((await run('delete-account', leaving.email)).output).toContain('still has patients');

  await run('hand-over', leaving.email, staying.email);
  expect(await run('delete-account', leaving.email)).toMatchObject({ code: 0 });
  expect(await statuses(staying)).toEqual([200, 200]);
  expect((await leaving.get('/me')).status).toBe(401);
});

test('the operator moves an account in use to a free address, and the old one is told', async () => {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  const [patient, other] = [await program.addPatient(), await program.addPatient()];
  const moveTo = email => coachfit(['change-email', patient.email, email], program.env);

  expect((await moveTo(other.email)).output).toContain('already belongs to another account');
  expect(await moveTo('Moved@Example.com')).toMatchObject({ code: 0 });
  expect((await patient.get('/me')).status).toBe(401);
  expect(program.mails(patient.email)[0].subject).toContain('has changed');
  expect((await program.signIn('moved@example.com')).id).toBe(patient.id);
});

test.each([
  [['serve'], { MAIL_DIR: '' }, 'set SMTP_URL or MAIL_DIR'],
  [['serve'], { PORT: 'eighty' }, 'PORT must be a whole number'],
  [['invite', 'a@example.com', '--name', 'A'], {}, 'Give either --role coach'],
  [['invite', 'a@example.com', '--name', 'A', '--coach', 'b@example.com'], {}, 'No coach has'],
])('%j with %j says what is wrong', async (args, env, message) => {
  expect(await coachfit(args, env)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});

test('codes go out through SMTP', async () => {
  let received = '';
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      stream.on('data', data => (received += data)).on('end', done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const program = await startProgram({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
  });
  onTestFinished(() => program.stop().finally(() => smtp.close()));

  const { email } = await program.addPatient();
  await program.stranger.post('/auth/code', { email });
  const code = received.match(/^Subject: (\d{6})/m)?.[1];
  expect((await program.stranger.post('/auth/verify', { email, code })).status).toBe(200);
});
