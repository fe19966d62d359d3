import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

/** Gives the Notifee mock a memory, and the library's own check of each trigger. */
export function fakeNotifee(platform) {
  const phone = {
    pending: new Map(),
    shown: new Map(),
    settings: {
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
      android: { alarm: AndroidNotificationSetting.ENABLED },
    },
    /** Shows the pending notification that comes first. */
    fireNext() {
      const [first] = [...phone.pending.values()].sort((a, b) => a.timestamp - b.timestamp);
      phone.pending.delete(first.notification.id);
      phone.shown.set(first.notification.id, first);
      return first.notification;
    },
  };
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings = jest.fn(async () => phone.settings);
  notifee.getInitialNotification = jest.fn(async () => null);
  notifee.getTriggerNotificationIds = async () => [...phone.pending.keys()];
  notifee.getDisplayedNotifications = async () => [...phone.shown.values()];
  notifee.createTriggerNotification = async (notification, trigger) => {
    validateTrigger(trigger);
    phone.pending.set(notification.id, { ...trigger, notification });
  };
  notifee.displayNotification = async notification => {
    phone.shown.set(notification.id, { notification });
  };
  notifee.cancelNotification = async id => {
    phone.pending.delete(id);
    phone.shown.delete(id);
  };
  return phone;
}
