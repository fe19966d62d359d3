import { expect } from '@playwright/test';
import { savePlan } from '../../server/src/training/savePlan';
import { button, labelled, part } from './app';

/** A patient with an active plan. `days` maps each day's title to its items. */
export async function patientWithPlan(program, days, profile) {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach, profile);
  await savePlan(program.context, patient.id, {
    name: 'Foundations',
    coachId: coach.id,
    startDate: '2020-01-06',
    status: 'active',
    days: Object.entries(days).map(([title, items], dayIndex) => ({
      weekIndex: 0,
      dayIndex,
      title,
      items,
    })),
  });
  return patient;
}

/** Types a value on the number pad, key by key, and confirms it. */
export async function typeOnPad(page, name, keys) {
  await button(page, new RegExp(`^${name}: `))
    .last()
    .click();
  const pad = page.getByRole('dialog', { name, exact: true });
  for (const key of keys) await button(pad, key === '.' ? 'Decimal point' : key).click();
  await button(pad, 'Confirm').click();
}

export const logButton = page => button(page, /^Log set \d+$/);

export async function logLift(page, weight) {
  await typeOnPad(page, 'Weight', String(weight));
  await logButton(page).click();
}

/** Searches the open exercise picker and chooses the exercise of exactly that name. */
export async function pickExercise(page, name) {
  await labelled(page, 'Search exercises').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

export async function addExercise(page, name) {
  await button(page, 'Add exercise').click();
  await pickExercise(page, name);
  await expect(page.getByRole('group', { name })).toBeVisible();
}

export const BENCH = {
  exerciseId: 'ex-bench-press',
  targetSets: 3,
  targetReps: 5,
  targetLoadKg: 100,
};
export const banner = page => part(page, 'best-banner');
export const loads = async patient =>
  (await patient.records('setLog')).sort((a, b) => a.setIndex - b.setIndex).map(set => set.loadKg);

export async function startBench({ program, open }, { profile, device } = {}) {
  const patient = await patientWithPlan(program, { Push: [BENCH] }, profile);
  const page = await open(patient, device);
  await button(page, 'Start workout').click();
  await expect(logButton(page)).toBeVisible();
  return { patient, page };
}
