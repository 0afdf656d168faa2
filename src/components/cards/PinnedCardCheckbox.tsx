import type { ReactElement } from 'react';

import type { ListedCard } from '../../domain/cards/pinnedCards';
import { useAction } from '../../hooks/useAction';
import { useCommunicationCardStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { CheckboxRow } from '../ui/CheckboxRow';

interface PinnedCardCheckboxProps {
  card: ListedCard;
  /** The index among the pinned cards, or -1. */
  pinnedIndex: number;
}

export function PinnedCardCheckbox({ card, pinnedIndex }: PinnedCardCheckboxProps): ReactElement {
  const setCardPinned = useCommunicationCardStore((state) => state.setCardPinned);
  const save = useAction((isPinned: boolean) => setCardPinned(card.id, isPinned));
  const isPinned = pinnedIndex >= 0;
  return (
    <>
      <CheckboxRow
        title={card.text === undefined ? translate(`cards.builtIn.${card.id}.label`) : card.text}
        subtitle={
          isPinned
            ? translate('cards.pinned.position', { position: pinnedIndex + 1 })
            : translate('cards.pinned.defaultPosition')
        }
        isChecked={isPinned}
        onChange={save.runAction}
      />

      <SaveErrorNotice error={save.error} />
    </>
  );
}
