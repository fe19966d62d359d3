import {
  activeTime,
  entriesOf,
  type Exercise,
  exerciseSchema,
  instantAfter,
  type RecordInput,
  type RecordWrite,
  type SetLog,
  type SetValues,
  snapshotOf,
  sumBy,
  unplannedItem,
  type WorkoutExercise,
  type WorkoutLog,
  workoutLogSchema,
} from '@coachfit/core';
import { createSelector } from '@reduxjs/toolkit';
import { newId } from '../../utils/ids';
import { localDay } from '../../utils/useClock';
import type { AppThunk, RootState } from '../createStore';
import { saveRecords } from '../records/saveRecords';
import { selectRecord } from '../records/selectors';
import { selectWorkouts, selectWorkoutSets } from '../training/selectors';
import { selectDayItems, selectWorkoutsDue } from './plans';

export type EnteredSet = SetValues & Pick<SetLog, 'isWarmup'>;
export type WorkoutTimes = Pick<WorkoutLog, 'startedAt' | 'endedAt'>;

/** With no plan day, a free workout. */
export interface WorkoutSource {
  planDayId?: string;
  scheduledItemId?: string;
  /** A free workout whose name and exercises are taken over. */
  repeatOf?: WorkoutLog;
}

export const selectDraft = createSelector([selectWorkouts], workouts =>
  workouts.find(workout => workout.status === 'draft'),
);

const doneExerciseIds = (state: RootState, workout: WorkoutLog): string[] =>
  entriesOf(workout.exercises, selectWorkoutSets(state, workout.id)).flatMap(({ item, sets }) =>
    sets.length > 0 ? item.exerciseId : [],
  );

const RECENT_WORKOUTS = 10;

/** The exercises of the last few finished workouts, the latest first. Select it with `shallowEqual`. */
export function selectRecentExerciseIds(state: RootState): string[] {
  const recent = selectWorkouts(state)
    .slice(0, RECENT_WORKOUTS)
    .filter(workout => workout.status === 'completed');
  return [...new Set(recent.flatMap(workout => doneExerciseIds(state, workout)))];
}

function exercisesFrom(state: RootState, { planDayId, repeatOf }: WorkoutSource) {
  if (planDayId) return snapshotOf(selectDayItems(state, planDayId));
  return repeatOf ? doneExerciseIds(state, repeatOf).map(unplannedItem) : [];
}

const workoutWrite = (workout: WorkoutLog): RecordWrite => ({
  type: 'workoutLog',
  id: workout.id,
  data: workout,
});

/** A workout that is not saved yet. With an end, it is a past one. */
export const buildWorkout =
  (source: WorkoutSource, times: WorkoutTimes): AppThunk<WorkoutLog> =>
  (_dispatch, getState, { account }) => {
    const state = getState();
    const { planDayId, scheduledItemId, repeatOf } = source;
    const date = localDay(times.startedAt);
    const due = selectWorkoutsDue(state, date).find(item => item.planDayId === planDayId);
    const data = workoutLogSchema.parse({
      ...times,
      date,
      planDayId,
      scheduledItemId: scheduledItemId ?? due?.id,
      status: times.endedAt ? 'completed' : 'draft',
      title: selectRecord(state, 'planDay', planDayId)?.title ?? repeatOf?.title,
      exercises: exercisesFrom(state, source),
    });
    return { ...data, id: newId(), patientId: account.userId };
  };

export function finishingWrites(state: RootState, draft: WorkoutLog): RecordWrite[] {
  const { seconds } = activeTime(draft.startedAt, selectWorkoutSets(state, draft.id), Date.now());
  const endedAt = instantAfter(draft.startedAt, seconds);
  return [workoutWrite({ ...draft, status: 'completed', endedAt })];
}

export const deletingWrites = (state: RootState, { id }: Pick<WorkoutLog, 'id'>): RecordWrite[] => [
  { type: 'workoutLog', id, data: null },
  ...selectWorkoutSets(state, id).map((set): RecordWrite => ({
    type: 'setLog',
    id: set.id,
    data: null,
  })),
];

