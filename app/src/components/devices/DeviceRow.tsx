import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeAgo } from '../../utils/formatTimes';
import { useNow } from '../../utils/useClock';
import { Button, confirm, type IconName, ListRow, showError } from '../ui';

export type DeviceState =
  'linked' | 'unlinked' | 'expired' | 'notPermitted' | 'notSetUp' | 'phoneOnly';

interface DeviceRowProps {
  name: string;
  icon: IconName;
  state: DeviceState;
  lastSyncAt?: string | null;
  /** Left out where the link cannot be changed from here. */
  actions?: { link(): Promise<unknown>; unlink(): Promise<unknown> };
}

const TONES = {
  linked: 'mint',
  expired: 'amber',
  notPermitted: 'amber',
  unlinked: 'slate',
  notSetUp: 'muted',
  phoneOnly: 'muted',
} as const;

export function DeviceRow({ name, icon, state, lastSyncAt, actions }: DeviceRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [busy, setBusy] = useState(false);
  const isLinked = state === 'linked';
  const verb = isLinked || state === 'expired' ? 'unlink' : 'link';

  async function toggle() {
    const question = {
      title: t('devices.unlinkTitle', { name }),
      message: t('devices.unlinkMessage'),
      confirmLabel: t('devices.unlink'),
    };
    if (verb === 'unlink' && !(await confirm(question))) return;
    setBusy(true);
    await actions?.[verb]().catch(showError);
    setBusy(false);
  }

  const linkedText = lastSyncAt
    ? t('devices.status.synced', { when: formatTimeAgo(lastSyncAt, now) })
    : t('devices.status.waiting');

  return (
    <ListRow
      title={name}
      detail={isLinked ? linkedText : t(`devices.status.${state}`)}
      icon={icon}
      tone={TONES[state]}
      control={
        actions && (
          <Button
            compact
            variant={verb === 'link' ? 'secondary' : 'neutral'}
            title={t(`devices.${verb}`)}
            label={t(`devices.${verb}Label`, { name })}
            busy={busy}
            onPress={toggle}
          />
        )
      }
    />
  );
}
