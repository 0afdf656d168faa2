import { useCallback, useState } from 'react';

import { logError } from '../domain/common/logError';
import { useEffectOnFocus } from './useIsActive';
import { useReadProblemStore } from './useStores';

export type LoadStatus = 'loading' | 'ready' | 'failed';

/**
 * Runs `loadData` when the screen gains focus, when `loadData` changes and when the user retries a failed
 * read. The status stays `ready` during later loads, so that content does not flicker.
 */
export function useLoadOnFocus(loadData: () => Promise<unknown>): LoadStatus {
  const [status, setStatus] = useState<LoadStatus>('loading');
  const retryCount = useReadProblemStore((state) => state.retryCount);

  const startLoad = useCallback(() => {
    let isCurrent = true;
    loadData().then(
      () => isCurrent && setStatus('ready'),
      (error: unknown) => {
        logError('Screen load', error);
        if (isCurrent) setStatus('failed');
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData]);
  useEffectOnFocus(startLoad, retryCount);

  return status;
}
