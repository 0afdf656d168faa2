import type { Phrase } from '../../schemas/ownPhrase';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { compareNewestFirst } from '../common/dates';

export interface PhraseWords {
  /** `action` is a response without speech, whose only part is its whole text. */
  source: 'custom' | 'quoted' | 'action';
  /** Each part is said at a different moment, so each is copied and shown by itself. */
  parts: string[];
}

/** Speech starts with a capital. A quotation in lower case names a label, a button or a gesture. */
const QUOTED_SPEECH = /“[^a-zà-ú”][^”]*”/g;

/** Removes the quotation marks, and adds the full stop that a quotation in mid-sentence lacks. */
function convertToSentence(quotation: string): string {
  return quotation.slice(1, -1).replace(/[^.?!…]$/, '$&.');
}

/** The id depends only on the source, so a repeated save or a restore adds no duplicate. */
export function createPhraseId({ situationId, optionIndex, isFollowUp }: PhraseSource): string {
  return `${situationId}:${optionIndex}${isFollowUp ? ':followUp' : ''}`;
}

/** Returns whether `responseText` contains words to say or write, as opposed to only an action. */
export function hasSpeech(responseText: string): boolean {
  return responseText.match(QUOTED_SPEECH) !== null;
}

/** Returns the words of `responseText` without its narration. */
export function getResponseWords(responseText: string): PhraseWords {
  const quotations = responseText.match(QUOTED_SPEECH);
  return quotations
    ? { source: 'quoted', parts: quotations.map(convertToSentence) }
    : { source: 'action', parts: [responseText] };
}

/** The phrases that `orderedIds` lacks come first, newest first. The others follow its order. */
export function orderPhrases(phrases: readonly Phrase[], orderedIds: readonly string[]): Phrase[] {
  const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Phrase): number => indexesById.get(id) ?? -1;
  return [...phrases]
    .reverse()
    .sort(
      (first, second) => getIndex(first) - getIndex(second) || compareNewestFirst(first, second),
    );
}
