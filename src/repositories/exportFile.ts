import { z } from 'zod/v3';

import { getLocalDate } from '../domain/common/dates';
import { parseJsonInChunks } from '../domain/userData/parseJsonInChunks';
import type { TranslationKey } from '../i18n/translate';
import { EXPORT_FORMAT, type ExportFile, exportFileSchema } from '../schemas/exportFile';
import { DAMAGED_KEY_PREFIX, type Database, type ReadProblem } from './database';
import { FORMAT_VERSION } from './migrations';
import { getSectionsByName } from './sections/getSectionsByName';
import type { ProgressListener, SectionLimit } from './sections/section';
import { getKindName } from './storedValue';

type RefusalCause =
  | 'too_large'
  | 'unreadable'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'wrong_encoding'
  | 'newer_format'
  | 'invalid';

export type Refusal =
  | { refusalCause: RefusalCause }
  | { refusalCause: 'invalid_section'; label: TranslationKey }
  | { refusalCause: 'over_limit'; limit: SectionLimit };

/** A UTF-8 decoder substitutes this character for each byte sequence of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.unknown() });

export function getExportFileName(exportedAt: Date): string {
  return `ao-lado-${getLocalDate(exportedAt)}.json`;
}

/** Escapes U+FFFD in the user's text, so that an unescaped one always means a wrong encoding. */
function serializeData(data: unknown): string {
  return JSON.stringify(data).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/**
 * Serializes one key at a time. `problem` is set when `text` omits stored data that was unreadable.
 */
export async function createExportText(
  sharedDatabase: Database,
  exportedAt: Date,
  reportProgress: ProgressListener = () => undefined,
): Promise<{ text: string; problem: ReadProblem | null }> {
  let problem: ReadProblem | null = null;
  const database = sharedDatabase.createView((reported) => {
    if (problem !== 'newer_format') problem = reported;
  });
  const sections = getSectionsByName();
  const damagedKeys = await database.listKeys(DAMAGED_KEY_PREFIX);
  if (damagedKeys.some((key) => sections.has(getKindName(key.slice(DAMAGED_KEY_PREFIX.length))))) {
    database.reportProblem('damaged');
  }

  const sectionTexts: string[] = [];
  for (const [name, { isList, readData }] of sections) {
    const chunkTexts: string[] = [];
    await readData(database, (data) => chunkTexts.push(serializeData(data)));
    const recordTexts = chunkTexts.map((chunkText) => chunkText.slice(1, -1)).filter(Boolean);
    sectionTexts.push(`"${name}":${isList ? `[${recordTexts.join()}]` : (chunkTexts[0] ?? null)}`);
    reportProgress(sectionTexts.length / sections.size);
  }

  const header: Omit<ExportFile, 'data'> = {
    format: EXPORT_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    isComplete: problem === null,
  };
  return {
    text: `${JSON.stringify(header).slice(0, -1)},"data":{${sectionTexts.join()}}}`,
    problem,
  };
}

/** Returns why `text`, which `parseJsonInChunks` rejected with `error`, is refused. */
function getParseRefusalCause(text: string, error: unknown): RefusalCause {
  if (text === '') return 'empty';
  if (text.includes(EXPORT_FORMAT)) return error instanceof RangeError ? 'invalid' : 'truncated';
  // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
  return text.includes([...EXPORT_FORMAT].join('\0')) ? 'wrong_encoding' : 'foreign';
}

/** Checks the syntax and the header of `fileText`. `validateSections` checks its records. */
export async function parseExportFile(
  fileText: string,
  reportProgress: ProgressListener = () => undefined,
): Promise<ExportFile | Refusal> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = await parseJsonInChunks(text, reportProgress);
  } catch (error) {
    return { refusalCause: getParseRefusalCause(text, error) };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { refusalCause: 'foreign' };
  if (typeof header.version === 'number' && header.version > FORMAT_VERSION) {
    return { refusalCause: 'newer_format' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return { refusalCause: 'wrong_encoding' };
  return exportFileSchema.safeParse(json).data ?? { refusalCause: 'invalid' };
}
