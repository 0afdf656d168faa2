import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';

/**
 * Opens `VisibleThemes`. Its label is constant, so it does not reveal whether a theme is hidden.
 */
export function VisibleThemesLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      icon={Eye}
      label={translate('practice.visibleThemes.open')}
      onPress={() => navigation.navigate('VisibleThemes')}
    />
  );
}
