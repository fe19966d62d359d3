import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef, openTab } from '../../navigation/navigate';
import { useAppSelector } from '../../store/hooks';
import { selectPatient } from '../../store/session/selectors';
import { showToast } from '../ui';

/**
 * Closes a client's screens when their enrolment ends. It stands outside them, since a covered
 * screen hears nothing from the store.
 */
export function ClientDeparture() {
  const { t } = useTranslation();
  const client = useAppSelector(selectPatient);
  const lastClient = useRef(client);
  useEffect(() => {
    const departed = client ? null : lastClient.current;
    lastClient.current = client;
    if (
      departed &&
      navigationRef.getRootState()?.routes.some(({ name }) => name === 'ClientDetail')
    ) {
      openTab('ClientsTab');
      showToast({ message: t('coach.detail.left', { name: departed.displayName }) });
    }
  }, [client, t]);
  return null;
}
