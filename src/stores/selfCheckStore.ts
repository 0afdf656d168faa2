import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type SelfCheckState = object;

export function createSelfCheckStore(_context: StoreContext): StoreApi<SelfCheckState> {
  return createStore(() => ({}));
}
