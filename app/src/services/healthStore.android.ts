import {
  dateField,
  dayAtOffset,
  DEVICE_METRICS,
  type DeviceMetric,
  instantField,
  readEach,
} from '@coachfit/core';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { z } from 'zod';
import { type HealthStore, HealthStoreClosed, localMidnight } from './healthStoreKit';

const RECORD_TYPES = {
  weight_kg: 'Weight',
  body_fat_pct: 'BodyFat',
  resting_hr: 'RestingHeartRate',
  steps: 'Steps',
} as const;

const VALUES = {
  weight_kg: z
    .object({ weight: z.object({ inKilograms: z.number() }) })
    .transform(({ weight }) => ({ value: weight.inKilograms })),
  body_fat_pct: z
    .object({ percentage: z.number() })
    .transform(({ percentage }) => ({ value: percentage })),
  resting_hr: z
    .object({ beatsPerMinute: z.number() })
    .transform(({ beatsPerMinute }) => ({ value: beatsPerMinute })),
};

const recordStamp = z
  .object({
    time: instantField,
    zoneOffset: z.object({ totalSeconds: z.int() }).nullish(),
    metadata: z.object({ id: z.string() }),
  })
  .transform(({ time, zoneOffset, metadata }) => ({
    id: metadata.id,
    takenAt: time,
    date: zoneOffset ? dayAtOffset(time, zoneOffset.totalSeconds) : undefined,
  }));

const dayOfSteps = z
  .object({
    // On the phone's clock, with no zone.
    startTime: z
      .string()
      .transform(time => time.slice(0, 10))
      .pipe(dateField),
    result: z.object({ COUNT_TOTAL: z.number() }),
  })
  .transform(({ startTime, result }) => ({ date: startTime, value: result.COUNT_TOTAL }));

const permissionError = z.object({ code: z.literal('PERMISSION_ERROR') });

const isReady = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

async function readMetric(metric: DeviceMetric, fromDay: string) {
  const timeRangeFilter = {
    operator: 'between',
    startTime: localMidnight(fromDay),
    endTime: new Date().toISOString(),
  } as const;

  if (metric === 'steps') {
    // Raw records count a walk once for each app that saw it; the aggregate does not.
    const timeRangeSlicer = { period: 'DAYS', length: 1 } as const;
    const request = { recordType: 'Steps', timeRangeFilter, timeRangeSlicer } as const;
    return readEach(dayOfSteps, await aggregateGroupByPeriod(request));
  }
  const records: unknown[] = [];
  let pageToken: string | undefined;
  do {
    const options = { timeRangeFilter, ...(pageToken && { pageToken }) };
    const page = await readRecords(RECORD_TYPES[metric], options);
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return readEach(recordStamp.and(VALUES[metric]), records);
}

export const healthStore: HealthStore = {
  kind: 'android',
  // Health Connect shows 30 days from before access was given.
  backfillDays: 29,

  async requestAccess() {
    if (!(await isReady())) return false;
    const recordTypes = [...Object.values(RECORD_TYPES), 'BackgroundAccessPermission'] as const;
    await requestPermission(recordTypes.map(recordType => ({ accessType: 'read', recordType })));
    return true;
  },

  async permittedMetrics() {
    const granted = (await isReady()) ? await getGrantedPermissions() : [];
    return DEVICE_METRICS.filter(metric =>
      granted.some(each => each.accessType === 'read' && each.recordType === RECORD_TYPES[metric]),
    );
  },

  async read(metric, fromDay) {
    try {
      const { readable, isWhole } = await readMetric(metric, fromDay);
      return { samples: readable, isWhole };
    } catch (error) {
      throw permissionError.safeParse(error).success ? new HealthStoreClosed() : error;
    }
  },

  openSettings: async () => openHealthConnectSettings(),
};
