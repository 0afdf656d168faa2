import { createStore, type StoreApi } from 'zustand';

import {
  completeMission,
  createDailyMission,
  reopenMission,
  selectLevel,
  swapMission,
} from '../domain/mission/mission';
import { getMissions } from '../content/bundledContent';
import type { Mission, MissionLevel } from '../schemas/content';
import type { DailyMission } from '../schemas/dailyMission';
import type { LocalDate } from '../schemas/datedRecord';
import type { StoreContext } from './storeContext';

export interface MissionState {
  /** A date is absent until it is loaded, and null when it has no record. */
  recordsByDate: Partial<Record<LocalDate, DailyMission | null>>;
  loadMission(date: LocalDate): Promise<void>;
  /** Stores the mission that `date` offers, so that Home shows it. */
  chooseMission(date: LocalDate): Promise<void>;
  selectLevel(date: LocalDate, level: MissionLevel): Promise<void>;
  swapMission(date: LocalDate): Promise<void>;
  completeMission(date: LocalDate, customText?: string): Promise<void>;
  reopenMission(date: LocalDate): Promise<void>;
}

type MissionChange = (missions: Mission[], record: DailyMission) => DailyMission;

export function createMissionStore({ repositories }: StoreContext): StoreApi<MissionState> {
  return createStore((set, get) => {
    function setRecord(date: LocalDate, record: DailyMission | null): void {
      set(({ recordsByDate }) => ({ recordsByDate: { ...recordsByDate, [date]: record } }));
    }

    /**
     * Calls `applyChange` with the stored record, so that concurrent actions do not overwrite each
     * other.
     */
    async function updateRecord(date: LocalDate, applyChange: MissionChange): Promise<void> {
      const missions = getMissions();
      let record = applyChange(missions, createDailyMission(missions, date));
      await repositories.dailyMissions.mergeRecords([record], (stored) => {
        record = applyChange(missions, stored);
        return record;
      });
      setRecord(date, record);
    }

    return {
      recordsByDate: {},
      async loadMission(date) {
        const records = await repositories.dailyMissions.readRange(date, date);
        setRecord(date, records.at(-1) ?? null);
      },
      chooseMission: (date) => updateRecord(date, (_missions, record) => record),
      selectLevel: (date, level) =>
        updateRecord(date, (missions, record) => selectLevel(missions, record, level)),
      swapMission: (date) => updateRecord(date, swapMission),
      completeMission: (date, customText) =>
        updateRecord(date, (missions, record) =>
          completeMission(missions, record, customText ?? null),
        ),
      reopenMission: (date) => updateRecord(date, reopenMission),
    };
  });
}
