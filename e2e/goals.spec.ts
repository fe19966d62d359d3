import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openTab,
  part,
  test,
  text,
} from './support/fixtures';

// A Wednesday.
const NOW = '2026-06-17T09:00:00Z';
test.use({ programOptions: { now: NOW } });

const routeGoals = async patient => (await patient.get(`/patients/${patient.id}/goals`)).body.goals;
const goalCard = (page, name) => part(page, 'goal').filter({ hasText: name });

async function weighIn(page, kg) {
  await choice(page, 'Measurements').click();
  await button(page, 'Add measurement').click();
  await field(page, 'Weight').fill(kg);
  await button(page, 'Save').click();
  await choice(page, 'Goals').click();
}

test('acceptance 6: a weight goal from 100 to 90 kg shows 50% at 95 kg', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now: NOW });
  await openTab(page, 'Progress', 'Goals');
  await button(page, 'Add goal').click();
  await field(page, 'Current value').fill('100');
  await field(page, 'Target value').fill('100');
  await button(page, 'Save goal').click();
  await expect(text(page, 'Choose a target that differs from where you start.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Target value').fill('90');
  await button(page, 'Save goal').click();

  await weighIn(page, '95');
  await expect(goalCard(page, 'Weight')).toContainText('50%');
  await expectAccessible(page);
  await expect.poll(() => routeGoals(patient)).toMatchObject([{ progress: 50, status: 'active' }]);

  await goOffline(page);
  await weighIn(page, '90');
  await expect(text(page, 'Goal achieved!')).toBeVisible();
  await expect(goalCard(page, 'Weight')).toContainText('Achieved Jun 17');
  await goOnline(page);
  await expect
    .poll(() => routeGoals(patient))
    .toMatchObject([{ progress: 100, status: 'achieved' }]);
});

test('load, weekly and custom goals are set, updated, repeated and abandoned', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push([
    {
      type: 'workoutLog',
      id: 'monday',
      data: { startedAt: '2026-06-15T08:00:00Z', status: 'completed' },
    },
    {
      type: 'setLog',
      id: 'set',
      data: { workoutLogId: 'monday', exerciseId: 'ex-squat', setIndex: 0, reps: 5, loadKg: 100 },
    },
  ]);
  const page = await open(patient, { now: NOW });
  await openTab(page, 'Progress', 'Goals');
  async function addGoal(type, fill) {
    await button(page, 'Add goal').click();
    await choice(page, type).click();
    await fill();
    await button(page, 'Save goal').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await addGoal('Exercise load', async () => {
    await field(page, 'Search exercises').fill('squat');
    await button(page, 'Squat').click();
    await choice(page, 'lb').click();
    await expect(field(page, 'Start value')).toHaveValue('220.5');
    await field(page, 'Target value').fill('250');
  });
  await expect(goalCard(page, 'Squat')).toContainText('100 kg to 113.4 kg');
  await button(page, 'Options for Squat').click();
  await button(page, /Abandon goal/).click();

  await addGoal('Workouts a week', () => field(page, 'Target value').fill('1'));
  await button(page, 'Repeat next week').click();
  await expect(text(page, 'Begins Monday, June 22')).toBeVisible();

  await addGoal('Custom', async () => {
    const typed = { Name: 'Sleep more', Unit: 'hours', 'Current value': '6', 'Target value': '8' };
    for (const [name, value] of Object.entries(typed)) await field(page, name).fill(value);
  });
  await button(page, 'Update progress').click();
  await field(page, 'Current value').fill('6,5');
  await button(page, 'Save goal').click();
  await expect(goalCard(page, 'Sleep more')).toContainText('25%');

  const byKind = async () =>
    (await routeGoals(patient)).map(goal => `${goal.type} ${goal.status} ${goal.progress}`).sort();
  await expect
    .poll(byKind)
    .toEqual([
      'custom active 25',
      'exercise_load abandoned 0',
      'workouts_per_week achieved 100',
      'workouts_per_week active 0',
    ]);
});
