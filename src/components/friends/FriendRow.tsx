import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Friend } from '../../../contract/models';
import { translate } from '../../i18n/translate';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { useFriendSummary } from './useFriendSummary';

interface FriendRowProps {
  friend: Friend;
  hasNotice?: boolean;
}

export function FriendRow({ friend, hasNotice = false }: FriendRowProps): ReactElement {
  const navigation = useNavigation();
  const { name, summary } = useFriendSummary(friend);
  return (
    <ListRow
      title={name}
      subtitle={summary}
      leading={<Avatar name={friend.nickname || name} size={48} />}
      badge={hasNotice ? translate('friends.list.badge') : undefined}
      onPress={() => navigation.navigate('Friend', { friendId: friend.id })}
    />
  );
}
