import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger, logError } from '../domain/common/logError';
import type { ReadProblem } from '../repositories/database';
import {
  createExportText,
  getExportFileName,
  parseExportFile,
  type Refusal,
} from '../repositories/exportFile';
import {
  type FileSection,
  type RestoreOptions,
  restoreSections,
  reviewSections,
  type SectionResult,
  type SectionReview,
  validateSections,
} from '../repositories/restore';
import type { ProgressListener } from '../repositories/sections/section';
import { EXPORT_MAX_SIZE_BYTES, type ExportFile } from '../schemas/exportFile';
import type { StoreContext } from './storeContext';

/** `fileName` means that the share sheet opened, not that the user kept the file. */
export type ExportResult = { fileName: string } | { problem: ReadProblem };

export interface RestorePreview extends Pick<ExportFile, 'exportedAt' | 'isComplete'> {
  sections: FileSection[];
  reviews: SectionReview[];
  /** `blocked` means that the file has the reminder on, and this phone has not allowed notifications. */
  fileReminder: 'off' | 'on' | 'blocked';
}

export interface RestoreOutcome {
  results: SectionResult[];
  /** True when the file enables the reminder, but the stored setting remains disabled. */
  isReminderLeftOff: boolean;
}

export interface UserDataState {
  /** The progress of the latest export, file check or restore, from 0 to 100. */
  progressPercent: number;
  /** When this phone last made an export file. */
  lastExportedAt: string | null;
  loadLastExport(): Promise<void>;
  /** Shares nothing when some data is unreadable, unless `isIncompleteAllowed`. */
  exportData(options: { isIncompleteAllowed: boolean }): Promise<ExportResult>;
  /** Writes nothing. Resolves to null on cancel. */
  pickExportFile(options: { isFirstRun: boolean }): Promise<RestorePreview | Refusal | null>;
  restoreData(preview: RestorePreview, options: RestoreOptions): Promise<RestoreOutcome>;
}

const enabledReminderSchema = z.object({ isReminderEnabled: z.literal(true) }).passthrough();

export function createUserDataStore({
  services,
  repositories,
}: StoreContext): StoreApi<UserDataState> {
  const { files, reminders, mediaStore, clock } = services;

  async function getFileReminder({ data }: ExportFile): Promise<RestorePreview['fileReminder']> {
    if (!enabledReminderSchema.safeParse(data.settings).success) return 'off';
    const hasPermission = await reminders
      .hasPermission()
      .catch(createErrorLogger('Notification permission check'));
    return hasPermission ? 'on' : 'blocked';
  }

  function omitReminderSwitch(file: ExportFile): ExportFile {
    const { isReminderEnabled: _isEnabled, ...settings } = enabledReminderSchema.parse(
      file.data.settings,
    );
    return { ...file, data: { ...file.data, settings } };
  }

  async function readPickedText(): Promise<string | Refusal | null> {
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return null;
      if (pickedFile.sizeBytes <= EXPORT_MAX_SIZE_BYTES) return await pickedFile.readText();
    } catch (error) {
      logError('Reading the picked file', error);
      return { refusalCause: 'unreadable' };
    }
    await files.purgeCachedCopies().catch(createErrorLogger('Cache purge'));
    return { refusalCause: 'too_large' };
  }

  return createStore((set, get) => {
    /** Returns a listener for a step that spans `startPercent` to `endPercent` of an action. */
    function trackProgress(startPercent: number, endPercent: number): ProgressListener {
      set({ progressPercent: startPercent });
      return (fraction) => {
        const progressPercent = Math.floor(startPercent + fraction * (endPercent - startPercent));
        if (progressPercent !== get().progressPercent) set({ progressPercent });
      };
    }

    return {
      progressPercent: 0,
      lastExportedAt: null,
      loadLastExport: async () =>
        set({ lastExportedAt: await repositories.lastExportedAt.readValue() }),
      async exportData({ isIncompleteAllowed }) {
        const now = clock.getNow();
        const { text, problem } = await createExportText(
          repositories.database,
          now,
          trackProgress(0, 100),
        );
        if (problem && !isIncompleteAllowed) return { problem };

        const fileName = getExportFileName(now);
        await files.shareJson(fileName, text);
        await repositories.lastExportedAt
          .updateValue(() => now.toISOString())
          .catch(createErrorLogger('Saving the export date'));
        return { fileName };
      },
      async pickExportFile({ isFirstRun }) {
        const reportParseProgress = trackProgress(0, 20);
        const text = await readPickedText();
        if (typeof text !== 'string') return text;
        const file = await parseExportFile(text, reportParseProgress);
        if ('refusalCause' in file) return file;

        const fileReminder = await getFileReminder(file);
        const sections = await validateSections(
          fileReminder === 'blocked' ? omitReminderSwitch(file) : file,
          trackProgress(20, 80),
        );
        if ('refusalCause' in sections) return sections;
        const reviews = await reviewSections(repositories, sections, {
          isFirstRun,
          reportProgress: trackProgress(80, 100),
        });
        return {
          exportedAt: file.exportedAt,
          isComplete: file.isComplete,
          sections,
          reviews,
          fileReminder,
        };
      },
      async restoreData({ sections, fileReminder }, options) {
        const reportProgress = trackProgress(0, 100);
        const previousPhotoId = (await repositories.favoritePerson.readValue())?.photoId;
        const results = await restoreSections(repositories, sections, {
          ...options,
          reportProgress,
        });

        if (previousPhotoId && !(await repositories.favoritePerson.readValue())?.photoId) {
          await mediaStore.remove(previousPhotoId).catch(createErrorLogger('Photo removal'));
        }
        const { isReminderEnabled } = await repositories.settings.readFields();
        return { results, isReminderLeftOff: fileReminder !== 'off' && !isReminderEnabled };
      },
    };
  });
}
