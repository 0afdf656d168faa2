import { useState } from 'react';

import { useServices } from './useServices';

export const MOUNT_DELAY_MS = 500;

/**
 * Returns a function that calls `onPress`, except during the first `MOUNT_DELAY_MS` after mount.
 * This rejects stray taps that the double-tap filter accepts because they are too slow or too far
 * apart.
 */
export function useMountDelay(onPress: () => void): () => void {
  const { clock } = useServices();
  const [mountMs] = useState(() => clock.getNow().getTime());
  return () => {
    if (Math.abs(clock.getNow().getTime() - mountMs) >= MOUNT_DELAY_MS) onPress();
  };
}
