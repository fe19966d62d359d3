import { z } from 'zod';
import { metricKeyField } from '../body/metrics';
import { idField, instantField } from '../common';
import { exerciseSchema } from '../training/planRecords';
import { setLogSchema } from '../training/workoutRecords';
import { columnRoleField, importColumnSchema, importKindField } from './columns';

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const IMPORT_TOO_LARGE = 'That file is over 25 MB. Split it and import each part.';

/** What a file may leave open, and the answers to choose from. */
export const IMPORT_QUESTIONS = {
  weightUnit: ['kg', 'lb'],
  distanceUnit: ['km', 'mi', 'm'],
  lengthUnit: ['cm', 'in'],
  dateOrder: ['dmy', 'mdy'],
} as const;
export type ImportQuestion = keyof typeof IMPORT_QUESTIONS;

/** The choice that keeps a name from the file as the patient's own exercise. */
export const KEEP_AS_CUSTOM = 'custom';

const CHOICES_MESSAGE = 'Send the exercise choices as a JSON object of names and ids.';
const exerciseChoicesField = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue(CHOICES_MESSAGE);
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), idField, CHOICES_MESSAGE));

/** The query of `POST /imports`. */
export const importQuerySchema = z.object({
  preview: z
    .stringbool({
      truthy: ['true', '1', 'yes', ''],
      falsy: ['false', '0', 'no'],
      error: 'Set preview to true or false.',
    })
    .default(false),
  weightUnit: z.enum(IMPORT_QUESTIONS.weightUnit, 'Choose kg or lb.').optional(),
  distanceUnit: z.enum(IMPORT_QUESTIONS.distanceUnit, 'Choose km, mi or m.').optional(),
  lengthUnit: z.enum(IMPORT_QUESTIONS.lengthUnit, 'Choose cm or in.').optional(),
  dateOrder: z.enum(IMPORT_QUESTIONS.dateOrder, 'Choose dmy or mdy.').optional(),
  /** What each column holds, in order and separated by commas. An empty place ignores a column. */
  columns: z
    .string()
    .transform(list => list.split(',').map((role): string | null => role || null))
    .pipe(z.array(columnRoleField.nullable()))
    .optional(),
  /** From a name in the file to an exercise's id or `KEEP_AS_CUSTOM`. */
  exercises: exerciseChoicesField.optional(),
  fileName: z
    .string()
    .overwrite(name => name.replace(/\p{Cc}/gu, ''))
    .max(255, 'That file name is too long.')
    .optional(),
});
export type ImportOptions = Partial<z.output<typeof importQuerySchema>>;

export const toImportQuery = ({ columns, exercises, ...rest }: ImportOptions) => ({
  ...rest,
  columns: columns?.map(role => role ?? '').join(','),
  exercises: exercises && JSON.stringify(exercises),
});

/** The 422 reply: the file can be read once these are answered. */
export const importNeedsSchema = z.object({
  message: z.string(),
  needs: z.array(z.enum(['columns', 'weightUnit', 'distanceUnit', 'lengthUnit', 'dateOrder'])),
  /** For each question, a value from the file that raises it. */
  examples: z.record(z.string(), z.string()),
  columns: z.array(importColumnSchema),
});
export type ImportNeeds = z.infer<typeof importNeedsSchema>;

export const exerciseMatchSchema = z.object({
  /** As the file spells it. */
  name: z.string(),
  sets: z.int(),
  /** Null where it becomes a new custom exercise. */
  match: z.object({ id: idField, name: z.string() }).nullable(),
});
export type ExerciseMatch = z.infer<typeof exerciseMatchSchema>;

export const importResultSchema = z.object({
  /** Null on a preview, which saves nothing. */
  id: idField.nullable(),
  added: z.int(),
  duplicates: z.int(),
  /** `row` counts from 1, as a spreadsheet does. */
  skipped: z.array(z.object({ row: z.int(), reason: z.string() })),
  kind: importKindField,
  /** The app that wrote the file, where its layout is known. */
  app: z.string().nullable(),
  columns: z.array(importColumnSchema),
  /** The first and last day of what is new. */
  days: z.object({ from: z.string(), to: z.string() }).nullable(),
  exercises: z.array(exerciseMatchSchema),
  /** The newest additions as they are stored, so that a wrong unit or date order shows. */
  latestSets: z.array(
    setLogSchema.pick({ reps: true, loadKg: true, seconds: true, distanceM: true }).extend({
      date: z.string(),
      exercise: exerciseSchema.pick({ name: true, metric: true, isAssisted: true }),
    }),
  ),
  latestReadings: z.array(
    z.object({ date: z.string(), metricKey: metricKeyField, value: z.number() }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;
export type SkippedRow = ImportResult['skipped'][number];

export const pastImportSchema = z.object({
  id: idField,
  kind: importKindField,
  fileName: z.string().nullable(),
  createdAt: instantField,
  /** Sets or readings saved so far, of `total`. */
  added: z.int(),
  total: z.int(),
  /** An `interrupted` import can be undone, or completed by importing the file again. */
  status: z.enum(['running', 'interrupted', 'done']),
});
export type PastImport = z.infer<typeof pastImportSchema>;

/** The reply of `GET /imports`, newest first. */
export const pastImportsSchema = z.object({ imports: z.array(pastImportSchema) });
