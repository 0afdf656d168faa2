import type { CommunicationCard } from '../../schemas/communicationCard';
import { GRID_CARD_IDS, type GridCardId } from './builtInCards';

/** A card of the list: a built-in card, which has only an id, or a card that the user wrote. */
export type ListedCard = { id: GridCardId; text?: undefined } | CommunicationCard;

/** Returns the built-in cards of the grid, followed by `cards`. */
export function listAllCards(cards: readonly CommunicationCard[]): ListedCard[] {
  return [...GRID_CARD_IDS.map((id) => ({ id })), ...cards];
}

/** Returns the cards of `pinnedCardIds` in that order. The id of a removed card is ignored. */
export function listPinnedCards(
  cards: readonly CommunicationCard[],
  pinnedCardIds: readonly string[],
): ListedCard[] {
  const cardsById = new Map(listAllCards(cards).map((card) => [card.id, card]));
  return [...new Set(pinnedCardIds)].flatMap((id) => cardsById.get(id) ?? []);
}
