import { useState } from 'react';

import { useServices } from './useServices';

export const MOUNT_DELAY_MS = 500;

/**
 * Returns `action`, ignored for `MOUNT_DELAY_MS` after mount. It protects a choice that must be
 * deliberate from a burst of taps that is too long or too scattered to count as a double tap.
 */
export function useMountDelay(action: () => void): () => void {
  const { clock } = useServices();
  const [mountMs] = useState(() => clock.getNow().getTime());
  return () => {
    if (Math.abs(clock.getNow().getTime() - mountMs) >= MOUNT_DELAY_MS) action();
  };
}
