import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';

export function CardsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={IdCard}
      tone="accent"
      title={translate('sos.cards.title')}
      subtitle={translate('sos.cards.subtitle')}
      onPress={() => navigation.navigate('Cards')}
    />
  );
}
