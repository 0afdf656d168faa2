import { useState } from 'react';

import { logError } from '../domain/common/logError';

interface ExternalApp<Args extends unknown[]> {
  openApp(...args: Args): Promise<void>;
  hasFailed: boolean;
}

/**
 * Tracks the opening of another app, such as the dialer. Unlike `useAction`, it never ignores a
 * call, because the system can leave the promise pending and the user must be able to retry.
 */
export function useExternalApp<Args extends unknown[]>(
  openTarget: (...args: Args) => Promise<void>,
): ExternalApp<Args> {
  const [hasFailed, setHasFailed] = useState(false);
  return {
    hasFailed,
    openApp(...args) {
      setHasFailed(false);
      return openTarget(...args).catch((error: unknown) => {
        logError('Opening another app', error);
        setHasFailed(true);
      });
    },
  };
}
