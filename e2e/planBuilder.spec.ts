import { openClient } from './support/coach';
import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  labelled,
  openTab,
  restartOffline,
  test,
  text,
} from './support/fixtures';
import { pickExercise } from './support/training';

const group = (page, name) => page.getByRole('group', { name, exact: true });

async function addExercise(page, day, name) {
  await button(group(page, day), 'Add exercise').click();
  await pickExercise(page, name);
}

async function chooseOption(page, subject, option) {
  await button(page, `Options for ${subject}`).click();
  await button(page, new RegExp(`^${option}`)).click();
}

async function newPlan(program, open, coachProfile?) {
  const coach = await program.addCoach(coachProfile);
  const patient = await program.addPatient(coach, { displayName: 'Sam' });
  const other = await program.addPatient(coach, { displayName: 'Kit' });
  const page = await open(coach);
  await openClient(page, 'Sam', 'Plans');
  await button(page, 'New plan').click();
  await field(page, 'Plan name').fill('First steps');
  await addExercise(page, 'Day 1', 'Bench Press');
  return { page, patient, other };
}

test('acceptance 2: a coach assigns a 3-day plan, and Train lists it', async ({
  program,
  open,
}) => {
  const { page, patient } = await newPlan(program, open, { unitSystem: 'imperial' });
  await field(page, 'Name of day 1').fill('Push');
  await button(page, /^Bench Press/).click();
  await field(page, /^Load/).fill('110');
  await field(page, 'Cue').fill('Feet flat');
  await button(page, 'Done').click();
  await chooseOption(page, 'Day 1', 'Copy within this week');
  await field(page, 'Name of day 2').fill('Push again');
  await button(page, 'Add day').click();
  await field(page, 'Name of day 3').fill('Carry');

  await button(page, 'Assign').click();
  await expect(text(page, /“Carry” in week 1 has no exercises/).first()).toBeVisible();
  await button(group(page, 'Day 3'), 'Add exercise').click();
  await labelled(page, 'Search exercises').fill('Laundry basket carry');
  await button(page, /^Create/).click();
  await button(page.getByRole('dialog'), /^(Save|Add|Create)/).click();
  await expect(button(page, /^Laundry basket carry/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await expect(group(page, 'First steps')).toContainText('1 week · 3 days');

  const phone = await open(patient);
  await openTab(phone, 'Train', 'Plans');
  await expect(text(phone, 'No plan yet')).toBeVisible();

  await button(page, 'Edit or assign').click();
  await page.getByLabel('Start date').fill('2020-01-06');
  await button(page, 'Assign').click();
  await expect(group(page, 'First steps')).toContainText('0 of 3 workouts done');
  await expectAccessible(page);

  await expect(group(phone, 'First steps').getByRole('button')).toHaveText([
    /Push/,
    /Push again/,
    /Carry/,
  ]);
  await button(phone, /Push again/).click();
  await expect(text(phone, /49\.9 kg × 10/)).toBeVisible();
  await expect(text(phone, /Feet flat/)).toBeVisible();
  expect(await patient.records('plan')).toMatchObject([{ startDate: '2020-01-06' }]);
  expect(await patient.records('exercise')).toContainEqual(
    expect.objectContaining({ name: 'Laundry basket carry' }),
  );
});

test('a plan survives no signal, a slip of Back and a lost reply', async ({ program, open }) => {
  const { page, patient } = await newPlan(program, open);
  const failure = page.getByRole('alert').filter({ hasNotText: /^Offline/ });
  await goOffline(page);
  await button(page, 'Assign').click();
  await expect(failure).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await goOnline(page);

  const loseReply = async route => route.fetch().then(() => route.abort());
  await page.route('**/plans/*', loseReply, { times: 1 });
  await button(page, 'Assign').click();
  await expect.poll(() => patient.records('plan')).toHaveLength(1);
  await expect(failure).toBeVisible();
  await button(page, 'Assign').click();
  await expect(button(page, 'Edit plan')).toBeVisible();
  expect(await patient.records('plan')).toHaveLength(1);

  await restartOffline(page);
  await openClient(page, 'Sam', 'Plans');
  await expect(group(page, 'First steps')).toContainText('0 of 1 workout done');
});

test('an assigned plan is edited, copied to another client and archived', async ({
  program,
  open,
}) => {
  const { page, patient, other } = await newPlan(program, open);
  await addExercise(page, 'Day 1', 'Plank');
  await button(page, 'Assign').click();
  await button(page, 'Edit plan').click();
  const [firstDay] = await patient.records('planDay');

  await button(page, 'Move Plank up').click();
  await button(page, 'Repeat week 1').click();
  await button(page, 'Save changes').click();
  await expect(group(page, 'First steps')).toContainText('0 of 2 workouts done');
  expect(await patient.records('planDay')).toContainEqual(firstDay);
  const openers = (await patient.records('planItem')).filter(({ order }) => order === 0);
  expect(openers).toMatchObject([{ exerciseId: 'ex-plank' }, { exerciseId: 'ex-plank' }]);

  await chooseOption(page, 'First steps', 'Copy to another client');
  await button(page, /Kit/).click();
  await expect(text(page, 'Saved as a draft for Kit')).toBeVisible();
  await chooseOption(page, 'First steps', 'Archive');
  await expect(text(page, 'No active plan')).toBeVisible();
  await expect(button(page, 'Earlier plans')).toBeVisible();

  await button(page, 'Back').click();
  await field(page, 'Search clients').fill('kit');
  await expect(button(page, /Sam/)).toBeHidden();
  await openClient(page, 'Kit');
  await choice(page, 'Plans').click();
  await expect(group(page, 'First steps')).toContainText('2 weeks · 2 days');
  await expect(button(page, 'Earlier plans')).toBeHidden();
  expect(await other.records('plan')).toEqual([]);
});
