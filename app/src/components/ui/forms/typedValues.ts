import { parseNumber } from '@coachfit/core';
import { z } from 'zod';
import { i18n } from '../../../locales';

type Convert = (typed: number) => number;

const isBlank = (text: string) => text.trim() === '';

function readNumber(text: string, context: z.RefinementCtx, convert?: Convert): number {
  const number = parseNumber(text);
  if (number !== null) return convert ? convert(number) : number;
  context.addIssue(
    i18n.t(isBlank(text) ? 'common.form.numberMissing' : 'common.form.numberUnreadable'),
  );
  return z.NEVER;
}

/** Reads a field's text as a number, converts it (say, to kilograms), and checks it by `rule`. */
export const typedNumber = <Value>(rule: z.ZodType<Value>, convert?: Convert) =>
  z
    .string()
    .transform((text, context): unknown => readNumber(text, context, convert))
    .pipe(rule);

/** As `typedNumber`, but a blank field is null. */
export const optionalTypedNumber = <Value>(rule: z.ZodType<Value>, convert?: Convert) =>
  blankAsNull(typedNumber(rule, convert));

/** For optional text, dates and times: a blank field is null, anything else must pass `rule`. */
export const blankAsNull = <Value>(rule: z.ZodType<Value>) =>
  z
    .string()
    .transform((text): unknown => (isBlank(text) ? null : text))
    .pipe(rule.nullable());
