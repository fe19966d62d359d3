import {
  type Quantity,
  roundTo,
  toFeetAndInches,
  toShown,
  unitOf,
  type UnitSystem,
} from '@coachfit/core';
import { i18n } from '../locales';

const MINUS = '−';

// Building a formatter costs far more than using one, most of all on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** `1,234.5`, with at most `decimals` decimals and at least `leastDecimals`. */
export function formatNumber(value: number, decimals = 0, leastDecimals = 0): string {
  const key = `${i18n.language} ${decimals} ${leastDecimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: leastDecimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter.format(roundTo(value, decimals)).replace('-', MINUS);
}

/** `+2.5`, `−0.4`, or `0` when the change rounds to nothing. */
export const formatSigned = (value: number, decimals = 0): string =>
  (roundTo(value, decimals) > 0 ? '+' : '') + formatNumber(value, decimals);

/** A number as the starting text of a field: no grouping, and empty for no value. */
export const toInputText = (value: number | null | undefined, decimals = 2): string =>
  value === null || value === undefined ? '' : String(roundTo(value, decimals));

export const unitLabel = (quantity: Quantity, system: UnitSystem): string =>
  i18n.t(`common.units.${unitOf(quantity, system)}`);

export const withUnit = (value: string, unit: string): string =>
  i18n.t('common.amount', { value, unit });

interface QuantityOptions {
  /** Fewer decimals than the unit usually shows. */
  decimals?: number;
  /** A change, written with its sign. */
  signed?: boolean;
}

/** A stored (metric) value as the reader's number and unit, for drawing the two apart. */
export function quantityParts(
  stored: number,
  quantity: Quantity,
  system: UnitSystem,
  { decimals = 2, signed = false }: QuantityOptions = {},
): { value: string; unit: string } {
  const shown = toShown(stored, unitOf(quantity, system));
  const format = signed ? formatSigned : formatNumber;
  return { value: format(shown, decimals), unit: unitLabel(quantity, system) };
}

/** `102.5 kg` or `226 lb`. */
export function formatQuantity(...args: Parameters<typeof quantityParts>): string {
  const { value, unit } = quantityParts(...args);
  return withUnit(value, unit);
}

export const formatHeight = (heightCm: number, system: UnitSystem): string =>
  system === 'metric'
    ? formatQuantity(heightCm, 'length', system)
    : i18n.t('common.feetAndInches', toFeetAndInches(heightCm));
