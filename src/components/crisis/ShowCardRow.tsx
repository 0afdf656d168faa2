import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';

/** Opens the list of cards that includes the suicide card. */
export function ShowCardRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      variant="grouped"
      isCompact
      icon={IdCard}
      title={translate('crisis.card')}
      subtitle={translate('crisis.cardDetail')}
      onPress={() => navigation.navigate('Cards', { isFromCrisis: true })}
    />
  );
}
