import { type FriendsApi, FriendsApiError } from '../services/friendsApi';
import type { StoreContext } from './storeContext';

export type CallServer = FriendsApi['callFunction'];

/** Returns a function that invokes a callable only with consent, and never during a deletion. */
export function createServerCaller(
  { services, repositories }: StoreContext,
  onSuccess: () => void,
): CallServer {
  return async (name, request) => {
    // Both values are read before each call, because "delete all" can run between two calls.
    const [hasConsent, isDeletionPending] = await Promise.all([
      repositories.friendsActivity.hasValue(),
      repositories.pendingDeletion.hasValue(),
    ]);
    if (isDeletionPending) throw new FriendsApiError('deletion_pending');
    if (!hasConsent) throw new FriendsApiError('no_consent');
    const response = await services.friendsApi.callFunction(name, request);
    onSuccess();
    return response;
  };
}
