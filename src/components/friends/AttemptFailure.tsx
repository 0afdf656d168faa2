import type { ReactElement } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { isRetryableError } from '../../services/friendsApi';
import type { Attempt } from '../../stores/friendsAttempts';
import { Notice } from '../ui/Notice';
import { describeFriendsError } from './describeFriendsError';

interface AttemptFailureProps {
  attempt: Attempt | undefined;
  /** Replaces the default first sentence of the message, which names the unconfirmed action. */
  subject?: string;
  onRetrySuccess?(): void;
}

/** Shows why `attempt` failed. A retryable failure stays until the user retries or dismisses it. */
export function AttemptFailure({
  attempt,
  subject,
  onRetrySuccess,
}: AttemptFailureProps): ReactElement | null {
  const retryAttempt = useFriendsStore((state) => state.retryAttempt);
  const dismissAttempts = useFriendsStore((state) => state.dismissAttempts);
  if (attempt?.status !== 'failed') return null;

  const { name } = attempt.action;
  const cause = describeFriendsError(attempt.error, name);
  if (!isRetryableError(attempt.error)) return <Notice message={cause} />;

  const handleRetry = async (): Promise<void> => {
    if (await retryAttempt(attempt)) onRetrySuccess?.();
  };
  return (
    <Notice
      message={`${subject ?? translate(`friends.unconfirmed.${name}`)} ${cause}`}
      action={{ label: translate('common.retry'), onPress: handleRetry }}
      secondaryAction={{
        label: translate('common.dismissNotice'),
        onPress: () => dismissAttempts((other) => other === attempt),
      }}
    />
  );
}
