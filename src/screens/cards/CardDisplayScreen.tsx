import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallPersonCard } from '../../components/cards/callPerson/CallPersonCard';
import { CardDisplay } from '../../components/cards/display/CardDisplay';
import { PainCard } from '../../components/cards/pain/PainCard';
import type { BuiltInCardId } from '../../domain/cards/builtInCards';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { translate } from '../../i18n/translate';

/**
 * `cardId` selects a built-in card. `text` displays any text, and needs the PIN unless `isOwnCard`
 * is true.
 */
export type CardDisplayParams = { cardId: BuiltInCardId } | { text: string; isOwnCard?: boolean };

export function CardDisplayScreen({
  route: { params },
}: StaticScreenProps<CardDisplayParams>): ReactElement {
  useKeepAwake();
  if ('text' in params)
    return <CardDisplay key={params.text} draftId={`text:${params.text}`} text={params.text} />;
  const { cardId } = params;
  if (cardId === 'pain') return <PainCard />;
  if (cardId === 'callPerson') return <CallPersonCard />;
  return (
    <CardDisplay key={cardId} draftId={cardId} text={translate(`cards.builtIn.${cardId}.text`)} />
  );
}
