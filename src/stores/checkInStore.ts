import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type CheckInState = object;

export function createCheckInStore(_context: StoreContext): StoreApi<CheckInState> {
  return createStore(() => ({}));
}
