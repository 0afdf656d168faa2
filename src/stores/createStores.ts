import type { StoreApi } from 'zustand';

import { createRepositories } from '../repositories/createRepositories';
import { createDeletionRepository } from '../repositories/deletionRepository';
import type { EraseOutcome } from '../schemas/pendingDeletion';
import type { AppServices } from '../services/appServices';
import { createCardStore, type CardState } from './cardStore';
import { createCheckInStore, type CheckInState } from './checkInStore';
import { createCompanionStore, type CompanionState } from './companionStore';
import { createDraftStore, type DraftState } from './draftStore';
import { createFavoritePersonStore, type FavoritePersonState } from './favoritePersonStore';
import { createFriendsStore, type FriendsState } from './friendsStore';
import { createGalleryStore, type GalleryState } from './galleryStore';
import { createMissionStore, type MissionState } from './missionStore';
import { createPhraseStore, type PhraseState } from './phraseStore';
import { createPracticeStore, type PracticeState } from './practiceStore';
import { createReadProblemStore, type ReadProblemState } from './readProblemStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createReportStore, type ReportState } from './reportStore';
import { createScreenerStore, type ScreenerState } from './screenerStore';
import { createSelfCheckStore, type SelfCheckState } from './selfCheckStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createUserDataStore, type UserDataState } from './userDataStore';

export interface StoreStates {
  card: CardState;
  checkIn: CheckInState;
  companion: CompanionState;
  draft: DraftState;
  favoritePerson: FavoritePersonState;
  friends: FriendsState;
  gallery: GalleryState;
  mission: MissionState;
  phrase: PhraseState;
  practice: PracticeState;
  readProblem: ReadProblemState;
  reminder: ReminderState;
  report: ReportState;
  screener: ScreenerState;
  selfCheck: SelfCheckState;
  session: SessionState;
  settings: SettingsState;
  userData: UserDataState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** `restartApp` replaces these stores with new ones, so that no erased data stays in memory. */
export function createStores(
  services: AppServices,
  restartApp: (eraseOutcome: EraseOutcome) => void,
  eraseOutcome: EraseOutcome | null = null,
): Stores {
  const readProblem = createReadProblemStore();
  const deletion = createDeletionRepository(services.storage);
  const repositories = createRepositories(
    deletion.guardedStorage,
    readProblem.getState().reportReadProblem,
  );
  const context = { services, repositories };
  const settings = createSettingsStore(context);
  const companion = createCompanionStore(context);
  const userData = createUserDataStore(context, { deletion, eraseOutcome, restartApp });

  return {
    card: createCardStore(context),
    checkIn: createCheckInStore(context),
    companion,
    draft: createDraftStore(),
    favoritePerson: createFavoritePersonStore(context),
    friends: createFriendsStore(context, settings),
    gallery: createGalleryStore(context),
    mission: createMissionStore(context),
    phrase: createPhraseStore(context),
    practice: createPracticeStore(context),
    readProblem,
    reminder: createReminderStore(context, settings),
    report: createReportStore(context),
    screener: createScreenerStore(context),
    selfCheck: createSelfCheckStore(context),
    session: createSessionStore(context, { settings, companion, userData }),
    settings,
    userData,
  };
}
