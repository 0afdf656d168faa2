import SearchableMap from 'minisearch/SearchableMap';

const PREFIX_MIN_LENGTH = 3;
const TYPO_MIN_LENGTH = 4;
const CANDIDATE_MAX_COUNT = 3;

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The indexed words as they are written, for completing and correcting a query word. */
export class SearchVocabulary {
  private readonly wordTree = new SearchableMap<true>();
  private readonly wordCounts = new Map<string, number>();

  addWord(word: string): void {
    const count = this.wordCounts.get(word) ?? 0;
    if (count === 0) this.wordTree.set(word, true);
    this.wordCounts.set(word, count + 1);
  }

  /** Returns the most frequent words that start with `prefix`. */
  findCompletions(prefix: string): string[] {
    if (prefix.length < PREFIX_MIN_LENGTH) return [];
    return this.selectMostFrequent([...this.wordTree.atPrefix(prefix).keys()]);
  }

  /** Returns the most frequent words at one insertion, deletion, substitution or transposition. */
  findCorrections(word: string): string[] {
    if (word.length < TYPO_MIN_LENGTH) return [];
    return this.selectMostFrequent([
      ...this.wordTree.fuzzyGet(word, 1).keys(),
      ...listTranspositions(word).filter((candidate) => this.wordCounts.has(candidate)),
    ]);
  }

  private selectMostFrequent(words: string[]): string[] {
    const getCount = (word: string): number => this.wordCounts.get(word) ?? 0;
    return words
      .sort((first, second) => getCount(second) - getCount(first))
      .slice(0, CANDIDATE_MAX_COUNT);
  }
}
