import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { createErrorLogger } from '../domain/common/logError';

export type HapticStrength = 'light' | 'medium';

export interface Haptics {
  playImpact(strength: HapticStrength): void;
}

export const deviceHaptics: Haptics = {
  playImpact(strength) {
    const style = strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium;
    // A phone without a vibration motor rejects, and the user needs no notice of that.
    impactAsync(style).catch(createErrorLogger('Vibrating'));
  },
};
