import { useEffect } from 'react';

import { getRemovalTimeMs, getRetryTimeMs } from '../../domain/lock/lockRules';
import { useServices } from '../../hooks/useServices';
import { useLockStore } from '../../hooks/useStores';
import type { LockState } from '../../stores/lockStore';

/** Returns `Infinity` when no deadline is ahead. */
function selectNextDeadlineMs({ lock, reset, checkedAtMs }: LockState): number {
  const deadlinesMs = [getRetryTimeMs(lock), getRemovalTimeMs(reset)];
  return Math.min(
    ...deadlinesMs.filter((timeMs): timeMs is number => timeMs !== null && timeMs > checkedAtMs),
  );
}

/**
 * Runs the timers of the background timeout, the retry delay and the pending reset. It is outside the
 * navigator, so that the timeout also runs on the fatal error screen.
 */
export function LockTimers(): null {
  const { clock, lifecycle } = useServices();
  const handleForegroundChange = useLockStore((state) => state.handleForegroundChange);
  const checkDeadlines = useLockStore((state) => state.checkDeadlines);
  const deadlineMs = useLockStore(selectNextDeadlineMs);
  const checkedAtMs = useLockStore((state) => state.checkedAtMs);

  useEffect(() => lifecycle.onChange(handleForegroundChange), [handleForegroundChange, lifecycle]);

  // `checkedAtMs` schedules the timer again when it fired before the wall clock's deadline.
  useEffect(() => {
    if (deadlineMs === Infinity) return;
    const timeoutId = setTimeout(checkDeadlines, deadlineMs - clock.getNow().getTime());
    return () => clearTimeout(timeoutId);
  }, [checkDeadlines, checkedAtMs, clock, deadlineMs]);

  return null;
}
