import { createStore, type StoreApi } from 'zustand';

import { getDefaultCompanion } from '../domain/companion';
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
      const stored = await repositories.companion.read();
      set({ companion: { ...getDefaultCompanion(stored.species), ...stored } });
    },
    async update(patch) {
      await repositories.companion.write(patch);
      set(({ companion }) => ({ companion: { ...companion, ...patch } }));
    },
  }));
}
