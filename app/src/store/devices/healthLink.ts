import type { DeviceMetric } from '@coachfit/core';
import { defineKeptValue } from '../keptValues';

/** The health store belongs to one phone, so that phone keeps its link. */
export interface HealthLink {
  isLinked: boolean;
  /** What the last read found. */
  outcome: 'readings' | 'nothing' | 'notPermitted' | 'failed' | null;
  lastSyncAt: string | null;
  /** The records that the last read gave. Only these can turn out to have been deleted. */
  seenIds: Partial<Record<DeviceMetric, string[]>>;
  /** What the server was last told. */
  reportedAsLinked: boolean;
}

export const UNLINKED = { isLinked: false, outcome: null, lastSyncAt: null, seenIds: {} };

export const healthLink = defineKeptValue<HealthLink>(
  'healthLink',
  { ...UNLINKED, reportedAsLinked: false },
  { outlivesSignOut: true },
);

export const isReading = ({ isLinked, outcome }: HealthLink): boolean =>
  isLinked && outcome !== 'notPermitted';
