import notifee, { EventType } from '@notifee/react-native';
import { navigationRef, setTabsShown } from '../../../navigation/navigate';
import { notifications } from '../../../services/notifications';
import { fireLocalPush } from '../../../services/pushGateway';
import { fakeNotifee } from '../../../test-utils/fakeNotifee';
import { createTestStore } from '../../../test-utils/testStore';
import { showMessageNotification } from '../messageNotification';
import { notificationsWatcher } from '../notificationsWatcher';

const WORKOUT = { planDayId: 'day', scheduledItemId: 'legs' };
const settled = () => new Promise(resolve => setImmediate(resolve));
let count = 0;
const reminder = (data = { opens: 'workout', ...WORKOUT }) => ({ id: `one-${++count}`, data });

describe.each(['ios', 'android'])('notifications on %s', platform => {
  let phone, navigate, stop;
  const send = (handler, notification, type = EventType.PRESS) =>
    notifee[handler].mock.calls[0][0]({ type, detail: { notification } });
  const openedTabs = () => navigate.mock.calls.map(([, params]) => params.screen);

  async function launch(user) {
    const store = await createTestStore({ user });
    stop = notificationsWatcher.start(store);
    await settled();
    return store;
  }
  beforeEach(() => {
    phone = fakeNotifee(platform);
    navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation(() => {});
    notifications.listenForTaps();
    setTabsShown(true);
  });
  afterEach(() => stop());

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('a tap by %s is followed', async way => {
    await launch();
    await send(way, reminder(), EventType.DELIVERED);
    await send(way, { id: 'rest' });
    await send(way, reminder());
    expect(navigate.mock.calls).toEqual([['WorkoutDetail', WORKOUT]]);
  });

  test('the tap that starts the app waits for the tabs, and is followed once', async () => {
    const notification = reminder();
    setTabsShown(false);
    notifee.getInitialNotification.mockResolvedValue({ notification });
    if (platform === 'ios') await send('onForegroundEvent', notification);
    await launch();
    expect(navigate).not.toHaveBeenCalled();

    setTabsShown(true);
    await send('onBackgroundEvent', notification);
    expect(navigate.mock.calls).toEqual([['WorkoutDetail', WORKOUT]]);
  });

  test.each([
    ['patient', 'MessagesTab'],
    ['coach', 'InboxTab'],
  ])('a message leads a %s to %s', async (role, tab) => {
    await launch({ role });
    await showMessageNotification();
    await send('onForegroundEvent', phone.shown.get('message').notification);
    expect(openedTabs()).toEqual([tab]);
    await notificationsWatcher.onSignOut();
    expect(phone.shown.size).toBe(0);
  });

  test('a push prompts a sync, and opens Today when it names no target', async () => {
    const store = await launch();
    const sync = jest.spyOn(store.runtime.account, 'sync').mockResolvedValue();
    fireLocalPush('receive');
    fireLocalPush('open');
    expect([sync.mock.calls.length, openedTabs()]).toEqual([1, ['TodayTab']]);
  });
});
