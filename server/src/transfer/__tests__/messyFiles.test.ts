import { dayFromNumber } from '@coachfit/core';
import { format } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { csv, strongFile } from './files';
import { questionsFor, read, readingsIn, setsIn } from './read';

const HEADER = 'Date,Weight (kg)';

it('reads the same readings however the file was saved', async () => {
  const reading = fc.tuple(
    fc.integer({ min: 15_000, max: 20_000 }),
    fc.integer({ min: 200, max: 4000 }),
  );
  const style = fc.record({
    separator: fc.constantFrom(',', ';', '\t'),
    decimalMark: fc.constantFrom('.', ','),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    opening: fc.constantFrom('', '\ufeff', 'Weigh-ins, by me\n\n', 'Exported;2024-01-01\n'),
    header: fc.constantFrom('Weight (kg)', 'WEIGHT_KG', ' weight in kg '),
    dates: fc.constantFrom(
      'yyyy-MM-dd',
      'dd.MM.yyyy',
      'd/M/yy',
      'MMM d, yyyy',
      'EEEE, do MMMM yyyy',
      'd-MMM-yy',
      'yyyy/M/d',
    ),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(reading, { minLength: 1 }), style, async (readings, saved) => {
      const rows = readings.map(([day, tenths]) => [
        format(new Date(`${dayFromNumber(day)}T12:00`), saved.dates),
        String(tenths / 10).replace('.', saved.decimalMark),
      ]);
      const lines = [['Date', saved.header], ...rows].map(cells =>
        cells.map(cell => `"${cell}"`).join(saved.separator),
      );
      expect(
        await readingsIn(saved.opening + lines.join(saved.lineEnd), { dateOrder: 'dmy' }),
      ).toEqual(readings.map(([day, tenths]) => [dayFromNumber(day), 'weight_kg', tenths / 10]));
    }),
    { seed: 9, numRuns: 150 },
  );
});

it('asks for the date order only when no date in the file shows it', async () => {
  const open = csv(HEADER, '01/02/2024,80', '03/03/2024,81');
  expect(await questionsFor(open)).toMatchObject({
    needs: ['dateOrder'],
    examples: { dateOrder: '01/02/2024' },
  });
  expect((await readingsIn(open, { dateOrder: 'mdy' }))[0][0]).toBe('2024-01-02');
  expect((await readingsIn(`${open}13/03/2024,82`))[0][0]).toBe('2024-02-01');
  expect((await questionsFor(`${open}13/03/2024,82\n03/14/2024,82`)).needs).toEqual(['dateOrder']);
});

it.each([
  ['2024-07-01 23:30', '2024-07-01', '2024-07-02T03:30:00.000Z'],
  ['2024-07-01 12:05 am', '2024-07-01', '2024-07-01T04:05:00.000Z'],
  ['2024-07-02T01:00:00Z', '2024-07-01', '2024-07-02T01:00:00.000Z'],
  ['2024-07-02T01:00:00+09:00', '2024-07-02', '2024-07-01T16:00:00.000Z'],
  ['45474.75', '2024-07-01', '2024-07-01T22:00:00.000Z'],
])('places %s on the patient’s day', async (date, day, instant) => {
  expect((await read(csv(HEADER, `${date},80`))).readings[0].moment).toMatchObject({
    day,
    instant,
  });
});

it('reads 1.800 by the file’s other numbers, and skips it where they do not tell', async () => {
  const header = 'Date;Exercise;Weight (kg);Reps;Seconds';
  const plank = '2024-01-15;Plank;;;1.800';
  expect((await setsIn(csv(header, plank, '2024-01-15;Squat;62,5;5;')))[0][5]).toBe(1800);
  expect((await read(csv(header, plank))).skipped[0].reason).toContain('could mean 1.8 or 1800');
});

it('skips each bad row with its number and reason, and keeps the rest', async () => {
  const { readings, skipped } = await read(
    csv(
      `${HEADER},Body fat`,
      '2024-01-01,500,20',
      '',
      '2024-02-30,80,',
      '2024-01-03,about 80,',
      '2024-01-04,80,5,',
      '2031-01-01,80,',
      '2024-01-06,81,',
      '2024-01-07,"82,',
      '2024-01-08,83,',
    ),
  );
  expect(readings.map(({ value }) => value)).toEqual([20, 81]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '2 “500” is out of range. Enter a weight between 20 and 400 kg.',
    '4 “2024-02-30” is not a date we can read.',
    '5 “about 80” is not a number we can read.',
    '6 This row has more cells than there are columns. A value may hold a comma.',
    '7 “2031-01-01” is in the future.',
    '9 A quotation mark is not closed, so 2 lines could not be read.',
  ]);
});

it.each([
  ['a header about sets', csv('date,excercise_name,set_num,weight,rep', '2024-01-15,Row,1,60,5')],
  ['many rows to a date', csv('Date,Übung,Weight (kg)', ...Array(4).fill('2024-01-15,Rudern,60'))],
])('asks about the columns, and takes no load for a body weight, given %s', async (_, file) => {
  expect((await questionsFor(file, { weightUnit: 'kg' })).needs).toEqual(['columns']);
});

it.each([
  ['joined words', 'Date,WeightKg,BodyFatPct'],
  ['the whole line in quotes', '"Date,""Weight (kg)"",""Body fat (%)"""'],
])('reads a header with %s', async (_, header) => {
  expect(await readingsIn(csv(header, '2024-01-15,80,22.5'))).toEqual([
    ['2024-01-15', 'weight_kg', 80],
    ['2024-01-15', 'body_fat_pct', 22.5],
  ]);
});

it('keeps the columns of a file with no header when a separator ends each row', async () => {
  const row = '15.01.2024 07:30,80.4,22.5,55.0,38.0,90.0,100.0,ok';
  expect(await readingsIn(csv(`${row},`), { weightUnit: 'kg' })).toEqual(
    await readingsIn(csv(row), { weightUnit: 'kg' }),
  );
});

it('takes names and marks that differ only in how they were typed as one', async () => {
  const day = '2024-01-15';
  const file = strongFile([day, 'T-Bar Row', 60, 5], [day, 'ｔ–bar row.', 20, 5, 'W.']);
  expect((await setsIn(file, { weightUnit: 'kg' })).map(set => [set[1], set.at(-1)])).toEqual([
    ['T-Bar Row', null],
    ['T-Bar Row', 'warm-up'],
  ]);
});

it('skips sets with no reps, part reps, too great a load or an unknown mark', async () => {
  const day = '2024-01-15';
  const file = strongFile(
    [day, 'Squat', 120, 0],
    [day, 'Squat', 60, 5.5],
    [day, 'Squat', 1001, 5],
    [day, 'Squat', 60, 5, 'Pause'],
    [day, 'Dip (Assisted)', -20, 5],
  );
  const { skipped, workouts } = await read(file, { weightUnit: 'kg' });
  expect(skipped.map(({ row }) => row)).toEqual([2, 3, 4, 5]);
  expect(workouts[0].sets).toMatchObject([{ loadKg: 20, reps: 5 }]);
});

it.each([
  [Buffer.from(csv(HEADER, '2024-01-01,80,é'), 'latin1'), 'CSV UTF-8'],
  ['Dear diary', 'no table'],
  [csv(HEADER), 'no rows'],
])('names what is wrong with a file that cannot be read (%#)', async (file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});
