import { createTestStore } from '../../../test-utils/testStore';
import { localDay } from '../../../utils/useClock';
import { saveRecords } from '../../records/saveRecords';
import { selectWorkouts, selectWorkoutSets } from '../../training/selectors';
import { selectWorkoutsDue } from '../plans';
import {
  deletingWrites,
  finishingWrites,
  logSets,
  selectDraft,
  selectRecentExerciseIds,
  startWorkout,
} from '../workouts';

const NOW = '2026-03-02T10:00:00.000Z';
const ITEM = {
  planDayId: 'day',
  exerciseId: 'ex-squat',
  order: 0,
  targetSets: 3,
  targetLoadKg: 60,
};
const PLAN = [
  {
    type: 'planDay',
    id: 'day',
    data: { planId: 'plan', weekIndex: 0, dayIndex: 0, title: 'Legs' },
  },
  { type: 'planItem', id: 'item', data: ITEM },
  {
    type: 'scheduledItem',
    id: 'due',
    data: {
      kind: 'workout',
      planDayId: 'day',
      title: 'Legs',
      startsAt: NOW,
      durationMin: 45,
      status: 'scheduled',
    },
  },
];

async function started() {
  const store = await createTestStore({ records: PLAN });
  await store.dispatch(startWorkout({ planDayId: 'day' }));
  const draft = () => selectDraft(store.getState());
  const squat = () =>
    store.dispatch(logSets(draft(), { exerciseId: 'ex-squat' }, [{ loadKg: 60, reps: 5 }]));
  return { store, draft, squat };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => jest.useRealTimers());

test('a workout keeps its targets when the coach edits the plan', async () => {
  const { store, draft } = await started();
  await store.receive([
    { type: 'planItem', id: 'item', data: { ...ITEM, exerciseId: 'ex-plank' } },
  ]);
  expect(draft().exercises).toMatchObject([{ exerciseId: 'ex-squat', targetLoadKg: 60 }]);
});

test("the day's scheduled workout is linked, and no longer due once finished offline", async () => {
  const { store, draft } = await started();
  expect(draft().scheduledItemId).toBe('due');
  expect(selectWorkoutsDue(store.getState(), localDay(NOW))).toHaveLength(1);
  await store.dispatch(saveRecords(finishingWrites(store.getState(), draft())));
  expect(selectWorkoutsDue(store.getState(), localDay(NOW))).toEqual([]);
});

test('a workout opened one day and begun the next belongs to the next', async () => {
  const { draft, squat } = await started();
  jest.setSystemTime(Date.parse('2026-03-03T10:00:00Z'));
  await squat();
  expect(draft()).toMatchObject({ startedAt: '2026-03-03T10:00:00.000Z', date: localDay() });
});

test.each([
  ['finished', finishingWrites, ['draft', 'completed'], 1],
  ['discarded', deletingWrites, ['draft'], 0],
])('an open workout is %s as the next one starts', async (_, ending, statuses, setsKept) => {
  const { store, draft, squat } = await started();
  const { id } = draft();
  await squat();
  jest.advanceTimersByTime(1000);
  await store.dispatch(startWorkout({}, ending));
  expect(selectWorkouts(store.getState()).map(workout => workout.status)).toEqual(statuses);
  expect(selectWorkoutSets(store.getState(), id)).toHaveLength(setsKept);
});

test('a workout is done again with its exercises, but not its sets or targets', async () => {
  const { store, draft, squat } = await started();
  await squat();
  expect(selectRecentExerciseIds(store.getState())).toEqual([]);
  await store.dispatch(startWorkout({ repeatOf: draft() }, finishingWrites));
  expect(draft()).toMatchObject({
    title: 'Legs',
    exercises: [{ exerciseId: 'ex-squat', targetSets: null }],
  });
  expect(selectWorkoutSets(store.getState(), draft().id)).toEqual([]);
  expect(selectRecentExerciseIds(store.getState())).toEqual(['ex-squat']);
});
