import { AccessibilityInfo } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface Accessibility {
  announce(message: string): void;
  /** Calls `handler` with the phone's current setting, then on each change. */
  watchReducedMotion(handler: (isReduced: boolean) => void): Unsubscribe;
}

export const deviceAccessibility: Accessibility = {
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  watchReducedMotion(handler) {
    AccessibilityInfo.isReduceMotionEnabled().then(handler, () => handler(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handler);
    return () => subscription.remove();
  },
};
