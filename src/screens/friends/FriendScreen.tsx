import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FriendDetails } from '../../components/friends/FriendDetails';
import { SingleFriendGate } from '../../components/friends/SingleFriendGate';
import { Screen } from '../../components/layout/Screen';

export function FriendScreen({ route }: StaticScreenProps<{ friendId: string }>): ReactElement {
  return (
    <Screen>
      <SingleFriendGate friendId={route.params.friendId}>
        {(friend, list) => <FriendDetails friend={friend} list={list} />}
      </SingleFriendGate>
    </Screen>
  );
}
