import { getPhraseWords, type PhraseWords } from '../domain/practice/phrases';
import type { Situation } from '../schemas/content';
import type { SavedPhrase } from '../schemas/savedPhrase';
import { findSituation } from './bundledContent';

/** A field is undefined when it needs a situation that only a later release has. */
interface PhraseContent {
  situation: Situation | undefined;
  responseText: string | undefined;
  words: PhraseWords | undefined;
}

/** Joins `phrase` with the bundled situation that it refers to. */
export function getPhraseContent(phrase: SavedPhrase): PhraseContent {
  const situation = findSituation(phrase.situationId);
  const responseText = situation?.options[phrase.optionIndex]?.text;
  const text = responseText ?? phrase.customText;
  return {
    situation,
    responseText,
    words: text ? getPhraseWords(text, phrase.customText) : undefined,
  };
}
