import { type Consent, type LinkQuery, readConsent } from '@coachfit/core';

export const RETURN_TO: LinkQuery['returnTo'] = 'web';

/** In this tab, because a second one would take over from it on the way back. */
export async function openConsentPage(url: string): Promise<void> {
  window.location.assign(url);
}

export function onConsent(listener: (consent: Consent) => void): () => void {
  const consent = readConsent(window.location.hash);
  if (consent) {
    window.history.replaceState(null, '', window.location.pathname);
    listener(consent);
  }
  return () => {};
}
