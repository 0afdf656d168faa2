import { parseQuery } from '../domain/search/queryTerms';
import { type Match, rankDocuments } from '../domain/search/ranking';
import type { SearchIndex } from '../domain/search/searchIndex';
import type { SituationSummary, ThemeId } from '../schemas/content';
import type { TemplateSummary } from '../schemas/conversationTemplate';

/** Sets, for each kind of result, the maximum count, minimum score ratio and minimum coverage. */
export const RESULT_LIMITS = {
  situation: { maxCount: 12, minScoreRatio: 0.4, minCoverage: 0 },
  template: { maxCount: 2, minScoreRatio: 0.65, minCoverage: 0.6 },
  tool: { maxCount: 3, minScoreRatio: 0.7, minCoverage: 0.55 },
};

export interface ContentResults {
  situations: SituationSummary[];
  templates: TemplateSummary[];
  toolIds: string[];
  /** True when a template scores higher than every situation. */
  isTemplateFirst: boolean;
}

/** The index is generated and tested, so it is not validated again. */
function getIndex(): SearchIndex {
  return require('../../content/searchIndex.json');
}

function selectMatches(matches: Match[], kind: keyof typeof RESULT_LIMITS): Match[] {
  const { maxCount, minScoreRatio, minCoverage } = RESULT_LIMITS[kind];
  const minScore = (matches[0]?.score ?? 0) * minScoreRatio;
  return matches
    .filter(
      ({ document, score, coverage }) =>
        document.kind === kind && score >= minScore && coverage >= minCoverage,
    )
    .slice(0, maxCount);
}

/** Searches the situations, templates and tools. It loads no other content and keeps no query. */
export function searchContent(
  query: string,
  isThemeVisible: (themeId: ThemeId) => boolean = () => true,
): ContentResults {
  const index = getIndex();
  const matches = rankDocuments(
    index,
    parseQuery(index, query),
    (document) => document.kind !== 'situation' || isThemeVisible(document.themeId),
  );
  const situations = selectMatches(matches, 'situation');
  const templates = selectMatches(matches, 'template');
  const documents = [...situations, ...templates].map(({ document }) => document);
  return {
    situations: documents.filter((document) => document.kind === 'situation'),
    templates: documents.filter((document) => document.kind === 'template'),
    toolIds: selectMatches(matches, 'tool').map(({ document }) => document.id),
    isTemplateFirst: (templates[0]?.score ?? 0) > (situations[0]?.score ?? 0),
  };
}
