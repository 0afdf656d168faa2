import { compileGrammar, findSpans, type Grammar, type Span } from './conceptMatcher';
import { getWordKeys } from './crisisWords';
import { CONCERNS } from './lexicon/concerns';
import { CUES } from './lexicon/cues';
import { EXCEPTIONS } from './lexicon/exceptions';
import { EVERYDAY_CONTEXT, HINTS, QUALIFIERS } from './lexicon/hints';
import { STATEMENTS } from './lexicon/statements';
import { TERMS } from './lexicon/terms';

/** A `statement` opens Crisis. A `concern` only shows an inline offer. */
export type CrisisSignal = 'statement' | 'concern';

/** What each concept adds to the score of a passage. */
const WEIGHTS = new Map([
  ...Object.keys(CUES).map((concept) => [concept, 4] as const),
  ...Object.keys(HINTS).map((concept) => [concept, 2] as const),
  ...Object.keys(QUALIFIERS).map((concept) => [concept, 1] as const),
  ...Object.keys(EVERYDAY_CONTEXT).map((concept) => [concept, -4] as const),
]);
const MIN_CONCERN_SCORE = 3;
/**
 * Passages overlap by half. Each is scored separately, so unrelated hints in a long text do not add
 * up.
 */
const PASSAGE_WORD_COUNT = 60;

let grammars: { exceptions: Grammar; signals: Grammar } | undefined;

function hasConcept(spansByStart: Span[][], concepts: string[]): boolean {
  const labels = new Set(concepts);
  return spansByStart.some((spans) => spans.some(({ label }) => labels.has(label)));
}

/** Adds the weights of the different cues and hints, each word once, and of the context classes. */
function scorePassage(spansByStart: Span[][]): number {
  const weightsByEvidence = new Map<string, number>();
  let scoredEnd = 0;
  spansByStart.forEach((spans) => {
    const firstWord = spans[0];
    if (!firstWord) return;
    const isScored = firstWord.end <= scoredEnd;
    for (const { label, end } of spans) {
      const weight = WEIGHTS.get(label) ?? 0;
      if (weight < 0) weightsByEvidence.set(label, weight);
      if (weight <= 0 || isScored) continue;
      weightsByEvidence.set(
        firstWord.label,
        Math.max(weight, weightsByEvidence.get(firstWord.label) ?? 0),
      );
      if (label in CUES) scoredEnd = Math.max(scoredEnd, end);
    }
  });
  return [...weightsByEvidence.values()].reduce((score, weight) => score + weight, 0);
}

function hasConcerningPassage(spansByStart: Span[][]): boolean {
  const stride = PASSAGE_WORD_COUNT / 2;
  for (let start = 0; start === 0 || start + stride < spansByStart.length; start += stride) {
    if (scorePassage(spansByStart.slice(start, start + PASSAGE_WORD_COUNT)) >= MIN_CONCERN_SCORE)
      return true;
  }
  return false;
}

/** Returns `keys` with the words of every exception replaced, so that the rest is still checked. */
function maskExceptions(keys: string[], spansByStart: Span[][]): string[] {
  const maskedKeys = [...keys];
  spansByStart.forEach((spans, start) => {
    for (const { label, end } of spans) {
      if (label in EXCEPTIONS) maskedKeys.fill('-', start, end);
    }
  });
  return maskedKeys;
}

/** Returns the strongest sign of suicide or self-harm in `text`, or null. It records nothing. */
export function detectCrisisText(text: string): CrisisSignal | null {
  const { exceptions, signals } = (grammars ??= {
    exceptions: compileGrammar({ ...TERMS, ...EXCEPTIONS }),
    signals: compileGrammar({
      ...TERMS,
      ...STATEMENTS,
      ...CONCERNS,
      ...CUES,
      ...HINTS,
      ...QUALIFIERS,
      ...EVERYDAY_CONTEXT,
    }),
  });
  const keys = [...getWordKeys(text, (key) => signals.labels.has(key)), '.'];
  const exceptionSpans = findSpans(keys, exceptions);
  const spans = findSpans(maskExceptions(keys, exceptionSpans), signals);

  if (hasConcept(spans, Object.keys(STATEMENTS))) return 'statement';
  const isConcern =
    hasConcept(spans, Object.keys(CONCERNS)) ||
    hasConcept(exceptionSpans, ['INDIRECT_MENTION']) ||
    hasConcerningPassage(spans);
  return isConcern ? 'concern' : null;
}
