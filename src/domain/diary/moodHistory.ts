import type { DatedRecord, LocalDate } from '../../schemas/datedRecord';
import type { MoodEntry } from '../../schemas/moodEntry';
import { addDays, compareNewestFirst } from '../common/dates';

/** The length of a period that ends today, in days. */
export type Period = 7 | 30 | 90 | 365;

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface MoodHistory extends DateRange {
  /** Newest first. */
  entries: readonly MoodEntry[];
}

/**
 * Returns the dates of `period`, plus tomorrow: a clock or time zone moved backwards leaves records
 * there.
 */
export function getReadRange(period: Period, today: LocalDate): DateRange {
  return { firstDate: addDays(today, 1 - period), lastDate: addDays(today, 1) };
}

/** Returns `today`, or the date of the latest of `records` when that is later. */
export function getLastDate(today: LocalDate, records: readonly DatedRecord[]): LocalDate {
  return records.reduce((lastDate, { date }) => (date > lastDate ? date : lastDate), today);
}

export function sortNewestFirst<Item extends DatedRecord>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) =>
    first.date === second.date
      ? compareNewestFirst(first, second)
      : Date.parse(second.date) - Date.parse(first.date),
  );
}

/** `entries` are those of `getReadRange(period, today)`, in any order. */
export function createMoodHistory(
  period: Period,
  today: LocalDate,
  entries: readonly MoodEntry[],
): MoodHistory {
  return {
    ...getReadRange(period, today),
    lastDate: getLastDate(today, entries),
    entries: sortNewestFirst(entries),
  };
}
