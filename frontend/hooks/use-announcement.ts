import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack read `message` when it changes. Browsers use the element's role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
