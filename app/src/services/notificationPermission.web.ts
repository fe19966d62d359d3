import type { NotificationAccess } from './notificationTypes';

export async function requestNotificationPermission(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

const ACCESS = { granted: 'allowed', default: 'unasked', denied: 'pageOnly' } as const;

export const readNotificationAccess = async (): Promise<NotificationAccess> =>
  'Notification' in window ? ACCESS[Notification.permission] : 'pageOnly';

/** A page can ask, but cannot open the browser's settings. */
export async function widenNotificationAccess(_access: NotificationAccess): Promise<void> {
  await requestNotificationPermission();
}
