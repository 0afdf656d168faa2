import { isValidCode, normalizeCode } from '../../../contract/codes';

const WORD_PATTERN = /[0-9A-Za-zÀ-ÿ]+/g;

interface Candidate {
  code: string;
  score: number;
}

/**
 * Ordinary words can form a valid code ("Para me"), so upper-case letters and digits score higher.
 */
function scoreCandidate(text: string, wordCount: number): number {
  const code = text.toUpperCase();
  const criteria = [
    isValidCode(code, code.length),
    text === code,
    /\d/.test(text),
    wordCount === 1,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

/** Returns each sequence of consecutive `words` that has `length` characters in total. */
function listCandidates(words: string[], length: number): Candidate[] {
  return words.flatMap((_word, startIndex) => {
    let text = '';
    let endIndex = startIndex;
    while (text.length < length && endIndex < words.length) text += words[endIndex++];
    if (text.length !== length) return [];
    return [{ code: text.toUpperCase(), score: scoreCandidate(text, endIndex - startIndex) }];
  });
}

/**
 * Returns the invite code or self-check seed of `length` characters in `input`, which can be typed
 * in groups or be part of a pasted message. If there is none, or two are equally likely, it returns
 * all of `input`, normalized. The caller validates the result.
 */
export function extractCode(input: string, length: number): string {
  const words = input.normalize('NFC').match(WORD_PATTERN) ?? [];
  const [best, ...others] = listCandidates(words, length).sort((a, b) => b.score - a.score);
  const isAmbiguous = others.some(({ code, score }) => score === best?.score && code !== best.code);
  return best && !isAmbiguous ? best.code : normalizeCode(input);
}
