import { useCallback } from 'react';

import { type LoadStatus, useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore, useReviewStore } from '../../hooks/useStores';

/** Loads the seen ids and the review list, which situation rows and their filters show. */
export function useLoadSituationMarks(): LoadStatus {
  const loadSeenIds = usePracticeStore((state) => state.loadSeenIds);
  const loadReviewIds = useReviewStore((state) => state.loadReviewIds);
  return useLoadOnFocus(
    useCallback(() => Promise.all([loadSeenIds(), loadReviewIds()]), [loadSeenIds, loadReviewIds]),
  );
}
