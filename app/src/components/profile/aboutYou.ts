import {
  fromFeetAndInches,
  HEIGHT_RANGE_CM,
  toFeetAndInches,
  toShown,
  toStoredKeeping,
  type UnitSystem,
  unitSystemField,
  type User,
  wholeNumberField,
} from '@coachfit/core';
import { z } from 'zod';
import { i18n } from '../../locales';
import { formatHeight, toInputText } from '../../utils/format';
import { optionalTypedNumber } from '../ui';

const OLDEST_AGE = 120;

export type AboutYouValues = Record<'birthYear' | 'cm' | 'feet' | 'inches', string> & {
  unitSystem: UnitSystem;
};

export function heightValues(heightCm: number | null) {
  const imperial = heightCm === null ? null : toFeetAndInches(heightCm);
  return {
    cm: toInputText(heightCm && toShown(heightCm, 'cm')),
    feet: toInputText(imperial?.feet),
    inches: toInputText(imperial?.inches),
  };
}

export const aboutYouValues = (user: User): AboutYouValues => ({
  unitSystem: user.unitSystem,
  birthYear: toInputText(user.birthYear),
  ...heightValues(user.heightCm),
});

const anyNumber = optionalTypedNumber(z.number());

/** Reads the height in the chosen units only, keeping `storedCm` when it was left as shown. */
export function heightSchema(unitSystem: UnitSystem, storedCm: number | null) {
  const shown = storedCm === null ? null : toFeetAndInches(storedCm);
  const read: z.ZodType<number | null> =
    unitSystem === 'metric'
      ? z.object({ cm: anyNumber }).transform(({ cm }) => cm && toStoredKeeping(cm, 'cm', storedCm))
      : z.object({ feet: anyNumber, inches: anyNumber }).transform(({ feet, inches }) => {
          if (feet === null && inches === null) return null;
          const untouched = feet === shown?.feet && inches === shown.inches;
          return untouched ? storedCm : fromFeetAndInches(feet ?? 0, inches ?? 0);
        });
  const { min, max } = HEIGHT_RANGE_CM;
  return read.refine(cm => cm === null || (cm >= min && cm <= max), {
    path: [unitSystem === 'metric' ? 'cm' : 'feet'],
    // Drawn in by an inch's rounding, so that the limits as shown are themselves accepted.
    error: i18n.t('signIn.heightRange', {
      min: formatHeight(unitSystem === 'metric' ? min : min + 1, unitSystem),
      max: formatHeight(max, unitSystem),
    }),
  });
}

/** Turns the typed units, year of birth and height into a profile change. */
export function aboutYouSchema(storedHeightCm: number | null) {
  const year = new Date().getFullYear();
  const others = z.object({
    unitSystem: unitSystemField,
    birthYear: optionalTypedNumber(
      wholeNumberField(year - OLDEST_AGE, year, i18n.t('signIn.birthYearRange')),
    ),
  });
  return z.custom<AboutYouValues>().transform((values, context) => {
    const rest = others.safeParse(values);
    const height = heightSchema(values.unitSystem, storedHeightCm).safeParse(values);
    if (rest.success && height.success) return { ...rest.data, heightCm: height.data };
    for (const { path, message } of [rest, height].flatMap(part => part.error?.issues ?? [])) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  });
}
