import pTimeout from 'p-timeout';

import { FriendsApiError } from './friendsApi';

export const FRIENDS_API_TIMEOUT_MS = 10_000;

/**
 * Runs `task` and rejects with `timeout` after `FRIENDS_API_TIMEOUT_MS`. The task keeps running,
 * so it calls `assertNotTimedOut` before each step that must not start late.
 */
export function runWithTimeout<Result>(
  task: (assertNotTimedOut: () => void) => Promise<Result>,
): Promise<Result> {
  let isTimedOut = false;

  function assertNotTimedOut(): void {
    if (isTimedOut) throw new FriendsApiError('timeout');
  }

  return pTimeout(task(assertNotTimedOut), {
    milliseconds: FRIENDS_API_TIMEOUT_MS,
    fallback: () => {
      isTimedOut = true;
      throw new FriendsApiError('timeout');
    },
  });
}
