import type { ColumnRole, ImportKind, ImportOptions } from '@coachfit/core';

/** For each role, the headers that mean it, as `readHeading` names them. */
type Vocabulary = Partial<Record<ColumnRole, string[]>>;

const SHARED: Vocabulary = {
  date: ['date', 'datetime', 'date time', 'date and time', 'timestamp', 'time stamp', 'start time'],
  weightUnit: ['weight unit', 'weight units'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks', 'exercise notes'],
};

export const VOCABULARY: Record<ImportKind, Vocabulary> = {
  workouts: {
    ...SHARED,
    exercise: ['exercise', 'exercise name', 'exercise title', 'lift', 'movement'],
    weight: ['weight', 'load', 'kg', 'kgs', 'lb', 'lbs'],
    reps: ['reps', 'rep', 'repetitions'],
    seconds: ['seconds', 'minutes', 'duration'],
    distance: ['distance', 'km', 'mi', 'miles'],
    distanceUnit: ['distance unit'],
    setType: ['set order', 'set type'],
    setCount: ['sets'],
    workoutName: ['workout', 'workout name', 'title'],
    workoutDuration: ['workout duration'],
    workoutNote: ['workout notes'],
    endTime: ['end time'],
  },
  measurements: {
    ...SHARED,
    time: ['time', 'time of measurement', 'measure time', 'day'],
    weight: ['weight', 'body weight', 'bodyweight', 'kg', 'kgs', 'lb', 'lbs'],
    bodyFat: ['body fat', 'bodyfat', 'bf', 'fat', '% body fat', '% fat', 'body fat rate'],
    fatMass: ['fat mass', 'body fat mass'],
    waist: ['waist', 'waist size', 'waist circumference'],
    chest: ['chest'],
    hips: ['hips', 'hip'],
    arm: ['arm', 'arms', 'biceps', 'bicep', 'upper arm'],
    thigh: ['thigh', 'thighs'],
    restingHr: ['resting heart rate', 'resting hr', 'resting pulse', 'rhr'],
    steps: ['steps', 'step count', 'total steps'],
    metric: ['measurement', 'metric'],
    value: ['value'],
    unit: ['unit', 'units'],
  },
};

export interface Layout {
  app: string | null;
  kind: ImportKind;
  /** Header names that are all present in this layout. */
  marks: string[];
  /** Where its headers mean something other than in the vocabulary. Null ignores the column. */
  roles?: Record<string, ColumnRole | null>;
  /** Its English headers. Translations keep their order, which suggests what they mean. */
  orders?: string[];
  /** Elsewhere a 0 stands for a missing value. */
  writesRealZeros?: boolean;
  /** A comma in an exercise's name splits it over several cells. */
  leavesNamesUnquoted?: boolean;
  /** What the layout itself settles. */
  answers?: ImportOptions;
}

/** The first layout whose marks are present reads the file. */
export const LAYOUTS: Layout[] = [
  {
    app: 'CoachFit',
    kind: 'workouts',
    marks: ['exercise', 'measured by'],
    roles: {
      time: 'time',
      'measured by': 'exerciseMetric',
      assisted: 'assisted',
      custom: 'custom',
    },
    writesRealZeros: true,
  },
  {
    app: 'Strong',
    kind: 'workouts',
    marks: ['exercise name', 'set order'],
    // Version 6 numbers its workouts under "Workout #".
    roles: { duration: 'workoutDuration', workout: null },
    orders: [
      'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
      'Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps,RPE,Distance,Distance Unit,Seconds,Notes,Workout Notes,Workout Duration',
      'Workout #,Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,RPE,Distance,Seconds,Notes,Workout Notes',
      'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes',
      'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
    ],
  },
  {
    app: 'Hevy',
    kind: 'workouts',
    marks: ['exercise title'],
    roles: { description: 'workoutNote' },
  },
  {
    app: 'FitNotes',
    kind: 'workouts',
    marks: ['exercise', 'category'],
    roles: { time: 'seconds' },
    leavesNamesUnquoted: true,
  },
  { app: null, kind: 'workouts', marks: ['reps'], roles: { unit: 'weightUnit' } },
  { app: null, kind: 'workouts', marks: ['exercise', 'distance'] },
  {
    app: 'CoachFit',
    kind: 'measurements',
    marks: ['measurement', 'value', 'source'],
    roles: { source: 'source' },
    writesRealZeros: true,
  },
  {
    app: 'Withings',
    kind: 'measurements',
    marks: ['fat mass', 'hydration'],
    orders: ['Date,Weight,Fat mass,Bone mass,Muscle mass,Hydration,Comments'],
  },
  { app: 'Renpho', kind: 'measurements', marks: ['subcutaneous fat', 'metabolic age'] },
  { app: 'Fitbit', kind: 'measurements', marks: ['date', 'weight', 'bmi', 'fat'] },
  { app: 'openScale', kind: 'measurements', marks: ['caliper1'] },
  // Beside carbs or protein, "Fat" is what was eaten.
  ...['carbs', 'carbohydrates', 'protein'].map((mark): Layout => ({
    app: null,
    kind: 'measurements',
    marks: [mark],
    roles: { fat: null },
  })),
  { app: null, kind: 'measurements', marks: [] },
];

interface HeaderlessLayout {
  app: string;
  firstCell: RegExp;
  /** The headers it would have had. The number of columns picks one. */
  orders: string[];
  answers: ImportOptions;
}

export const HEADERLESS_LAYOUTS: HeaderlessLayout[] = [
  {
    app: 'openScale',
    firstCell: /^\d\d\.\d\d\.\d{4} \d\d:\d\d$/,
    orders: [
      'Date,Weight,Fat,Water,Muscle,Comment',
      'Date,Weight,Fat,Water,Muscle,Waist,Hip,Comment',
      'Date,Weight,Fat,Water,Muscle,Bone,Waist,Hip,Comment',
      'Date,Weight,Fat,Water,Muscle,Lean mass,Bone,Waist,Hip,Comment',
    ],
    answers: { dateOrder: 'dmy' },
  },
];
