import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createAboutMeStore } from '../stores/aboutMeStore';
import { createCommunicationCardStore } from '../stores/communicationCardStore';
import { createCompanionStore } from '../stores/companionStore';
import { createConversationStore } from '../stores/conversationStore';
import { createDeletionStore } from '../stores/deletionStore';
import { createDiaryTagStore } from '../stores/diaryTagStore';
import { createDraftStore } from '../stores/draftStore';
import { createFavoritePersonStore } from '../stores/favoritePersonStore';
import { createFriendPictureStore } from '../stores/friendPictureStore';
import { createFriendsStore } from '../stores/friendsStore';
import { createGalleryStore } from '../stores/galleryStore';
import { createHiddenThemeStore } from '../stores/hiddenThemeStore';
import { createLockStore } from '../stores/lockStore';
import { createMissionStore } from '../stores/missionStore';
import { createMoodEntryStore } from '../stores/moodEntryStore';
import { createPhraseStore } from '../stores/phraseStore';
import { createPracticeStore } from '../stores/practiceStore';
import { createReadProblemStore } from '../stores/readProblemStore';
import { createReminderStore } from '../stores/reminderStore';
import { createReportStore } from '../stores/reportStore';
import { createReviewStore } from '../stores/reviewStore';
import { createSafetyPlanStore } from '../stores/safetyPlanStore';
import { createScreenerStore } from '../stores/screenerStore';
import { createSelfCheckStore } from '../stores/selfCheckStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import type { StoreFactory, Stores } from '../stores/storeContext';
import { createUserDataStore } from '../stores/userDataStore';

export const StoresContext = createContext<Stores | null>(null);

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

/** The hook renders its caller again only when the selected value, or one of its fields, changes. */
function createStoreHook<State>(createStore: StoreFactory<State>): StoreHook<State> {
  return function useSelectedState(selector) {
    const stores = useContext(StoresContext);
    if (!stores) throw new Error(`The store of ${createStore.name} was read outside StoresContext`);
    return useStore(stores.getStore(createStore), useShallow(selector));
  };
}

export const useAboutMeStore = createStoreHook(createAboutMeStore);
export const useCommunicationCardStore = createStoreHook(createCommunicationCardStore);
export const useCompanionStore = createStoreHook(createCompanionStore);
export const useConversationStore = createStoreHook(createConversationStore);
export const useDeletionStore = createStoreHook(createDeletionStore);
export const useDiaryTagStore = createStoreHook(createDiaryTagStore);
export const useDraftStore = createStoreHook(createDraftStore);
export const useFavoritePersonStore = createStoreHook(createFavoritePersonStore);
export const useFriendPictureStore = createStoreHook(createFriendPictureStore);
export const useFriendsStore = createStoreHook((stores) =>
  createFriendsStore(stores, stores.getStore(createSettingsStore)),
);
export const useGalleryStore = createStoreHook(createGalleryStore);
export const useHiddenThemeStore = createStoreHook(createHiddenThemeStore);
export const useLockStore = createStoreHook(createLockStore);
export const useMissionStore = createStoreHook(createMissionStore);
export const useMoodEntryStore = createStoreHook(createMoodEntryStore);
export const usePhraseStore = createStoreHook(createPhraseStore);
export const usePracticeStore = createStoreHook(createPracticeStore);
export const useReadProblemStore = createStoreHook(createReadProblemStore);
export const useReminderStore = createStoreHook(createReminderStore);
export const useReportStore = createStoreHook(createReportStore);
export const useReviewStore = createStoreHook(createReviewStore);
export const useSafetyPlanStore = createStoreHook(createSafetyPlanStore);
export const useScreenerStore = createStoreHook(createScreenerStore);
export const useSelfCheckStore = createStoreHook(createSelfCheckStore);
export const useSessionStore = createStoreHook(createSessionStore);
export const useSettingsStore = createStoreHook(createSettingsStore);
export const useUserDataStore = createStoreHook(createUserDataStore);
