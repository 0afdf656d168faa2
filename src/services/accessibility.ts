import { AccessibilityInfo } from 'react-native';

import { logError } from '../domain/common/logError';
import type { Unsubscribe } from './subscription';

export interface Accessibility {
  announceMessage(message: string): void;
  /** Calls `handler` with the phone's current setting, then on each change. */
  watchReducedMotion(handler: (isReduced: boolean) => void): Unsubscribe;
}

export const deviceAccessibility: Accessibility = {
  // Without `queue`, iOS interrupts the current announcement.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  watchReducedMotion(handler) {
    AccessibilityInfo.isReduceMotionEnabled().then(handler, (error: unknown) => {
      logError('Reading the reduced motion setting', error);
      handler(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handler);
    return () => subscription.remove();
  },
};
