import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createStorage, httpClient, openSocket, uploadedKey } from '../test-utils';
import { buildCommandLine } from '../test-utils/serverProcess';
import { openDatabase } from '../db/database';
import { readSettings, settingsSchema } from '../settings';

describe.runIf(process.env.TEST_DATABASE_URL)('two processes on one PostgreSQL', () => {
  let storage, commandLine, servers, coach, patient;
  const coachfit = (...args) => commandLine.run(args, { ...storage.env }).finished;

  /** Asks for the code at one server, and signs in at the other. */
  async function enrol(email, args, [first, second]) {
    await coachfit('invite', email, '--name', 'Member', ...args);
    await httpClient(first.url).post('/auth/code', { email });
    const code = storage.latestCode(email);
    const { body } = await httpClient(second.url).post('/auth/verify', { email, code });
    return {
      ...httpClient(first.url, body.accessToken),
      id: body.user.id,
      async connect() {
        const socket = await openSocket(first.url, body.accessToken);
        onTestFinished(socket.close);
        await socket.settle();
        return socket;
      },
    };
  }

  beforeAll(async () => {
    [storage, commandLine] = await Promise.all([createStorage(), buildCommandLine()]);
    const serve = () => commandLine.serve({ ...storage.env, LOG_LEVEL: 'debug' });
    servers = await Promise.all([serve(), serve()]);
    coach = await enrol('coach@example.com', ['--role', 'coach'], servers);
    patient = await enrol(
      'pat@example.com',
      ['--coach', 'coach@example.com'],
      servers.toReversed(),
    );
  });
  afterAll(() => commandLine.remove().finally(storage.remove));

  test('started together, they agree on one key and share photos', async () => {
    expect(readdirSync(storage.env.DATA_DIR)).toEqual(['secret.key']);
    const { body } = await coach.get(`/media/${await uploadedKey(coach)}`);
    expect((await patient.get(body.url)).status).toBe(200);
  });

  test('messages of any length cross once and in order, as do nudges', async () => {
    const [sender, reader] = [await patient.connect(), await coach.connect()];
    const bodies = Array.from({ length: 30 }, (_, at) => (at % 3 ? `${at}` : '💪'.repeat(4000)));
    bodies.forEach((body, at) => sender.send({ type: 'message.send', clientId: `m${at}`, body }));
    for (const body of bodies) expect((await reader.next('message.new')).message.body).toBe(body);

    const changedAt = new Date().toISOString();
    const changes = [{ type: 'workoutLog', id: 'w', changedAt, data: null }];
    await patient.post('/sync', { cursor: null, changes });
    expect(await reader.next('sync.nudge')).toMatchObject({ patientId: patient.id });
    expect(await reader.settle()).toEqual([]);
    await sender.next('sync.nudge');
    expect(sender.frames.filter(({ type }) => type === 'message.new')).toHaveLength(30);
  });

  test('after losing the connection that they listen on, they make devices catch up', async () => {
    const sockets = [await patient.connect(), await coach.connect()];
    const db = await openDatabase(readSettings(settingsSchema, storage.env), () => {});
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ~ '^(listen|select pg_notify)'`
      .execute(db)
      .finally(() => db.destroy());
    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([1012, 1012]);

    const [sender, reader] = [await patient.connect(), await coach.connect()];
    sender.send({ type: 'message.send', clientId: 'again', body: 'Again' });
    expect((await reader.next('message.new')).message.body).toBe('Again');
  });

  test('each job that was due at the start ran on one of them', async () => {
    const runs = () => servers.flatMap(server => server.output().match(/"job":"[^"]+"/g) ?? []);
    await vi.waitUntil(() => runs().includes('"job":"forget-idle-sessions"'));
    expect(runs().filter(run => /forget-idle|removeExpired/.test(run))).toHaveLength(2);
  });

  test('commands reach them: a backup works, a restore waits, a deletion disconnects', async () => {
    const path = (await coachfit('backup')).output.trim();
    expect(await coachfit('restore', path, '--replace')).toEqual({
      code: 1,
      output: expect.stringContaining('Stop it, then restore'),
    });

    const socket = await patient.connect();
    await coachfit('delete-account', 'pat@example.com');
    expect(await socket.closed).toBe(4401);

    for (const server of servers) expect((await server.kill('SIGTERM')).code).toBe(0);
    expect(await coachfit('restore', path, '--replace')).toMatchObject({ code: 0 });
  });
});
