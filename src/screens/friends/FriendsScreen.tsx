import type { ReactElement } from 'react';

import { FriendList } from '../../components/friends/FriendList';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { Screen } from '../../components/layout/Screen';

export function FriendsScreen(): ReactElement {
  return (
    <Screen>
      <FriendsGate>{({ friends }) => <FriendList friends={friends} />}</FriendsGate>
    </Screen>
  );
}
