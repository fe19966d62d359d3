import { MINUTE_MS } from '@coachfit/core';
import { uploadedKey } from '../server/src/test-utils';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  openTab,
  part,
  restartOffline,
  signInAs,
  test,
  text,
} from './support/fixtures';
import { expectPictureLoaded, pickPhoto } from './support/photos';

async function write(page, words) {
  await field(page, 'Write a message').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Write a message')).toHaveValue('');
}

/** The list is drawn from the bottom up, so the page holds the newest message first. */
const expectNewestFirst = (page, lines) => expect(part(page, 'message')).toHaveText(lines);

async function startChat(program, open) {
  const coach = await program.addCoach({ displayName: 'The Coach' });
  const patient = await program.addPatient(coach, { displayName: 'The Patient' });
  const [phone, desk] = await Promise.all([open(patient), open(coach)]);
  await openTab(desk, 'Inbox');
  return { phone, desk, openThread: () => button(desk, /The Patient/).click() };
}

test('acceptance 8: messages written offline queue, then arrive in order once each', async ({
  program,
  open,
}) => {
  const { phone, desk, openThread } = await startChat(program, open);
  await openTab(phone, 'Messages');
  await goOffline(phone);
  await write(phone, 'First');
  await write(phone, '<i>Second</i>');
  await expectNewestFirst(phone, [/<i>Second<\/i>.*Queued/, /First.*Queued/]);

  const reconnect = await restartOffline(phone);
  await openTab(phone, 'Messages');
  await expect(field(phone, 'Write a message')).toHaveValue('');
  await expectNewestFirst(phone, [/Second.*Queued/, /First.*Queued/]);
  await reconnect();
  await expectNewestFirst(phone, [/Second.*Sent/, /First.*Sent/]);

  await expect(desk.getByRole('tab', { name: /2 unread messages/ })).toBeVisible();
  await expectAccessible(desk);
  await openThread();
  await expectNewestFirst(desk, [/<i>Second<\/i>/, /First/]);
  await expectNewestFirst(phone, [/Second.*Read/, /First.*Read/]);
  await expectAccessible(phone);
});

test('tabs that are built ahead read no message and fetch no food table', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const socket = await coach.connect();
  socket.send({ type: 'message.send', patientId: patient.id, clientId: 'a', body: 'Hello' });
  await socket.next('message.ack');
  const unread = async () => (await patient.get('/threads')).body.threads[0].unread;

  const page = await open(patient);
  await page.getByLabel('Write a message').waitFor({ state: 'attached' });
  await openTab(page, 'Train', 'Bests');
  const fetched = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(fetched.filter(name => name.includes('lookup'))).toEqual([]);
  expect(await unread()).toBe(1);

  await openTab(page, 'Messages');
  await expectNewestFirst(page, [/Hello/]);
  await expect.poll(unread).toBe(0);
});

test('a conversation goes on through a server restart, with typing and photos', async ({
  program,
  open,
}) => {
  const { phone, desk, openThread } = await startChat(program, open);
  await openThread();
  await field(desk, 'Write a message').fill('How was it?');
  await button(desk, 'Back').click();
  await openThread();
  await button(desk, 'Send').click();
  await button(phone, /The Coach.*How was it/).click();

  await field(phone, 'Write a message').fill('x'.repeat(4001));
  await expect(text(desk, 'The Patient is typing…')).toBeVisible();
  await button(phone, 'Send').click();
  await expect(text(phone, 'Write a message of 1 to 4,000 characters.')).toBeVisible();

  await program.restart(async () => {
    await write(phone, 'Hard');
    await button(phone, 'Send a photo').click();
    await pickPhoto(phone);
    await expect(part(phone, 'message')).toHaveCount(3);
    await write(phone, 'But good');
  });
  await expect(part(desk, 'message')).toHaveCount(4, { timeout: 30_000 });
  await expectNewestFirst(desk, [/But good/, /M$/, /Hard/, /How was it\?.*Read/]);
  await expectPictureLoaded(desk, 'Photo');
});

test('a photo still loads when its link lapses before it is shown', async ({ program, open }) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const socket = await coach.connect();
  const imageKey = await uploadedKey(coach);
  socket.send({ type: 'message.send', patientId: patient.id, clientId: 'a', imageKey });
  await socket.next('message.ack');

  const page = await open(undefined, { now: Date.now() });
  async function arriveLate(route) {
    program.clock.advance(12 * MINUTE_MS);
    await page.clock.setSystemTime(Date.now() + 12 * MINUTE_MS);
    await route.continue();
  }
  await page.route(/signature=/, arriveLate, { times: 1 });
  const refusal = page.waitForResponse(reply => /signature=/.test(reply.url()) && !reply.ok());
  await signInAs(page, program, patient);
  await openTab(page, 'Messages');
  await refusal;
  await expectPictureLoaded(page, 'Photo');
});
