import { useCallback } from 'react';

import type { MoodHistory } from '../../domain/diary/moodHistory';
import { useLoadOnFocus, type LoadStatus } from '../../hooks/useLoadOnFocus';
import { useCheckInStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';

/** Reads the selected period on focus and when the date changes. */
export function useMoodHistory(): { history: MoodHistory | null; loadStatus: LoadStatus } {
  const { period, history, loadHistory: loadHistory } = useCheckInStore((state) => state);
  const today = useToday();
  const loadStatus = useLoadOnFocus(
    useCallback(() => loadHistory(period, today), [loadHistory, period, today]),
  );
  return { history: loadStatus === 'ready' ? history : null, loadStatus };
}
