import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScreenFocusContext } from '@/contexts/screen-focus';

/**
 * Has VoiceOver or TalkBack read each new `message` once, when its screen is showing. Browsers
 * read an element with the role `status` or `alert` instead.
 */
export function useAnnouncement(message: string | undefined): void {
  const isScreenFocused = use(ScreenFocusContext);
  const lastMessageRef = useRef<string>(undefined);

  useEffect(() => {
    if (Platform.OS === 'web' || !isScreenFocused || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    // Without `queue`, each message cuts off the previous one on iOS.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, isScreenFocused]);
}
