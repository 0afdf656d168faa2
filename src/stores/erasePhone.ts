import type { DeletionRepository } from '../repositories/deletionRepository';
import type { EraseOutcome } from '../schemas/pendingDeletion';
import type { StoreContext } from './storeContext';

/** Runs every step, also after a failed one, and returns whether all succeeded. */
async function runSteps(...steps: (() => Promise<unknown>)[]): Promise<boolean> {
  let isSuccessful = true;
  for (const step of steps) {
    try {
      await step();
    } catch {
      isSuccessful = false;
    }
  }
  return isSuccessful;
}

/** Performs the phone part of "delete all" and closes `repositories`. It never rejects. */
export async function erasePhone(
  { services, repositories }: StoreContext,
  deletion: DeletionRepository,
): Promise<EraseOutcome> {
  const removeFiles = [
    () => services.mediaStore.removeAll(),
    () => services.files.purgeCachedCopies(),
  ];

  if (!(await deletion.tryWriteMarker('phoneAndServer'))) {
    await runSteps(...removeFiles, deletion.freeSpace);
    await deletion.tryWriteMarker('phoneAndServer');
  }

  const isErased = await runSteps(
    () => repositories.database.eraseAndClose(['pendingDeletion']),
    ...removeFiles,
    () => services.reminders.cancelReminder(),
  );

  // The marker must stop ordering an erase before the user can create data, also after a failure.
  const isMarkerStored = await deletion.tryWriteMarker('server');
  if (isMarkerStored) return { isPhoneErased: isErased, isMarkerStored };

  const isMarkerRemoved = await runSteps(deletion.removeMarker);
  return { isPhoneErased: isErased && isMarkerRemoved, isMarkerStored };
}
