import { PROVIDER_SOURCES } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useDeviceProvidersQuery } from '../../store/devices/api';
import { ListCard, SectionHeading, Text } from '../ui';
import { HealthStoreHelp } from './HealthStoreHelp';
import { HealthStoreRow } from './HealthStoreRow';
import { ProviderRow } from './ProviderRow';
import { RelinkNotice } from './RelinkNotice';

/** Connected devices in Settings. */
export function DevicesSection() {
  const { t } = useTranslation();
  const { data: offered } = useDeviceProvidersQuery();
  return (
    <>
      <SectionHeading title={t('devices.title')} />
      <ListCard>
        <HealthStoreRow />
        {PROVIDER_SOURCES.map(source => (
          <ProviderRow key={source} source={source} offered={offered} />
        ))}
      </ListCard>
      <RelinkNotice />
      <HealthStoreHelp />
      <Text variant="detail">{t('devices.about')}</Text>
    </>
  );
}
