import type { MoodEntry } from '../../schemas/moodEntry';
import { foldText } from '../common/text';

const EXCERPT_WORD_COUNT = 16;
const LEADING_WORD_COUNT = 4;

export interface EntryFilter {
  query: string;
  /** An entry must have each of these tags. */
  tagIds: readonly string[];
}

/** Returns the words of `query`, without case, accents or punctuation. */
function listSearchTerms(query: string): string[] {
  return foldText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns a test for the entries that pass `filter`. An empty filter passes every entry with a note. */
export function createEntryMatcher({ query, tagIds }: EntryFilter): (entry: MoodEntry) => boolean {
  const words = listSearchTerms(query);
  // A query of only symbols, such as an emoji, is matched literally.
  const terms = words.length > 0 ? words : [foldText(query)].filter(Boolean);
  return (entry) => {
    if (!tagIds.every((tagId) => entry.tagIds?.includes(tagId))) return false;
    if (terms.length === 0) return tagIds.length > 0 || entry.note !== undefined;
    if (entry.note === undefined) return false;
    const foldedNote = foldText(entry.note);
    return terms.every((term) => foldedNote.includes(term));
  };
}

/** Returns one line of `note` around the first word of `query` that it contains, or its start. */
export function getNoteExcerpt(note: string, query: string): string {
  const terms = listSearchTerms(query);
  const words = note.split(/\s+/);
  const matchIndex = foldText(note)
    .split(' ')
    .findIndex((word) => terms.some((term) => word.includes(term)));
  const startIndex = Math.max(
    0,
    Math.min(matchIndex - LEADING_WORD_COUNT, words.length - EXCERPT_WORD_COUNT),
  );
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '… ' : ''}${excerpt}${endIndex < words.length ? ' …' : ''}`;
}
