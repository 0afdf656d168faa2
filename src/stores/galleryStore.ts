import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type GalleryState = object;

export function createGalleryStore(_context: StoreContext): StoreApi<GalleryState> {
  return createStore(() => ({}));
}
