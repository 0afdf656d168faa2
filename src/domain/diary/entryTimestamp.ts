import type { LocalDate } from '../../schemas/datedRecord';
import { addDays } from '../common/dates';
import { createTimestamp, type Timestamp } from '../common/localTime';

const LATE_NIGHT_END_TIME = '05:00';
const LAST_MINUTE = '23:59';

/** Returns whether `now` is in the hours after midnight in which the check-in offers "Ontem". */
export function isLateNight(now: Required<Timestamp>): boolean {
  return now.time < LATE_NIGHT_END_TIME;
}

/**
 * Returns the timestamp of an entry that is made `now` for `date`: the current time of day, or the
 * last minute of a day that has just ended.
 */
export function getTimestampOnDate(date: LocalDate, now: Required<Timestamp>): Required<Timestamp> {
  if (date === now.date) return { at: now.at, date, time: now.time };
  const hasJustEnded = isLateNight(now) && date === addDays(now.date, -1);
  return createTimestamp(date, hasJustEnded ? LAST_MINUTE : now.time);
}

export function isInFuture(timestamp: Timestamp, now: Timestamp): boolean {
  return Date.parse(timestamp.at) > Date.parse(now.at);
}
