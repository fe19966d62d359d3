import { isUnit } from './units';

export interface Heading {
  /** In lower case, without punctuation or unit. */
  name: string;
  unit: string | null;
}

const DATE_PATTERN_HINT = /\([dmy]+[-/.][dmy]+[-/.][dmy]+\)/i;

export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+|%/gu) ?? [];

/** `Weight (kg)`, `weight_kg`, `WeightKg` and `WEIGHT in KG` are all weight in kg. */
export function readHeading(header: string): Heading {
  const words = wordsOf(
    header.replace(DATE_PATTERN_HINT, '').replace(/(?<=[a-z]{2})[A-Z]/g, ' $&'),
  );
  const last = words.at(-1) ?? '';
  if (!isUnit(last)) return { name: words.join(' '), unit: null };
  const name = words.slice(0, -1).join(' ').replace(/ in$/, '');
  return { name: name || last, unit: last };
}
