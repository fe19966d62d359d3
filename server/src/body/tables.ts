import type { MeasurementSource } from '@coachfit/core';

export interface BodyTables {
  /** Device readings that the patient deleted, which no source may bring back. */
  dismissedReadings: { patientId: string; source: MeasurementSource; externalId: string };
}
