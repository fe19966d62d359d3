import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startProgram, uploadedKey } from '../test-utils';

async function start(options = {}) {
  const program = await startProgram(options);
  onTestFinished(() => program.stop());
  return program;
}

test('at shutdown a request under way finishes, and a stalled one is cut off', async () => {
  let finish;
  const slow = {
    routes: (api, { db }) =>
      void api.get('/slow', { config: { access: 'public' } }, async () => {
        await new Promise(resolve => (finish = resolve));
        return db.selectFrom('users').select('id').execute();
      }),
  };
  const program = await start({ extraAreas: [slow] });
  const socket = await (await program.addCoach()).connect();
  const stalled = connect(Number(program.env.PORT), '127.0.0.1').resume();
  stalled.write('GET /health HTTP/1.1\r\n');
  const reply = program.stranger.get('/slow');
  await vi.waitUntil(() => finish, 10_000);

  const stopped = Promise.all([program.restart(), once(stalled, 'close')]);
  expect(await socket.closed).toBe(1001);
  finish();
  expect(await reply).toMatchObject({ status: 200, body: [{}] });
  await stopped;
});

test('every reply has the security headers, refusals too', async () => {
  const { stranger } = await start();
  for (const path of ['/', '/health', '/me', '/missing']) {
    expect(Object.fromEntries((await stranger.get(path)).headers), path).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  }
  expect((await stranger.get('/%zz')).headers.get('x-content-type-options')).toBe('nosniff');
});

test.each([
  ['a trusted proxy', '10.0.0.0/8, 127.0.0.1', [404, 429, 404, 429]],
  ['anybody else', '10.0.0.0/8', [404, 429, 429, 429]],
  ['anybody, by default', '', [404, 429, 429, 429]],
])('the per-address limit, with X-Forwarded-For from %s', async (_who, TRUST_PROXY, expected) => {
  const { url } = await start({ env: { TRUST_PROXY, CODE_REQUESTS_PER_MINUTE: '1' } });
  const statuses = [];
  // In the last, the client wrote the first address and the proxy added the second.
  for (const chain of ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
    const { status } = await fetch(`${url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': chain },
      body: JSON.stringify({ email: 'nobody@example.com' }),
    });
    statuses.push(status);
  }
  expect(statuses).toEqual(expected);
});

test('a TRUST_PROXY that is not a list of addresses is named at start', async () => {
  await expect(startProgram({ env: { TRUST_PROXY: 'true' } })).rejects.toThrow('TRUST_PROXY must');
});

test("the log of a patient's visit is JSON that says nothing about them", async () => {
  const program = await start({ env: { LOG_LEVEL: 'debug' } });
  const { email } = await program.addPatient(undefined, { displayName: 'Zebedee' });
  const patient = await program.signIn(email);
  const data = {
    metricKey: 'weight_kg',
    value: 83.4567,
    source: 'manual',
    takenAt: '2026-01-10T08:00:00Z',
  };
  expect((await patient.push([{ type: 'measurement', id: 'm', data }])).rejected).toEqual([]);
  const key = await uploadedKey(patient);
  await patient.get((await patient.get(`/media/${key}`)).body.url);
  await patient.get(`/patients/${patient.id}/bests`);
  await patient.get(`/missing/${email}`);
  const socket = await patient.connect();
  socket.send({ type: 'message.send', clientId: 'c', body: 'My knee hurts' });
  await socket.next('message.ack');

  const lines = program.logs.map(line => JSON.parse(line));
  expect(lines.map(({ req }) => req?.route)).toContain('/patients/:id/bests');
  const text = JSON.stringify(lines.map(line => ({ ...line, time: 0, pid: 0, responseTime: 0 })));
  const secrets = [email, 'Zebedee', '83.4567', 'knee', patient.id, key, program.latestCode(email)];
  for (const secret of [...secrets, ...Object.values(patient.tokens)]) {
    expect(text).not.toContain(secret);
  }
});
