import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useFriendsStore } from '../../hooks/useStores';
import { formatFriendName } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { HomeTile } from '../home/HomeTile';
import { useFriendNotices } from './useFriendNotices';

export function FriendsTile(): ReactElement {
  const navigation = useNavigation();
  const friends = useFriendsStore(({ list }) => list?.friends);
  const [notice] = useFriendNotices();
  useLoadOnFocus(useFriendsStore((state) => state.refreshFriends));
  return (
    <HomeTile
      icon={Users}
      tone="accent"
      title={translate('common.tabs.Friends')}
      subtitle={
        notice && friends
          ? translate(`friends.tile.${notice.kind}`, {
              name: formatFriendName(notice.friend, friends),
            })
          : translate('friends.tile.idle')
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Friends' })}
    />
  );
}
