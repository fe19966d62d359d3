import {
  type BeatenBest,
  type BestsReplay,
  comesAfter,
  compareSets,
  type Exercise,
  judgeAlike,
  NO_BESTS,
  type PlacedSet,
  replayBests,
  type SetLog,
} from '@coachfit/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { createRecordIndex, selectRecords } from '../records/selectors';
import { selectExercise, workoutDay } from './selectors';

export type PastSet = SetLog & PlacedSet & { date: string };

export interface ExerciseHistory extends BestsReplay {
  /** Oldest first, warm-ups and drafts included. */
  sets: readonly PastSet[];
}

type Timings = ReadonlyMap<string, Pick<PastSet, 'startedAt' | 'date'>>;

const NO_HISTORY: ExerciseHistory = { state: NO_BESTS, beaten: new Map(), sets: [] };
const NOTHING_BEATEN: readonly BeatenBest[] = [];

const selectExerciseSets = createRecordIndex('setLog', set => set.exerciseId);

const selectTimings = createSelector(
  [(state: RootState) => selectRecords(state, 'workoutLog')],
  (workouts): Timings =>
    new Map(workouts.map(log => [log.id, { startedAt: log.startedAt, date: workoutDay(log) }])),
);

const place = (logs: readonly SetLog[], timings: Timings): PastSet[] =>
  logs
    .flatMap(log => {
      const timing = timings.get(log.workoutLogId);
      return timing ? [{ ...log, ...timing }] : [];
    })
    .sort(compareSets);

interface Reading {
  exercise: Exercise;
  logs: readonly SetLog[];
  timings: Timings;
  history: ExerciseHistory;
}

/** Whether everything that `last` read still stands, so that only further sets can be new. */
function stillStands(last: Reading, { exercise, logs, timings }: Omit<Reading, 'history'>) {
  const keptItsTime = ({ workoutLogId }: SetLog) => {
    const [before, now] = [last.timings.get(workoutLogId), timings.get(workoutLogId)];
    return before?.startedAt === now?.startedAt && before?.date === now?.date;
  };
  return (
    last.exercise === exercise &&
    last.logs.every((log, at) => logs[at] && judgeAlike(log, logs[at])) &&
    (last.timings === timings || last.logs.every(keptItsTime))
  );
}

function extended(exercise: Exercise, from: ExerciseHistory, added: PastSet[]): ExerciseHistory {
  if (added.length === 0) return from;
  const { state, beaten } = replayBests(exercise, added, from.state);
  return {
    state,
    beaten: beaten.size > 0 ? new Map([...from.beaten, ...beaten]) : from.beaten,
    sets: from.sets.concat(added),
  };
}

// Keyed by an exercise's first set, so that it is freed with the records at sign-out.
const lastReadings = new WeakMap<SetLog, Reading>();

const historyOf = weakMapMemoize(
  (logs: readonly SetLog[], timings: Timings, exercise: Exercise) => {
    if (!logs[0]) return NO_HISTORY;
    const last = lastReadings.get(logs[0]);
    let history: ExerciseHistory | undefined;
    if (last && stillStands(last, { exercise, logs, timings })) {
      const added = place(logs.slice(last.logs.length), timings);
      const latest = last.history.sets[last.history.sets.length - 1] ?? null;
      if (added.every(set => comesAfter({ last: latest }, set))) {
        history = extended(exercise, last.history, added);
      }
    }
    history ??= extended(exercise, NO_HISTORY, place(logs, timings));
    lastReadings.set(logs[0], { exercise, logs, timings, history });
    return history;
  },
);

/**
 * An exercise's sets and bests, complete once `selectHistoryReady`. It stays the same object until
 * they change, and a set logged at the end is judged without replaying the rest.
 */
export function selectExerciseHistory(state: RootState, exerciseId: string): ExerciseHistory {
  const exercise = selectExercise(state, exerciseId);
  if (!exercise) return NO_HISTORY;
  return historyOf(selectExerciseSets(state, exerciseId), selectTimings(state), exercise);
}

/** The bests that a logged set beat. */
export const selectBeatenBy = (
  state: RootState,
  set: Pick<SetLog, 'id' | 'exerciseId'>,
): readonly BeatenBest[] =>
  selectExerciseHistory(state, set.exerciseId).beaten.get(set.id) ?? NOTHING_BEATEN;
