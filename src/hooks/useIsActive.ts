import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}

interface FocusSource {
  subscribeToFocus(handleChange: () => void): () => void;
  isFocused(): boolean;
}

/** Unlike the navigator's hooks, it also works on the error screen, which is outside the navigator. */
function useFocusSource(): FocusSource {
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => ({
      subscribeToFocus(handleChange) {
        const unsubscribeFocus = navigation?.addListener('focus', handleChange);
        const unsubscribeBlur = navigation?.addListener('blur', handleChange);
        return () => {
          unsubscribeFocus?.();
          unsubscribeBlur?.();
        };
      },
      isFocused: () => navigation?.isFocused() ?? true,
    }),
    [navigation],
  );
}

/**
 * Renders the caller on each change of focus. A screen should use `useEffectOnFocus`, which does
 * not.
 */
export function useIsScreenFocused(): boolean {
  const { subscribeToFocus, isFocused } = useFocusSource();
  return useSyncExternalStore(subscribeToFocus, isFocused);
}

/**
 * Runs `runEffect` when the screen gains focus and when `runEffect` or `repeatKey` changes, and its
 * cleanup on blur. A change of focus does not render the caller.
 */
export function useEffectOnFocus(runEffect: () => () => void, repeatKey?: number): void {
  const { subscribeToFocus, isFocused } = useFocusSource();
  useEffect(() => {
    let cleanUp: (() => void) | undefined;
    function applyFocus(): void {
      if (isFocused()) {
        cleanUp ??= runEffect();
      } else {
        cleanUp?.();
        cleanUp = undefined;
      }
    }
    applyFocus();
    const unsubscribe = subscribeToFocus(applyFocus);
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [isFocused, repeatKey, runEffect, subscribeToFocus]);
}

/** Returns whether the user can see this screen. A covered screen stays mounted. */
export function useIsActive(): boolean {
  const isFocused = useIsScreenFocused();
  return useIsForeground() && isFocused;
}
