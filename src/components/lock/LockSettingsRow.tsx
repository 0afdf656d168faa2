import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { useLockStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';

export function LockSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const hasPin = useLockStore(({ lock }) => lock !== null);
  return (
    <ListRow
      variant="grouped"
      icon={LockKeyhole}
      title={translate('lock.title')}
      subtitle={translate(hasPin ? 'common.switchOn' : 'common.switchOff')}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
