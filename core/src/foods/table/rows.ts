import { HUNDRED_GRAMS, type Food, type HouseholdPortion } from '../food';
import { FOOD_ROWS, PORTION_LABELS } from './foods.generated';
import { firstAtOrAfter } from './packing';

function readPortion(packed: string): HouseholdPortion {
  const colon = packed.indexOf(':');
  return { label: PORTION_LABELS[+packed.slice(0, colon)] ?? '', grams: +packed.slice(colon + 1) };
}

export function foodInRow(row: number): Food {
  const [id = '', name = '', tableName, kcal, proteinG, carbsG, fatG, usual = '', ...packed] = (
    FOOD_ROWS[row] ?? ''
  ).split('|');
  const portions = packed.map(readPortion);
  const usualUnit = usual.endsWith('g') ? 'g' : (portions[0]?.label ?? 'g');
  return {
    id,
    name,
    tableName: tableName || name,
    per: HUNDRED_GRAMS,
    kcal: Number(kcal),
    proteinG: Number(proteinG),
    carbsG: Number(carbsG),
    fatG: Number(fatG),
    portions,
    usual: { amount: parseFloat(usual), unit: usualUnit },
  };
}

export function rowOfFood(id: string | null): number | null {
  const start = `${id}|`;
  const row = firstAtOrAfter(FOOD_ROWS, start);
  return FOOD_ROWS[row]?.startsWith(start) ? row : null;
}

/** The table's food with this id, as stored in an entry's `foodId`. */
export function tableFood(id: string): Food | null {
  const row = rowOfFood(id);
  return row === null ? null : foodInRow(row);
}
