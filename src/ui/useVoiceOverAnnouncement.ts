import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `text` aloud when it appears or changes. iOS ignores `aria-live`, which does this on Android. */
export function useVoiceOverAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
