import { afterEach, beforeEach, expect, test } from 'vitest';
import { startProgram, uploadedKey } from '../../test-utils';

let program, coach, author, readers, post, path;
beforeEach(async () => {
  program = await startProgram({ now: '2027-01-06T12:00:00Z' });
  coach = await program.addCoach();
  author = await program.addPatient(coach);
  readers = [];
  while (readers.length < 3) readers.push(await program.addPatient(coach));
  const imageKey = await uploadedKey(author);
  post = (await author.post('/posts', { body: 'First run!', imageKey })).body;
  path = `/posts/${post.id}`;
});
afterEach(() => program.stop());

const feed = async (member = readers[0]) => (await member.get('/posts')).body.posts;
const queue = async () => (await coach.get('/moderation')).body.posts;
const report = member => member.post(`${path}/reports`, { reason: 'Unkind' });

test('likes count once a member, and a retried post or comment is stored once', async () => {
  for (const member of [readers[0], readers[0], readers[1], coach])
    await member.put(`${path}/like`);
  await coach.delete(`${path}/like`);
  const comment = { body: 'Well done', clientId: 'c1' };
  await readers[1].post(`${path}/comments`, comment);
  await readers[1].post(`${path}/comments`, comment);
  await coach.post('/posts', comment);
  await coach.post('/posts', comment);

  expect(await feed()).toMatchObject([
    { body: 'Well done', authorRole: 'coach' },
    { id: post.id, likeCount: 2, likedByMe: true, commentCount: 1 },
  ]);
  expect((await author.get(path)).body.comments).toMatchObject([{ body: 'Well done' }]);
});

test('the feed pages without gaps or repeats while new posts arrive', async () => {
  for (let number = 1; number <= 25; number++) await author.post('/posts', { body: `${number}` });
  const first = (await author.get('/posts')).body;
  await author.post('/posts', { body: 'Newer' });
  const second = (await author.get(`/posts?before=${first.next}`)).body;
  expect(first.posts.at(-1).body).toBe('6');
  expect(second.posts.map(({ body }) => body)).toEqual(['5', '4', '3', '2', '1', 'First run!']);
  expect(second.next).toBeNull();
});

test('one member reporting three times hides nothing', async () => {
  await Promise.all([1, 2, 3].map(() => report(readers[0])));
  expect(await feed()).toMatchObject([{ reportedByMe: true }]);
  expect(await queue()).toMatchObject([{ hidden: false, reasons: ['Unkind'] }]);
});

test('three members hide a post and its photo until a coach restores it', async () => {
  await Promise.all(readers.map(report));
  expect(await feed()).toEqual([]);
  expect((await readers[0].get(path)).status).toBe(404);
  expect((await readers[0].get(`/media/${post.imageKey}`)).status).toBe(404);
  expect((await coach.get(`/media/${post.imageKey}`)).status).toBe(200);
  expect(await queue()).toMatchObject([{ id: post.id, hidden: true }]);

  const restore = member => member.post(`/moderation/${post.id}`, { decision: 'restore' });
  expect((await restore(author)).status).toBe(403);
  await restore(coach);
  expect(await queue()).toEqual([]);
  await report(readers[0]);
  expect(await feed()).toHaveLength(1);

  await coach.post(`/moderation/${post.id}`, { decision: 'remove' });
  expect([await feed(), await queue()]).toEqual([[], []]);
});

test('members delete only what they wrote', async () => {
  const comment = (await readers[0].post(`${path}/comments`, { body: 'Nice' })).body;
  expect((await author.delete(`/comments/${comment.id}`)).status).toBe(403);
  expect((await readers[0].delete(path)).status).toBe(403);
  expect((await readers[0].delete(`/comments/${comment.id}`)).status).toBe(204);
  expect((await author.delete(path)).status).toBe(204);
  expect(await feed()).toEqual([]);
});

test('an empty or overlong post is refused', async () => {
  for (const body of [' ', 'x'.repeat(2001)]) {
    expect(await author.post('/posts', { body })).toMatchObject({
      status: 400,
      body: { message: 'Write a post of 1 to 2,000 characters.' },
    });
  }
});
