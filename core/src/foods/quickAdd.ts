import { parseNumber } from '../common';

const ENERGY_UNIT = /(kcals?|cals?|calories?)\.?$/i;

/** The kcal in `350` or `350 kcal`, whether or not an entry may hold that many; otherwise null. */
export const readQuickAdd = (typed: string): number | null =>
  parseNumber(typed.trim().replace(ENERGY_UNIT, ''));
