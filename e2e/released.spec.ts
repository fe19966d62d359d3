// Each archive in released/ is what one release stored. Add to them, and never make one again.
import { readdirSync } from 'node:fs';
import { cp, mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { extract } from 'tar';
import { restoreBackup } from '../server/src/backup/restoreBackup';
import { button, expect, openTab, part, test, text } from './support/fixtures';

const RELEASES = join(import.meta.dirname, 'released');

async function unpack(archive) {
  const folder = test.info().outputPath('release');
  await mkdir(folder);
  await extract({ file: join(RELEASES, archive), cwd: folder });
  const read = async name => JSON.parse(await readFile(join(folder, name), 'utf8'));
  return { folder, phone: await read('phone.json'), ...(await read('expected.json')) };
}

/** A later release may add fields to a record or a reply, and may lose or alter none. */
async function expectWhole(program, { patientId, changes, replies }) {
  const patient = await program.addDevice({ id: patientId });
  expect(await patient.pullAll()).toMatchObject(changes);
  for (const { memberId, path, body } of replies) {
    const member = await program.addDevice({ id: memberId });
    expect((await member.get(path)).body, path).toMatchObject(body);
  }
  const [{ objectKey }] = await patient.records('progressPhoto');
  const { url } = (await patient.get(`/media/${objectKey}`)).body;
  const photo = await (await fetch(new URL(url, program.url))).arrayBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg' });
  return patient;
}

for (const archive of readdirSync(RELEASES).filter(name => name.endsWith('.tar.gz'))) {
  test(`${archive}: the database opens whole, and the app sends its outbox`, async ({
    program,
    open,
  }) => {
    const release = await unpack(archive);
    program.clock.set(release.now);
    await program.restart(async () => {
      await rm(program.env.DATA_DIR, { recursive: true });
      await cp(join(release.folder, 'data'), program.env.DATA_DIR, { recursive: true });
    });
    const patient = await expectWhole(program, release);

    const origins = release.phone.origins.map(stored => ({ ...stored, origin: program.url }));
    const page = await open(null, { now: release.now, storageState: { cookies: [], origins } });
    await expect
      .poll(async () => (await patient.records('setLog')).map(set => set.exerciseId))
      .toContain('prescribed');
    await expect.poll(() => patient.records('progressPhoto')).toHaveLength(2);
    await openTab(page, 'Messages');
    await expect(part(page, 'message').first()).toHaveText(/Written with no signal.*Sent/);
    await openTab(page, 'Train', 'Bests');
    await expect(text(page, /83\.7\d? kg/).first()).toBeVisible();
    await button(page, /^Resume /).click();
    await expect(button(page, 'Set 1: 10 reps')).toBeVisible();
  });

  test(`${archive}: the backup restores whole`, async ({ program }) => {
    const release = await unpack(archive);
    program.clock.set(release.now);
    const backup = join(release.folder, 'backup.tar.gz');
    await program.restart(() => restoreBackup(program.env, backup, { now: program.clock.now }));
    await expectWhole(program, release);
  });
}
