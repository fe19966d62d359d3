import { existsSync } from 'node:fs';
import { DAY_MS, MINUTE_MS } from '@coachfit/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainImage, startProgram, upload, uploadedKey } from '../../test-utils';
import { imagePath } from '../files';

let program, coach, patient, neighbour, otherCoach;
beforeAll(async () => {
  program = await startProgram({ now: '2027-01-06T12:00:00Z' });
  [coach, otherCoach] = [await program.addCoach(), await program.addCoach()];
  [patient, neighbour] = [await program.addPatient(coach), await program.addPatient(coach)];
});
afterAll(() => program.stop());

const download = async path => Buffer.from(await (await fetch(program.url + path)).arrayBuffer());
const whoSees = key =>
  Promise.all(
    [patient, coach, neighbour, otherCoach].map(
      async member => (await member.get(`/media/${key}`)).status === 200,
    ),
  );
async function isOnDisk(key) {
  await program.runJob('sweepImages');
  return existsSync(imagePath(program.context.settings, key, 'full'));
}

test('an upload is turned upright, scaled down and stripped of its location', async () => {
  const sideways = await plainImage(4096, 2048)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { objectKey } = (await upload(patient, sideways)).body;
  const { url, thumbnailUrl } = (await patient.get(`/media/${objectKey}`)).body;

  const full = await sharp(await download(url)).metadata();
  expect([full.width, full.height, full.exif]).toEqual([1024, 2048, undefined]);
  expect(await sharp(await download(thumbnailUrl)).metadata()).toMatchObject({ height: 480 });
});

test.each([
  ['text', async () => Buffer.from('not a picture'), 400, 'not a photo'],
  ['an empty file', async () => Buffer.alloc(0), 400, 'not a photo'],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'not a photo',
  ],
  ['15 MB and a byte', async () => Buffer.alloc(15 * 1024 * 1024 + 1), 413, '15 MB'],
  ['51 megapixels', () => plainImage(8500, 6000).png().toBuffer(), 413, '50 megapixels'],
])('%s is refused', async (_name, bytes, status, message) => {
  expect(await upload(patient, await bytes())).toMatchObject({
    status,
    body: { message: expect.stringContaining(message) },
  });
});

test('a link stops working when it is altered or old', async () => {
  const [key, otherKey] = [await uploadedKey(patient), await uploadedKey(neighbour)];
  const { thumbnailUrl } = (await patient.get(`/media/${key}`)).body;
  expect((await program.stranger.get(thumbnailUrl)).status).toBe(200);
  for (const altered of [
    thumbnailUrl.replace(key, otherKey),
    thumbnailUrl.replace('thumbnail', 'full'),
    thumbnailUrl.replace('expires=1', 'expires=2'),
    thumbnailUrl.split('?')[0],
  ]) {
    expect(await program.stranger.get(altered)).toMatchObject({ status: 403 });
  }
  program.clock.advance(10 * MINUTE_MS);
  expect((await program.stranger.get(thumbnailUrl)).body.message).toContain('expired');
});

test('a progress photo is for the patient and their coach, until it is posted on purpose', async () => {
  const objectKey = await uploadedKey(patient);
  expect(await whoSees(objectKey)).toEqual([true, false, false, false]);
  await patient.post('/photos', { objectKey, pose: 'front' });
  expect(await whoSees(objectKey)).toEqual([true, true, false, false]);

  const post = await patient.post('/posts', { body: 'Look!', imageKey: objectKey });
  expect(await whoSees(objectKey)).toEqual([true, true, true, true]);
  await patient.delete(`/posts/${post.body.id}`);
  expect(await whoSees(objectKey)).toEqual([true, true, false, false]);
  expect(await isOnDisk(objectKey)).toBe(true);
});

test("nobody can attach another member's image", async () => {
  const key = await uploadedKey(patient);
  expect((await neighbour.post('/photos', { objectKey: key, pose: 'side' })).status).toBe(400);
  expect((await coach.post('/posts', { body: 'Look', imageKey: key })).status).toBe(400);
  const socket = await neighbour.connect();
  socket.send({ type: 'message.send', clientId: 'c1', imageKey: key });
  expect(await socket.next('error')).toMatchObject({ status: 400, clientId: 'c1' });
  expect(await whoSees(key)).toEqual([true, false, false, false]);
});

test('a retried photo is added once, and stays deleted with its files', async () => {
  const owner = await program.addPatient(coach);
  const photo = { id: 'photo-1', objectKey: await uploadedKey(owner), pose: 'back' };
  await owner.post('/photos', photo);
  await owner.post('/photos', photo);
  expect(await owner.records('progressPhoto')).toMatchObject([{ ...photo, date: '2027-01-06' }]);

  expect((await neighbour.delete('/photos/photo-1')).status).toBe(404);
  await owner.delete('/photos/photo-1');
  await owner.post('/photos', photo);
  expect(await owner.records('progressPhoto')).toEqual([]);
  expect(await isOnDisk(photo.objectKey)).toBe(false);
});

test('an upload that is never attached goes after a week', async () => {
  const key = await uploadedKey(patient);
  expect(await isOnDisk(key)).toBe(true);
  program.clock.advance(7 * DAY_MS);
  expect(await isOnDisk(key)).toBe(false);
});
