import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type FavoritePersonState = object;

export function createFavoritePersonStore(_context: StoreContext): StoreApi<FavoritePersonState> {
  return createStore(() => ({}));
}
