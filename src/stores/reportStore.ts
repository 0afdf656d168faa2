import { createStore, type StoreApi } from 'zustand';

import {
  createMoodHistory,
  getLastDate,
  getReadRange,
  type Period,
} from '../domain/diary/moodHistory';
import type { ReportData, ReportOptions } from '../domain/report/report';
import { buildReportHtml } from '../documents/report/buildReportHtml';
import { translate } from '../i18n/translate';
import * as wording from '../content/screenerContent';
import type { LocalDate } from '../schemas/datedRecord';
import { hasScaleAnswer } from '../schemas/moodEntry';
import type { StoreContext } from './storeContext';

export interface ReportState {
  data: ReportData | null;
  loadReport(period: Period, today: LocalDate): Promise<void>;
  /** Opens the share sheet with the PDF. It also resolves when the user cancels. */
  shareReport(data: ReportData, options: ReportOptions, nickname: string): Promise<void>;
}

export function createReportStore({ services, repositories }: StoreContext): StoreApi<ReportState> {
  let loadCount = 0;

  return createStore((set) => ({
    data: null,
    async loadReport(period, today) {
      const loadNumber = ++loadCount;
      const { firstDate, lastDate } = getReadRange(period, today);
      const [entries, screeners] = await Promise.all([
        repositories.moodEntries.readRange(firstDate, lastDate),
        repositories.screeners.readRange(firstDate, lastDate),
      ]);
      if (loadNumber !== loadCount) return;
      const history = createMoodHistory(period, today, entries.filter(hasScaleAnswer));
      set({ data: { ...history, lastDate: getLastDate(history.lastDate, screeners), screeners } });
    },
    async shareReport(data, options, nickname) {
      await services.files.sharePdf(
        translate('report.fileName', { date: data.lastDate }),
        buildReportHtml({ data, options, nickname, wording }),
      );
    },
  }));
}
