import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  groupBy,
  isSameDistance,
  isSameLoad,
  roundTo,
  shiftDay,
  type RecordInput,
  type SetValues,
} from '@coachfit/core';
import type { FileSet, FileWorkout } from '../reading/sets';
import { readSetsOf } from '../storedSets';
import type { Matched } from './matching';
import {
  createDuplicateFinder,
  createTimer,
  inBatches,
  type Addition,
  type DayRange,
  type Planner,
} from './plan';

const MAX_LISTED_EXERCISES = 100;

const haveSameValues = (a: SetValues, b: SetValues) =>
  a.reps === b.reps &&
  isSameLoad(a.loadKg ?? 0, b.loadKg ?? 0) &&
  isSameDistance(a.distanceM ?? 0, b.distanceM ?? 0) &&
  Math.abs((a.seconds ?? 0) - (b.seconds ?? 0)) < 1;

const fingerprintOf = ({ start }: FileWorkout, set: FileSet) =>
  [
    start.written,
    set.exercise.name.toLowerCase(),
    ...[set.reps, set.loadKg, set.seconds, set.distanceM].map(value => roundTo(value ?? 0, 1)),
  ].join('|');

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
    return own.map(set => ({ ...set, workout, moment, subject: set.exerciseId }));
  });
}

interface SetRow {
  set: FileSet;
  workout: FileWorkout;
  matched: Matched;
  fingerprint: string;
}

function toWorkoutLog(workout: FileWorkout, rows: SetRow[], startedAt: string) {
  const byExercise = [...groupBy(rows, row => row.matched.exercise.id)];
  const endEpoch = workout.seconds === null ? null : Date.parse(startedAt) + workout.seconds * 1000;
  return {
    startedAt,
    endedAt: endEpoch === null ? null : new Date(Math.round(endEpoch)).toISOString(),
    status: 'completed',
    date: workout.start.day,
    title: workout.title,
    note: workout.note,
    exercises: byExercise.slice(0, MAX_LISTED_EXERCISES).map(([exerciseId, [first]]) => ({
      exerciseId,
      note: first && workout.exerciseNotes.get(first.set.exercise),
    })),
  } satisfies RecordInput<'workoutLog'>;
}

/** The workouts, sets and custom exercises that are new, in batches, oldest first. */
export async function planWorkouts(planner: Planner, workouts: FileWorkout[], matches: Matched[]) {
  const matchOf = new Map<FileSet, Matched>();
  for (const matched of matches) for (const set of matched.fileSets) matchOf.set(set, matched);
  const toCreate = new Set(matches.filter(({ match }) => !match));
  const findDuplicates = createDuplicateFinder(planner, 'setLog');
  const timeOf = createTimer(planner);
  const batches: Addition[][] = [];

  for (const { items, days } of inBatches(
    workouts,
    ({ start }) => start,
    ({ sets }) => sets.length,
  )) {
    const rows = items.flatMap(workout =>
      workout.sets.flatMap(set => {
        const matched = matchOf.get(set);
        if (!matched) return [];
        const place = { moment: workout.start, subject: matched.exercise.id };
        return { set, workout, matched, fingerprint: fingerprintOf(workout, set), ...place };
      }),
    );
    const stored = await readStoredSets(planner, days);
    const storedById = new Map(stored.map(set => [set.id, set]));
    const duplicates = await findDuplicates(rows, days, stored, (row, set) =>
      haveSameValues(row.set, set),
    );

    const additions: Addition[] = [];
    for (const [workout, ofWorkout] of groupBy(rows, row => row.workout)) {
      const fresh = ofWorkout.filter(row => !duplicates.has(row));
      if (fresh.length === 0) continue;
      const { day } = workout.start;
      const startedAt = timeOf(workout.start);
      // New sets join the workout that the rest of them are already in.
      const sibling =
        ofWorkout.map(row => storedById.get(duplicates.get(row) ?? '')).find(Boolean) ??
        stored.find(
          set => set.workout.startedAt === startedAt && set.workout.title === workout.title,
        );
      const workoutLogId = sibling?.workoutLogId ?? randomUUID();
      if (!sibling) {
        const data = toWorkoutLog(workout, fresh, startedAt);
        additions.push({ type: 'workoutLog', id: workoutLogId, day, fingerprint: null, data });
      }

      const nextIndex = new Map<string, number>();
      for (const set of sibling ? stored.filter(s => s.workoutLogId === workoutLogId) : []) {
        nextIndex.set(
          set.exerciseId,
          Math.max(nextIndex.get(set.exerciseId) ?? 0, set.setIndex + 1),
        );
      }
      for (const { set, matched, fingerprint } of fresh) {
        const { id: exerciseId, ...exercise } = matched.exercise;
        if (toCreate.delete(matched)) {
          const createdBy = exercise.createdBy ?? planner.patient.id;
          const data = { ...exercise, createdBy, archived: false };
          additions.push({ type: 'exercise', id: exerciseId, day, fingerprint: null, data });
        }
        const setIndex = nextIndex.get(exerciseId) ?? 0;
        nextIndex.set(exerciseId, setIndex + 1);
        const { reps, loadKg, seconds, distanceM, isWarmup } = set;
        const loggedAt = sibling?.workout.startedAt ?? startedAt;
        const data = {
          workoutLogId,
          exerciseId,
          setIndex,
          reps,
          loadKg,
          seconds,
          distanceM,
          isWarmup,
          loggedAt,
        };
        additions.push({ type: 'setLog', id: randomUUID(), day, fingerprint, data });
      }
    }
    batches.push(additions);
    await nextTurn();
  }
  return batches;
}
