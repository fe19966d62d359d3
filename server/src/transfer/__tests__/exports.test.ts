import { RECORD_TYPES } from '@coachfit/core';
import Papa from 'papaparse';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { tableOf } from '../../sync/tables';
import { startProgram, uploadedKey } from '../../test-utils';
import { OWNED_ROWS } from '../exporting/ownedRows';
import { sendFile } from './files';

const FORMULA = '=HYPERLINK("x")\nsecond line';

let program, coach, patient;
beforeAll(async () => {
  program = await startProgram({ now: '2026-06-01T09:00:00Z' });
  coach = await program.addCoach();
  patient = await program.addPatient(coach, { timeZone: 'Asia/Kolkata' });
  const workout = (id, startedAt, more = {}) => ({
    type: 'workoutLog',
    id,
    data: { startedAt, status: 'completed', ...more },
  });
  const sets = [
    ['a', 'ex-bench-press', { loadKg: 120, reps: 1, isWarmup: true }],
    ['a', 'ex-bench-press', { loadKg: 61.23496995, reps: 5 }],
    ['a', 'mine', { loadKg: 62.125, reps: 5 }],
    ['a', 'ex-assisted-dip', { loadKg: 0, reps: 8 }],
    ['b', 'ex-bench-press', { loadKg: 65, reps: 5 }],
    ['b', 'ex-running', { distanceM: 5000.5, seconds: 1712 }],
    ['b', 'formula', { seconds: 45 }],
  ] as const;
  const readings = [
    { metricKey: 'weight_kg', value: 80, takenAt: '2026-03-01T02:00:00.123Z', note: "'-2 kg" },
    {
      metricKey: 'weight_kg',
      value: 80.2,
      takenAt: '2026-03-01T09:00:00Z',
      source: 'health_store',
    },
    // Taken in another time zone, where it was still the day before.
    { metricKey: 'waist_cm', value: 86.36, takenAt: '2026-03-03T01:00:00Z', date: '2026-03-02' },
    { metricKey: 'body_fat_pct', value: 22.125, takenAt: '2026-03-04T09:00:00Z' },
    { metricKey: 'steps', value: 0, takenAt: '2026-03-04T09:00:00Z' },
    { metricKey: 'resting_hr', value: 58, takenAt: '2026-03-04T09:00:00Z' },
  ];
  const { rejected } = await patient.push([
    { type: 'exercise', id: 'mine', data: { name: 'Bench Press', metric: 'weight_reps' } },
    { type: 'exercise', id: 'formula', data: { name: '@hold', metric: 'duration' } },
    workout('a', '2026-03-01T20:00:00Z', {
      title: '+1 day',
      note: FORMULA,
      endedAt: '2026-03-01T21:00:00Z',
    }),
    workout('b', '2026-03-05T08:00:00Z'),
    ...sets.map(([workoutLogId, exerciseId, values], setIndex) => ({
      type: 'setLog',
      id: `set${setIndex}`,
      data: { workoutLogId, exerciseId, setIndex, ...values },
    })),
    ...readings.map((data, n) => ({ type: 'measurement', id: `reading${n}`, data })),
    {
      type: 'foodEntry',
      id: 'food',
      data: {
        date: '2026-03-01',
        meal: 'lunch',
        name: '-Soup, hot',
        amount: 1,
        unit: 'bowl',
        kcal: 210,
      },
    },
  ]);
  expect(rejected).toEqual([]);
});
afterAll(() => program.stop());

const exported = async (kind, owner = patient, asker = owner) =>
  (await asker.get(`/patients/${owner.id}/exports/${kind}.csv`)).body;
const rowsOf = text => Papa.parse<any>(text, { header: true, skipEmptyLines: true }).data;
const sortedLines = text => text.split('\r\n').sort();

