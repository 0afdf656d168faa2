import { createStore, type StoreApi } from 'zustand';

import type { CommunicationCard } from '../schemas/communicationCard';
import type { StoreContext } from './storeContext';

/** The user's own cards. The built-in cards are interface strings and need no storage. */
export interface CardState {
  cards: CommunicationCard[];
  loadCards(): Promise<void>;
  /** Replaces the text of the card `id`, or appends a card when `id` is absent. */
  saveCard(text: string, id?: string): Promise<void>;
  removeCard(card: CommunicationCard): Promise<void>;
}

export function createCardStore({ services, repositories }: StoreContext): StoreApi<CardState> {
  return createStore((set) => ({
    cards: [],
    loadCards: async () => set({ cards: await repositories.communicationCards.readAll() }),
    async saveCard(text, id = services.random.createId()) {
      const savedCard = { id, text, updatedAt: services.clock.getNow().toISOString() };
      await repositories.communicationCards.saveRecord(savedCard);
      set(({ cards }) => ({
        cards: cards.some((card) => card.id === id)
          ? cards.map((card) => (card.id === id ? savedCard : card))
          : [...cards, savedCard],
      }));
    },
    async removeCard(card) {
      await repositories.communicationCards.removeRecord(card);
      set(({ cards }) => ({ cards: cards.filter(({ id }) => id !== card.id) }));
    },
  }));
}
