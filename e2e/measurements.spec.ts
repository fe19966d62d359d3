import { dayAt, shiftDay } from '@coachfit/core';
import { openClient } from './support/coach';
import {
  button,
  choice,
  countActions,
  expect,
  expectAccessible,
  field,
  goOffline,
  openTab,
  part,
  restartOffline,
  test,
  text,
} from './support/fixtures';

const NOW = '2026-06-17T09:00:00Z';
const TODAY = dayAt(NOW, 'UTC');
test.use({ programOptions: { now: NOW } });

const reading = (daysAgo, value, more = {}) => {
  const date = shiftDay(TODAY, -daysAgo);
  const data = { metricKey: 'weight_kg', takenAt: `${date}T07:00:00Z`, value, ...more };
  return { type: 'measurement', id: `${data.metricKey}-${daysAgo}`, data };
};
const routePoints = async (patient, metric = 'weight_kg') =>
  (await patient.get(`/patients/${patient.id}/measurements/${metric}`)).body.points;
const openMetric = (page, key = 'weight_kg') =>
  part(page, `metric-${key}`).filter({ visible: true }).last().click();
const dateField = page => page.getByRole('dialog').getByLabel('Date');

test('acceptance 7: a weight of 500 kg is refused with its range, and nothing is saved', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now: NOW });
  await openTab(page, 'Progress');
  await button(page, 'Add measurement').click();
  await button(page, /More measurements/).click();
  await field(page, 'Weight').fill('500');
  await field(page, 'Waist').fill('91');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a weight between 20 and 400 kg.')).toBeVisible();
  await expectAccessible(page);
  expect(await patient.records('measurement')).toEqual([]);

  await field(page, 'Weight').clear();
  await field(page, 'Weight').pressSequentially('93,5');
  await button(page, 'Save').click();
  await expect
    .poll(() => routePoints(patient))
    .toEqual([{ date: TODAY, value: 93.5, source: 'manual' }]);
  expect(await patient.records('measurement')).toHaveLength(2);
  await expect(part(page, 'metric-waist_cm')).toContainText('91.0 cm');
  await expectAccessible(page);
});

test('acceptance 10: a manual 80.0, in three actions from Today, counts over 80.2 from the health store', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push([
    reading(0, 80.2, { source: 'health_store', externalId: 'h1', takenAt: `${TODAY}T20:00:00Z` }),
  ]);
  const page = await open(patient, { now: NOW });
  await expect(part(page, 'metric-weight_kg')).toContainText('Health store');

  const actions = await countActions(page, async () => {
    await button(page, 'Weigh in').click();
    await expect(field(page, 'Weight')).toBeFocused();
    await page.keyboard.type('80');
    await button(page, 'Save').click();
  });
  expect(actions).toBe(3);

  await openMetric(page);
  await expect(part(page, 'chart-readout')).toContainText('80.0 kg');
  await expect(part(page, 'chart').locator('canvas')).toBeVisible({ timeout: 20_000 });
  await expect(part(page, 'reading')).toHaveText([/80\.0 kg.*Counts/, /80\.2 kg.*Health store/]);
  await expect(text(page, /entered by hand counts over/)).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => routePoints(patient))
    .toEqual([{ date: TODAY, value: 80, source: 'manual' }]);
});

test('readings are back-dated, edited and deleted offline, in pounds, far from the home zone', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient(undefined, { unitSystem: 'imperial' });
  await patient.push([reading(3, 84.123), reading(2, 84.5)]);
  const page = await open(patient, { now: NOW, timezoneId: 'America/New_York' });
  await expect(part(page, 'metric-weight_kg')).toContainText('186.3 lb');
  await openMetric(page);
  // Skia's loader throws past every handler if the signal goes in the middle of its download.
  await expect(part(page, 'chart').locator('canvas')).toBeVisible({ timeout: 20_000 });
  await goOffline(page);

  await button(page, 'Add measurement').click();
  await field(page, 'Weight').fill('84');
  await dateField(page).fill(shiftDay(TODAY, -1));
  await button(page, 'Save').click();
  await expect(text(page, /If you meant 84\.0 kg, enter 185\.2 lb/)).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Weight').fill('185.2');
  await button(page, 'Save').click();

  await button(page, /^185\.5 lb/).click();
  await field(page, /Note/).fill('After a holiday');
  await button(page, 'Save').click();
  for (const afterwards of ['Undo', 'Dismiss']) {
    await button(page, /^186\.3 lb/).click();
    await button(page, 'Delete reading').click();
    await expect(part(page, 'reading')).toHaveCount(2);
    await button(part(page, 'toast'), afterwards).click();
  }

  const reconnect = await restartOffline(page);
  await expect(part(page, 'metric-weight_kg')).toContainText('185.2 lb');
  await reconnect();
  await expect
    .poll(() => routePoints(patient))
    .toMatchObject([
      { date: shiftDay(TODAY, -3), value: 84.123 },
      { date: shiftDay(TODAY, -1), value: expect.closeTo(84.005) },
    ]);
});

