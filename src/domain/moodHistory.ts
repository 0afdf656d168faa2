import { formatDayAndMonth, formatLongDate, formatWeekday } from '../i18n/formatDate';
import { translate } from '../i18n/translate';
import type { DatedRecord, LocalDate } from '../schemas/datedRecord';
import type { MoodEntry } from '../schemas/moodEntry';
import type { ScaleName } from './checkIn';
import { addDays } from './dates';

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

/** Includes tomorrow: a clock or time zone that moved back leaves records on that date. */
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
      ? Date.parse(second.at) - Date.parse(first.at)
      : Date.parse(second.date) - Date.parse(first.date),
  );
}

/** Returns null for no `entries`. */
export function getAverage(entries: readonly MoodEntry[], scale: ScaleName): number | null {
  if (entries.length === 0) return null;
  return entries.reduce((sum, entry) => sum + entry[scale], 0) / entries.length;
}

/** Names `date` in a list: the year appears only when it is not that of `today`. */
export function formatDayHeading(
  date: LocalDate,
  today: LocalDate,
): { title: string; subtitle: string } {
  const weekday = formatWeekday(date);
  const day =
    date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatLongDate(date);
  if (date !== today && date !== addDays(today, -1)) return { title: day, subtitle: weekday };
  return {
    title: translate(date === today ? 'diary.today' : 'diary.yesterday'),
    subtitle: `${weekday}, ${day}`,
  };
}
