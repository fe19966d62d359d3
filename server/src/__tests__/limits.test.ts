import { HOUR_MS, RECORD_KINDS } from '@coachfit/core';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { HOURLY_ALLOWANCES, spendAllowance } from '../allowances';
import { upload } from '../test-utils';
import { openClinic } from './clinic';
import { sampledRoutes } from './samples';

const clinic = await openClinic();
const { program } = clinic;
afterAll(() => clinic.stop());
const world = await clinic.enrol();

const MB = 1024 * 1024;
const LARGER_BODIES = {
  'POST /sync': 10,
  'POST /media': 15.1,
  'POST /imports': 25,
  'PUT /patients/:id/plans/:planId': 8,
};

test('every route refuses a body past its limit without waiting for it', async () => {
  for (const route of sampledRoutes(clinic, world).filter(({ method }) =>
    /POST|PUT|PATCH/.test(method),
  )) {
    const { params, by, type = 'application/json' } = await route.prepare();
    const url = program.url + route.url.replace(/:(\w+)/g, (_, key) => params[key]);
    const headers = {
      authorization: `Bearer ${by.tokens.accessToken}`,
      'content-type': type,
      'content-length': Math.round((LARGER_BODIES[route.name] ?? 1) * MB) + 1,
    };
    const call = request(url, { method: route.method, headers, agent: false });
    const reply = await new Promise((resolve, reject) =>
      call.on('response', resolve).on('error', reject).flushHeaders(),
    );
    expect([reply.statusCode, await json(reply)], route.name).toEqual([
      413,
      { message: expect.any(String) },
    ]);
    call.destroy();
  }
});

test('every list has a limit, since a million wrong entries would take seconds to check', async () => {
  const { paths } = (await program.stranger.get('/openapi.json')).body;
  const bodies = Object.values(paths).flatMap(path =>
    Object.values(path).map(({ requestBody }) => requestBody),
  );
  const records = Object.values(RECORD_KINDS).map(({ schema }) =>
    z.toJSONSchema(schema, { io: 'input' }),
  );
  const lists = [];
  JSON.stringify([bodies, records], (_, part) => {
    if (part?.type === 'array') lists.push(part);
    return part;
  });
  expect(lists.length).toBeGreaterThan(5);
  expect(lists.filter(list => !list.maxItems)).toEqual([]);
});

const SENDING = {
  photos: member => upload(member),
  posts: member => member.post('/posts', { body: 'Hello' }),
  comments: member => member.post(`/posts/${world.postId}/comments`, { body: 'Hello' }),
  async reports(member) {
    const { body } = await world.coach.post('/posts', { body: 'News' });
    return member.post(`/posts/${body.id}/reports`, { reason: 'Unkind' });
  },
  async messages(member) {
    const socket = await member.connect();
    socket.send({ type: 'message.send', clientId: 'one', body: 'Hello' });
    const { status = 200, ...body } = (await socket.settle()).at(-1);
    socket.close();
    return { status, body };
  },
};

test.each(Object.entries(HOURLY_ALLOWANCES))(
  'a member may send so many %s an hour',
  async (what, most) => {
    const [eager, other] = [await program.addPatient(), await program.addPatient()];
    for (let sent = 1; sent < most; sent++) spendAllowance(program.context, eager, what);
    expect((await SENDING[what](eager)).status).toBeLessThan(300);
    expect(await SENDING[what](eager)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('again in 60 minutes') },
    });
    expect((await SENDING[what](other)).status).toBeLessThan(300);
    program.clock.advance(HOUR_MS);
    expect((await SENDING[what](eager)).status).toBeLessThan(300);
  },
);
