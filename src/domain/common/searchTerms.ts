import { foldText } from './text';

/** Returns the words of `query`, without case, accents or punctuation. */
export function listSearchTerms(query: string): string[] {
  const foldedQuery = foldText(query);
  // A query of only symbols, such as an emoji, is matched literally.
  return foldedQuery.match(/[\p{L}\p{N}]+/gu) ?? [foldedQuery].filter(Boolean);
}

export function containsTerms(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}
