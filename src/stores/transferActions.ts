import {
  createExportFile,
  getExportFileName,
  parseExportFile,
  type RefusalCause,
  serializeExportFile,
} from '../domain/userData/exportFile';
import { canReplaceCompanion } from '../domain/userData/restore';
import type { ReadProblem } from '../repositories/database';
import { mergeUserData, readUserData } from '../repositories/userDataRepository';
import { EXPORT_MAX_SIZE_BYTES, type ExportFile } from '../schemas/exportFile';
import type { StoreContext } from './storeContext';

/** `fileName` means that the share sheet opened, not that the user kept the file. */
export type ExportResult = { fileName: string } | { problem: ReadProblem };

export interface RestorePreview {
  file: ExportFile;
  isCompanionReplaceable: boolean;
  /** The file has the reminder on, and this phone has not allowed notifications. */
  isReminderBlocked: boolean;
}

type PickResult = RestorePreview | { refusalCause: RefusalCause };

export interface TransferActions {
  /** Shares nothing when some data is unreadable, unless `isIncompleteAllowed`. */
  exportData(options: { isIncompleteAllowed: boolean }): Promise<ExportResult>;
  /** Writes nothing. Resolves to null on cancel. */
  pickExportFile(): Promise<PickResult | null>;
  restoreData(preview: RestorePreview, options: { isFirstRun: boolean }): Promise<void>;
}

export function createTransferActions({ services, repositories }: StoreContext): TransferActions {
  async function createPreview(file: ExportFile): Promise<RestorePreview> {
    const { companion, settings } = file.data;
    return {
      file,
      isCompanionReplaceable: canReplaceCompanion(
        await repositories.companion.readFields(),
        companion,
      ),
      isReminderBlocked:
        settings.isReminderEnabled === true &&
        !(await services.reminders.hasPermission().catch(() => false)),
    };
  }

  async function readPickedFile(): Promise<ReturnType<typeof parseExportFile> | null> {
    const pickedFile = await services.files.pickFile();
    if (!pickedFile) return null;
    if (pickedFile.sizeBytes <= EXPORT_MAX_SIZE_BYTES) {
      return parseExportFile(await pickedFile.readText());
    }
    await services.files.purgeCachedCopies().catch(() => undefined);
    return { refusalCause: 'too_large' };
  }

  return {
    async exportData({ isIncompleteAllowed }) {
      const { data, problem } = await readUserData(repositories);
      if (problem && !isIncompleteAllowed) return { problem };

      const file = createExportFile(
        data as ExportFile['data'],
        services.clock.getNow(),
        problem === null,
      );
      const fileName = getExportFileName(file);
      await services.files.shareJson(fileName, serializeExportFile(file));
      return { fileName };
    },
    async pickExportFile() {
      const result = await readPickedFile().catch(() => ({ refusalCause: 'unreadable' as const }));
      return result && 'file' in result ? createPreview(result.file) : result;
    },
    restoreData({ file: { data }, isReminderBlocked }, options) {
      const settings = { ...data.settings };
      if (isReminderBlocked) delete settings.isReminderEnabled;
      return mergeUserData(repositories, { ...data, settings }, options);
    },
  };
}
