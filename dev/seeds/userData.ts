import type { Repositories } from '../../src/repositories/createRepositories';
import { FORMAT_VERSION } from '../../src/repositories/migrations';
import {
  type RestoreOptions,
  restoreSections,
  type SectionResult,
  validateSections,
} from '../../src/repositories/restore';
import { EXPORT_FORMAT, type ExportFile } from '../../src/schemas/exportFile';

type RepositoryData<Repository> = Repository extends { readAll(): Promise<infer Records> }
  ? Records
  : Repository extends { readFields(): Promise<infer Fields> }
    ? Fields
    : Repository extends { readValue(): Promise<infer Value> }
      ? Value
      : never;

/** The sections of an export file, by record kind. */
export type UserData = {
  [Name in keyof Repositories]?: Name extends 'favoritePerson'
    ? { name: string; phone: string }
    : RepositoryData<Repositories[Name]>;
};

export function createFileText(data: UserData, header: Partial<ExportFile> = {}): string {
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: '2027-01-11T12:41:00.000Z',
    isComplete: true,
    data,
    ...header,
  };
  return JSON.stringify(file);
}

/** Stores `data` as a restore of a file with those sections would. */
export async function restoreUserData(
  repositories: Repositories,
  data: UserData,
  options: RestoreOptions,
): Promise<SectionResult[]> {
  const sections = await validateSections({ data, version: FORMAT_VERSION });
  if ('refusalCause' in sections) throw new Error(`data was refused as ${sections.refusalCause}`);
  return restoreSections(repositories, sections, options);
}
