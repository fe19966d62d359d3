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
import { typeOnPad } from './support/training';

const now = '2026-03-12T12:00:00Z';
test.use({ programOptions: { now } });

function workout(title, day, sets, more = {}) {
  const id = title.replace(' ', '-');
  const [startedAt, endedAt] = [`2026-${day}T09:00:00Z`, `2026-${day}T09:40:00Z`];
  return [
    { type: 'workoutLog', id, data: { title, startedAt, endedAt, status: 'completed', ...more } },
    ...sets.map((set, setIndex) => ({
      type: 'setLog',
      id: `${id}-${setIndex}`,
      data: { workoutLogId: id, setIndex, ...set },
    })),
  ];
}
const bench = (loadKg, reps = 5) => ({ exerciseId: 'ex-bench-press', loadKg, reps });
const run = (distanceM, seconds) => ({ exerciseId: 'ex-running', distanceM, seconds });

const HISTORY = [
  ...workout('First day', '02-20', [bench(100), run(5000, 1800), run(200, 40)]),
  ...workout('Second day', '03-04', [bench(80, 8), run(5000, 1700)]),
  ...workout('Third day', '03-10', [bench(105)], {
    exercises: [
      { exerciseId: 'ex-bench-press', targetSets: 3, targetReps: 5, targetLoadKg: 102.5 },
    ],
    effort: 4,
    hadPain: true,
    painNote: 'Left shoulder',
  }),
];

test("Today, Bests and an exercise's page tell the same story", async ({ program, open }) => {
  const patient = await program.addPatient();
  await patient.push(HISTORY);
  const page = await open(patient, { now });
  await expect(button(page, /This week/i)).toContainText(/Workouts1.*Bests1.*Volume525 kg/i);

  await openTab(page, 'Train', 'Bests');
  const recent = page.getByRole('group', { name: 'Recent bests' });
  await expect(recent).toContainText('Heaviest load +5 kg');
  await expect(recent).toContainText('Fastest 5 km 5:40 /km 20 s/km faster');
  await expectAccessible(page);

  await field(page, 'Search exercises').fill('press');
  await expect(part(page, 'trained-exercise')).toHaveText([/Bench Press.*105 kg/]);
  await part(page, 'trained-exercise').click();
  const bests = page.getByRole('group', { name: 'Personal bests' });
  await expect(bests).toContainText(/122\.5 kg.*105 kg × 5\s+Mar 10, 2026/);
  await expect(text(page, '8 reps').locator('..')).toContainText('80 kg');
  await expect(button(page, /Mar 10 .*105 kg × 5, personal best/)).toBeVisible();
  await expectAccessible(page);
});

test('deleting a workout offline moves the best, and undo restores it', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push(HISTORY);
  const page = await open(patient, { now });
  const benchRow = part(page, 'trained-exercise').filter({ hasText: 'Bench Press' });
  async function deleteThirdDay() {
    await choice(page, 'History').click();
    await button(page, /Third day/).click();
    await button(page, 'Delete workout').click();
    await choice(page, 'Bests').click();
    await expect(benchRow).toContainText('100 kg');
  }
  await openTab(page, 'Train', 'Bests');
  await expect(benchRow).toContainText('105 kg');
  await goOffline(page);

  await deleteThirdDay();
  await button(page, 'Undo').click();
  await expect(benchRow).toContainText('105 kg');

  await deleteThirdDay();
  await goOnline(page);
  const serverBests = async () => (await patient.get(`/patients/${patient.id}/bests`)).body.bests;
  await expect
    .poll(serverBests)
    .toContainEqual(expect.objectContaining({ kind: 'max_load', value: 100 }));
});

test('the calendar leads to a workout, shown against its plan', async ({ program, open }) => {
  const patient = await program.addPatient();
  await patient.push(HISTORY);
  const page = await open(patient, { now });
  const cards = part(page, 'past-workout');
  await openTab(page, 'Train', 'History');
  await expect(cards).toHaveText([/Third day/, /Second day/, /First day/]);

  await choice(page, 'Calendar').click();
  await button(page, 'Previous month').click();
  await expect(cards).toHaveText([/First day/]);
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, 'Next month').click();
  await button(page, 'Tuesday, March 10, workout with a personal best').click();
  await expect(cards).toHaveText([/Third day.*1 best.*40 min · 1 set · 525 kg/]);
  await expectAccessible(page);

  await cards.click();
  await expect(page.getByRole('group', { name: 'Bench Press' })).toContainText(
    /Plan: 3 sets · 102\.5 kg × 5.*1 of 3.*105 kg × 5/,
  );
  await expect(text(page, 'Hard')).toBeVisible();
  await expect(text(page, 'Left shoulder')).toBeVisible();
  await expectAccessible(page);
});

test('correcting a past set changes the best', async ({ program, open }) => {
  const patient = await program.addPatient();
  await patient.push([...HISTORY, ...workout('Typo day', '03-11', [bench(150)])]);
  const page = await open(patient, { now });
  await openTab(page, 'Train', 'History');
  await button(page, /Typo day/).click();
  await button(page, 'Edit workout').click();
  await button(page, /^Set 1: 150 kg/).click();
  await typeOnPad(page, 'Weight', '105');
  await button(page, 'Save').click();
  await button(page, 'Done').click();

  const card = page.getByRole('group', { name: 'Bench Press' });
  await expect(card).toContainText('105 kg × 5');
  await expect(card.getByRole('img', { name: 'Personal best' })).toBeHidden();
});

test("a coach reads a client's history in their own units, and cannot change it", async ({
  program,
  open,
}) => {
  const coach = await program.addCoach({ unitSystem: 'imperial' });
  const patient = await program.addPatient(coach, { displayName: 'Sample Client' });
  await patient.push(HISTORY);
  const page = await open(coach, { now });
  await button(page, /Sample Client/)
    .first()
    .click();
  await button(page, /Third day.*Something hurt/).click();
  await expect(text(page, 'Left shoulder')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Bench Press' })).toContainText('231.5 lb × 5');
  await expect(button(page, /(Edit|Delete) workout/)).toHaveCount(0);

  await button(page, /^Bench Press/).click();
  await expect(page.getByRole('group', { name: 'Personal bests' })).toContainText('231.5 lb');
});

test("Today's strip opens History each time, and a pane tapped since is kept", async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  await patient.push(HISTORY);
  const page = await open(patient, { now });
  for (const pane of ['Bests', 'Plans']) {
    await button(page, /This week/i).click();
    await expect(choice(page, 'History')).toBeChecked();
    await choice(page, pane).click();
    await openTab(page, 'Today');
    await openTab(page, 'Train');
    await expect(choice(page, pane)).toBeChecked();
    await openTab(page, 'Today');
  }
});
