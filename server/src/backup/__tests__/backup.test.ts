import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@coachfit/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../db/migrations';
import { openProgram } from '../../program';
import { createStorage, httpClient, startProgram, uploadedKey } from '../../test-utils';
import { createBackup } from '../createBackup';
import { engineFor } from '../engines';
import { restoreBackup } from '../restoreBackup';

async function start(options = {}) {
  const program = await startProgram(options);
  onTestFinished(() => program.stop());
  const run = (path, more) => restoreBackup(program.env, path, { now: program.clock.now, ...more });
  async function restore(path, more = { replace: true }) {
    let outcome;
    await program.restart(() => Promise.allSettled([(outcome = run(path, more))]));
    return outcome;
  }
  return { program, run, restore, backUp: () => createBackup(program.context) };
}

async function everyRow({ db, settings }) {
  const rows = {};
  for (const table of await engineFor(settings).listTables(db)) {
    if (/^(kysely_|syncEpoch)/.test(table)) continue;
    const all = await db.selectFrom(table).selectAll().execute();
    rows[table] = all.map(row => JSON.stringify(row)).sort();
  }
  return rows;
}

const photosIn = ({ DATA_DIR }) =>
  Object.fromEntries(
    readdirSync(join(DATA_DIR, 'media'), { recursive: true, encoding: 'utf8' })
      .filter(name => name.endsWith('.jpg'))
      .map(name => [name, readFileSync(join(DATA_DIR, 'media', name), 'base64')]),
  );

const weight = (id, value = 80) => ({
  type: 'measurement',
  id,
  data: { metricKey: 'weight_kg', value, source: 'manual', takenAt: '2026-01-10T08:00:00Z' },
});

test('every row, photo and key arrives on a new machine, whichever database it has', async () => {
  const { program, backUp } = await start({ demo: true });
  const coach = await program.addCoach();
  await uploadedKey(coach);
  const path = await backUp();
  expect([path, dirname(path)].map(each => statSync(each).mode % 0o1000)).toEqual([0o600, 0o700]);
  const rows = await everyRow(program.context);
  expect(rows.setLogs.length).toBeGreaterThan(500);

  // With PostgreSQL at hand, it goes to SQLite and from there back again.
  let from = path;
  for (const database of [{ DATABASE_URL: '' }, {}]) {
    const storage = await createStorage();
    const env = { ...storage.env, ...database, PORT: '0', LOG_LEVEL: 'silent' };
    await restoreBackup(env, from);
    const moved = await openProgram(env);
    onTestFinished(() => moved.close().then(storage.remove));
    expect(await everyRow(moved.context)).toEqual(rows);
    expect(photosIn(env)).toEqual(photosIn(program.env));
    const { url } = await moved.listen();
    expect((await httpClient(url, coach.tokens.accessToken).get('/me')).status).toBe(200);
    from = await createBackup(moved.context);
  }
});

test('a backup taken amid writes holds each write whole or not at all', async () => {
  const { program, restore } = await start();
  const patient = await program.addPatient();
  const command = await openProgram(program.env);
  let path;
  let count = 0;
  const write = () => patient.push([weight(`a${++count}`), weight(`b${count}`)]);
  await write();
  const backingUp = createBackup(command.context).then(made => (path = made));
  while (!path) await write();
  await backingUp.finally(command.close);

  await restore(path);
  const changes = await patient.pullAll();
  expect(changes.length).toBeGreaterThan(0);
  expect(changes.length % 2).toBe(0);
  expect(changes.filter(({ data }) => !data)).toEqual([]);
  const { users, measurements } = await everyRow(program.context);
  expect(measurements).toHaveLength(changes.length);
  expect(users.map(row => JSON.parse(row).revision)).toContain(changes.length);
});

