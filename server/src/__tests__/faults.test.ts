import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@coachfit/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startSession } from '../auth/sessions';
import { httpClient, openSocket, startProgram } from '../test-utils';
import { buildCommandLine } from '../test-utils/serverProcess';

const KILLS = process.env.npm_lifecycle_event === 'faults' ? 100 : 4;
const SEED = Number(process.env.FAULT_SEED ?? 1);
const PATIENTS = 3;
const SETS = 5;

/** Each workout's sets are heavier than any before, so a set stored twice or never shows in bests. */
function workout(number) {
  const startedAt = new Date(Date.parse('2024-01-01') + number * 60_000).toISOString();
  const change = (type, id, data) => ({ type, id, changedAt: startedAt, data });
  const workoutLogId = `w${number}`;
  return [
    change('workoutLog', workoutLogId, { startedAt, status: 'completed' }),
    ...Array.from({ length: SETS }, (_, setIndex) =>
      change('setLog', `${workoutLogId}-${setIndex}`, {
        workoutLogId,
        setIndex,
        exerciseId: 'ex-squat',
        reps: 5,
        loadKg: 20 + number / 8,
      }),
    ),
  ];
}

/** Like the app, it repeats a write until it is acknowledged, and never after. */
function client(patient, { accessToken }) {
  const acknowledged = { workouts: 0, messageIds: [] };
  const problems = [];
  let cursor = null;

  async function sync(url, isDone) {
    do {
      const body = { cursor, deviceId: 'phone', changes: workout(acknowledged.workouts) };
      const reply = await httpClient(url, accessToken).post('/sync', body);
      const { rejected, reset } = reply.body;
      if (reply.status !== 200 || rejected.length > 0 || reset) return problems.push(reply.body);
      cursor = reply.body.cursor;
      acknowledged.workouts += 1;
    } while (!isDone());
  }

  async function chat(url, isDone) {
    const socket = await openSocket(url, accessToken);
    const cut = socket.closed.then(() => null);
    do {
      const clientId = `m${acknowledged.messageIds.length}`;
      socket.send({ type: 'message.send', clientId, body: clientId });
      const ack = await Promise.race([socket.next('message.ack'), cut]);
      problems.push(...socket.frames.splice(0).filter(frame => frame.type === 'error'));
      if (!ack) return;
      acknowledged.messageIds.push(ack.id);
    } while (!isDone());
    socket.close();
  }
  const work = (url, isDone) => [sync(url, isDone), chat(url, isDone)];
  return { patient, acknowledged, problems, work };
}

async function storedMessages(patient) {
  const [thread] = (await patient.get('/threads')).body.threads;
  const messages = [];
  for (let more = true; more;) {
    const before = messages[0] ? `?before=${messages[0].position}` : '';
    const { body } = await patient.get(`/threads/${thread.id}/messages${before}`);
    messages.unshift(...body.messages.reverse());
    more = body.more;
  }
  return messages;
}

test(
  `${KILLS} kills (seed ${SEED}) lose and double no acknowledged write`,
  { timeout: 60_000 + KILLS * 10_000 },
  async ({ annotate }) => {
    const [program, commandLine] = await Promise.all([startProgram(), buildCommandLine()]);
    onTestFinished(() => commandLine.remove().finally(program.stop));
    const coach = await program.addCoach();
    // Tokens issued tomorrow outlast the run.
    const tomorrow = { ...program.context, now: () => new Date(Date.now() + DAY_MS) };
    const clients = [];
    while (clients.length < PATIENTS) {
      const patient = await program.addPatient(coach);
      clients.push(client(patient, await startSession(tomorrow, patient.id)));
    }
    const lives = fc.sample(fc.noBias(fc.integer({ min: 0, max: 300 })), {
      seed: SEED,
      numRuns: KILLS,
    });

    await program.restart(async () => {
      for (const lifeMs of lives) {
        const server = await commandLine.serve(program.env);
        // A server's first requests are slow, and a kill during them would interrupt no write.
        await Promise.all(clients.flatMap(({ work }) => work(server.url, () => true)));
        const working = Promise.allSettled(
          clients.flatMap(({ work }) => work(server.url, () => false)),
        );
        await sleep(lifeMs);
        expect((await server.kill()).code).toBeNull();
        await working;
      }
    });
    // Settles the writes that the last kill left unanswered.
    await Promise.all(clients.flatMap(({ work }) => work(program.url, () => true)));

    for (const { patient, acknowledged, problems } of clients) {
      const { workouts, messageIds } = acknowledged;
      expect(problems).toEqual([]);

      const sent = Array.from({ length: workouts }, (_, number) => workout(number)).flat();
      const stored = await patient.pullAll();
      const line = ({ id, data }) => `${id} ${data.loadKg}`;
      expect(stored.map(line).sort()).toEqual(sent.map(line).sort());
      expect(stored.filter(({ data }) => data.isPersonalBest)).toHaveLength(workouts - 1);
      const { bests } = (await patient.get(`/patients/${patient.id}/bests`)).body;
      expect(bests.map(best => best.setLogId)).toEqual(Array(2).fill(`w${workouts - 1}-0`));

      expect(
        (await storedMessages(patient)).map(({ id, position, body }) => [id, position, body]),
      ).toEqual(messageIds.map((id, at) => [id, at + 1, `m${at}`]));
    }
    const total = count => clients.reduce((sum, each) => sum + count(each.acknowledged), 0);
    await annotate(
      `${total(each => each.workouts)} workouts and ${total(each => each.messageIds.length)} messages acknowledged`,
    );
  },
);
