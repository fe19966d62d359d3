import { openClient } from './support/coach';
import { button, expect, field, openTab, part, test } from './support/fixtures';

const lift = (id, startedAt, loadKg) => [
  { type: 'workoutLog', id, data: { startedAt, endedAt: startedAt, status: 'completed' } },
  {
    type: 'setLog',
    id,
    data: { workoutLogId: id, exerciseId: 'ex-bench-press', setIndex: 0, reps: 5, loadKg },
  },
];

test('a best is shared only when the patient sends it, and a coach can answer it', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const patient = await program.addPatient(coach, { displayName: 'The Patient' });
  await patient.push([
    ...lift('first', '2026-01-05T09:00:00Z', 100),
    ...lift('second', '2026-01-07T09:00:00Z', 105),
  ]);
  const [phone, desk] = await Promise.all([open(patient), open(coach)]);
  const posts = async () => (await coach.get('/posts')).body.posts;

  await openTab(phone, 'Train', 'Bests');
  await button(phone, /Bench Press/)
    .last()
    .click();
  await button(phone, 'Share').click();
  await button(phone, 'Post to the community').click();
  await expect(field(phone, 'Your post')).toHaveValue(/New personal best.*Bench Press.*105 kg/);
  expect(await posts()).toEqual([]);
  await button(phone, 'Post').click();
  await expect.poll(posts).toHaveLength(1);

  await openClient(desk, 'The Patient', 'Bests');
  await button(desk, /Bench Press/)
    .last()
    .click();
  await button(desk, 'Congratulate').click();
  await button(desk, 'Send').click();
  await openTab(phone, 'Messages');
  await expect(part(phone, 'message')).toContainText(/Well done on your personal best.*105 kg/);
});
