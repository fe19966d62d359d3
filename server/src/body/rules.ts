import { dayAt } from '@coachfit/core';
import type { Incoming, RecordRules } from '../sync/rules';
import { dismissReadings, isFromPhone, mergeRepeats } from './externalIds';

/** Why a patient may not push this. They may delete any reading, a provider's too. */
function refusalOf({ data, stored }: Incoming<'measurement'>): string | null {
  if (!data) return null;
  if (!isFromPhone(data.source)) return 'Readings from that service arrive by themselves.';
  return stored && !isFromPhone(stored.source)
    ? 'A reading from a linked service cannot be changed. Add your own instead.'
    : null;
}

export const bodyRules: RecordRules = {
  measurement: {
    async admit(changes, batch) {
      const admitted = changes.filter(change => {
        const refusal = refusalOf(change);
        if (refusal) change.refuse(refusal);
        return !refusal;
      });
      for (const { data, stored } of admitted) {
        if (data) data.recordedBy = stored?.value === data.value ? stored.recordedBy : null;
      }
      await dismissReadings(admitted, batch);
    },
    async prepare(changes, batch) {
      for (const { data, stored } of changes) {
        if (!data) continue;
        const keptDate = stored?.takenAt === data.takenAt ? stored.date : null;
        data.date ??= keptDate ?? dayAt(data.takenAt, batch.patient.timeZone);
      }
      await mergeRepeats(changes, batch);
    },
  },
  goal: {
    prepare(changes, { patient }) {
      for (const { data, stored, changedAt } of changes) {
        if (data) data.startDate ??= stored?.startDate ?? dayAt(changedAt, patient.timeZone);
      }
    },
  },
};
