import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { CrisisOffer } from '../../components/forms/CrisisOffer';
import { Screen } from '../../components/layout/Screen';
import { TopicList } from '../../components/practice/TopicList';
import { useLoadSituationMarks } from '../../components/practice/useLoadSituationMarks';
import { SearchCrisisCard } from '../../components/search/SearchCrisisCard';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { useSearchableConversations } from '../../components/search/useSearchableConversations';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Skeleton } from '../../components/ui/Skeleton';
import { cleanText, findTextProblem } from '../../domain/common/text';
import { type CrisisSignal, detectCrisisText } from '../../domain/crisis/crisisText';
import { QUERY_MAX_LENGTH } from '../../domain/search/queryTerms';
import { useOpenCrisis } from '../../hooks/useOpenCrisis';
import { useThemeFilter } from '../../hooks/useThemeFilter';
import { translate } from '../../i18n/translate';

/** Replaces a query that is a crisis `statement`, whose words would match unrelated situations. */
const CRISIS_QUERY = 'suicídio';

/**
 * Checks only the first `QUERY_MAX_LENGTH` characters, so that a long pasted text takes no longer.
 */
function detectQueryCrisis(query: string): CrisisSignal | null {
  return query === '' ? null : detectCrisisText(query.slice(0, QUERY_MAX_LENGTH));
}

/** The query exists only in this component's state: not in a draft, a route param or storage. */
export function SearchScreen(): ReactElement {
  const openCrisis = useOpenCrisis();
  const [input, setInput] = useState('');
  const deferredInput = useDeferredValue(input);
  const { query, problem, crisisSignal } = useMemo(() => {
    const text = cleanText(deferredInput);
    return {
      query: text,
      problem: findTextProblem(text, QUERY_MAX_LENGTH),
      crisisSignal: detectQueryCrisis(text),
    };
  }, [deferredInput]);
  const { isThemeVisible, loadStatus } = useThemeFilter();
  const searchableConversations = useSearchableConversations();
  useLoadSituationMarks();

  function submitQuery(): void {
    if (detectQueryCrisis(cleanText(input)) === 'statement') openCrisis('unsavedText');
  }

  function renderContent(): ReactElement {
    if (problem === 'tooLong') {
      return (
        <Notice
          message={translate('common.textProblem.tooLong', { maxLength: QUERY_MAX_LENGTH })}
        />
      );
    }
    if (problem === 'blank') {
      return (
        <>
          <AppText variant="caption" color="textMuted">
            {translate('search.hint')}
          </AppText>
          <SectionHeading title={translate('practice.sections.topics')} />
          <TopicList />
        </>
      );
    }
    if (loadStatus === 'loading') return <Skeleton />;
    return (
      <SearchResults
        query={crisisSignal === 'statement' ? CRISIS_QUERY : query}
        searchableConversations={searchableConversations}
        isThemeVisible={isThemeVisible}
      />
    );
  }

  return (
    <Screen>
      <SearchField query={input} onChange={setInput} onSubmit={submitQuery} />
      {crisisSignal === 'statement' && (
        <SearchCrisisCard onOpenCrisis={() => openCrisis('unsavedText')} />
      )}
      {crisisSignal === 'concern' && <CrisisOffer onOpenCrisis={() => openCrisis()} />}
      {renderContent()}
    </Screen>
  );
}
