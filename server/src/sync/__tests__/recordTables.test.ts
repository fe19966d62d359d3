import { RECORD_KINDS, RECORD_TYPES } from '@coachfit/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProgram, type TestProgram } from '../../test-utils';
import { readRecords } from '../store';
import { tableOf } from '../tables';
import { writeRecords } from '../writer';

let program: TestProgram;
beforeAll(async () => void (program = await startProgram()));
afterAll(() => program.stop());

test('each record type has a table whose columns are the fields of its schema', async () => {
  const tables = await program.context.db.withoutPlugins().introspection.getTables();
  const plain = (name: string) => name.replaceAll('_', '').toLowerCase();
  for (const type of RECORD_TYPES) {
    const table = tables.find(({ name }) => plain(name) === plain(tableOf(type)));
    const fields = ['id', 'patientId', ...Object.keys(RECORD_KINDS[type].schema.shape)];
    expect(table?.columns.map(({ name }) => plain(name)).sort(), type).toEqual(
      fields.map(plain).sort(),
    );
  }
});

test('lists, flags, fractions and odd text come back exactly as they went in', async () => {
  const patient = await program.addPatient();
  const items = [
    { name: `Crème "brûlée"; drop table 🍮`, amount: 0.1 + 0.2, unit: 'g', kcal: 1 / 3 },
  ];
  const meal = { name: '123', items };
  const workout = {
    startedAt: '2026-03-02T10:00:00.000Z',
    status: 'draft',
    hadPain: true,
  } as const;

  await patient.push([{ type: 'savedMeal', id: 'meal', data: meal }]);
  await writeRecords(program.context, patient.id, [{ type: 'workoutLog', id: 'w', data: workout }]);

  expect(await patient.records('savedMeal')).toMatchObject([
    { ...meal, id: 'meal', patientId: patient.id },
  ]);
  expect(await readRecords(program.context.db, patient.id, 'workoutLog')).toMatchObject([
    { ...workout, exercises: [] },
  ]);
});
