import { createStore, type StoreApi } from 'zustand';

import { completeCompanion } from '../domain/companion/companion';
import { changeSpecies, listCustomTraits } from '../domain/companion/companionEditing';
import type { Species } from '../schemas/companion';
import { createCompanionStore } from './companionStore';
import { createSettingsStore } from './settingsStore';
import type { Stores } from './storeContext';
import { createUserDataStore } from './userDataStore';

/** After this time the app opens without the reads or fonts that are still pending. */
export const STARTUP_TIMEOUT_MS = 2500;

export interface SessionState {
  phase: 'starting' | 'firstRun' | 'ready';
  startSession(): Promise<void>;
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
  const userData = getStore(createUserDataStore);

  async function loadHomeData(): Promise<void> {
    await Promise.allSettled([
      settings.getState().loadSettings(),
      companion.getState().loadCompanion(),
    ]);
  }

  /** A failure is silent: the next launch, or the first use of Friends, signs in again. */
  async function signInSilently(): Promise<void> {
    if (userData.getState().isServerDeletionPending) return;
    try {
      if (!(await repositories.pendingDeletion.hasValue())) await services.friendsApi.signIn();
    } catch {
      // Only Friends needs the identity, and it reports its own errors.
    }
  }

  return createStore((set, get) => ({
    phase: 'starting',
    async startSession() {
      // Only a successful read that finds nothing leads to first run, which writes the companion.
      let isFirstRun = false;
      const reads = Promise.allSettled([
        repositories.firstRunCompleted.hasValue().then((exists) => (isFirstRun = !exists)),
        services.launchScreen.loadFonts(),
        loadHomeData(),
        userData.getState().resumeDeletion(),
      ]);
      await new Promise<void>((resolve) => {
        const timeoutId = setTimeout(resolve, STARTUP_TIMEOUT_MS);
        void reads.then(() => {
          clearTimeout(timeoutId);
          resolve();
        });
      });
      if (isFirstRun) set({ phase: 'firstRun' });
      else get().enterApp();
    },
    reloadSession: loadHomeData,
    async saveFirstRun(nickname, species) {
      if (nickname) await settings.getState().updateSettings({ nickname });
      // First run repeats if its marker was never written, and the user may have edited since.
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
