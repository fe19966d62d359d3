import notifee, { AuthorizationStatus } from '@notifee/react-native';

/** Shows the system's question, where it has not been answered yet. True when allowed. */
export async function requestNotificationPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}
