import sharp from 'sharp';
import { openClient } from './support/coach';
import {
  button,
  choice,
  expect,
  expectAccessible,
  goOffline,
  openTab,
  restartOffline,
  test,
  text,
} from './support/fixtures';
import { expectPictureLoaded, pickPhoto } from './support/photos';

test('acceptance 9: a progress photo is in the grid, seen by the coach and by nobody else', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach, { displayName: 'The Patient' });
  const neighbour = await program.addPatient(coach);
  const [phone, desk, other] = await Promise.all([open(patient), open(coach), open(neighbour)]);

  await openTab(phone, 'Progress', 'Photos');
  await button(phone, 'Add photo').click();
  await pickPhoto(phone, 'Gallery', Buffer.from('not a picture'));
  await expect(text(phone, 'That file is not a photo.')).toBeVisible();
  await choice(phone, 'Side').click();
  await pickPhoto(phone, 'Camera');
  await expectPictureLoaded(phone, /^Side/);
  await expectAccessible(phone);

  await openClient(desk, 'The Patient', 'Photos');
  await expectPictureLoaded(desk, /^Side/);

  await button(other, 'Community').click();
  await expect(text(other, 'No posts yet')).toBeVisible();
  const [{ objectKey }] = await patient.records('progressPhoto');
  expect((await neighbour.get(`/media/${objectKey}`)).status).toBe(404);

  const { url } = (await coach.get(`/media/${objectKey}`)).body;
  const stored = await (await fetch(program.url + url)).arrayBuffer();
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1536, height: 2048 });
});

test('photos taken offline survive a restart, upload once, compare and delete', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient);
  await openTab(page, 'Progress', 'Photos');
  await expect(text(page, 'No photos yet')).toBeVisible();
  await goOffline(page);
  for (const count of [1, 2]) {
    await button(page, 'Add photo').click();
    await choice(page, 'Front').click();
    await pickPhoto(page);
    await expect(text(page, 'Waiting to upload')).toHaveCount(count);
  }
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, /2 changes have not been sent yet/)).toBeVisible();

  const reconnect = await restartOffline(page);
  await openTab(page, 'Progress', 'Photos');
  await expect(text(page, 'Waiting to upload')).toHaveCount(2);
  await reconnect();
  await expect(text(page, 'Waiting to upload')).toHaveCount(0);
  expect(await patient.records('progressPhoto')).toHaveLength(2);

  await button(page, 'Compare').click();
  await expect(text(page, 'Taken on the same day')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Front/)
    .first()
    .click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Front/)).toHaveCount(1);
  expect(await patient.records('progressPhoto')).toHaveLength(1);
});
