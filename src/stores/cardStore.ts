import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type CardState = object;

export function createCardStore(_context: StoreContext): StoreApi<CardState> {
  return createStore(() => ({}));
}
