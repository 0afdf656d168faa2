import { useRef } from 'react';

import { useServices } from './useServices';

export const DOUBLE_TAP_MS = 500;

/** The event after which taps are ignored. `mount` is for a view that the previous tap opened. */
type GuardStart = 'tap' | 'mount' | 'mountOrTap';

/**
 * Returns a function that runs its action unless `guardStart` occurred in the last `DOUBLE_TAP_MS`.
 * Use it where a tap replaces the content under the finger.
 */
export function useTapGuard(guardStart: GuardStart = 'tap'): (action: () => void) => void {
  const { clock } = useServices();
  const startMs = useRef(guardStart === 'tap' ? -Infinity : clock.getNow().getTime());

  return (action) => {
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - startMs.current) < DOUBLE_TAP_MS) return;
    if (guardStart !== 'mount') startMs.current = nowMs;
    action();
  };
}
