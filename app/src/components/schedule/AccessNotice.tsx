import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../services/crashReports';
import { onForeground } from '../../services/foreground';
import {
  readNotificationAccess,
  widenNotificationAccess,
} from '../../services/notificationPermission';
import type { NotificationAccess } from '../../services/notificationTypes';
import { useAppDispatch } from '../../store/hooks';
import { reconcileReminders } from '../../store/schedule/reminders';
import { Notice, showError } from '../ui';

/** Says what keeps notifications from arriving, and offers the way to put it right. */
export function AccessNotice({ only }: { only?: readonly NotificationAccess[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [access, setAccess] = useState<NotificationAccess>('allowed');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const read = () => void readNotificationAccess().then(setAccess, reportError);
    read();
    return onForeground(read);
  }, [isFocused]);

  async function turnOn() {
    await widenNotificationAccess(access);
    setAccess(await readNotificationAccess());
    await dispatch(reconcileReminders());
  }

  if (access === 'allowed' || (only && !only.includes(access))) return null;
  const action = { label: t('schedule.turnOn'), onPress: () => turnOn().catch(showError) };
  return (
    <Notice
      icon="bell"
      title={t(`schedule.access.${access}.title`)}
      message={t(`schedule.access.${access}.message`)}
      action={access === 'pageOnly' ? undefined : action}
    />
  );
}
