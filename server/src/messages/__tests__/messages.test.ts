import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProgram, uploadedKey } from '../../test-utils';

let program;
beforeAll(async () => void (program = await startProgram()));
afterAll(() => program.stop());

async function startChat() {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach);
  const [thread] = (await patient.get('/threads')).body.threads;
  const history = async (query = '', reader = coach) =>
    (await reader.get(`/threads/${thread.id}/messages${query}`)).body;
  const [phone, desk] = [await patient.connect(), await coach.connect()];
  return { coach, patient, thread, history, phone, desk };
}

function send(socket, clientId, fields = { body: clientId }) {
  socket.send({ type: 'message.send', clientId, ...fields });
  return socket.next('message.ack');
}
const bodies = ({ messages }) => messages.map(({ body }) => body);

test('a message is acknowledged, delivered, counted as unread and marked read', async () => {
  const { coach, patient, thread, history, phone, desk } = await startChat();
  phone.send({ type: 'typing' });
  expect(await desk.next('typing')).toEqual({ type: 'typing', threadId: thread.id });

  const ack = await send(phone, 'c1', { body: '  <b>Hello</b> ' });
  expect(ack).toMatchObject({ clientId: 'c1', state: 'sent' });
  expect((await desk.next('message.new')).message).toMatchObject({
    id: ack.id,
    body: '<b>Hello</b>',
    senderId: patient.id,
  });
  expect((await coach.get('/threads')).body.threads).toMatchObject([{ unread: 1 }]);
  expect((await patient.get('/threads')).body.threads).toMatchObject([{ unread: 0 }]);

  desk.send({ type: 'message.read', threadId: thread.id });
  expect(await phone.next('message.read')).toMatchObject({ readerId: coach.id, upTo: 1 });
  expect((await history()).messages).toMatchObject([{ state: 'read' }]);
  expect((await coach.get('/threads')).body.threads).toMatchObject([{ unread: 0 }]);
});

test('resending after a restart doubles and reorders nothing', async () => {
  const { patient, history, phone } = await startChat();
  const first = await send(phone, 'a');
  await program.restart();
  const again = await patient.connect();
  for (const clientId of ['a', 'b', 'c', 'b']) {
    again.send({ type: 'message.send', clientId, body: clientId });
  }
  expect((await again.next('message.ack')).id).toBe(first.id);
  await again.settle();
  expect(bodies(await history())).toEqual(['c', 'b', 'a']);
});

test('history comes in pages, newest first', async () => {
  const { history, phone } = await startChat();
  for (let number = 1; number <= 52; number++) await send(phone, `m${number}`);
  const page = await history();
  expect([page.messages.length, page.messages[0].body, page.more]).toEqual([50, 'm52', true]);
  const rest = await history(`?before=${page.messages.at(-1).position}`);
  expect([bodies(rest), rest.more]).toEqual([['m2', 'm1'], false]);
});

test.each([
  [{ body: '   ' }, '1 to 4,000'],
  [{ body: 'x'.repeat(4001) }, '1 to 4,000'],
  [{}, 'Write a message or add a photo'],
])('a bad message is refused with its reason (%#)', async (fields, message) => {
  const { history, phone } = await startChat();
  phone.send({ type: 'message.send', clientId: 'bad', ...fields });
  expect(await phone.next('error')).toMatchObject({
    clientId: 'bad',
    message: expect.stringContaining(message),
  });
  await send(phone, 'longest', { body: '💪'.repeat(4000) });
  expect((await history()).messages).toHaveLength(1);
});

test('nobody else can read, write to or watch a thread or its images', async () => {
  const { coach, patient, thread, history, phone, desk } = await startChat();
  const imageKey = await uploadedKey(patient);
  await send(phone, 'photo', { imageKey });
  expect((await coach.get(`/media/${imageKey}`)).status).toBe(200);
  await desk.next('message.new');

  for (const outsider of [await program.addPatient(coach), await program.addCoach()]) {
    expect((await outsider.get(`/threads/${thread.id}/messages`)).status).toBe(404);
    expect((await outsider.get(`/media/${imageKey}`)).status).toBe(404);
    const socket = await outsider.connect();
    for (const type of ['message.send', 'message.read', 'typing']) {
      socket.send({ type, threadId: thread.id, clientId: 'x', body: 'Hello' });
      expect(await socket.next('error')).toMatchObject({ status: 404 });
    }
  }
  expect(await desk.settle()).toEqual([]);
  expect((await history()).messages).toMatchObject([{ imageKey, state: 'sent' }]);
});

test('a deleted member\'s messages stay, from "Deleted member", and take no reply', async () => {
  const { coach, patient, thread, history, phone, desk } = await startChat();
  await send(phone, 'goodbye', { body: 'Goodbye', imageKey: await uploadedKey(patient) });
  await patient.delete('/me');
  expect(await phone.closed).toBe(4401);
  await program.runJob('eraseDeletedMembers');

  expect((await coach.get('/threads')).body.threads).toMatchObject([
    { otherName: 'Deleted member', patientId: null, isOpen: false },
  ]);
  expect((await history()).messages).toMatchObject([
    { body: 'Goodbye', senderId: null, imageKey: null },
  ]);
  desk.send({ type: 'message.send', threadId: thread.id, clientId: 'late', body: 'Wait' });
  expect(await desk.next('error')).toMatchObject({ status: 409 });
});
