import {
  compareText,
  dayAt,
  goalMetric,
  goalStanding,
  groupBy,
  mondayOf,
  type DatedValue,
  type Goal,
  type MetricKey,
} from '@coachfit/core';
import { readRecords } from '../sync/store';
import type { Batch, WrittenBatch } from '../sync/rules';
import { readHeaviestLoads } from '../training/queries';
import { readDayValues, readWorkoutDays } from './queries';

/** Reads only what these goals depend on. */
async function withStandings({ context, tx, patient }: Batch, goals: Goal[]) {
  const today = dayAt(context.now().getTime(), patient.timeZone);
  const firstDayOf = (some: Goal[]) =>
    some.reduce(
      (first, { startDate }) => (startDate && startDate < first ? startDate : first),
      today,
    );

  const readings = new Map<MetricKey | null, DatedValue[]>();
  for (const [metric, following] of groupBy(goals, goalMetric)) {
    if (metric) {
      readings.set(metric, await readDayValues(tx, patient, metric, firstDayOf(following)));
    }
  }
  const weekly = goals.filter(goal => goal.type === 'workouts_per_week');
  const workoutDays =
    weekly.length > 0 ? await readWorkoutDays(tx, patient.id, mondayOf(firstDayOf(weekly))) : [];
  const lifts = goals.flatMap(goal => (goal.type === 'exercise_load' && goal.metricKey) || []);
  const bests = await readHeaviestLoads(tx, patient.id, lifts);

  return goals.map(goal => {
    // A best only rises, so the standing one tells whether a target was ever reached.
    const points =
      readings.get(goalMetric(goal)) ??
      bests
        .filter(best => best.exerciseId === goal.metricKey)
        .map(({ achievedAt, value }) => ({ date: dayAt(achievedAt, patient.timeZone), value }));
    return { goal, ...goalStanding(goal, { points, workoutDays }, today) };
  });
}

/** Every goal with its progress, the oldest first. */
export async function readGoals(batch: Batch) {
  const goals = await readRecords(batch.tx, batch.patient.id, 'goal');
  goals.sort(
    (a, b) => compareText(a.startDate ?? '', b.startDate ?? '') || compareText(a.id, b.id),
  );
  const standings = await withStandings(batch, goals);
  return standings.map(({ goal, status, progress }) => ({ ...goal, status, progress }));
}

/** Stores the status of each goal that a write may have moved. */
export async function keepGoalStatuses(batch: WrittenBatch): Promise<void> {
  const edited = new Set(batch.changes('goal').map(({ id }) => id));
  const readings = batch.changes('measurement').flatMap(({ before, after }) => [before, after]);
  const metrics = new Set(readings.flatMap(reading => reading?.metricKey ?? []));
  const sets = batch.changes('setLog').flatMap(({ before, after }) => [before, after]);
  const exercises = new Set([
    ...sets.flatMap(set => set?.exerciseId ?? []),
    ...batch.changes('exercise').map(({ id }) => id),
  ]);
  const workouts = batch.changes('workoutLog');
  if (edited.size + metrics.size + exercises.size + workouts.length === 0) return;

  const isAffected = (goal: Goal) => {
    const metric = goalMetric(goal);
    if (metric) return metrics.has(metric);
    if (goal.type === 'exercise_load') return exercises.has(goal.metricKey ?? '');
    // A new workout cannot undo a week achieved years ago, so those weeks are not read again.
    const side = goal.status === 'achieved' ? 'before' : 'after';
    return (
      goal.type === 'workouts_per_week' && workouts.some(each => each[side]?.status === 'completed')
    );
  };
  const goals = await readRecords(batch.tx, batch.patient.id, 'goal');
  const affected = goals.filter(
    goal => goal.status !== 'abandoned' && (edited.has(goal.id) || isAffected(goal)),
  );
  const moved = (await withStandings(batch, affected)).flatMap(({ goal, status }) =>
    status === goal.status ? [] : { ...goal, status },
  );
  await batch.reissue('goal', moved);
}
