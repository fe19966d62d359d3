import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findMemberByEmail } from '../../auth/members';
import { SQLITE_FILE } from '../../db/database';
import { startWearables } from '../../devices/__tests__/wearables';
import { seedDemo } from '../../demo/samples';
import { MEDIA_FOLDER } from '../../media/files';
import { uploadedKey } from '../../test-utils';

let wearables, program;
beforeAll(async () => {
  wearables = await startWearables();
  ({ program } = wearables);
  // The samples give one patient something in every area, beside others who must be left alone.
  await seedDemo(program.context, 'UTC');
});
afterAll(() => wearables.stop());

const signIn = async email => program.addDevice(await findMemberByEmail(program.context.db, email));

/** The text of every row, by table. Tables added later are walked too. */
async function everyTable() {
  const { db } = program.context;
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    dump[name] = JSON.stringify(await db.selectFrom(name).selectAll().execute());
  }
  return dump;
}

/** SQLite's database and its log. PostgreSQL has neither here. */
const databaseFiles = () =>
  Object.fromEntries(
    readdirSync(program.env.DATA_DIR)
      .filter(name => name.startsWith(SQLITE_FILE))
      .map(name => [name, readFileSync(join(program.env.DATA_DIR, name))]),
  );

const mentioning = (dump, traces) =>
  Object.keys(dump).filter(table => traces.some(trace => dump[table].includes(trace)));

const mediaFiles = () =>
  readdirSync(join(program.env.DATA_DIR, MEDIA_FOLDER), { recursive: true }).filter(name =>
    name.endsWith('.jpg'),
  );

test('nothing personal is left of a deleted member, and nothing of anybody else goes', async () => {
  const [leaver, other] = [await signIn('alex@example.com'), await signIn('jordan@example.com')];
  await wearables.link(leaver, 'fitbit');
  await wearables.link(leaver, 'withings');
  await leaver.put('/push-token', { token: 'push-token-of-the-leaver', platform: 'ios' });
  await leaver.post('/posts', { body: 'Words of the leaver', imageKey: await uploadedKey(leaver) });
  const socket = await leaver.connect();
  socket.send({ type: 'message.send', clientId: 'photo', imageKey: await uploadedKey(leaver) });
  await socket.next('message.ack');
  await uploadedKey(leaver);

  const images = program.context.db.selectFrom('images').select('key');
  const keys = (await images.where('ownerId', '=', leaver.id).execute()).map(({ key }) => key);
  const traces = [leaver.id, leaver.email, leaver.user.displayName, 'of the leaver', ...keys];
  const othersFiles = mediaFiles().filter(name => !keys.some(key => name.includes(key)));
  const othersRecords = await other.pullAll();
  expect(mentioning(await everyTable(), traces).length).toBeGreaterThan(20);

  expect((await leaver.delete('/me')).status).toBe(204);
  expect((await leaver.get('/me')).status).toBe(401);
  expect((await program.stranger.post('/auth/code', { email: leaver.email })).status).toBe(404);
  for (const job of ['eraseDeletedMembers', 'sweepImages', 'revokeDevices']) {
    await program.runJob(job);
  }

  const dump = await everyTable();
  expect(mentioning(dump, traces)).toEqual([]);
  expect(mentioning(databaseFiles(), [leaver.email, 'of the leaver'])).toEqual([]);
  expect(dump.deviceRevocations).toBe('[]');
  expect(mediaFiles()).toEqual(othersFiles);
  expect(await other.pullAll()).toEqual(othersRecords);
});

test('a coach with patients is told to hand them over first', async () => {
  const coach = await signIn('coach@example.com');
  expect(await coach.delete('/me')).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('hand them over') },
  });
  expect((await coach.get('/me')).status).toBe(200);
});
