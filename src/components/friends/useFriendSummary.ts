import type { Friend } from '../../../contract/models';
import { getLocalDate } from '../../domain/common/dates';
import { getUnseenSignals } from '../../domain/friends/friendEvents';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatNumericDate } from '../../i18n/formatDate';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { useUnseenEvents } from './useUnseenEvents';

/**
 * Returns the subtitle for `friend`: a failed action, else an unseen event, else the newest event.
 */
export function useFriendSummary(friend: Friend): string {
  const { list, activity, attempts } = useFriendsStore((state) => state);
  const today = useToday();
  const unseenKinds = useUnseenEvents()(friend);

  const failure = attempts.find(
    ({ action, status }) => status === 'failed' && action.friendId === friend.id,
  );
  if (failure) return translate(`friends.unconfirmed.${failure.action.name}`);

  const unseenPreset =
    list && getUnseenSignals(list, activity, friend).find(({ kind }) => kind === 'preset');
  if (!unseenPreset && unseenKinds.includes('duo')) return translate('friends.summary.duo');

  const signal = unseenPreset ?? list?.signals.find(({ friendId }) => friendId === friend.id);
  return signal
    ? translate(`friends.summary.${signal.kind}`, { time: formatSignalTime(signal.at, today) })
    : translate('friends.summary.friendship', {
        date: formatNumericDate(getLocalDate(new Date(friend.createdAt))),
      });
}
