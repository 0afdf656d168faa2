import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRouteActions } from '../../hooks/useRouteActions';

/** A private route with no content: it shows the lock, and closes itself once that opens. */
export function UnlockScreen(_props: StaticScreenProps<{ isDark: boolean }>): null {
  const closeScreen = useEffectEvent(useRouteActions().closeScreen);
  useEffect(() => closeScreen(), []);
  return null;
}
