import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message` whenever it changes. Unlike a browser, neither reads an
 * element with the `alert` role when it appears.
 */
export function useAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    previousMessage.current = message;
  }, [message]);
}
