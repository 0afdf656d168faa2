import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import type { Profile } from '../../../contract/models';
import { formatFriendName } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';

/** Shows the name that the server gives to friends, and opens the nickname form. */
export function OwnNameRow({ profile: { userId, nickname } }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const name = formatFriendName({ id: userId, nickname }, []);
  return (
    <ListRow
      icon={UserRound}
      title={translate(nickname ? 'friends.ownName.change' : 'friends.ownName.choose')}
      subtitle={translate('friends.ownName.current', { name })}
      onPress={() => navigation.navigate('Nickname')}
    />
  );
}
