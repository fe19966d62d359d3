import { type Consent, type LinkQuery, readConsent } from '@coachfit/core';
import { Linking } from 'react-native';

export const RETURN_TO: LinkQuery['returnTo'] = 'app';

export const openConsentPage = (url: string): Promise<void> => Linking.openURL(url);

let hasReadLaunchUrl = false;

/** Calls back when the browser returns with a consent, also if that started the app. */
export function onConsent(listener: (consent: Consent) => void): () => void {
  function receive(url: string | null) {
    const consent = url && readConsent(url);
    if (consent) listener(consent);
  }
  if (!hasReadLaunchUrl) void Linking.getInitialURL().then(receive);
  hasReadLaunchUrl = true;
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
