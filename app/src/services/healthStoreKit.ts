import type { DeviceMetric, DeviceSample } from '@coachfit/core';
import { parseISO } from 'date-fns/parseISO';
import { ExpectedError } from './errors';

export interface MetricRead {
  samples: DeviceSample[];
  /** Nothing was left out, so a sample that is missing has been deleted. */
  isWhole: boolean;
}

/** Apple Health or Health Connect. */
export interface HealthStore {
  kind: 'apple' | 'android';
  /** How far back the first read goes. */
  backfillDays: number;
  /** Shows the system's question. False when this phone has no working health store. */
  requestAccess(): Promise<boolean>;
  /** What may be read, as far as the system tells. */
  permittedMetrics(): Promise<readonly DeviceMetric[]>;
  /** From the start of a day on the phone's clock until now. */
  read(metric: DeviceMetric, fromDay: string): Promise<MetricRead>;
  /** Opens the place where access is changed. */
  openSettings(): Promise<void>;
}

/** The phone is locked, or the app may not read from the background. */
export class HealthStoreClosed extends ExpectedError {}

export const localMidnight = (day: string): string => parseISO(day).toISOString();
