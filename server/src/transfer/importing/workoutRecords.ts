import { type Exercise, groupBy, type RecordInput, roundTo } from '@coachfit/core';
import { v7 as timeOrderedId } from 'uuid';
import type { FileSet, FileWorkout } from '../reading/sets';
import type { Addition } from './plan';

/** What is new in one workout of the file. */
export interface WorkoutPlan {
  workout: FileWorkout;
  startedAt: string;
  sets: { set: FileSet; exerciseId: string }[];
  /** Custom exercises that these sets are the first to use. */
  newExercises: Exercise[];
  /** The stored workout that they join, with each exercise's next set number in it. */
  joins: { id: string; nextIndexes: Map<string, number> } | null;
}

const MAX_LISTED_EXERCISES = 100;

export const fingerprintOf = ({ start }: FileWorkout, set: FileSet): string =>
  [
    start.written,
    set.exercise.name.toLowerCase(),
    ...[set.reps, set.loadKg, set.seconds, set.distanceM].map(value => roundTo(value ?? 0, 1)),
  ].join('|');

function toWorkoutLog({ workout, sets, startedAt }: WorkoutPlan) {
  const byExercise = [...groupBy(sets, ({ exerciseId }) => exerciseId)];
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

/** The records that a plan stands for, parents first. */
export function recordsOf(plan: WorkoutPlan): Addition[] {
  const { workout, joins, startedAt: loggedAt } = plan;
  const { day } = workout.start;
  const workoutLogId = joins?.id ?? timeOrderedId();
  const additions = plan.newExercises.map(({ id, ...data }): Addition => {
    return { type: 'exercise', id, day, fingerprint: null, data };
  });
  if (!joins) {
    const data = toWorkoutLog(plan);
    additions.push({ type: 'workoutLog', id: workoutLogId, day, fingerprint: null, data });
  }
  const nextIndexes = new Map(joins?.nextIndexes);
  for (const { set, exerciseId } of plan.sets) {
    const setIndex = nextIndexes.get(exerciseId) ?? 0;
    nextIndexes.set(exerciseId, setIndex + 1);
    const { reps, loadKg, seconds, distanceM, isWarmup } = set;
    additions.push({
      type: 'setLog',
      id: timeOrderedId(),
      day,
      fingerprint: fingerprintOf(workout, set),
      data: {
        workoutLogId,
        exerciseId,
        setIndex,
        reps,
        loadKg,
        seconds,
        distanceM,
        isWarmup,
        loggedAt,
      },
    });
  }
  return additions;
}
