import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import type { CommunicationCard } from '../../schemas/communicationCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getListedCardText } from '../../i18n/formatListedText';

interface CommunicationCardRowProps {
  card: CommunicationCard;
  /** When true, a card whose text is a crisis `statement` is shown instead of concealed. */
  isCrisisTextShown: boolean;
}

export const CommunicationCardRow = memo(function CommunicationCardRow({
  card,
  isCrisisTextShown,
}: CommunicationCardRowProps): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const { text } = card;
  const title = isCrisisTextShown ? text : getListedCardText(text);
  return (
    <Card variant="flush" className={isLargeText ? 'flex-col' : 'flex-row'}>
      <Touchable
        label={title}
        onPress={() => navigation.navigate('CardDisplay', { text, isOwnCard: true })}
        className={`justify-center p-4 ${isLargeText ? 'grow-0' : 'flex-1'}`}
      >
        <AppText variant="strong" hasLongWords>
          {title}
        </AppText>
      </Touchable>
      <Touchable
        label={translate('cards.own.editLabel', { text: title })}
        onPress={() => navigation.navigate('CardEditor', { card })}
        className={`items-center border-border px-4 py-3 ${isLargeText ? 'flex-row gap-2 border-t' : 'flex-col justify-center gap-1 border-l'}`}
      >
        <Icon icon={Pencil} color="primary" size={18} />
        <AppText variant="label" color="primary">
          {translate('cards.own.edit')}
        </AppText>
      </Touchable>
    </Card>
  );
});
