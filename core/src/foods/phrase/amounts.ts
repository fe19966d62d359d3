import { parseNumber } from '../../common';

const UP_TO_NINETEEN =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const NUMBER_WORDS = new Map([
  ...UP_TO_NINETEEN.split(' ').map((word, value) => [word, value] as const),
  ...TENS.split(' ').map((word, at) => [word, 20 + at * 10] as const),
]);

/** Words that multiply what comes before them: "two thirds", "half a dozen". */
const MULTIPLIERS = new Map([
  ['half', 1 / 2],
  ['halves', 1 / 2],
  ['third', 1 / 3],
  ['thirds', 1 / 3],
  ['quarter', 1 / 4],
  ['quarters', 1 / 4],
  ['couple', 2],
  ['pair', 2],
  ['dozen', 12],
  ['hundred', 100],
]);

const FILLERS = new Set(['a', 'an', 'of', 'x']);

/** Lower-case words, with numbers parted from what they touch: `1½cups` is `1`, `1/2`, `cups`. */
export const tokensOf = (text: string): string[] =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d) ?[/⁄] ?(?=\d)/g, '$1/')
    .replace(/(\d) ?percent\b/g, '$1%')
    .replace(/(\d) %/g, '$1%')
    .replace(/[×*]/g, ' x ')
    .replace(/[()]|,(?!\d)|[.!?:]+(?=\s|$)/g, ' ')
    .replace(/(\d)-(?=\d\/\d|[a-z])/g, '$1 ')
    .replace(/\b(extra|[a-z]+ty|one|two|three)-(?=[a-z])/g, '$1 ')
    .replace(/(\d)(?=[a-z])/g, '$1 ')
    .replace(/(\bx|[a-z]{3})(?=\d)/g, '$1 ')
    .split(/\s+/)
    .filter(token => token !== '');

/** NaN for digits that are no one number, such as `2-3` or `1.2.3`. */
function numberIn(token: string): number | undefined {
  if (!/^[-−~]?[.,]?\d[\d.,/–-]*$/.test(token)) return NUMBER_WORDS.get(token);
  const [top = '', bottom = '1', ...more] = token.replace('~', '').split('/');
  return more.length > 0 ? NaN : (parseNumber(top) ?? NaN) / (parseNumber(bottom) ?? NaN);
}

export interface Amount {
  value: number;
  /** The position of the first token after the amount. */
  end: number;
}

function simpleAmountAt(tokens: readonly string[], start: number): Amount | null {
  const first = tokens[start] ?? '';
  const isArticle = first === 'a' || first === 'an';
  let value = isArticle ? 1 : numberIn(first);
  let end = value === undefined ? start : start + 1;
  const next = tokens[end] ?? '';
  const nextValue = numberIn(next);
  if (value !== undefined && nextValue !== undefined) {
    const isMixed = next.includes('/') && Number.isInteger(value);
    const isCompound = TENS.includes(first) && NUMBER_WORDS.has(next);
    if (isMixed || isCompound) {
      value = (isArticle ? 0 : value) + Math.sign(value || 1) * nextValue;
      end++;
    }
  }
  for (;;) {
    const skipped = value !== undefined && tokens[end] === 'a' ? 1 : 0;
    const multiplier = MULTIPLIERS.get(tokens[end + skipped] ?? '');
    if (multiplier === undefined) break;
    value = (value ?? 1) * multiplier;
    end += skipped + 1;
  }
  return value === undefined ? null : { value, end };
}

export function afterFillers(tokens: readonly string[], start: number): number {
  let at = start;
  while (FILLERS.has(tokens[at] ?? '')) at++;
  return at;
}

/** The amount that starts at `start`: `1,5`, `1 1/2`, `half`, `two and a half`. */
export function amountAt(tokens: readonly string[], start: number): Amount | null {
  const whole = simpleAmountAt(tokens, start);
  if (!whole || tokens[whole.end] !== 'and') return whole;
  const added = simpleAmountAt(tokens, whole.end + 1);
  return added ? { value: whole.value + added.value, end: added.end } : whole;
}
