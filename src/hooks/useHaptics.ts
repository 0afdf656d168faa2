import { useCallback } from 'react';

import type { HapticStrength } from '../services/haptics';
import { useServices } from './useServices';
import { useSettingsStore } from './useStores';

/** Returns a function that plays an impact unless the vibration switch is off. */
export function useHaptics(): (strength: HapticStrength) => void {
  const { haptics } = useServices();
  const isEnabled = useSettingsStore(({ settings }) => settings.isVibrationEnabled);
  return useCallback(
    (strength) => {
      if (isEnabled) haptics.playImpact(strength);
    },
    [haptics, isEnabled],
  );
}
