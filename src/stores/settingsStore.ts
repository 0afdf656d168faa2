import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '../schemas/settings';
import type { StoreContext } from './storeContext';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(patch: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ repositories }: StoreContext): StoreApi<SettingsState> {
  return createStore((set) => ({
    settings: DEFAULT_SETTINGS,
    async loadSettings() {
      set({ settings: { ...DEFAULT_SETTINGS, ...(await repositories.settings.readFields()) } });
    },
    async updateSettings(patch) {
      await repositories.settings.writeFields(patch);
      set(({ settings }) => ({ settings: { ...settings, ...patch } }));
    },
  }));
}
