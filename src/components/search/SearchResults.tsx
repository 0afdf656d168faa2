import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useEffect } from 'react';

import { searchContent } from '../../content/contentSearch';
import {
  type SearchableConversation,
  searchConversations,
} from '../../domain/search/conversationSearch';
import { isQueryIncomplete } from '../../domain/search/queryTerms';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import type { ThemeId } from '../../schemas/content';
import { ConversationRow } from '../conversations/ConversationRow';
import { TemplateRow } from '../conversations/TemplateRow';
import { ChooseThemeButton } from '../practice/ChooseThemeButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ResultSection } from './ResultSection';
import { SituationResults } from './SituationResults';
import { ToolRow } from './ToolRow';
import { isToolId } from './tools';

/** The summary is announced after this pause in typing, so that it does not interrupt key echo. */
const ANNOUNCEMENT_DELAY_MS = 800;

interface SearchResultsProps {
  query: string;
  searchableConversations: readonly SearchableConversation[];
  isThemeVisible(themeId: ThemeId): boolean;
}

function getSummary(query: string, count: number): string {
  if (count > 0) return translate('search.resultCount', { count });
  return translate(isQueryIncomplete(query) ? 'search.incomplete' : 'search.noMatch.title');
}

/** It is memoized so that input with the same cleaned `query` does not search again. */
export const SearchResults = memo(function SearchResults({
  query,
  searchableConversations,
  isThemeVisible,
}: SearchResultsProps): ReactElement {
  const { accessibility } = useServices();
  const { situations, templates, toolIds, isTemplateFirst } = searchContent(query, isThemeVisible);
  const conversations = searchConversations(searchableConversations, query);
  const count = situations.length + templates.length + toolIds.length + conversations.length;
  const summary = getSummary(query, count);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => accessibility.announceMessage(summary),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [accessibility, query, summary]);

  if (count === 0) {
    return isQueryIncomplete(query) ? (
      <AppText color="textMuted">{summary}</AppText>
    ) : (
      <EmptyState icon={SearchX} title={summary} body={translate('search.noMatch.body')}>
        <ChooseThemeButton />
      </EmptyState>
    );
  }

  // With a key, the section moves when `isTemplateFirst` changes, instead of mounting again.
  const templateSection = (
    <ResultSection
      key="templates"
      section="templates"
      rows={templates.map((template, index) => (
        <TemplateRow key={index} template={template} />
      ))}
    />
  );
  return (
    <>
      <ResultSection
        section="tools"
        rows={toolIds.filter(isToolId).map((toolId, index) => (
          <ToolRow key={index} toolId={toolId} />
        ))}
      />
      <ResultSection
        section="conversations"
        rows={conversations.map((conversation, index) => (
          <ConversationRow key={index} conversation={conversation} />
        ))}
      />
      {isTemplateFirst && templateSection}
      {situations.length > 0 && <SituationResults situations={situations} />}
      {!isTemplateFirst && templateSection}
    </>
  );
});
