import type { CallableName, CallableRequest, CallableResponse } from '../../contract/callables';
import { type FriendsApi, FriendsApiError } from '../services/friendsApi';
import type { StoreContext } from './storeContext';

/** A request repeated later than this after its failure is a new request, not a retry. */
export const RETRY_WINDOW_MS = 60 * 60_000;

type IdempotentName = 'sendPaw' | 'sendPreset' | 'regenerateCode' | 'removeFriend';

export interface FriendsClient {
  callServer: FriendsApi['callFunction'];
  /** Adds a `requestId`, which an equal request reuses until one of them succeeds. */
  callIdempotently<Name extends IdempotentName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

/** Returns a client that calls the server only with consent, and never during a deletion. */
export function createFriendsClient({ services, repositories }: StoreContext): FriendsClient {
  const unconfirmedRequests = new Map<string, { requestId: string; sentAtMs: number }>();

  async function callServer<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    // Read before each call: "delete all" can run between two steps of one operation.
    const [hasAccepted, isDeletionPending] = await Promise.all([
      repositories.friendsActivity.hasValue(),
      repositories.pendingDeletion.hasValue(),
    ]);
    if (!hasAccepted || isDeletionPending) throw new FriendsApiError('account_deleted');
    return services.friendsApi.callFunction(name, request);
  }

  return {
    callServer,
    async callIdempotently(name, request) {
      const key = JSON.stringify([name, request]);
      const sentAtMs = services.clock.getNow().getTime();
      const earlier = unconfirmedRequests.get(key);
      const isRetry = earlier && sentAtMs - earlier.sentAtMs < RETRY_WINDOW_MS;
      const requestId = isRetry ? earlier.requestId : services.random.createId();

      unconfirmedRequests.set(key, { requestId, sentAtMs });
      const response = await callServer(name, { ...request, requestId });
      unconfirmedRequests.delete(key);
      return response;
    },
  };
}
