import type { ReactElement } from 'react';

import type { ListedCard } from '../../domain/cards/pinnedCards';
import { useCommunicationCardStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { StoredCheckboxRow } from '../storage/StoredCheckboxRow';
import { getListedCardText } from '../../i18n/formatListedText';

interface PinnedCardCheckboxProps {
  card: ListedCard;
  /** The index among the pinned cards, or -1. */
  pinnedIndex: number;
}

export function PinnedCardCheckbox({ card, pinnedIndex }: PinnedCardCheckboxProps): ReactElement {
  const setCardPinned = useCommunicationCardStore((state) => state.setCardPinned);
  const isPinned = pinnedIndex >= 0;
  return (
    <StoredCheckboxRow
      title={
        card.text === undefined
          ? translate(`cards.builtIn.${card.id}.label`)
          : getListedCardText(card.text)
      }
      subtitle={
        isPinned
          ? translate('cards.pinned.position', { position: pinnedIndex + 1 })
          : translate('cards.pinned.defaultPosition')
      }
      isChecked={isPinned}
      onSave={(isChecked) => setCardPinned(card.id, isChecked)}
    />
  );
}
