import MiniSearch from 'minisearch';

import type { Synonym } from '../../schemas/search';
import {
  getSingular,
  getStem,
  isGenericWord,
  isStopWord,
  listWordPairs,
  splitWords,
} from './portuguese';
import { SearchVocabulary } from './searchVocabulary';

export const RESULT_MAX_COUNT = 8;
const QUERY_WORD_MAX_COUNT = 10;
/** A result needs this share of the best score. */
const SCORE_MIN_RATIO = 0.4;

const FIELD_BOOSTS = {
  subject: 1.5,
  related: 1.1,
  scene: 0.5,
  labels: 0.5,
  responses: 0.2,
  outcomes: 0.1,
};
/** The weight of a word that stands in for the typed word, whose weight is 1. */
const WEIGHTS = { synonym: 0.8, correction: 0.7, completion: 0.7, extension: 0.3 };

/** Scales a word such as `medo` or `dizer`, so that the subject of the query decides the order. */
const GENERIC_WORD_WEIGHT = 0.35;
/** The score for two consecutive query words that are also consecutive in a keyword phrase. */
const WORD_PAIR_SCORE = 5;
/** Below 1, so that matching several query words outweighs matching one in many fields. */
const SCORE_EXPONENT = 0.5;
/** Scales a sensitive document, unless the query has a word of its `subject`. */
const SENSITIVE_WEIGHT = 0.6;

export type SearchDocument = Record<'id' | keyof typeof FIELD_BOOSTS, string> & {
  isSensitive: boolean;
};

function getWordWeight(word: string): number {
  return isGenericWord(word) || isStopWord(word) ? GENERIC_WORD_WEIGHT : 1;
}

function getPairKey(pair: string[]): string {
  return pair.map(getStem).join(' ');
}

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
  private readonly idsByPairKey = new Map<string, Set<string>>();
  private readonly subjectStemsBySensitiveId = new Map<string, Set<string>>();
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
    if (document.isSensitive) {
      this.subjectStemsBySensitiveId.set(
        document.id,
        new Set(splitWords(document.subject).map(getStem)),
      );
    }
    const phrases = `${document.subject},${document.related}`.split(',');
    for (const key of phrases.flatMap(listWordPairs).map(getPairKey)) {
      this.idsByPairKey.set(
        key,
        (this.idsByPairKey.get(key) ?? new Set<string>()).add(document.id),
      );
    }
  }

  /** Returns the ids of the documents that match `query` best, in descending order of score. */
  searchSituations(query: string): string[] {
    const scores = this.scoreQuery(query);
    const minScore = Math.max(...scores.values()) * SCORE_MIN_RATIO;
    return [...scores]
      .filter(([, score]) => score >= minScore)
      .sort(([, first], [, second]) => second - first)
      .slice(0, RESULT_MAX_COUNT)
      .map(([id]) => id);
  }

  private scoreQuery(query: string): Map<string, number> {
    const words = getQueryWords(query);
    const scores = new Map<string, number>();
    const addScore = (id: string, score: number): void => {
      scores.set(id, (scores.get(id) ?? 0) + score);
    };

    words.forEach((word, index) => {
      const wordScores = this.scoreWord(word, index === words.length - 1);
      // MiniSearch measures rarity per field, which overrates a word that is common in every field.
      const rarity = Math.log(1 + this.engine.documentCount / wordScores.size);
      const weight = getWordWeight(word) * rarity;
      wordScores.forEach((score, id) => addScore(id, weight * score));
    });
    for (const pair of listWordPairs(query)) {
      const score = WORD_PAIR_SCORE * Math.max(...pair.map(getWordWeight));
      this.idsByPairKey.get(getPairKey(pair))?.forEach((id) => addScore(id, score));
    }
    const stems = words.map(getStem);
    this.subjectStemsBySensitiveId.forEach((subjectStems, id) => {
      const score = scores.get(id);
      if (score && !stems.some((stem) => subjectStems.has(stem))) {
        scores.set(id, score * SENSITIVE_WEIGHT);
      }
    });
    return scores;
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
        scores.set(id, Math.max(score ** SCORE_EXPONENT * weight, scores.get(id) ?? 0));
      }
    });
    return scores;
  }
}
