import { getTopicTags } from '../domain/practice/practice';
import { type SearchDocument, SearchIndex } from '../domain/search/searchIndex';
import { translate } from '../i18n/translate';
import { type Situation, THEME_IDS } from '../schemas/content';
import { searchKeywordsSchema, synonymSchema } from '../schemas/search';
import { findSituations, getSituations, getTheme } from './bundledContent';

/** The number of situations or synonyms that one task indexes. */
const BATCH_SIZE = 3;
/** On a phone each timer waits for the next frame, so one timer runs tasks for this long. */
const SLICE_MS = 10;

const index = new SearchIndex();
let keywordsById: Record<string, unknown> = {};
/** The remaining steps of the index build, each shorter than a frame. */
const pendingTasks: (() => void)[] = [
  () => (keywordsById = require('../../content/searchKeywords.json')),
  () =>
    enqueueBatches(synonymSchema.array().parse(require('../../content/synonyms.json')), (synonym) =>
      index.addSynonym(synonym),
    ),
  ...THEME_IDS.map(
    (themeId) => () =>
      enqueueBatches(getSituations(themeId), (situation) =>
        index.addDocument(createDocument(situation)),
      ),
  ),
];

function enqueueBatches<Item>(items: Item[], addItem: (item: Item) => void): void {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    pendingTasks.push(() => items.slice(start, start + BATCH_SIZE).forEach(addItem));
  }
}

function createDocument(situation: Situation): SearchDocument {
  const topicTitles = getTopicTags(situation).map((tag) => translate(`practice.topics.${tag}`));
  return {
    id: situation.id,
    isSensitive: situation.tags.includes('sensitive'),
    ...searchKeywordsSchema.parse(keywordsById[situation.id]),
    scene: situation.text,
    responses: situation.options.map(({ text }) => text).join(' '),
    outcomes: situation.options.map(({ outcome }) => outcome).join(' '),
    labels: [getTheme(situation.themeId).title, ...topicTitles].join(' '),
  };
}

/** Builds the index once, yielding to the event loop between slices. Concurrent calls share it. */
export async function buildSearchIndex(): Promise<void> {
  while (pendingTasks.length > 0) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const deadlineMs = performance.now() + SLICE_MS;
    do {
      pendingTasks[0]?.();
      pendingTasks.shift();
    } while (pendingTasks.length > 0 && performance.now() < deadlineMs);
  }
}

/** Returns the best matches first. The result is complete once `buildSearchIndex` has resolved. */
export function searchSituations(query: string): Situation[] {
  return findSituations(index.searchSituations(query));
}
