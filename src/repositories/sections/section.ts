import type { TranslationKey } from '../../i18n/translate';
import type { Database } from '../database';
import { StorageError } from '../storageError';

/** The side whose version of a single value a restore prefers. */
export type RestoreSource = 'phone' | 'file';

/** Receives the finished fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** How the records of a file compare with the phone's. A single value counts as one record. */
export interface MergeCounts {
  added: number;
  identical: number;
  /** Counts the differing records for which the file's version replaces the stored one. */
  replaced: number;
  /** Counts the differing records for which the stored version is kept. */
  skipped: number;
  /** Counts the differing records for which both versions are stored. */
  duplicated: number;
}

/** Describes what restoring one section would change. Creating it writes nothing. */
export interface SectionPlan {
  counts: MergeCounts;
  /** The text of a single value in the file, or null for a list. */
  fileText: string | null;
  /** Set when a single value differs, so that the user chooses a side. */
  choice: {
    phoneText: string;
    defaultSource: RestoreSource;
    /** When true, selecting the stored value still fills its empty parts from the file. */
    isPhoneValueCompleted: boolean;
  } | null;
  /** The user's texts in the file that the restore does not store. */
  skippedTexts: string[];
  /** The user's texts on the phone that the restore overwrites. */
  replacedTexts: string[];
  /** Set when the phone's and the file's records together exceed what one key may hold. */
  exceededLimit: SectionLimit | null;
  /** Performs the planned writes, each of which is idempotent. */
  applyPlan(source: RestoreSource, reportProgress: ProgressListener): Promise<void>;
}

export interface SectionLimit {
  label: TranslationKey;
  maxCount: number;
  isMonthly: boolean;
}

/** The validated content of one section of a file. */
export interface SectionContent {
  /** Validates and adds a value, or some records of a list. It throws at the first invalid one. */
  addData(data: unknown): void;
  /** Resolves to null when the file has nothing in this section. */
  planMerge(database: Database, isFirstRun: boolean): Promise<SectionPlan | null>;
}

/** The part of the export file that holds one record kind. */
export interface Section {
  label: TranslationKey;
  /** Whether the section is an array of records, which is read and written in chunks. */
  isList: boolean;
  /** Passes the value, or the records of each key, oldest first. It skips a key that fails to read. */
  readData(database: Database, receiveData: (data: unknown) => void): Promise<void>;
  createContent(): SectionContent;
}

/** Lets an export continue past a key whose read failed, which the database has already reported. */
export function ignoreReadFailure(error: unknown): undefined {
  if (!(error instanceof StorageError)) throw error;
}

export class SectionLimitError extends Error {
  constructor(readonly limit: SectionLimit) {
    super(`Section "${limit.label}" exceeds maxCount ${limit.maxCount} or the size limit of a key`);
    this.name = 'SectionLimitError';
  }
}

export function createMergeCounts(counts: Partial<MergeCounts> = {}): MergeCounts {
  return { added: 0, identical: 0, replaced: 0, skipped: 0, duplicated: 0, ...counts };
}
