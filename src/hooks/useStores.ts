import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores, StoreStates } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<Name extends keyof StoreStates>(name: Name): StoreHook<StoreStates[Name]> {
  return function useSelectedState(selector) {
    const stores = useContext(StoresContext);
    if (!stores) throw new Error(`Store "${name}" was read outside StoresContext`);
    return useStore<StoreApi<StoreStates[Name]>, ReturnType<typeof selector>>(
      stores[name],
      selector,
    );
  };
}

export const useCardStore = createStoreHook('card');
export const useCheckInStore = createStoreHook('checkIn');
export const useCompanionStore = createStoreHook('companion');
export const useDraftStore = createStoreHook('draft');
export const useFavoritePersonStore = createStoreHook('favoritePerson');
export const useFriendsStore = createStoreHook('friends');
export const useGalleryStore = createStoreHook('gallery');
export const useMissionStore = createStoreHook('mission');
export const usePhraseStore = createStoreHook('phrase');
export const usePracticeStore = createStoreHook('practice');
export const useReadProblemStore = createStoreHook('readProblem');
export const useReminderStore = createStoreHook('reminder');
export const useReportStore = createStoreHook('report');
export const useScreenerStore = createStoreHook('screener');
export const useSelfCheckStore = createStoreHook('selfCheck');
export const useSessionStore = createStoreHook('session');
export const useSettingsStore = createStoreHook('settings');
export const useUserDataStore = createStoreHook('userData');
