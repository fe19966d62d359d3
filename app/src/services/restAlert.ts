import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import Sound from 'react-native-sound';
import { i18n } from '../locales';
import { createTaskQueue } from '../utils/taskQueue';
import { reportError } from './crashReports';

const ID = 'rest';
/** Notifee refuses a time that has passed by the moment it is asked. */
const LEAST_NOTICE_MS = 1000;

// Notifee can apply a cancel after a create that was asked for later, so they take turns.
const inTurn = createTaskQueue();

const isInFront = () => AppState.currentState === 'active';

async function schedule(endsAt: number): Promise<void> {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
  if (Platform.OS === 'android') {
    const name = i18n.t('logger.rest.channel');
    await notifee.createChannel({
      id: ID,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }
  if (endsAt - Date.now() < LEAST_NOTICE_MS) return;
  // Without the permission, Android silently drops an exact alarm.
  const type =
    settings.android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id: ID,
      title: i18n.t('logger.rest.over'),
      body: i18n.t('logger.rest.overHelp'),
      android: { channelId: ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: endsAt,
      ...(Platform.OS === 'android' && { alarmManager: { type } }),
    },
  );
}

const withdraw = () => inTurn(() => notifee.cancelNotification(ID));

/** The end of a rest is a beep while the app is in front, and a notification otherwise. */
export const restAlert = {
  schedule: (endsAt: number): Promise<void> => inTurn(() => schedule(endsAt)),
  withdraw,
  withdrawIfInFront: async (): Promise<void> => (isInFront() ? withdraw() : undefined),
  beep(): void {
    if (!isInFront()) return;
    // Ambient sound plays over the patient's music instead of stopping it.
    if (Platform.OS === 'ios') Sound.setCategory('Ambient', true);
    const sound = new Sound('rest_over.wav', Sound.MAIN_BUNDLE, error => {
      if (error) reportError(error);
      else sound.play(() => sound.release());
    });
  },
};
