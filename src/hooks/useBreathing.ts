import { useEffect, useRef, useState } from 'react';

import { type BreathingState, getBreathingState } from '../domain/sos/breathing';
import { useIsActive } from './useIsActive';
import { useServices } from './useServices';

export interface BreathingProgress extends BreathingState {
  /** The elapsed time at which the screen last became visible. Updates skip the hidden interval. */
  resumedAtMs: number;
}

/**
 * Returns the breathing state, updated once a second from the clock. Animation callbacks are no
 * source of time: reduced motion ends them at once, and the background pauses them.
 */
export function useBreathing(): BreathingProgress {
  const { clock } = useServices();
  const isActive = useIsActive();
  const lastTick = useRef({ nowMs: clock.getNow().getTime(), elapsedMs: 0 });
  const [state, setState] = useState(() => ({ ...getBreathingState(0), resumedAtMs: 0 }));

  useEffect(() => {
    if (!isActive) return;
    let timeoutId: ReturnType<typeof setTimeout>;
    let resumedAtMs: number | undefined;
    function updateState(): void {
      const nowMs = clock.getNow().getTime();
      // A clock that moves back must not delay the end of the first cycle.
      const elapsedMs = lastTick.current.elapsedMs + Math.max(0, nowMs - lastTick.current.nowMs);
      lastTick.current = { nowMs, elapsedMs };
      const nextState = getBreathingState(elapsedMs);
      resumedAtMs ??= elapsedMs;
      setState({ ...nextState, resumedAtMs });
      timeoutId = setTimeout(updateState, nextState.remainingMs % 1000 || 1000);
    }
    updateState();
    return () => clearTimeout(timeoutId);
  }, [clock, isActive]);

  return state;
}
