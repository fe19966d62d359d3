import { catalogueExercise, toStored } from '@coachfit/core';
import { describeBest, formatSet } from '../formatTraining';

const exercise = name => catalogueExercise(`ex-${name}`);

test.each([
  ['bench-press', { loadKg: 100, reps: 5 }, '100 kg × 5', '220.5 lb × 5'],
  ['lunge', { loadKg: 0, reps: 1 }, '1 rep', '1 rep'],
  ['assisted-dip', { loadKg: 20, reps: 8 }, '8 reps, 20 kg assist', '8 reps, 44.1 lb assist'],
  ['plank', { seconds: 90 }, '1:30', '1:30'],
  ['running', { distanceM: 5000, seconds: 1710 }, '5 km in 28:30', '3.11 mi in 28:30'],
  ['swimming', { distanceM: 25 }, '25 m', '27 yd'],
  ['walking', { seconds: 1200 }, '20:00', '20:00'],
])('a set of %s reads well in both units', (name, set, metric, imperial) => {
  expect(formatSet(exercise(name), set, 'metric')).toBe(metric);
  expect(formatSet(exercise(name), set, 'imperial')).toBe(imperial);
});

test("a best is told in the reader's units, as a gain", () => {
  const lift = { kind: 'max_load', previous: toStored(310, 'lb'), value: 145 };
  expect(describeBest(exercise('squat'), lift, 'imperial')).toEqual({
    kind: 'Heaviest load',
    previous: '310 lb',
    value: '319.7 lb',
    gain: '+9.7 lb',
  });
  const pace = { kind: 'fastest', previous: 360, value: 340, overDistanceM: 5000 };
  expect(describeBest(exercise('running'), pace, 'metric')).toEqual({
    kind: 'Fastest 5 km',
    previous: '6:00 /km',
    value: '5:40 /km',
    gain: '20 s/km faster',
  });
});

test('a gain too small to show is never written as nothing', () => {
  const tiny = { kind: 'est_1rm', previous: 120, value: 120.004 };
  expect(describeBest(exercise('squat'), tiny, 'imperial').gain).toBe('just ahead');
});
