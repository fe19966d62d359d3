import { compareText, DAY_MS } from '@coachfit/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { selectRefusedEdits, selectUnsentCount } from '../../app/src/store/records/selectors';
import { startProgram } from '../../server/src/test-utils';
import { startPhone } from './startPhone';

let program;
beforeAll(async () => {
  program = await startProgram({ now: '2027-01-06T12:00:00Z' });
});
afterAll(() => program.stop());

const who = fc.constantFrom(0, 1);
const id = fc.constantFrom('a', 'b', 'c', 'd');
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('save'),
      who,
      id,
      // Far apart, so that edits move records between recent and unloaded months.
      date: fc.constantFrom('2027-01-06', '2026-12-31', '2024-02-29'),
      kcal: fc.nat(5000),
    }),
  },
  fc.record({ do: fc.constant('delete'), who, id }),
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('sync'),
      who,
      signal: fc.constantFrom('good', 'good', 'none', 'repliesLost', 'delayed'),
    }),
  },
  fc.record({ do: fc.constantFrom('deliverDelayed', 'restart'), who }),
  fc.record({ do: fc.constant('wait'), ms: fc.constantFrom(1, 5000) }),
);
const clockError = fc.constantFrom(0, 0, 1, -90_000, 400 * DAY_MS, -400 * DAY_MS);

test('two devices converge on the latest edit of each record, whatever the network does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(clockError, clockError),
      fc.array(step, { minLength: 10, maxLength: 40 }),
      async (clockErrors, steps) => {
        const patient = await program.addPatient();
        const phones = [];
        for (const clockErrorMs of clockErrors) {
          phones.push(await startPhone(program, patient, { clockErrorMs }));
        }
        const edits = [];

        async function edit(phone, recordId, data) {
          const { account, device } = phone.store.runtime;
          await account.ownReplica.loadHistory();
          const stampNow = () => account.ownReplica.records.find('foodEntry', recordId)?.changedAt;
          const replaced = stampNow() ?? '';
          await phone.save({ type: 'foodEntry', id: recordId, data });
          expect(stampNow() > replaced).toBe(true);
          edits.push({ id: recordId, data, order: `${stampNow()} ${device.id}` });
        }

        for (const next of steps) {
          const phone = phones[next.who];
          const { date, kcal } = next;
          const entry = { date, kcal, meal: 'lunch', name: 'Soup', amount: 1, unit: 'serving' };
          if (next.do === 'save') await edit(phone, next.id, entry);
          else if (next.do === 'delete') await edit(phone, next.id, null);
          else if (next.do === 'wait') program.clock.advance(next.ms);
          else if (next.do === 'sync') await Object.assign(phone, { signal: next.signal }).sync();
          else await phone[next.do]();
        }

        for (const phone of [...phones, ...phones]) {
          phone.signal = 'good';
          expect(await phone.sync()).toBe(true);
          await phone.deliverDelayed();
        }
        await phones[0].sync();

        const latest = new Map(
          edits.sort((a, b) => compareText(a.order, b.order)).map(each => [each.id, each.data]),
        );
        const expected = [...latest]
          .flatMap(([recordId, data]) => (data ? [{ id: recordId, ...data }] : []))
          .sort((a, b) => compareText(a.id, b.id));
        const stored = await patient.records('foodEntry');
        expect(stored.sort((a, b) => compareText(a.id, b.id))).toMatchObject(expected);
        for (const phone of phones) {
          expect(phone.records('foodEntry')).toEqual(stored);
          expect(phone.select(selectUnsentCount)).toBe(0);
          expect(phone.select(selectRefusedEdits)).toEqual([]);
          expect(phone.unexpectedErrors).toEqual([]);
        }
      },
    ),
    { seed: 2027, numRuns: 60 },
  ));
