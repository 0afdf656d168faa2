import { useCallback } from 'react';

import type { DailyMission } from '../schemas/dailyMission';
import type { LocalDate } from '../schemas/datedRecord';
import { type LoadState, useLoadOnFocus } from './useLoadOnFocus';
import { useMissionStore } from './useStores';
import { useToday } from './useToday';

export const CUSTOM_MISSION_DRAFT_KEY = 'mission.customText';

interface DailyMissionState {
  today: LocalDate;
  /** Null until `load` is ready, and when today has no record. */
  record: DailyMission | null;
  load: LoadState;
}

/** Runs the store action `actionName` for today, on focus and when the date changes. */
export function useDailyMission(actionName: 'load' | 'open'): DailyMissionState {
  const today = useToday();
  const loadDate = useMissionStore((state) => state[actionName]);
  const record = useMissionStore(({ recordsByDate }) => recordsByDate[today]);
  const load = useLoadOnFocus(useCallback(() => loadDate(today), [loadDate, today]));
  if (load.status === 'failed') return { today, record: null, load };
  const status = record === undefined ? 'loading' : 'ready';
  return { today, record: record ?? null, load: { ...load, status } };
}
