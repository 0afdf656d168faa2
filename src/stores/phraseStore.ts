import { createStore, type StoreApi } from 'zustand';

import { createPhraseId, sortPhrasesNewestFirst } from '../domain/practice/phrases';
import type { PhraseSource, SavedPhrase } from '../schemas/savedPhrase';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface PhraseState {
  /** Newest first. */
  phrases: readonly SavedPhrase[];
  loadPhrases(): Promise<void>;
  /** A source that is already stored keeps its record, rewrite included. */
  savePhrase(source: PhraseSource): Promise<void>;
  /** A null `customText` restores the bundled words. */
  rewritePhrase(phrase: SavedPhrase, customText: string | null): Promise<void>;
  removePhrase(phrase: SavedPhrase): Promise<void>;
}

export function createPhraseStore({ services, repositories }: StoreContext): StoreApi<PhraseState> {
  const { savedPhrases } = repositories;

  return createStore((set, get) => ({
    phrases: [],
    async loadPhrases() {
      set({ phrases: sortPhrasesNewestFirst(await savedPhrases.readAll()) });
    },
    async savePhrase(source) {
      const record = { ...createDatedRecord(services), ...source, id: createPhraseId(source) };
      await savedPhrases.mergeRecords([{ ...record, customText: null }]);
      await get().loadPhrases();
    },
    async rewritePhrase(phrase, customText) {
      const rewritten = { ...phrase, customText, updatedAt: services.clock.getNow().toISOString() };
      await savedPhrases.saveRecord(rewritten);
      set({ phrases: get().phrases.map((item) => (item.id === phrase.id ? rewritten : item)) });
    },
    async removePhrase(phrase) {
      await savedPhrases.removeRecord(phrase);
      set({ phrases: get().phrases.filter(({ id }) => id !== phrase.id) });
    },
  }));
}
