import { createStore, type StoreApi } from 'zustand';

import {
  createMoodHistory,
  getReadRange,
  sortNewestFirst,
  type MoodHistory,
  type Period,
} from '../domain/diary/moodHistory';
import type { LocalDate } from '../schemas/datedRecord';
import type { MoodEntry } from '../schemas/moodEntry';
import type { StoreContext } from './storeContext';

export interface CheckInState {
  /** The chart and the list show the same period. */
  period: Period;
  /** Null until Diário opens: Home only writes. */
  history: MoodHistory | null;
  setPeriod(period: Period): void;
  loadHistory(period: Period, today: LocalDate): Promise<void>;
  /** Adds `entry`, or replaces the entry that has its id. */
  saveEntry(entry: MoodEntry): Promise<void>;
  removeEntry(entry: MoodEntry): Promise<void>;
}

export function createCheckInStore({ repositories }: StoreContext): StoreApi<CheckInState> {
  let loadCount = 0;
  let writeCount = 0;

  async function readHistory(period: Period, today: LocalDate): Promise<MoodHistory> {
    const { firstDate, lastDate } = getReadRange(period, today);
    const initialWriteCount = writeCount;
    const entries = await repositories.moodEntries.readRange(firstDate, lastDate);
    // A write that finished during the read may be missing from `entries`.
    if (writeCount !== initialWriteCount) return readHistory(period, today);
    return createMoodHistory(period, today, entries);
  }

  return createStore((set, get) => {
    function replaceEntry(id: string, replacements: MoodEntry[]): void {
      writeCount += 1;
      const { history } = get();
      if (!history) return;
      const otherEntries = history.entries.filter((entry) => entry.id !== id);
      set({
        history: { ...history, entries: sortNewestFirst([...replacements, ...otherEntries]) },
      });
    }

    return {
      period: 7,
      history: null,
      setPeriod: (period) => set({ period }),
      async loadHistory(period, today) {
        const loadNumber = ++loadCount;
        const history = await readHistory(period, today);
        if (loadNumber === loadCount) set({ history });
      },
      async saveEntry(entry) {
        await repositories.moodEntries.saveRecord(entry);
        replaceEntry(entry.id, [entry]);
      },
      async removeEntry(entry) {
        await repositories.moodEntries.removeRecord(entry);
        replaceEntry(entry.id, []);
      },
    };
  });
}
