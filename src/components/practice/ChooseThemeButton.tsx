import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';

export function ChooseThemeButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={translate('practice.chooseTheme')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true })}
    />
  );
}
