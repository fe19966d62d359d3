// The index holds numbers as printable characters, which are read in place with nothing to unpack.

const FIRST_CODE = 35;
const BASE = 92;

/** Characters per number. Three hold a row number; two hold a word number or a cost. */
export const ROW_WIDTH = 3;
export const SMALL_WIDTH = 2;

/** No word weighs more, which tells a search when no better food can follow. */
export const MAX_WORD_WEIGHT = 20;

export function pack(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= BASE ** width) {
    throw new RangeError(`${value} does not fit in ${width} characters.`);
  }
  const rest = width > 1 ? pack(Math.floor(value / BASE), width - 1) : '';
  return rest + String.fromCharCode(FIRST_CODE + (value % BASE));
}

export const digitAt = (text: string, at: number): number => text.charCodeAt(at) - FIRST_CODE;

export const smallAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - FIRST_CODE) * BASE + text.charCodeAt(at + 1) - FIRST_CODE;

export const rowAt = (text: string, at: number): number =>
  smallAt(text, at) * BASE + text.charCodeAt(at + 2) - FIRST_CODE;

/** The first position in a sorted list whose text does not come before `text`. */
export function firstAtOrAfter(sorted: readonly string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sorted[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}
