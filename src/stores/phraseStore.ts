import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type PhraseState = object;

export function createPhraseStore(_context: StoreContext): StoreApi<PhraseState> {
  return createStore(() => ({}));
}
