import { getSpellingKey } from './crisisWords';

/**
 * Maps the name of a concept, in upper case, to its patterns. A pattern is a sequence of steps,
 * separated by spaces and written in lower case without accents:
 *
 * - `dor|sofri*|DEATH` matches one of a word, a stem and another concept;
 * - `mais?` is optional, and `!cedo` requires that the alternatives do not come next;
 * - `~3` skips up to three words within the sentence.
 *
 * The first step has no modifier.
 */
export type Lexicon = Record<string, string[]>;

interface Step {
  labels: Set<string>;
  maxGap: number;
  isOptional: boolean;
  isNegated: boolean;
}

export interface Grammar {
  /** The remaining steps of each pattern, indexed by the labels of its first step. */
  patternsByLabel: Map<string, { concept: string; steps: Step[] }[]>;
  labels: Set<string>;
}

/** A word, stem or concept that starts at some word index and ends before the index `end`. */
export interface Span {
  label: string;
  end: number;
}

const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 12;

/** Compiles `lexicon`. Throws when a pattern names a concept that `lexicon` lacks. */
export function compileGrammar(lexicon: Lexicon): Grammar {
  const grammar: Grammar = { patternsByLabel: new Map(), labels: new Set() };
  const labelsByTerm = new Map(Object.keys(lexicon).map((concept) => [concept, concept]));

  function getLabel(term: string): string {
    const knownLabel = labelsByTerm.get(term);
    if (knownLabel) return knownLabel;
    if (/[A-Z]/.test(term)) throw new RangeError(`concept ${term} is missing from the lexicon`);
    const label = getSpellingKey(term);
    labelsByTerm.set(term, label);
    grammar.labels.add(label);
    return label;
  }

  function parseStep(source: string): Step {
    const [, gap = '0', negation, terms = '', option] =
      /^(?:~(\d+) )?(!)?(.+?)(\?)?$/.exec(source) ?? [];
    return {
      labels: new Set(terms.split('|').map(getLabel)),
      maxGap: Number(gap),
      isOptional: Boolean(option),
      isNegated: Boolean(negation),
    };
  }

  for (const [concept, patterns] of Object.entries(lexicon)) {
    for (const pattern of patterns) {
      const [firstStep, ...steps] = (pattern.match(/(?:~\d+ )?\S+/g) ?? []).map(parseStep);
      firstStep?.labels.forEach((label) => {
        const indexedPatterns = grammar.patternsByLabel.get(label) ?? [];
        indexedPatterns.push({ concept, steps });
        grammar.patternsByLabel.set(label, indexedPatterns);
      });
    }
  }
  return grammar;
}

function listWordSpans(key: string, end: number, { labels }: Grammar): Span[] {
  const spans = [{ label: key, end }];
  for (let length = MIN_STEM_LENGTH; length <= Math.min(key.length, MAX_STEM_LENGTH); length++) {
    const label = `${key.slice(0, length)}*`;
    if (labels.has(label)) spans.push({ label, end });
  }
  return spans;
}

/** Returns the word index at which `steps` end when matched from `start`, or -1 without a match. */
function matchSteps(
  spansByStart: Span[][],
  steps: Step[],
  stepIndex: number,
  start: number,
): number {
  const step = steps[stepIndex];
  if (!step) return start;
  for (let index = start; index <= start + step.maxGap; index++) {
    const spans = spansByStart[index];
    if (!spans) break;
    for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
      const span = spans[spanIndex];
      if (!span || !step.labels.has(span.label)) continue;
      if (step.isNegated) return -1;
      const end = matchSteps(spansByStart, steps, stepIndex + 1, span.end);
      if (end >= 0) return end;
    }
    if (spans[0]?.label === '.') break;
  }
  return step.isOptional || step.isNegated
    ? matchSteps(spansByStart, steps, stepIndex + 1, start)
    : -1;
}

/**
 * Returns the spans that start at each index of `keys`. It works from the last word to the first,
 * so every concept that a pattern refers to is already labelled. Gaps are bounded, so the time is
 * linear in `keys.length`.
 */
export function findSpans(keys: string[], grammar: Grammar): Span[][] {
  const spansByStart = keys.map((key, index) => listWordSpans(key, index + 1, grammar));
  for (let start = keys.length - 1; start >= 0; start--) {
    const spans = spansByStart[start] ?? [];
    // The iteration also visits the spans that it appends, because a concept can start a pattern.
    for (const span of spans) {
      grammar.patternsByLabel.get(span.label)?.forEach(({ concept, steps }) => {
        const end = matchSteps(spansByStart, steps, 0, span.end);
        if (end >= 0 && !spans.some((other) => other.label === concept && other.end === end)) {
          spans.push({ label: concept, end });
        }
      });
    }
  }
  return spansByStart;
}
