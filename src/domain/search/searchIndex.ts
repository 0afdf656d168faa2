import type { SituationSummary } from '../../schemas/content';
import type { TemplateSummary } from '../../schemas/conversationTemplate';

/** The generated index, as `content/searchIndex.json` stores it. */
export interface SearchIndex {
  /** A posting refers to a document by its position here. */
  documents: IndexedDocument[];
  /** One sorted line for each stem: the stem, a space and its encoded postings. */
  postings: string[];
  /** Sorted lines: a stem or two stems joined by `+`, then the stems that it also finds. */
  synonyms: string[];
  /** The words that complete or correct a query word, most frequent first, joined by spaces. */
  vocabulary: string;
}

/** Holds the fields that a result row shows, so that a search loads no other content. */
export type DocumentSummary =
  | ({ kind: 'situation' } & SituationSummary)
  | ({ kind: 'template' } & TemplateSummary)
  | { kind: 'tool'; id: string; title: string };

export type IndexedDocument = DocumentSummary & {
  /** The stems of the title and of each keyword phrase. Commas separate the phrases. */
  phrases: string;
  /** The stems of a sensitive situation's subject. Other documents have none. */
  sensitiveStems?: string[];
};

/** Maps a document's position to how strongly a stem describes it, from 0 to 1. */
export type Postings = Map<number, number>;

// A posting is three base-36 digits: two for the document's position and one for the strength.
const RADIX = 36;
const POSTING_LENGTH = 3;
const MAX_STRENGTH = RADIX - 1;

export function encodePostings(postings: Postings): string {
  return [...postings]
    .map(([position, strength]) => {
      if (position >= RADIX ** 2) throw new RangeError(`position ${position} exceeds two digits`);
      const code = position * RADIX + Math.ceil(strength * MAX_STRENGTH);
      return code.toString(RADIX).padStart(POSTING_LENGTH, '0');
    })
    .join('');
}

/** Returns the rest of the line that starts with `key` and a space, by binary search. */
function findValue(sortedLines: string[], key: string): string | undefined {
  const prefix = `${key} `;
  let start = 0;
  let end = sortedLines.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    if ((sortedLines[middle] ?? '') < prefix) start = middle + 1;
    else end = middle;
  }
  const line = sortedLines[start];
  return line?.startsWith(prefix) ? line.slice(prefix.length) : undefined;
}

/** Raises each document of `postings` to `weight` times the strength of `stem` in it. */
export function mergePostings(
  postings: Postings,
  index: SearchIndex,
  stem: string,
  weight: number,
): void {
  const encoded = findValue(index.postings, stem) ?? '';
  for (let offset = 0; offset < encoded.length; offset += POSTING_LENGTH) {
    const code = parseInt(encoded.slice(offset, offset + POSTING_LENGTH), RADIX);
    const position = Math.floor(code / RADIX);
    const strength = (weight * (code % RADIX)) / MAX_STRENGTH;
    if (strength > (postings.get(position) ?? 0)) postings.set(position, strength);
  }
}

export function findSynonyms(index: SearchIndex, ...stems: string[]): string[] {
  return findValue(index.synonyms, stems.join('+'))?.split(' ') ?? [];
}

export function hasStem(index: SearchIndex, stem: string): boolean {
  return (findValue(index.postings, stem) ?? findValue(index.synonyms, stem)) !== undefined;
}
