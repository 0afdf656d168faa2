import { logError } from '../domain/common/logError';
import { createTimeSlicer } from '../domain/common/timeSlicer';
import { listSeenIds } from '../domain/practice/practice';
import type { TranslationKey } from '../i18n/translate';
import type { ExportFile } from '../schemas/exportFile';
import type { Repositories } from './createRepositories';
import type { Refusal } from './exportFile';
import { migrateData } from './migrations';
import { getSectionsByName } from './sections/getSectionsByName';
import {
  type ProgressListener,
  type RestoreSource,
  type SectionContent,
  SectionLimitError,
  type SectionPlan,
} from './sections/section';

const VALIDATION_BATCH_SIZE = 50;

/** A section of a file whose records are all valid. */
export interface FileSection {
  name: string;
  label: TranslationKey;
  content: SectionContent;
  recordCount: number;
}

export interface SectionReview extends Omit<SectionPlan, 'applyPlan'> {
  name: string;
  label: TranslationKey;
}

/** What the user chose for a section. `phone` and `file` differ only where it has a choice. */
export type SectionSelection = RestoreSource | 'omitted';

export interface SectionResult extends SectionReview {
  selection: SectionSelection;
}

export interface RestoreOptions {
  isFirstRun: boolean;
  selections?: Partial<Record<string, SectionSelection>>;
  reportProgress?: ProgressListener;
}

/** Returns a listener for each section in turn, which reports the progress of all of them. */
function divideProgress(
  sections: FileSection[],
  reportProgress: ProgressListener | undefined,
): (sectionIndex: number) => ProgressListener {
  const countRecords = (sectionCount: number): number =>
    sections.slice(0, sectionCount).reduce((sum, { recordCount }) => sum + recordCount, 0);
  return (sectionIndex) => (fraction) => {
    const doneCount =
      countRecords(sectionIndex) + fraction * (sections[sectionIndex]?.recordCount ?? 0);
    reportProgress?.(doneCount / Math.max(1, countRecords(sections.length)));
  };
}

/** Migrates and validates each section, and stops at the first invalid record. A missing one is empty. */
export async function validateSections(
  { data, version }: Pick<ExportFile, 'data' | 'version'>,
  reportProgress?: ProgressListener,
): Promise<FileSection[] | Refusal> {
  const yieldIfDue = createTimeSlicer();
  const sections = [...getSectionsByName()].flatMap(([name, { label, isList, createContent }]) => {
    const sectionData = data[name] ?? null;
    if (sectionData === null) return [];
    const records = isList && Array.isArray(sectionData) ? sectionData : null;
    return [{ name, label, content: createContent(), records, recordCount: records?.length ?? 1 }];
  });
  const getListener = divideProgress(sections, reportProgress);

  for (const [sectionIndex, { name, label, content, records, recordCount }] of sections.entries()) {
    for (let start = 0; start < recordCount; start += VALIDATION_BATCH_SIZE) {
      const batch = records?.slice(start, start + VALIDATION_BATCH_SIZE) ?? data[name];
      try {
        content.addData(migrateData(name, batch, version));
      } catch (error) {
        logError(`Validating the section ${name}`, error);
        return error instanceof SectionLimitError
          ? { refusalCause: 'over_limit', limit: error.limit }
          : { refusalCause: 'invalid_section', label };
      }
      getListener(sectionIndex)(start / recordCount);
      await yieldIfDue();
    }
  }
  return sections.map(({ records: _records, ...section }) => section);
}

/** Compares each section with the phone's data. It writes nothing. */
export async function reviewSections(
  { database }: Repositories,
  sections: FileSection[],
  { isFirstRun, reportProgress }: RestoreOptions,
): Promise<SectionReview[]> {
  const getListener = divideProgress(sections, reportProgress);
  const reviews: SectionReview[] = [];
  for (const [sectionIndex, { name, label, content }] of sections.entries()) {
    const plan = await content.planMerge(database, isFirstRun);
    if (plan) reviews.push({ ...plan, name, label });
    getListener(sectionIndex)(1);
  }
  return reviews;
}

/** Returns what a restore does with the section of `review`, given what the user selected. */
export function resolveSelection(
  { exceededLimit, choice }: Pick<SectionReview, 'exceededLimit' | 'choice'>,
  selection: SectionSelection | undefined,
): SectionSelection {
  return exceededLimit ? 'omitted' : (selection ?? choice?.defaultSource ?? 'phone');
}

async function markLoggedSituationsSeen({
  practiceLogs,
  seenSituationIds,
}: Repositories): Promise<void> {
  const loggedIds = new Set<string>();
  await practiceLogs.forEachMonth((logs) => listSeenIds(logs).forEach((id) => loggedIds.add(id)));
  await seenSituationIds.updateValue((stored) => [...new Set([...(stored ?? []), ...loggedIds])]);
}

/**
 * Merges `sections` into the phone's data as it is now, which may have changed since the review.
 * Each write is idempotent, so repeating an interrupted restore completes it.
 */
export async function restoreSections(
  repositories: Repositories,
  sections: FileSection[],
  { isFirstRun, selections = {}, reportProgress }: RestoreOptions,
): Promise<SectionResult[]> {
  const getListener = divideProgress(sections, reportProgress);
  const results: SectionResult[] = [];
  for (const [sectionIndex, { name, label, content }] of sections.entries()) {
    const plan = await content.planMerge(repositories.database, isFirstRun);
    if (!plan) continue;
    const selection = resolveSelection(plan, selections[name]);
    results.push({ ...plan, name, label, selection });
    if (selection === 'omitted') continue;
    await plan.applyPlan(selection, getListener(sectionIndex));
    if (name === 'practiceLogs') await markLoggedSituationsSeen(repositories);
  }
  // `firstRunCompleted` is written last, so that an interrupted restore relaunches on the Welcome
  // screen.
  if (isFirstRun) await repositories.firstRunCompleted.updateValue(() => true);
  return results;
}
