import { addDays } from '../domain/common/dates';
import type { LocalDate } from '../schemas/datedRecord';
import { formatDayAndMonth, formatLongDate, formatWeekday } from './formatDate';
import { translate } from './translate';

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
