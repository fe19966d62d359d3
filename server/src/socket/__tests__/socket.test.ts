import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { HEARTBEAT_MS, MAX_FRAME_BYTES } from '..';
import { openSocket, startProgram, type TestProgram } from '../../test-utils';
import { socketEvent } from '../socketEvent';

const echo = socketEvent({
  type: 'echo',
  access: 'patient',
  schema: z.object({ delayMs: z.number('Give a delay.') }),
  async handle({ delayMs }, { reply }) {
    await sleep(delayMs);
    reply({ type: 'echoed', delayMs });
  },
});

let program: TestProgram;
beforeAll(
  async () => void (program = await startProgram({ extraAreas: [{ socketEvents: [echo] }] })),
);
afterAll(() => program.stop());

test('a bad token closes the socket with 4401', async () => {
  expect(await (await openSocket(program.url, 'nonsense')).closed).toBe(4401);
});

test('frames are handled in the order they were sent', async () => {
  const socket = await (await program.addPatient()).connect();
  for (const delayMs of [30, 0, 10]) socket.send({ type: 'echo', delayMs });
  expect((await socket.settle()).map(({ delayMs }) => delayMs)).toEqual([30, 0, 10]);
});

test('a bad or forbidden frame gets an error and leaves the socket open', async () => {
  const socket = await (await program.addPatient()).connect();
  socket.raw.send('{');
  socket.send({ type: 'unknown' });
  socket.send({ type: 'echo', clientId: 'c1' });
  expect(await socket.settle()).toMatchObject([
    { type: 'error', status: 400 },
    { type: 'error', status: 400, event: 'unknown' },
    { type: 'error', status: 400, clientId: 'c1', message: 'Give a delay.' },
  ]);

  const coachSocket = await (await program.addCoach()).connect();
  coachSocket.send({ type: 'echo', delayMs: 0 });
  expect(await coachSocket.settle()).toMatchObject([{ type: 'error', status: 403 }]);
});

test('an oversized frame closes the socket', async () => {
  const socket = await (await program.addPatient()).connect();
  socket.raw.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await socket.closed).toBe(1009);
});

test('the heartbeat drops a silent socket and an ended session, and keeps the rest', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const own = await startProgram();
  onTestFinished(() => own.stop().finally(() => vi.useRealTimers()));
  const [patient, leaver] = [await own.addPatient(), await own.addPatient()];
  const [lively, ended] = [await patient.connect(), await leaver.connect()];
  const silent = await openSocket(own.url, patient.tokens.accessToken, { autoPong: false });
  await own.context.db.deleteFrom('sessions').where('userId', '=', leaver.id).execute();

  const pinged = once(lively.raw, 'ping');
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await pinged;
  await lively.settle();
  expect(await ended.closed).toBe(4401);

  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await silent.closed).toBe(1006);
  expect(await lively.settle()).toEqual([]);
});

test('a shutdown says goodbye', async () => {
  const socket = await (await program.addPatient()).connect();
  await program.restart();
  expect(await socket.closed).toBe(1001);
});
