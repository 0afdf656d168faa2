import type { StoreApi } from 'zustand';

import { createRepositories } from '../repositories/createRepositories';
import { createDeletionRepository } from '../repositories/deletionRepository';
import type { EraseOutcome } from '../schemas/pendingDeletion';
import type { AppServices } from '../services/appServices';
import { createReadProblemStore } from './readProblemStore';
import type { StoreFactory, Stores } from './storeContext';

/** `restartApp` replaces these stores with new ones, so that no deleted data stays in memory. */
export function createStores(
  services: AppServices,
  restartApp: (eraseOutcome: EraseOutcome) => void,
  eraseOutcome: EraseOutcome | null = null,
): Stores {
  const storesByFactory = new Map<StoreFactory<unknown>, StoreApi<unknown>>();
  const deletion = createDeletionRepository(services.storage);
  const stores: Stores = {
    services,
    repositories: createRepositories(deletion.guardedStorage, (problem) =>
      stores.getStore(createReadProblemStore).getState().reportReadProblem(problem),
    ),
    getStore<State>(createStore: StoreFactory<State>) {
      if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(stores));
      // The map holds each store under the factory that made it, which its type cannot express.
      return storesByFactory.get(createStore) as StoreApi<State>;
    },
    deletion,
    eraseOutcome,
    restartApp,
  };
  return stores;
}
