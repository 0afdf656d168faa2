import type { DatedRecord, LocalDate, LocalTime } from '../../schemas/datedRecord';
import { getLocalDate } from './dates';

const BRASILIA_OFFSET_MS = -3 * 3_600_000;

/** The fields that say when a record was made. */
export type Timestamp = Omit<DatedRecord, 'id'>;

export interface ClockTime {
  hour: number;
  minute: number;
}

export function joinLocalTime({ hour, minute }: ClockTime): LocalTime {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

export function splitLocalTime(time: LocalTime): ClockTime {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function getLocalTime(instant: Date): LocalTime {
  return joinLocalTime({ hour: instant.getHours(), minute: instant.getMinutes() });
}

export function getTimestamp(instant: Date): Required<Timestamp> {
  return { at: instant.toISOString(), date: getLocalDate(instant), time: getLocalTime(instant) };
}

/** Returns the timestamp of `time` on `date`, in the phone's time zone. */
export function createTimestamp(date: LocalDate, time: LocalTime): Required<Timestamp> {
  return { at: new Date(`${date}T${time}:00`).toISOString(), date, time };
}

/**
 * Returns the local time at which a record was made. For a record without `time`, it is the time of
 * `at` in the phone's zone or else in Brasília's, whichever falls on `date`, and null if neither does.
 */
export function findRecordTime({ at, date, time }: Timestamp): LocalTime | null {
  if (time) return time;
  const instant = new Date(at);
  if (getLocalDate(instant) === date) return getLocalTime(instant);
  const brasiliaTime = new Date(instant.getTime() + BRASILIA_OFFSET_MS).toISOString();
  return brasiliaTime.startsWith(date) ? brasiliaTime.slice(11, 16) : null;
}
