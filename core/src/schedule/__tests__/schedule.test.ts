import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { REMINDER_MINUTES } from '../../accounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common';
import { completedItemIds, itemStatus, planReminders, reminderTimeMs, startProblem } from '..';

const NOW = Date.parse('2026-03-02T09:00:00Z');
const SEEDED = { seed: 6, numRuns: 100 };
const ALL_ON = { notifyWorkouts: true, notifyActivities: true, notifyAppointments: true };
const at = ms => new Date(ms).toISOString();
const item = changes => ({
  id: 'item',
  kind: 'workout',
  status: 'scheduled',
  startsAt: at(NOW),
  durationMin: 60,
  reminderMin: 30,
  ...changes,
});
const anyItem = fc
  .record({
    id: fc.uuid(),
    kind: fc.constantFrom('workout', 'activity', 'appointment'),
    status: fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'done', 'missed', 'cancelled'),
    startsAt: fc.integer({ min: NOW - 3 * DAY_MS, max: NOW + 30 * DAY_MS }).map(at),
    reminderMin: fc.constantFrom(...REMINDER_MINUTES),
  })
  .map(item);

describe('the status of an item', () => {
  const [none, completed] = [new Set(), new Set(['item'])];

  it('is missed 24 hours after its end, and not before', () => {
    expect(itemStatus(item(), none, NOW + 25 * HOUR_MS - 1)).toBe('scheduled');
    expect(itemStatus(item(), none, NOW + 25 * HOUR_MS)).toBe('missed');
  });

  it('follows the linked workout in both directions', () => {
    expect(itemStatus(item({ status: 'missed' }), completed, NOW + 9 * DAY_MS)).toBe('done');
    expect(itemStatus(item({ status: 'done' }), none, NOW)).toBe('scheduled');
    expect(itemStatus(item({ status: 'done' }), none, NOW + 9 * DAY_MS)).toBe('missed');
  });

  it('counts only completed workouts, and only for a workout item', () => {
    const workouts = [
      { status: 'draft', scheduledItemId: 'begun' },
      { status: 'completed', scheduledItemId: null },
      { status: 'completed', scheduledItemId: 'item' },
    ];
    expect(completedItemIds(workouts)).toEqual(completed);
    expect(itemStatus(item({ kind: 'appointment' }), completed, NOW)).toBe('scheduled');
  });

  it('does not depend on what was worked out earlier', () => {
    const moment = fc.record({ isCompleted: fc.boolean(), days: fc.nat(40) });
    const judge = (subject, { isCompleted, days }) =>
      itemStatus(subject, new Set(isCompleted ? [subject.id] : []), NOW + days * DAY_MS);
    fc.assert(
      fc.property(anyItem, fc.array(moment), moment, (subject, earlier, last) => {
        const worn = earlier.reduce(
          (each, when) => ({ ...each, status: judge(each, when) }),
          subject,
        );
        expect(judge(worn, last)).toBe(judge(subject, last));
      }),
      SEEDED,
    );
  });
});

describe('reminders', () => {
  it('are the 45 soonest of those still to come', () => {
    fc.assert(
      fc.property(fc.array(anyItem, { maxLength: 150, size: 'max' }), items => {
        const wanted = items
          .filter(one => one.status === 'scheduled' && one.kind !== 'activity')
          .map(reminderTimeMs)
          .filter(ms => ms > NOW)
          .sort((a, b) => a - b);
        const { upcoming } = planReminders(items, { ...ALL_ON, notifyActivities: false }, NOW);
        expect(upcoming.map(({ atMs }) => atMs)).toEqual(wanted.slice(0, 45));
      }),
      SEEDED,
    );
  });

  it('stay due from their time until the item ends', () => {
    const dueAt = ms => planReminders([item()], ALL_ON, NOW + ms * MINUTE_MS).due.length;
    expect([-31, -30, 59, 60].map(dueAt)).toEqual([0, 1, 1, 0]);
  });
});

it('allows a start from just now until two years ahead', () => {
  expect(startProblem(at(NOW - MINUTE_MS), NOW)).toBeNull();
  expect(startProblem(at(NOW - HOUR_MS), NOW)).toMatch(/has passed/);
  expect(startProblem(at(NOW + 800 * DAY_MS), NOW)).toMatch(/two years/);
});
