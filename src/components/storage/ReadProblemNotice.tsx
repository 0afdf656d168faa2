import type { ReactElement } from 'react';

import { useReadProblemStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { ReadFailureNotice } from './ReadFailureNotice';

/**
 * Reports stored data that could not be read. On a screen with a `LoadGate`, render it inside the
 * gate.
 */
export function ReadProblemNotice(): ReactElement | null {
  const { problem, dismissReadProblem } = useReadProblemStore((state) => state);
  if (!problem) return null;
  if (problem === 'read_failed') return <ReadFailureNotice />;

  return (
    <Notice
      message={translate(`common.readProblem.${problem}`)}
      action={{ label: translate('common.dismissNotice'), onPress: dismissReadProblem }}
    />
  );
}
