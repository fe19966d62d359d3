import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayAt,
  instantAt,
  instantField,
  mondayOf,
  nameField,
  parseNumber,
  shiftDay,
  toFeetAndInches,
  toShown,
  toStoredKeeping,
} from '..';

describe('typed numbers', () => {
  test.each([
    ['62.5', 62.5],
    ['65,5', 65.5],
    [' 93,5 ', 93.5],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['0,125', 0.125],
    [',5', 0.5],
    ['80.', 80],
    ['−3', -3],
    ['８０', 80],
  ])('%j is %d', (typed, value) => expect(parseNumber(typed)).toBe(value));

  test.each(['', '.', '12abc', '1,2,3', '1.2.3', '6 5', '1e3', '0x10', '--1'])(
    '%j is refused, not cut short',
    typed => expect(parseNumber(typed)).toBeNull(),
  );
});

describe('units', () => {
  test('height rounds to the nearest inch', () => {
    expect(toFeetAndInches(170)).toEqual({ feet: 5, inches: 7 });
    expect(toFeetAndInches(182.5)).toEqual({ feet: 6, inches: 0 });
  });

  test('a prefilled value left untouched keeps its stored value', () => {
    const units = fc.constantFrom('kg', 'lb', 'cm', 'in', 'km', 'mi');
    fc.assert(
      fc.property(fc.double({ min: 0, max: 1000, noNaN: true }), units, (stored, unit) => {
        expect(toStoredKeeping(toShown(stored, unit), unit, stored)).toBe(stored);
      }),
      { seed: 1 },
    );
  });
});

describe('days', () => {
  test('weeks start on Monday', () => {
    expect(['2027-01-04', '2027-01-10'].map(mondayOf)).toEqual(['2027-01-04', '2027-01-04']);
  });

  test('a local time stays on its day in every zone, across daylight saving', () => {
    const zones = fc.constantFrom('America/New_York', 'Pacific/Auckland', 'Asia/Kathmandu');
    const times = fc.constantFrom('00:00', '02:30', '23:59:59');
    fc.assert(
      fc.property(fc.nat(730), times, zones, (offset, time, zone) => {
        const day = shiftDay('2026-01-01', offset);
        expect(dayAt(instantAt(day, time, zone), zone)).toBe(day);
      }),
      { seed: 1 },
    );
  });
});

describe('fields', () => {
  test('instants are rewritten as UTC, and anything else is refused', () => {
    expect(instantField.parse('2027-01-06T09:00:00+01:00')).toBe('2027-01-06T08:00:00.000Z');
    expect(instantField.safeParse('2027-13-45T09:00:00Z').success).toBe(false);
    expect(instantField.safeParse('soon').success).toBe(false);
  });

  test('an emoji counts as one character', () => {
    expect(nameField.safeParse('🍎'.repeat(80)).success).toBe(true);
    expect(nameField.safeParse('🍎'.repeat(81)).success).toBe(false);
  });
});
