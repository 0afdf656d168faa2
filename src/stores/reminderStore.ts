import { createStore, type StoreApi } from 'zustand';

import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export type ReminderState = object;

export function createReminderStore(
  _context: StoreContext,
  _settings: StoreApi<SettingsState>,
): StoreApi<ReminderState> {
  return createStore(() => ({}));
}
