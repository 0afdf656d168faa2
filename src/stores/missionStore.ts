import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

export type MissionState = object;

export function createMissionStore(_context: StoreContext): StoreApi<MissionState> {
  return createStore(() => ({}));
}
