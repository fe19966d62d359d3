import { afterAll, expect, test } from 'vitest';
import { handOver } from '../account/handOver';
import { openSocket } from '../test-utils';
import { openClinic, SECRET_NUMBER, SECRET_WORD } from './clinic';
import { expectDocumented } from './documented';
import { frameSamples, HARMLESS, sampledRoutes } from './samples';

const clinic = await openClinic();
const { program, coach } = clinic;
const { db } = program.context;
afterAll(() => clinic.stop());

const world = await clinic.enrol();
const routes = sampledRoutes(clinic, world);
const openApi = (await program.stranger.get('/openapi.json')).body;

async function whoHasLeft(leave) {
  const member = await program.addPatient(coach);
  expect((await leave(member)).status).toBe(204);
  return member;
}
const signedOut = {
  'a stranger': {},
  'a deleted member': await whoHasLeft(member => member.delete('/me')),
  'an ended enrolment': await whoHasLeft(({ id }) => coach.delete(`/patients/${id}/enrolment`)),
  'their own ended session': await program.addDevice(world.patient).then(async device => {
    await program.stranger.post('/auth/sign-out', device.tokens);
    return device;
  }),
};

/** New each time, since some routes change or delete whoever calls them. */
async function otherMembers({ patient }) {
  const former = await program.addCoach();
  await handOver(db, { from: coach, to: former, patientEmail: patient.email });
  await handOver(db, { from: former, to: coach });
  return { 'another patient': await program.addPatient(coach), 'another coach': former };
}

// These count tries, or are used up by a try, whoever makes it.
const GUARDS = ['signInStates', 'deviceLinkAttempts'];
const tables = (await db.introspection.getTables()).filter(({ name }) => !GUARDS.includes(name));

/** Every row of every table that names the patient. */
async function rowsOf({ patient }) {
  const all = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const rows = all.flat().map(row => JSON.stringify(row));
  return rows.filter(row => row.includes(patient.id)).sort();
}

const secretsIn = (text, { patient, threadId, imageKey }) =>
  [SECRET_WORD, String(SECRET_NUMBER), `"${patient.email}`, threadId, imageKey].filter(secret =>
    text.includes(secret),
  );

function expectedStatus({ access }, { others }, role) {
  if (access === 'public') return others;
  if (!role) return 401;
  if (access === 'patientOrTheirCoach' || access === 'theirCoach') return 404;
  return access === 'member' || access === role ? others : 403;
}

test.each(routes)('$method $url', async route => {
  let sample = await route.prepare();
  const members = await otherMembers(sample.world);
  const before = await rowsOf(sample.world);

  for (const [who, outsider] of Object.entries({ ...signedOut, ...members })) {
    const role = members[who]?.user.role;
    if (sample.anyCoach && role === 'coach') continue;
    const { status, text } = await route.send({ ...sample, ...sample.guess }, outsider);
    expect(status < 300 ? HARMLESS : status, who).toBe(expectedStatus(route, sample, role));
    expect(secretsIn(text, sample.world), who).toEqual([]);
  }
  if (route.access === 'theirCoach') {
    expect((await route.send(sample, sample.world.patient)).status).toBe(403);
  }
  expect(await rowsOf(sample.world)).toEqual(before);

  // A ticket that somebody else has tried is void.
  if (sample.body?.ticket) sample = await route.prepare();
  const reply = await route.send(sample, sample.by);
  expect(reply.status, reply.text).toBeLessThan(300);
  expectDocumented(openApi, route, sample, reply);
  expect(clinic.faults).toEqual([]);
});

test('the checks would see a leak or a change', async () => {
  const own = await clinic.enrol();
  expect(secretsIn(JSON.stringify((await own.patient.get('/me/export')).body), own)).toHaveLength(
    5,
  );
  const before = await rowsOf(own);
  await own.patient.delete(`/posts/${own.postId}/like`);
  expect(await rowsOf(own)).toHaveLength(before.length - 1);
});

test.each(Object.keys(signedOut))('%s gets no socket', async who => {
  const socket = await openSocket(program.url, signedOut[who].tokens?.accessToken ?? '');
  socket.send({ type: 'message.send', threadId: world.threadId, clientId: 'x', body: 'Hello' });
  expect([await socket.closed, socket.frames]).toEqual([4401, []]);
});

test.each(clinic.events)('the socket event $type', async ({ type }) => {
  const own = await clinic.enrol();
  const samples = frameSamples(own)[type];
  expect(samples, `Add a sample for ${type} to frameSamples.`).toBeDefined();
  const members = Object.values(await otherMembers(own));
  const sockets = await Promise.all(members.map(member => member.connect()));
  const [ofPatient, ofCoach] = [await own.patient.connect(), await coach.connect()];
  const before = await rowsOf(own);

  for (const { frame, others, onlyCoaches } of samples) {
    for (const [index, socket] of sockets.entries()) {
      if (onlyCoaches && members[index].user.role !== 'coach') continue;
      socket.send({ type, ...frame });
      expect((await socket.next('error')).status).toBe(others);
    }
  }
  expect(await rowsOf(own)).toEqual(before);
  expect([await ofPatient.settle(), await ofCoach.settle()]).toEqual([[], []]);

  ofPatient.send({ type, ...samples[0].frame });
  expect((await ofPatient.settle()).map(frame => frame.type)).not.toContain('error');
  expect(await ofCoach.settle()).toHaveLength(1);
  await own.patient.push([{ type: 'goal', id: 'goal', data: null }]);
  for (const socket of sockets) expect(await socket.settle()).toEqual([]);
  for (const socket of [...sockets, ofPatient, ofCoach]) socket.close();
});

test("somebody else's photo cannot be sent into one's own conversation", async () => {
  const { imageKey } = await clinic.enrol();
  const socket = await clinic.neighbour.connect();
  socket.send({ type: 'message.send', clientId: 'borrowed', imageKey });
  expect((await socket.next('error')).status).toBe(400);
  expect((await clinic.neighbour.get(`/media/${imageKey}`)).status).toBe(404);
});
