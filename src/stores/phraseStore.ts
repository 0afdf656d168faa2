import { createStore, type StoreApi } from 'zustand';

import { moveItem } from '../domain/common/moveItem';
import { createPhraseId, orderPhrases } from '../domain/practice/phrases';
import { isSavedPhrase, type Phrase } from '../schemas/ownPhrase';
import type { PhraseSource, SavedPhrase } from '../schemas/savedPhrase';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface PhraseState {
  /** The saved phrases and the user's own, in display order. */
  phrases: readonly Phrase[];
  loadPhrases(): Promise<void>;
  /** A source that is already stored keeps its record, rewrite included. */
  savePhrase(source: PhraseSource): Promise<void>;
  /** Replaces the text of the own phrase `id`, or adds a phrase when none has that `id`. */
  saveOwnPhrase(customText: string, id: string): Promise<void>;
  /** A null `customText` restores the bundled words. */
  rewritePhrase(phrase: SavedPhrase, customText: string | null): Promise<void>;
  movePhrase(fromIndex: number, toIndex: number): Promise<void>;
  removePhrase(phrase: Phrase): Promise<void>;
}

export function createPhraseStore({ services, repositories }: StoreContext): StoreApi<PhraseState> {
  const { savedPhrases, ownPhrases, phraseOrder } = repositories;

  return createStore((set, get) => {
    /** Replaces the phrase that has the id of `phrase`, or prepends `phrase`. */
    function upsertPhrase(phrase: Phrase): void {
      const { phrases } = get();
      set({
        phrases: phrases.some(({ id }) => id === phrase.id)
          ? phrases.map((item) => (item.id === phrase.id ? phrase : item))
          : [phrase, ...phrases],
      });
    }

    return {
      phrases: [],
      async loadPhrases() {
        const [saved, own, orderedIds] = await Promise.all([
          savedPhrases.readAll(),
          ownPhrases.readAll(),
          phraseOrder.readValue(),
        ]);
        set({ phrases: orderPhrases([...saved, ...own], orderedIds ?? []) });
      },
      async savePhrase(source) {
        const record = { ...createDatedRecord(services), ...source, id: createPhraseId(source) };
        await savedPhrases.mergeRecords([{ ...record, customText: null }]);
        await get().loadPhrases();
      },
      async saveOwnPhrase(customText, id) {
        const record = get().phrases.find((item) => item.id === id) ?? createDatedRecord(services);
        const updatedAt = services.clock.getNow().toISOString();
        const phrase = { ...record, id, customText, updatedAt };
        await ownPhrases.saveRecord(phrase);
        upsertPhrase(phrase);
      },
      async rewritePhrase(phrase, customText) {
        const updatedAt = services.clock.getNow().toISOString();
        const rewritten = { ...phrase, customText, updatedAt };
        await savedPhrases.saveRecord(rewritten);
        upsertPhrase(rewritten);
      },
      async movePhrase(fromIndex, toIndex) {
        const phrases = moveItem(get().phrases, fromIndex, toIndex);
        await phraseOrder.updateValue(() => phrases.map(({ id }) => id));
        set({ phrases });
      },
      async removePhrase(phrase) {
        if (isSavedPhrase(phrase)) await savedPhrases.removeRecord(phrase);
        else await ownPhrases.removeRecord(phrase);
        set({ phrases: get().phrases.filter(({ id }) => id !== phrase.id) });
      },
    };
  });
}
