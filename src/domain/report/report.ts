import { SCREENER_TYPES, type Screener, type ScreenerType } from '../../schemas/screener';
import { sortNewestFirst, type MoodHistory } from '../diary/moodHistory';
import { findCrisisReason, findFlagReason } from '../screeners/screeners';

/** Table rows that fit each A4 page at the print width of WebKit, which is the narrowest. */
const ROW_COUNTS = { firstPageWithChart: 8, firstPage: 21, secondPage: 25 };

/** Everything that a report can hold. Practice data is not part of it. */
export interface ReportData extends MoodHistory {
  screeners: readonly Screener[];
}

export type ReportOptions = Record<'mood' | ScreenerType | 'itemNine' | 'nickname', boolean>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  mood: true,
  PHQ9: true,
  GAD7: true,
  itemNine: true,
  nickname: false,
};

interface ResultLayout {
  /** The table rows of each page. The first page exists even with no rows. */
  pages: Screener[][];
  /** The results that the second page only counts. */
  omitted: Screener[];
}

export function hasPositiveItemNine({ type, answers }: Screener): boolean {
  return findCrisisReason(type, answers) === 'answer';
}

/** The answers decide too, so that an edited backup cannot clear the flag. */
export function isFlagged(screener: Screener): boolean {
  return findFlagReason(screener) !== null;
}

/** Returns the results that `options` include, by type and then newest first. */
export function listIncludedResults({ screeners }: ReportData, options: ReportOptions): Screener[] {
  return SCREENER_TYPES.filter((type) => options[type]).flatMap((type) =>
    sortNewestFirst(screeners.filter((result) => result.type === type)),
  );
}

export function hasReportContent(data: ReportData, options: ReportOptions): boolean {
  return (options.mood && data.entries.length > 0) || listIncludedResults(data, options).length > 0;
}

/** Fills two pages at most: the latest of each type first, then flagged results, then the newest. */
export function layOutResults(data: ReportData, options: ReportOptions): ResultLayout {
  const results = listIncludedResults(data, options);
  const firstPageRowCount = options.mood ? ROW_COUNTS.firstPageWithChart : ROW_COUNTS.firstPage;
  const newestFirst = sortNewestFirst(results);
  const byPriority = new Set([
    ...results.filter((result, index) => results[index - 1]?.type !== result.type),
    ...newestFirst.filter(hasPositiveItemNine),
    ...newestFirst.filter(isFlagged),
    ...newestFirst,
  ]);
  const printed = new Set([...byPriority].slice(0, firstPageRowCount + ROW_COUNTS.secondPage));
  const rows = results.filter((result) => printed.has(result));
  return {
    pages:
      rows.length > firstPageRowCount
        ? [rows.slice(0, firstPageRowCount), rows.slice(firstPageRowCount)]
        : [rows],
    omitted: results.filter((result) => !printed.has(result)),
  };
}
