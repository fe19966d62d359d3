import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { firstProblem, toStored } from '../../common';
import { goalSchema, goalSchemaIn, goalStanding, isTowardGoal, repeatedGoal } from '..';

const WEDNESDAY = '2026-06-17';
const LOSE = {
  type: 'weight',
  startValue: 100,
  targetValue: 90,
  unit: 'kg',
  startDate: '2026-06-10',
};
const WEEKLY = {
  type: 'workouts_per_week',
  startValue: 0,
  targetValue: 3,
  startDate: '2026-06-10',
};

const june = day => `2026-06-${String(day).padStart(2, '0')}`;
function standing(goal, { values = {}, workouts = [] } = {}, today = WEDNESDAY) {
  const points = Object.entries(values).map(([day, value]) => ({ date: june(day), value }));
  const history = { points, workoutDays: workouts.map(june) };
  return goalStanding(goalSchema.parse(goal), history, today);
}

describe('progress', () => {
  it.each([
    [95, 50, 'active'],
    [104, 0, 'active'],
    [90.1, 99, 'active'],
    [90, 100, 'achieved'],
    [88, 100, 'achieved'],
  ])('from 100 to 90 kg at %d kg is %d percent', (value, progress, status) => {
    expect(standing(LOSE, { values: { 12: value } })).toMatchObject({ progress, status });
  });

  it('is 0 with no reading', () => {
    expect(standing(LOSE)).toMatchObject({ progress: 0, currentValue: 100, status: 'active' });
  });

  it('stays achieved through later drift, and is undone by correcting a typo', () => {
    expect(standing(LOSE, { values: { 12: 89, 15: 92 } })).toMatchObject({
      status: 'achieved',
      progress: 100,
      achievedOn: june(12),
    });
    expect(standing(LOSE, { values: { 12: 98, 15: 92 } }).status).toBe('active');
  });

  it('ignores a low from before the goal began, and a status that a client made up', () => {
    expect(standing({ ...LOSE, status: 'achieved' }, { values: { 2: 85, 10: 100 } }).status).toBe(
      'active',
    );
  });

  it('leaves an abandoned goal abandoned', () => {
    expect(standing({ ...LOSE, status: 'abandoned' }, { values: { 12: 80 } }).status).toBe(
      'abandoned',
    );
  });

  it('counts 100 kg as reaching 220.5 lb', () => {
    const goal = {
      ...LOSE,
      type: 'exercise_load',
      metricKey: 'squat',
      startValue: 80,
      targetValue: toStored(220.5, 'lb'),
    };
    expect(standing(goal, { values: { 12: 100 } })).toMatchObject({
      progress: 100,
      status: 'achieved',
    });
  });

  it.each([
    ['weight_kg', toStored(165, 'lb'), toStored(165.1, 'lb'), 'active'],
    ['weight_kg', 75, toStored(165.3, 'lb'), 'achieved'],
    ['weight_kg', toStored(163.7, 'lb'), 74.3, 'achieved'],
    ['waist_cm', 100, toStored(39.4, 'in'), 'achieved'],
    ['waist_cm', 100, 100.1, 'active'],
  ])(
    'judges %s aimed at %d and read as %d as the screen shows it: %s',
    (metricKey, targetValue, value, status) => {
      const goal = { ...LOSE, type: 'measurement', metricKey, startValue: 110, targetValue };
      expect(standing(goal, { values: { 12: value } }).status).toBe(status);
    },
  );

  it('follows the value that the patient gives a custom goal', () => {
    const goal = { type: 'custom', startValue: 5, targetValue: 8, unit: 'hours' };
    expect(standing({ ...goal, currentValue: 6.5 }).progress).toBe(50);
    expect(standing({ ...goal, currentValue: 8 }).status).toBe('achieved');
  });

  it('stays from 0 to 100 in either direction, and is achieved at 100', () => {
    const kg = fc.integer({ min: 2000, max: 40_000 }).map(hundredths => hundredths / 100);
    fc.assert(
      fc.property(kg, kg, kg, (startValue, targetValue, value) => {
        fc.pre(startValue !== targetValue);
        const { progress, status } = standing(
          { ...LOSE, startValue, targetValue },
          { values: { 12: value } },
        );
        expect(progress).toBeGreaterThanOrEqual(0);
        expect(progress).toBeLessThanOrEqual(100);
        expect(status === 'achieved').toBe(progress === 100);
      }),
      { seed: 5 },
    );
  });

  it('knows that a gain can be the aim', () => {
    expect(isTowardGoal(0.5, { startValue: 60, targetValue: 65 })).toBe(true);
    expect(isTowardGoal(0.5, LOSE)).toBe(false);
  });
});

describe('a weekly goal', () => {
  it('counts from Monday, with two workouts on one day as two', () => {
    expect(standing(WEEKLY, { workouts: [16, 14, 16] })).toMatchObject({
      currentValue: 2,
      status: 'active',
    });
  });

  it('counts all of its first week and none before it', () => {
    expect(standing(WEEKLY, { workouts: [8, 9, 12] })).toMatchObject({
      status: 'achieved',
      achievedOn: june(12),
    });
    expect(standing(WEEKLY, { workouts: [1, 2, 3] }).status).toBe('active');
  });

  it('is repeated from next Monday', () => {
    const again = repeatedGoal(goalSchema.parse({ ...WEEKLY, status: 'achieved' }), WEDNESDAY);
    const workouts = [15, 16, 17];
    expect(again.startDate).toBe(june(22));
    expect(standing(again, { workouts })).toMatchObject({ progress: 0, status: 'active' });
    expect(standing(again, { workouts: [...workouts, 22] }, june(23)).currentValue).toBe(1);
  });
});

describe('the goal record', () => {
  it.each([
    [{ ...LOSE, targetValue: 100 }, 'Choose a target that differs from where you start.'],
    [{ ...LOSE, targetValue: 9 }, 'Enter a weight between 20 and 400 kg.'],
    [{ ...LOSE, type: 'measurement', metricKey: 'neck' }, 'Choose a measurement.'],
    [{ ...LOSE, type: 'exercise_load' }, 'Choose an exercise.'],
    [
      { ...LOSE, type: 'exercise_load', metricKey: 'squat' },
      'Choose a load above where you start.',
    ],
    [{ ...WEEKLY, targetValue: 2.5 }, 'Enter 1 to 21 workouts a week.'],
  ])('refuses %j', (goal, message) => {
    expect(firstProblem(goalSchema.safeParse(goal).error)).toBe(message);
  });

  it('words a range in pounds for someone who reads pounds', () => {
    const { error } = goalSchemaIn('imperial').safeParse({ ...LOSE, targetValue: 9 });
    expect(firstProblem(error)).toBe('Enter a weight between 44.1 and 881.8 lb.');
  });

  it('stores a goal sent in pounds as kilograms, once', () => {
    const goal = goalSchema.parse({ ...LOSE, startValue: 220, targetValue: 200, unit: 'lb' });
    expect(goal).toMatchObject({ unit: 'kg', targetValue: expect.closeTo(90.72) });
    expect(goalSchema.parse(goal)).toEqual(goal);
  });
});
