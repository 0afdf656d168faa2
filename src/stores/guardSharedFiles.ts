import { createErrorLogger } from '../domain/common/logError';
import { StorageError } from '../repositories/storageError';
import type { Files } from '../services/files';

/** Wraps `files`, so that no share starts while `isDeleting` and a running one purges its file. */
export function guardSharedFiles(files: Files, isDeleting: () => boolean): Files {
  async function shareUnlessDeleting(
    fileName: string,
    shareFile: () => Promise<void>,
  ): Promise<void> {
    if (isDeleting()) throw new StorageError('closed', fileName);
    try {
      await shareFile();
    } finally {
      if (isDeleting()) await files.purgeCachedCopies().catch(createErrorLogger('Cache purge'));
    }
  }

  return {
    shareJson: (fileName, json) =>
      shareUnlessDeleting(fileName, () => files.shareJson(fileName, json)),
    sharePdf: (fileName, html) =>
      shareUnlessDeleting(fileName, () => files.sharePdf(fileName, html)),
    pickFile: () => files.pickFile(),
    purgeCachedCopies: () => files.purgeCachedCopies(),
  };
}
