import { format, parseISO } from 'date-fns';
import { NativeModules } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

// Each stands in for a library's native side, in the units and shapes that its source gives.
// A sample is `{id, type, value, at}`: kilograms, percent, beats or steps, at a Date.

const POUNDS_PER_KG = 2.20462262;

function createPhone() {
  return { samples: [], isAvailable: true, isAllowed: true, isLocked: false, beforeRead() {} };
}
const samplesOf = (phone, type, from) =>
  phone.samples.filter(sample => sample.type === type && sample.at >= parseISO(from));

export function fakeAppleHealth() {
  const phone = createPhone();
  const query = (type, shape) => async (options, callback) => {
    await phone.beforeRead();
    if (phone.isLocked) return callback({ code: 'ECOM.APPLE.HEALTHKIT6' });
    const found = phone.isAllowed ? samplesOf(phone, type, options.startDate) : [];
    const startOf = ({ at }) => format(at, "yyyy-MM-dd'T'HH:mm:ss.SSSxx");
    callback(
      null,
      found.map(sample => ({ startDate: startOf(sample), ...shape(sample, options) })),
    );
  };
  NativeModules.AppleHealthKit = {
    isAvailable: callback => callback(null, phone.isAvailable),
    initHealthKit: (_options, callback) => callback(null, true),
    getWeightSamples: query('Weight', ({ id, value }, { unit }) => ({
      id,
      value: unit === 'kg' ? value : value * POUNDS_PER_KG,
    })),
    getBodyFatPercentageSamples: query('BodyFat', ({ id, value }) => ({ id, value: value / 100 })),
    getRestingHeartRateSamples: query('RestingHeartRate', ({ id, value }) => ({ id, value })),
    getDailyStepCountSamples: query('Steps', ({ value }) => ({
      value,
      metadata: ['iPhone', 'Watch'].map(sourceName => ({ sourceName, quantity: value })),
    })),
  };
  return phone;
}

export function fakeHealthConnect() {
  const phone = createPhone();
  const PAGE_SIZE = 40;
  let asked = [];
  async function find(type, { startTime }) {
    await phone.beforeRead();
    if (phone.isLocked || !phone.isAllowed) {
      throw Object.assign(new Error('SecurityException'), { code: 'PERMISSION_ERROR' });
    }
    return samplesOf(phone, type, startTime);
  }
  const granted = async () => (phone.isAllowed ? asked : []);

  healthConnect.getSdkStatus.mockImplementation(async () => (phone.isAvailable ? 3 : 1));
  healthConnect.getGrantedPermissions.mockImplementation(granted);
  healthConnect.requestPermission.mockImplementation(permissions => {
    asked = permissions;
    return granted();
  });
  healthConnect.readRecords.mockImplementation(async (type, { timeRangeFilter, pageToken = 0 }) => {
    const found = await find(type, timeRangeFilter);
    const end = Number(pageToken) + PAGE_SIZE;
    const records = found.slice(Number(pageToken), end).map(({ id, value, at }) => ({
      metadata: { id },
      time: at.toISOString(),
      zoneOffset: { totalSeconds: -at.getTimezoneOffset() * 60 },
      ...{
        Weight: { weight: { inKilograms: value, inPounds: value * POUNDS_PER_KG } },
        BodyFat: { percentage: value },
        RestingHeartRate: { beatsPerMinute: value },
      }[type],
    }));
    return { records, pageToken: end < found.length ? String(end) : '' };
  });
  healthConnect.aggregateGroupByPeriod.mockImplementation(async ({ timeRangeFilter }) => {
    const midnightOf = at => format(at, "yyyy-MM-dd'T00:00'");
    const totals = { [midnightOf(parseISO(timeRangeFilter.startTime))]: 0 };
    for (const { at, value } of await find('Steps', timeRangeFilter)) {
      totals[midnightOf(at)] = (totals[midnightOf(at)] ?? 0) + value;
    }
    return Object.entries(totals).map(([startTime, COUNT_TOTAL]) => ({
      startTime,
      result: { COUNT_TOTAL },
    }));
  });
  return phone;
}
