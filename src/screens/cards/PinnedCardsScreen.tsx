import type { ReactElement } from 'react';

import { PinnedCardCheckbox } from '../../components/cards/PinnedCardCheckbox';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadGate } from '../../components/storage/LoadGate';
import { AppText } from '../../components/ui/AppText';
import { listAllCards, listPinnedCards } from '../../domain/cards/pinnedCards';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useCommunicationCardStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** Selects the cards that are listed first. Checking a row does not reorder this screen. */
export function PinnedCardsScreen(): ReactElement {
  const { cards, pinnedCardIds, loadCards } = useCommunicationCardStore((state) => state);
  const loadStatus = useLoadOnFocus(loadCards);
  const pinnedCards = listPinnedCards(cards, pinnedCardIds);

  return (
    <ListScreen
      isGrouped
      items={loadStatus === 'ready' ? listAllCards(cards) : []}
      getKey={({ id }) => id}
      renderItem={(card) => (
        <PinnedCardCheckbox
          key={card.id}
          card={card}
          pinnedIndex={pinnedCards.findIndex(({ id }) => id === card.id)}
        />
      )}
      footer={<LoadGate status={loadStatus} />}
    >
      <AppText variant="caption" color="textMuted">
        {translate('cards.pinned.hint')}
      </AppText>
    </ListScreen>
  );
}
