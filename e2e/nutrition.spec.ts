import { openClient } from './support/coach';
import {
  button,
  choice,
  countActions,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openTab,
  restartOffline,
  signInAs,
  test,
  text,
} from './support/fixtures';

const now = '2026-03-12T12:00:00Z';
const [TODAY, YESTERDAY] = ['2026-03-12', '2026-03-11'];
const AMBER = 'rgb(240, 184, 48)';
const TARGET = { kcal: 2000, proteinG: 120, carbsG: 220, fatG: 70, effectiveFrom: '2026-01-01' };
test.use({ programOptions: { now } });

const entry = (name, kcal, date = TODAY, meal = 'lunch') => ({
  type: 'foodEntry',
  id: `${date}-${name}`,
  data: {
    name,
    kcal,
    date,
    meal,
    amount: 1,
    unit: 'serving',
    proteinG: 10.04,
    carbsG: 20,
    fatG: 5,
  },
});

async function prescribedPatient(program, entries = []) {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await coach.post(`/patients/${patient.id}/nutrition-targets`, TARGET);
  await patient.push(entries);
  return { coach, patient };
}

async function openNutrition(open, patient) {
  const page = await open(patient, { now });
  await openTab(page, 'Nutrition');
  return page;
}

const foodField = page => field(page, 'Food, phrase or kcal');
const ring = (page, name) => page.getByRole('progressbar', { name, exact: true });
const summary = page => page.getByRole('group', { name: 'Day totals' });
const eaten = page => summary(page).getByTestId('kcal-eaten');
const rows = (page, meal) => page.getByRole('group', { name: meal }).getByTestId('food-entry');
const sheet = page => page.getByRole('dialog');
const serverDay = async (patient, date = TODAY) =>
  (await patient.get(`/patients/${patient.id}/nutrition/${date}`)).body;

async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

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

test('with no signal, each food task takes its few actions, and syncs once', async ({
  program,
  open,
}) => {
  const usuals = [entry('Soup', 250, YESTERDAY), entry('Roll', 120, YESTERDAY)];
  const { patient } = await prescribedPatient(program, usuals);
  const page = await open(patient, { now });
  const tableFetched = page.waitForEvent('requestfinished', request =>
    /lookup/.test(request.url()),
  );
  await openTab(page, 'Nutrition');
  await tableFetched;
  await goOffline(page);
  const lunch = rows(page, 'Lunch');

  const twoRecentFoods = await countActions(page, async () => {
    await button(page, /^Log Soup/).click();
    await button(page, /^Log Roll/).click();
    await expect(lunch).toHaveText([/Soup/, /Roll/]);
  });
  const quickAdd = await countActions(page, async () => {
    await button(page, 'Add food').click();
    await page.keyboard.type('350');
    await button(page, 'Log 1 food').click();
    await expect(lunch.last()).toContainText(/Quick add.*Macros not known.*350/);
  });
  const phrase = await countActions(page, async () => {
    await button(page, 'Add food').click();
    await page.keyboard.type('2 eggs and 150g rice');
    await button(page, 'Log 2 foods').click();
    await expect(lunch).toContainText([/Egg, cooked.*2 × large/, /Rice, cooked.*150 g/]);
  });
  const picking = await countActions(page, async () => {
    await button(page, 'Add food').click();
    await page.keyboard.type('apple');
    await page.getByTestId('food-result').first().click();
    await expect(field(page, 'Amount')).toBeFocused();
    await page.keyboard.type('1,5\nchicken breast');
    await page.getByTestId('food-result').first().click();
    await field(page, 'Weight').fill('200');
    await button(page, 'Log 2 foods').click();
    await expect(lunch).toContainText([/Apple, raw.*1\.5 × medium/, /Chicken breast.*200 g/]);
  });
  expect({ twoRecentFoods, quickAdd, phrase, picking }).toEqual({
    twoRecentFoods: 2,
    quickAdd: 3,
    phrase: 3,
    picking: 8,
  });

  const reconnect = await restartOffline(page);
  await openTab(page, 'Nutrition');
  await expect(lunch).toHaveCount(7);
  expect(await patient.records('foodEntry')).toHaveLength(2);
  await reconnect();
  await expect.poll(() => patient.records('foodEntry')).toHaveLength(9);
  const { totals, remaining } = await serverDay(patient);
  await expect(eaten(page)).toContainText(totals.kcal.toLocaleString('en'));
  await expect(ring(page, 'Protein')).toHaveAttribute(
    'aria-valuetext',
    `Up to ${Math.round(remaining.proteinG)} g left`,
  );
});

