import { z } from 'zod/v3';

import { logError } from '../domain/common/logError';
import { FORMAT_VERSION, migrateData } from './migrations';

/** Android cannot read a row that exceeds its 2 MB cursor window. */
const VALUE_MAX_SIZE_BYTES = 1_900_000;

/** A schema that may fill defaults or derive fields, so its input differs from `Data`. */
export type Schema<Data> = z.ZodType<Data, z.ZodTypeDef, unknown>;

export type StoredValue<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' | 'damaged' | 'newer_format' };

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

/** Returns the name of the record kind that owns `key`: the part before any colon. */
export function getKindName(key: string): string {
  return key.replace(/:.*/, '');
}

/** Migrates in memory only. A key changes its format when it is next written, in one write. */
export function decodeValue<Data>(
  key: string,
  text: string | null,
  schema: Schema<Data>,
): StoredValue<Data> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newer_format' };
    return { status: 'valid', data: schema.parse(migrateData(getKindName(key), data, version)) };
  } catch (error) {
    logError(`Decoding ${getKindName(key)}`, error);
    return { status: 'damaged' };
  }
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isWithinSizeLimit(text: string): boolean {
  // One UTF-16 code unit takes at most three bytes in UTF-8.
  if (text.length * 3 <= VALUE_MAX_SIZE_BYTES) return true;
  return countBytes(text) <= VALUE_MAX_SIZE_BYTES;
}

/** Returns whether one key can hold `records`. */
export function canStoreRecords(records: readonly unknown[], maxCount: number): boolean {
  return records.length <= maxCount && isWithinSizeLimit(encodeValue(records));
}
