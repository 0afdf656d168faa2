import { useEffect, useId } from 'react';

import { useIsActive } from './useIsActive';
import { useServices } from './useServices';

/** Keeps the display on while this screen is visible. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const isActive = useIsActive();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    keepAwake.keepScreenAwake(tag);
    return () => keepAwake.allowScreenSleep(tag);
  }, [isActive, keepAwake, tag]);
}
