import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationAccess } from './notificationTypes';

/** Shows the system's question, where it has not been answered yet. True when allowed. */
export async function requestNotificationPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function readNotificationAccess(): Promise<NotificationAccess> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  const isInexact =
    Platform.OS === 'android' && android.alarm === AndroidNotificationSetting.DISABLED;
  return isInexact ? 'inexact' : 'allowed';
}

/** Asks for what is missing, or opens the page of the phone's settings that grants it. */
export async function widenNotificationAccess(access: NotificationAccess): Promise<void> {
  if (access === 'inexact') return notifee.openAlarmPermissionSettings();
  // Android reports "denied" before it has ever asked, so the question comes first there too.
  if ((await requestNotificationPermission()) || access === 'unasked') return;
  await (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings());
}
