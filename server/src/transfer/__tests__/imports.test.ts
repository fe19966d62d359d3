import { dayFromNumber, MAX_IMPORT_BYTES } from '@coachfit/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startProgram } from '../../test-utils';
import { csv, sendFile, strongFile } from './files';

const BENCH = 'Bench Press (Barbell)';
const KG = { weightUnit: 'kg' };

let program;
/** Set to make the write of that many sets or more fail, as a full disk or a crash would. */
let failAfterSets = Infinity;
const faultyDisk = {
  async afterWrite(batch) {
    failAfterSets -= batch.changes('setLog').length;
    if (failAfterSets <= 0) throw new Error('The disk failed.');
  },
};
beforeAll(async () => {
  program = await startProgram({
    now: '2026-06-01T09:00:00Z',
    extraAreas: [faultyDisk],
    onError() {},
  });
});
afterAll(() => program.stop());

const send = async (member, file, query: object = KG) =>
  (await sendFile(program, member, file, query)).body;
const maxLoad = async (patient, exerciseId = 'ex-bench-press') =>
  (await patient.get(`/patients/${patient.id}/bests`)).body.bests.find(
    best => best.exerciseId === exerciseId && best.kind === 'max_load',
  )?.value;
const logSet = (patient, id, startedAt, loadKg) =>
  patient.push([
    { type: 'workoutLog', id, data: { startedAt, status: 'completed' } },
    {
      type: 'setLog',
      id,
      data: { workoutLogId: id, exerciseId: 'ex-bench-press', setIndex: 0, reps: 5, loadKg },
    },
  ]);
const longFile = (length: number) =>
  strongFile(
    ...Array.from({ length }, (_, n) => [
      dayFromNumber(19_000 + Math.floor(n / 4)),
      BENCH,
      50 + n / 10,
      5,
    ]),
  );

describe('POST /imports', () => {
  const file = strongFile(
    ['2024-01-15', BENCH, 140, 5, 'W'],
    ['2024-01-15', BENCH, 100, 5],
    ['2024-01-22', BENCH, 105, 5],
    ['2024-01-22', 'Sled Drag', 2000, 5],
  );

  it('asks, previews without saving, and then saves', async () => {
    const patient = await program.addPatient(undefined, { timeZone: 'Europe/Berlin' });
    expect(await sendFile(program, patient, file)).toMatchObject({
      status: 422,
      body: { needs: ['weightUnit'], message: expect.stringContaining('kg or lb') },
    });

    const counts = {
      added: 3,
      duplicates: 0,
      skipped: [{ row: 5, reason: expect.stringContaining('1,000 kg') }],
    };
    expect(await send(patient, file, { ...KG, preview: true })).toMatchObject({
      ...counts,
      id: null,
      app: 'Strong',
      days: { from: '2024-01-15', to: '2024-01-22' },
      exercises: [{ name: BENCH, sets: 3, match: { id: 'ex-bench-press' } }],
    });
    expect(await patient.pullAll()).toEqual([]);

    expect(await send(patient, file)).toMatchObject({ ...counts, id: expect.any(String) });
    expect(await maxLoad(patient)).toBe(105);
    expect(await patient.records('workoutLog')).toContainEqual(
      expect.objectContaining({
        startedAt: '2024-01-15T17:00:00.000Z',
        endedAt: '2024-01-15T18:00:00.000Z',
        date: '2024-01-15',
      }),
    );
  });

  it('takes the badge from a later set that an imported one had already beaten', async () => {
    const patient = await program.addPatient();
    await logSet(patient, 'first', '2025-01-01T10:00:00Z', 90);
    await logSet(patient, 'second', '2025-01-08T10:00:00Z', 95);
    const isBest = async () =>
      (await patient.records('setLog')).find(set => set.id === 'second').isPersonalBest;
    const { id } = await send(patient, file);
    expect([await maxLoad(patient), await isBest()]).toEqual([105, false]);

    expect((await patient.delete(`/imports/${id}`)).status).toBe(204);
    expect([await maxLoad(patient), await isBest()]).toEqual([95, true]);
    expect(await patient.records('workoutLog')).toHaveLength(2);
    expect((await patient.get('/imports')).body.imports).toEqual([]);
    expect((await send(patient, file)).added).toBe(3);
  });

  it('is for patients, who cannot undo each other’s imports', async () => {
    const [patient, other, coach] = [
      await program.addPatient(),
      await program.addPatient(),
      await program.addCoach(),
    ];
    const { id } = await send(patient, file);
    expect((await other.delete(`/imports/${id}`)).status).toBe(404);
    expect((await sendFile(program, coach, file, KG)).status).toBe(403);
    expect((await send(other, file)).added).toBe(3);
  });

  it('refuses an empty file, one over 25 MB and options it does not know', async () => {
    const patient = await program.addPatient();
    expect(await sendFile(program, patient, '')).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('empty') },
    });
    expect(await sendFile(program, patient, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).toMatchObject(
      { status: 413, body: { message: expect.stringContaining('25 MB') } },
    );
    for (const query of [{ weightUnit: 'st' }, { exercises: '{' }, { columns: 'date,shoe' }]) {
      expect((await sendFile(program, patient, file, query)).status).toBe(400);
    }
  });
});

