import { afterAll, beforeAll, expect, it } from 'vitest';
import { startProgram } from '../../test-utils';
import { csv, sendFile, strongFile } from './files';

const KG = { weightUnit: 'kg' };

let program;
beforeAll(async () => {
  program = await startProgram({ now: '2026-06-01T09:00:00Z' });
});
afterAll(() => program.stop());

const matchesIn = async (patient, file, query = {}) =>
  Object.fromEntries(
    (await sendFile(program, patient, file, { ...KG, ...query })).body.exercises.map(e => [
      e.name,
      e.match?.id ?? null,
    ]),
  );

it.each([
  ['Flat Barbell Bench Press', 60, 'ex-bench-press'],
  ['Bench Press (Dumbbell)', 20, 'ex-dumbbell-bench-press'],
  ['Bicep Curl (Cable)', 20, 'ex-cable-curl'],
  ['Pullups', 0, 'ex-pull-up'],
  ['Pull Up (Assisted)', 20, 'ex-assisted-pull-up'],
  ['Lateral Raise (Machine)', 20, null],
  ['Pull Up (Band)', 0, null],
  ['Chest Fly', 40, null],
  ['Crunch', 30, null],
  ['Plank', 0, null],
])('matches %s at %d kg for 8 reps to %s', async (name, load, id) => {
  const file = strongFile(['2024-01-15', name, load, 8]);
  expect(await matchesIn(await program.addPatient(), file, { preview: true })).toEqual({
    [name]: id,
  });
});

it('follows the patient’s choices, then and in later imports', async () => {
  const patient = await program.addPatient();
  const on = day => strongFile([day, 'Bankdrücken', 80, 5], [day, 'Squat (Barbell)', 90, 5]);
  const exercises = JSON.stringify({
    Bankdrücken: 'ex-bench-press',
    'Squat (Barbell)': 'custom',
  });
  await sendFile(program, patient, on('2024-01-15'), { ...KG, exercises });
  const [custom] = await patient.records('exercise');
  expect(custom).toMatchObject({
    name: 'Squat (Barbell)',
    metric: 'weight_reps',
    createdBy: patient.id,
  });
  expect(await matchesIn(patient, on('2024-01-22'))).toEqual({
    Bankdrücken: 'ex-bench-press',
    'Squat (Barbell)': custom.id,
  });

  const unfit = await sendFile(program, patient, on('2024-01-29'), {
    ...KG,
    exercises: '{"Bankdrücken":"ex-plank"}',
  });
  expect(unfit.body.message).toBe('Plank needs time, and “Bankdrücken” has none.');
});

it('gives timed sets among counted ones an exercise of their own', async () => {
  const patient = await program.addPatient();
  const file = csv(
    'Date,Exercise,Reps,Seconds,Weight',
    '2024-01-15,Push Up,10,,',
    '2024-01-15,Push Up,12,,',
    '2024-01-15,Push Up,,30,',
  );
  expect(await matchesIn(patient, file)).toEqual({
    'Push Up': 'ex-push-up',
    'Push Up (time)': null,
  });
  expect(await patient.records('setLog')).toHaveLength(3);
});
