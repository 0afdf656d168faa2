import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '../schemas/settings';
import type { StoreContext } from './storeContext';

export interface SettingsState {
  settings: Settings;
  load(): Promise<void>;
  update(patch: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ repositories }: StoreContext): StoreApi<SettingsState> {
  return createStore((set) => ({
    settings: DEFAULT_SETTINGS,
    async load() {
      set({ settings: { ...DEFAULT_SETTINGS, ...(await repositories.settings.read()) } });
    },
    async update(patch) {
      await repositories.settings.write(patch);
      set(({ settings }) => ({ settings: { ...settings, ...patch } }));
    },
  }));
}
