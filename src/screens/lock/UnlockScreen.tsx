import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRouteActions } from '../../hooks/useRouteActions';

/**
 * This private route has no content: `RouteFrame` shows the lock, and the route closes after an
 * unlock.
 */
export function UnlockScreen(_props: StaticScreenProps<{ isDark: boolean }>): null {
  const closeScreen = useEffectEvent(useRouteActions().closeScreen);
  useEffect(() => closeScreen(), []);
  return null;
}
