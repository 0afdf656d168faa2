import { createStore, type StoreApi } from 'zustand';

import type { ThemeId } from '../schemas/content';
import type { StoreContext } from './storeContext';

export interface HiddenThemeState {
  /** Null until a read succeeds. */
  hiddenThemeIds: readonly ThemeId[] | null;
  loadHiddenThemes(): Promise<void>;
  setThemeHidden(themeId: ThemeId, isHidden: boolean): Promise<void>;
}

export function createHiddenThemeStore({ repositories }: StoreContext): StoreApi<HiddenThemeState> {
  return createStore((set, get) => ({
    hiddenThemeIds: null,
    async loadHiddenThemes() {
      const hiddenThemeIds = (await repositories.hiddenThemeIds.readValue()) ?? [];
      // An equal value keeps its identity, so that the lists that depend on it do not render again.
      if (hiddenThemeIds.join() !== get().hiddenThemeIds?.join()) set({ hiddenThemeIds });
    },
    async setThemeHidden(themeId, isHidden) {
      const hiddenThemeIds = await repositories.hiddenThemeIds.updateValue((storedIds) => {
        const otherIds = (storedIds ?? []).filter((id) => id !== themeId);
        return isHidden ? [...otherIds, themeId] : otherIds;
      });
      set({ hiddenThemeIds });
    },
  }));
}
