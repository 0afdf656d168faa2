import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { HomeTile } from '../home/HomeTile';

export function FriendsTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <HomeTile
      icon={Users}
      tone="accent"
      title={translate('common.tabs.Friends')}
      subtitle={translate('friends.tileSubtitle')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Friends' })}
    />
  );
}
