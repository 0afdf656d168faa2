import { addDays } from '../domain/common/dates';
import type { Timestamp } from '../domain/common/localTime';
import { getYear } from '../domain/diary/calendar';
import type { LocalDate } from '../schemas/datedRecord';
import {
  formatDayAndMonth,
  formatLongDate,
  formatMonth,
  formatRecordTime,
  formatWeekday,
} from './formatDate';
import { translate } from './translate';

/** Names `date` in a list: the year appears only when it is not that of `today`. */
export function formatDayHeading(
  date: LocalDate,
  today: LocalDate,
): { title: string; subtitle: string } {
  const weekday = formatWeekday(date);
  const day = getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatLongDate(date);
  if (date !== today && date !== addDays(today, -1)) return { title: day, subtitle: weekday };
  return {
    title: translate(date === today ? 'diary.today' : 'diary.yesterday'),
    subtitle: `${weekday}, ${day}`,
  };
}

/** Returns a capitalized name such as "Janeiro", for a `month` given as YYYY-MM. */
export function formatMonthName(month: string): string {
  const name = formatMonth(`${month}-01`);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns a heading such as "Janeiro de 2027". */
export function formatMonthHeading(month: string): string {
  return translate('diary.calendar.monthAndYear', {
    month: formatMonthName(month),
    year: getYear(month),
  });
}

/** Returns a day and time such as "Ontem, 18:30". */
export function formatTimestamp(timestamp: Timestamp, today: LocalDate): string {
  const { title } = formatDayHeading(timestamp.date, today);
  return [title, formatRecordTime(timestamp)].filter(Boolean).join(', ');
}
