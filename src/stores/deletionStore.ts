import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger, logError } from '../domain/common/logError';
import type { PendingDeletion } from '../schemas/pendingDeletion';
import type { Stores } from './storeContext';

/**
 * The states of "delete all". The stored marker, `pendingDeletion`, tells the next launch where to resume.
 *
 *   status          marker            next
 *   none            absent            deletingLocal, on the user's confirmation
 *   deletingLocal   phoneAndServer    serverQueued or localFailed, in new stores
 *   localFailed     phoneAndServer*   deletingLocal, on a retry or at the next launch
 *   serverQueued    server            deletingServer or serverOffline
 *   serverOffline   server            deletingServer
 *   deletingServer  server            finished or serverFailed
 *   serverFailed    server            deletingServer or serverOffline
 *   finished        absent
 *
 * (*) It is `server` when only the cache or the reminder failed, which every launch clears again.
 */
export type DeletionStatus =
  | 'none'
  | 'deletingLocal'
  | 'localFailed'
  | 'serverQueued'
  | 'serverOffline'
  | 'deletingServer'
  | 'serverFailed'
  | 'finished';

/** Holds the result of the local deletion, which `restartApp` passes to the new stores. */
export interface LocalDeletionResult {
  status: 'serverQueued' | 'localFailed';
  /** When false, the pending server deletion is only in memory, and is lost if the app closes. */
  isMarkerStored: boolean;
}

export interface DeletionState {
  status: DeletionStatus;
  isMarkerStored: boolean;
  /**
   * True if the local deletion finished since this launch. After a relaunch, storage may hold new
   * data.
   */
  isLocalDataDeleted: boolean;
  /** Runs at launch: purges the cached copies and continues from the stored marker. */
  resumeDeletion(): Promise<void>;
  /** Deletes the local data and recreates the stores, which then delete the server data. */
  deleteAll(): Promise<void>;
  /** Never rejects: a failure sets `serverFailed`. */
  resumeServerDeletion(options: { isOnline: boolean }): Promise<void>;
}

const SERVER_WAITING_STATUSES: DeletionStatus[] = ['serverQueued', 'serverOffline', 'serverFailed'];

/** While this returns true, Friends is unavailable and the app must not sign in. */
export function selectIsDeletionPending({ status }: DeletionState): boolean {
  return status !== 'none' && status !== 'finished';
}

/** Runs every step, also after a failed one, and returns whether all succeeded. */
async function runSteps(...steps: (() => Promise<unknown>)[]): Promise<boolean> {
  let isSuccessful = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      logError('A step of delete all', error);
      isSuccessful = false;
    }
  }
  return isSuccessful;
}

export function createDeletionStore({
  services,
  repositories: { database, pendingDeletion },
  localDeletionResult,
  restartApp,
}: Stores): StoreApi<DeletionState> {
  /** True once a read has shown that the stored marker is not `phoneAndServer`. */
  let isLocalDeletionRuledOut = false;

  async function readMarker(): Promise<PendingDeletion | null> {
    const stored = await pendingDeletion.inspectValue();
    isLocalDeletionRuledOut = stored.status !== 'valid' || stored.data !== 'phoneAndServer';
    if (stored.status === 'valid') return stored.data;
    // A damaged marker is treated as `server`, because it does not prove that local data must be
    // deleted.
    return stored.status === 'missing' ? null : 'server';
  }

  function writeMarker(marker: PendingDeletion): Promise<boolean> {
    return runSteps(() => pendingDeletion.updateValue(() => marker));
  }

  /**
   * `firstRunCompleted` and `appLock` are kept until last, so a partial deletion neither hides nor
   * unlocks data.
   */
  function deleteRecordsAndPhotos(): Promise<boolean> {
    return runSteps(
      () => database.removeAllKeys(['pendingDeletion', 'firstRunCompleted', 'appLock']),
      () => services.mediaStore.removeAll(),
    );
  }

  async function deleteLocalData(): Promise<LocalDeletionResult> {
    if (!(await writeMarker('phoneAndServer'))) {
      // The disk may be full, so the records are deleted to free space for the marker.
      await deleteRecordsAndPhotos();
      await writeMarker('phoneAndServer');
    }
    const isDataDeleted = await deleteRecordsAndPhotos();
    const areCopiesDeleted = await runSteps(
      () => services.files.purgeCachedCopies(),
      () => services.reminders.cancelReminder(),
    );
    if (!isDataDeleted || !(await runSteps(() => database.removeAllKeys(['pendingDeletion'])))) {
      return { status: 'localFailed', isMarkerStored: true };
    }

    // Sets `pendingDeletion` to `server`, so that the next launch does not delete local data again.
    const isMarkerStored = await writeMarker('server');
    const isMarkerUpdated = isMarkerStored || (await runSteps(pendingDeletion.removeValue));
    return {
      status: isMarkerUpdated && areCopiesDeleted ? 'serverQueued' : 'localFailed',
      isMarkerStored,
    };
  }

  const store = createStore<DeletionState>((set, get) => ({
    status: localDeletionResult?.status ?? 'none',
    isMarkerStored: localDeletionResult?.isMarkerStored ?? true,
    isLocalDataDeleted: localDeletionResult?.status === 'serverQueued',
    async resumeDeletion() {
      if (localDeletionResult) return;
      services.files.purgeCachedCopies().catch(createErrorLogger('Cache purge'));
      const marker = await readMarker();
      if (marker === 'phoneAndServer') await get().deleteAll();
      else if (marker === 'server' && get().status === 'none') set({ status: 'serverQueued' });
    },
    async deleteAll() {
      if (get().status === 'deletingLocal') return;
      set({ status: 'deletingLocal' });
      restartApp(await deleteLocalData());
    },
    async resumeServerDeletion({ isOnline }) {
      if (!SERVER_WAITING_STATUSES.includes(get().status)) return;
      set({ status: isOnline ? 'deletingServer' : 'serverOffline' });
      if (!get().isMarkerStored && (await writeMarker('server'))) set({ isMarkerStored: true });
      if (!isOnline) return;

      const isServerDeleted = await runSteps(() => services.friendsApi.deleteAccount());
      // A second "delete all" may have started meanwhile. This run must not change its marker or
      // status.
      const isCurrent = (): boolean => get().status === 'deletingServer';
      // The status is `finished` only once the marker is removed, or the next launch would delete a
      // new account.
      const isFinished =
        isServerDeleted && isCurrent() && (await runSteps(pendingDeletion.removeValue));
      if (isCurrent()) set({ status: isFinished ? 'finished' : 'serverFailed' });
    },
  }));

  // Rejects writes while the local deletion is running or due to resume, because it would delete
  // them.
  database.setWriteGuard(async (key) => {
    if (key === 'pendingDeletion') return true;
    if (!isLocalDeletionRuledOut) await readMarker();
    return isLocalDeletionRuledOut && store.getState().status !== 'deletingLocal';
  });
  return store;
}
