import type { ReactElement } from 'react';

import { useReadProblemStore, useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Says that a read failed. Its link repeats the reads of the session and of the visible screen. */
export function ReadFailureNotice(): ReactElement {
  const retry = useReadProblemStore((state) => state.clearReadProblem);
  const reloadSession = useSessionStore((state) => state.reloadSession);

  function retryReads(): void {
    retry();
    void reloadSession();
  }

  return (
    <Notice
      message={translate('common.readProblem.read_failed')}
      action={{ label: translate('common.retry'), onPress: retryReads }}
    />
  );
}
