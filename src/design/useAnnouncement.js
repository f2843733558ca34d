import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to the screen reader whenever it changes. Browsers use ARIA roles instead. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