test("deleting a device's reading can be undone, and otherwise outlasts a restart", async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push([reading(1, 81), reading(0, 80, { source: 'health_store', externalId: 'h' })]);
  const page = await open(patient, { now: NOW });
  const readings = part(page, 'reading');
  async function deleteLatest() {
    await readings.first().click();
    await button(page, 'Delete reading').click();
    await expect(readings).toHaveCount(1);
  }
  await openMetric(page);
  await deleteLatest();
  await button(page, 'Undo').click();
  await expect(readings).toHaveCount(2);
  await page.clock.fastForward('00:30');
  await deleteLatest();
  expect(await routePoints(patient)).toHaveLength(2);

  await page.reload();
  await expect(part(page, 'metric-weight_kg')).toContainText('81.0');
  await page.clock.fastForward('00:30');
  await expect.poll(() => routePoints(patient)).toMatchObject([{ value: 81 }]);
});

test('ten years of weight are read by dragging and by keyboard, and two dates compared', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient(undefined, { heightCm: 180 });
  const recent = Array.from({ length: 28 }, (_, daysAgo) => reading(daysAgo, 81 + daysAgo / 10));
  await patient.push([reading(3650, 104), ...recent]);
  const page = await open(patient, { now: NOW });
  await openTab(page, 'Progress');
  await expect(text(page, '25.0')).toBeVisible();
  await button(page, /Compare two dates/).click();
  await expect(page.getByRole('group', { name: 'Weight' })).toContainText('−23 kg');
  await button(page, 'Back').click();

  await openMetric(page);
  await expect(text(page, '−0.7 kg')).toBeVisible();
  await choice(page, 'All time').click();
  const chart = page.getByRole('slider', { name: /29 days recorded, from 104\.0 kg/ });
  await chart.hover();
  await page.mouse.down();
  await page.mouse.move(60, (await chart.boundingBox()).y + 100, { steps: 6 });
  await page.mouse.up();
  await expect(part(page, 'chart-readout')).toContainText(/104\.0 kg.*2016/);
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /May 21, 2026, 83\.7 kg/);
});

test('a coach reads a client in their own units and records a reading at an appointment', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  await coach.patch('/me', { unitSystem: 'imperial' });
  const patient = await program.addPatient(coach, { displayName: 'Sample Client' });
  await patient.push([reading(1, 80)]);
  const page = await open(coach, { now: NOW });
  await openClient(page, 'Sample Client', 'Measurements');
  await openMetric(page);
  await expect(part(page, 'chart-readout')).toContainText('176.4 lb');

  await button(page, 'Add measurement').click();
  await field(page, 'Weight').fill('175');
  await button(page, 'Save').click();
  await expect(button(page, /^175\.0 lb.*Taken by the coach/)).toBeVisible();
  await expect(button(page, /^176\.4 lb/)).toBeHidden();
  expect(await routePoints(patient)).toMatchObject([
    { value: 80 },
    { date: TODAY, value: expect.closeTo(79.38) },
  ]);
});

test('a finger scrolls the page over the chart, and drags across it, even without WebGL', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push(
    Array.from({ length: 30 }, (_, daysAgo) => reading(daysAgo, 80 + daysAgo / 10)),
  );
  const page = await open(patient, { now: NOW, hasTouch: true });
  await page.evaluate(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openMetric(page);
  const chart = part(page, 'chart');
  await expect(chart.locator('svg')).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function swipe(dx, dy) {
    const y = (await chart.boundingBox()).y + 120;
    await touch('touchStart', { x: 300, y });
    for (let step = 1; step <= 8; step++)
      await touch('touchMove', { x: 300 + dx * step, y: y + dy * step });
    await touch('touchEnd');
  }
  const { y: top } = await chart.boundingBox();
  await swipe(-35, 0);
  await expect(part(page, 'chart-readout')).toContainText('82.9 kg');
  await swipe(0, -15);
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(top - 50);
  await expect(part(page, 'chart-readout')).toContainText('82.9 kg');
});