/** How a draft is put away: `finishingWrites` or `deletingWrites`. */
export type DraftEnding = (state: RootState, draft: WorkoutLog) => RecordWrite[];

/** Saves a new draft and resolves to its id. An open draft is put away in the same write. */
export const startWorkout =
  (source: WorkoutSource, ending?: DraftEnding): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const open = selectDraft(getState());
    const times = { startedAt: new Date().toISOString(), endedAt: null };
    const draft = dispatch(buildWorkout(source, times));
    const putAway = open && ending ? ending(getState(), open) : [];
    await dispatch(saveRecords([...putAway, workoutWrite(draft)]));
    return draft.id;
  };

/**
 * Adds sets to an entry, and resolves to the writes that undo that. A past workout is saved with
 * its first set, so an abandoned one leaves no trace.
 */
export const logSets =
  (
    workout: WorkoutLog,
    { exerciseId, listing }: Pick<WorkoutExercise, 'exerciseId' | 'listing'>,
    done: readonly EnteredSet[],
    showFirst?: () => Promise<unknown>,
  ): AppThunk<Promise<RecordWrite[]>> =>
  (dispatch, getState) => {
    const sets = selectWorkoutSets(getState(), workout.id);
    const isDraft = workout.status === 'draft';
    const loggedAt = isDraft ? new Date().toISOString() : workout.startedAt;
    const first = (sets.filter(set => set.exerciseId === exerciseId).pop()?.setIndex ?? -1) + 1;
    const place = { workoutLogId: workout.id, exerciseId, listing, loggedAt };
    const writes = done.map((values, at): RecordWrite => ({
      type: 'setLog',
      id: newId(),
      data: { ...values, ...place, setIndex: first + at },
    }));

    if (!selectRecord(getState(), 'workoutLog', workout.id)) writes.push(workoutWrite(workout));
    if (isDraft && sets.length === 0) {
      // Opened one day and begun on another, it belongs to the day of its first set.
      const begunAt = instantAfter(loggedAt, -sumBy(done, set => set.seconds ?? 0));
      if (activeTime(workout.startedAt, [], Date.parse(begunAt)).isLeftOpen) {
        writes.push(workoutWrite({ ...workout, startedAt: begunAt, date: localDay(begunAt) }));
      }
    }
    return dispatch(saveRecords(writes, showFirst));
  };

/** Saves a changed set. If another device has deleted its workout, that is made anew for it. */
export function setWrites(state: RootState, set: SetLog): RecordWrite[] {
  const write: RecordWrite = { type: 'setLog', id: set.id, data: set };
  if (selectRecord(state, 'workoutLog', set.workoutLogId)) return [write];
  const startedAt = set.loggedAt ?? new Date().toISOString();
  const data = { startedAt, endedAt: startedAt, date: localDay(startedAt) };
  return [
    { type: 'workoutLog', id: set.workoutLogId, data: { ...data, status: 'completed' } },
    write,
  ];
}

/** Saves a change to a workout. When it moves to another time, its sets go with it. */
export const changeWorkout =
  (workout: WorkoutLog, changes: Partial<WorkoutLog>): AppThunk<Promise<RecordWrite[]>> =>
  (dispatch, getState) => {
    const { startedAt = workout.startedAt } = changes;
    const moved = startedAt === workout.startedAt ? [] : selectWorkoutSets(getState(), workout.id);
    return dispatch(
      saveRecords([
        workoutWrite({ ...workout, ...changes }),
        ...moved.map((set): RecordWrite => ({
          type: 'setLog',
          id: set.id,
          data: { ...set, loggedAt: startedAt },
        })),
      ]),
    );
  };

/** Adds an exercise of the patient's own, with or without a signal. */
export const saveExercise =
  (input: RecordInput<'exercise'>, id = newId()): AppThunk<Promise<Exercise>> =>
  async dispatch => {
    await dispatch(saveRecords([{ type: 'exercise', id, data: input }]));
    return { ...exerciseSchema.parse(input), id };
  };
