import { dayAt, type MeasurementSource } from '@coachfit/core';
import type { RecordRules } from '../sync/rules';

const isFromPhone = (source: MeasurementSource) => source === 'manual' || source === 'health_store';

export const bodyRules: RecordRules = {
  measurement: {
    admit(changes) {
      for (const { data, stored, refuse } of changes) {
        // A patient may delete any reading, a provider's too.
        if (!data) continue;
        if (!isFromPhone(data.source)) refuse('Readings from that service arrive by themselves.');
        else if (stored && !isFromPhone(stored.source)) {
          refuse('A reading from a linked service cannot be changed. Add your own instead.');
        }
        data.recordedBy = stored?.recordedBy ?? null;
      }
    },
    prepare(changes, { patient }) {
      for (const { data } of changes) if (data) data.date ??= dayAt(data.takenAt, patient.timeZone);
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
