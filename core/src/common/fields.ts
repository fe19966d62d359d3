import { z } from 'zod';

// The building blocks of every schema. Their messages are shown to patients as written.

export const idField = z
  .string('That record has no id.')
  .regex(/^\w[\w.:-]{0,119}$/, 'That record has an id we cannot use.');

const DATE_MESSAGE = 'Enter a real date.';
const inSupportedYears = (value: string) => value >= '1900' && value < '2200';

/** A calendar day, `YYYY-MM-DD`. */
export const dateField = z.iso.date(DATE_MESSAGE).refine(inSupportedYears, DATE_MESSAGE);

const TIME_MESSAGE = 'Enter a real date and time.';
// Within `dateField`'s years by a margin, so that its day in any time zone is within them too.
const hasSupportedDay = (instant: string) => instant >= '1900-01-03' && instant < '2199-12-29';

/** An instant, always rewritten as UTC with milliseconds so that instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: TIME_MESSAGE, abort: true })
  .overwrite(value => (/\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString()))
  .refine(hasSupportedDay, TIME_MESSAGE);

/** A field that may be left out or null. It always reads back as a value or null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

export const flagField = z.boolean('Choose yes or no.').default(false);

export const numberField = (min: number, max: number, message: string) =>
  z.number(message).min(min, message).max(max, message);

export const wholeNumberField = (min: number, max: number, message: string) =>
  z.int(message).min(min, message).max(max, message);

/** Trimmed text. Its length is counted in characters, so an emoji is one. */
export const textField = (min: number, max: number, message: string) =>
  z
    .string(message)
    .trim()
    // Half an emoji, left by a cut, would come back from a database as several characters.
    .overwrite(text => text.replace(/[\ud800-\udfff]/gu, '\ufffd'))
    .refine(text => {
      const length = text.length > max * 2 ? Infinity : [...text].length;
      return length >= min && length <= max;
    }, message)
    // PostgreSQL cannot store it, and nobody types it.
    .refine(text => !text.includes('\0'), 'That text holds a character we cannot store.')
    .meta({ minLength: min, maxLength: max });

export const nameField = textField(1, 80, 'Enter a name of 1 to 80 characters.');
export const noteField = optional(textField(0, 1000, 'Keep the note under 1,000 characters.'));

/** The first thing wrong with an input, in words for a patient. */
export const firstProblem = (error: z.ZodError): string =>
  error.issues[0]?.message ?? 'Something in that is not right.';
