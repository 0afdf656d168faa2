import { getStem, isLightStem, listContentWords } from './portuguese';
import { findSynonyms, hasStem, type SearchIndex } from './searchIndex';
import { findCompletions, findCorrections, PREFIX_MIN_LENGTH } from './spelling';

export const QUERY_MAX_LENGTH = 300;
const TERM_MAX_COUNT = 16;

/** Weights the stems that substitute for the typed word. The word's own stem has the weight 1. */
const STEM_WEIGHTS = { synonym: 0.85, correction: 0.8, completion: 0.8, extension: 0.3 };
const LIGHT_WORD_WEIGHT = 0.55;

export interface QueryTerm {
  /** Below 1 for a word such as `medo` or `dizer`, so that the query's subject decides the order. */
  weight: number;
  /** The stems that the word can mean. */
  weightsByStem: Map<string, number>;
}

/** Returns the weight of each indexed word that can match `word`. The last word may be a prefix. */
function listCandidateWords(index: SearchIndex, word: string, isLast: boolean): [string, number][] {
  const weighWords = (words: string[], weight: number): [string, number][] => [
    [word, 1],
    ...words.map((candidate): [string, number] => [candidate, weight]),
  ];
  if (hasStem(index, getStem(word))) {
    return weighWords(
      isLast ? findCompletions(index.vocabulary, word) : [],
      STEM_WEIGHTS.extension,
    );
  }
  const completions = findCompletions(index.vocabulary, word);
  return completions.length > 0
    ? weighWords(completions, STEM_WEIGHTS.completion)
    : weighWords(findCorrections(index.vocabulary, word), STEM_WEIGHTS.correction);
}

/** Returns a term for each distinct content word of `query`, in order. */
export function parseQuery(index: SearchIndex, query: string): QueryTerm[] {
  const words = listContentWords(query);
  const stems = words.map(getStem);
  const termsByStem = new Map<string, QueryTerm>();

  for (const [position, word] of words.entries()) {
    const stem = getStem(word);
    if (termsByStem.has(stem) || termsByStem.size === TERM_MAX_COUNT) continue;
    const weightsByStem = new Map<string, number>();
    const addStems = (candidates: string[], weight: number): void => {
      for (const candidate of candidates) {
        weightsByStem.set(candidate, Math.max(weight, weightsByStem.get(candidate) ?? 0));
      }
    };

    for (const [reading, weight] of listCandidateWords(
      index,
      word,
      position === words.length - 1,
    )) {
      const readingStem = getStem(reading);
      addStems([readingStem], weight);
      addStems(findSynonyms(index, readingStem), weight * STEM_WEIGHTS.synonym);
    }
    // Both words of an expression such as `mandar embora` also find its meaning.
    const expressionStems = [
      ...findSynonyms(index, stems[position - 1] ?? '', stem),
      ...findSynonyms(index, stem, stems[position + 1] ?? ''),
    ];
    addStems(expressionStems, 1);
    const isLight = isLightStem(stem) && expressionStems.length === 0;
    termsByStem.set(stem, { weight: isLight ? LIGHT_WORD_WEIGHT : 1, weightsByStem });
  }
  return [...termsByStem.values()];
}

/** Returns whether `query` has only stop words and words too short to complete. */
export function isQueryIncomplete(query: string): boolean {
  return listContentWords(query).every((word) => word.length < PREFIX_MIN_LENGTH);
}
