import { getLocalDate } from '../domain/common/dates';
import { formatAtTime, formatDayAndMonth, formatTime } from './formatDate';
import { translate } from './translate';

const MINUTE_MS = 60_000;

/** Rounds up, so that the deadline has passed when the phone's clock shows the stated minute. */
export function roundUpToMinute(timeMs: number): Date {
  return new Date(Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS);
}

/** Returns "14 de janeiro, às 9:41". */
export function formatInstant(instant: Date): string {
  return translate('lock.instant', {
    date: formatDayAndMonth(getLocalDate(instant)),
    atTime: formatAtTime(formatTime(instant)),
  });
}

export function formatTimeout(seconds: number): string {
  if (seconds < 60) return translate('lock.options.seconds', { count: seconds });
  if (seconds === 60) return translate('lock.options.oneMinute');
  return translate('lock.options.minutes', { count: seconds / 60 });
}
