import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';

interface RouteActions {
  closeScreen(): void;
  replaceScreen<Name extends keyof ReactNavigation.RootParamList>(
    name: Name,
    params: ReactNavigation.RootParamList[Name],
  ): void;
}

/**
 * Returns navigation actions that target this screen's route instead of the top one. Use them after
 * a write, because Crisis can open above the screen while the write is pending.
 */
export function useRouteActions(): RouteActions {
  const navigation = useNavigation();

  function dispatchToRoute(action: NavigationAction): void {
    navigation.dispatch({ ...action, target: navigation.getState()?.key });
  }

  return {
    closeScreen: () => dispatchToRoute(StackActions.pop()),
    replaceScreen: (name, params) => dispatchToRoute(StackActions.replace(name, params)),
  };
}
