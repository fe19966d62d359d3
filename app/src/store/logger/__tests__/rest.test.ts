import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import Sound from 'react-native-sound';
import { createTestStore } from '../../../test-utils/testStore';
import { restWatcher } from '../restWatcher';
import {
  endRest,
  extendRest,
  rememberRestLength,
  selectRest,
  selectRestLength,
  startRest,
} from '../timers';
import { startWorkout } from '../workouts';

const START = Date.parse('2026-03-02T10:00:00Z');
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const triggers = () => notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);

async function rest({
  os = 'android',
  alarm = AndroidNotificationSetting.ENABLED,
  allowed = true,
} = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: allowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED,
    android: { alarm },
  });
  const store = await createTestStore();
  const stop = restWatcher.start(store);
  const workoutId = await store.dispatch(startWorkout({}));
  await store.dispatch(startRest(workoutId, 90));
  await pass(0);
  return { store, stop, workoutId };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START });
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test.each([
  ['ios', AndroidNotificationSetting.ENABLED, undefined],
  [
    'android',
    AndroidNotificationSetting.ENABLED,
    { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  ],
  ['android', AndroidNotificationSetting.DISABLED, { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }],
])('a locked %s phone (alarms %d) is notified at the deadline', async (os, alarm, alarmManager) => {
  const { store } = await rest({ os, alarm });
  AppState.currentState = 'background';
  await pass(91);
  expect(triggers()).toEqual([{ type: 0, timestamp: START + 90_000, alarmManager }]);
  expect(notifee.createTriggerNotification.mock.calls[0][0]).toMatchObject({
    id: 'rest',
    android: { smallIcon: 'ic_notification' },
  });
  expect(notifee.createChannel).toHaveBeenCalledTimes(os === 'android' ? 1 : 0);
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
  expect(Sound.prototype.play).not.toHaveBeenCalled();
  expect(selectRest(store.getState())).toBeNull();
});

test.each(['ios', 'android'])(
  'in front on %s, a beep takes the place of the notification',
  async os => {
    await rest({ os });
    await pass(89.6);
    expect(notifee.cancelNotification).toHaveBeenCalledWith('rest');
    expect(Sound.prototype.play).not.toHaveBeenCalled();
    await pass(1);
    expect(Sound.prototype.play).toHaveBeenCalledTimes(1);
    expect(Sound.prototype.release).toHaveBeenCalledTimes(1);
  },
);

test('with notifications denied, the beep still sounds', async () => {
  await rest({ allowed: false });
  await pass(91);
  expect(triggers()).toEqual([]);
  expect(Sound.prototype.play).toHaveBeenCalledTimes(1);
});

test('extending moves the notification, and skipping withdraws only that one', async () => {
  const { store } = await rest();
  await store.dispatch(extendRest());
  await pass(100);
  expect(triggers().pop().timestamp).toBe(START + 105_000);
  await store.dispatch(endRest());
  await pass(10);
  expect(notifee.cancelNotification.mock.calls).toEqual([['rest']]);
  expect(Sound.prototype.play).not.toHaveBeenCalled();
});

test('a rest keeps its deadline through a restart, and one long over makes no sound', async () => {
  const { store, stop } = await rest();
  stop();
  await pass(60);
  const reopened = await createTestStore({ device: store.device });
  expect(selectRest(reopened.getState()).endsAt - Date.now()).toBe(30_000);
  await pass(600);
  restWatcher.start(reopened);
  await pass(1);
  expect(selectRest(reopened.getState())).toBeNull();
  expect(Sound.prototype.play).not.toHaveBeenCalled();
});

test('a workout discarded on another device takes its rest along', async () => {
  const { store, workoutId } = await rest();
  await store.receive([{ type: 'workoutLog', id: workoutId, data: null }]);
  await pass(91);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('rest');
  expect(Sound.prototype.play).not.toHaveBeenCalled();
});

test("a chosen length is remembered for its own exercise, ahead of the plan's", async () => {
  const store = await createTestStore();
  await store.dispatch(rememberRestLength('ex-squat', 180));
  const state = (await createTestStore({ device: store.device })).getState();
  expect(selectRestLength(state, { exerciseId: 'ex-squat', restSeconds: 60 })).toBe(180);
  expect(selectRestLength(state, { exerciseId: 'ex-plank', restSeconds: 60 })).toBe(60);
  expect(selectRestLength(state, { exerciseId: 'ex-plank', restSeconds: null })).toBe(90);
});
