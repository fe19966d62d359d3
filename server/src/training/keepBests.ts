import { isDeepStrictEqual } from 'node:util';
import {
  comesAfter,
  groupBy,
  judgeAlike,
  NO_BESTS,
  replayBests,
  type SetLog,
} from '@coachfit/core';
import type { WrittenBatch } from '../sync/rules';
import { findExercises } from './exercises';
import { scheduleReplays } from './postponedReplays';
import {
  readSetsOfExercises,
  readSetsOfWorkouts,
  readStarts,
  readStates,
  replaceBests,
  saveStates,
  type ExerciseState,
} from './queries';

/** The write's new sets, and the exercises whose earlier history it changed. */
async function whatChanged(batch: WrittenBatch) {
  const added: SetLog[] = [];
  const rewritten = new Set<string>();
  for (const { before, after } of batch.changes('setLog')) {
    if (before && after && before.exerciseId === after.exerciseId && judgeAlike(before, after)) {
      continue;
    }
    if (before) rewritten.add(before.exerciseId);
    if (before && after) rewritten.add(after.exerciseId);
    if (!before && after) added.push(after);
  }
  for (const { id, before, after } of batch.changes('exercise')) {
    if (!before || !after) continue;
    if (before.metric !== after.metric || before.isAssisted !== after.isAssisted) rewritten.add(id);
  }
  const movedIds = batch
    .changes('workoutLog')
    .filter(({ before, after }) => before && after && before.startedAt !== after.startedAt)
    .map(({ id }) => id);
  for (const set of await readSetsOfWorkouts(batch.tx, batch.patient.id, movedIds)) {
    rewritten.add(set.exerciseId);
  }
  return { added, rewritten };
}

async function placeByExercise(batch: WrittenBatch, sets: SetLog[]) {
  const starts = await readStarts(batch.tx, batch.patient.id, sets);
  const placed = sets.flatMap(set => {
    const startedAt = starts.get(set.workoutLogId);
    return startedAt ? [{ startedAt, set, ...set }] : [];
  });
  return groupBy(placed, set => set.exerciseId);
}

/**
 * Brings bests and the sets' flags up to date in the writing transaction. Sets that follow an
 * exercise's history continue its stored state. Anything else replays that one exercise.
 */
export async function keepBests(batch: WrittenBatch): Promise<void> {
  const { tx, patient } = batch;
  const { added, rewritten } = await whatChanged(batch);
  const appended = await placeByExercise(batch, added);
  const rows = await readStates(tx, patient.id, [...rewritten, ...appended.keys()]);
  const stored = new Map(rows.map(row => [row.exerciseId, row.state]));
  for (const [exerciseId, sets] of appended) {
    const state = stored.get(exerciseId) ?? NO_BESTS;
    if (!sets.every(set => set.isWarmup || comesAfter(state, set))) rewritten.add(exerciseId);
  }
  const { now, later } = await scheduleReplays(batch, rewritten);
  const exerciseIds = [...now, ...appended.keys()].filter(id => !later.has(id));
  const replayed = await placeByExercise(batch, await readSetsOfExercises(tx, patient.id, now));

  const states: ExerciseState[] = [];
  const reflagged: SetLog[] = [];
  for (const [exerciseId, exercise] of await findExercises(batch, exerciseIds)) {
    const isReplay = now.has(exerciseId);
    const sets = (isReplay ? replayed : appended).get(exerciseId) ?? [];
    const from = isReplay ? NO_BESTS : stored.get(exerciseId);
    const { state, beaten } = replayBests(exercise, sets, from);
    states.push({ exerciseId, state });
    for (const { set } of sets) {
      const isPersonalBest = beaten.has(set.id);
      if (isPersonalBest !== set.isPersonalBest) reflagged.push({ ...set, isPersonalBest });
    }
  }

  await saveStates(tx, patient.id, states);
  await replaceBests(
    tx,
    patient.id,
    states.filter(next => !isDeepStrictEqual(next.state.held, stored.get(next.exerciseId)?.held)),
  );
  await batch.reissue('setLog', reflagged);
}
