import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage, httpClient } from '../../test-utils';
import { openDemo } from '../openDemo';

async function environment() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return { DATA_DIR: storage.env.DATA_DIR, PORT: '0' };
}

async function visit(env, instant, act) {
  const program = await openDemo(env, () => new Date(instant));
  try {
    const { url } = await program.listen();
    const stranger = httpClient(url);
    const email = 'new@example.com';
    const { demoCode: code } = (await stranger.post('/auth/code', { email })).body;
    const { accessToken, user } = (await stranger.post('/auth/verify', { email, code })).body;
    await act(httpClient(url, accessToken), user);
  } finally {
    await program.close();
  }
}

test('the demo offers its samples, keeps the same day, and starts afresh on the next', async () => {
  const env = await environment();
  await visit(env, '2026-03-02T09:00:00Z', async (client, user) => {
    const { accounts } = (await client.get('/demo/accounts')).body;
    expect(accounts.filter(({ displayName }) => displayName.includes('sample'))).toHaveLength(5);
    expect((await client.post('/sync', {})).body.changes).toEqual([]);
    for (let count = 0; count < 6; count++) {
      expect((await client.post('/auth/code', { email: user.email })).status).toBe(200);
    }
    await client.patch('/me', { onboarded: true });
  });
  await visit(env, '2026-03-02T09:00:00Z', (_, user) => expect(user.onboarded).toBe(true));
  await visit(env, '2026-03-03T09:00:00Z', (_, user) => expect(user.onboarded).toBe(false));
});

test('the demo stays on loopback and never empties a folder that is not its own', async () => {
  const env = await environment();
  await expect(openDemo({ ...env, HOST: '0.0.0.0' })).rejects.toThrow('only on this machine');

  const file = join(env.DATA_DIR, 'demo', 'notes.txt');
  mkdirSync(join(file, '..'), { recursive: true });
  writeFileSync(file, '');
  await expect(openDemo(env)).rejects.toThrow("not the demo's");
  expect(existsSync(file)).toBe(true);
});
