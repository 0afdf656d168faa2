import type { StoreApi } from 'zustand';

import type { Repositories } from '../repositories/createRepositories';
import type { AppServices } from '../services/appServices';
import type { LocalDeletionResult } from './deletionStore';

export interface StoreContext {
  services: AppServices;
  repositories: Repositories;
}

/** The context of a store that depends on another store, or on the run of the app. */
export interface Stores extends StoreContext {
  /** Returns the one store that `createStore` makes in this run. The first call creates it. */
  getStore<State>(createStore: StoreFactory<State>): StoreApi<State>;
  /** The result of the deletion that led to these stores, or null after a launch. */
  localDeletionResult: LocalDeletionResult | null;
  /** Replaces these stores with new ones, so that no deleted data stays in memory. */
  restartApp(result: LocalDeletionResult): void;
}

export type StoreFactory<State> = (stores: Stores) => StoreApi<State>;
