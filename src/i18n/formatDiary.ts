import type { GuidedNoteAnswers } from '../domain/diary/guidedNote';
import type { Pattern } from '../domain/diary/patterns';
import { findTags, isBuiltInTagId } from '../domain/diary/tags';
import type { DiaryTag } from '../schemas/diaryTag';
import type { MoodEntry } from '../schemas/moodEntry';
import { translate } from './translate';
import { getListedText } from './formatListedText';

/** Returns the name of `tag` for a screen on which the user edits an entry or the tags. */
export function getTagName({ id, name }: DiaryTag): string {
  return name ?? (isBuiltInTagId(id) ? translate(`diary.tags.names.${id}`) : id);
}

/** Returns the name of `tag` for a list, in which a name with a sign of crisis is concealed. */
export function getListedTagName(tag: DiaryTag): string {
  if (tag.name === null) return getTagName(tag);
  return getListedText(tag.name, 'tag');
}

/** Returns the entry's tag names, such as "Reunião, Dor de cabeça". `tags` holds every tag. */
export function formatEntryTags({ tagIds }: MoodEntry, tags: readonly DiaryTag[]): string {
  return findTags(tags, tagIds).map(getListedTagName).join(', ');
}

export interface PatternDescription {
  /**
   * Holds the parts of one sentence, such as "Energia baixa em", "8 de 9" and "dias com reunião."
   */
  finding: [lead: string, frequency: string, condition: string];
  /** Holds a sentence such as "Nos outros dias, em 3 de 17." */
  comparison: string;
}

export function describePattern(pattern: Pattern, tag: DiaryTag): PatternDescription {
  const { scale, level, timing, tagged, other } = pattern;
  const name = getListedTagName(tag);
  return {
    finding: [
      translate('diary.patterns.lead', {
        outcome: translate(`diary.patterns.outcomes.${scale}.${level}`),
      }),
      translate('diary.patterns.frequency', { ...tagged }),
      // The name of a user's tag is quoted, because it may not be a noun.
      translate(`diary.patterns.condition.${timing}`, {
        tag: tag.name === null ? name.toLowerCase() : `“${name}”`,
      }),
    ],
    comparison: translate('diary.patterns.comparison', {
      frequency: translate('diary.patterns.frequency', { ...other }),
    }),
  };
}

/** Returns the text of the note: each answered question, with its answer on the next line. */
export function formatGuidedNote(answers: GuidedNoteAnswers): string {
  const { facts, assumptions, decision, action } = answers;
  const decisionText = decision && `${translate(`diary.guidedNote.decisions.${decision}`)}.`;
  const sections = [
    ['facts', facts],
    ['assumptions', assumptions],
    ['action', [decisionText, action].filter(Boolean).join(' ')],
  ] as const;
  return sections
    .filter(([, answer]) => answer !== '')
    .map(
      ([question, answer]) => `${translate(`diary.guidedNote.questions.${question}`)}\n${answer}`,
    )
    .join('\n\n');
}
