import { getResponseWords, type PhraseWords } from '../domain/practice/phrases';
import type { Situation, SituationOption } from '../schemas/content';
import type { SavedPhrase } from '../schemas/savedPhrase';
import { findSituation } from './bundledContent';

/** A field is undefined when it needs content that only a later release has. */
interface PhraseContent {
  situation: Situation | undefined;
  /** The response that the phrase is, or that its follow-up continues. */
  responseText: string | undefined;
  /** The bundled words, before any rewrite. */
  originalWords: PhraseWords | undefined;
  words: PhraseWords | undefined;
}

function getOriginalWords(option: SituationOption, isFollowUp = false): PhraseWords | undefined {
  if (!isFollowUp) return getResponseWords(option.text);
  return option.followUp && { source: 'quoted', parts: [option.followUp.reply] };
}

/** Joins `phrase` with the bundled situation that it refers to. */
export function getPhraseContent(phrase: SavedPhrase): PhraseContent {
  const situation = findSituation(phrase.situationId);
  const option = situation?.options[phrase.optionIndex];
  const originalWords = option && getOriginalWords(option, phrase.isFollowUp);
  return {
    situation,
    responseText: option?.text,
    originalWords,
    words: phrase.customText ? { source: 'custom', parts: [phrase.customText] } : originalWords,
  };
}
