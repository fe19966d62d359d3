import { targetsForm } from '../builder/targetsForm';

const ITEM = {
  id: 'i',
  exerciseId: 'ex-squat',
  targetSets: 3,
  targetReps: 5,
  targetLoadKg: 100,
  targetSeconds: 90,
  targetDistanceM: 25,
  restSeconds: 0,
  cue: null,
};

function type(system, typed) {
  const { schema, initialValues } = targetsForm(ITEM, system);
  return schema.safeParse({ ...initialValues, ...typed });
}

test.each(['metric', 'imperial'])('untouched targets keep their stored values in %s', system => {
  expect(type(system, {}).data).toEqual(ITEM);
});

test("typed targets are read in the coach's units", () => {
  expect(type('imperial', { targetLoadKg: '135' }).data.targetLoadKg).toBeCloseTo(61.235);
  expect(type('imperial', { targetDistanceM: '2' }).data.targetDistanceM).toBeCloseTo(3218.688);
  expect(type('metric', { targetLoadKg: '62,5', minutes: '2.5', seconds: '' }).data).toMatchObject({
    targetLoadKg: 62.5,
    targetSeconds: 150,
  });
  expect(type('metric', { minutes: '', seconds: '0' }).data.targetSeconds).toBeNull();
});

test.each([{ targetSets: '' }, { targetReps: '8-10' }, { minutes: '1500' }, { seconds: '-5' }])(
  '%j is refused beside its field',
  typed => {
    expect(type('metric', typed).error.issues.map(({ path }) => path[0])).toEqual(
      Object.keys(typed),
    );
  },
);
