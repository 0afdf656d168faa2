import { useState } from 'react';

import { useServices } from './useServices';
import { DOUBLE_TAP_MS } from './useTapGuard';

/**
 * Returns a function that runs its action unless the component mounted in the last
 * `DOUBLE_TAP_MS`. Unlike `useTapGuard`, it accepts later taps at any rate.
 */
export function useMountGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const [mountMs] = useState(() => clock.getNow().getTime());

  return (action) => {
    if (Math.abs(clock.getNow().getTime() - mountMs) >= DOUBLE_TAP_MS) action();
  };
}
