import type { ReactElement } from 'react';

import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { InvitationView } from '../../components/friends/InvitationView';
import { JoinedFriends } from '../../components/friends/JoinedFriends';
import { ListRefreshRow } from '../../components/friends/ListRefreshRow';
import { Screen } from '../../components/layout/Screen';

export function InviteCodeScreen(): ReactElement {
  return (
    <Screen>
      <FriendsGate>
        {({ profile, friends }) => (
          <>
            <InvitationView invitation={profile} isListFull={friends.length >= FRIEND_MAX_COUNT} />
            <JoinedFriends friends={friends} />
            <ListRefreshRow />
          </>
        )}
      </FriendsGate>
    </Screen>
  );
}
