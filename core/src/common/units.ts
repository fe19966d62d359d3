import { z } from 'zod';
import { roundTo } from './numbers';

export const unitSystemField = z.enum(['metric', 'imperial'], 'Choose metric or imperial.');
export type UnitSystem = z.infer<typeof unitSystemField>;

/** How many stored units (kg, cm, m) make one of each unit that people read. */
export const UNIT_SIZES = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54, km: 1000, mi: 1609.344 };
export type Unit = keyof typeof UNIT_SIZES;

const SHOWN_UNITS = {
  mass: { metric: 'kg', imperial: 'lb' },
  length: { metric: 'cm', imperial: 'in' },
  distance: { metric: 'km', imperial: 'mi' },
} as const;
export type Quantity = keyof typeof SHOWN_UNITS;

// Kilograms keep two decimals because plates come in 1.25s.
const SHOWN_DECIMALS: Record<Unit, number> = { kg: 2, lb: 1, cm: 1, in: 1, km: 2, mi: 2 };

export const unitOf = (quantity: Quantity, system: UnitSystem): Unit =>
  SHOWN_UNITS[quantity][system];

export const toStored = (shown: number, unit: Unit): number => shown * UNIT_SIZES[unit];

/** A stored value in `unit`, rounded for display. */
export const toShown = (stored: number, unit: Unit): number =>
  roundTo(stored / UNIT_SIZES[unit], SHOWN_DECIMALS[unit]);

/** As `toStored`, but a prefilled value that was left as shown keeps its unrounded original. */
export const toStoredKeeping = (shown: number, unit: Unit, original: number | null): number =>
  original !== null && toShown(original, unit) === shown ? original : toStored(shown, unit);

export function toFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const inches = Math.round(heightCm / UNIT_SIZES.in);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

export const fromFeetAndInches = (feet: number, inches: number): number =>
  toStored(feet * 12 + inches, 'in');
