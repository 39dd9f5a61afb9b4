import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` whenever it changes. VoiceOver ignores `aria-live`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
