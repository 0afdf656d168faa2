import type { BlankValues } from '../../schemas/conversation';
import { foldText } from '../common/text';

const SEGMENT_PATTERN = /\[([^\]{|]*)\{(\w+)\}([^\]|]*)(?:\|([^\]]*))?\]/g;
const SENTENCE_START_PATTERN = /(^|[.?]\s+)$/;
const TRAILING_PUNCTUATION_PATTERN = /[\s.,;:!?]+$/;
const CURRENCY_PATTERN = /^r\$\s*|\s*reais$/gi;
const ARTICLE_PATTERN = /^[oa]s?$/;

/** The stem that each preposition takes before a definite article: "de" and "o" become "do". */
const CONTRACTION_STEMS = new Map([
  ['de', 'd'],
  ['em', 'n'],
  ['por', 'pel'],
]);

/** Returns `value` without the punctuation and the currency that the pattern supplies. */
function trimValue(value: string, suffix: string): string {
  const text = value.replace(TRAILING_PUNCTUATION_PATTERN, '');
  return suffix.startsWith(' reais') ? text.replace(CURRENCY_PATTERN, '') : text;
}

/** Joins `value` to `text` with a capital, a contraction or without a repeated word, as needed. */
function appendValue(text: string, value: string): string {
  if (SENTENCE_START_PATTERN.test(text)) {
    return text + value.charAt(0).toUpperCase() + value.slice(1);
  }
  const lastWord = /\S+(?= $)/.exec(text)?.[0];
  const [firstWord = '', ...otherWords] = value.split(' ');
  if (!lastWord || otherWords.length === 0) return text + value;
  if (foldText(lastWord) === foldText(firstWord)) return text + otherWords.join(' ');

  const stem = ARTICLE_PATTERN.test(firstWord) && CONTRACTION_STEMS.get(lastWord);
  return stem ? text.slice(0, -lastWord.length - 1) + stem + value : text + value;
}

/**
 * Replaces each segment `[prefix{name}suffix|fallback]` of `pattern`. A segment whose blank is
 * empty becomes its fallback, which defaults to nothing. Values are never parsed as patterns.
 */
export function fillBlanks(pattern: string, values: BlankValues): string {
  let text = '';
  let patternIndex = 0;
  for (const match of pattern.matchAll(SEGMENT_PATTERN)) {
    const [segment, prefix = '', name = '', suffix = '', fallback = ''] = match;
    text += pattern.slice(patternIndex, match.index);
    patternIndex = match.index + segment.length;
    const value = trimValue(values[name] ?? '', suffix);
    text = value ? appendValue(text + prefix, value) + suffix : text + fallback;
  }
  return text + pattern.slice(patternIndex);
}
