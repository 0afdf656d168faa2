import { getLocalNoon } from '../domain/common/dates';
import { findRecordTime, splitLocalTime, type Timestamp } from '../domain/common/localTime';
import type { LocalDate } from '../schemas/datedRecord';
import { calendar } from './ptBR/calendar';

/** Returns a time such as "9:41". */
export function formatClockTime(hour: number, minute: number): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

/** Returns a time such as "9:41", in the device's time zone. */
export function formatTime(instant: Date | string): string {
  const time = new Date(instant);
  return formatClockTime(time.getHours(), time.getMinutes());
}

/** Returns `clockTime` after its preposition: "às 9:41", or "à 1:05" for hours 0 and 1. */
export function formatAtTime(clockTime: string): string {
  return `${/^[01]:/.test(clockTime) ? 'à' : 'às'} ${clockTime}`;
}

/**
 * Returns the local time at which a record was made, such as "9:41", or undefined if it is unknown.
 */
export function formatRecordTime(timestamp: Timestamp): string | undefined {
  const time = findRecordTime(timestamp);
  if (time === null) return undefined;
  const { hour, minute } = splitLocalTime(time);
  return formatClockTime(hour, minute);
}

/** Returns a month name such as "janeiro". */
export function formatMonth(date: LocalDate): string {
  return calendar.months[getLocalNoon(date).getMonth()] ?? '';
}

/** Returns a weekday name such as "segunda-feira". */
export function formatWeekday(date: LocalDate): string {
  return calendar.weekdays[getLocalNoon(date).getDay()] ?? '';
}

/** Returns a date such as "11 de janeiro". */
export function formatDayAndMonth(date: LocalDate): string {
  return `${getLocalNoon(date).getDate()} de ${formatMonth(date)}`;
}

/** Returns a date such as "11 de janeiro de 2027". */
export function formatLongDate(date: LocalDate): string {
  return `${formatDayAndMonth(date)} de ${date.slice(0, 4)}`;
}

/** Returns a date such as "11/01/2027". */
export function formatNumericDate(date: LocalDate): string {
  return date.split('-').reverse().join('/');
}

/** Returns a tick label: "11/01" for daily points, and "jan" for weekly points. */
export function formatTickDate(date: LocalDate, pointUnit: 'day' | 'week'): string {
  return pointUnit === 'day' ? formatNumericDate(date).slice(0, 5) : formatMonth(date).slice(0, 3);
}
