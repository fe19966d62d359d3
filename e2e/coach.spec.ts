import { openClient } from './support/coach';
import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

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
  const stranger = await program.signIn('sma@example.com');

  await openClient(page, 'Sam Rivers');
  await expectAccessible(page);
  await button(page, 'Profile').click();
  await button(page, /^Correct the e-mail/).click();
  await field(page, 'E-mail').fill('sam@example.com');
  await button(page, 'Send invitation').click();
  await expect(text(page, 'sam@example.com')).toBeVisible();
  expect((await stranger.get('/me')).status).toBe(401);

  const sam = await program.signIn('sam@example.com');
  expect(await storedKeys(page)).toContain(sam.id);
  await button(page, /^End enrolment/).click();
  await button(page, 'End enrolment').click();
  await expect(text(page, 'No clients yet')).toBeVisible();
  expect((await sam.get('/me')).status).toBe(401);
  await expect.poll(() => storedKeys(page)).not.toContain(sam.id);
});
