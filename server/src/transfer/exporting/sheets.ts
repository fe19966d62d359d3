import {
  catalogueExercise,
  compareSets,
  compareText,
  dayAt,
  MEALS,
  type CsvExport,
  type Exercise,
  type FoodEntry,
  type Measurement,
  type MetricKey,
  type PersonalBest,
  type SetLog,
  type WorkoutLog,
} from '@coachfit/core';
import type { Member } from '../../auth/members';
import type { Db } from '../../db/database';
import { readRecords } from '../../sync/store';
import { readBests } from '../../training/queries';
import { readSetsOf } from '../storedSets';
import { clockTime, toCsv, yesOrBlank } from './csv';
import { recordPages } from './pages';

// Values are metric and unrounded, so that a file imports back exactly.

type Sheet = (db: Db, patient: Member) => AsyncGenerator<string>;

const WORKOUTS_PER_PAGE = 40;

/** Pairs each row with its exercise. */
async function exerciseFinder(db: Db, patientId: string) {
  const own = new Map((await readRecords(db, patientId, 'exercise')).map(e => [e.id, e]));
  return <Row extends { exerciseId: string }>(rows: Row[]): (Row & { exercise: Exercise })[] =>
    rows.flatMap(row => {
      const exercise = catalogueExercise(row.exerciseId) ?? own.get(row.exerciseId);
      return exercise ? [{ ...row, exercise }] : [];
    });
}

function inOrderDone(workout: WorkoutLog, sets: SetLog[]): SetLog[] {
  const listed = workout.exercises.map(({ exerciseId }) => exerciseId);
  const { startedAt } = workout;
  return sets
    .map(set => ({ ...set, startedAt, place: listed.indexOf(set.exerciseId) }))
    .sort(
      (a, b) => a.place - b.place || compareText(a.exerciseId, b.exerciseId) || compareSets(a, b),
    );
}

async function* setRows(db: Db, { id: patientId, timeZone }: Member) {
  const order = await db
    .selectFrom('workoutLogs')
    .select('id')
    .where('patientId', '=', patientId)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
  const withExercises = await exerciseFinder(db, patientId);
  for await (const page of recordPages(db, patientId, 'workoutLog', order, WORKOUTS_PER_PAGE)) {
    const setsOf = await readSetsOf(db, patientId, page);
    yield page.flatMap(workout => {
      const time = clockTime(workout.startedAt, workout.date, timeZone);
      const sets = withExercises(inOrderDone(workout, setsOf.get(workout.id) ?? []));
      let number = 0;
      return sets.map((set, index) => {
        number = sets[index - 1]?.exerciseId === set.exerciseId ? number + 1 : 1;
        return { ...set, workout, time, number, opensWorkout: index === 0 };
      });
    });
  }
}

const workouts: Sheet = (db, patient) =>
  toCsv(
    {
      Date: ({ workout }) => workout.date,
      Time: set => set.time,
      Workout: ({ workout }) => workout.title,
      'Workout duration (s)': ({ workout: { startedAt, endedAt } }) =>
        endedAt && (Date.parse(endedAt) - Date.parse(startedAt)) / 1000,
      Exercise: ({ exercise }) => exercise.name,
      Set: set => set.number,
      'Set type': set => (set.isWarmup ? 'warm-up' : ''),
      'Load (kg)': set => set.loadKg,
      Reps: set => set.reps,
      'Distance (m)': set => set.distanceM,
      Seconds: set => set.seconds,
      'Personal best': set => yesOrBlank(set.isPersonalBest),
      Notes: ({ number, workout, exerciseId }) =>
        number === 1 ? workout.exercises.find(e => e.exerciseId === exerciseId)?.note : null,
      'Workout notes': set => (set.opensWorkout ? set.workout.note : null),
      'Measured by': ({ exercise }) => exercise.metric,
      Assisted: ({ exercise }) => yesOrBlank(exercise.isAssisted),
      Custom: ({ exerciseId }) => yesOrBlank(!catalogueExercise(exerciseId)),
    },
    setRows(db, patient),
  );

const BEST_LABELS: Record<PersonalBest['kind'], [label: string, unit: string]> = {
  max_load: ['Heaviest load', 'kg'],
  est_1rm: ['Estimated one-rep max', 'kg'],
  max_reps: ['Most reps', 'reps'],
  longest: ['Longest', 's'],
  fastest: ['Fastest pace', 's/km'],
};

const bests: Sheet = async function* (db, { id, timeZone }) {
  const rows = (await exerciseFinder(db, id))(await readBests(db, id));
  yield* toCsv(
    {
      Exercise: ({ exercise }) => exercise.name,
      Best: ({ kind }) => BEST_LABELS[kind][0],
      Value: ({ value }) => value,
      Unit: ({ kind, exercise }) =>
        kind === 'longest' && exercise.metric === 'distance' ? 'm' : BEST_LABELS[kind][1],
      Date: ({ achievedAt }) => dayAt(achievedAt, timeZone),
    },
    [rows.sort((a, b) => compareText(a.exercise.name, b.exercise.name))],
  );
};

const food: Sheet = async function* (db, { id }) {
  const order = await db
    .selectFrom('foodEntries')
    .select(['id', 'date', 'meal'])
    .where('patientId', '=', id)
    .orderBy('date')
    .orderBy('loggedAt')
    .execute();
  order.sort(
    (a, b) => compareText(a.date, b.date) || MEALS.indexOf(a.meal) - MEALS.indexOf(b.meal),
  );
  yield* toCsv<FoodEntry>(
    {
      Date: entry => entry.date,
      Meal: entry => entry.meal,
      Food: entry => entry.name,
      Amount: entry => entry.amount,
      Unit: entry => entry.unit,
      'Energy (kcal)': entry => entry.kcal,
      'Protein (g)': entry => entry.proteinG,
      'Carbs (g)': entry => entry.carbsG,
      'Fat (g)': entry => entry.fatG,
    },
    recordPages(db, id, 'foodEntry', order),
  );
};

const METRIC_LABELS: Record<MetricKey, [label: string, unit: string]> = {
  weight_kg: ['Weight', 'kg'],
  body_fat_pct: ['Body fat', '%'],
  waist_cm: ['Waist', 'cm'],
  chest_cm: ['Chest', 'cm'],
  hips_cm: ['Hips', 'cm'],
  arm_cm: ['Arm', 'cm'],
  thigh_cm: ['Thigh', 'cm'],
  resting_hr: ['Resting heart rate', 'bpm'],
  steps: ['Steps', 'steps'],
};

const measurements: Sheet = async function* (db, { id, timeZone }) {
  const order = await db
    .selectFrom('measurements')
    .select('id')
    .where('patientId', '=', id)
    .orderBy('date')
    .orderBy('takenAt')
    .orderBy('metricKey')
    .execute();
  yield* toCsv<Measurement>(
    {
      Date: reading => reading.date,
      Time: reading => clockTime(reading.takenAt, reading.date, timeZone),
      Measurement: reading => METRIC_LABELS[reading.metricKey][0],
      Value: reading => reading.value,
      Unit: reading => METRIC_LABELS[reading.metricKey][1],
      Source: reading => reading.source,
      Notes: reading => reading.note,
    },
    recordPages(db, id, 'measurement', order),
  );
};

export const SHEETS: Record<CsvExport, Sheet> = { workouts, bests, food, measurements };
