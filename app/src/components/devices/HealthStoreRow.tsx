import { useTranslation } from 'react-i18next';
import { healthStore } from '../../services/healthStore';
import { healthLink } from '../../store/devices/healthLink';
import { linkHealthStore, unlinkHealthStore } from '../../store/devices/healthSync';
import { useAppDispatch, useAppSelector, useRecord } from '../../store/hooks';
import { DeviceRow } from './DeviceRow';

export function HealthStoreRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLinked, outcome, lastSyncAt } = useAppSelector(healthLink.select);
  const onTheirPhone = useRecord('deviceLink', 'health_store');

  if (!healthStore) {
    return (
      <DeviceRow
        name={t('devices.names.healthStore')}
        icon="watch"
        state={onTheirPhone?.status === 'linked' ? 'linked' : 'phoneOnly'}
        lastSyncAt={onTheirPhone?.lastSyncAt}
      />
    );
  }
  const state = isLinked ? 'linked' : 'unlinked';
  return (
    <DeviceRow
      name={t(`devices.names.${healthStore.kind}`)}
      icon="watch"
      state={outcome === 'notPermitted' ? outcome : state}
      lastSyncAt={lastSyncAt}
      actions={{
        link: () => dispatch(linkHealthStore()),
        unlink: () => dispatch(unlinkHealthStore()),
      }}
    />
  );
}
