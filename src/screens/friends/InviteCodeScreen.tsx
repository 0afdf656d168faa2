import type { ReactElement } from 'react';

import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { InvitationView } from '../../components/friends/InvitationView';
import { JoinedFriends } from '../../components/friends/JoinedFriends';
import { ListRefreshRow } from '../../components/friends/ListRefreshRow';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { translate } from '../../i18n/translate';

export function InviteCodeScreen(): ReactElement {
  return (
    <Screen>
      <FriendsGate>
        {({ profile, friends }) => (
          <>
            <AppText color="textMuted">
              {translate(
                friends.length >= FRIEND_MAX_COUNT ? 'friends.list.full' : 'friends.code.body',
              )}
            </AppText>
            <InvitationView invitation={profile} />
            <JoinedFriends friends={friends} />
            <ListRefreshRow />
          </>
        )}
      </FriendsGate>
    </Screen>
  );
}
