import { createContext, type RefObject, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from '../domain/doubleTap';
import { useServices } from './useServices';

/** The last accepted tap on any control, because a second tap can land on a new screen. */
export const LastTapContext = createContext<RefObject<Tap | null>>({ current: null });

/** Returns a function that accepts a press unless it is the second tap of a double tap. */
export function useDoubleTapFilter(): (event?: GestureResponderEvent) => boolean {
  const { clock } = useServices();
  const lastTapRef = useContext(LastTapContext);

  return (event) => {
    // A press from a screen reader or a keyboard has no coordinates.
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const tap = { timeMs: clock.getNow().getTime(), x: pageX, y: pageY };
    if (lastTapRef.current && isDoubleTap(lastTapRef.current, tap)) return false;
    lastTapRef.current = tap;
    return true;
  };
}
