import type { PendingDeletion } from '../schemas/pendingDeletion';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createRepositories } from './createRepositories';
import { Database } from './database';
import { StorageError } from './storageError';

/** The storage operations of "delete all". They still work after `eraseAndClose`. */
export interface DeletionRepository {
  readMarker(): Promise<PendingDeletion | null>;
  /** Resolves to false when the write fails. */
  tryWriteMarker(marker: PendingDeletion): Promise<boolean>;
  removeMarker(): Promise<void>;
  /**
   * Removes the records, to free space for the marker. `firstRunCompleted` stays, so that a deletion
   * that is interrupted without a marker does not look finished.
   */
  freeSpace(): Promise<void>;
  /** Refuses new data unless the marker is known not to order an erase at the next launch. */
  guardedStorage: KeyValueStorage;
}

export function createDeletionRepository(storage: KeyValueStorage): DeletionRepository {
  const ignoreProblem = (): void => undefined;
  const { pendingDeletion } = createRepositories(storage, ignoreProblem);
  let isWritable = false;

  async function readMarker(): Promise<PendingDeletion | null> {
    // A damaged marker does not show that the phone part is unfinished, so it erases nothing.
    const marker = (await pendingDeletion.hasValue())
      ? ((await pendingDeletion.readValue()) ?? 'server')
      : null;
    isWritable = marker !== 'phoneAndServer';
    return marker;
  }

  return {
    readMarker,
    tryWriteMarker: (marker) =>
      pendingDeletion
        .updateValue(() => marker)
        .then(
          () => true,
          () => false,
        ),
    removeMarker: pendingDeletion.removeValue,
    freeSpace: () =>
      new Database(storage, ignoreProblem).eraseAndClose(['pendingDeletion', 'firstRunCompleted']),
    guardedStorage: {
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      removeItem: (key) => storage.removeItem(key),
      async setItem(key, value) {
        if (!isWritable) await readMarker();
        if (!isWritable) throw new StorageError('closed', key);
        await storage.setItem(key, value);
      },
    },
  };
}
