import type { ReactElement } from 'react';

import { useRetryReads } from '../../hooks/useRetryReads';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Reports a failed read. Its link repeats the reads of the session and of the focused screen. */
export function ReadFailureNotice(): ReactElement {
  const retryReads = useRetryReads();
  return (
    <Notice
      message={translate('common.readProblem.read_failed')}
      action={{ label: translate('common.retry'), onPress: retryReads }}
    />
  );
}
