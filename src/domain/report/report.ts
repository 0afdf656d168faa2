import type { AboutMe } from '../../schemas/aboutMe';
import type { DiaryTag } from '../../schemas/diaryTag';
import type { MoodEntry } from '../../schemas/moodEntry';
import type { ReportOptions } from '../../schemas/report';
import { SCREENER_TYPES, type Screener } from '../../schemas/screener';
import { sortNewestFirst, type MoodHistory } from '../diary/moodHistory';
import type { Pattern } from '../diary/patterns';
import { findCrisisReason, findFlagReason } from '../screeners/screeners';

/** The table rows that keep a report without optional parts within two A4 pages. */
const ROW_MAX_COUNTS = { withChart: 33, withoutChart: 46 };

export type NoteEntry = MoodEntry & { note: string };

/** A group of stored records that a report reads. */
export type ReportSource = 'diary' | 'screeners' | 'agenda' | 'aboutMe' | 'review';

/** Everything that a report can contain. The responses chosen in practice are not part of it. */
export interface ReportData extends MoodHistory {
  screeners: readonly Screener[];
  /** Newest first. */
  notes: readonly NoteEntry[];
  /** Empty unless the patterns were requested. */
  patterns: readonly Pattern[];
  tags: readonly DiaryTag[];
  agenda: readonly string[];
  aboutMe: AboutMe;
  reviewIds: readonly string[];
  /** The sources in which the read skipped a damaged record or one of a newer format. */
  incompleteSources: readonly ReportSource[];
}

export function hasNote(entry: MoodEntry): entry is NoteEntry {
  return entry.note !== undefined;
}

export function hasPositiveItemNine({ type, answers }: Screener): boolean {
  return findCrisisReason(type, answers) === 'answer';
}

/** It also checks the answers, so that an edited export file cannot clear the flag. */
export function isFlagged(screener: Screener): boolean {
  return findFlagReason(screener) !== null;
}

/** Returns the results that `options` include, by type and then newest first. */
export function listIncludedResults({ screeners }: ReportData, options: ReportOptions): Screener[] {
  return SCREENER_TYPES.filter((type) => options[type]).flatMap((type) =>
    sortNewestFirst(screeners.filter((result) => result.type === type)),
  );
}

export function listChosenNotes({ notes }: ReportData, { noteIds }: ReportOptions): NoteEntry[] {
  return notes.filter(({ id }) => noteIds.includes(id));
}

/** Returns whether an included part other than Sobre mim has data. */
export function hasReportContent(data: ReportData, options: ReportOptions): boolean {
  return [
    options.mood ? data.entries : [],
    options.agenda ? data.agenda : [],
    options.review ? data.reviewIds : [],
    options.patterns ? data.patterns : [],
    listIncludedResults(data, options),
    listChosenNotes(data, options),
  ].some((items) => items.length > 0);
}

/** Returns whether an included part lacks records that could not be read. */
export function isIncomplete({ incompleteSources }: ReportData, options: ReportOptions): boolean {
  const isIncluded: Record<ReportSource, boolean> = {
    ...options,
    diary: options.mood || options.patterns || options.noteIds.length > 0,
    screeners: options.PHQ9 || options.GAD7,
  };
  return incompleteSources.some((source) => isIncluded[source]);
}

/** Fills the table with the latest result of each type, then the flagged ones, then the newest. */
export function selectTableResults(
  data: ReportData,
  options: ReportOptions,
): { rows: Screener[]; omitted: Screener[] } {
  const results = listIncludedResults(data, options);
  const maxCount = options.mood ? ROW_MAX_COUNTS.withChart : ROW_MAX_COUNTS.withoutChart;
  const newestFirst = sortNewestFirst(results);
  const byPriority = new Set([
    ...results.filter((result, index) => results[index - 1]?.type !== result.type),
    ...newestFirst.filter(hasPositiveItemNine),
    ...newestFirst.filter(isFlagged),
    ...newestFirst,
  ]);
  const printed = new Set([...byPriority].slice(0, maxCount));
  return {
    rows: results.filter((result) => printed.has(result)),
    omitted: results.filter((result) => !printed.has(result)),
  };
}
