import { DAY_MS } from '../../../contract/limits';
import type { LocalDate } from '../../schemas/datedRecord';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function getLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** Returns local noon of `date`, an instant that no daylight saving change moves to another day. */
export function getLocalNoon(date: LocalDate): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: LocalDate, lastDate: LocalDate): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

export function getMsUntilMidnight(instant: Date): number {
  const midnight = new Date(instant.getFullYear(), instant.getMonth(), instant.getDate() + 1);
  return midnight.getTime() - instant.getTime();
}

/** Returns the month of `date` as YYYY-MM. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns each month from that of `firstDate` to that of `lastDate`, inclusive. */
export function listMonths(firstDate: LocalDate, lastDate: LocalDate): string[] {
  const months: string[] = [];
  let month = getMonth(firstDate);
  while (month <= getMonth(lastDate)) {
    months.push(month);
    month = getMonth(addDays(`${month}-01`, 31));
  }
  return months;
}

/** A comparator for `sort`, by the instant `at`. */
export function compareNewestFirst(first: { at: string }, second: { at: string }): number {
  return Date.parse(second.at) - Date.parse(first.at);
}
