export const PREFIX_MIN_LENGTH = 3;
const TYPO_MIN_LENGTH = 4;
const CANDIDATE_MAX_COUNT = 3;

// `vocabulary` has a space on both sides of every word, and its most frequent words first.

/** Returns the most frequent words of `vocabulary` that start with `prefix`. */
export function findCompletions(vocabulary: string, prefix: string): string[] {
  if (prefix.length < PREFIX_MIN_LENGTH) return [];
  return findWords(vocabulary, ` ${prefix}`).slice(0, CANDIDATE_MAX_COUNT);
}

/** Returns the closest words at one insertion, deletion, substitution or transposition. */
export function findCorrections(vocabulary: string, word: string): string[] {
  if (word.length < TYPO_MIN_LENGTH) return [];
  // One edit leaves the start or the end of the word intact.
  const middle = Math.floor(word.length / 2);
  const candidates = new Set([
    ...findWords(vocabulary, ` ${word.slice(0, middle)}`),
    ...findWords(vocabulary, `${word.slice(middle + 1)} `),
  ]);
  return [...candidates]
    .filter((candidate) => isOneEditApart(word, candidate))
    .slice(0, CANDIDATE_MAX_COUNT);
}

/** Returns the words that contain `fragment`, whose leading or trailing space anchors it. */
function findWords(vocabulary: string, fragment: string): string[] {
  const words: string[] = [];
  let offset = vocabulary.indexOf(fragment);
  while (offset !== -1) {
    const start = vocabulary.lastIndexOf(' ', offset) + 1;
    const end = vocabulary.indexOf(' ', start);
    words.push(vocabulary.slice(start, end));
    offset = vocabulary.indexOf(fragment, end);
  }
  return words;
}

function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let offset = 0;
  while (offset < first.length && first[offset] === second[offset]) offset += 1;
  const hasEqualRest = (firstSkip: number, secondSkip: number): boolean =>
    first.slice(offset + firstSkip) === second.slice(offset + secondSkip);
  const isTransposed = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    hasEqualRest(1, 1) ||
    hasEqualRest(1, 0) ||
    hasEqualRest(0, 1) ||
    (isTransposed && hasEqualRest(2, 2))
  );
}
