import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BuiltInCardId } from '../../domain/cards/builtInCards';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { CARD_ICONS } from './cardIcons';

export function BuiltInCardRow({ cardId }: { cardId: BuiltInCardId }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...CARD_ICONS[cardId]}
      title={translate(`cards.builtIn.${cardId}.label`)}
      onPress={() => navigation.navigate('CardDisplay', { cardId })}
    />
  );
}
