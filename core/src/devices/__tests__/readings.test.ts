import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Measurement } from '../../body';
import { shiftDay } from '../../common';
import { deviceWrites, type DeviceSeries } from '../readings';

const TODAY = '2026-03-20';

function writesFor(stored: Measurement[], series: Partial<DeviceSeries>, timeZone = 'UTC') {
  const read = { metricKey: 'steps', origin: 'watch', samples: [], ...series } as DeviceSeries;
  return deviceWrites([read], { source: 'fitbit', stored, timeZone, today: TODAY });
}

function afterRead(stored: Measurement[], series: Partial<DeviceSeries>, timeZone?: string) {
  const held = new Map(stored.map(reading => [reading.id, reading]));
  for (const { id, data } of writesFor(stored, series, timeZone)) {
    if (data) held.set(id, { ...data, id } as Measurement);
    else held.delete(id);
  }
  return [...held.values()];
}

const total = (daysAgo: number, value = 5000) => ({ date: shiftDay(TODAY, -daysAgo), value });

test('the same read a second time writes nothing, whatever came before it', () => {
  const value = fc.oneof(fc.integer({ min: -10, max: 250_000 }), fc.constant(0), fc.constant(NaN));
  const samples = fc.array(fc.tuple(fc.nat(12), value).map(day => total(...day)));
  fc.assert(
    fc.property(samples, samples, (first, second) => {
      const series = { samples: second, completeFrom: shiftDay(TODAY, -8) };
      const stored = afterRead(afterRead([], { samples: first }), series);
      expect(writesFor(stored, series)).toEqual([]);
      expect(new Set(stored.map(({ date }) => date)).size).toBe(stored.length);
    }),
    { seed: 12 },
  );
});

test('a daily total keeps its date, and is timed at the end of the patient’s day', () => {
  const samples = [{ date: '2025-08-26', value: 900 }];
  expect(afterRead([], { samples }, 'America/New_York')).toMatchObject([
    { date: '2025-08-26', takenAt: '2025-08-27T03:59:59.000Z' },
  ]);
});

test('a correction keeps the note, and the day on which the reading was made', () => {
  const weighIn = (value: number) => ({
    metricKey: 'weight_kg' as const,
    samples: [{ id: '1', takenAt: '2026-03-19T02:00:00.000Z', value }],
  });
  const stored = afterRead([], weighIn(80), 'America/New_York').map(r => ({ ...r, note: 'Late' }));
  expect(afterRead(stored, weighIn(81), 'Asia/Tokyo')).toMatchObject([
    { value: 81, date: '2026-03-18', note: 'Late' },
  ]);
});

test('only a complete read of the same account deletes, and never an open day or its first', () => {
  const stored = afterRead([], { samples: [0, 1, 2, 7, 8, 9].map(days => total(days, days + 1)) });
  const completeFrom = shiftDay(TODAY, -8);
  expect(writesFor(stored, {})).toEqual([]);
  expect(writesFor(stored, { completeFrom, origin: 'another' })).toEqual([]);
  expect(afterRead(stored, { completeFrom }).map(({ value }) => value - 1)).toEqual([0, 1, 8, 9]);
});
