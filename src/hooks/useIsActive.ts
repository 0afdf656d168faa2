import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}

/** Unlike `useIsFocused`, it also works on the error screen, which is outside the navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (handleChange: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', handleChange);
      const unsubscribeBlur = navigation?.addListener('blur', handleChange);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Returns whether the user can see this screen. A covered screen stays mounted. */
export function useIsActive(): boolean {
  const isFocused = useIsScreenFocused();
  return useIsForeground() && isFocused;
}
