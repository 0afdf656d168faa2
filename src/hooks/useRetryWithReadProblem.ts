import { useEffect, useEffectEvent } from 'react';

import type { LoadState } from './useLoadOnFocus';
import { useReadProblemStore } from './useStores';

/** Repeats a card's failed `load` when the user retries in the screen's `ReadProblemNotice`. */
export function useRetryWithReadProblem(load: LoadState): void {
  const hasProblem = useReadProblemStore(({ problem }) => problem !== null);
  const retryIfFailed = useEffectEvent(() => {
    if (load.status === 'failed') load.retry();
  });

  useEffect(() => {
    if (!hasProblem) retryIfFailed();
  }, [hasProblem]);
}
