import { getLocalNoon } from '../domain/common/dates';
import { findRecordTime, splitLocalTime, type Timestamp } from '../domain/common/localTime';
import type { LocalDate } from '../schemas/datedRecord';
import { calendar } from './ptBR/calendar';

/** "9:41" */
export function formatClockTime(hour: number, minute: number): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

/** "9:41", in the phone's time zone. */
export function formatTime(instant: Date | string): string {
  const time = new Date(instant);
  return formatClockTime(time.getHours(), time.getMinutes());
}

/** "9:41", the local time at which a record was made. Undefined when it cannot be known. */
export function formatRecordTime(timestamp: Timestamp): string | undefined {
  const time = findRecordTime(timestamp);
  if (time === null) return undefined;
  const { hour, minute } = splitLocalTime(time);
  return formatClockTime(hour, minute);
}

/** "janeiro" */
export function formatMonth(date: LocalDate): string {
  return calendar.months[getLocalNoon(date).getMonth()] ?? '';
}

/** "segunda-feira" */
export function formatWeekday(date: LocalDate): string {
  return calendar.weekdays[getLocalNoon(date).getDay()] ?? '';
}

/** "11 de janeiro" */
export function formatDayAndMonth(date: LocalDate): string {
  return `${getLocalNoon(date).getDate()} de ${formatMonth(date)}`;
}

/** "11 de janeiro de 2027" */
export function formatLongDate(date: LocalDate): string {
  return `${formatDayAndMonth(date)} de ${date.slice(0, 4)}`;
}

/** "11/01/2027" */
export function formatNumericDate(date: LocalDate): string {
  return date.split('-').reverse().join('/');
}

/** "11/01" with one point a day, "jan" with one point a week. */
export function formatTickDate(date: LocalDate, pointUnit: 'day' | 'week'): string {
  return pointUnit === 'day' ? formatNumericDate(date).slice(0, 5) : formatMonth(date).slice(0, 3);
}
