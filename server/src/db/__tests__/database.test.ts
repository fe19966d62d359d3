import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Area } from '../../area';
import { startProgram } from '../../test-utils';
import { inSharedTransaction } from '../sharedCommits';
import { afterCommit } from '../transactions';

test('counts, sums and flags have the same types on either database', async () => {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  await program.addPatient();
  const { db } = program.context;

  const totals = db
    .selectFrom('users')
    .select(({ fn }) => [fn.countAll().as('count'), fn.sum('reminderMin').as('sum')]);
  expect(await totals.execute()).toEqual([{ count: 2, sum: 60 }]);
  const update = db.updateTable('users').set({ onboarded: false }).where('role', '=', 'coach');
  expect(await update.returning(['onboarded', 'revision']).execute()).toEqual([
    { onboarded: false, revision: 0 },
  ]);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a connection lost in a write is a 503, and a retry works',
  async () => {
    const afterWrite = vi.fn<NonNullable<Area['afterWrite']>>();
    afterWrite.mockImplementationOnce(async ({ tx }) => {
      await sql`select pg_terminate_backend(pg_backend_pid())`.execute(tx);
    });
    const program = await startProgram({ extraAreas: [{ afterWrite }], onError: () => {} });
    onTestFinished(() => program.stop());
    const patient = await program.addPatient();
    const changes = [
      { type: 'customFood', id: 'a', changedAt: '2026-03-02T09:00:00.000Z', data: null },
    ];

    const { status, body } = await patient.post('/sync', { changes });

    expect([status, body.message]).toEqual([
      503,
      expect.stringMatching(/cannot reach its records/),
    ]);
    expect(await patient.pullAll()).toEqual([]);
    expect((await patient.push(changes)).changes).toEqual(changes);
  },
);

test('of writes that arrive together, one that fails takes no other with it', async () => {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  const { db } = program.context;
  const { id } = await program.addCoach();
  const committed = [];
  const add = amount =>
    inSharedTransaction(db, async tx => {
      const raised = tx.updateTable('users').set(eb => ({ revision: eb('revision', '+', amount) }));
      await raised.where('id', '=', id).execute();
      afterCommit(tx, () => committed.push(amount));
      if (amount === 7) throw new Error('Refused');
      return amount;
    });

  const amounts = Array.from({ length: 40 }, (_, at) => at + 1);
  const answers = await Promise.all(amounts.map(amount => add(amount).catch(e => e.message)));

  expect(answers).toEqual(amounts.with(6, 'Refused'));
  expect(committed.sort((a, b) => a - b)).toEqual(amounts.toSpliced(6, 1));
  expect(await db.selectFrom('users').select('revision').execute()).toEqual([
    { revision: 820 - 7 },
  ]);
});
