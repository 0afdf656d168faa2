import { createStore, type StoreApi } from 'zustand';

import { completeCompanion, getDefaultCompanion } from '../domain/companion/companion';
import type { Companion } from '../schemas/companion';
import type { StoreContext } from './storeContext';

export interface CompanionState {
  companion: Companion;
  loadCompanion(): Promise<void>;
  updateCompanion(patch: Partial<Companion>): Promise<void>;
}

export function createCompanionStore({ repositories }: StoreContext): StoreApi<CompanionState> {
  return createStore((set) => ({
    companion: getDefaultCompanion(),
    async loadCompanion() {
      set({ companion: completeCompanion(await repositories.companion.readFields()) });
    },
    async updateCompanion(patch) {
      await repositories.companion.writeFields(patch);
      set(({ companion }) => ({ companion: { ...companion, ...patch } }));
    },
  }));
}
