import { button, choice, expect, field, labelled, openTab, test, text } from './support/fixtures';
import {
  addExercise,
  banner,
  BENCH,
  loads,
  logButton,
  logLift,
  patientWithPlan,
  startBench,
  typeOnPad,
} from './support/training';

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

test('a workout can be rearranged as it goes, and corrected afterwards', async ({
  program,
  open,
}) => {
  const plank = { exerciseId: 'ex-plank', targetSets: 1, targetSeconds: 30 };
  const squat = { ...BENCH, exerciseId: 'ex-squat', targetSets: 1 };
  const patient = await patientWithPlan(program, { Mixed: [BENCH, plank, squat] });
  const page = await open(patient);
  const choose = async (name, option) => {
    await button(page, `Options for ${name}`).click();
    await button(page, option).click();
  };
  await button(page, 'Start workout').click();
  await page.getByRole('checkbox', { name: 'Warm-up' }).click();
  await typeOnPad(page, 'Weight', '40');
  await button(page, 'Log warm-up').click();
  await expect(button(page, 'Weight: 100 kg')).toBeVisible();
  await button(page, 'Log set 1').click();

  await choose('Plank', 'Skip this exercise');
  await choose('Squat', 'Move up');
  await choose('Squat', 'Add a note');
  await field(page, 'Note').fill('Rack 2');
  await button(page, 'Save').click();
  await choose('Bench Press', 'Swap for another exercise');
  await button(page.getByRole('dialog'), /^Push-Up/).click();
  for (const [name, number] of [
    ['Push-Up', 1],
    ['Push-Up', 2],
    ['Squat', 1],
  ]) {
    await button(page.getByRole('group', { name }), `Log set ${number}`).click();
  }
  await button(page, 'Finish workout').click();
  await expect(text(page, '4 of 7 planned sets')).toBeVisible();
  await button(page, 'Done').click();

  await openTab(page, 'Train', 'History');
  await button(page, /Mixed/).click();
  await button(page, 'Edit workout').click();
  await button(page, /Change date and time/).click();
  await labelled(page, 'Date').fill('2024-05-06');
  await field(page, 'Length').fill('50');
  await button(page, 'Save').click();
  await expect(button(page, /May 6.*50 min/)).toBeVisible();
  await expect
    .poll(() => patient.records('workoutLog'))
    .toMatchObject([
      {
        date: '2024-05-06',
        exercises: [
          { exerciseId: 'ex-bench-press', skipped: true },
          { exerciseId: 'ex-push-up', targetSets: 2 },
          { exerciseId: 'ex-squat', note: 'Rack 2' },
          { exerciseId: 'ex-plank', skipped: true },
        ],
      },
    ]);
});
