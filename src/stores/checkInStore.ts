import { createStore, type StoreApi } from 'zustand';

import {
  getLastDate,
  getReadRange,
  type MoodHistory,
  type Period,
  sortNewestFirst,
} from '../domain/moodHistory';
import type { ReportData, ReportOptions } from '../domain/report';
import { buildReportHtml } from '../domain/reportHtml/buildReportHtml';
import { translate } from '../i18n/translate';
import * as wording from '../repositories/screenerContent';
import type { LocalDate } from '../schemas/datedRecord';
import type { MoodEntry } from '../schemas/moodEntry';
import type { StoreContext } from './storeContext';

export interface CheckInState {
  /** The chart and the list show the same period. */
  period: Period;
  /** Null until Diário opens: Home only writes. */
  history: MoodHistory | null;
  reportData: ReportData | null;
  setPeriod(period: Period): void;
  load(period: Period, today: LocalDate): Promise<void>;
  /** Adds `entry`, or replaces the entry that has its id. */
  saveEntry(entry: MoodEntry): Promise<void>;
  removeEntry(entry: MoodEntry): Promise<void>;
  loadReport(period: Period, today: LocalDate): Promise<void>;
  /** Opens the share sheet with the PDF. It also resolves when the user cancels. */
  shareReport(data: ReportData, options: ReportOptions, nickname: string): Promise<void>;
}

export function createCheckInStore({
  services,
  repositories,
}: StoreContext): StoreApi<CheckInState> {
  let loadCount = 0;
  let reportLoadCount = 0;
  let writeCount = 0;

  async function readHistory(period: Period, today: LocalDate): Promise<MoodHistory> {
    const { firstDate, lastDate } = getReadRange(period, today);
    const initialWriteCount = writeCount;
    const entries = await repositories.moodEntries.readRange(firstDate, lastDate);
    // A write that finished during the read may be missing from `entries`.
    if (writeCount !== initialWriteCount) return readHistory(period, today);
    return { firstDate, lastDate: getLastDate(today, entries), entries: sortNewestFirst(entries) };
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
      reportData: null,
      setPeriod: (period) => set({ period }),
      async load(period, today) {
        const loadNumber = ++loadCount;
        const history = await readHistory(period, today);
        if (loadNumber === loadCount) set({ history });
      },
      async saveEntry(entry) {
        await repositories.moodEntries.save(entry);
        replaceEntry(entry.id, [entry]);
      },
      async removeEntry(entry) {
        await repositories.moodEntries.remove(entry);
        replaceEntry(entry.id, []);
      },
      async loadReport(period, today) {
        const loadNumber = ++reportLoadCount;
        const { firstDate, lastDate } = getReadRange(period, today);
        const [history, screeners] = await Promise.all([
          readHistory(period, today),
          repositories.screeners.readRange(firstDate, lastDate),
        ]);
        if (loadNumber !== reportLoadCount) return;
        set({
          reportData: { ...history, lastDate: getLastDate(history.lastDate, screeners), screeners },
        });
      },
      async shareReport(data, options, nickname) {
        await services.files.sharePdf(
          translate('report.fileName', { date: data.lastDate }),
          buildReportHtml({ data, options, nickname, wording }),
        );
      },
    };
  });
}
