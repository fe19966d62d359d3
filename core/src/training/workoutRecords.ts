import { z } from 'zod';
import {
  dateField,
  flagField,
  idField,
  instantField,
  nameField,
  noteField,
  optional,
  wholeNumberField,
} from '../common';
import { recordKind, type Saved } from '../sync/recordKind';
import { distanceField, loadField, repsField, restField, secondsField } from './setFields';

/** Tells apart the entries of an exercise that a workout lists more than once. */
const listingField = optional(wholeNumberField(0, 99, 'That set has no place in its workout.'));

/** One exercise of a workout, with its targets as they stood when the workout began. */
export const workoutExerciseSchema = z.object({
  exerciseId: idField,
  listing: listingField,
  targetSets: optional(wholeNumberField(1, 100, 'Enter 1 to 100 sets.')),
  targetReps: optional(repsField),
  targetLoadKg: optional(loadField),
  targetSeconds: optional(secondsField),
  targetDistanceM: optional(distanceField),
  restSeconds: optional(restField),
  cue: noteField,
  note: noteField,
  /** No more sets are to come, whether or not some were done. */
  skipped: flagField,
});
export type WorkoutExercise = z.output<typeof workoutExerciseSchema>;

export const workoutLogSchema = z
  .object({
    planDayId: optional(idField),
    scheduledItemId: optional(idField),
    startedAt: instantField,
    endedAt: optional(instantField),
    status: z.enum(['draft', 'completed'], 'A workout is a draft or completed.'),
    /** The patient's calendar day. The server fills it in from their time zone when absent. */
    date: optional(dateField),
    title: optional(nameField),
    /** In the order shown. Sets may also belong to exercises that are not listed. */
    exercises: z
      .array(workoutExerciseSchema)
      .max(100, 'A workout has at most 100 exercises.')
      .default([]),
    note: noteField,
    effort: optional(wholeNumberField(1, 5, 'Choose how hard it felt, from 1 to 5.')),
    hadPain: flagField,
    painNote: noteField,
  })
  .refine(workout => workout.endedAt === null || workout.endedAt >= workout.startedAt, {
    error: 'A workout cannot end before it starts.',
    path: ['endedAt'],
  });
export type WorkoutLog = Saved<typeof workoutLogSchema>;

export const setLogSchema = z.object({
  workoutLogId: idField,
  exerciseId: idField,
  listing: listingField,
  setIndex: wholeNumberField(0, 10_000, 'That set has no place in its workout.'),
  reps: optional(repsField),
  loadKg: optional(loadField),
  seconds: optional(secondsField),
  distanceM: optional(distanceField),
  isWarmup: flagField,
  /** Derived. The server ignores what a client sends. */
  isPersonalBest: flagField.catch(false),
  /** When the set was done. The server fills in the workout's start when absent. */
  loggedAt: optional(instantField),
});
export type SetLog = Saved<typeof setLogSchema>;

export const WORKOUT_RECORDS = {
  workoutLog: recordKind({
    schema: workoutLogSchema,
    pushedByPatient: true,
    // A draft must be there at start-up, however old it is.
    filedUnder: workout => (workout.status === 'draft' ? null : workout.startedAt),
  }),
  setLog: recordKind({
    schema: setLogSchema,
    pushedByPatient: true,
    filedUnder: set => set.loggedAt,
  }),
};
