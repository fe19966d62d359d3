import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openTab,
  part,
  test,
  text,
} from './support/fixtures';
import { BENCH, loads, logButton, patientWithPlan, typeOnPad } from './support/training';

const card = (page, name) => page.getByRole('group', { name });
const tick = (page, name) => page.getByRole('checkbox', { name: `Done with ${name}` });

test('cards are done in any order, and keep what was entered', async ({ program, open }) => {
  const walk = { exerciseId: 'ex-walking', targetSets: 1, targetSeconds: 300 };
  const pushUp = { exerciseId: 'ex-push-up', targetSets: 2, targetReps: 10 };
  const patient = await patientWithPlan(program, { Day: [walk, BENCH, pushUp, walk] });
  const page = await open(patient);
  const [before, after] = [card(page, 'Walking').first(), card(page, 'Walking').last()];
  await button(page, 'Start workout').click();
  await typeOnPad(page, 'Distance', '1.5');
  await button(after, /^Walking/).click();
  await expect(button(after, 'Distance: Not set')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() =>
    new MutationObserver(() => {
      window.sawExtra ||= document.body.textContent.includes('Extra set');
    }).observe(document.body, { subtree: true, childList: true, characterData: true }),
  );
  await logButton(after).click();
  await expect(after).toContainText('1 of 1 set');
  await expect(button(before, 'Distance: 1.5 km')).toBeVisible();
  expect(await page.evaluate(() => window.sawExtra)).toBe(false);
  await page.reload();
  await button(page, 'Resume workout').click();
  await expect(button(before, 'Distance: 1.5 km')).toBeVisible();

  await tick(page, 'Bench Press').click();
  await button(page, /^Log 3 sets as planned/).click();
  await expect(tick(page, 'Bench Press')).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Chest, 1 of 2 done' })).toBeVisible();
  await tick(page, 'Push-Up').click();
  await button(page, /^Skip this exercise/).click();
  await expect(card(page, 'Push-Up')).toContainText('Skipped');
  await tick(page, 'Push-Up').click();
  await expect(button(card(page, 'Push-Up'), 'Log set 1')).toBeVisible();

  await button(page, 'Finish').click();
  await expect(text(page, /entered values for a set that has not been logged/)).toBeVisible();
  await button(page, 'Finish workout').click();
  await button(page, 'Done').click();
  await expect.poll(async () => (await loads(patient)).filter(Boolean)).toEqual([100, 100, 100]);
  await openTab(page, 'Train', 'History');
  await part(page, 'past-workout').click();
  await expect(card(page, 'Walking')).toHaveText([/Skipped/, /1 of 1/]);
  await card(page, 'Bench Press').getByRole('button').click();
  await text(page, 'Every set').scrollIntoViewIfNeeded();
  await expectAccessible(page);
});

test('a goal reached in a workout is cheered after its summary', async ({ program, open }) => {
  const patient = await patientWithPlan(program, { Push: [{ ...BENCH, targetSets: 1 }] });
  const goal = { type: 'exercise_load', metricKey: BENCH.exerciseId, unit: 'kg' };
  await patient.push([
    { type: 'goal', id: 'g', data: { ...goal, startValue: 80, targetValue: 100 } },
  ]);
  const page = await open(patient);
  await button(page, 'Start workout').click();
  await logButton(page).click();
  await expect.poll(() => patient.records('goal')).toMatchObject([{ status: 'achieved' }]);
  expect(await text(page, 'Goal achieved!').count()).toBe(0);
  await button(page, 'Finish workout').click();
  await expect(text(page, 'Workout complete')).toBeVisible();
  expect(await text(page, 'Goal achieved!').count()).toBe(0);
  await button(page, 'Done').click();
  await expect(text(page, 'Goal achieved!')).toBeVisible();
});

test('a set is saved after another device discarded its workout', async ({ program, open }) => {
  const patient = await patientWithPlan(program, { Push: [BENCH] });
  const page = await open(patient);
  await button(page, 'Start workout').click();
  await expect.poll(() => patient.records('workoutLog')).toHaveLength(1);
  await goOffline(page);
  await logButton(page).click();
  const [{ id }] = await patient.records('workoutLog');
  await patient.push([{ type: 'workoutLog', id, data: null }]);
  await goOnline(page);

  await button(page, 'Review').click();
  await expect(text(page, 'Bench Press: 100 kg × 5')).toBeVisible();
  await button(page, /^Correct/).click();
  await button(page, 'Save').click();
  await expect.poll(() => loads(patient)).toEqual([100]);
  await expect(button(page, 'Review')).toBeHidden();
});
