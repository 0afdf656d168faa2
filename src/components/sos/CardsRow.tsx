import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';

export function CardsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MessageSquareText}
      tone="accent"
      title={translate('sos.cards.title')}
      subtitle={translate('sos.cards.subtitle')}
      onPress={() => navigation.navigate('Cards')}
    />
  );
}
