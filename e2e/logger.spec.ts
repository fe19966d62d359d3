import {
  button,
  choice,
  countActions,
  expect,
  expectAccessible,
  goOffline,
  labelled,
  openTab,
  part,
  restartOffline,
  test,
  text,
} from './support/fixtures';
import {
  banner,
  BENCH,
  loads,
  logButton,
  logLift,
  patientWithPlan,
  startBench,
} from './support/training';

test('acceptance 4: 105 kg × 5 after 100 kg × 5 is a new personal best', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, { Push: [{ ...BENCH, cue: 'Feet flat' }] });
  const page = await open(patient);
  await openTab(page, 'Train');
  await expect(text(page, 'Foundations')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^1 Push/).click();
  await expect(text(page, '3 sets · 100 kg × 5')).toBeVisible();
  await button(page, 'Start workout').click();
  await expect(text(page, 'Feet flat')).toBeVisible();

  await button(page, 'Log set 1').click();
  await expect(button(page, 'Set 1: 100 kg × 5')).toBeVisible();
  await expect(text(page, 'New personal best')).toBeHidden();
  await button(page, 'Increase Weight').click();
  await button(page, 'Increase Weight').click();
  await button(page, 'Log set 2').click();
  await expect(text(page, 'New personal best')).toBeVisible();
  await expect(banner(page)).toContainText('Heaviest load 100 kg → 105 kg+5 kg');
  await expect(banner(page)).toContainText('Estimated 1RM 116.7 kg → 122.5 kg+5.8 kg');
  await expectAccessible(page);

  await button(page, 'Finish').click();
  await button(page, 'Finish workout').click();
  await expect(text(page, '1 personal best')).toBeVisible();
  await expect(text(page, '2 of 3 planned sets')).toBeVisible();
  await choice(page, 'Hard').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await choice(page, 'Bests').click();
  await expect(text(page, /105 kg/).first()).toBeVisible();
  await expect
    .poll(() => patient.records('workoutLog'))
    .toMatchObject([{ status: 'completed', effort: 4 }]);
});

test('a workout logged offline survives a kill, and reaches the server once', async ({
  program,
  open,
}) => {
  const { patient, page } = await startBench({ program, open });
  await goOffline(page);
  await logButton(page).click();
  await logLift(page, 105);
  await expect(banner(page)).toBeVisible();
  await logLift(page, 102.5);
  await expect(button(page, 'Finish workout')).toBeVisible();

  const reconnect = await restartOffline(page);
  await openTab(page, 'Nutrition');
  await button(page, 'Resume Push').click();
  for (const name of ['100 kg × 5', '105 kg × 5, personal best', '102.5 kg × 5']) {
    await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
  }
  await expect(banner(page)).toBeHidden();
  await button(page, 'Finish workout').click();
  await button(page, 'Done').click();
  expect(await loads(patient)).toEqual([]);

  await reconnect();
  await expect.poll(() => loads(patient)).toEqual([100, 105, 102.5]);
  const { body } = await patient.get(`/patients/${patient.id}/bests`);
  expect(Object.fromEntries(body.bests.map(best => [best.kind, best.value]))).toEqual({
    max_load: 105,
    est_1rm: 122.5,
  });
  const tablet = await open(patient);
  await openTab(tablet, 'Train', 'Bests');
  await expect(text(tablet, /105 kg/).first()).toBeVisible();
});

test('a planned set is one action, in pounds on a small phone too', async ({ program, open }) => {
  const items = [
    {
      ...BENCH,
      targetSets: 2,
      cue: 'Feet flat, and lower the bar slowly to the middle of your chest',
    },
    { exerciseId: 'ex-push-up', targetSets: 1, targetReps: 12 },
    { exerciseId: 'ex-plank', targetSets: 1, targetSeconds: 45 },
    { exerciseId: 'ex-walking', targetSets: 1, targetDistanceM: 2000, targetSeconds: 1500 },
  ];
  const patient = await patientWithPlan(program, { Mixed: items }, { unitSystem: 'imperial' });
  const page = await open(patient, { viewport: { width: 360, height: 640 } });
  await button(page, 'Start workout').click();

  const turns = ['Bench Press', 'Bench Press', 'Push-Up', 'Plank', 'Walking'];
  const actions = await countActions(page, async () => {
    for (const [at, name] of turns.entries()) {
      const log = button(page.getByRole('group', { name }), `Log set ${at === 1 ? 2 : 1}`);
      await expect(log).toBeInViewport({ ratio: 1 });
      if (at > 0) await expect(button(page, 'Skip the rest')).toBeVisible();
      await log.click();
    }
  });
  expect(actions).toBe(turns.length);
  await expect(button(page, 'Finish workout')).toBeInViewport();
  await expect(button(page, 'Skip the rest')).toBeHidden();
  // Shown as 220.5 lb and 1.24 mi, but stored as the coach set them.
  await expect.poll(async () => (await loads(patient)).filter(Boolean)).toEqual([100, 100]);
  await expect
    .poll(() => patient.records('setLog'))
    .toContainEqual(expect.objectContaining({ distanceM: 2000 }));
});

