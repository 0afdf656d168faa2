import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate, getMsUntilMidnight } from '../domain/common/dates';
import type { LocalDate } from '../schemas/datedRecord';
import { useServices } from './useServices';

/** Returns the local date. It changes at midnight and on return from the background. */
export function useToday(): LocalDate {
  const { clock, lifecycle } = useServices();

  const subscribe = useCallback(
    (handleChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function refreshDate(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(refreshDate, getMsUntilMidnight(clock.getNow()));
        handleChange();
      }
      refreshDate();
      const unsubscribe = lifecycle.onChange(refreshDate);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );

  return useSyncExternalStore(subscribe, () => getLocalDate(clock.getNow()));
}
