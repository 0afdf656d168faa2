import type { PropsWithChildren, ReactNode } from 'react';

import type { LoadState } from '../../hooks/useLoadOnFocus';
import { useReadProblemStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { TextLink } from '../ui/TextLink';

interface LoadGateProps extends PropsWithChildren {
  load: LoadState;
  skeletonRowCount?: number;
}

/** Shows `children` once `load` has succeeded, so that a failed read never looks like no data. */
export function LoadGate({ load, skeletonRowCount, children }: LoadGateProps): ReactNode {
  const clearProblem = useReadProblemStore((state) => state.clear);
  if (load.status === 'ready') return children;
  if (load.status === 'loading') return <Skeleton rowCount={skeletonRowCount} />;

  function retryLoad(): void {
    clearProblem();
    load.retry();
  }

  return (
    <Notice message={translate('common.readProblem.read_failed')}>
      <TextLink tone="accent" label={translate('common.retry')} onPress={retryLoad} />
    </Notice>
  );
}
