import { button, expect, expectAccessible, field, openTab, test, text } from './support/fixtures';
import { BENCH, logButton, patientWithPlan } from './support/training';

/** Spoils the first record of a type on its way out, so that the server really refuses it. */
async function refuseNext(page, type, spoilt) {
  let isArmed = true;
  await page.route('**/sync', route => {
    const postData = route.request().postDataJSON();
    const change = isArmed && postData.changes.find(each => each.type === type);
    if (change) {
      Object.assign(change.data, spoilt);
      isArmed = false;
    }
    return route.fallback({ postData });
  });
}

async function correct(page, summary) {
  await button(page, 'Review').click();
  await expect(text(page.getByRole('dialog'), summary)).toBeVisible();
  await button(page, /^Correct/).click();
}

test('a refused reading, goal and workout are offered for correction', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, { Push: [{ ...BENCH, targetSets: 1 }] });
  const page = await open(patient);

  await refuseNext(page, 'measurement', { value: 900 });
  await button(page, 'Weigh in').click();
  await field(page, 'Weight').fill('90');
  await button(page, 'Save').click();
  await correct(page, 'Weight · 90.0 kg');
  await field(page, 'Weight').fill('91');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(() => patient.records('measurement')).toMatchObject([{ value: 91 }]);

  await refuseNext(page, 'goal', { targetValue: 91 });
  await openTab(page, 'Progress', 'Goals');
  await button(page, 'Add goal').click();
  await field(page, 'Target value').fill('85');
  await button(page, 'Save goal').click();
  await correct(page, 'Weight · 91.0 kg to 85.0 kg');
  await field(page, 'Target value').fill('86');
  await button(page, 'Save goal').click();
  await expect.poll(() => patient.records('goal')).toMatchObject([{ targetValue: 86 }]);

  await openTab(page, 'Today');
  await button(page, 'Start workout').click();
  await logButton(page).click();
  await expect.poll(() => patient.records('setLog')).toHaveLength(1);
  await refuseNext(page, 'workoutLog', { endedAt: '2020-01-01T00:00:00.000Z' });
  await button(page, 'Finish workout').click();
  await correct(page, /^Push · /);
  await field(page, 'Length').fill('45');
  await button(page, 'Save').click();
  await expect.poll(() => patient.records('workoutLog')).toMatchObject([{ status: 'completed' }]);
  await expect(button(page, 'Review')).toBeHidden();
  await expect(text(page, '45 min')).toBeVisible();
});
