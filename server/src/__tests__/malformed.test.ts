import { chunk, MAX_CHANGES_PER_REQUEST, RECORD_KINDS, RECORD_TYPES } from '@coachfit/core';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test } from 'vitest';
import { NOW } from '../devices/__tests__/wearables';
import { MAX_FRAME_BYTES } from '../socket';
import { openClinic, reading } from './clinic';
import { BROKEN_BODIES, mutationsOf, ODD_TEXTS } from './mutations';
import { frameSamples, sampledRoutes } from './samples';

/** Of each kind, for each route. Set it to 100000 to try them all. */
const TRIES = Number(process.env.MALFORMED_TRIES ?? 4);
const some = (all, count = TRIES) =>
  all.length <= count
    ? all
    : fc.sample(fc.subarray(all, { minLength: count, maxLength: count }), {
        seed: 10,
        numRuns: 1,
      })[0];

const clinic = await openClinic();
afterAll(() => clinic.stop());
afterEach(() => {
  expect(clinic.faults.splice(0)).toEqual([]);
  expect({}.polluted).toBeUndefined();
});

const world = await clinic.enrol();
const routes = sampledRoutes(clinic, world);
const syncRoute = routes.find(({ url }) => url === '/sync');
const sync = (patient, changes) => syncRoute.send({ raw: `{"changes":[${changes}]}` }, patient);

function expectAnswered({ status, text }, sent) {
  const label = JSON.stringify(sent).slice(0, 600);
  expect(status, label).toBeLessThan(500);
  if (status >= 400) expect(JSON.parse(text).message, label).toMatch(/^[^{]{10,300}$/s);
}

/** Whatever was accepted must not break a later read, the coach's least of all. */
async function expectReadable(own) {
  for (const route of sampledRoutes(clinic, own).filter(({ method }) => method === 'GET')) {
    const sample = await route.prepare();
    expect((await route.send(sample, sample.by)).status, route.name).toBe(200);
  }
}

function changesTo({ method, url }, { params, query = {}, body, raw }) {
  const each = (keys, change) => some(keys.flatMap(key => ODD_TEXTS.map(odd => change(key, odd))));
  const encoded = text => new URLSearchParams({ text }).toString().slice('text='.length);
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, key]) => key);
  const bytes = Buffer.from(raw ?? '');
  const spliced = ODD_TEXTS.flatMap(odd =>
    [0.1, 0.5, 0.8, 0.95]
      .map(share => Math.floor(bytes.length * share))
      .map(at => Buffer.concat([bytes.subarray(0, at), Buffer.from(odd), bytes.subarray(at + 2)])),
  );
  return [
    ...each(inPath, (key, odd) => ({ params: { ...params, [key]: encoded(odd) } })),
    ...each(Object.keys(query), (key, odd) => ({ query: { ...query, [key]: odd } })),
    ...Object.entries(query).map(entry => ({ query: [...Object.entries(query), entry] })),
    ...some(body ? mutationsOf(body) : raw ? spliced : [], 4 * TRIES).map(text => ({ raw: text })),
    ...(method === 'GET' ? [] : some(BROKEN_BODIES, body || raw ? Infinity : TRIES / 2)),
  ];
}

test.each(routes)('$method $url', async route => {
  const sample = await route.prepare();
  for (const change of changesTo(route, sample)) {
    expectAnswered(await route.send({ ...sample, ...change }, sample.by), change);
  }
  // A double tap, or a retry that catches up with its original.
  for (const reply of await Promise.all([1, 2, 3].map(() => route.send(sample, sample.by)))) {
    expectAnswered(reply, 'three at once');
  }
});

test('everything can still be read after that', () => expectReadable(world));

