import { isSensitive } from '../../src/domain/practice/practice';
import { isLightStem, listContentWords, listStems } from '../../src/domain/search/portuguese';
import {
  encodePostings,
  type DocumentSummary,
  type IndexedDocument,
  type Postings,
  type SearchIndex,
} from '../../src/domain/search/searchIndex';

/** Each occurrence of a stem in a field adds that field's weight to its frequency, as in BM25F. */
const FIELD_WEIGHTS = {
  title: 0.8,
  subject: 2,
  related: 1,
  labels: 0.6,
  scene: 0.5,
  responses: 0.15,
  followUps: 0.06,
  outcomes: 0.06,
};
type Field = keyof typeof FIELD_WEIGHTS;
const FIELDS = Object.keys(FIELD_WEIGHTS) as Field[];

/** The frequency at which a stem has half of the greatest strength. */
const SATURATION_FREQUENCY = 1.2;
/** These fields are comma-separated phrases. `LIGHT_WORDS` are indexed only in them. */
const PHRASE_FIELDS: Field[] = ['title', 'subject', 'related'];
const VOCABULARY_FIELDS: Field[] = [...PHRASE_FIELDS, 'labels', 'scene'];
/** A stem keeps its weak postings only while it has few, to keep the index small. */
const WEAK_STRENGTH = 0.15;
const WEAK_POSTING_MAX_COUNT = 20;

export interface SourceDocument {
  summary: DocumentSummary;
  fields: Partial<Record<Exclude<Field, 'title'>, string>>;
}

/** A query that has one of `words` also finds the documents that have one of `matches`. */
export interface Synonym {
  words: string[];
  matches: string[];
}

function getFieldText({ summary, fields }: SourceDocument, field: Field): string {
  return field === 'title' ? summary.title : (fields[field] ?? '');
}

function countStems(document: SourceDocument): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const field of FIELDS) {
    const counts = new Map<string, number>();
    for (const stem of listStems(getFieldText(document, field))) {
      if (isLightStem(stem) && !PHRASE_FIELDS.includes(field)) continue;
      counts.set(stem, (counts.get(stem) ?? 0) + 1);
    }
    counts.forEach((count, stem) =>
      frequencies.set(stem, (frequencies.get(stem) ?? 0) + FIELD_WEIGHTS[field] * Math.sqrt(count)),
    );
  }
  return frequencies;
}

function listPostingLines(documents: SourceDocument[]): string[] {
  const postingsByStem = new Map<string, Postings>();
  documents.forEach((document, position) => {
    countStems(document).forEach((frequency, stem) => {
      const postings: Postings = postingsByStem.get(stem) ?? new Map();
      postingsByStem.set(
        stem,
        postings.set(position, frequency / (frequency + SATURATION_FREQUENCY)),
      );
    });
  });
  return [...postingsByStem]
    .map(([stem, postings]) => {
      const keptPostings = [...postings].filter(
        ([, strength]) => strength > WEAK_STRENGTH || postings.size <= WEAK_POSTING_MAX_COUNT,
      );
      return `${stem} ${encodePostings(new Map(keptPostings))}`;
    })
    .sort();
}

function listSynonymLines(synonyms: Synonym[]): string[] {
  const stemsByKey = new Map<string, string[]>();
  for (const { words, matches } of synonyms) {
    for (const word of words) {
      const stems = listStems(word);
      if (stems.length < 1 || stems.length > 2) {
        throw new RangeError(`synonym "${word}" must have one or two content words`);
      }
      const key = stems.join('+');
      stemsByKey.set(key, [...(stemsByKey.get(key) ?? []), ...matches.flatMap(listStems)]);
    }
  }
  return [...stemsByKey].map(([key, stems]) => [key, ...new Set(stems)].join(' ')).sort();
}

function createVocabulary(documents: SourceDocument[], synonyms: Synonym[]): string {
  const texts = [
    ...documents.flatMap((document) =>
      VOCABULARY_FIELDS.map((field) => getFieldText(document, field)),
    ),
    ...synonyms.flatMap(({ words }) => words),
  ];
  const counts = new Map<string, number>();
  for (const word of texts.flatMap(listContentWords)) counts.set(word, (counts.get(word) ?? 0) + 1);
  const words = [...counts].sort(([, first], [, second]) => second - first).map(([word]) => word);
  return ` ${words.join(' ')} `;
}

function createIndexedDocument(document: SourceDocument): IndexedDocument {
  const phrases = PHRASE_FIELDS.flatMap((field) => getFieldText(document, field).split(','))
    .map((phrase) => listStems(phrase).join(' '))
    .filter(Boolean);
  const { summary } = document;
  const hasSensitiveSubject = summary.kind === 'situation' && isSensitive(summary);
  return {
    ...summary,
    phrases: [...new Set(phrases)].join(','),
    ...(hasSensitiveSubject && { sensitiveStems: listStems(getFieldText(document, 'subject')) }),
  };
}

export function buildIndex(documents: SourceDocument[], synonyms: Synonym[]): SearchIndex {
  return {
    documents: documents.map(createIndexedDocument),
    postings: listPostingLines(documents),
    synonyms: listSynonymLines(synonyms),
    vocabulary: createVocabulary(documents, synonyms),
  };
}
