import { PROVIDER_SOURCES, type ProviderSource } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../store/hooks';
import { Notice, showError } from '../ui';
import { useProviderLink } from './useProviderLink';

function ProviderNotice({ source }: { source: ProviderSource }) {
  const { t } = useTranslation();
  const status = useRecord('deviceLink', source)?.status;
  const { link } = useProviderLink(source);
  if (status !== 'expired') return null;
  return (
    <Notice
      tone="warning"
      title={t('devices.expiredTitle', { name: t(`devices.names.${source}`) })}
      message={t('devices.expiredMessage')}
      action={{ label: t('devices.relink'), onPress: () => link().catch(showError) }}
    />
  );
}

/** Shown on Today and in Settings while a link has expired. */
export function RelinkNotice() {
  return PROVIDER_SOURCES.map(source => <ProviderNotice key={source} source={source} />);
}