test('the set that is due follows the steppers, and a tap on it logs it', async ({
  program,
  open,
}) => {
  const { patient, page } = await startBench({ program, open });
  const due = part(page, 'due-set');
  await due.click();
  await button(page, 'Increase Weight').click();
  await expect(due).toHaveText('Set 2102.5 kg × 5');
  await expect(button(page, /^Set \d:/)).toHaveCount(1);
  await expect(text(page, 'New personal best')).toBeHidden();
  await expectAccessible(page);

  await due.click();
  await expect(banner(page)).toContainText('100 kg → 102.5 kg');
  await due.click();
  await expect(button(page, 'Finish workout')).toBeVisible();
  await button(page, /^Bench Press/).click();
  await expect(button(page, /^Set \d:/)).toHaveCount(3);
  await expect(due).toBeHidden();
  await expect.poll(() => loads(patient)).toEqual([100, 102.5, 102.5]);
});

test('a double tap logs one set, and nothing in the next exercise', async ({ program, open }) => {
  const squat = { ...BENCH, exerciseId: 'ex-squat' };
  const patient = await patientWithPlan(program, { Both: [{ ...BENCH, targetSets: 1 }, squat] });
  const page = await open(patient, { now: new Date() });
  await button(page, 'Start workout').click();
  await expect(logButton(page)).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await logButton(page).dblclick();
  await expect(button(page, 'Set 1: 100 kg × 5')).toBeVisible();
  await page.clock.runFor(50);
  const next = page.getByRole('group', { name: 'Squat' });
  await logButton(next).click({ force: true });
  await page.clock.resume();
  await logLift(page, 60);
  await expect(button(next, 'Set 1: 60 kg × 5')).toBeVisible();
  await expect.poll(async () => (await loads(patient)).sort()).toEqual([100, 60]);
});

test('timers keep real time, and a night is not part of the workout', async ({ program, open }) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now: new Date() });
  await button(page, 'Start a free workout').click();
  await goOffline(page);
  await button(page, 'Add exercise').click();
  await labelled(page, 'Search exercises').fill('Doorway hold');
  await button(page, 'Create “Doorway hold”').click();
  await choice(page, 'Time').click();
  await button(page, 'Save exercise').click();

  await button(page, 'Start stopwatch').click();
  await button(page, 'Back, keeping the workout open').click();
  await page.clock.fastForward('05:00');
  await button(page, 'Resume workout').click();
  await logButton(page).click();
  await expect(button(page, /^Set 1: 5:\d\d$/)).toBeVisible();

  await expect(part(page, 'rest-left')).toHaveText(/^1:[23]\d$/);
  await page.clock.fastForward('01:00');
  await expect(part(page, 'rest-left')).toHaveText(/^0:[123]\d$/);
  await page.clock.fastForward('14:00:00');
  await expect(text(page, /was left open/)).toBeVisible();
  await button(page, 'Finish').click();
  await expect(text(page, /^[56] min$/)).toBeVisible();
});

test('a touch logs one set, and a drag from the button logs none', async ({ program, open }) => {
  const { patient, page } = await startBench({ program, open }, { device: { hasTouch: true } });
  const { x, y } = await logButton(page).boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 230, y: y + 20 });
  await touch('touchMove', { x: x + 130, y: y + 20 });
  await touch('touchEnd');

  await button(page, 'Increase Weight').click();
  await logButton(page).tap();
  await expect(button(page, 'Log set 2')).toBeVisible();
  await expect.poll(() => loads(patient)).toEqual([102.5]);
});
