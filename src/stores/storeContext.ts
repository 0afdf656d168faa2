import type { StoreApi } from 'zustand';

import type { Repositories } from '../repositories/createRepositories';
import type { DeletionRepository } from '../repositories/deletionRepository';
import type { EraseOutcome } from '../schemas/pendingDeletion';
import type { AppServices } from '../services/appServices';

export interface StoreContext {
  services: AppServices;
  repositories: Repositories;
}

/** The context of a store that depends on another store, or on the run of the app. */
export interface Stores extends StoreContext {
  /** Returns the one store that `createStore` makes in this run. The first call creates it. */
  getStore<State>(createStore: StoreFactory<State>): StoreApi<State>;
  deletion: DeletionRepository;
  eraseOutcome: EraseOutcome | null;
  restartApp(eraseOutcome: EraseOutcome): void;
}

export type StoreFactory<State> = (stores: Stores) => StoreApi<State>;
