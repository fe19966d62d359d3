import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  groupBy,
  isSameDistance,
  isSameLoad,
  shiftDay,
  sumBy,
  type SetValues,
} from '@coachfit/core';
import type { FileSet, FileWorkout } from '../reading/sets';
import { readSetsOf } from '../storedSets';
import type { Matched } from './matching';
import {
  createDuplicateFinder,
  createTimer,
  inBatches,
  type Batch,
  type DayRange,
  type Planner,
} from './plan';
import { fingerprintOf, recordsOf, type WorkoutPlan } from './workoutRecords';

const haveSameValues = (a: SetValues, b: SetValues) =>
  a.reps === b.reps &&
  isSameLoad(a.loadKg ?? 0, b.loadKg ?? 0) &&
  isSameDistance(a.distanceM ?? 0, b.distanceM ?? 0) &&
  Math.abs((a.seconds ?? 0) - (b.seconds ?? 0)) < 1;

async function readStoredSets({ db, patient }: Planner, { from, to }: DayRange) {
  const workouts = await db
    .selectFrom('workoutLogs')
    .select(['id', 'startedAt', 'date', 'title'])
    .where('patientId', '=', patient.id)
    .where('startedAt', '>=', from)
    .where('startedAt', '<', shiftDay(to, 1))
    .execute();
  const sets = await readSetsOf(db, patient.id, workouts);
  return workouts.flatMap(workout => {
    const moment = { day: workout.date ?? '', instant: workout.startedAt };
    const own = sets.get(workout.id) ?? [];
    return own.map(set => ({ id: set.id, set, workout, moment, subject: set.exerciseId }));
  });
}
type StoredSet = Awaited<ReturnType<typeof readStoredSets>>[number];

function joining({ id }: StoredSet['workout'], stored: StoredSet[]): WorkoutPlan['joins'] {
  const sets = stored.filter(({ workout }) => workout.id === id).map(({ set }) => set);
  sets.sort((a, b) => a.setIndex - b.setIndex);
  return { id, nextIndexes: new Map(sets.map(set => [set.exerciseId, set.setIndex + 1])) };
}

const batchOf = (plans: WorkoutPlan[]): Batch => ({
  count: sumBy(plans, ({ sets }) => sets.length),
  additions: () => plans.flatMap(recordsOf),
});

/** The workouts, sets and custom exercises that are new, in batches, oldest first. */
export async function planWorkouts(planner: Planner, workouts: FileWorkout[], matches: Matched[]) {
  const matchOf = new Map<FileSet, Matched>();
  for (const matched of matches) for (const set of matched.fileSets) matchOf.set(set, matched);
  const toCreate = new Set(matches.filter(({ match }) => !match));
  const findDuplicates = createDuplicateFinder(planner, 'setLog');
  const timeOf = createTimer(planner);
  const batches: Batch[] = [];

  for (const { items, days } of inBatches(
    workouts,
    ({ start }) => start,
    ({ sets }) => sets.length,
  )) {
    const rows = items.flatMap(workout =>
      workout.sets.flatMap(set => {
        const matched = matchOf.get(set);
        if (!matched) return [];
        return { set, workout, matched, moment: workout.start, subject: matched.exercise.id };
      }),
    );
    const stored = await readStoredSets(planner, days);
    const storedById = new Map(stored.map(each => [each.id, each]));
    const duplicates = await findDuplicates(
      rows,
      days,
      stored,
      row => fingerprintOf(row.workout, row.set),
      (row, { set }) => haveSameValues(row.set, set),
    );

    const plans: WorkoutPlan[] = [];
    for (const [workout, ofWorkout] of groupBy(rows, row => row.workout)) {
      const fresh = ofWorkout.filter(row => !duplicates.has(row));
      if (fresh.length === 0) continue;
      const startedAt = timeOf(workout.start);
      // New sets join the workout that the rest of them are already in.
      const sibling =
        ofWorkout.map(row => storedById.get(duplicates.get(row) ?? '')).find(Boolean) ??
        stored.find(
          each => each.workout.startedAt === startedAt && each.workout.title === workout.title,
        );
      plans.push({
        workout,
        startedAt: sibling?.workout.startedAt ?? startedAt,
        sets: fresh.map(({ set, subject }) => ({ set, exerciseId: subject })),
        newExercises: fresh
          .filter(({ matched }) => toCreate.delete(matched))
          .map(({ matched: { exercise } }) => ({
            ...exercise,
            createdBy: exercise.createdBy ?? planner.patient.id,
            archived: false,
          })),
        joins: sibling ? joining(sibling.workout, stored) : null,
      });
    }
    batches.push(batchOf(plans));
    await nextTurn();
  }
  return batches;
}
