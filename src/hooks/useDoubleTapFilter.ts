import { createContext, type RefObject, useContext, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from '../domain/interaction/doubleTap';
import { useServices } from './useServices';

/** Shares the last accepted tap among all controls, because a second tap can hit a new screen. */
export const LastTapContext = createContext<RefObject<Tap | null>>({ current: null });

/**
 * Returns a function that accepts a press unless it is the second tap of a double tap. With
 * `isRepeatable`, it also accepts a second tap whose first was on this same control.
 */
export function useDoubleTapFilter(
  isRepeatable: boolean,
): (event?: GestureResponderEvent) => boolean {
  const { clock } = useServices();
  const lastTapRef = useContext(LastTapContext);
  const controlId = useId();

  return (event) => {
    // A press from a screen reader or a keyboard has no coordinates.
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const tap = { controlId, timeMs: clock.getNow().getTime(), x: pageX, y: pageY };
    const lastTap = lastTapRef.current;
    const isRepeat = isRepeatable && lastTap?.controlId === controlId;
    if (lastTap && !isRepeat && isDoubleTap(lastTap, tap)) return false;
    lastTapRef.current = tap;
    return true;
  };
}
