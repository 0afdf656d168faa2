import type { BlankValues } from '../../schemas/conversation';
import { foldText } from '../common/text';

const SEGMENT_PATTERN = /\[([^\]{|]*)\{(\w+)\}([^\]|]*)(?:\|([^\]]*))?\]/g;
const SENTENCE_START_PATTERN = /(^|[.?]\s+)$/;

/** Adapts `value` to the text `before` and `after` it: no repeated word or doubled punctuation. */
function adaptValue(value: string, before: string, after: string): string {
  const [firstWord = '', ...otherWords] = value.split(' ');
  const repeatsWord = otherWords.length > 0 && foldText(before).endsWith(` ${foldText(firstWord)}`);
  const words = repeatsWord ? otherWords.join(' ') : value;
  const text = /^[.,?]/.test(after) ? words.replace(/[\s.,;:!?]+$/, '') : words;
  return SENTENCE_START_PATTERN.test(before) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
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
    const following = suffix + pattern.slice(patternIndex);
    const value = adaptValue(values[name] ?? '', text + prefix, following);
    text += value ? prefix + value + suffix : fallback;
  }
  return text + pattern.slice(patternIndex);
}
