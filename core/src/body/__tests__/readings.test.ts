import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayAt, firstProblem, parseNumber } from '../../common';
import {
  dayValues,
  editableReading,
  manualReadingTime,
  measurementSchema,
  METRIC_KEYS,
  METRICS,
  rangeProblem,
  readingDays,
  shownRange,
  storedReading,
  typedReadingProblem,
} from '..';

const SEEDED = { seed: 5, numRuns: 150 };
const SYSTEMS = ['metric', 'imperial'];
const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/New_York',
  'Australia/Lord_Howe',
];

const reading = (source, time, value, date = '2026-03-08') => ({
  id: `${source}-${time}`,
  date,
  takenAt: `${date}T${time}:00.000Z`,
  source,
  value,
});

describe('the conflict rule', () => {
  it('takes a manual 80.0 over a later 80.2 from the health store', () => {
    const [day] = readingDays(
      [reading('health_store', '20:00', 80.2), reading('manual', '07:00', 80)],
      'UTC',
    );
    expect(day).toMatchObject({
      counted: { value: 80 },
      others: [{ value: 80.2 }],
      reason: 'manual',
    });
  });

  it.each(['withings', 'manual'])('takes the latest of two readings from %s', source => {
    const [day] = readingDays([reading(source, '09:00', 79), reading(source, '07:00', 81)], 'UTC');
    expect(day).toMatchObject({ counted: { value: 79 }, reason: 'latest' });
  });

  it('takes the larger of two daily totals and never adds them', () => {
    const totals = [reading('health_store', '23:59', 8003), reading('fitbit', '23:59', 9120)];
    expect(readingDays(totals, 'UTC')[0].reason).toBe('larger');
    expect(dayValues(totals, 'UTC')).toEqual([
      { date: '2026-03-08', value: 9120, source: 'fitbit' },
    ]);
  });

  it('gives the same days, oldest first, in whatever order readings arrive', () => {
    const anyReading = fc
      .tuple(
        fc.constantFrom('manual', 'health_store', 'fitbit', 'withings'),
        fc.constantFrom('07:00', '23:59'),
        fc.constantFrom(80, 80.2),
        fc.constantFrom('2026-03-07', '2026-03-08'),
      )
      .map(parts => reading(...parts));
    const twoOrders = fc
      .array(anyReading, { maxLength: 12 })
      .map(all => all.map((each, index) => ({ ...each, id: `r${index}` })))
      .chain(all =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      );
    fc.assert(
      fc.property(twoOrders, ([first, second]) => {
        const days = readingDays(first, 'UTC');
        expect(readingDays(second, 'UTC')).toEqual(days);
        expect(days.map(day => day.date)).toEqual(
          [...new Set(first.map(each => each.date))].sort(),
        );
      }),
      SEEDED,
    );
  });
});

describe('days', () => {
  it('keeps 26 August on 26 August in New York', () => {
    const takenAt = manualReadingTime(
      '2026-08-26',
      [],
      Date.parse('2026-09-01'),
      'America/New_York',
    );
    expect(dayAt(takenAt, 'America/New_York')).toBe('2026-08-26');
  });

  it('uses the time zone only for a reading that has no day', () => {
    const undated = { ...reading('withings', '02:00', 80, '2026-08-26'), date: null };
    expect(dayValues([undated], 'America/New_York')[0].date).toBe('2026-08-25');
  });

  it('never moves a reading with travel or daylight saving', () => {
    const clockChanges = ['2026-03-08T07:00Z', '2026-11-01T06:00Z', '2026-04-04T15:00Z'];
    const zone = fc.constantFrom(...ZONES);
    const minutes = fc.integer({ min: -1500, max: 1500 });
    fc.assert(
      fc.property(
        fc.constantFrom(...clockChanges),
        minutes,
        zone,
        zone,
        (change, offset, home, away) => {
          const now = Date.parse(change) + offset * 60_000;
          const date = dayAt(now, home);
          const made = {
            ...reading('manual', '00:00', 80, date),
            takenAt: manualReadingTime(date, [], now, home),
          };
          expect(dayValues([made], away)[0].date).toBe(date);
        },
      ),
      SEEDED,
    );
  });

  it('lets a back-dated reading count over one typed that evening', () => {
    const evening = reading('manual', '21:00', 88);
    const takenAt = manualReadingTime(evening.date, [evening], Date.parse('2026-03-10'), 'UTC');
    const correction = { ...evening, id: 'later', takenAt, value: 80 };
    expect(dayValues([evening, correction], 'UTC')[0].value).toBe(80);
  });
});

describe('ranges and units', () => {
  it('refuses 500 kg, in the unit of whoever typed it', () => {
    const parsed = measurementSchema.safeParse({
      takenAt: '2026-03-08T07:00:00Z',
      metricKey: 'weight_kg',
      value: 500,
    });
    expect(firstProblem(parsed.error)).toBe('Enter a weight between 20 and 400 kg.');
    expect(rangeProblem('weight_kg', 500, 'imperial')).toBe(
      'Enter a weight between 44.1 and 881.8 lb.',
    );
    expect(rangeProblem('waist_cm', 5, 'imperial')).toBe('Enter a length between 4 and 98.4 in.');
    expect(rangeProblem('steps', -1, 'metric')).toBe('Enter between 0 and 200,000 steps.');
  });

  it.each(METRIC_KEYS)('accepts the limits it shows for %s, and nothing past them', key => {
    for (const system of SYSTEMS) {
      const { min, max } = shownRange(key, system);
      const accepts = typed =>
        rangeProblem(key, storedReading(key, typed, system), system) === null;
      expect([min - 0.1, min, max, max + 0.1].map(accepts)).toEqual([false, true, true, false]);
    }
  });

  it('never alters a stored value that is opened and saved in either unit system', () => {
    const share = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        fc.constantFrom(...METRIC_KEYS),
        share,
        fc.constantFrom(...SYSTEMS),
        (key, part, system) => {
          const stored = METRICS[key].min + part * (METRICS[key].max - METRICS[key].min);
          expect(storedReading(key, editableReading(key, stored, system), system, stored)).toBe(
            stored,
          );
        },
      ),
      SEEDED,
    );
  });

  it('shows typed pounds as they were typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 441, max: 8818 }), tenths => {
        const stored = storedReading('weight_kg', tenths / 10, 'imperial');
        expect(editableReading('weight_kg', stored, 'imperial')).toBe(tenths / 10);
      }),
      SEEDED,
    );
  });

  it('reads 65,5 as 65.5 and questions 8.500 steps', () => {
    expect(storedReading('weight_kg', parseNumber('65,5'), 'metric')).toBe(65.5);
    expect(typedReadingProblem('steps', parseNumber('8.500'), 'metric')).toMatch(/whole steps/);
    expect(typedReadingProblem('steps', parseNumber('8,500'), 'metric')).toBeNull();
  });
});
