import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`. Without `queue`, iOS cuts off the announcement in progress. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` whenever it or `eventKey` changes. iOS does not support `aria-live`. */
export function useAnnouncement(message: string | undefined, eventKey?: unknown): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message, eventKey]);
}
