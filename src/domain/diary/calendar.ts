import type { LocalDate } from '../../schemas/datedRecord';

const WEEK_DAY_COUNT = 7;

/** Returns `month`, given as YYYY-MM, moved by `monthCount`. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function listMonthDates(month: string): LocalDate[] {
  const lastDay = new Date(`${month}-01`);
  lastDay.setUTCMonth(lastDay.getUTCMonth() + 1, 0);
  return Array.from(
    { length: lastDay.getUTCDate() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the column of `date` in a week that starts on Sunday. */
function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the rows of the calendar of `month`. A cell outside the month is null. */
export function listMonthWeeks(month: string): (LocalDate | null)[][] {
  const dates = listMonthDates(month);
  const offset = getWeekdayIndex(`${month}-01`);
  return Array.from({ length: Math.ceil((offset + dates.length) / WEEK_DAY_COUNT) }, (_, row) =>
    Array.from(
      { length: WEEK_DAY_COUNT },
      (_cell, column) => dates[row * WEEK_DAY_COUNT + column - offset] ?? null,
    ),
  );
}

export function getYear(dateOrMonth: string): string {
  return dateOrMonth.slice(0, 4);
}

export function listYearMonths(year: string): string[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
}
