import { providerSettings } from '../server/src/devices/__tests__/wearables';
import { startSimulator } from '../server/src/devices/simulator';
import { button, expect, expectAccessible, test as base, text } from './support/fixtures';

const test = base.extend({
  async simulator({}, provide) {
    const simulator = await startSimulator(() => new Date());
    await provide(simulator);
    await simulator.stop();
  },
  programOptions: ({ simulator }, provide) =>
    provide({ env: providerSettings(simulator, 'FITBIT') }),
});

/** Presses a button that opens the provider's page, agrees there, and comes back to Today. */
async function allowAtProvider(page, name) {
  await button(page, name).click();
  await page.getByRole('link', { name: 'Allow' }).click();
  await expect(text(page, 'Fitbit is linked')).toBeVisible();
  expect(page.url()).not.toContain('link');
}

test('acceptance 12', async ({ program, simulator, open }) => {
  const patient = await program.addPatient();
  const weights = async () => (await patient.records('measurement')).map(({ value }) => value);
  simulator.fitbit.add('weight_kg', 82.4);
  const page = await open(patient);
  await button(page, 'Settings').click();
  await expect(text(page, 'Your program has not set this up')).toBeVisible();

  await allowAtProvider(page, 'Link Fitbit');
  await button(page, 'Settings').click();
  await program.runJob('syncDevices');
  await expect(text(page, /Linked · Last sync/)).toBeVisible();
  expect(await weights()).toEqual([82.4]);
  await expectAccessible(page);

  await button(page, 'Unlink Fitbit').click();
  await button(page, 'Unlink').click();
  await expect(text(page, 'Not linked')).toBeVisible();
  await expect(button(page, 'Link Fitbit')).toBeVisible();

  simulator.fitbit.add('weight_kg', 81.9);
  program.clock.advance(60 * 60_000);
  await program.runJob('syncDevices');
  await program.runJob('revokeDevices');
  expect(await weights()).toEqual([82.4]);
  expect(simulator.fitbit.refreshTokens.size).toBe(0);
});

test('an expired link asks on Today to be linked again', async ({ program, simulator, open }) => {
  const page = await open(await program.addPatient());
  await button(page, 'Settings').click();
  await allowAtProvider(page, 'Link Fitbit');
  await button(page, 'Settings').click();
  simulator.fitbit.revokeAccess();
  await program.runJob('syncDevices');
  await expect(text(page, 'Link expired')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Fitbit has stopped syncing')).toBeVisible();
  await allowAtProvider(page, 'Link again');
  await expect(text(page, 'Fitbit has stopped syncing')).toBeHidden();
});