test.each(clinic.events)('the socket event $type', async ({ type }) => {
  const own = await clinic.enrol();
  const socket = await own.patient.connect();
  const valid = frameSamples(own)[type].map(({ frame }) => ({ type, ...frame }));
  const frames = some(valid.flatMap(mutationsOf), 10 * TRIES);
  frames.forEach((text, index) => socket.raw.send(text.replace('"second"', `"m${index}"`)));
  for (const broken of ['', '{"type":', Buffer.from([0xff, 0])]) socket.raw.send(broken);

  const errors = (await socket.settle()).filter(frame => frame.type === 'error');
  expect(errors.length).toBeGreaterThan(3);
  for (const error of errors) expectAnswered({ ...error, text: JSON.stringify(error) }, error);
  socket.send({ ...valid[0], body: 'x'.repeat(MAX_FRAME_BYTES) });
  expect(await socket.closed).toBe(1009);
  expect((await own.coach.get(`/threads/${own.threadId}/messages`)).status).toBe(200);
});

test.each([
  ['Etc/GMT+12', /^/],
  ['Etc/GMT-14', /"(1900|2199)-/],
])('no bad change fails its batch, in %s', async (timeZone, wanted) => {
  const own = await clinic.enrol();
  const { patient } = own;
  await patient.patch('/me', { timeZone });
  const held = await patient.pullAll();
  let count = 0;
  const changes = RECORD_TYPES.flatMap(type => {
    const { data } = held.findLast(change => change.type === type);
    const { pushedByPatient } = RECORD_KINDS[type];
    // Without the day, the server has to work it out from the odd instant.
    const dated = 'takenAt' in data || 'startedAt' in data ? { date: null } : {};
    const valid = { type, id: 'NEW', changedAt: NOW, data: { ...data, startDate: null, ...dated } };
    const all = mutationsOf(valid)
      .filter(text => wanted.test(text))
      .map(text => text.replace('NEW', `new-${count++}`));
    return pushedByPatient ? all : some(all);
  });

  for (const [index, batch] of chunk(changes, MAX_CHANGES_PER_REQUEST - 1).entries()) {
    const good = { type: 'measurement', id: `good-${index}`, changedAt: NOW, data: reading };
    const { status, text } = await sync(patient, [...batch, JSON.stringify(good)]);
    expect(status, text.slice(0, 200)).toBe(200);
    const { rejected } = JSON.parse(text);
    expect(rejected.filter(({ id, message }) => id === good.id || !message)).toEqual([]);
  }

  // A phone must be able to read all that was accepted.
  const pulled = await patient.pullAll();
  const unreadable = pulled.filter(
    ({ type, data }) => data && RECORD_KINDS[type].schema.safeParse(data).error,
  );
  expect(unreadable).toEqual([]);
  expect(pulled.filter(({ id }) => id.startsWith('good-'))).toHaveLength(
    Math.ceil(changes.length / (MAX_CHANGES_PER_REQUEST - 1)),
  );
  await expectReadable(own);
});

test('one id many times in a batch leaves its latest version', async () => {
  const patient = await clinic.program.addPatient();
  const version = (second, data) =>
    JSON.stringify({
      type: 'measurement',
      id: 'one',
      changedAt: `2026-03-20T10:00:0${second}Z`,
      data,
    });
  await sync(patient, [
    version(1, null),
    version(3, reading),
    version(3, reading),
    version(2, null),
  ]);
  expect(await patient.records('measurement')).toMatchObject([reading]);
});

test('inviting the same new patient twice at once makes one account', async () => {
  const coach = await clinic.program.addCoach();
  const invite = () => coach.post('/clients', { displayName: 'Sam', email: 'twice@example.com' });
  const replies = await Promise.all([invite(), invite(), invite()]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await coach.get('/clients')).body.clients).toHaveLength(1);
});

test('a row dated outside the years that are kept is skipped, and the rest are imported', async () => {
  const rows = ['1900-01-01,,80', '2026-03-01,9999-12-31 10:00,81', '2026-03-02,,82'];
  const raw = ['Date,Time,Weight (kg)', ...rows].join('\n');
  const { send } = routes.find(({ name }) => name === 'POST /imports');
  const { text } = await send({ raw, type: 'text/csv' }, clinic.neighbour);
  expect(JSON.parse(text)).toMatchObject({ added: 1, skipped: [{ row: 2 }, { row: 3 }] });
});
