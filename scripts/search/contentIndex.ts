import { z } from 'zod/v3';

import situationKeywords from '../../content/searchKeywords.json';
import labelKeywords from '../../content/searchLabels.json';
import synonyms from '../../content/synonyms.json';
import { getConversationTemplates, getSituations } from '../../src/content/bundledContent';
import { createTemplateScript, getScriptTexts } from '../../src/domain/conversations/script';
import { getTopicTags } from '../../src/domain/practice/practice';
import type { SearchIndex } from '../../src/domain/search/searchIndex';
import { search } from '../../src/i18n/ptBR/search';
import { type Situation, THEME_IDS } from '../../src/schemas/content';
import type { ConversationTemplate } from '../../src/schemas/conversationTemplate';
import { buildIndex, type SourceDocument } from './buildIndex';

const phrasesSchema = z.string().min(1);
/** `subject` names what a situation is about; `related` has other wordings and nearby needs. */
const keywordsSchema = z.object({ subject: phrasesSchema, related: phrasesSchema });

function getKeywords<Keywords>(keywordsById: Record<string, Keywords>, id: string): Keywords {
  const keywords = keywordsById[id];
  if (!keywords) throw new RangeError(`id ${id} has no search keywords`);
  return keywords;
}

function createSituationDocument(situation: Situation): SourceDocument {
  const { id, themeId, title, tags, text, notice, options } = situation;
  return {
    summary: { kind: 'situation', id, themeId, title, tags },
    fields: {
      ...keywordsSchema.parse(getKeywords(situationKeywords, id)),
      labels: [
        labelKeywords.themes[themeId],
        ...getTopicTags(situation).map((tag) => labelKeywords.topics[tag]),
      ].join(' '),
      scene: [notice, text].join(' '),
      responses: options.map((option) => option.text).join(' '),
      followUps: options.flatMap(({ followUp }) => [followUp?.prompt, followUp?.reply]).join(' '),
      outcomes: options.map(({ outcome }) => outcome).join(' '),
    },
  };
}

function createTemplateDocument(template: ConversationTemplate): SourceDocument {
  const { id, title, overview } = template;
  return {
    summary: { kind: 'template', id, title },
    fields: {
      subject: title,
      related: getKeywords(labelKeywords.templates, id),
      responses: getScriptTexts(createTemplateScript(template, {})).join(' '),
      outcomes: overview,
    },
  };
}

function createToolDocument([id, title]: [string, string]): SourceDocument {
  return {
    summary: { kind: 'tool', id, title },
    fields: { subject: getKeywords(labelKeywords.tools, id) },
  };
}

function listSourceDocuments(): SourceDocument[] {
  return [
    ...THEME_IDS.flatMap(getSituations).map(createSituationDocument),
    ...getConversationTemplates().map(createTemplateDocument),
    ...Object.entries(search.tools).map(createToolDocument),
  ];
}

/** Returns what `content/searchIndex.json` must contain for the current content. */
export function buildContentIndex(): SearchIndex {
  return buildIndex(listSourceDocuments(), synonyms);
}
