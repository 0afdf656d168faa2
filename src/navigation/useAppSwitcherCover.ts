import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../hooks/useServices';
import type { RouteDefinitions } from './defineRoute';
import { cardRoutes } from './routes/cardRoutes';

/**
 * Returns whether screenshots must work on `route`, including on Android 12 and earlier. `CardDisplay`
 * also shows phrases and conversation lines, which are private and are not cards.
 */
function isRouteCapturable(route: { name: string; params?: object } | undefined): boolean {
  if (route?.name === 'Situation') return true;
  if (route?.name !== 'CardDisplay') return false;
  const routes: RouteDefinitions = cardRoutes;
  return routes[route.name]?.getAccessLevel(route.params) !== 'private';
}

/** Hides the app in the app switcher, and keeps screenshots possible on cards and situations. */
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
    () => navigationRef.isReady() && isRouteCapturable(navigationRef.getCurrentRoute()),
  );

  useEffect(() => screenPrivacy.coverAppSwitcher({ isCapturable }), [isCapturable, screenPrivacy]);
}
