import { useEffect } from 'react';
import { i18n } from '../../locales';
import { onConsent } from '../../services/consentPage';
import { useFinishLinkMutation } from '../../store/devices/api';
import { showError, showToast } from '../ui';

/** Finishes a link when the patient comes back from the provider, whatever screen is open. */
export function LinkFinisher({ patientId }: { patientId: string }) {
  const [finishLink] = useFinishLinkMutation();
  useEffect(
    () =>
      onConsent(consent => {
        const name = i18n.t(`devices.names.${consent.source}`);
        finishLink({ ...consent, patientId })
          .unwrap()
          .then(() => showToast({ message: i18n.t('devices.linked', { name }) }), showError);
      }),
    [finishLink, patientId],
  );
  return null;
}
