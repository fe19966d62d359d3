import { handOver } from '../server/src/account/handOver';
import { openClient } from './support/coach';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  test,
  text,
} from './support/fixtures';

const storedKeys = page =>
  page.evaluate(async () => {
    const finished = request =>
      new Promise(done => (request.onsuccess = () => done(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const db = await finished(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        keys.push(...(await finished(db.transaction(store).objectStore(store).getAllKeys())));
      }
    }
    return keys.join('\n');
  });

test('a coach invites a patient, corrects the address and ends the enrolment', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const page = await open(coach);
  await expect(text(page, 'No clients yet')).toBeVisible();

  await button(page, 'Invite a patient').click();
  await field(page, 'Name').fill('Sam Rivers');
  await field(page, 'E-mail').fill(' Sma@Example.com');
  await button(page, 'Send invitation').click();
  await expect(text(page, 'Invited, not set up yet')).toBeVisible();
  await expectAccessible(page);

  await openClient(page, 'Sam Rivers');
  await expectAccessible(page);
  await button(page, 'Profile').click();
  await button(page, /^Correct the e-mail/).click();
  await field(page, 'E-mail').fill('sam@example.com');
  const { mailer } = program.context;
  const { send } = mailer;
  mailer.send = () => Promise.reject(new Error('The mail server is down.'));
  await button(page, 'Send invitation').click();
  await expect(text(page, 'The e-mail did not go out')).toBeVisible();
  mailer.send = send;
  await button(page, 'Done').click();
  await expect(text(page, 'sam@example.com')).toBeVisible();

  const sam = await program.signIn('sam@example.com');
  await sam.patch('/me', { timeZone: 'Asia/Tokyo' });
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await expect(text(page, 'Asia/Tokyo')).toBeVisible();
  await expect(button(page, /^Send the invitation again/)).toBeVisible();
  await expect(button(page, /^Correct the e-mail/)).toBeHidden();
  expect(await storedKeys(page)).toContain(sam.id);
  await button(page, /^End enrolment/).click();
  await button(page, 'End enrolment').click();
  await expect(text(page, 'No clients yet')).toBeVisible();
  expect((await sam.get('/me')).status).toBe(401);
  await expect.poll(() => storedKeys(page)).not.toContain(sam.id);
});

test('a client who is handed to another coach leaves the screen and the device', async ({
  program,
  open,
}) => {
  const [from, to] = [await program.addCoach(), await program.addCoach()];
  const sam = await program.addPatient(from, { displayName: 'Sam' });
  const data = { startedAt: new Date().toISOString(), status: 'completed', title: 'Leg day' };
  await sam.push([{ type: 'workoutLog', id: 'w', data: { ...data, hadPain: true } }]);
  const page = await open(from);
  await expect(button(page, /Sam/)).toContainText('Reported pain');
  await openClient(page, 'Sam');
  await expect(text(page, 'Leg day')).toBeVisible();

  await goOffline(page);
  await handOver(program.context.db, { from, to });
  await goOnline(page);
  await expect(text(page, 'No clients yet')).toBeVisible();
  await expect.poll(() => storedKeys(page)).not.toContain(sam.id);
});
