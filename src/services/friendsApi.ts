import type { CallableName, CallableRequest, CallableResponse } from '../../contract/callables';
import type { DomainErrorCode } from '../../contract/errors';

export type FriendsApiErrorCode =
  | DomainErrorCode
  /** A missing network, a failing server or an invalid response. */
  | 'unreachable'
  | 'timeout'
  | 'not_configured'
  /** The user has not accepted Friends, so the app did not send the call. */
  | 'no_consent'
  /** The server part of "delete all" has not finished, so the app did not send the call. */
  | 'deletion_pending';

export class FriendsApiError extends Error {
  readonly code: FriendsApiErrorCode;

  constructor(code: FriendsApiErrorCode, options?: ErrorOptions) {
    super(`friends API failed with code ${code}`, options);
    this.name = 'FriendsApiError';
    this.code = code;
  }
}

const RETRYABLE_CODES: FriendsApiErrorCode[] = ['timeout', 'unreachable', 'unauthenticated'];

/** Returns false when the server rejected the request itself, so that a retry would fail again. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof FriendsApiError) || RETRYABLE_CODES.includes(error.code);
}

/** Every method rejects only with a `FriendsApiError`. */
export interface FriendsApi {
  /** Restores the stored anonymous session, or creates one. */
  signIn(): Promise<void>;

  /**
   * Signs in if necessary, then invokes the callable `name`. A session whose auth user no longer
   * exists is replaced; the caller sees `no_profile`, and `createProfile` then succeeds.
   */
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;

  /**
   * Deletes the server rows and the auth user, then signs out. Never creates an identity, and
   * resolves when there is no session or the auth user is already deleted. After a rejection the
   * session is kept, so the call can be repeated.
   */
  deleteAccount(): Promise<void>;
}

/** Returns the API of a build that has no Firebase settings. */
export function createUnconfiguredFriendsApi(): FriendsApi {
  const rejectAsUnconfigured = (): Promise<never> =>
    Promise.reject(new FriendsApiError('not_configured'));

  return {
    signIn: rejectAsUnconfigured,
    callFunction: rejectAsUnconfigured,
    deleteAccount: () => Promise.resolve(),
  };
}
