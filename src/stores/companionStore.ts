import { createStore, type StoreApi } from 'zustand';

import { completeCompanion, getDefaultCompanion } from '../domain/companion';
import type { Companion } from '../schemas/companion';
import type { StoreContext } from './storeContext';

export interface CompanionState {
  companion: Companion;
  load(): Promise<void>;
  update(patch: Partial<Companion>): Promise<void>;
}

export function createCompanionStore({ repositories }: StoreContext): StoreApi<CompanionState> {
  return createStore((set) => ({
    companion: getDefaultCompanion(),
    async load() {
      set({ companion: completeCompanion(await repositories.companion.read()) });
    },
    async update(patch) {
      await repositories.companion.write(patch);
      set(({ companion }) => ({ companion: { ...companion, ...patch } }));
    },
  }));
}
