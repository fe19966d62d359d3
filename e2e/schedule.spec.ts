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
  part,
  test,
  text,
} from './support/fixtures';
import { logButton, patientWithPlan } from './support/training';

const NOW = '2026-03-02T09:00:00Z';
const PLAN = { Legs: [{ exerciseId: 'ex-squat', targetSets: 1, targetReps: 5, targetLoadKg: 40 }] };
test.use({ programOptions: { now: NOW } });

const row = (page, title) => part(page, 'scheduled-item').filter({ hasText: title, visible: true });
const storedItems = patient => patient.records('scheduledItem');

async function chooseStart(page, date, time) {
  await labelled(page, 'Date').fill(date);
  await labelled(page, 'Time').fill(time);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseOption(page, title, option) {
  await button(page, `Options for ${title}`).click();
  await button(page.getByRole('dialog'), option).click();
}

async function scheduleLegs(page, time) {
  await openTab(page, 'Train', 'Plans');
  await button(page, /Legs/).click();
  await button(page, 'Schedule').click();
  await chooseStart(page, '2026-03-02', time);
  await choice(page, '30 min before').click();
  await save(page);
}

test('acceptance 3: a reminder comes 30 minutes ahead and opens Workout Detail', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, PLAN);
  const page = await open(patient, { now: NOW });
  await page.clock.setFixedTime(NOW);
  await scheduleLegs(page, '09:31');
  await openTab(page, 'Nutrition');
  const reminder = button(page, /Workout reminder/);

  await page.clock.setFixedTime('2026-03-02T09:00:59Z');
  await page.clock.runFor(2000);
  await expect(reminder).toBeHidden();
  await page.clock.setFixedTime('2026-03-02T09:01:00Z');
  await expect(reminder).toContainText('Today at 9:31 AM');

  await reminder.click();
  await expect(page.getByRole('heading', { name: 'Legs' })).toBeVisible();
  await expect(button(page, 'Start workout')).toBeVisible();
  await expect(reminder).toBeHidden();
  const tokens = await program.context.db.selectFrom('pushTokens').selectAll().execute();
  expect(tokens).toMatchObject([{ userId: patient.id, platform: 'web' }]);
});

test('a workout finished offline is done at once, and on the server days later', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, PLAN);
  const page = await open(patient, { now: NOW });
  await scheduleLegs(page, '12:00');
  await openTab(page, 'Today');
  await goOffline(page);
  await button(page, /^Workout, Legs, 12:00/).click();
  await button(page, 'Start workout').click();
  await logButton(page).click();
  await button(page, /^Finish/)
    .first()
    .click();
  await button(page, 'Done').click();
  await openTab(page, 'Today');
  await expect(row(page, 'Legs')).toContainText('Done');

  program.clock.set('2026-03-05T09:00:00Z');
  await program.runJob('markMissedItems');
  const later = await program.addDevice(patient);
  expect(await storedItems(later)).toMatchObject([{ status: 'missed' }]);
  await goOnline(page);
  await expect.poll(() => storedItems(later)).toMatchObject([{ status: 'done' }]);
});

test('an activity survives a failed save, and can be done, passed and moved', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient, { now: NOW });
  await button(page, /Nothing scheduled today/).click();
  await goOffline(page);
  await button(page, 'Add activity').click();
  await field(page, 'Name').fill('Swim');
  await chooseStart(page, '2026-03-02', '07:00');
  await button(page, 'Save').click();
  await expect(text(page, /That time has passed/)).toBeVisible();
  await chooseStart(page, '2026-03-02', '18:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('You are offline');
  await expectAccessible(page);
  await goOnline(page);
  await save(page);

  await chooseOption(page, 'Swim', 'Mark as done');
  await expect(row(page, 'Swim')).toContainText('Done');
  await button(page, 'Undo').click();
  await expect(row(page, 'Swim')).not.toContainText('Done');
  await expectAccessible(page);

  await page.clock.fastForward('34:00:00');
  await expect(row(page, 'Swim')).toContainText('Passed');
  await chooseOption(page, 'Swim', /Pick another time/);
  await chooseStart(page, '2026-03-06', '08:15');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Friday, March 6' })).toBeVisible();
  expect(await storedItems(patient)).toMatchObject([
    { title: 'Swim', startsAt: '2026-03-06T08:15:00.000Z', status: 'scheduled' },
  ]);
});

test('a coach books, moves and cancels, and the patient’s reminder follows', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach, { displayName: 'Morgan' });
  const phone = await open(patient, { now: NOW });
  await phone.evaluate(() => {
    // A headless browser shows no notifications, so this one keeps a list of them.
    window.shown = new Set();
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.shown.add(Object.assign(this, { words: `${title}: ${body}` }));
      }
      close = () => window.shown.delete(this);
    };
  });
  const shown = () => phone.evaluate(() => [...window.shown].map(({ words }) => words));
  await button(phone, 'Settings').click();
  await choice(phone, '15 min before').click();
  await expect(choice(phone, '15 min before')).toBeChecked();
  await button(phone, 'Back').click();

  const desk = await open(coach, { now: NOW, timezoneId: 'Europe/Berlin' });
  await openClient(desk, 'Morgan', 'Schedule');
  await button(desk, 'Book appointment').click();
  await chooseStart(desk, '2026-03-02', '11:00');
  await expect(text(desk, /For Morgan, that is Mon, Mar 2 at 10:00\sAM/)).toBeVisible();
  await save(desk);
  await expect(row(phone, 'Check-in')).toContainText('10:00 AM');
  await chooseOption(desk, 'Check-in', 'Change date or time');
  await chooseStart(desk, '2026-03-02', '12:00');
  await save(desk);
  await expect(row(phone, 'Check-in')).toContainText('11:00 AM');

  await phone.clock.setFixedTime('2026-03-02T10:44:00Z');
  await phone.clock.runFor(2000);
  expect(await shown()).toEqual([]);
  await phone.clock.setFixedTime('2026-03-02T10:45:00Z');
  await expect.poll(shown).toEqual([expect.stringMatching(/^Appointment reminder: Today at 11/)]);

  await chooseOption(desk, 'Check-in', 'Cancel appointment');
  await expect(row(phone, 'Check-in')).toContainText('Cancelled');
  await expect.poll(shown).toEqual([]);
});
