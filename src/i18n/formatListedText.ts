import { detectCrisisText } from '../domain/crisis/crisisText';
import { translate } from './translate';

/** Returns the user's `text` if a list may show it, and undefined if it has a sign of crisis. */
export function getListableText(text: string): string | undefined {
  return detectCrisisText(text) === null ? text : undefined;
}

/** Returns the user's `text` for a list or Home, or a neutral name if it has a sign of crisis. */
export function getListedText(text: string, kind: 'conversation' | 'tag'): string {
  return getListableText(text) ?? translate(`common.concealed.${kind}`);
}

/**
 * Conceals only a `statement`. A card about a meltdown often counts as a `concern`, and the user must
 * still find it in an emergency.
 */
export function getListedCardText(text: string): string {
  return detectCrisisText(text) === 'statement' ? translate('common.concealed.card') : text;
}
