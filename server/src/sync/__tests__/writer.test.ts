import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Area } from '../../area';
import { inTransaction } from '../../db/transactions';
import { startProgram, type TestProgram } from '../../test-utils';
import { readRecords } from '../store';
import { writeRecords } from '../writer';

const food = (id, name = 'Soup') => ({
  type: 'customFood' as const,
  id,
  data: { name, basis: 'per_serving' as const, kcal: 100 },
});
const deletion = id => ({ type: 'customFood' as const, id, data: null });

/** Deleting `parent` deletes `child`, and saving `scale` doubles `child`. */
const rules: Area = {
  rules: {
    customFood: {
      admit: changes => changes.forEach(({ id, refuse }) => id === 'coach' && refuse('Not yours.')),
      prepare: changes =>
        changes.forEach(({ data, refuse }) => data?.name === 'Bad' && refuse('No.')),
    },
  },
  async afterWrite(batch) {
    for (const { id, after } of batch.changes('customFood')) {
      if (id === 'parent' && !after) await batch.write([deletion('child')]);
      if (id !== 'scale') continue;
      const children = await readRecords(batch.tx, batch.patient.id, 'customFood', ['child']);
      await batch.reissue(
        'customFood',
        children.map(child => ({ ...child, kcal: child.kcal * 2 })),
      );
    }
  },
};
const watched: unknown[] = [];
const watcher: Area = {
  afterWrite: async batch => void watched.push(...batch.changes('customFood')),
};

let program: TestProgram;
beforeAll(async () => {
  program = await startProgram({ now: '2026-03-02T09:00:00Z', extraAreas: [watcher, rules] });
});
afterAll(() => program.stop());

test('admission binds patients only, while other rules fail a server write whole', async () => {
  const patient = await program.addPatient();
  const { rejected } = await patient.push([food('coach'), food('own')]);
  expect(rejected).toEqual([{ type: 'customFood', id: 'coach', message: 'Not yours.' }]);
  expect(await writeRecords(program.context, patient.id, [food('coach')])).toBe(1);

  const mixed = writeRecords(program.context, patient.id, [food('good'), food('bad', 'Bad')]);
  await expect(mixed).rejects.toMatchObject({ status: 400, message: 'No.' });
  expect((await patient.pullAll()).map(({ id }) => id)).toEqual(['own', 'coach']);
});

test('a cascade reaches the feed, and the hooks of earlier areas once', async () => {
  const patient = await program.addPatient();
  await patient.push([food('parent'), food('child')]);
  watched.length = 0;
  const { changes } = await patient.push([deletion('parent')]);
  expect(changes).toMatchObject([deletion('parent'), deletion('child')]);
  expect(watched).toMatchObject(
    ['parent', 'child'].map(id => ({ id, before: { id }, after: null })),
  );
});

test('a reissued record comes down again with its old changedAt', async () => {
  const patient = await program.addPatient();
  const [child] = (await patient.push([food('child')])).changes;
  const { changes } = await patient.push([food('scale')]);
  expect(changes[1]).toMatchObject({
    id: 'child',
    changedAt: child!.changedAt,
    data: { kcal: 200 },
  });
});

test('the server wins over a clock in the future, and repeating itself changes nothing', async () => {
  const patient = await program.addPatient();
  await patient.push([{ ...food('a'), changedAt: '2030-01-01T00:00:00.000Z' }]);
  const rename = () => writeRecords(program.context, patient.id, [food('a', 'Stew')]);
  expect([await rename(), await rename()]).toEqual([1, 0]);
  expect(await patient.pullAll()).toMatchObject([
    { changedAt: '2030-01-01T00:00:00.001Z', data: { name: 'Stew' } },
  ]);
});

test('a commit nudges the patient and their coach, and a rollback nudges nobody', async () => {
  const coach = await program.addCoach();
  const [patient, other] = [await program.addPatient(coach), await program.addPatient(coach)];
  const sockets = await Promise.all([patient, coach, other].map(member => member.connect()));
  const abandoned = inTransaction(program.context.db, async tx => {
    await writeRecords(program.context, patient.id, [food('lost')], tx);
    throw new Error('abandoned');
  });
  await expect(abandoned).rejects.toThrow('abandoned');

  expect((await patient.push([food('kept')])).changes).toHaveLength(1);

  const nudge = { type: 'sync.nudge', patientId: patient.id, deviceId: patient.deviceId };
  expect(await Promise.all(sockets.map(socket => socket.settle()))).toEqual([[nudge], [nudge], []]);
});

test('a write takes as many statements for 100 records as for one', async () => {
  const { id } = await program.addPatient();
  async function statementsFor(count) {
    let statements = 0;
    const db = program.context.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        statements += 1;
        return result;
      },
    });
    const foods = Array.from({ length: count }, (_, index) => food(`${count}-${index}`));
    await writeRecords(program.context, id, foods, db);
    return statements;
  }
  const forOne = await statementsFor(1);
  expect(forOne).toBeGreaterThan(0);
  expect(await statementsFor(100)).toBe(forOne);
});

test('erasing a patient erases their records', async () => {
  const { db } = program.context;
  const patient = await program.addPatient();
  await patient.push([food('a')]);
  await db.deleteFrom('users').where('id', '=', patient.id).execute();
  expect(await readRecords(db, patient.id, 'customFood')).toEqual([]);
  expect(
    await db.selectFrom('recordVersions').selectAll().where('patientId', '=', patient.id).execute(),
  ).toEqual([]);
});
