// Saves what this release stores, on the server and in the app, for every later release to open.
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { create } from 'tar';
import { version } from '../../package.json';
import { chromiumLaunchOptions } from '../../scripts/lib/chromium';
import { openClinic, TODAY } from '../../server/src/__tests__/clinic';
import { createBackup } from '../../server/src/backup/createBackup';
import { NOW } from '../../server/src/devices/__tests__/wearables';
import { bodyOf, plainImage } from '../../server/src/test-utils';
import { button, field, goOffline, openTab, signInAs, text } from '../support/app';
import { WEB_DIR } from '../support/fixtures';
import { pickPhoto } from '../support/photos';
import { logButton } from '../support/training';

/** Leaves a set of a running workout, a message and a photo waiting to be sent. */
async function fillOutbox(page) {
  await expect(button(page, 'Start workout')).toBeVisible();
  await goOffline(page);
  await openTab(page, 'Messages');
  await field(page, 'Write a message').fill('Written with no signal');
  await button(page, 'Send').click();
  await expect(text(page, /Queued/)).toBeVisible();
  await openTab(page, 'Progress', 'Photos');
  await button(page, 'Add photo').click();
  await pickPhoto(page, 'Gallery', await plainImage().jpeg().toBuffer());
  await expect(text(page, 'Waiting to upload')).toBeVisible();
  await openTab(page, 'Today');
  await button(page, 'Start workout').click();
  await logButton(page).click();
  await expect(button(page, /^Set 1: /)).toBeVisible();
}

const folder = await mkdtemp(join(tmpdir(), 'coachfit-release-'));
const save = (name, value) => writeFile(join(folder, name), JSON.stringify(value));
const clinic = await openClinic({ WEB_DIR });
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const { program, coach, patient, home, postId, threadId } = await clinic.enrol();
  const phone = await browser.newContext({ timezoneId: 'UTC', reducedMotion: 'reduce' });
  await phone.clock.install({ time: NOW });
  const page = await phone.newPage();
  await page.goto(program.url);
  await signInAs(page, program, patient);
  await fillOutbox(page);
  await save('phone.json', await phone.storageState({ indexedDB: true }));

  const ofPatient = ['bests', 'goals', 'measurements/weight_kg', `nutrition/${TODAY}`];
  const requests = [
    ...ofPatient.map(path => [patient, `${home}/${path}`]),
    ...['/me', '/imports', '/posts', `/posts/${postId}`].map(path => [patient, path]),
    [coach, `/threads/${threadId}/messages`],
    [coach, `${home}/plan-drafts`],
  ];
  const replies = [];
  for (const [{ id, get }, path] of requests) {
    replies.push({ memberId: id, path, body: bodyOf(await get(path)) });
  }
  const changes = await patient.pullAll();
  await save('expected.json', { now: NOW, patientId: patient.id, changes, replies });

  await cp(await createBackup(program.context), join(folder, 'backup.tar.gz'));
  await program.restart(() =>
    cp(program.env.DATA_DIR, join(folder, 'data'), {
      recursive: true,
      filter: path => !path.endsWith('backups'),
    }),
  );
  const file = join(import.meta.dirname, `${version}.tar.gz`);
  await create({ file, cwd: folder, gzip: true, portable: true }, ['.']);
  console.log(file);
} finally {
  await browser.close();
  await clinic.stop();
  await rm(folder, { recursive: true });
}
