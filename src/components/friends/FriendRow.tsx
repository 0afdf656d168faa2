import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Friend } from '../../../contract/models';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { AnimalPicture } from './AnimalPicture';
import { useFriendIdentity } from './useFriendIdentity';
import { useFriendSummary } from './useFriendSummary';
import { useUnseenEvents } from './useUnseenEvents';

export function FriendRow({ friend }: { friend: Friend }): ReactElement {
  const navigation = useNavigation();
  const { name, animalId } = useFriendIdentity(friend);
  const summary = useFriendSummary(friend);
  const hasNotice = useUnseenEvents()(friend).length > 0;
  return (
    <ListRow
      title={name}
      subtitle={summary}
      leading={<AnimalPicture animalId={animalId} size={56} />}
      badge={hasNotice ? translate('friends.list.badge') : undefined}
      onPress={() => navigation.navigate('Friend', { friendId: friend.id })}
    />
  );
}
