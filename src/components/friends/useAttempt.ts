import { useEffect } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { isRetryableError } from '../../services/friendsApi';
import type { FriendsAction } from '../../stores/friendsActions';
import { type Attempt, isAttemptOf } from '../../stores/friendsAttempts';

/**
 * Returns the latest attempt of the action `name`. On unmount, a success or a refusal has been shown
 * and is dismissed. A pending attempt, or a failure that the user can retry, stays in the store.
 */
export function useAttempt<Name extends FriendsAction['name']>(
  name: Name,
  friendId?: string,
): Attempt<Extract<FriendsAction, { name: Name }>> | undefined {
  const dismissAttempts = useFriendsStore((state) => state.dismissAttempts);

  useEffect(
    () => () =>
      dismissAttempts(
        (attempt) =>
          isAttemptOf(attempt, name, friendId) &&
          (attempt.status === 'succeeded' ||
            (attempt.status === 'failed' && !isRetryableError(attempt.error))),
      ),
    [dismissAttempts, name, friendId],
  );

  return useFriendsStore(({ attempts }) =>
    attempts.find((attempt) => isAttemptOf(attempt, name, friendId)),
  );
}
