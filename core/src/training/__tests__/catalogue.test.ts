import { expect, test } from 'vitest';
import { idField } from '../../common';
import { catalogueExercise, exerciseCatalogue, exerciseSchema, searchExercises } from '..';

const names = (query, own?) => searchExercises(query, own).map(exercise => exercise.name);

test('every exercise is a valid record with its own id and name', () => {
  const all = exerciseCatalogue();
  for (const exercise of all) {
    expect(exercise).toMatchObject(exerciseSchema.parse(exercise));
    expect(catalogueExercise(idField.parse(exercise.id))).toBe(exercise);
  }
  expect(new Set(all.map(exercise => exercise.name)).size).toBe(all.length);
  expect(all.length).toBeGreaterThan(900);
});

test.each([
  ['ex-bench-press', { metric: 'weight_reps', muscleGroup: 'chest', usesBarbell: true }],
  ['ex-push-up', { metric: 'reps', isAssisted: false }],
  ['ex-assisted-pull-up', { metric: 'reps', isAssisted: true }],
  ['ex-weighted-pull-ups', { metric: 'weight_reps', usesBarbell: false }],
  ['ex-barbell-ab-rollout', { metric: 'reps', usesBarbell: false }],
  ['ex-plank', { metric: 'duration' }],
  ['ex-hamstring-stretch', { metric: 'duration', muscleGroup: 'mobility' }],
  ['ex-swimming', { metric: 'distance' }],
  ['ex-recumbent-bike', { metric: 'distance' }],
])('%s is measured as it is done', (id, traits) => {
  expect(catalogueExercise(id)).toMatchObject(traits);
});

test.each([
  ['bench', 'Bench Press'],
  ['press bench', 'Bench Press'],
  ['Barbell Bench Press - Medium Grip', 'Bench Press'],
  ['SQUATS', 'Squat'],
  ['pushups', 'Push-Up'],
  ['press ups', 'Push-Up'],
  ['lat pull down', 'Lat Pulldown'],
  ['dead lift', 'Deadlift'],
  ['db flyes', 'Dumbbell Fly'],
  ['crunches', 'Crunch'],
  ['rdl', 'Romanian Deadlift'],
  ['wal', 'Walking'],
  ['farmer’s', "Farmer's Carry"],
])('%j finds %s first', (query, name) => expect(names(query)[0]).toBe(name));

test('own exercises come first, without archived ones or copies of the catalogue', () => {
  const custom = (name, more?) => ({
    ...exerciseSchema.parse({ name, metric: 'reps', ...more }),
    id: name,
  });
  const own = [
    custom('Garden Bench Step'),
    custom('Old Bench Hop', { archived: true }),
    custom('Жим лёжа'),
    { ...catalogueExercise('ex-bench-press') },
  ];
  expect(names('bench', own)).toEqual(['Garden Bench Step', ...names('bench')]);
  expect(names('жим', own)).toEqual(['Жим лёжа']);
  expect(names('zzz', own)).toEqual([]);
  expect(names(' ')).toHaveLength(exerciseCatalogue().length);
});
