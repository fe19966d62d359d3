import { openClient } from './support/coach';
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
import {
  eaten,
  entry,
  fillIn,
  now,
  openNutrition,
  prescribedPatient,
  ring,
  rows,
  serverDay,
  sheet,
  YESTERDAY,
} from './support/nutrition';

const AMBER = 'rgb(240, 184, 48)';
test.use({ programOptions: { now } });

test('acceptance 5', async ({ program, open }) => {
  const { patient } = await prescribedPatient(program);
  const page = await openNutrition(open, patient);
  for (const [Name, Calories] of [
    ['Stew', '1,200'],
    ['Pie', '900'],
  ]) {
    await button(page, 'Add food').click();
    await button(page, 'Enter by hand').click();
    await fillIn(sheet(page), { Name, Calories, Protein: '65', Carbs: '100', Fat: '30' });
    await button(sheet(page), 'Log 1 food').click();
    await expect(rows(page, 'Lunch').last()).toContainText(Name);
  }

  async function expectOverInAmber() {
    const calories = ring(page, 'Calories');
    await expect(calories).toHaveAttribute('aria-valuetext', '100 kcal over');
    await expect(text(calories, '100 over')).toHaveCSS('color', AMBER);
    await expect(calories.locator('path').last()).toHaveCSS('stroke', AMBER);
    await expect(ring(page, 'Protein')).toHaveAttribute('aria-valuetext', '10 g over');
    await expect(ring(page, 'Carbs')).toHaveAttribute('aria-valuetext', '20 g left');
  }
  await expectOverInAmber();
  await expectAccessible(page);
  await openTab(page, 'Today');
  await expectOverInAmber();
  await expect
    .poll(async () => (await serverDay(patient)).remaining)
    .toEqual({ kcal: -100, proteinG: -10, carbsG: 20, fatG: 10 });
});

test('an entry is rescaled once, moved, deleted and copied, all offline', async ({
  program,
  open,
}) => {
  const meals = [entry('Pie', 300), entry('Oats', 400, YESTERDAY, 'breakfast')];
  const { patient } = await prescribedPatient(program, meals);
  const page = await openNutrition(open, patient);
  await expect(eaten(page)).toContainText('300');
  await goOffline(page);
  async function editPie(change) {
    await button(page, /^Pie/).click();
    await change();
    await button(sheet(page), 'Save').click();
  }

  await editPie(() => field(page, 'Amount').fill('2'));
  await editPie(() => choice(sheet(page), 'Dinner').click());
  await expect(rows(page, 'Dinner')).toHaveText([/2 servings.*600/]);
  await button(page, /^Pie/).click();
  await expectAccessible(page);
  await button(sheet(page), 'Delete').click();
  await expect(rows(page, 'Dinner')).toHaveCount(0);
  await button(page, 'Undo').click();
  await editPie(() => sheet(page).getByLabel('Day').fill(YESTERDAY));
  await expect(eaten(page)).toHaveText(/Eaten0/);

  await button(page, 'Copy yesterday’s breakfast').click();
  await expect(eaten(page)).toContainText('400');
  await button(page, 'Undo').click();
  await button(page, 'Copy yesterday’s meals').click();
  await expect(eaten(page)).toContainText('1,000');
  await button(page, 'More for dinner').click();
  await button(page, 'Delete all of these').click();
  await button(page, 'Dismiss').click();
  await page.getByRole('switch', { name: /everything I ate/ }).click();
  await button(page, 'Previous day').click();
  await expect(eaten(page)).toContainText('1,000');

  await goOnline(page);
  await expect
    .poll(() => serverDay(patient))
    .toMatchObject({ status: 'logged', totals: { kcal: 400 } });
  expect((await serverDay(patient, YESTERDAY)).totals).toMatchObject({
    kcal: 1000,
    proteinG: 30.12,
  });
});

test('the coach reviews and prescribes, and the patient is told', async ({ program, open }) => {
  const { coach, patient } = await prescribedPatient(program, [
    entry('Roast', 2000, '2026-03-09'),
    entry('Feast', 2100, '2026-03-10'),
    entry('Toast', 300, YESTERDAY),
  ]);
  const [desk, phone] = await Promise.all([open(coach, { now }), open(patient, { now })]);
  await openClient(desk, patient.user.displayName, 'Nutrition');
  const average = part(desk, 'average-kcal');
  await expect(average).toContainText(/2,050 kcal.*2 of 2 days on target/);

  await button(desk, 'Change targets').click();
  await fillIn(desk, { Calories: '1100', 'Note for the patient': 'Just for now' });
  await desk.getByLabel('Starts on').fill('2026-03-10');
  await expect(text(desk, 'The macros add up to 1,990 kcal')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Save targets').click();
  await expect(text(desk, /very low intake[^]*already passed/)).toBeVisible();
  await button(desk, 'Keep editing').click();
  await field(desk, 'Calories').fill('1800');
  await button(desk, 'Save targets').click();
  await button(desk, 'Save anyway').click();

  await choice(desk, 'Week').click();
  await expect(part(desk, 'food-day')).toHaveText([
    /Today.*Not logged/,
    /Yesterday.*Partly logged/,
    /Over.*2,100 \/ 1,800/,
    /On target.*2,000 \/ 2,000/,
  ]);
  await expect(average).toContainText('1 of 2 days on target');
  await expectAccessible(desk);
  await part(desk, 'food-day').nth(2).click();
  await expect(rows(desk, 'Lunch')).toHaveText([/Feast/]);
  await expect(button(desk, /Add food|Feast/)).toHaveCount(0);
  await button(desk, 'Back').click();

  const news = part(phone, 'nutrition-target');
  await expect(news).toContainText(/new nutrition targets.*1,800 kcal.*Just for now/);
  await button(phone, 'Got it').click();
  await expect(news).toHaveCount(0);

  await button(desk, 'Change targets').click();
  await field(desk, 'Calories').fill('1700');
  await desk.getByLabel('Starts on').fill('2026-03-16');
  await button(desk, 'Save targets').click();
  await expect(news).toContainText(/start on Mon, Mar 16.*1,700 kcal/);
  await expect(ring(phone, 'Calories')).toHaveAttribute('aria-valuetext', '1,800 kcal left');

  await button(desk, 'Change targets').click();
  const history = part(desk, 'nutrition-target').filter({ visible: true });
  await expect(history).toHaveText([/Coming/, /In force/, /Ended/]);
  await button(desk, 'Withdraw').click();
  await button(desk, 'Withdraw').click();
  await expect(history).toHaveCount(2);
  await expect(news).toHaveCount(0);
});
