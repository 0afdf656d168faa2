import { createStore, type StoreApi } from 'zustand';

import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export type FriendsState = object;

export function createFriendsStore(
  _context: StoreContext,
  _settings: StoreApi<SettingsState>,
): StoreApi<FriendsState> {
  return createStore(() => ({}));
}
