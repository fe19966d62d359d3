import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  signInAs,
  test,
  text,
} from './support/fixtures';

test('acceptance 1: an invited patient signs in, onboards and sees an empty Today', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient(undefined, { onboarded: false });
  const page = await open(undefined, { timezoneId: 'America/New_York' });
  await expectAccessible(page);
  await signInAs(page, program, patient);
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await signInAs(page, program, patient);

  await choice(page, /Imperial/).click();
  await field(page, 'Year of birth').fill('1961');
  await field(page, 'Height, feet').fill('57');
  await button(page, 'Continue').click();
  await expect(text(page, 'Enter a height between 3 ft 0 in and 8 ft 2 in.')).toBeVisible();
  await field(page, 'Height, feet').fill('5');
  await field(page, 'Inches').fill('7');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, /Skip/).click();
  await button(page, 'Not now').click();

  await expect(text(page, 'Nothing scheduled today')).toBeVisible();
  await expectAccessible(page);
  expect((await patient.get('/me')).body).toMatchObject({
    unitSystem: 'imperial',
    birthYear: 1961,
    heightCm: expect.closeTo(170.18),
    timeZone: 'America/New_York',
    onboarded: true,
  });

  await page.reload();
  await expect(text(page, 'Nothing scheduled today')).toBeVisible();
});

test('an unknown e-mail, a wrong code and an expired code are each explained', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open();
  await field(page, 'E-mail').fill('nobody@example.com');
  await button(page, 'Send me a code').click();
  await expect(text(page, 'No program account for this e-mail – contact your coach')).toBeVisible();

  await field(page, 'E-mail').fill(` ${patient.email.toUpperCase()} `);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  const code = program.latestCode(patient.email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/not right/);

  program.clock.advance(11 * 60_000);
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/expired/);
});

test('a call that takes 15 seconds shows a retry row', async ({ program, open }) => {
  const page = await open(await program.addPatient());
  let recover;
  const recovered = new Promise(resolve => (recover = resolve));
  await page.route('**/{me,sync}', route => recovered.then(() => route.continue()));
  await page.reload();
  await expect(text(page, 'The server took too long.')).toBeVisible({ timeout: 25_000 });

  // The server stays slow until the tap, or the app's own retry could take the button away.
  await Promise.all([page.waitForRequest('**/me'), button(page, 'Try again').first().click()]);
  recover();
  await expect(text(page, 'Offline')).toBeHidden({ timeout: 25_000 });
});

test('a second browser tab takes over from the first', async ({ program, open }) => {
  const first = await open(await program.addPatient());
  const second = await first.context().newPage();
  await second.goto(program.url);
  await expect(text(first, 'CoachFit is open in another tab')).toBeVisible();

  await button(first, 'Use it here').click();
  await expect(first.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(text(second, 'CoachFit is open in another tab')).toBeVisible();
});
