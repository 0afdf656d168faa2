import { useMemo, useState } from 'react';

import { usePracticeStore, useReviewStore } from '../../hooks/useStores';
import type { SituationSummary } from '../../schemas/content';

export const SITUATION_FILTERS = ['all', 'unseen', 'review'] as const;
export type SituationFilter = (typeof SITUATION_FILTERS)[number];

export interface FilteredSituations<Item = SituationSummary> {
  filter: SituationFilter;
  setFilter(filter: SituationFilter): void;
  /** The situations that pass `filter`, in their original order. */
  matches: readonly Item[];
}

/** Holds a list's filter. The screen loads the marks with `useLoadSituationMarks`. */
export function useSituationFilter<Item extends SituationSummary>(
  situations: readonly Item[],
): FilteredSituations<Item> {
  const [filter, setFilter] = useState<SituationFilter>('all');
  const seenIds = usePracticeStore((state) => state.seenIds);
  const reviewIds = useReviewStore((state) => state.reviewIds);
  const matches = useMemo(() => {
    if (filter === 'all') return situations;
    return situations.filter(({ id }) =>
      filter === 'unseen' ? !seenIds.has(id) : reviewIds.has(id),
    );
  }, [situations, filter, seenIds, reviewIds]);
  return { filter, setFilter, matches };
}
