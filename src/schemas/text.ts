import { z } from 'zod/v3';

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema for non-empty text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .min(1)
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `text exceeds maxLength ${maxLength}`,
    );
}
