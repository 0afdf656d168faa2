import { containsTerms, listSearchTerms } from '../domain/common/searchTerms';
import { getResponseWords, type PhraseWords } from '../domain/practice/phrases';
import { isSensitive } from '../domain/practice/practice';
import { formatDayAndMonth } from '../i18n/formatDate';
import { translate } from '../i18n/translate';
import type { Situation, SituationOption } from '../schemas/content';
import { isSavedPhrase, type Phrase } from '../schemas/ownPhrase';
import { findSituation } from './bundledContent';
import { getListableText } from '../i18n/formatListedText';

/** A field is undefined for an own phrase, and when it needs content that only a later release has. */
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
export function getPhraseContent(phrase: Phrase): PhraseContent {
  const source = isSavedPhrase(phrase) ? phrase : undefined;
  const situation = source && findSituation(source.situationId);
  const option = source && situation?.options[source.optionIndex];
  const originalWords = option && getOriginalWords(option, source?.isFollowUp);
  return {
    situation,
    responseText: option?.text,
    originalWords,
    words: phrase.customText ? { source: 'custom', parts: [phrase.customText] } : originalWords,
  };
}

/** Holds the texts that a list row shows for a phrase. */
export interface PhraseSummary {
  title: string;
  caption: string;
  /** The text that a row can open in full screen. Absent when it is concealed or has several parts. */
  displayText?: string;
}

/** A phrase of a sensitive situation shows only that situation's title, even when it was rewritten. */
function getSearchableSummary(phrase: Phrase): PhraseSummary {
  const { situation, words } = getPhraseContent(phrase);
  if (situation && isSensitive(situation)) {
    const caption = translate('phrases.sensitive', { date: formatDayAndMonth(phrase.date) });
    return { title: situation.title, caption };
  }
  const fallbackKey = isSavedPhrase(phrase) ? 'phrases.unknownSituation' : 'phrases.own.caption';
  const details = [
    situation?.title ?? translate(fallbackKey),
    situation && phrase.customText && translate('phrases.rewritten'),
  ];
  return {
    title: words?.parts.join(' ') ?? translate('phrases.phraseTitle'),
    caption: details.filter(Boolean).join(' · '),
    displayText: words?.parts.length === 1 ? words.parts[0] : undefined,
  };
}

/** Returns the row of `phrase`, in which the user's own words are concealed if they signal crisis. */
export function getPhraseSummary(phrase: Phrase): PhraseSummary {
  const summary = getSearchableSummary(phrase);
  if (summary.title !== phrase.customText || getListableText(summary.title)) return summary;
  return { title: translate('common.concealed.phrase'), caption: summary.caption };
}

/** Returns the phrases that contain every word of `query`. Sensitive ones match only by title. */
export function filterPhrases(phrases: readonly Phrase[], query: string): readonly Phrase[] {
  const terms = listSearchTerms(query);
  if (terms.length === 0) return phrases;
  return phrases.filter((phrase) => {
    const { title, caption } = getSearchableSummary(phrase);
    return containsTerms(`${title} ${caption}`, terms);
  });
}
