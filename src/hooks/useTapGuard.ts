import { useRef } from 'react';

import { useServices } from './useServices';

export const DOUBLE_TAP_MS = 500;

/**
 * Returns a function that runs its action unless another ran in the last `DOUBLE_TAP_MS`. Use it
 * where a tap replaces the content under the finger. `isGuardedOnMount` counts the mount as a tap.
 */
export function useTapGuard({ isGuardedOnMount = false } = {}): (action: () => void) => void {
  const { clock } = useServices();
  const lastTapMs = useRef(isGuardedOnMount ? clock.getNow().getTime() : -Infinity);

  return (action) => {
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - lastTapMs.current) < DOUBLE_TAP_MS) return;
    lastTapMs.current = nowMs;
    action();
  };
}
