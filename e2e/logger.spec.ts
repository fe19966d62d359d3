import {
  button,
  choice,
  countActions,
  expect,
  expectAccessible,
  field,
  goOffline,
  openTab,
  restartOffline,
  test,
  text,
} from './support/fixtures';
import { addExercise, logButton, logLift, patientWithPlan, typeOnPad } from './support/training';

const BENCH = { exerciseId: 'ex-bench-press', targetSets: 3, targetReps: 5, targetLoadKg: 100 };
const banner = page => page.getByTestId('best-banner');
const loads = async patient =>
  (await patient.records('setLog')).sort((a, b) => a.setIndex - b.setIndex).map(set => set.loadKg);

async function startBench({ program, open }, { profile, device } = {}) {
  const patient = await patientWithPlan(program, { Push: [BENCH] }, profile);
  const page = await open(patient, device);
  await button(page, 'Start workout').click();
  await expect(logButton(page)).toBeVisible();
  return { patient, page };
}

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
  await banner(page).click();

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

test('a double tap logs one set, and nothing in the next exercise', async ({ program, open }) => {
  const squat = { ...BENCH, exerciseId: 'ex-squat' };
  const patient = await patientWithPlan(program, { Both: [{ ...BENCH, targetSets: 1 }, squat] });
  const page = await open(patient, { now: new Date() });
  await button(page, 'Start workout').click();
  await expect(logButton(page)).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await logButton(page).dblclick();
  const next = page.getByRole('group', { name: 'Squat' });
  await logButton(next).click({ force: true });
  await page.clock.resume();
  await logLift(page, 60);
  await expect(button(next, 'Set 1: 60 kg × 5')).toBeVisible();
  await expect.poll(async () => (await loads(patient)).sort()).toEqual([100, 60]);
});

test('values out of range, doubtful or not stored are never lost silently', async ({
  program,
  open,
}) => {
  const { patient, page } = await startBench(
    { program, open },
    { profile: { unitSystem: 'imperial' } },
  );
  await typeOnPad(page, 'Weight', '2500');
  await expect(text(page, 'Enter a weight between 0 and 2,204.6 lb.')).toBeVisible();
  await field(page, 'Weight').fill('');
  await field(page, 'Weight').pressSequentially('93,5');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Weight: 93.5 lb')).toBeVisible();

  await typeOnPad(page, 'Reps', '0');
  await expect(text(page, 'Enter whole reps between 1 and 1,000.')).toBeVisible();
  await field(page, 'Reps').fill('191');
  await button(page, 'Confirm').click();
  await logButton(page).click();
  await expect(text(page, 'Is that right?')).toBeVisible();
  await button(page, 'Change it').click();
  await typeOnPad(page, 'Reps', '19');

  await page.evaluate(() => {
    window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await logButton(page).click();
  await expect(page.getByRole('group', { name: 'Bench Press' }).getByRole('alert')).toContainText(
    /not.* saved?/,
  );
  await expect(button(page, 'Skip the rest')).toBeHidden();
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.put));
  await button(page, 'Log set 1').click();
  await expect(button(page, 'Set 1: 93.5 lb × 19')).toBeVisible();
  await expect.poll(() => patient.records('setLog')).toMatchObject([{ reps: 19 }]);
});

test('a deleted typo frees the best, and an edit touches only its own set', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, { Push: [{ ...BENCH, targetSets: 5 }] });
  const page = await open(patient);
  await button(page, 'Start workout').click();
  await logButton(page).click();
  await logLift(page, 400);
  await button(page, 'Yes, save it').click();
  await button(page, /^Set 2: 400 kg/).click();
  await button(page, 'Delete set').click();
  await button(page, 'Undo').click();
  await button(page, /^Set 2: 400 kg/).click();
  await button(page, 'Delete set').click();
  await button(page, 'Dismiss').click();

  await logLift(page, 105);
  await expect(banner(page)).toContainText('100 kg → 105 kg');
  await logLift(page, 150);
  await button(page, 'Set 3: 150 kg × 5, personal best').click();
  await typeOnPad(page, 'Weight', '105');
  await button(page, 'Save').click();
  await expect(button(page, 'Set 3: 105 kg × 5')).toBeVisible();
  await expect(button(page, 'Set 2: 105 kg × 5, personal best')).toBeVisible();
  await expect.poll(() => loads(patient)).toEqual([100, 105, 105]);
});

test('timers keep real time, and a night is not part of the workout', async ({ program, open }) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now: new Date() });
  await goOffline(page);
  await button(page, 'Start a free workout').click();
  await button(page, 'Add exercise').click();
  await page.getByLabel('Search exercises', { exact: true }).fill('Doorway hold');
  await button(page, 'Create “Doorway hold”').click();
  await choice(page, 'Time').click();
  await button(page, 'Save exercise').click();

  await button(page, 'Start stopwatch').click();
  await button(page, 'Back, keeping the workout open').click();
  await page.clock.fastForward('05:00');
  await button(page, 'Resume workout').click();
  await logButton(page).click();
  await expect(button(page, /^Set 1: 5:\d\d$/)).toBeVisible();

  await expect(page.getByTestId('rest-left')).toHaveText(/^1:[23]\d$/);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('rest-left')).toHaveText(/^0:[123]\d$/);
  await page.clock.fastForward('14:00:00');
  await expect(text(page, /was left open/)).toBeVisible();
  await button(page, 'Finish').click();
  await expect(text(page, /^[56] min$/)).toBeVisible();
});

test('a past workout takes its place in history, and later bests follow', async ({
  program,
  open,
}) => {
  const { patient, page } = await startBench({ program, open });
  await logButton(page).click();
  await logLift(page, 105);
  await expect(banner(page)).toBeVisible();
  await banner(page).click();
  await button(page, 'Back, keeping the workout open').click();

  await openTab(page, 'Train', 'History');
  await button(page, 'Log a past workout').click();
  await button(page, 'Add the sets').click();
  await addExercise(page, 'Bench Press');
  expect(await patient.records('workoutLog')).not.toContainEqual(
    expect.objectContaining({ status: 'completed' }),
  );
  await logLift(page, 110);
  await expect(button(page, 'Set 1: 110 kg × 10')).toBeVisible();
  await expect(button(page, 'Skip the rest')).toBeHidden();
  await button(page, 'Done').click();
  await expect(text(page, '45 min')).toBeVisible();
  await button(page, 'Done').click();

  await choice(page, 'Plans').click();
  await button(page, 'Start a free workout').click();
  await button(page, 'Go back to it').click();
  await expect(button(page, 'Set 2: 105 kg × 5')).toBeVisible();
  await button(page, 'Use 110 kg × 10 from last time').click();
  await expect(button(page, 'Reps: 10')).toBeVisible();
});
