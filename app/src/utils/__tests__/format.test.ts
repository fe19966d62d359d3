import { parseNumber, roundTo } from '@coachfit/core';
import fc from 'fast-check';
import * as format from '../format';

const TODAY = '2026-03-02';
const plainSpaces = text => text.replace(/\s/g, ' ');

test('numbers are grouped, signed after rounding, and never minus zero', () => {
  expect(format.formatNumber(1234.56, 1)).toBe('1,234.6');
  expect([2.5, -0.4, -0.04, 0.04].map(value => format.formatSigned(value, 1))).toEqual([
    '+2.5',
    '−0.4',
    '0',
    '0',
  ]);
});

test("a field's starting text reads back as the same number", () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1e6, noNaN: true }), value => {
      expect(parseNumber(format.toInputText(value))).toBe(roundTo(value, 2));
    }),
    { seed: 1 },
  );
  expect([null, 0].map(value => format.toInputText(value))).toEqual(['', '0']);
});

test("stored quantities are shown in the reader's units", () => {
  expect(format.formatQuantity(101.25, 'mass', 'metric')).toBe('101.25 kg');
  expect(format.formatQuantity(100, 'mass', 'imperial', { signed: true })).toBe('+220.5 lb');
  expect(format.formatQuantity(5000, 'distance', 'imperial')).toBe('3.11 mi');
  expect(format.formatHeight(182.6, 'imperial')).toBe('6 ft 0 in');
});

test.each([
  [40, '0:40', '40 s'],
  [59.6, '1:00', '1 min'],
  [3590, '59:50', '1 h'],
  [3723, '1:02:03', '1 h 2 min'],
])('%d seconds is %s, or %s', (seconds, clock, spoken) => {
  expect([format.formatClock(seconds), format.formatDuration(seconds)]).toEqual([clock, spoken]);
});

test.each([
  ['2026-03-03', 'Tomorrow', 'Tomorrow'],
  ['2026-03-02', 'Today', 'Today'],
  ['2026-03-01', 'Yesterday', 'Yesterday'],
  ['2026-02-27', 'Fri, Feb 27', '3 days ago'],
  ['2026-02-09', 'Mon, Feb 9', '3 weeks ago'],
  ['2025-03-01', 'Mar 1, 2025', '1 year ago'],
])('%s is %s, or %s', (day, named, ago) => {
  expect(format.formatRelativeDay(day, TODAY)).toBe(named);
  expect(format.formatDaysAgo(day, TODAY)).toBe(ago);
});

test('times follow the zone that is asked for', () => {
  const instant = '2026-07-01T22:30:00.000Z';
  expect(plainSpaces(format.formatTime(instant, 'America/New_York'))).toBe('6:30 PM');
  expect(plainSpaces(format.formatTimeOfDay('00:05'))).toBe('12:05 AM');
  expect(format.formatTimeAgo(instant, Date.parse(instant) - 5000)).toBe('Just now');
  expect(format.formatTimeAgo(instant, Date.parse('2026-07-02T01:45Z'))).toBe('3 h ago');
});
