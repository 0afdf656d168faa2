import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FriendPicturePicker } from '../../components/friends/FriendPicturePicker';
import { SingleFriendGate } from '../../components/friends/SingleFriendGate';
import { Screen } from '../../components/layout/Screen';

export function FriendPictureScreen({
  route,
}: StaticScreenProps<{ friendId: string }>): ReactElement {
  return (
    <Screen>
      <SingleFriendGate friendId={route.params.friendId}>
        {(friend) => <FriendPicturePicker friend={friend} />}
      </SingleFriendGate>
    </Screen>
  );
}
