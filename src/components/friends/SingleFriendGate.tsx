import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement, ReactNode } from 'react';

import type { Friend } from '../../../contract/models';
import type { FriendsList } from '../../domain/friends/friends';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FriendsGate } from './FriendsGate';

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

interface SingleFriendGateProps {
  friendId: string;
  children(friend: Friend, list: FriendsList): ReactNode;
}

/**
 * Passes the friend `friendId` to `children`, or shows an empty state if the list lacks that id.
 */
export function SingleFriendGate({ friendId, children }: SingleFriendGateProps): ReactElement {
  return (
    <FriendsGate>
      {(list) => {
        const friend = list.friends.find(({ id }) => id === friendId);
        return friend ? children(friend, list) : <FormerFriendView />;
      }}
    </FriendsGate>
  );
}
