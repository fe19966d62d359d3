import {
  button,
  choice,
  countActions,
  expect,
  expectAccessible,
  field,
  goOffline,
  openTab,
  part,
  restartOffline,
  signInAs,
  test,
  text,
} from './support/fixtures';
import {
  eaten,
  entry,
  fillIn,
  foodField,
  now,
  openNutrition,
  prescribedPatient,
  ring,
  rows,
  serverDay,
  sheet,
  summary,
  YESTERDAY,
} from './support/nutrition';

test.use({ programOptions: { now } });

test('with no signal, each food task takes its few actions, and syncs once', async ({
  program,
  open,
}) => {
  const usuals = [entry('Soup', 250, YESTERDAY), entry('Roll', 120, YESTERDAY)];
  const { patient } = await prescribedPatient(program, usuals);
  const page = await open(undefined, { now });
  const tableFetched = page.waitForEvent('requestfinished', request =>
    /lookup/.test(request.url()),
  );
  await signInAs(page, program, patient);
  await tableFetched;
  await goOffline(page);
  await openTab(page, 'Nutrition');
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
    await part(page, 'food-result').first().click();
    await expect(field(page, 'Amount')).toBeFocused();
    await page.keyboard.type('1,5\nchicken breast');
    await part(page, 'food-result').first().click();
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
  const items = part(page, 'plate-item');
  await expect(items).toHaveText([/Banana/, /2 blorps.*do not know/, /Rice.*weight or a count/]);
  await expect(button(page, 'Log 3 foods')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Find the food').click();
  await foodField(page).fill('egg');
  await part(page, 'food-result').first().click();
  await button(page, /^Rice/).click();
  await field(page, 'Weight').fill('150');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Log 3 foods').click();
  await expect(rows(page, 'Lunch')).toHaveText([/Banana/, /Egg/, /Rice.*150 g/]);
  await expect.poll(() => patient.records('foodEntry')).toHaveLength(3);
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
  await part(page, 'food-result').first().click();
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
  await expect(part(page, 'food-result').first()).toContainText('Apple, raw');
});
