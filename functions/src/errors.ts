import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { DomainErrorCode } from '../../contract/errors';

const STATUS_BY_CODE: Record<DomainErrorCode, FunctionsErrorCode> = {
  own_code: 'invalid-argument',
  not_found: 'not-found',
  self_full: 'failed-precondition',
  other_full: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  no_profile: 'failed-precondition',
  not_friends: 'permission-denied',
  duo_expired: 'failed-precondition',
  account_deleted: 'unauthenticated',
  unauthenticated: 'unauthenticated',
  invalid_request: 'invalid-argument',
};

export function createDomainError(code: DomainErrorCode): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code], code, { code });
}

export function isUserNotFoundError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === 'auth/user-not-found'
  );
}
