import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import type { FriendsList } from '../../domain/friends/friends';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { FriendRow } from './FriendRow';
import { FriendsFacts } from './FriendsFacts';
import { ListRefreshRow } from './ListRefreshRow';
import { OwnNameRow } from './OwnNameRow';
import { ServerButton } from './ServerButton';

export function FriendList({ list: { friends, profile } }: { list: FriendsList }): ReactElement {
  const navigation = useNavigation();
  const isListReset = useFriendsStore(({ activity }) => activity.isListReset);
  const dismissListReset = useFriendsStore((state) => state.dismissListReset);
  const isFull = friends.length >= FRIEND_MAX_COUNT;

  const buttons = (
    <>
      <ServerButton
        icon={UserPlus}
        label={translate('friends.redeem.open')}
        onPress={() => navigation.navigate('RedeemCode')}
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={translate('friends.code.title')}
        onPress={() => navigation.navigate('InviteCode')}
      />
    </>
  );

  return (
    <>
      {isListReset && (
        <Notice
          message={translate('friends.list.reset')}
          action={{ label: translate('common.dismissNotice'), onPress: dismissListReset }}
        />
      )}
      <ListRefreshRow />
      {friends.length === 0 ? (
        <>
          <EmptyState
            icon={Users}
            title={translate('friends.list.emptyTitle')}
            body={translate('friends.list.emptyBody')}
          >
            {buttons}
          </EmptyState>
          <OwnNameRow profile={profile} />
          <FriendsFacts />
        </>
      ) : (
        <>
          {friends.map((friend) => (
            <FriendRow key={friend.id} friend={friend} />
          ))}
          <AppText variant="caption" color="textMuted">
            {translate(isFull ? 'friends.list.full' : 'friends.list.count', {
              count: friends.length,
            })}
          </AppText>
          {buttons}
          <OwnNameRow profile={profile} />
        </>
      )}
    </>
  );
}
