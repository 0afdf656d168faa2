import { type NavigationAction, useNavigation } from '@react-navigation/native';

/**
 * Returns a `dispatch` that acts on this screen's route instead of the top one. A screen that
 * closes after a write needs it, because Crisis can open above the screen during the write.
 */
export function useRouteDispatch(): (action: NavigationAction) => void {
  const navigation = useNavigation();
  return (action) => navigation.dispatch({ ...action, target: navigation.getState()?.key });
}
