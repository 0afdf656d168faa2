import { z } from 'zod/v3';

import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportFile,
  exportFileSchema,
  type UserData,
} from '../../schemas/exportFile';
import { getLocalDate } from '../common/dates';

export type RefusalCause =
  | 'too_large'
  | 'unreadable'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'wrong_encoding'
  | 'newer_format'
  | 'invalid';

type ParseResult = { file: ExportFile } | { refusalCause: RefusalCause };

/** A UTF-8 decoder substitutes this character for each byte sequence of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.unknown() });

export function createExportFile(data: UserData, now: Date, isComplete = true): ExportFile {
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    isComplete,
    data,
  };
}

export function getExportFileName({ exportedAt }: ExportFile): string {
  return `ao-lado-${getLocalDate(new Date(exportedAt))}.json`;
}

/** Escapes U+FFFD in the user's text, so that an unescaped one always means a wrong encoding. */
export function serializeExportFile(file: ExportFile): string {
  return JSON.stringify(file).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/** Returns why `text`, which is not JSON, is refused. */
function getSyntaxRefusalCause(text: string): RefusalCause {
  if (text === '') return 'empty';
  if (text.includes(EXPORT_FORMAT)) return 'truncated';
  // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
  return text.includes([...EXPORT_FORMAT].join('\0')) ? 'wrong_encoding' : 'foreign';
}

/** Validates all of `fileText`. One invalid record refuses the file. */
export function parseExportFile(fileText: string): ParseResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusalCause: getSyntaxRefusalCause(text) };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { refusalCause: 'foreign' };
  if (typeof header.version === 'number' && header.version > EXPORT_VERSION) {
    return { refusalCause: 'newer_format' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return { refusalCause: 'wrong_encoding' };

  const file = exportFileSchema.safeParse(json).data;
  return file ? { file } : { refusalCause: 'invalid' };
}
