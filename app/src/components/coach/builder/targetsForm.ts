import {
  distanceField,
  loadField,
  noteField,
  planItemSchema,
  type PlannedItem,
  numberField,
  MAX_SET_SECONDS,
  repsField,
  restField,
  secondsField,
  toShown,
  toStoredKeeping,
  unitOf,
  type UnitSystem,
} from '@coachfit/core';
import { z } from 'zod';
import { i18n } from '../../../locales';
import { toInputText } from '../../../utils/format';
import { blankAsNull, optionalTypedNumber, typedNumber } from '../../ui';

/** An exercise's targets as text in the coach's units, and the schema that reads them back. */
export function targetsForm(item: PlannedItem, system: UnitSystem) {
  const [massUnit, distanceUnit] = [unitOf('mass', system), unitOf('distance', system)];
  const { targetLoadKg, targetDistanceM, targetSeconds } = item;
  const timePart = optionalTypedNumber(
    numberField(0, MAX_SET_SECONDS, i18n.t('coach.targets.timeProblem')),
  );

  const initialValues = {
    targetSets: toInputText(item.targetSets),
    targetReps: toInputText(item.targetReps),
    targetLoadKg: toInputText(targetLoadKg && toShown(targetLoadKg, massUnit)),
    targetDistanceM: toInputText(targetDistanceM && toShown(targetDistanceM, distanceUnit)),
    minutes: toInputText(Math.floor((targetSeconds ?? 0) / 60) || null),
    seconds: toInputText((targetSeconds ?? 0) % 60 || null),
    restSeconds: toInputText(item.restSeconds),
    cue: item.cue ?? '',
  };

  const schema = z
    .object({
      targetSets: typedNumber(planItemSchema.shape.targetSets),
      targetReps: optionalTypedNumber(repsField),
      targetLoadKg: optionalTypedNumber(loadField, shown =>
        toStoredKeeping(shown, massUnit, targetLoadKg),
      ),
      targetDistanceM: optionalTypedNumber(distanceField, shown =>
        toStoredKeeping(shown, distanceUnit, targetDistanceM),
      ),
      minutes: timePart,
      seconds: timePart,
      restSeconds: optionalTypedNumber(restField),
      cue: blankAsNull(noteField),
    })
    .transform(({ minutes, seconds, ...targets }, context): PlannedItem => {
      const total = 60 * (minutes ?? 0) + (seconds ?? 0);
      if (total > 0 && !secondsField.safeParse(total).success) {
        context.addIssue({
          code: 'custom',
          path: ['minutes'],
          message: i18n.t('coach.targets.timeProblem'),
        });
      }
      return { ...item, ...targets, targetSeconds: total || null };
    });

  return { initialValues, schema };
}