it('imports into an empty account with the same values and bests', async () => {
  const other = await program.addPatient(coach, { timeZone: 'Asia/Kolkata' });
  for (const [kind, added] of [
    ['workouts', 7],
    ['measurements', 6],
  ]) {
    expect((await sendFile(program, other, await exported(kind))).body).toMatchObject({
      added,
      skipped: [],
      app: 'CoachFit',
    });
  }
  for (const kind of ['workouts', 'measurements', 'bests']) {
    expect(sortedLines(await exported(kind, other))).toEqual(sortedLines(await exported(kind)));
  }
  expect(await other.records('workoutLog')).toContainEqual(
    expect.objectContaining({ title: '+1 day', note: FORMULA }),
  );
});

it('keeps each reading’s day and instant in an account in another time zone', async () => {
  const other = await program.addPatient(coach, { timeZone: 'America/Los_Angeles' });
  await sendFile(program, other, await exported('measurements'));
  const essence = async member =>
    (await member.records('measurement'))
      .map(r => [r.date, r.takenAt, r.value, r.source, r.note].join())
      .sort();
  expect(await essence(other)).toEqual(await essence(patient));
});

it('adds nothing when imported back into the same account', async () => {
  for (const kind of ['workouts', 'measurements']) {
    expect((await sendFile(program, patient, await exported(kind))).body.added).toBe(0);
  }
});

it('writes bests and food with their units, and unknown macros blank', async () => {
  expect(rowsOf(await exported('bests'))).toContainEqual({
    Exercise: 'Running',
    Best: 'Longest',
    Value: '5000.5',
    Unit: 'm',
    Date: '2026-03-05',
  });
  expect(rowsOf(await exported('food'))).toMatchObject([
    { Food: "'-Soup, hot", 'Energy (kcal)': '210', 'Fat (g)': '' },
  ]);
});

it.each(['workouts', 'bests', 'food', 'measurements'])(
  'gives %s, free of formulas, to the patient and their coach alone',
  async kind => {
    const cells = rowsOf(await exported(kind, patient, coach)).flatMap(Object.values);
    expect(cells.length).toBeGreaterThan(0);
    expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
    for (const outsider of [await program.addCoach(), await program.addPatient(coach)]) {
      expect((await outsider.get(`/patients/${patient.id}/exports/${kind}.csv`)).status).toBe(404);
    }
  },
);

it('gives the patient everything of theirs, with no secrets and nothing of anyone else’s', async () => {
  const { body } = await patient.get('/me/export');
  expect(body.profile).toMatchObject({ email: patient.email, timeZone: 'Asia/Kolkata' });
  expect([body.setLogs.length, body.measurements.length, body.foodEntries.length]).toEqual([
    7, 6, 1,
  ]);
  expect(body.catalogueExercises).toContainEqual({ id: 'ex-running', name: 'Running' });
  const rows = Object.values(body).filter(Array.isArray).flat();
  expect(rows.filter(({ patientId = patient.id }) => patientId !== patient.id)).toEqual([]);
  expect(
    rows.flatMap(Object.keys).filter(key => /token|hash|secret|credential/i.test(key)),
  ).toEqual([]);
});

it('includes the patient’s own posts and pictures, and nobody else’s', async () => {
  const neighbour = await program.addPatient(coach);
  const imageKey = await uploadedKey(patient);
  await patient.post('/posts', { body: 'Mine', imageKey });
  await neighbour.post('/posts', { body: 'Theirs', imageKey: await uploadedKey(neighbour) });

  const { posts, imageFiles } = (await patient.get('/me/export')).body;
  expect(posts).toMatchObject([{ body: 'Mine', imageKey }]);
  expect(imageFiles).toMatchObject([{ key: imageKey }]);
  const picture = Buffer.from(imageFiles[0].dataUrl.split(',')[1], 'base64');
  expect((await sharp(picture).metadata()).format).toBe('jpeg');
});

it('leaves no table that names a member out of that download unawares', async () => {
  const tables = (await program.context.db.introspection.getTables())
    .filter(({ columns }) =>
      columns.some(({ name }) =>
        /^(patient|user|member|owner|author|sender|reporter)Id$/.test(name),
      ),
    )
    .map(({ name }) => name);
  const accountedFor = [...RECORD_TYPES.map(tableOf), ...Object.keys(OWNED_ROWS)];
  expect(tables).toContain('setLogs');
  expect(tables.filter(table => !accountedFor.includes(table))).toEqual([]);
});
