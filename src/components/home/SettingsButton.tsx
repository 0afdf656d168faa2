import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { HeaderButton } from '../layout/HeaderButton';

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  const label = translate('home.settings');
  return (
    <HeaderButton
      icon={Settings}
      text={label}
      accessibleName={label}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
