import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeRecords } from '../../sync/writer';
import { startProgram, type TestProgram } from '../../test-utils';

let program: TestProgram;
beforeAll(async () => void (program = await startProgram({ now: '2026-03-03T09:00:00Z' })));
afterAll(() => program.stop());

const reading = (id, source, more = {}) => ({
  type: 'measurement' as const,
  id,
  data: {
    takenAt: '2026-03-02T02:00:00Z',
    metricKey: 'weight_kg' as const,
    value: 80,
    source,
    ...more,
  },
});

test("a patient can neither forge nor overwrite a provider's reading, but may delete it", async () => {
  const patient = await program.addPatient();
  await writeRecords(program.context, patient.id, [reading('scale', 'withings')]);
  program.clock.advance(1000);

  const reply = await patient.push([reading('forged', 'fitbit'), reading('scale', 'manual')]);
  expect(reply.rejected.map(({ id }) => id)).toEqual(['forged', 'scale']);
  expect(await patient.records('measurement')).toMatchObject([{ id: 'scale', source: 'withings' }]);

  await patient.push([{ type: 'measurement', id: 'scale', data: null }]);
  expect(await patient.records('measurement')).toEqual([]);
});

test("a reading takes its day from the patient's zone, and cannot claim a coach took it", async () => {
  const patient = await program.addPatient(undefined, { timeZone: 'America/Chicago' });
  await patient.push([reading('own', 'manual', { recordedBy: patient.user.coachId })]);
  expect(await patient.records('measurement')).toMatchObject([
    { date: '2026-03-01', recordedBy: null },
  ]);
});
