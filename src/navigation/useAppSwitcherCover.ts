import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../hooks/useServices';
import type { StackParamList } from './routes';

/** Screenshots must work on these routes, including on Android 12 and earlier. */
const CAPTURABLE_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof StackParamList>([
  'CardDisplay',
  'Situation',
]);

/**
 * Hides the app in the app switcher, and keeps screenshots possible on `CAPTURABLE_ROUTE_NAMES`.
 */
export function useAppSwitcherCover(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const { screenPrivacy } = useServices();
  const subscribe = useCallback(
    (handleChange: () => void) => navigationRef.addListener('state', handleChange),
    [navigationRef],
  );
  const isCapturable = useSyncExternalStore(
    subscribe,
    () =>
      navigationRef.isReady() &&
      CAPTURABLE_ROUTE_NAMES.has(navigationRef.getCurrentRoute()?.name ?? ''),
  );

  useEffect(() => screenPrivacy.coverAppSwitcher({ isCapturable }), [isCapturable, screenPrivacy]);
}
