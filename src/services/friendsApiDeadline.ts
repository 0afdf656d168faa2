import { FriendsApiError } from './friendsApi';

export const FRIENDS_API_TIMEOUT_MS = 10_000;

/**
 * Runs `task` and rejects with `timeout` after `FRIENDS_API_TIMEOUT_MS`. The task keeps running,
 * so it calls `assertWithinDeadline` before each step that must not start late.
 */
export async function runWithDeadline<Result>(
  task: (assertWithinDeadline: () => void) => Promise<Result>,
): Promise<Result> {
  let timeoutError: FriendsApiError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      timeoutError = new FriendsApiError('timeout');
      reject(timeoutError);
    }, FRIENDS_API_TIMEOUT_MS);
  });
  const assertWithinDeadline = (): void => {
    if (timeoutError) throw timeoutError;
  };

  try {
    return await Promise.race([task(assertWithinDeadline), deadline]);
  } finally {
    clearTimeout(timer);
  }
}
