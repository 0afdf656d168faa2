import { INVISIBLE_MARK_PATTERN } from '../../../contract/codes';
import { countCharacters } from '../../schemas/text';

export type TextProblem = 'blank' | 'tooLong';

/** Matches text that draws nothing: spaces, control and format characters, marks and fillers. */
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cc}\p{Cf}\p{Mn}\u115F\u1160\uFFA0]*$/u;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

/** Returns `input` in NFC, without invisible marks and with single spaces between words. */
export function cleanText(input: string): string {
  const text = input.normalize('NFC').replace(INVISIBLE_MARK_PATTERN, '').replace(/\s+/g, ' ');
  return INVISIBLE_TEXT_PATTERN.test(text) ? '' : text.trim();
}

/** Like `cleanText`, but it keeps line breaks, with at most one empty line in a row. */
export function cleanMultilineText(input: string): string {
  const lines = input.split(LINE_BREAK_PATTERN).map(cleanText);
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the text that a field with `input` saves. */
export function cleanFieldText(input: string, keepsLines = false): string {
  return keepsLines ? cleanMultilineText(input) : cleanText(input);
}

/** Returns `input` cleaned, in lower case and without accents, for comparison. */
export function foldText(input: string): string {
  return cleanText(input)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Text past `maxLength` is refused, never truncated, so no word or emoji is cut. */
export function findTextProblem(
  input: string,
  maxLength: number,
  keepsLines = false,
): TextProblem | null {
  const characterCount = countCharacters(cleanFieldText(input, keepsLines));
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
