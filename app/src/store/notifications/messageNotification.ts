import { i18n } from '../../locales';
import { notifications } from '../../services/notifications';

const ID = 'message';

/** Says that a message came, but not what it says or who sent it. Several show as one. */
export const showMessageNotification = (): Promise<void> =>
  notifications.show({
    id: ID,
    channel: { id: 'messages', name: i18n.t('schedule.toggles.notifyMessages') },
    title: i18n.t('schedule.notification.message'),
    body: i18n.t('schedule.notification.messageBody'),
    target: { opens: 'messages' },
  });

export const withdrawMessageNotification = (): Promise<void> => notifications.withdraw(ID);
