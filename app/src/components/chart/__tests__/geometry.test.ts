import { shiftDay } from '@coachfit/core';
import fc from 'fast-check';
import { layOutChart, nearestStop } from '../chartLayout';
import { planChart } from '../chartPlan';
import { dayTicks } from '../dayAxis';
import { periodStart } from '../periods';
import { tightAxis } from '../valueAxis';

const TODAY = '2026-06-30';
const BOX = { left: 30, right: 330, height: 200, dayLabelWidth: 56 };
const INK = '#112233';

const ago = (days, value) => ({ date: shiftDay(TODAY, -days), value });
const daily = (count, valueAt) =>
  Array.from({ length: count }, (_, index) => ago(count - 1 - index, valueAt(index)));
const line = (points, more = {}) => ({ kind: 'line', color: INK, points, ...more });
const plan = (series, days = 30) => planChart(series, shiftDay(TODAY, 1 - days), TODAY);
const draw = (series, days = 30) => layOutChart(plan(series, days), BOX);
const inked = layout => layout.shapes.filter(shape => shape.color === INK);
const count = (shape, command) => shape.path.split(command).length - 1;

describe('the value axis', () => {
  it('hugs 80 to 82 kg, with a little room', () => {
    const { min, max, ticks } = plan([line([ago(9, 80), ago(0, 82)])]).axes.first;
    expect([min, max]).toEqual([expect.closeTo(79.76), expect.closeTo(82.24)]);
    expect(ticks).toEqual([80, 80.5, 81, 81.5, 82]);
  });

  it('holds every value, with two to seven ticks inside it', () => {
    const value = fc.integer({ min: 0, max: 2_000_000 }).map(tenths => tenths / 10);
    fc.assert(
      fc.property(value, value, (a, b) => {
        const [low, high] = [Math.min(a, b), Math.max(a, b)];
        const { min, max, ticks } = tightAxis(low, high);
        expect(min <= low && max > high).toBe(true);
        expect(ticks.length >= 2 && ticks.length <= 7).toBe(true);
        expect(ticks.every(tick => tick >= min - 1e-6 && tick <= max + 1e-6)).toBe(true);
      }),
      { seed: 5 },
    );
  });

  it('steps times as a clock does, and reps in whole numbers', () => {
    expect(tightAxis(1100, 3300, 'seconds').ticks).toEqual([1200, 1800, 2400, 3000]);
    expect(tightAxis(10, 10, 'count').ticks).toEqual([10]);
  });

  it('starts bars at zero and makes room for their target', () => {
    const { axes } = plan([
      { kind: 'bars', color: INK, points: [ago(0, 900)] },
      { kind: 'target', color: INK, points: [ago(400, 9000), ago(100, 2000)] },
    ]);
    expect(axes.first.ticks).toEqual([0, 500, 1000, 1500, 2000]);
  });

  it('reaches for a near goal, but is not flattened by a distant one', () => {
    const withGoal = value =>
      plan([line([ago(9, 80), ago(0, 82)]), { kind: 'goal', color: INK, value }]);
    expect(withGoal(78).axes.first.min).toBeLessThan(78);
    expect(withGoal(60).axes.first.min).toBeGreaterThan(79);
    expect(withGoal(60).distantGoals).toMatchObject([{ side: 'below' }]);
  });
});

describe('the day axis', () => {
  it('names weekdays, Mondays, months and years as the span grows', () => {
    const ticksOver = days => dayTicks(shiftDay(TODAY, 1 - days), TODAY, 5);
    expect(ticksOver(7)).toHaveLength(7);
    expect(ticksOver(30)[1]).toEqual({ date: '2026-06-08', unit: 'day' });
    expect(ticksOver(91)[0]).toEqual({ date: '2026-04-01', unit: 'month' });
    expect(ticksOver(3650)[0]).toEqual({ date: '2018-01-01', unit: 'year' });
  });

  it('keeps labels within the period and the room for them', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8, max: 20_000 }), days => {
        const from = shiftDay(TODAY, 1 - days);
        const ticks = dayTicks(from, TODAY, 5);
        expect(ticks.length >= 1 && ticks.length <= 6).toBe(true);
        expect(ticks.every(({ date }) => date >= from && date <= TODAY)).toBe(true);
      }),
      { seed: 5 },
    );
  });

  it('begins all time at the first day, and never shows less than a week', () => {
    expect(periodStart('all', TODAY, '2020-02-02')).toBe('2020-02-02');
    expect(periodStart('all', TODAY, TODAY)).toBe('2026-06-24');
  });
});

describe('drawing', () => {
  it('draws nothing, not even a goal, without points in the period', () => {
    const layout = draw([line([ago(90, 80)]), { kind: 'goal', color: INK, value: 75 }]);
    expect([layout.stops, inked(layout)]).toEqual([[], []]);
  });

  it('draws one point as a dot at mid height', () => {
    const layout = draw([line([ago(3, 80)])]);
    expect(inked(layout).map(shape => count(shape, 'a'))).toEqual([2]);
    expect(layout.stops[0].dots[0].y).toBeCloseTo(103);
  });

  it('spaces days by real time', () => {
    const [a, b, c] = draw([line([ago(21, 80), ago(20, 81), ago(0, 82)])]).stops;
    expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(20);
  });

  it('dots the way across a long gap', () => {
    const points = [ago(29, 80), ago(28, 81), ago(1, 82), ago(0, 81)];
    const [bridge, solid] = inked(draw([line(points, { maxGapDays: 14 })]));
    expect(bridge.dash).toBeDefined();
    expect([count(bridge, 'M'), count(solid, 'M')]).toEqual([1, 2]);
  });

  it('thins ten years to the pixels, keeping a one-day peak and every day readable', () => {
    const layout = draw([line(daily(3650, day => (day === 1234 ? 120 : 80 + (day % 3))))], 3650);
    const [shape] = inked(layout);
    expect(count(shape, 'L')).toBeLessThan(2 * (BOX.right - BOX.left));
    expect(shape.path).toContain(` ${layout.stops[1234].dots[0].y.toFixed(1)}`);
    expect(layout.stops).toHaveLength(3650);
  });

  it('averages bars that would be too thin to see', () => {
    const [shape] = inked(
      draw([{ kind: 'bars', color: INK, points: daily(3650, () => 8000) }], 3650),
    );
    expect(count(shape, 'M')).toBeLessThanOrEqual(100);
  });

  it('steps a target on the day that it changed, and stops where there is none', () => {
    const points = [ago(90, 2000), ago(20, 2000), ago(10, 1800), ago(5, null)];
    const bars = { kind: 'bars', color: '#445566', points: [ago(0, 1500)] };
    const [shape] = inked(draw([bars, { kind: 'target', color: INK, points }]));
    expect(shape.path).toMatch(/^M30 [\d.]+L218.1 [\d.]+M218.1 [\d.]+L265.8 [\d.]+$/);
  });

  it('keeps lines above the bars of a second axis', () => {
    const bars = { kind: 'bars', axis: 'second', color: INK, points: [ago(0, 2000)] };
    const { stops, valueTicks } = draw([line([ago(9, 82), ago(0, 80)]), bars]);
    expect(stops[1].dots[0].y).toBeLessThan(valueTicks.second.at(-1).y);
  });

  it('finds the nearest day to a finger', () => {
    const { stops } = draw([line([ago(29, 80), ago(20, 81), ago(0, 82)])]);
    expect([-50, 80, 90, 200, 240, 900].map(x => nearestStop(stops, x))).toEqual([
      0, 0, 1, 1, 2, 2,
    ]);
  });
});
