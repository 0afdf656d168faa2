import { createStore, type StoreApi } from 'zustand';

import { createPhraseId, sortPhrasesNewestFirst } from '../domain/phrases';
import type { SavedPhrase } from '../schemas/savedPhrase';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface PhraseState {
  /** Newest first. */
  phrases: readonly SavedPhrase[];
  load(): Promise<void>;
  /** A response that is already stored keeps its record, rewrite included. */
  save(situationId: string, optionIndex: number): Promise<void>;
  /** A null `customText` restores the bundled words. */
  rewrite(phrase: SavedPhrase, customText: string | null): Promise<void>;
  remove(phrase: SavedPhrase): Promise<void>;
}

export function createPhraseStore({ services, repositories }: StoreContext): StoreApi<PhraseState> {
  const { savedPhrases } = repositories;

  return createStore((set, get) => ({
    phrases: [],
    async load() {
      set({ phrases: sortPhrasesNewestFirst(await savedPhrases.readAll()) });
    },
    async save(situationId, optionIndex) {
      const id = createPhraseId(situationId, optionIndex);
      const record = createDatedRecord(services);
      await savedPhrases.merge([{ ...record, id, situationId, optionIndex, customText: null }]);
      await get().load();
    },
    async rewrite(phrase, customText) {
      const rewritten = { ...phrase, customText };
      await savedPhrases.save(rewritten);
      set({ phrases: get().phrases.map((item) => (item.id === phrase.id ? rewritten : item)) });
    },
    async remove(phrase) {
      await savedPhrases.remove(phrase);
      set({ phrases: get().phrases.filter(({ id }) => id !== phrase.id) });
    },
  }));
}
