import type { MoodEntry } from '../../schemas/moodEntry';
import { containsTerms, listSearchTerms } from '../common/searchTerms';
import { foldText } from '../common/text';

const EXCERPT_WORD_COUNT = 16;
const LEADING_WORD_COUNT = 4;

export interface EntryFilter {
  query: string;
  /** An entry must have each of these tags. */
  tagIds: readonly string[];
}

/** Returns a test for the entries that pass `filter`. An empty filter passes every entry with a note. */
export function createEntryMatcher({ query, tagIds }: EntryFilter): (entry: MoodEntry) => boolean {
  const terms = listSearchTerms(query);
  return (entry) => {
    if (!tagIds.every((tagId) => entry.tagIds?.includes(tagId))) return false;
    if (terms.length === 0) return tagIds.length > 0 || entry.note !== undefined;
    return entry.note !== undefined && containsTerms(entry.note, terms);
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
