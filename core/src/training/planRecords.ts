import { z } from 'zod';
import {
  dateField,
  flagField,
  idField,
  nameField,
  noteField,
  optional,
  wholeNumberField,
} from '../common';
import { recordKind, type Saved } from '../sync/recordKind';
import { distanceField, loadField, repsField, restField, secondsField } from './setFields';

export const planSchema = z.object({
  name: nameField,
  coachId: idField,
  startDate: dateField,
  status: z.enum(['draft', 'active', 'archived']),
});
export type Plan = Saved<typeof planSchema>;

export const planDaySchema = z.object({
  planId: idField,
  weekIndex: wholeNumberField(0, 51, 'A plan has at most 52 weeks.'),
  /** The day's place within its week, from 0. It is not tied to a weekday. */
  dayIndex: wholeNumberField(0, 6, 'A week has at most 7 days.'),
  title: nameField,
  archived: flagField,
});
export type PlanDay = Saved<typeof planDaySchema>;

export const planItemSchema = z.object({
  planDayId: idField,
  exerciseId: idField,
  order: wholeNumberField(0, 99, 'A day has at most 100 exercises.'),
  targetSets: wholeNumberField(1, 20, 'Enter 1 to 20 sets.'),
  targetReps: optional(repsField),
  targetLoadKg: optional(loadField),
  targetSeconds: optional(secondsField),
  targetDistanceM: optional(distanceField),
  restSeconds: optional(restField),
  /** The coach's reminder of how to do it. */
  cue: noteField,
});
export type PlanItem = Saved<typeof planItemSchema>;

export const exerciseMetricField = z.enum(
  ['weight_reps', 'reps', 'duration', 'distance'],
  'Choose how the exercise is measured.',
);
export type ExerciseMetric = z.infer<typeof exerciseMetricField>;

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'legs',
  'shoulders',
  'arms',
  'core',
  'conditioning',
  'mobility',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const exerciseSchema = z.object({
  name: nameField,
  metric: exerciseMetricField,
  /** Set by the server. Null for the catalogue's exercises. */
  createdBy: optional(idField).catch(null),
  muscleGroup: optional(z.enum(MUSCLE_GROUPS, 'Choose a muscle group.')),
  /** On an assisted exercise a set's load is help, so less is better. */
  isAssisted: flagField,
  usesBarbell: flagField,
  archived: flagField,
});
/** An exercise from the catalogue or from a patient's records. */
export type Exercise = z.output<typeof exerciseSchema> & { id: string };

export const PLAN_RECORDS = {
  exercise: recordKind({ schema: exerciseSchema, pushedByPatient: true }),
  plan: recordKind({ schema: planSchema, pushedByPatient: false }),
  planDay: recordKind({ schema: planDaySchema, pushedByPatient: false }),
  planItem: recordKind({ schema: planItemSchema, pushedByPatient: false }),
};
