import { containsTerms, listSearchTerms } from '../common/searchTerms';
import { foldText } from '../common/text';

const EXCERPT_WORD_COUNT = 16;
const LEADING_WORD_COUNT = 4;

export interface EntryFilter {
  query: string;
  /** An entry must have each of these tags. */
  tagIds: readonly string[];
}

/**
 * Returns a test for the stored entries that pass the filter. It accepts an entry that has not been
 * validated. An empty filter passes every entry with a note.
 */
export function createEntryMatcher({ query, tagIds }: EntryFilter): (entry: unknown) => boolean {
  const terms = listSearchTerms(query);
  return (entry) => {
    if (typeof entry !== 'object' || entry === null) return false;
    const entryTagIds = 'tagIds' in entry && Array.isArray(entry.tagIds) ? entry.tagIds : [];
    const note = 'note' in entry && typeof entry.note === 'string' ? entry.note : null;
    if (!tagIds.every((tagId) => entryTagIds.includes(tagId))) return false;
    if (terms.length === 0) return tagIds.length > 0 || note !== null;
    return note !== null && containsTerms(note, terms);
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
