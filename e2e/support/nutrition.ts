import { field, openTab, part } from './app';

export const now = '2026-03-12T12:00:00Z';
const TODAY = '2026-03-12';
export const YESTERDAY = '2026-03-11';
const TARGET = { kcal: 2000, proteinG: 120, carbsG: 220, fatG: 70, effectiveFrom: '2026-01-01' };

export const entry = (name, kcal, date = TODAY, meal = 'lunch') => ({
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

export async function prescribedPatient(program, entries = []) {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  await coach.post(`/patients/${patient.id}/nutrition-targets`, TARGET);
  await patient.push(entries);
  return { coach, patient };
}

export async function openNutrition(open, patient) {
  const page = await open(patient, { now });
  await openTab(page, 'Nutrition');
  return page;
}

export const foodField = page => field(page, 'Food, phrase or kcal');
export const ring = (page, name) => page.getByRole('progressbar', { name, exact: true });
export const summary = page => page.getByRole('group', { name: 'Day totals' });
export const eaten = page => part(summary(page), 'kcal-eaten');
export const rows = (page, meal) => part(page.getByRole('group', { name: meal }), 'food-entry');
export const sheet = page => page.getByRole('dialog');
export const serverDay = async (patient, date = TODAY) =>
  (await patient.get(`/patients/${patient.id}/nutrition/${date}`)).body;

export async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}
