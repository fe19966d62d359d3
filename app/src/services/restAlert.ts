import { AppState, Platform } from 'react-native';
import Sound from 'react-native-sound';
import { i18n } from '../locales';
import { createTaskQueue } from '../utils/taskQueue';
import { reportError } from './crashReports';
import { notifications } from './notifications';

const ID = 'rest';

// Notifee can apply a cancel after a create that was asked for later, so they take turns.
const inTurn = createTaskQueue();

const isInFront = () => AppState.currentState === 'active';

async function schedule(endsAt: number): Promise<void> {
  if (endsAt <= Date.now()) return;
  await notifications.schedule(
    {
      id: ID,
      channel: { id: ID, name: i18n.t('logger.rest.channel') },
      title: i18n.t('logger.rest.over'),
      body: i18n.t('logger.rest.overHelp'),
    },
    endsAt,
  );
}

const withdraw = () => inTurn(() => notifications.withdraw(ID));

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
