import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { reportError } from './crashReports';
import { readNotificationAccess } from './notificationPermission';
import {
  type AppNotification,
  type NotificationService,
  type TapTarget,
  tapTargetSchema,
} from './notificationTypes';

/** Notifee refuses a time that has passed by the moment it is asked. */
const LEAST_NOTICE_MS = 1000;

const isAndroid = () => Platform.OS === 'android';

async function prepare(notification: AppNotification, atMs: number): Promise<Notification> {
  const { id, channel, title, body, target } = notification;
  if (isAndroid()) {
    await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }
  return {
    id,
    title,
    body,
    data: { ...target, atMs: String(atMs) },
    // Without a press action, a tap does nothing on Android.
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

let tapListener: ((target: TapTarget) => void) | null = null;
let heldTap: TapTarget | null = null;
let lastTapped = '';

function hearTap({ id, data }: Notification = {}): void {
  const target = tapTargetSchema.safeParse(data).data;
  // Android can report the tap that starts the app twice: as an event, and as the initial one.
  const tapped = `${id} ${data?.atMs}`;
  if (!target || tapped === lastTapped) return;
  lastTapped = tapped;
  if (tapListener) tapListener(target);
  else heldTap = target;
}

async function hearEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) hearTap(detail.notification);
}

export const notifications: NotificationService = {
  listenForTaps() {
    notifee.onBackgroundEvent(hearEvent);
    // iOS reports the tap that starts the app as a foreground event.
    notifee.onForegroundEvent(hearEvent);
  },

  onTap(listener) {
    tapListener = listener;
    if (heldTap) listener(heldTap);
    heldTap = null;
    if (isAndroid()) {
      notifee.getInitialNotification().then(initial => hearTap(initial?.notification), reportError);
    }
    return () => void (tapListener = null);
  },

  async show(notification) {
    if (['unasked', 'denied'].includes(await readNotificationAccess())) return;
    await notifee.displayNotification(await prepare(notification, Date.now()));
  },

  async schedule(notification, atMs) {
    const access = await readNotificationAccess();
    if (['unasked', 'denied'].includes(access)) return;
    const prepared = await prepare(notification, atMs);
    // Without the permission, Android silently drops an exact alarm.
    const type =
      access === 'inexact'
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(prepared, {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(atMs, Date.now() + LEAST_NOTICE_MS),
      ...(isAndroid() && { alarmManager: { type } }),
    });
  },

  async ids() {
    const [pending, shown] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    return [
      ...new Set([...pending, ...shown.flatMap(({ notification }) => notification.id ?? [])]),
    ];
  },

  withdraw: id => notifee.cancelNotification(id),
};
