import { dayValues } from '@coachfit/core';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openHealthConnectSettings } from 'react-native-health-connect';
import { ExpectedError } from '../../../services/errors';
import { healthLink } from '../../../store/devices/healthLink';
import { healthStoreWatcher } from '../../../store/devices/healthStoreWatcher';
import { linkHealthStore, unlinkHealthStore } from '../../../store/devices/healthSync';
import { saveRecords } from '../../../store/records/saveRecords';
import { selectRecords } from '../../../store/records/selectors';
import { fakeAppleHealth, fakeHealthConnect } from '../../../test-utils/fakeHealthStores';
import { renderInApp } from '../../../test-utils/renderInApp';
import { createTestStore } from '../../../test-utils/testStore';
import { DevicesSection } from '../DevicesSection';

let mockPlatform;
jest.mock('../../../services/healthStore', () => ({
  get healthStore() {
    return mockPlatform === 'ios'
      ? jest.requireActual('../../../services/healthStore.ios').healthStore
      : require('../../../services/healthStore.android').healthStore;
  },
}));

const march = (day, hour = 8) => new Date(2026, 2, day, hour);
let phone;
let store;

function usePhone(platform) {
  beforeEach(() => {
    jest.useFakeTimers({ now: march(20, 18), advanceTimers: true });
    mockPlatform = platform;
    phone = platform === 'ios' ? fakeAppleHealth() : fakeHealthConnect();
  });
  afterEach(async () => {
    cleanup();
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
  });
}

function add(type, value, at = march(20)) {
  const sample = { id: `${type}-${phone.samples.length}`, type, value, at };
  phone.samples.push(sample);
  return sample;
}
const readings = metricKey =>
  selectRecords(store.getState(), 'measurement').filter(each => each.metricKey === metricKey);
const chart = metricKey => dayValues(readings(metricKey), 'UTC');
const link = () => store.dispatch(linkHealthStore());
const refresh = () => healthStoreWatcher.runInBackground(store);

describe.each(['ios', 'android'])('on %s', platform => {
  usePhone(platform);
  beforeEach(async () => {
    store = await createTestStore();
  });
  afterEach(() =>
    expect(store.errors.filter(each => !(each instanceof ExpectedError))).toEqual([]),
  );

  test('acceptance 10: a manual 80.0 wins over the health store’s 80.2', async () => {
    add('Weight', 80.2, march(20, 17));
    await link();
    expect(chart('weight_kg')).toEqual([
      { date: '2026-03-20', value: 80.2, source: 'health_store' },
    ]);

    const takenAt = march(20, 7).toISOString();
    const data = { metricKey: 'weight_kg', value: 80, date: '2026-03-20', takenAt };
    await store.dispatch(saveRecords([{ type: 'measurement', id: 'typed', data }]));
    await refresh();
    expect(readings('weight_kg')).toHaveLength(2);
    expect(chart('weight_kg')).toEqual([{ date: '2026-03-20', value: 80, source: 'manual' }]);
  });

  test('reads each metric in stored units, and steps by the phone’s day', async () => {
    add('BodyFat', 28.1);
    add('RestingHeartRate', 58);
    add('Steps', 3000, march(19, 0));
    add('Steps', 1500, march(19, 23));
    add('Steps', 700, march(20, 0));
    await link();
    expect(chart('body_fat_pct')).toMatchObject([{ value: 28.1 }]);
    expect(chart('resting_hr')).toMatchObject([{ value: 58 }]);
    expect(chart('steps')).toMatchObject([
      { date: '2026-03-19', value: 4500 },
      { date: '2026-03-20', value: 700 },
    ]);
  });

  test('keeps the good samples among a hundred', async () => {
    for (let count = 0; count < 98; count++) add('Weight', 80 + count / 100);
    add('Weight', 4.5);
    add('Weight', undefined);
    await link();
    expect(readings('weight_kg')).toHaveLength(98);
  });

  test('writes nothing again until a value changes', async () => {
    add('Weight', 80.2, march(1));
    const steps = add('Steps', 17_089);
    await link();
    store.device.writes.length = 0;
    await refresh();
    expect(store.device.writes.filter(key => key.includes('measurement'))).toEqual([]);

    steps.value = 8003;
    await refresh();
    expect(readings('steps')).toMatchObject([{ value: 8003 }]);
    expect(readings('weight_kg')).toHaveLength(1);
  });

  test('what the patient deleted stays deleted, also after a restart and a relink', async () => {
    add('Weight', 80.2);
    await link();
    const [{ id }] = readings('weight_kg');
    await store.dispatch(saveRecords([{ type: 'measurement', id, data: null }]));
    await store.dispatch(unlinkHealthStore());
    store = await createTestStore({ device: store.device });
    await link();
    expect(readings('weight_kg')).toEqual([]);
  });

  test('follows a deletion in the store, but not lost access or another phone', async () => {
    add('Weight', 80, march(18));
    add('Weight', 90, march(19));
    await link();
    const [held] = readings('weight_kg');
    const elsewhere = { ...held, value: 81, externalId: `${held.externalId}-elsewhere` };
    await store.receive([{ type: 'measurement', id: `${held.id}-elsewhere`, data: elsewhere }]);
    phone.samples.pop();
    await refresh();
    phone.isAllowed = false;
    await refresh();
    expect(readings('weight_kg').map(({ value }) => value)).toEqual([80, 81]);
  });

  test('reads on each return to the app, and not once unlinked', async () => {
    await link();
    const stop = healthStoreWatcher.start(store);
    const [, onChange] = AppState.addEventListener.mock.lastCall;
    await jest.advanceTimersByTimeAsync(10);
    add('Weight', 80);
    onChange('active');
    await jest.advanceTimersByTimeAsync(10);
    stop();
    expect(readings('weight_kg')).toHaveLength(1);

    add('Weight', 81);
    phone.beforeRead = () => store.dispatch(unlinkHealthStore());
    await refresh();
    await refresh();
    expect(readings('weight_kg')).toHaveLength(1);
  });

  test('a locked phone or a missing store is explained, not reported', async () => {
    phone.isAvailable = false;
    await expect(link()).rejects.toThrow('missing or needs an update');
    Object.assign(phone, { isAvailable: true, isLocked: true });
    await link();
    expect(healthLink.select(store.getState())).toMatchObject({ outcome: 'failed' });
  });
});

async function refuseInSettings(name) {
  add('Weight', 80, march(1));
  phone.isAllowed = false;
  ({ store } = await renderInApp(<DevicesSection />));
  fireEvent.press(screen.getByLabelText(`Link ${name}`));
}
async function allowLater() {
  phone.isAllowed = true;
  await act(refresh);
  expect(screen.getByText('Linked · Last sync: Just now')).toBeTruthy();
  expect(readings('weight_kg')).toHaveLength(1);
}

describe('a refusal on Android', () => {
  usePhone('android');
  test('shows "Not permitted" until access is allowed', async () => {
    await refuseInSettings('Health Connect');
    await screen.findByText('Not permitted');
    fireEvent.press(screen.getByText('Open Health Connect'));
    expect(openHealthConnectSettings).toHaveBeenCalled();
    await allowLater();
  });
});

describe('a refusal on iOS', () => {
  usePhone('ios');
  test('looks empty, so the way to allow access is explained', async () => {
    await refuseInSettings('Apple Health');
    await screen.findByText(/No readings found.*open Health/);
    await allowLater();
    expect(screen.queryByText(/No readings found/)).toBeNull();
  });
});
