import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Explains a list that is empty because each of its situations belongs to a hidden theme. */
export function HiddenSituationsNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      isStatic
      icon={EyeOff}
      message={translate('practice.visibleThemes.noSituation')}
      action={{
        label: translate('practice.visibleThemes.open'),
        onPress: () => navigation.navigate('VisibleThemes'),
      }}
    />
  );
}
