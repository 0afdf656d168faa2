import { INVISIBLE_MARK_PATTERN } from '../../../contract/codes';
import { countCharacters } from '../../schemas/text';

export type TextProblem = 'blank' | 'tooLong';

/** Returns `input` in NFC, without invisible marks and with single spaces between words. */
export function cleanText(input: string): string {
  return input.normalize('NFC').replace(INVISIBLE_MARK_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Returns `input` cleaned, in lower case and without accents, for comparison. */
export function foldText(input: string): string {
  return cleanText(input)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Text past `maxLength` is refused, never truncated, so no word or emoji is cut. */
export function findTextProblem(input: string, maxLength: number): TextProblem | null {
  const characterCount = countCharacters(cleanText(input));
  if (characterCount === 0) return 'blank';
  return characterCount > maxLength ? 'tooLong' : null;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = cleanText(name)
    .split(' ')
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