test('what is refused or not understood is shown, and what was typed is kept', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await openNutrition(open, patient);
  await expect(text(summary(page), /no targets for this day/)).toBeVisible();
  await button(page, 'Add food').click();
  await foodField(page).fill('5001');
  await expect(page.getByRole('alert')).toHaveText('Enter between 0 and 5,000 kcal.');
  await expect(button(page, 'Log 1 food')).toBeDisabled();

  await button(page, 'Enter by hand').click();
  const typed = { Name: 'x'.repeat(81), Amount: '-1', Calories: '5001', Fat: '-2' };
  await fillIn(sheet(page), typed);
  await button(sheet(page), 'Log 1 food').click();
  const reasons = {
    Name: /1 to 80/,
    Amount: /amount between/,
    Calories: /5,000 kcal/,
    Fat: /2,000 g/,
  };
  for (const [label, reason] of Object.entries(reasons)) {
    await expect(field(sheet(page), label)).toHaveValue(typed[label]);
    await expect(field(sheet(page), label).locator('../..').getByRole('alert')).toHaveText(reason);
  }
  await field(sheet(page), 'Name').fill(' ');
  await expect(text(page, reasons.Name)).toBeVisible();
  await button(sheet(page), 'Close').click();
  await button(page, 'Discard').click();

  await foodField(page).fill('a banana, 2 blorps and 150 rice');
  const items = page.getByTestId('plate-item');
  await expect(items).toHaveText([/Banana/, /2 blorps.*do not know/, /Rice.*weight or a count/]);
  await expect(button(page, 'Log 3 foods')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Find the food').click();
  await foodField(page).fill('egg');
  await page.getByTestId('food-result').first().click();
  await button(page, /^Rice/).click();
  await field(page, 'Weight').fill('150');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Log 3 foods').click();
  await expect(rows(page, 'Lunch')).toHaveText([/Banana/, /Egg/, /Rice.*150 g/]);
  await expect.poll(() => patient.records('foodEntry')).toHaveLength(3);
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

test('custom foods and saved meals are made, logged, changed and deleted', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now });
  await openTab(page, 'Nutrition', 'My foods');
  await button(page, 'New custom food').click();
  await choice(page, 'Per 100 g').click();
  await fillIn(sheet(page), { Name: 'Gran’s granola', Calories: '450', Protein: '9,5' });
  await button(sheet(page), 'Save').click();

  await button(page, 'New meal').click();
  await field(page, 'Meal name').fill('Bowl');
  await foodField(page).fill('granola');
  await page.getByTestId('food-result').first().click();
  await field(page, 'Weight').fill('40');
  await button(page, 'Save meal').click();
  await button(page, /^Bowl.*180/).click();
  await foodField(page).fill('200g milk');
  await button(page, 'Save meal').click();
  await expect(button(page, /^Bowl.*2 foods/)).toBeVisible();
  await expectAccessible(page);

  await choice(page, 'Day').click();
  await button(page, 'Add food to dinner').click();
  await button(page, 'Log Bowl, 2 foods').click();
  await button(page, 'Back').click();
  await choice(page, 'My foods').click();
  await button(page, /^Gran’s granola/).click();
  await field(page, 'Calories').fill('100');
  await button(sheet(page), 'Save').click();
  await expect
    .poll(() => patient.records('customFood'))
    .toMatchObject([{ kcal: 100, proteinG: 9.5 }]);
  await button(page, /^Gran’s granola/).click();
  await button(sheet(page), 'Delete').click();
  await button(page, /^Bowl/).click();
  await button(page, 'Delete meal').click();

  await choice(page, 'Day').click();
  await expect(rows(page, 'Dinner')).toHaveText([/Gran’s granola.*40 g.*180/, /Milk.*200 g/]);
  await expect.poll(() => patient.records('savedMeal')).toEqual([]);
  expect(await patient.records('customFood')).toEqual([]);
});

test('the coach reviews and prescribes, and the patient is told', async ({ program, open }) => {
  const { coach, patient } = await prescribedPatient(program, [
    entry('Roast', 2000, '2026-03-09'),
    entry('Feast', 2100, '2026-03-10'),
    entry('Toast', 300, YESTERDAY),
  ]);
  const [desk, phone] = await Promise.all([open(coach, { now }), open(patient, { now })]);
  await openClient(desk, patient.user.displayName, 'Nutrition');
  const average = desk.getByTestId('average-kcal');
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
  await expect(desk.getByTestId('food-day')).toHaveText([
    /Today.*Not logged/,
    /Yesterday.*Partly logged/,
    /Over.*2,100 \/ 1,800/,
    /On target.*2,000 \/ 2,000/,
  ]);
  await expect(average).toContainText('1 of 2 days on target');
  await expectAccessible(desk);
  await desk.getByTestId('food-day').nth(2).click();
  await expect(rows(desk, 'Lunch')).toHaveText([/Feast/]);
  await expect(button(desk, /Add food|Feast/)).toHaveCount(0);
  await button(desk, 'Back').click();

  const news = phone.getByTestId('nutrition-target');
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
  const history = desk.getByTestId('nutrition-target').filter({ visible: true });
  await expect(history).toHaveText([/Coming/, /In force/, /Ended/]);
  await button(desk, 'Withdraw').click();
  await button(desk, 'Withdraw').click();
  await expect(history).toHaveCount(2);
  await expect(news).toHaveCount(0);
});

test('search says when the food list could not be fetched, and recovers', async ({
  program,
  open,
}) => {
  const page = await open(undefined, { now });
  await page.route(/lookup/, route => route.abort('internetdisconnected'));
  await signInAs(page, program, await program.addPatient());
  await button(page, 'Add food').click();
  await foodField(page).fill('350');
  await expect(button(page, 'Log 1 food')).toBeEnabled();
  await foodField(page).fill('apple');
  await expect(page.getByRole('alert')).toContainText('food list has not loaded');
  await page.unroute(/lookup/);
  await button(page, 'Try again').click();
  await expect(page.getByTestId('food-result').first()).toContainText('Apple, raw');
});
