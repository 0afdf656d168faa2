import type { ComponentProps, ReactElement } from 'react';

import { ReadProblemNotice } from '../storage/ReadProblemNotice';
import { Skeleton } from '../ui/Skeleton';
import { SituationFilterBar } from './SituationFilterBar';
import { SituationList } from './SituationList';
import { useLoadSituationMarks } from './useLoadSituationMarks';
import { useSituationFilter } from './useSituationFilter';

/**
 * Adds filters to `SituationList`. After a failed read, it lists the situations without their
 * marks.
 */
export function FilteredSituationList({
  situations,
  children,
  ...listProps
}: ComponentProps<typeof SituationList>): ReactElement {
  const isLoading = useLoadSituationMarks() === 'loading';
  const filtered = useSituationFilter(situations);
  return (
    <SituationList
      {...listProps}
      situations={isLoading ? [] : filtered.matches}
      isStartedFromFirst={filtered.filter === 'review'}
    >
      {children}
      <ReadProblemNotice />
      {isLoading && <Skeleton />}
      {!isLoading && situations.length > 0 && <SituationFilterBar {...filtered} />}
    </SituationList>
  );
}
