import type { DeviceProviders, ProviderSource } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../store/hooks';
import { DeviceRow, type DeviceState } from './DeviceRow';
import { useProviderLink } from './useProviderLink';

const ICONS = { fitbit: 'steps', withings: 'scale' } as const;

interface ProviderRowProps {
  source: ProviderSource;
  /** Unknown until the server has answered once. */
  offered: DeviceProviders | undefined;
}

export function ProviderRow({ source, offered }: ProviderRowProps) {
  const { t } = useTranslation();
  const link = useRecord('deviceLink', source);
  const actions = useProviderLink(source);
  const name = t(`devices.names.${source}`);
  const isMissing = offered !== undefined && !offered.providers.includes(source);
  const idleState = isMissing ? 'notSetUp' : 'unlinked';
  const state: DeviceState = !link || link.status === 'revoked' ? idleState : link.status;
  return (
    <DeviceRow
      name={offered?.simulated ? t('devices.simulated', { name }) : name}
      icon={ICONS[source]}
      state={state}
      lastSyncAt={link?.lastSyncAt}
      actions={state === 'notSetUp' ? undefined : actions}
    />
  );
}
