import { HOUR_MS, MINUTE_MS } from '@coachfit/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startProgram } from '../../test-utils';

const now = '2026-03-02T09:00:00Z';
const hourly = run => [{ jobs: [{ name: 'hourly', everyMs: HOUR_MS, run }] }];

test('two servers on one database run a job once each time it is due', async () => {
  const run = vi.fn(async () => {});
  const first = await startProgram({ now, extraAreas: hourly(run) });
  const second = await startProgram({
    now,
    extraAreas: hourly(run),
    env: { ...first.env, PORT: '0' },
  });
  onTestFinished(() => second.stop().then(first.stop));
  async function runsAfter(ms) {
    for (const server of [first, second]) server.clock.advance(ms);
    // Two SQLite connections in one process would block each other, so these take turns.
    for (const server of [second, first]) {
      await Promise.all([server.runDueJobs(), server.runDueJobs()]);
    }
    return run.mock.calls.length;
  }
  expect([await runsAfter(0), await runsAfter(HOUR_MS - 1), await runsAfter(1)]).toEqual([1, 1, 2]);
});

test('a job that fails is reported and tried again soon', async () => {
  const failure = new Error('failed');
  const run = vi.fn().mockRejectedValueOnce(failure);
  const onError = vi.fn();
  const program = await startProgram({ now, extraAreas: hourly(run), onError });
  onTestFinished(() => program.stop());

  await program.runDueJobs();
  expect(onError.mock.calls).toEqual([[failure]]);
  program.clock.advance(5 * MINUTE_MS);
  await program.runDueJobs();
  expect(run).toHaveBeenCalledTimes(2);
});
