/** Digits and capital letters without the confusable 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

/** Includes the zero-width joiners, which free text keeps because emoji sequences need them. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]|\u200C|\u200D/g;
/** Soft hyphen, blank fillers, zero-width spaces and bidirectional marks, which pasted text can contain. */
export const INVISIBLE_MARK_PATTERN =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFEFF]/g;

/** Converts `input` to upper case and removes whitespace, hyphens and invisible marks. */
export function normalizeCode(input: string): string {
  return input.replace(SEPARATOR_PATTERN, '').replace(INVISIBLE_MARK_PATTERN, '').toUpperCase();
}

/** Returns whether the normalized `code` consists of `length` characters of `CODE_ALPHABET`. */
export function isValidCode(code: string, length: number): boolean {
  return (
    code.length === length &&
    Array.from(code).every((character) => CODE_ALPHABET.includes(character))
  );
}

export function isValidInviteCode(code: string): boolean {
  return isValidCode(code, INVITE_CODE_LENGTH);
}
