import { z } from 'zod';

export const importKindField = z.enum(['workouts', 'measurements']);
export type ImportKind = z.infer<typeof importKindField>;

const SET_VALUES = ['reps', 'seconds', 'distance'] as const;
const BODY_VALUES = [
  'weight',
  'bodyFat',
  'fatMass',
  'waist',
  'chest',
  'hips',
  'arm',
  'thigh',
  'restingHr',
  'steps',
] as const;

/** What a patient can say that a column holds, in each kind of file. */
export const COLUMN_CHOICES = {
  workouts: [
    'date',
    'time',
    'exercise',
    'weight',
    'weightUnit',
    ...SET_VALUES,
    'distanceUnit',
    'setType',
    'setCount',
    'note',
    'workoutName',
    'workoutDuration',
    'endTime',
    'workoutNote',
  ],
  measurements: ['date', 'time', ...BODY_VALUES, 'weightUnit', 'metric', 'value', 'unit', 'note'],
} as const;

export const columnRoleField = z.enum(
  [
    ...COLUMN_CHOICES.workouts,
    ...COLUMN_CHOICES.measurements,
    // Only our own exports have these.
    'exerciseMetric',
    'assisted',
    'custom',
    'source',
  ],
  'That is not something a column can hold.',
);
export type ColumnRole = z.infer<typeof columnRoleField>;

type Roles = readonly (ColumnRole | null)[];

export const importKindOf = (roles: Roles): ImportKind =>
  roles.includes('exercise') ? 'workouts' : 'measurements';

/** Why a file cannot be read with these columns, or null if it can. */
export function columnsProblem(kind: ImportKind, roles: Roles): string | null {
  const has = (role: ColumnRole) => roles.includes(role);
  if (!has('date')) return 'Choose the column that holds the date.';
  if (kind === 'workouts' || has('reps')) {
    if (!has('exercise')) return 'Choose the column that names the exercise.';
    return SET_VALUES.some(has) ? null : 'Choose a column of reps, time or distance.';
  }
  if (has('fatMass') && !has('weight')) return 'Fat mass needs the weight column too.';
  const hasReadings = BODY_VALUES.some(has) || (has('metric') && has('value'));
  return hasReadings ? null : 'Choose at least one column of measurements.';
}

export const importColumnSchema = z.object({
  /** Empty in a file with no header. */
  header: z.string(),
  samples: z.array(z.string()),
  role: columnRoleField.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;
