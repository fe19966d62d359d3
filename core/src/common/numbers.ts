const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}((\.\d{3}){2,}|(\.\d{3})+,\d*)$/;
const GROUPED_BY_SPACES = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;
const PLAIN = /^(\d+\.?\d*|\.\d+)$/;

function withoutGrouping(digits: string): string {
  if (GROUPED_BY_COMMAS.test(digits)) return digits.replace(/,/g, '');
  if (GROUPED_BY_POINTS.test(digits)) return digits.replace(/\./g, '');
  if (GROUPED_BY_SPACES.test(digits)) return digits.replace(/[\s'’]/g, '');
  return digits;
}

/**
 * Reads a number as people type it: `62.5`, `62,5`, `1,200`, `1 200`.
 * Anything else is null, never the part that happened to be readable.
 */
export function parseNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  const digits = withoutGrouping(text.replace(/^[-−+]/, '')).replace(',', '.');
  if (!PLAIN.test(digits)) return null;
  return /^[-−]/.test(text) ? -Number(digits) : Number(digits);
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const sumBy = <Item>(items: readonly Item[], valueOf: (item: Item) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);
