import { useEffect, useState } from 'react';

import { selectIsDeletionPending } from '../stores/deletionStore';
import { useIsForeground } from './useIsActive';
import { useServices } from './useServices';
import { useDeletionStore } from './useStores';

export const DELETION_RETRY_INTERVAL_MS = 60_000;

/** Attempts the server part of "delete all" on each network or lifecycle change, and at intervals. */
export function usePendingDeletion(): void {
  const { network } = useServices();
  const isPending = useDeletionStore(selectIsDeletionPending);
  const resumeServerDeletion = useDeletionStore((state) => state.resumeServerDeletion);
  const isForeground = useIsForeground();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => (isPending ? network.watchStatus(setIsOnline) : undefined), [isPending, network]);

  useEffect(() => {
    if (!isPending || isOnline === null) return;
    const attemptDeletion = (): void => void resumeServerDeletion({ isOnline });
    // The attempt on leaving the foreground is the last one before the app may be closed.
    attemptDeletion();
    if (!isForeground) return;
    const intervalId = setInterval(attemptDeletion, DELETION_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground, isOnline, isPending, resumeServerDeletion]);
}
