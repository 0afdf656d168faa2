import type { StoreApi } from 'zustand';

import { createRepositories } from '../repositories/createRepositories';
import type { AppServices } from '../services/appServices';
import { createDeletionStore } from './deletionStore';
import { guardSharedFiles } from './guardSharedFiles';
import { createReadProblemStore } from './readProblemStore';
import type { StoreFactory, Stores } from './storeContext';

export function createStores(
  services: AppServices,
  restartApp: Stores['restartApp'],
  localDeletionResult: Stores['localDeletionResult'] = null,
): Stores {
  const storesByFactory = new Map<StoreFactory<unknown>, StoreApi<unknown>>();
  const stores: Stores = {
    services: {
      ...services,
      files: guardSharedFiles(services.files, () => deletion.getState().status === 'deletingLocal'),
    },
    repositories: createRepositories(services.storage, (problem) =>
      stores.getStore(createReadProblemStore).getState().reportReadProblem(problem),
    ),
    getStore<State>(createStore: StoreFactory<State>) {
      if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(stores));
      // The map holds each store under the factory that made it, which its type cannot express.
      return storesByFactory.get(createStore) as StoreApi<State>;
    },
    localDeletionResult,
    restartApp,
  };
  // Created at once, because it installs the database's write guard.
  const deletion = stores.getStore(createDeletionStore);
  return stores;
}
