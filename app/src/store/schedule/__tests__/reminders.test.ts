import { HOUR_MS, instantAt, MINUTE_MS } from '@coachfit/core';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { fakeNotifee } from '../../../test-utils/fakeNotifee';
import { createTestStore, TEST_PATIENT } from '../../../test-utils/testStore';
import { catchUpInBackground } from '../../backgroundWatcher';
import { saveRecords } from '../../records/saveRecords';
import { signOut } from '../../session/lifecycle';
import { profileChanged } from '../../session/sessionSlice';
import { remindersWatcher } from '../remindersWatcher';

const NOW = Date.parse('2026-03-02T09:00:00Z');
const inHours = hours => new Date(NOW + hours * HOUR_MS).toISOString();
const item = (id, startsAt, changes) => ({
  type: 'scheduledItem',
  id,
  data: {
    kind: 'workout',
    planDayId: 'day',
    title: 'Knee rehab',
    startsAt,
    durationMin: 45,
    status: 'scheduled',
    ...changes,
  },
});
const settled = () => new Promise(resolve => setImmediate(resolve));

describe.each(['ios', 'android'])('reminders on %s', platform => {
  let phone, clock, stop;
  const times = () => [...phone.pending.values()].map(at => new Date(at.timestamp).toISOString());

  async function launch(records, options) {
    const store = await createTestStore({ records, watchers: [remindersWatcher], ...options });
    stop = remindersWatcher.start(store);
    await settled();
    return store;
  }
  beforeEach(() => {
    phone = fakeNotifee(platform);
    clock = jest.spyOn(Date, 'now').mockReturnValue(NOW);
  });
  afterEach(() => {
    stop();
    clock.mockRestore();
  });

  test('a trigger is set the lead time ahead, and names nothing private', async () => {
    await launch([item('legs', inHours(2))]);
    const [{ notification, ...trigger }] = phone.pending.values();
    const exact = { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } };
    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: NOW + 90 * MINUTE_MS,
      ...(platform === 'android' && exact),
    });
    expect(notification).toMatchObject({
      title: 'Workout reminder',
      data: { opens: 'workout', planDayId: 'day', scheduledItemId: 'legs' },
      android: { channelId: 'reminders', pressAction: { id: 'default' } },
    });
    expect(JSON.stringify(notification)).not.toContain('Knee');
    expect(notifee.createChannel).toHaveBeenCalledTimes(platform === 'android' ? 1 : 0);
  });

  test('lead times are real time across both daylight-saving changes', async () => {
    const inNewYork = (day, time) => instantAt(day, time, 'America/New_York');
    await launch([
      item('spring-day', inNewYork('2026-03-08', '09:00'), { reminderMin: 1440 }),
      item('spring-hour', inNewYork('2026-03-08', '03:15'), { reminderMin: 30 }),
      item('autumn-day', inNewYork('2026-11-01', '09:00'), { reminderMin: 1440 }),
    ]);
    expect(times()).toEqual([
      inNewYork('2026-03-07', '08:00'),
      inNewYork('2026-03-08', '01:45'),
      inNewYork('2026-10-31', '10:00'),
    ]);
  });

  test('the nearest 45 are held, and the next takes a freed place', async () => {
    const items = Array.from({ length: 60 }, (_, n) => item(`item-${n}`, inHours(n + 1.5)));
    const store = await launch(items.reverse());
    expect(times()).toEqual(Array.from({ length: 45 }, (_, n) => inHours(n + 1)));

    await store.receive([item('item-0', inHours(1.5), { status: 'cancelled' })]);
    await settled();
    expect(times()).toEqual(Array.from({ length: 45 }, (_, n) => inHours(n + 2)));
  });

  test('moving an item withdraws its reminder, even one on show', async () => {
    const store = await launch([item('legs', inHours(1))]);
    clock.mockReturnValue(NOW + 30 * MINUTE_MS);
    phone.fireNext();
    await store.receive([item('legs', inHours(5.5))]);
    await settled();
    expect([times(), phone.shown.size]).toEqual([[inHours(5)], 0]);
  });

  test('an alarm that runs late is kept, and one that has fired is not set again', async () => {
    const store = await launch([item('fired', inHours(1)), item('late', inHours(1.5))]);
    phone.fireNext();
    clock.mockReturnValue(NOW + 65 * MINUTE_MS);
    await remindersWatcher.runInBackground(store);
    expect([times(), phone.shown.size]).toEqual([[inHours(1)], 1]);
    expect(store.errors).toEqual([]);
  });

  test('finishing the workout offline withdraws its reminder', async () => {
    const store = await launch([item('legs', inHours(2))]);
    const data = { status: 'completed', startedAt: inHours(0), scheduledItemId: 'legs' };
    await store.dispatch(saveRecords([{ type: 'workoutLog', id: 'log', data }]));
    await settled();
    expect(times()).toEqual([]);
  });

  test('each toggle silences its own kind', async () => {
    const store = await launch(
      ['workout', 'activity', 'appointment'].map(kind => item(kind, inHours(2), { kind })),
    );
    store.dispatch(profileChanged({ ...TEST_PATIENT, notifyActivities: false }));
    await settled();
    const titles = [...phone.pending.values()].map(({ notification }) => notification.title);
    expect(titles).toEqual(['Appointment reminder', 'Workout reminder']);
  });

  test('signing out withdraws every reminder, and leaves the rest timer alone', async () => {
    phone.pending.set('rest', { timestamp: Infinity });
    const store = await launch([item('shown', inHours(1)), item('pending', inHours(2))]);
    phone.fireNext();
    void store.receive([item('new', inHours(3))]);
    await store.dispatch(signOut('asked'));
    await settled();
    expect([...phone.pending.keys(), ...phone.shown.keys()]).toEqual(['rest']);
  });

  test('triggers follow the permissions as they change', async () => {
    phone.settings.authorizationStatus = AuthorizationStatus.DENIED;
    const store = await launch([item('legs', inHours(2))]);
    const alarms = () => [...phone.pending.values()].map(trigger => trigger.alarmManager?.type);
    expect(alarms()).toEqual([]);

    phone.settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    phone.settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await remindersWatcher.runInBackground(store);
    expect(alarms()).toEqual([
      platform === 'android' ? AlarmType.SET_AND_ALLOW_WHILE_IDLE : undefined,
    ]);
  });

  test('the background task reconciles what it pulled, whatever failed before', async () => {
    const failure = new Error('The health store is locked.');
    const watchers = [
      { runInBackground: () => Promise.reject(failure) },
      { runInBackground: store => store.receive([item('visit', inHours(2.5))]) },
      remindersWatcher,
    ];
    const store = await createTestStore({ watchers });
    expect(await catchUpInBackground(store)).toBe(false);
    expect([times(), store.errors]).toEqual([[inHours(2)], [failure]]);
  });
});
