import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { FriendsApiError, type FriendsApiErrorCode } from '../../services/friendsApi';
import { Notice } from '../ui/Notice';

const RETRYABLE_CODES: FriendsApiErrorCode[] = ['timeout', 'unreachable', 'unauthenticated'];

interface FriendsErrorNoticeProps {
  error: Error | null;
  /** The limit that `rate_limited` stands for in this call. */
  rateLimit?: 'paw' | 'preset' | 'guess';
  onRetry(): void;
}

/** Says why a call failed, and offers a retry where one can help. */
export function FriendsErrorNotice({
  error,
  rateLimit,
  onRetry,
}: FriendsErrorNoticeProps): ReactElement | null {
  if (!error) return null;
  // The only other rejection is that of the storage read which precedes each call.
  const code = error instanceof FriendsApiError ? error.code : null;
  const errorKey = code ? (`friends.errors.${code}` as const) : 'common.readProblem.read_failed';
  const key =
    code === 'rate_limited' && rateLimit ? (`friends.rateLimits.${rateLimit}` as const) : errorKey;
  const isRetryable = !code || RETRYABLE_CODES.includes(code);

  return (
    <Notice
      message={translate(key)}
      action={isRetryable ? { label: translate('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
