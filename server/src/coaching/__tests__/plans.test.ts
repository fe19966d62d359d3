import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startProgram } from '../../test-utils';

let program, coach, patient;
beforeAll(async () => {
  program = await startProgram();
});
beforeEach(async () => {
  coach = await program.addCoach();
  patient = await program.addPatient(coach);
});
afterAll(() => program.stop());

const item = (id, exerciseId = 'ex-squat') => ({ id, exerciseId, targetSets: 3, targetReps: 5 });
const day = (id, dayIndex, items) => ({ id, weekIndex: 0, dayIndex, title: `Day ${id}`, items });
const DAYS = [day('a', 0, [item('a1'), item('a2', 'ex-push-up')]), day('b', 1, [item('b1')])];
const SANDBAG = { id: 'bag', name: 'Sandbag lift', metric: 'weight_reps' };

const plan = more => ({
  name: 'Start',
  startDate: '2026-03-02',
  status: 'active',
  days: DAYS,
  ...more,
});
const address = (planId = 'p') => `/patients/${patient.id}/plans/${planId}`;
const save = (more?, planId?) => coach.put(address(planId), plan(more));
const draftsAddress = () => `/patients/${patient.id}/plan-drafts`;
const drafts = async () => (await coach.get(draftsAddress())).body.drafts;
const byId = async type =>
  Object.fromEntries((await patient.records(type)).map(record => [record.id, record]));

test("a draft is nowhere in the patient's reach until it is assigned, with its new exercise", async () => {
  const content = { days: [day('a', 0, [item('a1', 'bag')])], exercises: [SANDBAG] };
  await save({ ...content, status: 'draft' });
  await save({ ...content, status: 'draft', name: 'Renamed' });
  expect(await drafts()).toMatchObject([{ id: 'p', content: { ...content, name: 'Renamed' } }]);
  for (const type of ['plan', 'planDay', 'planItem', 'exercise']) {
    expect(await patient.records(type)).toEqual([]);
  }
  expect((await patient.get(draftsAddress())).status).toBe(403);

  expect((await save(content)).status).toBe(204);
  expect(await drafts()).toEqual([]);
  expect(await patient.records('plan')).toMatchObject([
    { id: 'p', status: 'active', coachId: coach.id },
  ]);
  expect(await patient.records('exercise')).toMatchObject([{ ...SANDBAG, createdBy: coach.id }]);

  expect((await save({ status: 'draft' })).status).toBe(409);
  expect(await drafts()).toEqual([]);
});

test('a save that is repeated, even at the same moment, makes one plan', async () => {
  const replies = await Promise.all([save(), save(), save()]);
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await patient.records('plan')).toHaveLength(1);
  expect(await patient.records('planItem')).toHaveLength(3);
});

test('an edit keeps ids, archives a removed day, and leaves a workout under way alone', async () => {
  await save();
  const set = (id, setIndex) => ({
    type: 'setLog',
    id,
    data: { workoutLogId: 'w', exerciseId: 'ex-squat', setIndex, reps: 5, loadKg: 40 },
  });
  const data = {
    planDayId: 'b',
    startedAt: '2026-03-02T09:00:00Z',
    status: 'draft',
    exercises: [item('b1')],
  };
  await patient.push([{ type: 'workoutLog', id: 'w', data }, set('s1', 0)]);
  const before = await patient.records('workoutLog');

  await save({
    days: [day('c', 0, [item('c1')]), day('a', 1, [item('a3'), item('a2', 'ex-push-up')])],
  });
  expect(await byId('planDay')).toMatchObject({
    a: { dayIndex: 1, archived: false },
    b: { archived: true },
    c: { dayIndex: 0 },
  });
  const items = await byId('planItem');
  expect(Object.keys(items).sort()).toEqual(['a2', 'a3', 'b1', 'c1']);
  expect([items.a3.order, items.a2.order]).toEqual([0, 1]);
  expect(await patient.records('workoutLog')).toEqual(before);
  expect((await patient.push([set('s2', 1)])).rejected).toEqual([]);
});

test("a plan cannot rewrite the patient's own exercises, the catalogue or another plan", async () => {
  await patient.push([{ type: 'exercise', id: 'bag', data: SANDBAG }]);
  const exercises = ['bag', 'ex-squat'].map(id => ({ id, name: 'Changed', metric: 'duration' }));
  await save({ days: [day('a', 0, [item('a1', 'bag'), item('a2')])], exercises });
  expect(await byId('exercise')).toMatchObject({
    bag: { ...SANDBAG, createdBy: patient.id },
    'ex-squat': { metric: 'weight_reps' },
  });

  expect((await save({ days: [day('a', 0, [item('x')])] }, 'second')).status).toBe(409);
  expect((await save({ days: [day('x', 0, [item('a1')])] }, 'second')).status).toBe(409);
  expect(await patient.records('plan')).toHaveLength(1);
});

test.each([
  [{ name: ' ' }, /Enter a name/],
  [{ startDate: '2026-02-30' }, /real date/],
  [{ days: [] }, /at least one day/],
  [{ days: [day('a', 0, [])] }, /“Day a” in week 1 has no exercises/],
  [{ days: [day('a', 7, [item('i')])] }, /at most 7 days/],
  [{ days: [day('a', 0, [item('i')]), day('b', 0, [item('j')])] }, /same place/],
  [{ days: [day('a', 0, [item('i'), item('i')])] }, /id of its own/],
  [{ days: [day('a', 0, [item('i', 'unheard-of')])] }, /could not find/],
  [{ days: [day('a', 0, [{ ...item('i'), targetLoadKg: 1001 }])] }, /load between/],
])('a bad plan is refused in words, and its draft is kept: %#', async (change, message) => {
  await save({ status: 'draft' });
  const { status, body } = await save(change);
  expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  expect(await drafts()).toHaveLength(1);
  expect(await patient.records('plan')).toEqual([]);
});

test('a plan is archived and restored, and only a draft can be deleted', async () => {
  await save();
  await save({ status: 'draft', days: [] }, 'unfinished');
  for (const status of ['archived', 'active']) {
    await coach.patch(address(), { status });
    expect(await patient.records('plan')).toMatchObject([{ status }]);
  }
  expect((await coach.patch(address('unfinished'), { status: 'active' })).status).toBe(404);

  for (const id of ['p', 'unfinished']) await coach.delete(`${draftsAddress()}/${id}`);
  expect(await drafts()).toEqual([]);
  expect(await patient.records('plan')).toHaveLength(1);
});

test("another coach reaches neither plans nor drafts, even by using the plan's id", async () => {
  await save();
  await save({ status: 'draft', days: [] }, 'd');
  const other = await program.addCoach();
  const theirs = await program.addPatient(other);
  const replies = [
    await other.put(address(), plan({ name: 'Mine now' })),
    await other.patch(address(), { status: 'archived' }),
    await other.get(draftsAddress()),
    await other.delete(`${draftsAddress()}/d`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await patient.put(address(), plan({ name: 'Easier' }))).status).toBe(403);

  await other.put(`/patients/${theirs.id}/plans/p`, plan({ name: 'Theirs' }));
  await other.delete(`/patients/${theirs.id}/plan-drafts/d`);
  expect(await patient.records('plan')).toMatchObject([{ name: 'Start', status: 'active' }]);
  expect(await drafts()).toHaveLength(1);
});
