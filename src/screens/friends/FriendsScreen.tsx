import type { ReactElement } from 'react';

import { FriendList } from '../../components/friends/FriendList';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { Screen } from '../../components/layout/Screen';

export function FriendsScreen(): ReactElement {
  return (
    <Screen>
      <FriendsGate>{(list) => <FriendList list={list} />}</FriendsGate>
    </Screen>
  );
}
