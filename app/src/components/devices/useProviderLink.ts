import type { ProviderSource } from '@coachfit/core';
import { Linking } from 'react-native';
import { useBeginLinkMutation, useUnlinkMutation } from '../../store/devices/api';
import { useUser } from '../../store/hooks';

/** Linking goes on in the system browser. The result comes back as a synced record. */
export function useProviderLink(source: ProviderSource) {
  const { id: patientId } = useUser();
  const [beginLink] = useBeginLinkMutation();
  const [unlink] = useUnlinkMutation();
  return {
    async link() {
      const { authorizeUrl } = await beginLink(source).unwrap();
      if (authorizeUrl) await Linking.openURL(authorizeUrl);
    },
    unlink: () => unlink({ source, patientId }).unwrap(),
  };
}
