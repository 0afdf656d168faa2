import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../hooks/useServices';
import type { StackParamList } from './routes';

/** The routes of which a screenshot must work on every phone. */
const CAPTURABLE_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof StackParamList>([
  'CardDisplay',
  'Situation',
]);

/** Keeps the app switcher covered, in the way that suits the focused route. */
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
