import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type ScreenerState = object;

export function createScreenerStore(_context: StoreContext): StoreApi<ScreenerState> {
  return createStore(() => ({}));
}
