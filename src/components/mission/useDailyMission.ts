import { useCallback } from 'react';

import { useLoadOnFocus, type LoadStatus } from '../../hooks/useLoadOnFocus';
import { useMissionStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import type { DailyMission } from '../../schemas/dailyMission';
import type { LocalDate } from '../../schemas/datedRecord';

interface DailyMissionState {
  today: LocalDate;
  /** Null until `loadStatus` is `ready`, and when today has no record. */
  record: DailyMission | null;
  loadStatus: LoadStatus;
}

/** Loads today's record, on focus and when the date changes. */
export function useDailyMission(): DailyMissionState {
  const today = useToday();
  const loadMission = useMissionStore((state) => state.loadMission);
  const record = useMissionStore(({ recordsByDate }) => recordsByDate[today]);
  const loadStatus = useLoadOnFocus(useCallback(() => loadMission(today), [loadMission, today]));
  if (loadStatus === 'failed') return { today, record: null, loadStatus };
  return { today, record: record ?? null, loadStatus: record === undefined ? 'loading' : 'ready' };
}
