import type { Friend } from '../../../contract/models';
import { getLocalDate } from '../../domain/common/dates';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatNumericDate } from '../../i18n/formatDate';
import { formatFriendName, formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';

/** Returns the distinct label of `friend`, and a sentence on the newest event of the friendship. */
export function useFriendSummary(friend: Friend): { name: string; summary: string } {
  const list = useFriendsStore((state) => state.list);
  const today = useToday();
  const signal = list?.signals.find(({ friendId }) => friendId === friend.id);
  return {
    name: formatFriendName(friend, list?.friends ?? []),
    summary: signal
      ? translate(`friends.summary.${signal.kind}`, { time: formatSignalTime(signal.at, today) })
      : translate('friends.summary.friendship', {
          date: formatNumericDate(getLocalDate(new Date(friend.createdAt))),
        }),
  };
}
