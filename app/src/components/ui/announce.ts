import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader speak a message as it appears. A browser needs `liveInBrowser`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** The `aria-live` of a view whose message is also announced, so Android does not say it twice. */
export const liveInBrowser = (urgency: 'polite' | 'assertive') =>
  Platform.OS === 'web' ? urgency : undefined;
