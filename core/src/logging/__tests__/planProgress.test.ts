import { expect, test } from 'vitest';
import { planProgress, planToFollow } from '../planProgress';

/** A plan of days a, b and c, with `done` finished in that order. */
function progressOf(done, plan = {}) {
  const days = [
    { id: 'c', weekIndex: 1, dayIndex: 0 },
    { id: 'old', weekIndex: 0, dayIndex: 0, archived: true },
    { id: 'b', weekIndex: 0, dayIndex: 1 },
    { id: 'a', weekIndex: 0, dayIndex: 0 },
  ].map(day => ({ ...day, planId: 'plan' }));
  const workouts = [...done].reverse().map(planDayId => ({ planDayId, status: 'completed' }));
  return planProgress({ id: 'plan', status: 'active', startDate: '2026-03-02', ...plan }, days, [
    { planDayId: 'c', status: 'draft' },
    ...workouts,
  ]);
}

test.each([
  ['', 'a', 'fresh'],
  ['a', 'b', 'underway'],
  ['b', 'c', 'underway'],
  ['ba', 'c', 'underway'],
  ['ac', 'b', 'catchingUp'],
  ['abc', 'a', 'finished'],
  ['abca', 'b', 'finished'],
])('after "%s" the next day is %s', (done, next, stage) => {
  expect(progressOf(done)).toMatchObject({ next: { id: next }, stage });
});

test('the plan to follow is one under way, else the next to start, else a finished one', () => {
  const plans = [
    progressOf('a'),
    progressOf('', { startDate: '2026-04-01' }),
    progressOf('', { startDate: '2026-05-01' }),
    progressOf('abc', { startDate: '2026-03-09' }),
    progressOf('', { status: 'archived' }),
  ];
  const chosen = plans.map((_, from) =>
    plans.indexOf(planToFollow(plans.slice(from), '2026-03-10')),
  );
  expect(chosen).toEqual([0, 1, 2, 3, -1]);
});
