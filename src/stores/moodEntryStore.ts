import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { CheckInWrite } from '../domain/diary/checkIn';
import type { LocalDate } from '../schemas/datedRecord';
import type { MoodEntry, ScaleName } from '../schemas/moodEntry';
import { createDiaryReads, type DiaryReads } from './diaryReads';
import type { StoreContext } from './storeContext';

/** Holds the month and date selected in Diário. A null `date` means that no day is selected. */
export interface DiarySelection {
  month: string;
  date: LocalDate | null;
}

export interface MoodEntryState extends DiaryReads {
  /** Null selects the current day. */
  selection: DiarySelection | null;
  /** The month and year views display this scale. */
  scale: ScaleName;
  /** The entry of the latest `saveEntry` or `removeEntry` that succeeded. */
  lastChangedEntry: MoodEntry | null;
  setSelection(selection: DiarySelection | null): void;
  setScale(scale: ScaleName): void;
  /** Adds `entry`, or replaces `previous`, which has its id and may have another date. */
  saveEntry(entry: MoodEntry, previous?: MoodEntry): Promise<void>;
  removeEntry(entry: MoodEntry): Promise<void>;
  /** Applies `write` after the earlier writes of any check-in have settled. */
  applyCheckInWrite(write: CheckInWrite): Promise<void>;
}

export function createMoodEntryStore({
  services,
  repositories,
}: StoreContext): StoreApi<MoodEntryState> {
  const checkInMutex = new Mutex();
  /** The stored version of each check-in's entry. A write that failed does not change it. */
  const storedEntriesById = new Map<string, MoodEntry>();

  const writeEntry: MoodEntryState['saveEntry'] = (entry, previous) => {
    if (!previous) return repositories.moodEntries.saveRecord(entry);
    const updatedAt = services.clock.getNow().toISOString();
    return repositories.moodEntries.moveRecord(previous, { ...entry, updatedAt });
  };

  return createStore((set) => ({
    ...createDiaryReads(repositories, () => checkInMutex.waitForUnlock()),
    selection: null,
    scale: 'mood',
    lastChangedEntry: null,
    setSelection: (selection) => set({ selection }),
    setScale: (scale) => set({ scale }),
    async saveEntry(entry, previous) {
      await writeEntry(entry, previous);
      set({ lastChangedEntry: entry });
    },
    async removeEntry(entry) {
      await repositories.moodEntries.removeRecord(entry);
      set({ lastChangedEntry: entry });
    },
    applyCheckInWrite: ({ kind, entry }) =>
      checkInMutex.runExclusive(async () => {
        const storedEntry = storedEntriesById.get(entry.id);
        if (kind === 'removed') return repositories.moodEntries.removeRecord(storedEntry ?? entry);
        await writeEntry(entry, storedEntry);
        storedEntriesById.set(entry.id, entry);
      }),
  }));
}
