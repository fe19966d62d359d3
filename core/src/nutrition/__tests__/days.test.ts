import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDay } from '../../common';
import {
  foodPeriodAt,
  judgeNutrient,
  mealAtHour,
  nutrientOverDays,
  quickAddPortion,
  summariseFoodDay,
  targetDoubts,
  targetNews,
  targetOn,
  targetStanding,
} from '..';

const TARGET = { kcal: 2000, proteinG: 100, carbsG: 200, fatG: 70 };
const food = (kcal, proteinG = 100) => ({ kcal, proteinG, carbsG: 0, fatG: 0 });
const dayOf = (entries, more = {}) =>
  summariseFoodDay({ date: '2026-03-09', entries, target: TARGET, markedComplete: false, ...more });
const target = (id, effectiveFrom, setAt = '2026-01-01T00:00:00.000Z') => ({
  id,
  effectiveFrom,
  setAt,
});

describe('a day', () => {
  it('is 100 over after 1,200 and 900, and 1,200 in all once the 900 is deleted', () => {
    expect(dayOf([food(1200), food(900)]).remaining.kcal).toBe(-100);
    expect(dayOf([food(1200)]).totals.kcal).toBe(1200);
  });

  it('is not logged, partly logged or logged', () => {
    expect(dayOf([], { markedComplete: true }).status).toBe('not_logged');
    expect(dayOf([food(999)]).status).toBe('partly_logged');
    expect(dayOf([food(999)], { markedComplete: true }).status).toBe('logged');
    expect(dayOf([food(1000)]).status).toBe('logged');
    expect(dayOf([food(10)], { target: null })).toMatchObject({
      status: 'logged',
      remaining: null,
    });
  });

  it.each([
    [1799, 'under'],
    [1800, 'on_target'],
    [2200, 'on_target'],
    [2201, 'over'],
    [500, null],
  ])('of %d kcal is %s, whatever its protein is', (kcal, verdict) => {
    expect(judgeNutrient(dayOf([food(kcal, 5)]), 'kcal')).toBe(verdict);
  });

  it('with a quick-add judges a macro only when it is over already', () => {
    const withProtein = grams => dayOf([food(1500, grams), quickAddPortion('Cake', 500)]);
    expect(judgeNutrient(withProtein(100), 'kcal')).toBe('on_target');
    expect(judgeNutrient(withProtein(100), 'proteinG')).toBeNull();
    expect(judgeNutrient(withProtein(120), 'proteinG')).toBe('over');
  });

  it('adds up the same in any order, and to its target with what remains', () => {
    const foods = fc.array(fc.nat(5000).map(tenths => food(tenths, tenths / 10)));
    fc.assert(
      fc.property(foods, entries => {
        const day = dayOf(entries);
        expect(dayOf([...entries].reverse())).toEqual(day);
        expect(day.totals.proteinG + day.remaining.proteinG).toBeCloseTo(TARGET.proteinG);
      }),
      { seed: 4 },
    );
  });

  it('preselects the meal by the hour', () => {
    const meals = [2, 7, 12, 16, 19, 23].map(mealAtHour).join();
    expect(meals).toBe('snack,breakfast,lunch,snack,dinner,snack');
  });
});

describe('a period', () => {
  it('averages only logged days, and a macro only where it is known', () => {
    const days = [
      dayOf([food(2000, 90)]),
      dayOf([quickAddPortion('Feast', 3000)], { target: { ...TARGET, kcal: 1800 } }),
      dayOf([food(300)]),
      dayOf([]),
    ];
    expect(nutrientOverDays(days, 'kcal')).toEqual({
      average: 2500,
      averageTarget: 1900,
      daysOnTarget: 1,
      daysJudged: 2,
    });
    expect(nutrientOverDays(days, 'proteinG')).toMatchObject({ average: 90, daysJudged: 1 });
    expect(nutrientOverDays([dayOf([])], 'kcal').average).toBeNull();
  });

  it('starts on a Monday or on the first of the month', () => {
    expect(foodPeriodAt('week', '2026-03-01')).toEqual({ from: '2026-02-23', to: '2026-03-01' });
    expect(foodPeriodAt('month', '2028-02-29')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    expect(foodPeriodAt('month', '2026-12-31')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  });
});

describe('targets', () => {
  it('never change the days before they start', () => {
    const day = fc.nat(30).map(days => shiftDay('2026-03-01', days));
    fc.assert(
      fc.property(fc.array(day), day, day, (starts, start, date) => {
        const earlier = starts.map((from, index) => target(`t${index}`, from));
        const added = target('added', start, '2026-02-01T00:00:00.000Z');
        if (date < start) expect(targetOn([added, ...earlier], date)).toBe(targetOn(earlier, date));
        expect(targetOn([added, ...earlier], start)).toBe(added);
      }),
      { seed: 4 },
    );
  });

  const history = [
    target('first', '2026-01-01'),
    target('typo', '2026-03-10'),
    target('fixed', '2026-03-10', '2026-01-02T00:00:00.000Z'),
    target('next', '2026-04-20'),
  ];

  it('are past, replaced, current or upcoming', () => {
    const standings = history.map(each => targetStanding(each, history, '2026-03-12'));
    expect(standings).toEqual(['past', 'replaced', 'current', 'upcoming']);
  });

  it('are news before they start and for two weeks after', () => {
    const newsOn = day => targetNews(history, day).map(news => news.target.id);
    expect(newsOn('2026-03-12')).toEqual(['fixed', 'next']);
    expect(newsOn('2026-04-01')).toEqual(['next']);
    expect(newsOn('2026-06-01')).toEqual([]);
  });

  it('are doubted when very low or back-dated', () => {
    const doubts = (kcal, effectiveFrom) => targetDoubts({ kcal, effectiveFrom }, '2026-03-12');
    expect(doubts(1200, '2026-03-12')).toEqual([]);
    expect(doubts(1199, '2026-03-11')).toEqual(['veryLow', 'backDated']);
  });
});
