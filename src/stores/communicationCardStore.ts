import { createStore, type StoreApi } from 'zustand';

import { keepIfEqual } from '../domain/common/keepIfEqual';
import { upsertById } from '../domain/common/upsertById';
import type { CommunicationCard } from '../schemas/communicationCard';
import type { StoreContext } from './storeContext';

/** The cards that the user wrote. Built-in cards are interface strings and need no storage. */
export interface CommunicationCardState {
  cards: CommunicationCard[];
  /** The ids of the cards that are listed first, built-in or not, in display order. */
  pinnedCardIds: string[];
  loadCards(): Promise<void>;
  /** Replaces the text of the card `id`, or appends a card when no card has that `id`. */
  saveCard(text: string, id: string): Promise<void>;
  /** Appends a card unless one with the same `text` is stored. */
  saveTextOnce(text: string): Promise<void>;
  removeCard(card: CommunicationCard): Promise<void>;
  /** A newly pinned card follows the cards that are already pinned. */
  setCardPinned(id: string, isPinned: boolean): Promise<void>;
}

export function createCommunicationCardStore({
  services,
  repositories,
}: StoreContext): StoreApi<CommunicationCardState> {
  async function readPinnedCardIds(): Promise<string[]> {
    return (await repositories.pinnedCardIds.readValue()) ?? [];
  }

  return createStore((set, get) => ({
    cards: [],
    pinnedCardIds: [],
    async loadCards() {
      const [cards, pinnedCardIds] = await Promise.all([
        repositories.communicationCards.readAll(),
        readPinnedCardIds(),
      ]);
      set((state) => ({
        cards: keepIfEqual(state.cards, cards),
        pinnedCardIds: keepIfEqual(state.pinnedCardIds, pinnedCardIds),
      }));
    },
    async saveCard(text, id) {
      const savedCard = { id, text, updatedAt: services.clock.getNow().toISOString() };
      await repositories.communicationCards.saveRecord(savedCard);
      set(({ cards }) => ({ cards: upsertById(cards, savedCard) }));
    },
    async saveTextOnce(text) {
      const storedCards = await repositories.communicationCards.readAll();
      if (storedCards.some((card) => card.text === text)) return;
      await get().saveCard(text, services.random.createId());
    },
    async removeCard(card) {
      await repositories.communicationCards.removeRecord(card);
      set(({ cards }) => ({ cards: cards.filter(({ id }) => id !== card.id) }));
    },
    async setCardPinned(id, isPinned) {
      await repositories.pinnedCardIds.updateValue((storedIds) => {
        const otherIds = (storedIds ?? []).filter((storedId) => storedId !== id);
        return isPinned ? [...otherIds, id] : otherIds;
      });
      set({ pinnedCardIds: await readPinnedCardIds() });
    },
  }));
}
