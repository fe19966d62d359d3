import { useTranslation } from 'react-i18next';
import { healthStore } from '../../services/healthStore';
import { healthLink } from '../../store/devices/healthLink';
import { refreshHealthStore } from '../../store/devices/healthSync';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Notice, RetryRow, showError } from '../ui';

/** What to do when the health store gave nothing. */
export function HealthStoreHelp() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { outcome } = useAppSelector(healthLink.select);
  if (!healthStore || !outcome || outcome === 'readings') return null;

  if (outcome === 'failed') {
    const retry = () => dispatch(refreshHealthStore()).catch(showError);
    return <RetryRow message={t('devices.help.failed')} onRetry={retry} />;
  }
  const { kind, openSettings } = healthStore;
  return (
    <Notice
      message={t(`devices.help.${outcome === 'nothing' ? kind : outcome}`)}
      action={{
        label: t('devices.openStore', { name: t(`devices.names.${kind}`) }),
        onPress: () => openSettings().catch(showError),
      }}
    />
  );
}
