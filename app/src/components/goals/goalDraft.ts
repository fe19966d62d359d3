import {
  dateField,
  type DatedValue,
  editableReading,
  type Goal,
  goalMetric,
  goalQuantity,
  goalSchemaIn,
  goalStanding,
  type GoalSubject,
  metricUnit,
  nameField,
  storedReading,
  toShown,
  toStoredKeeping,
  unitOf,
  type UnitSystem,
  unitSystemField,
} from '@coachfit/core';
import { z } from 'zod';
import { i18n } from '../../locales';
import { toInputText } from '../../utils/format';
import { formatGoalValue } from '../../utils/formatBody';
import { blankAsNull, optionalTypedNumber, typedNumber } from '../ui';

interface GoalSetting {
  subject: GoalSubject;
  /** The readings or best loads so far. */
  points: readonly DatedValue[];
  today: string;
  editing?: Goal;
}

const startOf = ({ editing, points }: GoalSetting) => editing?.startValue ?? points.at(-1)?.value;

function asText(subject: GoalSubject, stored: number | null | undefined, system: UnitSystem) {
  if (stored === null || stored === undefined) return '';
  const metric = goalMetric(subject);
  if (metric) return toInputText(editableReading(metric, stored, system));
  return subject.type === 'exercise_load'
    ? toInputText(toShown(stored, unitOf('mass', system)))
    : String(stored);
}

function asStored(subject: GoalSubject, typed: number, system: UnitSystem, original?: number) {
  const metric = goalMetric(subject);
  if (metric) return storedReading(metric, typed, system, original);
  return subject.type === 'exercise_load'
    ? toStoredKeeping(typed, unitOf('mass', system), original ?? null)
    : typed;
}

function storedUnit(subject: GoalSubject): string | undefined {
  const metric = goalMetric(subject);
  if (metric) return metric === 'body_fat_pct' ? '%' : metricUnit(metric, 'metric');
  if (subject.type === 'workouts_per_week') return 'workouts';
  const quantity = goalQuantity(subject);
  return quantity ? unitOf(quantity, 'metric') : undefined;
}

export function goalValues(setting: GoalSetting, system: UnitSystem) {
  const { subject, editing } = setting;
  return {
    system,
    title: editing?.title ?? '',
    unit: editing?.unit ?? '',
    startValue:
      subject.type === 'workouts_per_week' ? '0' : asText(subject, startOf(setting), system),
    targetValue: asText(subject, editing?.targetValue, system),
    currentValue: asText(subject, editing?.currentValue, system),
    dueDate: editing?.dueDate ?? '',
  };
}

export function goalDraftSchema(setting: GoalSetting) {
  const { subject, points, today, editing } = setting;
  const isStillAhead = (day: string) => day >= today || day === editing?.dueDate;
  return z
    .object({
      system: unitSystemField,
      title: subject.type === 'custom' ? nameField : blankAsNull(nameField),
      unit: z.string(),
      startValue: typedNumber(z.number()),
      targetValue: typedNumber(z.number()),
      currentValue: optionalTypedNumber(z.number()),
      dueDate: blankAsNull(dateField.refine(isStillAhead, i18n.t('goals.form.duePast'))),
    })
    .transform(({ system, ...typed }, context) => {
      const { data: goal, error } = goalSchemaIn(system).safeParse({
        startDate: today,
        ...editing,
        ...subject,
        ...typed,
        unit: storedUnit(subject) ?? typed.unit,
        startValue: asStored(subject, typed.startValue, system, startOf(setting)),
        targetValue: asStored(subject, typed.targetValue, system, editing?.targetValue),
      });
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', path, message });
      }
      if (!goal) return z.NEVER;

      const { status, currentValue } = goalStanding(goal, { points, workoutDays: [] }, today);
      if (!editing && status === 'achieved') {
        const message = i18n.t('goals.form.alreadyMet', {
          current: formatGoalValue(goal, currentValue, system),
        });
        context.addIssue({ code: 'custom', path: ['targetValue'], message });
      }
      return goal;
    });
}
