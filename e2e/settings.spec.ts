import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goOffline,
  test,
  text,
} from './support/fixtures';

test('changing units or the name never alters the stored height', async ({ program, open }) => {
  const patient = await program.addPatient(undefined, { heightCm: 170 });
  const page = await open(patient);
  await button(page, 'Settings').click();
  await choice(page, /Imperial/).click();
  await expect(text(page, '5 ft 7 in')).toBeVisible();
  await expectAccessible(page);

  await button(page, new RegExp(patient.email)).click();
  await field(page, 'Name').fill('');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name of 1 to 80 characters.')).toBeVisible();
  await field(page, 'Name').fill('<b>Sam</b>');
  await button(page, 'Save').click();
  await expect(text(page, '<b>Sam</b>')).toBeVisible();
  expect((await patient.get('/me')).body).toMatchObject({ unitSystem: 'imperial', heightCm: 170 });
});

test('signing out works with no signal', async ({ program, open }) => {
  const page = await open(await program.addPatient());
  await button(page, 'Settings').click();
  await goOffline(page);
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

async function deleteAccount(page, { email }) {
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await field(page, 'Type your e-mail to confirm').fill(email);
  await button(page, 'Delete my account').click();
}

test('a patient deletes their account, and a coach with patients is told to hand over', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const desk = await open(coach);
  await deleteAccount(desk, coach);
  await expect(desk.getByRole('alert')).toContainText('hand them over');

  const [phone, otherPhone] = [await open(patient), await open(patient)];
  await deleteAccount(phone, patient);
  await expect(text(phone, 'Your account has been deleted.')).toBeVisible();
  await expect(button(otherPhone, 'Send me a code')).toBeVisible();
  expect((await patient.get('/me')).status).toBe(401);
});
