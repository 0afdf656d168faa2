import { CRISIS_PATTERNS, HARMLESS_PATTERNS, SPELLINGS } from './crisisPatterns';
import { foldText } from '../common/text';

/** People write "m0rrer" to avoid the word filters of social networks. */
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a' };

function replaceDigits(word: string): string {
  return word.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
}

function standardizeText(text: string): string {
  const words = (foldText(text).match(/[a-z0-9]+/g) ?? [])
    .map((word) => (/^[a-z]/.test(word) ? replaceDigits(word) : word))
    .join(' ')
    .replace(/([a-z])\1{2,}/g, '$1');
  return SPELLINGS.reduce((result, spelling) => result.replace(...spelling), words);
}

function matchesCrisisPattern(text: string): boolean {
  const literalText = HARMLESS_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '-'),
    standardizeText(text),
  );
  return CRISIS_PATTERNS.some((pattern) => pattern.test(literalText));
}

/** A `statement` opens Crisis. A `concern` only shows an inline offer. */
export type CrisisSignal = 'statement' | 'concern';

/** Returns the sign of suicidal intent or self-harm in `text`, or null. It records nothing. */
export function detectCrisisText(text: string): CrisisSignal | null {
  // Each clause is also checked alone, so that a "não" that ends one cannot negate the next.
  const clauses = text.split(/[.,;:!?\n]+/);
  const isStatement =
    matchesCrisisPattern(text) || (clauses.length > 1 && clauses.some(matchesCrisisPattern));
  return isStatement ? 'statement' : null;
}