test('a restore that must not go ahead says why and changes nothing', async () => {
  const { program, run, restore, backUp } = await start();
  const patient = await program.addPatient();
  const path = await backUp();
  await patient.push([weight('since')]);
  const before = await everyRow(program.context);

  const bytes = readFileSync(path);
  const flipped = at => bytes.map((byte, index) => (index === at ? byte + 1 : byte));
  const damaged = [
    flipped(200),
    flipped(bytes.length - 6),
    bytes.subarray(0, -1),
    '',
    gzipSync('no'),
  ];
  for (const content of damaged) {
    writeFileSync(`${path}.copy`, content);
    await expect(run(`${path}.copy`, { replace: true })).rejects.toThrow('damaged');
  }
  await expect(run(`${path}.missing`, {})).rejects.toThrow('There is no file');
  await expect(run(path, { replace: true })).rejects.toThrow('Stop it, then restore');
  await expect(restore(path, { replace: false })).rejects.toThrow('Add --replace');
  program.clock.advance(30 * DAY_MS);
  await expect(restore(path)).rejects.toThrow('expired');
  expect(await everyRow(program.context)).toEqual(before);
});

test('a later release migrates an earlier backup, and an earlier one refuses a later', async () => {
  const { program, restore, backUp } = await start();
  await program.addCoach({ displayName: 'before' });
  const earlier = await backUp();
  const forget = () => void delete MIGRATIONS['999-later'];
  onTestFinished(forget);
  MIGRATIONS['999-later'] = {
    async up(db) {
      await sql`create table shouts (words text)`.execute(db);
      await sql`insert into shouts select upper("displayName") from users`.execute(db);
    },
  };
  await restore(earlier);
  expect((await everyRow(program.context)).shouts).toEqual(['{"words":"BEFORE"}']);

  const later = await backUp();
  await restore(later);
  expect((await everyRow(program.context)).shouts).toHaveLength(1);
  forget();
  await expect(restoreBackup(program.env, later)).rejects.toThrow('later release');
});

test('who may sign in is not turned back, even by a second restore', async () => {
  const { program, restore, backUp } = await start();
  const coach = await program.addCoach();
  const add = profile => program.addPatient(coach, profile);
  const [staying, deleted, signedOut, ended] = [
    await add({}),
    await add({}),
    await add({}),
    await add({}),
  ];
  await deleted.push([weight('private')]);
  await uploadedKey(deleted);
  const path = await backUp();

  await deleted.delete('/me');
  await program.runJob('eraseDeletedMembers');
  await program.stranger.post('/auth/sign-out', signedOut.tokens);
  await program.context.db
    .updateTable('users')
    .set({ endedAt: '2026-01-01T00:00:00.000Z' })
    .where('id', '=', ended.id)
    .execute();
  const newcomer = await add({ email: deleted.email });
  await uploadedKey(staying);
  await restore(path);
  await restore(path);

  program.clock.advance(DAY_MS);
  const members = [staying, newcomer, deleted, signedOut, ended];
  const replies = await Promise.all(members.map(member => member.get('/me')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 401, 401, 401]);
  expect(JSON.stringify(await everyRow(program.context))).not.toContain(deleted.id);
  expect(photosIn(program.env)).toEqual({});
});

test('a deletion holds when only the backup folder survives', async () => {
  const { program, backUp } = await start();
  const patient = await program.addPatient();
  const path = await backUp();
  await patient.delete('/me');
  await program.runJob('eraseDeletedMembers');

  const { program: fresh, restore } = await start();
  const copy = join(fresh.env.DATA_DIR, 'copy');
  cpSync(dirname(path), copy, { recursive: true });
  await restore(path.replace(dirname(path), copy), { replace: false });
  const { users } = await everyRow(fresh.context);
  expect(users.map(row => JSON.parse(row).role)).toEqual(['coach']);
});

test('the command and a job remove expired backups, and nothing else', async () => {
  const { program, backUp } = await start({ now: '2026-03-01T00:00:00Z' });
  const folder = dirname(await backUp());
  mkdirSync(join(folder, 'notes'));
  program.clock.advance(29 * DAY_MS);
  await backUp();
  expect(readdirSync(folder)).toHaveLength(3);

  program.clock.advance(DAY_MS);
  await program.runJob('removeExpiredBackups');
  expect(readdirSync(folder)).toEqual(['coachfit-2026-03-30T000000.000Z.tar.gz', 'notes']);
  program.clock.advance(29 * DAY_MS);
  await backUp();
  expect(readdirSync(folder)).toEqual(['coachfit-2026-04-29T000000.000Z.tar.gz', 'notes']);
});
