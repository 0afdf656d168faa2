import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Opens Search, whose field has the same position. Closing that screen discards the query. */
export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const label = translate('search.field');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Search')}
      className="min-h-14 flex-row items-center gap-3 rounded-button bg-input px-4 py-3"
    >
      {!isLargeText && <Icon icon={Search} color="textMuted" size={20} />}
      <AppText color="textMuted" className="flex-1">
        {label}
      </AppText>
    </Touchable>
  );
}
