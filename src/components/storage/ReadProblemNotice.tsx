import type { ReactElement } from 'react';

import { useReadProblemStore, useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

/** Says that some stored data could not be read. `onRetry` repeats the screen's own reads. */
export function ReadProblemNotice({ onRetry }: { onRetry?(): void }): ReactElement | null {
  const { problem, clear, dismiss } = useReadProblemStore((state) => state);
  const reloadSession = useSessionStore((state) => state.reload);
  if (!problem) return null;

  function retryReads(): void {
    clear();
    void reloadSession();
    onRetry?.();
  }

  return (
    <Notice message={translate(`common.readProblem.${problem}`)}>
      {problem === 'read_failed' ? (
        <TextLink tone="accent" label={translate('common.retry')} onPress={retryReads} />
      ) : (
        <TextLink tone="accent" label={translate('common.readProblem.dismiss')} onPress={dismiss} />
      )}
    </Notice>
  );
}
