import { useCallback } from 'react';

import type { MoodHistory } from '../../domain/moodHistory';
import { type LoadState, useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useCheckInStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';

/** Reads the selected period on focus and when the date changes. */
export function useMoodHistory(): { history: MoodHistory | null; load: LoadState } {
  const { period, history, load: loadHistory } = useCheckInStore((state) => state);
  const today = useToday();
  const load = useLoadOnFocus(
    useCallback(() => loadHistory(period, today), [loadHistory, period, today]),
  );
  return { history: load.status === 'ready' ? history : null, load };
}
