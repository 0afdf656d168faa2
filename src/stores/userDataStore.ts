import { createStore, type StoreApi } from 'zustand';

import type { EraseOutcome } from '../schemas/pendingDeletion';
import { erasePhone } from './erasePhone';
import type { Stores } from './storeContext';
import { createTransferActions, type TransferActions } from './transferActions';

export interface UserDataState extends TransferActions {
  /** While true, Friends stays closed and nothing may sign in. It is set before the first screen. */
  isServerDeletionPending: boolean;
  /** True once these stores have finished the server part. */
  isServerDeletionFinished: boolean;
  /** The result of the erase that led to these stores, or null after a normal launch. */
  eraseOutcome: EraseOutcome | null;
  /** Purges cached copies, and finishes an erase that was interrupted. */
  resumeDeletion(): Promise<void>;
  /** Erases the phone and restarts the app, whose new stores perform the server part. */
  deleteAll(): Promise<void>;
  /** Never rejects: after a failure the deletion stays pending. */
  resumeServerDeletion(options: { isOnline: boolean }): Promise<void>;
}

export function createUserDataStore(context: Stores): StoreApi<UserDataState> {
  const { services, deletion, eraseOutcome, restartApp } = context;
  let isErasing = false;
  let isCallingServer = false;

  return createStore((set, get) => {
    async function storeMissingMarker(): Promise<void> {
      const outcome = get().eraseOutcome;
      if (outcome?.isMarkerStored === false && (await deletion.tryWriteMarker('server'))) {
        set({ eraseOutcome: { ...outcome, isMarkerStored: true } });
      }
    }

    async function deleteServerData(): Promise<void> {
      await services.friendsApi.deleteAccount();
      // A second "delete all" has started meanwhile, and the marker is now its own.
      if (isErasing) return;
      // Friends opens only without the marker, or the next launch would delete the new identity.
      await deletion.removeMarker();
      set({ isServerDeletionPending: false, isServerDeletionFinished: true });
    }

    return {
      ...createTransferActions(context),
      isServerDeletionPending: eraseOutcome !== null,
      isServerDeletionFinished: false,
      eraseOutcome,
      async resumeDeletion() {
        if (eraseOutcome) return;
        // The next launch repeats a failed purge.
        services.files.purgeCachedCopies().catch(() => undefined);
        const marker = await deletion.readMarker();
        if (marker === 'phoneAndServer') await get().deleteAll();
        else if (marker === 'server') set({ isServerDeletionPending: true });
      },
      async deleteAll() {
        if (isErasing) return;
        isErasing = true;
        set({ isServerDeletionPending: true });
        restartApp(await erasePhone(context, deletion));
      },
      async resumeServerDeletion({ isOnline }) {
        if (!get().isServerDeletionPending || isErasing || isCallingServer) return;
        isCallingServer = true;
        await storeMissingMarker();
        if (isOnline) await deleteServerData().catch(() => undefined);
        isCallingServer = false;
      },
    };
  });
}
