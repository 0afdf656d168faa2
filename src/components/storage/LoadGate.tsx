import type { PropsWithChildren, ReactNode } from 'react';

import type { LoadStatus } from '../../hooks/useLoadOnFocus';
import { Skeleton } from '../ui/Skeleton';
import { ReadFailureNotice } from './ReadFailureNotice';

interface LoadGateProps extends PropsWithChildren {
  status: LoadStatus;
  skeletonRowCount?: number;
}

/**
 * Renders `children` only after a successful load, so a failed read is never displayed as empty
 * data.
 */
export function LoadGate({ status, skeletonRowCount, children }: LoadGateProps): ReactNode {
  if (status === 'loading') return <Skeleton rowCount={skeletonRowCount} />;
  return status === 'failed' ? <ReadFailureNotice /> : children;
}
