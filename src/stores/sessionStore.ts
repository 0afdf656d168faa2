import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import { getLocalDate } from '../domain/common/dates';
import { createErrorLogger, logError } from '../domain/common/logError';
import { completeCompanion } from '../domain/companion/companion';
import { changeSpecies, listCustomTraits } from '../domain/companion/companionEditing';
import type { Species } from '../schemas/companion';
import { createCompanionStore } from './companionStore';
import { createDeletionStore, selectIsDeletionPending } from './deletionStore';
import { createLockStore } from './lockStore';
import { createMissionStore } from './missionStore';
import { createSettingsStore } from './settingsStore';
import type { Stores } from './storeContext';

/** After this time the app opens without the reads or fonts that are still pending. */
export const STARTUP_TIMEOUT_MS = 2500;

export interface SessionState {
  phase: 'starting' | 'firstRun' | 'ready';
  /** True when storage reported a fresh install only after the app had opened. */
  isFirstRunDue: boolean;
  startSession(): Promise<void>;
  startFirstRun(): void;
  /** Reads the data that Home shows again, as after a failed read or a restore. */
  reloadSession(): Promise<void>;
  saveFirstRun(nickname: string, species: Species): Promise<void>;
  enterApp(): void;
}

export function createSessionStore({
  services,
  repositories,
  getStore,
}: Stores): StoreApi<SessionState> {
  const settings = getStore(createSettingsStore);
  const companion = getStore(createCompanionStore);
  const mission = getStore(createMissionStore);
  const deletion = getStore(createDeletionStore);

  async function loadHomeData(): Promise<void> {
    const today = getLocalDate(services.clock.getNow());
    await Promise.all([
      getStore(createLockStore).getState().loadLock().catch(createErrorLogger('Reading the lock')),
      settings.getState().loadSettings().catch(createErrorLogger('Reading settings')),
      companion.getState().loadCompanion().catch(createErrorLogger('Reading companion')),
      mission.getState().loadMission(today).catch(createErrorLogger('Reading the mission')),
    ]);
  }

  /** Returns false after a failed read, because first run would overwrite the stored companion. */
  async function readIsFirstRun(): Promise<boolean> {
    try {
      return !(await repositories.firstRunCompleted.hasValue());
    } catch (error) {
      logError('Reading firstRunCompleted', error);
      return false;
    }
  }

  /** A failure is only logged: the next launch, or the first use of Friends, signs in again. */
  async function signInSilently(): Promise<void> {
    if (selectIsDeletionPending(deletion.getState())) return;
    try {
      if (!(await repositories.pendingDeletion.hasValue())) await services.friendsApi.signIn();
    } catch (error) {
      logError('Sign-in', error);
    }
  }

  return createStore((set, get) => ({
    phase: 'starting',
    isFirstRunDue: false,
    async startSession() {
      let isFirstRun: boolean | undefined;
      const firstRunRead = readIsFirstRun().then((result) => (isFirstRun = result));
      const reads = Promise.all([
        firstRunRead,
        services.launchScreen.loadFonts().catch(createErrorLogger('Loading the fonts')),
        loadHomeData(),
        deletion.getState().resumeDeletion().catch(createErrorLogger('Resuming the deletion')),
      ]);
      await pTimeout(reads, { milliseconds: STARTUP_TIMEOUT_MS, message: false });
      if (isFirstRun) return get().startFirstRun();

      set({ phase: 'ready' });
      void firstRunRead.then((isDue) => (isDue ? set({ isFirstRunDue: true }) : signInSilently()));
    },
    startFirstRun: () => set({ phase: 'firstRun', isFirstRunDue: false }),
    reloadSession: loadHomeData,
    async saveFirstRun(nickname, species) {
      if (nickname) await settings.getState().updateSettings({ nickname });
      // First run repeats if `firstRunCompleted` was never written, so stored companion traits are
      // kept.
      const stored = completeCompanion(await repositories.companion.readFields());
      await companion
        .getState()
        .updateCompanion(changeSpecies(stored, species, listCustomTraits(stored)));
      await repositories.firstRunCompleted.updateValue(() => true);
    },
    enterApp() {
      set({ phase: 'ready' });
      void signInSilently();
    },
  }));
}
