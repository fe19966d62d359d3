import {
  DEVICE_METRICS,
  type DeviceMetric,
  groupBy,
  readEach,
  roundTo,
  sumBy,
} from '@coachfit/core';
import { Linking, NativeModules } from 'react-native';
import { z } from 'zod';
import { type HealthStore, HealthStoreClosed, localMidnight } from './healthStoreKit';

const QUERIES = {
  // The library's default is pounds.
  weight_kg: { permission: 'Weight', method: 'getWeightSamples', unit: 'kg' },
  body_fat_pct: { permission: 'BodyFatPercentage', method: 'getBodyFatPercentageSamples' },
  resting_hr: { permission: 'RestingHeartRate', method: 'getRestingHeartRateSamples', unit: 'bpm' },
  steps: { permission: 'StepCount', method: 'getDailyStepCountSamples', unit: 'count' },
} as const;

/** HealthKit's error 6, in either of the library's two spellings. */
const PHONE_LOCKED = /healthkit( Code=)?6\b/i;

/** The package's own entry point loses every method under the New Architecture. */
const callHealthKit = <Result>(method: string, ...inputs: object[]) =>
  new Promise<Result>((resolve, reject) => {
    NativeModules.AppleHealthKit[method](...inputs, (error: unknown, result: Result) => {
      if (!error) return resolve(result);
      const isLocked = PHONE_LOCKED.test(JSON.stringify(error));
      reject(isLocked ? new HealthStoreClosed() : new Error(`${method} failed`, { cause: error }));
    });
  });

/** Times come on the phone's clock, with no colon in the offset: `…T07:30:00.000+0100`. */
const withColon = (time: string) => time.replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
const quantity = z.object({
  value: z.number(),
  startDate: z
    .string()
    .transform(withColon)
    .pipe(z.iso.datetime({ offset: true })),
});
const identifiedQuantity = quantity.extend({ id: z.string() });

function readSamples(metric: DeviceMetric, results: unknown[]) {
  const { readable, isWhole } = readEach(identifiedQuantity, results);
  const samples = readable.map(({ id, value, startDate }) => ({
    id,
    takenAt: new Date(startDate).toISOString(),
    date: startDate.slice(0, 10),
    // Body fat comes as a fraction.
    value: metric === 'body_fat_pct' ? roundTo(value * 100, 6) : value,
  }));
  return { samples, isWhole };
}

/** Steps come by the hour, with the overlap of phone and watch already taken out of `value`. */
function readStepTotals(results: unknown[]) {
  const { readable, isWhole } = readEach(quantity, results);
  const days = groupBy(readable, hour => hour.startDate.slice(0, 10));
  const samples = [...days].map(([date, hours]) => ({
    date,
    value: Math.round(sumBy(hours, hour => hour.value)),
  }));
  return { samples, isWhole };
}

export const healthStore: HealthStore = {
  kind: 'apple',
  backfillDays: 365,

  async requestAccess() {
    if (!(await callHealthKit<boolean>('isAvailable'))) return false;
    const read = Object.values(QUERIES).map(({ permission }) => permission);
    await callHealthKit('initHealthKit', { permissions: { read, write: [] } });
    return true;
  },

  // iOS hides a refusal: what may not be read looks empty.
  permittedMetrics: async () => DEVICE_METRICS,

  async read(metric, fromDay) {
    const query: { method: string; unit?: string } = QUERIES[metric];
    const options = { startDate: localMidnight(fromDay), ...(query.unit && { unit: query.unit }) };
    const results = await callHealthKit<unknown[]>(query.method, options);
    const { samples, isWhole } =
      metric === 'steps' ? readStepTotals(results) : readSamples(metric, results);
    return { samples, isWhole: isWhole && samples.length > 0 };
  },

  async openSettings() {
    await Linking.openURL('x-apple-health://');
  },
};
