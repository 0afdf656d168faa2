import type { ReminderTime } from '../schemas/settings';
import { formatClockTime } from './formatDate';
import { translate } from './translate';

export function formatReminderSummary({ hour, minute }: ReminderTime): string {
  // Hours 0 and 1 take the singular article.
  return translate('reminder.summary', {
    count: Math.max(hour, 1),
    time: formatClockTime(hour, minute),
  });
}
