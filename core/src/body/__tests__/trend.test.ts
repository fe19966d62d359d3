import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDay } from '../../common';
import {
  bodyFigures,
  changeSince,
  dailyAverage,
  estimateGoalDate,
  surpriseIn,
  trendOf,
  weeklyRate,
} from '..';

const TODAY = '2026-06-30';
const ago = (days, value) => ({ date: shiftDay(TODAY, -days), value });
const daily = (count, valueAt) =>
  Array.from({ length: count }, (_, index) => ago(count - 1 - index, valueAt(index)));
const losing = count => daily(count, day => 100 - day * 0.1);

describe('the trend', () => {
  it('moves a tenth of the way after a day, and further after a gap', () => {
    expect(trendOf([ago(1, 80), ago(0, 90)])[1].value).toBeCloseTo(81);
    expect(trendOf([ago(7, 80), ago(0, 90)])[1].value).toBeCloseTo(90 - 10 * 0.9 ** 7);
  });

  it('stays between the lowest and the highest reading', () => {
    const steps = fc.array(
      fc.tuple(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 20, max: 400 })),
    );
    fc.assert(
      fc.property(steps, all => {
        let day = 0;
        const values = all.map(([, value]) => value);
        for (const { value } of trendOf(all.map(([gap, each]) => ago(-(day += gap), each)))) {
          expect(value).toBeGreaterThanOrEqual(Math.min(...values));
          expect(value).toBeLessThanOrEqual(Math.max(...values));
        }
      }),
      { seed: 5 },
    );
  });

  it('measures change from the first point of a period, and averages only recorded days', () => {
    const points = [ago(40, 90), ago(20, 88), ago(0, 85)];
    expect(changeSince(points, ago(30).date)).toEqual({ change: -3, since: ago(20).date });
    expect(changeSince(points, ago(5).date)).toBeNull();
    expect(dailyAverage(points, ago(40).date, TODAY)).toBe(89);
    expect(dailyAverage(points, ago(9).date, TODAY)).toBeNull();
  });
});

describe('the weekly rate', () => {
  it('uses the days that have passed, not the whole window', () => {
    expect(weeklyRate(losing(10), TODAY).change).toBeCloseTo(-0.7);
    expect(weeklyRate([ago(14, 90), ago(7, 89.5), ago(0, 89)], TODAY).change).toBeCloseTo(-0.5);
  });

  it('looks further back for someone who measures every four weeks', () => {
    const tape = [ago(104, 100), ago(76, 98), ago(48, 96), ago(20, 94)];
    expect(weeklyRate(tape, TODAY)).toEqual({ change: expect.closeTo(-0.5), weeks: 16 });
    expect(estimateGoalDate(tape, { startValue: 100, targetValue: 90 }, TODAY).date).toBe(
      shiftDay(TODAY, 36),
    );
  });

  it('is withheld for too few, too close or stale readings', () => {
    expect(weeklyRate([ago(14, 90), ago(0, 89)], TODAY)).toBeNull();
    expect(weeklyRate(losing(5), TODAY)).toBeNull();
    expect(weeklyRate(losing(60), shiftDay(TODAY, 15))).toBeNull();
  });
});

describe('the estimated goal date', () => {
  const goal = { startValue: 100, targetValue: 85 };

  it('is the day on which a steady loss meets the target', () => {
    // 90 on the scale, and 0.1 a day. The trend, at 90.9, would be nine days late.
    expect(estimateGoalDate(losing(101), goal, TODAY)).toEqual({
      kind: 'date',
      date: shiftDay(TODAY, 50),
    });
  });

  it('serves a goal to gain', () => {
    const gaining = daily(30, day => 60 + day * 0.05);
    expect(estimateGoalDate(gaining, { startValue: 60, targetValue: 65 }, TODAY).kind).toBe('date');
  });

  it('needs two weeks of readings', () => {
    expect(estimateGoalDate(losing(10), goal, TODAY).kind).toBe('needsData');
  });

  it.each([
    ['points the other way', day => 95 + day * 0.1],
    ['is flat', () => 95],
    ['is only noise', day => 95 + (day % 2) * 2 - day * 0.02],
    ['would take years', day => 95 - day * 0.002],
  ])('is withheld when the trend %s', (_, valueAt) => {
    expect(estimateGoalDate(daily(28, valueAt), goal, TODAY).kind).toBe('notYet');
  });
});

describe('a surprising reading', () => {
  const history = daily(20, () => 84);
  const weigh = (value, past = history, system = 'metric') =>
    surpriseIn({ metricKey: 'weight_kg', date: TODAY, value }, past, system);

  it('recognises pounds typed as kilograms, and the reverse', () => {
    expect(weigh(185)).toEqual({ usual: 84, inOtherUnit: expect.closeTo(83.91) });
    expect(weigh(84 * 0.45359237, history, 'imperial').inOtherUnit).toBeCloseTo(84);
    expect(weigh(48)).toEqual({ usual: 84, inOtherUnit: null });
  });

  it('lets through daily swings, a first reading, change over a year and a confirmed jump', () => {
    expect(weigh(86.5)).toBeNull();
    expect(weigh(185, [])).toBeNull();
    expect(weigh(66, [ago(365, 84)])).toBeNull();
    expect(weigh(95, [ago(2, 84), ago(1, 95)])).toBeNull();
  });

  it('questions steps only when there are implausibly many', () => {
    const walk = value =>
      surpriseIn({ metricKey: 'steps', date: TODAY, value }, [ago(1, 8000)], 'metric');
    expect([0, 30_000, 80_000].map(value => walk(value) !== null)).toEqual([false, false, true]);
  });
});

describe('derived figures', () => {
  const figuresOf = (points, heightCm) => bodyFigures(key => points[key] ?? [], heightCm);

  it('works each out from the readings that belong together', () => {
    const figures = figuresOf(
      {
        weight_kg: [ago(35, 95), ago(29, 90), ago(0, 81)],
        body_fat_pct: [ago(30, 30)],
        waist_cm: [ago(3, 90)],
        hips_cm: [ago(4, 100)],
      },
      180,
    );
    expect(figures).toEqual({
      bmi: ago(0, expect.closeTo(25)),
      waistToHeight: ago(3, 0.5),
      waistToHip: ago(3, 0.9),
      fatMassKg: ago(30, 27),
      leanMassKg: ago(30, 63),
    });
  });

  it('falls back on an earlier pair, and leaves out what lacks an input', () => {
    const tape = { waist_cm: [ago(60, 95), ago(0, 90)], hips_cm: [ago(60, 100)] };
    expect(figuresOf({ ...tape, body_fat_pct: [ago(0, 30)] }, null)).toEqual({
      waistToHip: ago(60, 0.95),
    });
  });
});
