import { roundTo } from '@coachfit/core';
import { readFile } from '../reading/readFile';

const READER = {
  timeZone: 'America/New_York',
  unitSystem: 'metric',
  now: Date.parse('2026-12-01'),
} as const;

export const read = (text, options = {}): Promise<any> =>
  readFile(Buffer.from(text), options, READER);

const rounded = value => value && roundTo(value, 2);

/** Each set as `[start, exercise, kg, reps, metres, seconds]`, with `warm-up` after one. */
export async function setsIn(text, options = {}) {
  const { workouts } = await read(text, options);
  return workouts.flatMap(({ start, sets }) =>
    sets.map(set => [
      start.instant ?? start.day,
      set.exercise.name,
      ...[set.loadKg, set.reps, set.distanceM, set.seconds].map(rounded),
      ...(set.isWarmup ? ['warm-up'] : []),
    ]),
  );
}

/** Each reading as `[instant or day, metric, value]`. */
export async function readingsIn(text, options = {}) {
  const { readings } = await read(text, options);
  return readings.map(r => [r.moment.instant ?? r.moment.day, r.metricKey, rounded(r.value)]);
}

/** The 422 reply that a file leads to. */
export const questionsFor = (text, options = {}) =>
  read(text, options).then(
    () => ({ needs: [] }),
    error => error.reply ?? Promise.reject(error),
  );
