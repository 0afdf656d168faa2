import { useRef, useState } from 'react';

import { logError } from '../domain/common/logError';

interface Action<Args extends unknown[]> {
  /** Never rejects. A call made while an earlier one is pending is ignored. */
  runAction(...args: Args): Promise<void>;
  isPending: boolean;
  /** The rejection of the latest run, or null. */
  error: Error | null;
}

/** Tracks an asynchronous action that the user starts, such as a save. */
export function useAction<Args extends unknown[]>(
  performAction: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await performAction(...args);
    } catch (cause) {
      logError('User action', cause);
      setError(cause instanceof Error ? cause : new Error(String(cause)));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { runAction, isPending, error };
}
