import { z } from 'zod';
import {
  dateField,
  idField,
  nameField,
  numberField,
  optional,
  textField,
  toShown,
  toStored,
  unitOf,
  type UnitSystem,
} from '../common';
import type { Saved } from '../sync/recordKind';
import { MAX_LOAD_KG } from '../training/setFields';
import { metricKeyField, METRICS, rangeProblem, type MetricKey } from './metrics';

export const GOAL_TYPES = [
  'weight',
  'body_fat',
  'measurement',
  'workouts_per_week',
  'exercise_load',
  'custom',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

const MAX_WEEKLY_WORKOUTS = 21;
const goalValueField = numberField(-1e9, 1e9, 'Enter a number.');

export const goalFieldsSchema = z.object({
  type: z.enum(GOAL_TYPES, 'Choose a kind of goal.'),
  /** The measurement's key, or the exercise's id on an `exercise_load` goal. */
  metricKey: optional(idField),
  startValue: goalValueField,
  targetValue: goalValueField,
  unit: textField(0, 20, 'Keep the unit under 20 characters.').default(''),
  dueDate: optional(dateField),
  /** Only `abandoned` is the patient's to set. The other two are derived from their history. */
  status: z.enum(['active', 'achieved', 'abandoned']).default('active'),
  /** The day the goal began. The server fills it in from `changedAt` when absent. */
  startDate: optional(dateField),
  title: optional(nameField),
  /** Where a `custom` goal stands. */
  currentValue: optional(goalValueField),
});
type GoalFields = z.output<typeof goalFieldsSchema>;
export type GoalSubject = Pick<GoalFields, 'type' | 'metricKey'>;

/** The measurement that a goal follows, if it follows one. */
export function goalMetric({ type, metricKey }: GoalSubject): MetricKey | null {
  if (type === 'weight') return 'weight_kg';
  if (type === 'body_fat') return 'body_fat_pct';
  return type === 'measurement' ? (metricKeyField.safeParse(metricKey).data ?? null) : null;
}

/** What a goal's values measure, where they differ between unit systems. */
export function goalQuantity(goal: GoalSubject): 'mass' | 'length' | null {
  if (goal.type === 'exercise_load') return 'mass';
  const metric = goalMetric(goal);
  const measures = metric && METRICS[metric].measures;
  return measures === 'mass' || measures === 'length' ? measures : null;
}

function asStored(goal: GoalFields): GoalFields {
  if (goal.type === 'workouts_per_week') return { ...goal, startValue: 0 };
  const quantity = goalQuantity(goal);
  const imperial = quantity && unitOf(quantity, 'imperial');
  if (!imperial || !goal.unit.toLowerCase().startsWith(imperial)) return goal;
  return {
    ...goal,
    startValue: toStored(goal.startValue, imperial),
    targetValue: toStored(goal.targetValue, imperial),
    unit: unitOf(quantity, 'metric'),
  };
}

function valueProblem(goal: GoalSubject, stored: number, system: UnitSystem): string | null {
  const metric = goalMetric(goal);
  if (metric) return rangeProblem(metric, stored, system);
  if (goal.type !== 'exercise_load' || (stored >= 0 && stored <= MAX_LOAD_KG)) return null;
  const unit = unitOf('mass', system);
  return `Enter a load between 0 and ${toShown(MAX_LOAD_KG, unit).toLocaleString('en-US')} ${unit}.`;
}

function targetProblem({ type, startValue, targetValue }: GoalFields): string | null {
  const isWeeklyCount =
    Number.isInteger(targetValue) && targetValue >= 1 && targetValue <= MAX_WEEKLY_WORKOUTS;
  if (type === 'workouts_per_week' && !isWeeklyCount) {
    return `Enter 1 to ${MAX_WEEKLY_WORKOUTS} workouts a week.`;
  }
  if (targetValue === startValue) return 'Choose a target that differs from where you start.';
  const isLighter = type === 'exercise_load' && targetValue < startValue;
  return isLighter ? 'Choose a load above where you start.' : null;
}

function subjectProblem(goal: GoalSubject): string | null {
  if (goal.type === 'measurement' && !goalMetric(goal)) return 'Choose a measurement.';
  return goal.type === 'exercise_load' && !goal.metricKey ? 'Choose an exercise.' : null;
}

/** A goal's rules, with their messages in the units of `system`. */
export const goalSchemaIn = (system: UnitSystem) =>
  goalFieldsSchema.overwrite(asStored).superRefine((goal, context) => {
    const problems = {
      metricKey: subjectProblem(goal),
      startValue: valueProblem(goal, goal.startValue, system),
      targetValue: valueProblem(goal, goal.targetValue, system) ?? targetProblem(goal),
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', message, path: [field] });
    }
  });

export const goalSchema = goalSchemaIn('metric');
export type Goal = Saved<typeof goalSchema>;
