import { Platform } from 'react-native';
import { navigationRef, openTab, whenNavigationReady } from '../../navigation/navigate';
import { notifications } from '../../services/notifications';
import type { TapTarget } from '../../services/notificationTypes';
import { pushGateway } from '../../services/pushGateway';
import { coalesce } from '../../utils/taskQueue';
import type { AppStore } from '../createStore';
import { selectIsCoach } from '../session/selectors';
import { syncNow } from '../sync/syncNow';
import type { Watcher } from '../watcher';
import { withdrawMessageNotification } from './messageNotification';

function goTo(target: TapTarget, isCoach: boolean): void {
  if (target.opens === 'messages') return openTab(isCoach ? 'InboxTab' : 'MessagesTab');
  if (isCoach) return openTab('ClientsTab');
  if (target.opens !== 'workout') return openTab('TodayTab');
  const { planDayId, scheduledItemId } = target;
  navigationRef.navigate('WorkoutDetail', { planDayId, scheduledItemId });
}

/** Tries each time the server comes within reach, until it has the token. */
function registerPushToken({ runtime }: AppStore): () => void {
  let isRegistered = false;
  const register = coalesce(async () => {
    if (isRegistered) return;
    const data = { token: await pushGateway.register(), platform: Platform.OS };
    await runtime.api.request({ method: 'PUT', url: '/push-token', data });
    isRegistered = true;
  });
  return runtime.socket.listen({ onOpen: () => void register().catch(runtime.reportError) });
}

/** Follows taps on notifications, and connects the push gateway. */
export const notificationsWatcher: Watcher = {
  start(store) {
    const open = (target: TapTarget) =>
      whenNavigationReady(() => goTo(target, selectIsCoach(store.getState())));
    const stops = [
      notifications.onTap(open),
      pushGateway.onOpen(({ target }) => open(target ?? { opens: 'today' })),
      pushGateway.onReceive(() => void store.dispatch(syncNow())),
      registerPushToken(store),
    ];
    return () => stops.forEach(stop => stop());
  },
  onSignOut: withdrawMessageNotification,
};
