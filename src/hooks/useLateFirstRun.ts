import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStore } from './useStores';

/**
 * Starts first run when storage reports a fresh install after `STARTUP_TIMEOUT_MS`. That closes
 * every screen, so it waits until Home is focused and interrupts neither Crisis nor SOS.
 */
export function useLateFirstRun(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const isFirstRunDue = useSessionStore((state) => state.isFirstRunDue);
  const startFirstRun = useSessionStore((state) => state.startFirstRun);

  useEffect(() => {
    if (!isFirstRunDue) return;
    function startIfOnHome(): void {
      if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Home')
        startFirstRun();
    }
    startIfOnHome();
    return navigationRef.addListener('state', startIfOnHome);
  }, [isFirstRunDue, navigationRef, startFirstRun]);
}
