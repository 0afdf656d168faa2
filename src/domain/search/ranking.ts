import type { ThemeId } from '../../schemas/content';
import { isLightStem } from './portuguese';
import type { QueryTerm } from './queryTerms';
import {
  type IndexedDocument,
  mergePostings,
  type Postings,
  type SearchIndex,
} from './searchIndex';

/** Only this many of the best documents are compared with the query phrase by phrase. */
const CANDIDATE_COUNT = 24;
/** Limits the rarity of a word that only one or two documents mention in passing. */
const RARITY_SMOOTHING = 5;
/** Scales the score of the title or keyword phrase that shares most with the query. */
const PHRASE_WEIGHT = 0.35;
/** Scales the score of two words that are adjacent both in the query and in a phrase. */
const PAIR_WEIGHT = 0.15;
/** Scales the score that a situation gets from its theme. */
const THEME_WEIGHT = 0.4;
/** Each of the `LIGHT_WORDS` adds this much to the length of a phrase. */
const LIGHT_WORD_LENGTH = 0.5;
/** Scales a sensitive situation, unless the query has a word of its subject. */
const SENSITIVE_WEIGHT = 0.4;

export interface Match {
  document: IndexedDocument;
  score: number;
  /** The share of the query's weight that the document matches, from 0 to 1. */
  coverage: number;
}

interface WeighedTerm extends QueryTerm {
  postings: Postings;
  /** The smoothed sum of the strengths in `postings`. */
  frequency: number;
}

/** Links a stem to the query term that it matches. */
interface StemMatch {
  termIndex: number;
  stemWeight: number;
  termWeight: number;
}

function sumValues(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

/** Multiplies the weight of `term` by its rarity. A document counts only the term's best stem. */
function weighTerm(index: SearchIndex, term: QueryTerm): WeighedTerm {
  const postings: Postings = new Map();
  term.weightsByStem.forEach((weight, stem) => mergePostings(postings, index, stem, weight));
  const frequency = RARITY_SMOOTHING + sumValues(postings.values());
  const rarity = Math.log(index.documents.length / frequency);
  return { ...term, postings, frequency, weight: term.weight * rarity };
}

function mapStemsToTerms(terms: WeighedTerm[]): Map<string, StemMatch> {
  const matchesByStem = new Map<string, StemMatch>();
  terms.forEach(({ weightsByStem, weight: termWeight }, termIndex) => {
    weightsByStem.forEach((stemWeight, stem) => {
      if (stemWeight <= (matchesByStem.get(stem)?.stemWeight ?? 0)) return;
      matchesByStem.set(stem, { termIndex, stemWeight, termWeight });
    });
  });
  return matchesByStem;
}

/** Rewards query words that fill one phrase, and those that are adjacent in any phrase. */
function scorePhrases(phrases: string, matchesByStem: Map<string, StemMatch>): number {
  let bestPhraseScore = 0;
  const pairScores: number[] = [];
  for (const phrase of phrases.split(',')) {
    const termScores: number[] = [];
    let length = 0;
    let matchedLength = 0;
    let previousMatch: StemMatch | undefined;
    for (const stem of phrase.split(' ')) {
      const match = matchesByStem.get(stem);
      const wordLength = isLightStem(stem) ? LIGHT_WORD_LENGTH : 1;
      length += wordLength;
      if (match) {
        const { termIndex, stemWeight, termWeight } = match;
        matchedLength += wordLength * stemWeight;
        termScores[termIndex] = stemWeight * termWeight;
        if (previousMatch?.termIndex === termIndex - 1) {
          pairScores[termIndex] = stemWeight * (termWeight + previousMatch.termWeight);
        }
      }
      previousMatch = match;
    }
    if (matchedLength === 0) continue;
    const phraseScore = (sumValues(Object.values(termScores)) * matchedLength) / length;
    bestPhraseScore = Math.max(bestPhraseScore, phraseScore);
  }
  return PHRASE_WEIGHT * bestPhraseScore + PAIR_WEIGHT * sumValues(Object.values(pairScores));
}

/** Divides each term's weight among the themes that contain it, so that `chefe` favours `work`. */
function scoreThemes(index: SearchIndex, terms: WeighedTerm[]): Map<ThemeId, number> {
  const scores = new Map<ThemeId, number>();
  for (const { postings, weight, frequency } of terms) {
    postings.forEach((strength, position) => {
      const document = index.documents[position];
      if (document?.kind !== 'situation') return;
      const score = (THEME_WEIGHT * weight * strength) / frequency;
      scores.set(document.themeId, (scores.get(document.themeId) ?? 0) + score);
    });
  }
  return scores;
}

/** Returns the best documents for `queryTerms` among those that `isVisible` accepts, best first. */
export function rankDocuments(
  index: SearchIndex,
  queryTerms: QueryTerm[],
  isVisible: (document: IndexedDocument) => boolean,
): Match[] {
  const terms = queryTerms.map((term) => weighTerm(index, term));
  const totalWeight = sumValues(terms.map(({ weight }) => weight));
  const matchesByStem = mapStemsToTerms(terms);
  const themeScores = scoreThemes(index, terms);
  const bestThemeScore = Math.max(0, ...themeScores.values());
  const termScores = new Map<number, number>();
  for (const { postings, weight } of terms) {
    postings.forEach((strength, position) =>
      termScores.set(position, (termScores.get(position) ?? 0) + weight * strength),
    );
  }

  const matches: Match[] = [];
  for (const [position, termScore] of [...termScores].sort(
    (first, second) => second[1] - first[1],
  )) {
    if (matches.length === CANDIDATE_COUNT) break;
    const document = index.documents[position];
    if (!document || !isVisible(document)) continue;
    const matchedTerms = terms.filter(({ postings }) => postings.has(position));
    const isDemoted = document.sensitiveStems?.every((stem) => !matchesByStem.has(stem));
    // Templates and tools have no theme, and must not rank lower for that.
    const themeScore =
      document.kind === 'situation' ? (themeScores.get(document.themeId) ?? 0) : bestThemeScore;
    const score = termScore + themeScore + scorePhrases(document.phrases, matchesByStem);
    matches.push({
      document,
      score: isDemoted ? score * SENSITIVE_WEIGHT : score,
      coverage: sumValues(matchedTerms.map(({ weight }) => weight)) / totalWeight,
    });
  }
  return matches.sort((first, second) => second.score - first.score);
}
