import { type ReactElement, useEffect, useState } from 'react';

import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import type { Friend } from '../../../contract/models';
import { useIsActive } from '../../hooks/useIsActive';
import { useFriendsStore } from '../../hooks/useStores';
import { formatFriendNames } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { ScrollTarget } from '../ui/ScrollTarget';
import { StatusLine } from '../ui/StatusLine';
import { FriendRow } from './FriendRow';

export const POLL_INTERVAL_MS = 10_000;
export const POLL_MAX_COUNT = 18;

/**
 * Polls up to `POLL_MAX_COUNT` times while visible, and lists the friends added since it mounted.
 */
export function JoinedFriends({ friends }: { friends: Friend[] }): ReactElement | null {
  const refreshFriends = useFriendsStore((state) => state.refreshFriends);
  const [initialFriends] = useState(friends);
  const joinedFriends = friends.filter(
    ({ id }) => !initialFriends.some((friend) => friend.id === id),
  );
  const isWaiting =
    useIsActive() && joinedFriends.length === 0 && friends.length < FRIEND_MAX_COUNT;

  useEffect(() => {
    if (!isWaiting) return;
    let pollCount = 0;
    const intervalId = setInterval(() => {
      void refreshFriends('background');
      if (++pollCount >= POLL_MAX_COUNT) clearInterval(intervalId);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isWaiting, refreshFriends]);

  if (joinedFriends.length === 0) return null;
  return (
    <ScrollTarget isUnconditional>
      <StatusLine
        message={translate('friends.news.friendship', {
          names: formatFriendNames(joinedFriends, friends),
          count: joinedFriends.length,
        })}
      />
      {joinedFriends.map((friend) => (
        <FriendRow key={friend.id} friend={friend} />
      ))}
    </ScrollTarget>
  );
}
