import type { ProviderSource } from '@coachfit/core';
import { openConsentPage } from '../../services/consentPage';
import { useBeginLinkMutation, useUnlinkMutation } from '../../store/devices/api';
import { useUser } from '../../store/hooks';

/** Linking goes on in the system browser. `LinkFinisher` takes it from there. */
export function useProviderLink(source: ProviderSource) {
  const { id: patientId } = useUser();
  const [beginLink] = useBeginLinkMutation();
  const [unlink] = useUnlinkMutation();
  return {
    async link() {
      const { authorizeUrl } = await beginLink(source).unwrap();
      if (authorizeUrl) await openConsentPage(authorizeUrl);
    },
    unlink: () => unlink({ source, patientId }).unwrap(),
  };
}
