import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProgram, type TestProgram } from '../../test-utils';
import { writeRecords } from '../writer';

let program: TestProgram;
beforeAll(async () => void (program = await startProgram({ now: '2026-03-02T09:00:00Z' })));
afterAll(() => program.stop());

const at = minute => new Date(Date.UTC(2026, 2, 1, 12, minute)).toISOString();
const food = (id, kcal, minute = 0) => ({
  type: 'foodEntry' as const,
  id,
  changedAt: at(minute),
  data:
    kcal === null
      ? null
      : { date: '2026-03-01', meal: 'lunch' as const, name: 'Soup', amount: 1, unit: 'bowl', kcal },
});
const summary = changes => changes.map(({ id, data }) => [id, data?.kcal ?? null]);

test('a push comes back with its owner filled in, and a retry changes nothing', async () => {
  const patient = await program.addPatient();
  const change = food('a', 300);
  const first = await patient.push([
    { ...change, data: { ...change.data, patientId: 'other', id: 'b' } },
  ]);
  expect(first.changes).toMatchObject([{ ...change, data: { id: 'a', patientId: patient.id } }]);
  expect((await patient.push([change])).cursor).toBe(first.cursor);
  expect((await patient.push([])).changes).toEqual([]);
});

test('a late arrival loses and gets the winner back, even past its cursor', async () => {
  const patient = await program.addPatient();
  await patient.push([food('a', 500, 5), food('b', null, 5)]);
  const reply = await patient.push([food('a', 100, 1), food('b', 100, 1)]);
  expect(reply.rejected).toEqual([]);
  expect(summary(reply.changes).sort()).toEqual([
    ['a', 500],
    ['b', null],
  ]);
});

test('a bad change is rejected alone, with the stored version', async () => {
  const patient = await program.addPatient();
  await patient.push([food('a', 300)]);
  const { body } = await patient.post('/sync', {
    cursor: (await patient.push([])).cursor,
    changes: [
      food('a', 5001, 1),
      food('b', 200),
      null,
      { ...food('c', 1), changedAt: 'yesterday' },
      { ...food('d', 1), type: 'constructor' },
      { ...food('e', null), type: 'nutritionTarget' },
      food('f\0', 1),
    ],
  });
  expect(summary(body.changes).sort()).toEqual([
    ['a', 300],
    ['b', 200],
  ]);
  expect(body.rejected.map(({ id, message }) => [id, message])).toEqual([
    ['a', 'Enter between 0 and 5,000 kcal.'],
    ['', 'That was not sent in a form we can read.'],
    ['c', 'Enter a real date and time.'],
    ['d', 'That is not a kind of record we keep.'],
    ['e', 'That kind of record cannot be changed from here.'],
    ['f\0', 'That record has an id we cannot use.'],
  ]);
});

test('two patients who use the same id never meet', async () => {
  const [one, other] = [await program.addPatient(), await program.addPatient()];
  await one.push([food('a', 300), food('b', 400)]);
  const reply = await other.push([food('a', null, 9), food('b', 9999, 9)]);
  expect(summary(reply.changes)).toEqual([['a', null]]);
  expect(summary(await one.pullAll())).toEqual([
    ['a', 300],
    ['b', 400],
  ]);
});

test('a long history comes in pages, and an edit between pages is not missed', async () => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const history = Array.from({ length: 2100 }, (_, index) => food(`f${index}`, 1));
  await writeRecords(program.context, patient.id, history);

  const first = await patient.push([]);
  const second = await patient.push([food('f0', 2, 9999), food('f1500', 2, 9999)]);
  const third = await patient.push([]);

  expect([first, second, third].map(({ more }) => more)).toEqual([true, true, false]);
  const latest = new Map(summary([first, second, third].flatMap(({ changes }) => changes)));
  expect([latest.size, latest.get('f0'), latest.get('f1500')]).toEqual([2100, 2, 2]);
  expect(await coach.pullAll(patient.id)).toHaveLength(2100);
  const tooMany = await patient.post('/sync', { changes: history.slice(0, 1001) });
  expect(tooMany.body).toEqual({ message: 'Send at most 1,000 changes at a time.' });
});

test('a cursor from another epoch, or ahead of the feed, starts again', async () => {
  const patient = await program.addPatient();
  const { cursor, reset } = await patient.push([food('a', 1)]);
  expect(reset).toBe(false);

  const ahead = { cursor: cursor.replace(/\d+$/, '2'), changes: [food('b', 2), food('c', 3)] };
  const { body } = await patient.post('/sync', ahead);
  expect([body.reset, body.changes.length]).toEqual([true, 3]);

  await program.context.db.updateTable('syncEpoch').set({ epoch: 'restored' }).execute();
  const restarted = await patient.push([]);
  expect([restarted.reset, restarted.changes.length]).toEqual([true, 3]);
  expect(await patient.push([])).toMatchObject({ reset: false, changes: [] });
});

test('edits that race, repeat and arrive in any order leave every device with the latest', async () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    minute: fc.nat(4),
    device: fc.nat(1),
    kcal: fc.option(fc.nat(5000), { freq: 3 }),
    isRepeated: fc.boolean(),
  });
  const edits = fc.uniqueArray(edit, {
    maxLength: 12,
    selector: e => `${e.id}${e.minute}${e.device}`,
  });

  const converges = fc.asyncProperty(edits, async made => {
    const phone = await program.addPatient();
    const devices = [phone, await program.addDevice(phone)];
    devices.sort((one, other) => (one.deviceId < other.deviceId ? -1 : 1));
    const held = await Promise.all(
      devices.map(async (client, index) => {
        const own = made.filter(({ device }) => device === index);
        const seen: unknown[] = [];
        for (const { id, kcal, minute } of [...own, ...own.filter(e => e.isRepeated)]) {
          seen.push(...(await client.push([food(id, kcal, minute)])).changes);
        }
        return seen;
      }),
    );
    const inOrder = [...made].sort(
      (one, other) => one.minute - other.minute || one.device - other.device,
    );
    const expected = new Map(inOrder.map(({ id, kcal }) => [id, kcal]));
    for (const [index, client] of devices.entries()) {
      const { changes } = await client.push([]);
      expect(new Map(summary([...held[index]!, ...changes]))).toEqual(expected);
    }
  });
  await fc.assert(converges, { seed: 2, numRuns: 25 });
});
