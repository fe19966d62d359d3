import { kcalOfMacros, nutrientOverDays, daysInRange } from '@coachfit/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startProgram } from '../../test-utils';

const now = '2026-03-12T12:00:00Z';
const TARGET = { kcal: 2000, proteinG: 120, carbsG: 220, fatG: 70, effectiveFrom: '2026-03-01' };
const LUNCH = { date: '2026-03-12', meal: 'lunch', name: 'Stew', amount: 1, unit: 'serving' };
const entry = (id, values) => ({
  type: 'foodEntry',
  id,
  data: { ...LUNCH, kcal: 500, proteinG: 30, carbsG: 50, fatG: 20, ...values },
});

describe('nutrition', () => {
  let program, coach, patient;
  beforeAll(async () => {
    program = await startProgram({ now });
    coach = await program.addCoach();
  });
  beforeEach(async () => {
    patient = await program.addPatient(coach);
  });
  afterAll(() => program.stop());

  const targets = () => `/patients/${patient.id}/nutrition-targets`;
  const prescribe = values => coach.post(targets(), { ...TARGET, ...values });
  const day = async (date = LUNCH.date) =>
    (await patient.get(`/patients/${patient.id}/nutrition/${date}`)).body;

  it('invents no target, and tells an unlogged day from a zero', async () => {
    expect(await day()).toMatchObject({ target: null, remaining: null, status: 'not_logged' });
  });

  it('follows the entries as they are added, retried and deleted', async () => {
    await prescribe();
    const meals = [entry('a', { kcal: 1200 }), entry('b', { kcal: 900 })];
    await patient.push(meals);
    await patient.push(meals);
    expect(await day()).toMatchObject({
      target: { kcal: 2000, proteinG: 120, carbsG: 220, fatG: 70 },
      totals: { kcal: 2100, proteinG: 60, carbsG: 100, fatG: 40 },
      remaining: { kcal: -100, proteinG: 60, carbsG: 120, fatG: 30 },
    });
    await patient.push([{ type: 'foodEntry', id: 'b', data: null }]);
    expect((await day()).totals.kcal).toBe(1200);
  });

  it('keeps each day to the target then in force', async () => {
    const { body } = await prescribe({ note: ' Easy does it ', setBy: 'someone-else' });
    expect(body).toMatchObject({ ...TARGET, patientId: patient.id, setBy: coach.id });
    expect(await patient.records('nutritionTarget')).toEqual([{ ...body, note: 'Easy does it' }]);
    await prescribe({ kcal: 1800, effectiveFrom: '2026-03-10' });
    const kcalOn = async date => (await day(date)).target?.kcal;
    expect(await Promise.all(['2026-02-28', '2026-03-09', '2026-03-10'].map(kcalOn))).toEqual([
      undefined,
      2000,
      1800,
    ]);
  });

  it('lets the later of two targets for one day win, and stores a retry once', async () => {
    for (const kcal of [1900, 1700, 1700, 1900]) {
      await prescribe({ kcal });
      expect((await day()).target.kcal).toBe(kcal);
    }
    expect(await patient.records('nutritionTarget')).toHaveLength(3);
  });

  it('withdraws only a change that has not begun', async () => {
    const current = await prescribe();
    await prescribe({ kcal: 1500, effectiveFrom: '2026-03-13' });
    const coming = await prescribe({ kcal: 1600, effectiveFrom: '2026-03-13' });
    expect((await coach.delete(`${targets()}/${current.body.id}`)).status).toBe(400);
    expect((await patient.delete(`${targets()}/${coming.body.id}`)).status).toBe(403);
    expect((await coach.delete(`${targets()}/${coming.body.id}`)).status).toBe(204);
    expect((await day('2026-03-13')).target.kcal).toBe(2000);
  });

  it('names unknown macros, and counts a light day once it is marked complete', async () => {
    await prescribe();
    await patient.push([entry('quick', { proteinG: null, fatG: undefined })]);
    expect(await day()).toMatchObject({
      status: 'partly_logged',
      incomplete: ['proteinG', 'fatG'],
    });
    const mark = id => ({ type: 'completeFoodDay', id, data: { date: LUNCH.date } });
    const { rejected } = await patient.push([mark('2026-03-11'), mark(LUNCH.date)]);
    expect(rejected.map(({ id }) => id)).toEqual(['2026-03-11']);
    expect((await day()).status).toBe('logged');
  });

  it.each([
    [{ kcal: -1 }, /0 and 5,000 kcal/],
    [{ kcal: 5001 }, /0 and 5,000 kcal/],
    [{ fatG: -0.1 }, /0 and 2,000 g/],
    [{ amount: -1 }, /amount between/],
    [{ name: '  ' }, /1 to 80/],
    [{ name: 'x'.repeat(81) }, /1 to 80/],
  ])('refuses %j alone', async (values, message) => {
    const atTheLimits = entry('good', { kcal: 5000, name: 'x'.repeat(80) });
    const { rejected } = await patient.push([entry('bad', values), atTheLimits]);
    expect(rejected).toEqual([
      { type: 'foodEntry', id: 'bad', message: expect.stringMatching(message) },
    ]);
    expect((await day()).totals.kcal).toBe(5000);
  });

  it('refuses a bad target or date in plain words', async () => {
    expect(await prescribe({ kcal: 0 })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('whole kcal') },
    });
    expect((await prescribe({ effectiveFrom: '2026-02-30' })).status).toBe(400);
    expect(await day('2026-02-30')).toEqual({ message: 'Enter a real date.' });
  });

  it('is for the patient and their own coach, and only the coach prescribes', async () => {
    for (const other of [await program.addCoach(), await program.addPatient(coach)]) {
      expect((await other.get(`/patients/${patient.id}/nutrition/2026-03-12`)).status).toBe(404);
      expect((await other.post(targets(), TARGET)).status).toBe(404);
    }
    expect((await patient.post(targets(), TARGET)).status).toBe(403);
    expect((await coach.get(`/patients/${patient.id}/nutrition/2026-03-12`)).status).toBe(200);
  });
});

it('gives the sample patient a month that is mostly, not always, on target', async () => {
  const program = await startProgram({ now, demo: true });
  try {
    const alex = await program.signIn('alex@example.com');
    const days = [];
    for (const date of daysInRange('2026-02-01', '2026-02-28')) {
      days.push((await alex.get(`/patients/${alex.id}/nutrition/${date}`)).body);
    }
    const { daysOnTarget } = nutrientOverDays(days, 'kcal');
    expect(daysOnTarget).toBeGreaterThan(14);
    expect(daysOnTarget).toBeLessThan(28);
    for (const target of await alex.records('nutritionTarget')) {
      expect(Math.abs(kcalOfMacros(target) - target.kcal)).toBeLessThan(25);
    }
  } finally {
    await program.stop();
  }
}, 60_000);
