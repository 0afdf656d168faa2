import { useEffect, useState } from 'react';

import { type BreathingState, getBreathingState } from '../domain/breathing';
import { useIsActive } from './useIsActive';
import { useServices } from './useServices';

/**
 * Returns the breathing state, updated once a second from the clock. Animation callbacks are no
 * source of time: reduced motion ends them at once, and the background pauses them.
 */
export function useBreathing(): BreathingState {
  const { clock } = useServices();
  const isActive = useIsActive();
  const [startMs] = useState(() => clock.getNow().getTime());
  const [state, setState] = useState(() => getBreathingState(0));

  useEffect(() => {
    if (!isActive) return;
    let timeoutId: ReturnType<typeof setTimeout>;
    function updateState(): void {
      const nextState = getBreathingState(clock.getNow().getTime() - startMs);
      setState(nextState);
      timeoutId = setTimeout(updateState, nextState.remainingMs % 1000 || 1000);
    }
    updateState();
    return () => clearTimeout(timeoutId);
  }, [clock, isActive, startMs]);

  return state;
}
