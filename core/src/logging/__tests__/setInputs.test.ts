import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy, toStored } from '../../common';
import { loadBar } from '../plates';
import { asClockText, inputLimit, readInput, shownInput, stepInput } from '../setInputs';

const anyInput = fc.constantFrom('loadKg', 'reps', 'seconds', 'distanceM');
const anySystem = fc.constantFrom('metric', 'imperial');

test.each([
  ['loadKg', 'metric', 100, 102.5, 97.5],
  ['loadKg', 'metric', 10, 12.5, 9],
  ['loadKg', 'metric', 2, 2.5, 1.5],
  ['loadKg', 'imperial', toStored(135, 'lb'), 140, 130],
  ['loadKg', 'imperial', 60, 135, 130],
  ['loadKg', 'imperial', toStored(15, 'lb'), 17.5, 12.5],
  ['reps', 'metric', 1, 2, 1],
  ['seconds', 'metric', 60, 75, 55],
  ['distanceM', 'metric', 300, 0.4, 0.2],
])('%s in %s steps from %d up to %d and down to %d', (input, system, stored, up, down) => {
  const step = direction => shownInput(input, stepInput(input, stored, direction, system), system);
  expect([step(1), step(-1)]).toEqual([up, down]);
});

test('steppers only ever reach values that can be saved', () => {
  const presses = fc.array(fc.constantFrom(1, -1), { maxLength: 30 });
  fc.assert(
    fc.property(anyInput, anySystem, fc.boolean(), presses, (input, system, fromTop, steps) => {
      const read = shown => readInput(input, String(shown), null, system);
      let value = fromTop ? read(inputLimit(input, system)).value : null;
      expect(value).toBeDefined();
      for (const direction of steps) {
        value = stepInput(input, value, direction, system);
        if (value !== null) expect(read(shownInput(input, value, system))).toHaveProperty('value');
      }
    }),
    { seed: 3 },
  );
});

test.each([
  ['loadKg', '65,5', 'metric', { value: 65.5 }],
  ['loadKg', '', 'metric', { value: null }],
  ['loadKg', '1001', 'metric', { problem: 'outOfRange' }],
  ['loadKg', '1001', 'imperial', { value: toStored(1001, 'lb') }],
  ['loadKg', '6o', 'metric', { problem: 'unreadable' }],
  ['reps', '0', 'metric', { problem: 'outOfRange' }],
  ['reps', '8.5', 'metric', { problem: 'outOfRange' }],
  ['distanceM', '0.4', 'metric', { value: 400 }],
  ['seconds', '1:02:03', 'metric', { value: 3723 }],
  ['seconds', '0:90', 'metric', { value: 90 }],
  ['seconds', '1.5', 'metric', { problem: 'unreadable' }],
  ['seconds', '25:00:00', 'metric', { problem: 'outOfRange' }],
])('%s typed as "%s" in %s reads as %o', (input, typed, system, reading) => {
  expect(readInput(input, typed, null, system)).toEqual(reading);
});

test('pounds typed as they were shown keep the stored kilograms', () => {
  expect(readInput('loadKg', '220.5', 100, 'imperial')).toEqual({ value: 100 });
});

test('a clock fills from the right, key by key', () => {
  let text = '';
  const shown = [...'12830'].map(key => (text = asClockText(text + key)));
  expect(shown).toEqual(['0:01', '0:12', '1:28', '12:83', '1:28:30']);
  expect(asClockText('0:0')).toBe('');
});

test('plates are given for each side, in the unit of the gym', () => {
  expect(loadBar(102.5, 'metric')).toEqual({ bar: 20, eachSide: [20, 20, 1.25], total: 102.5 });
  expect(loadBar(toStored(225, 'lb'), 'imperial').eachSide).toEqual([45, 45]);
  expect(loadBar(15, 'metric')).toBeNull();
});

test('a loaded bar is never over the load, nor a pair of small plates under it', () => {
  fc.assert(
    fc.property(fc.double({ min: 21, max: 1000, noNaN: true }), anySystem, (loadKg, system) => {
      const { bar, eachSide, total } = loadBar(loadKg, system);
      const short = shownInput('loadKg', loadKg, system) - total;
      expect(total).toBe(bar + 2 * sumBy(eachSide, plate => plate));
      expect(short).toBeGreaterThanOrEqual(0);
      expect(short).toBeLessThan(system === 'metric' ? 2.5 : 5);
    }),
    { seed: 3 },
  );
});
