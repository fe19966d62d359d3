import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dayAt, instantAt } from '..';

const ZONES = [
  'UTC',
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

it('reads and writes local times as @date-fns/tz does', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (ms, zone) => {
      const local = at => new TZDate(new Date(at), zone).toISOString().slice(0, 19);
      const [day, time] = local(ms).split('T');
      expect(dayAt(ms, zone)).toBe(day);
      expect(local(instantAt(day, time, zone))).toBe(local(ms));
    }),
    { seed: 6, numRuns: 500 },
  );
});

it.each([
  ['skipped', '2026-03-08', '02:30', 'America/New_York', '2026-03-08T07:30'],
  ['just after a skip', '2026-03-08', '03:00', 'America/New_York', '2026-03-08T07:00'],
  ['repeated', '2026-11-01', '01:30', 'America/New_York', '2026-11-01T05:30'],
  ['just after a repeat', '2026-10-25', '03:00', 'Europe/Berlin', '2026-10-25T02:00'],
  ['a skipped midnight', '2026-09-06', '00:00', 'America/Santiago', '2026-09-06T04:00'],
])('places a time that is %s', (_, day, time, zone, instant) => {
  expect(instantAt(day, time, zone)).toBe(`${instant}:00.000Z`);
  expect(dayAt(`${instant}Z`, zone)).toBe(day);
});
