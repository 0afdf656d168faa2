import MiniSearch from 'minisearch';

import type { Synonym } from '../schemas/search';
import { getSingular, getStem, isStopWord, splitWords } from './portuguese';
import { SearchVocabulary } from './searchVocabulary';

export const RESULT_MAX_COUNT = 8;
const QUERY_WORD_MAX_COUNT = 10;
/** A result needs this share of the best score. */
const SCORE_MIN_RATIO = 0.3;

const FIELD_BOOSTS = { keywords: 1.2, scene: 1, responses: 0.35, outcomes: 0.25, labels: 0.6 };
/** The weight of a word that stands in for the typed word, whose weight is 1. */
const WEIGHTS = { synonym: 0.8, correction: 0.7, completion: 0.7, extension: 0.3 };

export type SearchDocument = Record<'id' | keyof typeof FIELD_BOOSTS, string>;

/** Returns the distinct words of `query` that are searched. */
function getQueryWords(query: string): string[] {
  const words = splitWords(query).filter((word) => !isStopWord(word));
  return [...new Set(words)].slice(0, QUERY_WORD_MAX_COUNT);
}

/** Stop words and two letters of a word are not enough. An abbreviation such as `rh` is. */
export function isSearchable(query: string): boolean {
  return getQueryWords(query).some((word) => word.length > 2 || !/[aeiou]/.test(word));
}

/** A BM25 index of word stems. It keeps nothing of a query. */
export class SearchIndex {
  private readonly vocabulary = new SearchVocabulary();
  private readonly stemsByWord = new Map<string, string>();
  private readonly knownStems = new Set<string>();
  private readonly synonymsByWord = new Map<string, string[]>();
  private readonly engine = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
    processTerm: (word) => (isStopWord(word) ? null : this.registerWord(word)),
    searchOptions: {
      boost: FIELD_BOOSTS,
      tokenize: (stem) => [stem],
      processTerm: (stem) => stem,
    },
  });

  addSynonym({ words, matches }: Synonym): void {
    for (const word of words.flatMap(splitWords)) {
      this.registerWord(word);
      this.synonymsByWord.set(getSingular(word), matches.flatMap(splitWords));
    }
  }

  addDocument(document: SearchDocument): void {
    this.engine.add(document);
  }

  /** Returns the ids of the documents that match `query` best, in descending order of score. */
  search(query: string): string[] {
    const words = getQueryWords(query);
    const totals = new Map<string, { score: number; wordCount: number }>();
    words.forEach((word, index) => {
      this.scoreWord(word, index === words.length - 1).forEach((score, id) => {
        const total = totals.get(id) ?? { score: 0, wordCount: 0 };
        totals.set(id, { score: total.score + score, wordCount: total.wordCount + 1 });
      });
    });

    const results: { id: string; score: number }[] = [];
    totals.forEach(({ score, wordCount }, id) =>
      results.push({ id, score: score * Math.sqrt(wordCount) }),
    );
    const minScore = Math.max(...results.map(({ score }) => score)) * SCORE_MIN_RATIO;
    return results
      .filter(({ score }) => score >= minScore)
      .sort((first, second) => second.score - first.score)
      .slice(0, RESULT_MAX_COUNT)
      .map(({ id }) => id);
  }

  /** Adds `word` to the vocabulary and returns its stem. */
  private registerWord(word: string): string {
    this.vocabulary.addWord(word);
    let stem = this.stemsByWord.get(word);
    if (stem === undefined) {
      stem = getStem(word);
      this.stemsByWord.set(word, stem);
      this.knownStems.add(stem);
    }
    return stem;
  }

  /** Returns the weight of each stem that `word` can mean. The last word may be unfinished. */
  private expandWord(word: string, isLastWord: boolean): Map<string, number> {
    const weights = new Map<string, number>();
    const addStem = (stem: string, weight: number): void => {
      weights.set(stem, Math.max(weight, weights.get(stem) ?? 0));
    };
    const addWords = (candidates: string[], weight: number): void => {
      for (const candidate of candidates) {
        addStem(getStem(candidate), weight);
        for (const synonym of this.synonymsByWord.get(getSingular(candidate)) ?? []) {
          addStem(getStem(synonym), weight * WEIGHTS.synonym);
        }
      }
    };

    addWords([word], 1);
    if (this.knownStems.has(getStem(word))) {
      if (isLastWord) addWords(this.vocabulary.findCompletions(word), WEIGHTS.extension);
    } else {
      const completions = this.vocabulary.findCompletions(word);
      if (completions.length > 0) addWords(completions, WEIGHTS.completion);
      else addWords(this.vocabulary.findCorrections(word), WEIGHTS.correction);
    }
    return weights;
  }

  /** A document counts only its best stem, so that a word gains nothing from many synonyms. */
  private scoreWord(word: string, isLastWord: boolean): Map<string, number> {
    const scores = new Map<string, number>();
    this.expandWord(word, isLastWord).forEach((weight, stem) => {
      for (const { id, score } of this.engine.search(stem)) {
        scores.set(id, Math.max(score * weight, scores.get(id) ?? 0));
      }
    });
    return scores;
  }
}
