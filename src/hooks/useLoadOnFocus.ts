import { useEffect, useState } from 'react';

import { useIsScreenFocused } from './useIsActive';

export interface LoadState {
  status: 'loading' | 'ready' | 'failed';
  retry(): void;
}

/**
 * Runs `load` when the screen gains focus and when `load` changes. The status stays `ready` during
 * later loads, so that content does not flicker.
 */
export function useLoadOnFocus(load: () => Promise<unknown>): LoadState {
  const isFocused = useIsScreenFocused();
  const [status, setStatus] = useState<LoadState['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    load().then(
      () => isCurrent && setStatus('ready'),
      () => isCurrent && setStatus('failed'),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, load, retryCount]);

  return { status, retry: () => setRetryCount((count) => count + 1) };
}