describe('duplicates', () => {
  const set = ['2024-01-15', BENCH, 100, 5];

  it('adds only what a later export has more, to the same workout', async () => {
    const patient = await program.addPatient();
    const first = await send(patient, strongFile(set, set));
    expect(await send(patient, strongFile(set, set, set))).toMatchObject({
      added: 1,
      duplicates: 2,
    });
    expect((await patient.records('setLog')).map(({ setIndex }) => setIndex).sort()).toEqual([
      0, 1, 2,
    ]);
    expect(await patient.records('workoutLog')).toHaveLength(1);

    // The workout stays for the later set, and goes with it.
    await patient.delete(`/imports/${first.id}`);
    expect(await patient.records('setLog')).toHaveLength(1);
    await patient.delete(`/imports/${(await patient.get('/imports')).body.imports[0].id}`);
    expect(await patient.records('workoutLog')).toEqual([]);
  });

  it('knows a set again in another unit, after a correction and in another time zone', async () => {
    const patient = await program.addPatient();
    await send(patient, strongFile(set));
    expect(
      (await send(patient, strongFile(['2024-01-15', BENCH, 220.5, 5]), { weightUnit: 'lb' }))
        .added,
    ).toBe(0);
    const [stored] = await patient.records('setLog');
    program.clock.advance(1000);
    await patient.push([{ type: 'setLog', id: stored.id, data: { ...stored, loadKg: 10 } }]);
    await patient.patch('/me', { timeZone: 'Asia/Tokyo' });
    expect(await send(patient, strongFile(set))).toMatchObject({ added: 0, duplicates: 1 });
    expect(await maxLoad(patient)).toBe(10);
  });

  it('keeps a second walk on the same day, and adds a file sent twice at once only once', async () => {
    const patient = await program.addPatient();
    const walk = time => csv('Date,Exercise,Distance (km)', `2024-01-15 ${time},Walking,2`);
    const replies = await Promise.all(
      [walk('08:00'), walk('08:00'), walk('17:00')].map(f => send(patient, f)),
    );
    expect(replies.map(({ added }) => added).sort()).toEqual([0, 1, 1]);
  });

  it('leaves out a weigh-in that the patient has already entered', async () => {
    const patient = await program.addPatient();
    const data = { takenAt: '2024-01-15T07:00:00Z', metricKey: 'weight_kg', value: 80 };
    await patient.push([{ type: 'measurement', id: 'typed', data }]);
    const file = csv(
      'Date,Weight',
      '2024-01-15,80',
      '2024-01-16,80',
      '2024-01-16,80',
      '2024-01-16,79',
    );
    const { id, ...result } = await send(patient, file);
    expect(result).toMatchObject({ added: 2, duplicates: 2 });
    await patient.delete(`/imports/${id}`);
    expect(await patient.records('measurement')).toMatchObject([{ id: 'typed' }]);
  });
});

describe('an import that stops half way', () => {
  async function interrupt(patient) {
    const before = (await patient.records('setLog')).length;
    failAfterSets = 400;
    expect((await sendFile(program, patient, longFile(600), KG)).status).toBe(500);
    failAfterSets = Infinity;
    const [stopped] = (await patient.get('/imports')).body.imports;
    expect(stopped).toMatchObject({ status: 'interrupted', total: 600 });
    expect(await patient.records('setLog')).toHaveLength(before + stopped.added);
    return stopped;
  }

  it('is completed by importing the file again', async () => {
    const patient = await program.addPatient();
    const { added } = await interrupt(patient);
    expect(await send(patient, longFile(600))).toMatchObject({
      added: 600 - added,
      duplicates: added,
    });
    expect(await maxLoad(patient)).toBe(109.9);
  });

  it('has its bests and goals brought up to date by the job', async () => {
    const patient = await program.addPatient();
    await logSet(patient, 'recent', '2026-01-01T10:00:00Z', 60);
    const goal = {
      type: 'exercise_load',
      metricKey: 'ex-bench-press',
      startValue: 60,
      targetValue: 70,
      startDate: '2020-01-01',
    };
    await patient.push([{ type: 'goal', id: 'goal', data: goal }]);
    await interrupt(patient);
    await program.runJob('replay-bests');
    const loads = (await patient.records('setLog')).map(({ loadKg }) => loadKg);
    expect(await maxLoad(patient)).toBe(Math.max(...loads));
    expect(await patient.records('goal')).toMatchObject([{ status: 'achieved' }]);
  });

  it('can be undone', async () => {
    const patient = await program.addPatient();
    await patient.delete(`/imports/${(await interrupt(patient)).id}`);
    expect([await patient.records('setLog'), await maxLoad(patient)]).toEqual([[], undefined]);
  });
});
