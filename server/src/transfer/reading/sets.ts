import {
  distanceField,
  exerciseMetricField,
  firstProblem,
  loadField,
  repsField,
  secondsField,
  type ExerciseMetric,
  type SetValues,
} from '@coachfit/core';
import type { z } from 'zod';
import { memoize } from '../memoize';
import type { Moment } from './dates';
import { cellProblem, RowProblem } from './problems';
import type { Sheet } from './sheet';
import type { Row } from './table';

export interface FileExercise {
  name: string;
  /** What our own exports state about it. Other files leave it to the name and the values. */
  stated: { metric: ExerciseMetric; isAssisted: boolean; isCustom: boolean } | null;
  sets: FileSet[];
}

export interface FileSet extends SetValues {
  isWarmup: boolean;
  exercise: FileExercise;
}

export interface FileWorkout {
  start: Moment;
  seconds: number | null;
  title: string | null;
  note: string | null;
  exerciseNotes: Map<FileExercise, string>;
  sets: FileSet[];
}

export const NAME_LENGTH = 80;
const NOTE_LENGTH = 1000;
const MAX_SETS_IN_A_ROW = 20;
const MAX_SETS_IN_A_WORKOUT = 1000;
const MAX_WORKOUT_SECONDS = 7 * 24 * 3600;

const WARM_UP = /^(w|warm[ _-]?up( set)?)$/i;
const WORKING_SET = /^([\d.,]*(e[+-]?\d+)?|d|f|drop[ _-]?(set)?|failure|normal|working( set)?)$/i;
const NOT_A_SET = /^(rest timer|note)$/i;

export const namesAssistance = (name: string): boolean => /\bassist(ed|ance)?\b/i.test(name);

/** Equal for texts that differ only in how they were typed: case, width, spaces, dashes or a stop. */
const plainSpelling = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Pd}/gu, '-')
    .replace(/\.$/, '');

function checked(field: z.ZodType<number>, value: number | null, cell: string): number | null {
  const result = value === null ? null : field.safeParse(value);
  if (result?.error) throw cellProblem(cell, `is out of range. ${firstProblem(result.error)}`);
  return value;
}

function readSet(sheet: Sheet, row: Row, mark: string, exercise: FileExercise): FileSet {
  const isWarmup = WARM_UP.test(mark);
  if (!isWarmup && !WORKING_SET.test(mark)) {
    throw cellProblem(sheet.cell(row, 'setType'), 'is not a kind of set we know.');
  }

  const load = sheet.value(row, 'weight', 'mass', sheet.unit(row, 'weight', 'weightUnit'));
  const distanceUnit = sheet.unit(row, 'distance', 'distanceUnit');
  const distance = sheet.value(row, 'distance', 'distance', distanceUnit);
  const seconds = sheet.value(row, 'seconds', 'time', sheet.unit(row, 'seconds'));
  // Some apps write assistance as a negative load.
  const loadKg = load !== null && load < 0 && namesAssistance(exercise.name) ? -load : load;
  const set = {
    exercise,
    isWarmup,
    loadKg: checked(loadField, loadKg, sheet.cell(row, 'weight')),
    reps: checked(repsField, sheet.value(row, 'reps', 'count', null), sheet.cell(row, 'reps')),
    seconds: checked(secondsField, seconds, sheet.cell(row, 'seconds')),
    distanceM: checked(distanceField, distance, sheet.cell(row, 'distance')),
  };
  if (set.reps ?? set.seconds ?? set.distanceM) return set;
  throw new RowProblem('This set has no reps, time or distance.');
}

function readSetCount(sheet: Sheet, row: Row): number {
  const count = sheet.value(row, 'setCount', 'count', null) ?? 1;
  if (Number.isInteger(count) && count > 0 && count <= MAX_SETS_IN_A_ROW) return count;
  throw cellProblem(sheet.cell(row, 'setCount'), 'is out of range. Enter 1 to 20 sets.');
}

/** How long the workout took. One that cannot be read costs the workout its end, not its sets. */
function readWorkoutSeconds(sheet: Sheet, row: Row, start: Moment): number | null {
  try {
    const end = sheet.cell(row, 'endTime') ? sheet.moment(row, 'endTime').instant : null;
    const seconds =
      end && start.instant
        ? (Date.parse(end) - Date.parse(start.instant)) / 1000
        : sheet.value(row, 'workoutDuration', 'time', sheet.unit(row, 'workoutDuration'));
    return seconds !== null && seconds >= 0 && seconds <= MAX_WORKOUT_SECONDS ? seconds : null;
  } catch (error) {
    if (error instanceof RowProblem) return null;
    throw error;
  }
}

function readExercise(sheet: Sheet, row: Row): FileExercise {
  const name = sheet.text(row, 'exercise', NAME_LENGTH)?.replace(/\s+/g, ' ');
  if (!name) throw new RowProblem('This row names no exercise.');
  const metricCell = sheet.cell(row, 'exerciseMetric');
  const metric = metricCell ? exerciseMetricField.safeParse(metricCell).data : undefined;
  const isYes = (role: 'assisted' | 'custom') => /^yes$/i.test(sheet.cell(row, role));
  const stated = metric
    ? { metric, isAssisted: isYes('assisted'), isCustom: isYes('custom') }
    : null;
  return { name, stated, sets: [] };
}

/** Gathers the rows into workouts. Rows with the same start and title are one workout. */
export async function readWorkouts(sheet: Sheet) {
  const workouts = new Map<string, FileWorkout>();
  const exercises = new Map<string, FileExercise>();
  const keyOf = memoize(plainSpelling);

  await sheet.eachRow(row => {
    const mark = keyOf(sheet.cell(row, 'setType'));
    const isSet = !NOT_A_SET.test(mark);
    const note = sheet.text(row, 'note', NOTE_LENGTH);
    if (!isSet && !note) return;
    const start = sheet.moment(row);
    const named = readExercise(sheet, row);
    const exerciseKey = keyOf(named.name) + (named.stated ? JSON.stringify(named.stated) : '');
    const exercise = exercises.get(exerciseKey) ?? named;
    exercises.set(exerciseKey, exercise);
    const set = isSet ? readSet(sheet, row, mark, exercise) : null;
    const count = readSetCount(sheet, row);

    const title = sheet.text(row, 'workoutName', NAME_LENGTH);
    const workoutKey = `${start.instant ?? start.day} ${keyOf(title ?? '')}`;
    const workout: FileWorkout = workouts.get(workoutKey) ?? {
      start,
      title,
      seconds: readWorkoutSeconds(sheet, row, start),
      note: null,
      exerciseNotes: new Map(),
      sets: [],
    };
    workouts.set(workoutKey, workout);
    if (workout.sets.length + count > MAX_SETS_IN_A_WORKOUT) {
      throw new RowProblem('A workout has at most 1,000 sets.');
    }

    workout.note ??= sheet.text(row, 'workoutNote', NOTE_LENGTH);
    const earlier = workout.exerciseNotes.get(exercise);
    const joined = earlier ? `${earlier}\n${note}` : note;
    if (note && joined && !earlier?.includes(note) && [...joined].length <= NOTE_LENGTH) {
      workout.exerciseNotes.set(exercise, joined);
    }
    for (let done = 0; set && done < count; done += 1) {
      const own = done === 0 ? set : { ...set };
      workout.sets.push(own);
      exercise.sets.push(own);
    }
  });

  return {
    workouts: [...workouts.values()].filter(({ sets }) => sets.length > 0),
    exercises: [...exercises.values()].filter(({ sets }) => sets.length > 0),
  };
}
