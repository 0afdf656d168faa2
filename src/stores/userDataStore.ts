import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type UserDataState = object;

export function createUserDataStore(
  _context: StoreContext,
  _restartApp: () => void,
): StoreApi<UserDataState> {
  return createStore(() => ({}));
}
