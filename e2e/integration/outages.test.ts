import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { selectUnsentCount } from '../../app/src/store/records/selectors';
import { startProgram } from '../../server/src/test-utils';
import { startPhone } from './startPhone';

const NOBODY = 65_534;
const PATIENCE = { timeout: 30_000, interval: 100 };
const hasPostgres = spawnSync('initdb', ['--version']).status === 0;

/** A PostgreSQL of the test's own, reached through a socket file in its folder. */
function createCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'coachfit-pg-'));
  // It refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) chmodSync(folder, 0o777);
  const options = { ...user, cwd: folder };
  execFileSync('initdb', ['-D', 'data', '-U', 'coachfit', '-A', 'trust', '--no-sync'], options);
  let server;

  async function start() {
    server = spawn('postgres', ['-D', 'data', '-h', '', '-k', folder], options);
    let log = '';
    server.stderr.on('data', data => (log += data));
    await vi.waitUntil(() => log.includes('ready to accept'), PATIENCE);
  }
  async function stop(signal) {
    if (server.kill(signal)) await once(server, 'exit');
  }
  onTestFinished(() => stop('SIGQUIT').then(() => rmSync(folder, { recursive: true })));
  return { url: `postgres://coachfit@/postgres?host=${folder}`, start, stop };
}

async function startWithPhone(DATABASE_URL) {
  const program = await startProgram({ env: { DATABASE_URL }, onError() {} });
  onTestFinished(() => program.stop());
  const patient = await program.addPatient();
  const phone = await startPhone(program, patient);
  let saved = 0;
  const data = {
    metricKey: 'weight_kg',
    value: 80,
    source: 'manual',
    takenAt: '2026-01-10T08:00:00Z',
  };
  const weighIn = () => ({ type: 'measurement', id: `m${++saved}`, data });

  async function expectKept(words) {
    await phone.save(...Array.from({ length: 200 }, weighIn));
    expect(await phone.sync()).toBe(false);
    expect(JSON.stringify(phone.store.getState().connection)).toContain(words);
    await phone.restart();
    await phone.sync();
    expect(phone.select(selectUnsentCount)).toBe(200);
  }
  async function expectSent() {
    await vi.waitUntil(phone.sync, PATIENCE);
    expect(phone.select(selectUnsentCount)).toBe(0);
    expect(await patient.records('measurement')).toHaveLength(saved);
  }
  return { program, patient, expectKept, expectSent };
}

test('with the disk full the app says so, and sends its records once there is room', async () => {
  const { program, expectKept, expectSent } = await startWithPhone('');
  // Past this size, SQLite fails exactly as it does on a full disk.
  const allowPages = count =>
    sql`pragma max_page_count = ${sql.lit(count)}`.execute(program.context.db);
  await allowPages(1);
  await expectKept('run out of space');
  await allowPages(1_000_000);
  await expectSent();
});

test.runIf(hasPostgres)(
  'the server and the app ride out a PostgreSQL restart and crash',
  async () => {
    const cluster = createCluster();
    await cluster.start();
    const { program, patient, expectKept, expectSent } = await startWithPhone(cluster.url);

    for (const signal of ['SIGINT', 'SIGQUIT']) {
      const socket = await patient.connect();
      await cluster.stop(signal);
      expect((await program.stranger.get('/health')).status).toBe(503);
      socket.send({ type: 'message.send', clientId: signal, body: 'Hello' });
      expect(await socket.next('error')).toMatchObject({ status: 503, clientId: signal });
      await expectKept('cannot reach its records');

      await cluster.start();
      await expectSent();
      expect(await socket.closed).toBe(1012);
    }
  },
);
