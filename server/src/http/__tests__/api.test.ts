import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { Area } from '../../area';
import { startProgram, type TestProgram } from '../../test-utils';

const extras: Area = {
  routes(api) {
    api.get('/patients/:id/probe', { config: { access: 'theirCoach' } }, async () => ({}));
    api.get('/broken', { config: { access: 'member' } }, async ({ member }) => {
      throw new Error(`Failed for ${member.email}`);
    });
  },
};
const folder = mkdtempSync(join(tmpdir(), 'coachfit-web-'));
const WEB_DIR = join(folder, 'web');
let program: TestProgram;

beforeAll(async () => {
  mkdirSync(join(WEB_DIR, 'assets'), { recursive: true });
  writeFileSync(join(folder, 'private.txt'), 'private');
  writeFileSync(join(WEB_DIR, 'index.html'), '<p>app</p>');
  writeFileSync(join(WEB_DIR, 'assets', 'main.js'), 'start()');
  writeFileSync(join(WEB_DIR, 'assets', 'main.js.gz'), gzipSync('start()'));
  program = await startProgram({ env: { WEB_DIR }, extraAreas: [extras], onError: () => {} });
});
afterAll(async () => {
  await program.stop();
  rmSync(folder, { recursive: true });
});

describe('access', () => {
  test('a route that declares no rule, or too loose a one, stops the server starting', async () => {
    const withRoute = (url, config) =>
      startProgram({
        extraAreas: [{ routes: api => void api.get(url, { config }, () => 'open') }],
      });
    await expect(withRoute('/open', {})).rejects.toThrow('declares no access rule');
    await expect(withRoute('/patients/:id/open', { access: 'coach' })).rejects.toThrow(
      'go together',
    );
  });

  test('every route turns away those whom its rule leaves out', async () => {
    const coach = await program.addCoach();
    const patient = await program.addPatient(coach);
    const { stranger } = program;
    const outsiders = [
      [await program.addPatient(coach), 404],
      [await program.addCoach(), 404],
    ];
    const turnedAway = {
      member: [],
      patient: [[coach, 403]],
      coach: [[patient, 403]],
      patientOrTheirCoach: outsiders,
      theirCoach: [...outsiders, [patient, 403]],
    };
    const guarded = program.routes.filter(({ access }) => access in turnedAway);
    expect(guarded.map(({ url }) => url)).toContain('/sync');
    for (const { method, url, access } of guarded) {
      const path = url.replace(/:\w+/g, patient.id);
      for (const [client, status] of [[stranger, 401], ...turnedAway[access]]) {
        expect((await client.request(method, path)).status, `${method} ${url}`).toBe(status);
      }
    }
    expect((await coach.get(`/patients/${patient.id}`)).body.email).toBe(patient.email);
    expect((await coach.get(`/patients/${coach.id}`)).status).toBe(404);
    expect((await coach.get('/patients/%00')).status).toBe(404);
  });

  test('the sample accounts do not exist outside the demo', async () => {
    expect((await program.stranger.get('/demo/accounts')).status).toBe(404);
  });
});

describe('errors', () => {
  test.each([
    ['{"email":', 400, 'That was not sent in a form we can read.'],
    ['[]', 400, 'That was not sent in a form we can read.'],
    ['{"email":7}', 400, 'Enter an e-mail address, like name@example.com.'],
  ])('the body %s gets a plain message', async (body, status, message) => {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(`${program.url}/auth/code`, { method: 'POST', headers, body });
    expect([reply.status, await reply.json()]).toEqual([status, { message }]);
  });

  test('a field with no message of its own is named plainly, as is a bad address', async () => {
    const patient = await program.addPatient();
    expect((await patient.patch('/me', { onboarded: 'yes' })).body).toEqual({
      message: 'The value for "onboarded" is not one we can use.',
    });
    expect((await patient.get('/%zz')).body).toEqual({ message: 'We could not find that.' });
  });

  test('a fault tells neither the member nor the log anything personal', async () => {
    const patient = await program.signIn((await program.addPatient()).email);
    await (await patient.connect()).settle();
    expect(await patient.get('/broken?weight=heavy')).toMatchObject({
      status: 500,
      body: { message: 'Something went wrong on our side. Please try again.' },
    });
    const log = program.logs.join('');
    expect(log).toContain('Failed: GET /broken');
    for (const secret of [patient.email, 'heavy', ...Object.values(patient.tokens)]) {
      expect(log).not.toContain(secret);
    }
  });

  test.skipIf(process.env.TEST_DATABASE_URL)(
    'a full disk is a 503 that saves nothing',
    async () => {
      const full = await startProgram({ onError: () => {} });
      onTestFinished(() => full.stop());
      const patient = await full.addPatient();
      const data = { name: 'Soup', basis: 'per_serving', kcal: 1 };
      const changedAt = '2026-03-02T09:00:00Z';
      const changes = Array.from({ length: 500 }, (_, n) => ({
        type: 'customFood',
        id: `f${n}`,
        changedAt,
        data,
      }));

      await sql`pragma max_page_count = 1`.execute(full.context.db);
      const { status, body } = await patient.post('/sync', { changes });
      expect([status, body.message]).toEqual([503, expect.stringMatching(/out of space/)]);
      expect(await patient.pullAll()).toEqual([]);

      await sql`pragma max_page_count = 100000`.execute(full.context.db);
      expect((await patient.push(changes)).changes).toHaveLength(500);
    },
  );
});

describe('the web app', () => {
  test('files are served compressed, and a browser gets the app at any of its addresses', async () => {
    const script = await fetch(`${program.url}/assets/main.js`);
    expect([script.headers.get('content-encoding'), await script.text()]).toEqual([
      'gzip',
      'start()',
    ]);

    for (const path of ['/', '/train/history', '/assets']) {
      const page = await fetch(program.url + path, { headers: { accept: 'text/html' } });
      expect(await page.text()).toBe('<p>app</p>');
      expect(page.headers.get('content-security-policy')).toContain("'wasm-unsafe-eval'");
      expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
    }
    expect((await program.stranger.request('HEAD', '/')).status).toBe(200);
  });

  test.each(['/missing.js', '/..%2fprivate.txt', '/%00'])('%s is not found', async path => {
    expect(await program.stranger.get(path)).toMatchObject({
      status: 404,
      body: { message: 'We could not find that.' },
    });
  });
});

test('the API describes itself and answers its health check', async () => {
  const { paths } = (await program.stranger.get('/openapi.json')).body;
  expect(paths['/sync'].post).toMatchObject({ 'x-access': 'patient', requestBody: {} });
  expect((await program.stranger.get('/health')).body).toEqual({ ok: true });
});
