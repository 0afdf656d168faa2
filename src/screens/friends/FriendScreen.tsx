import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { FriendDetails } from '../../components/friends/FriendDetails';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { type FriendsList, getSignalsFrom } from '../../domain/friends/friends';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';

function FormerFriendView(): ReactElement {
  const navigation = useNavigation();
  const title = translate('friends.errors.not_friends');
  useAnnouncement(title);
  return (
    <EmptyState icon={UserMinus} title={title} body={translate('friends.remove.goneBody')}>
      <Button
        label={translate('friends.remove.back')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true })}
      />
    </EmptyState>
  );
}

export function FriendScreen({ route }: StaticScreenProps<{ friendId: string }>): ReactElement {
  function renderFriend(list: FriendsList): ReactElement {
    const friend = list.friends.find(({ id }) => id === route.params.friendId);
    if (!friend) return <FormerFriendView />;
    return <FriendDetails friend={friend} signals={getSignalsFrom(list, friend.id)} />;
  }

  return (
    <Screen>
      <FriendsGate>{renderFriend}</FriendsGate>
    </Screen>
  );
}
