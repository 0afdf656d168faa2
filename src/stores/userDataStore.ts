import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export interface UserDataState {
  /** While true, Friends stays closed and nothing may sign in. It is set before the first screen. */
  isServerDeletionPending: boolean;
  load(): Promise<void>;
}

export function createUserDataStore(
  { repositories }: StoreContext,
  _restartApp: () => void,
): StoreApi<UserDataState> {
  return createStore((set) => ({
    isServerDeletionPending: false,
    async load() {
      set({ isServerDeletionPending: await repositories.pendingDeletion.exists() });
    },
  }));
}
