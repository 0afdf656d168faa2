import { FirebaseError } from 'firebase/app';

import { errorDetailsSchema } from '../../contract/errors';
import { FriendsApiError, type FriendsApiErrorCode } from './friendsApi';

/** Token refresh failures after which the session can never be used again. */
const REVOKED_SESSION_ERROR_CODES = [
  'auth/user-token-expired',
  'auth/user-not-found',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

function getErrorCode(error: unknown): FriendsApiErrorCode {
  if (!(error instanceof FirebaseError)) return 'unreachable';
  if (REVOKED_SESSION_ERROR_CODES.includes(error.code)) return 'account_deleted';
  if (error.code === 'functions/deadline-exceeded') return 'timeout';

  const details = errorDetailsSchema.safeParse('details' in error ? error.details : undefined);
  return details.success ? details.data.code : 'unreachable';
}

export function convertToFriendsApiError(error: unknown): FriendsApiError {
  if (error instanceof FriendsApiError) return error;
  return new FriendsApiError(getErrorCode(error), { cause: error });
}

export function isAccountDeletedError(error: unknown): boolean {
  return convertToFriendsApiError(error).code === 'account_deleted';
}
