import { memo, type ReactElement } from 'react';

import { cleanText, findTextProblem } from '../../domain/common/text';
import { QUERY_MAX_LENGTH } from '../../domain/search/queryTerms';
import { useOpenCrisis } from '../../hooks/useOpenCrisis';
import { useThemeFilter } from '../../hooks/useThemeFilter';
import { translate } from '../../i18n/translate';
import { CrisisOffer } from '../forms/CrisisOffer';
import { TopicList } from '../practice/TopicList';
import { useLoadSituationMarks } from '../practice/useLoadSituationMarks';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { Skeleton } from '../ui/Skeleton';
import { detectQueryCrisis } from './detectQueryCrisis';
import { SearchCrisisCard } from './SearchCrisisCard';
import { SearchResults } from './SearchResults';
import { useSearchableConversations } from './useSearchableConversations';

/** Replaces a query that is a crisis `statement`, whose words would match unrelated situations. */
const CRISIS_QUERY = 'suicídio';

/** Renders everything below the search field: crisis guidance, and the topics or the results. */
export const SearchContent = memo(function SearchContent({
  input,
}: {
  input: string;
}): ReactElement {
  const openCrisis = useOpenCrisis();
  const { isThemeVisible, loadStatus } = useThemeFilter();
  const searchableConversations = useSearchableConversations();
  useLoadSituationMarks();
  const query = cleanText(input);
  const problem = findTextProblem(query, QUERY_MAX_LENGTH);
  const crisisSignal = detectQueryCrisis(query);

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
    <>
      {crisisSignal === 'statement' && (
        <SearchCrisisCard onOpenCrisis={() => openCrisis('unsavedText')} />
      )}
      {crisisSignal === 'concern' && <CrisisOffer onOpenCrisis={() => openCrisis()} />}
      {renderContent()}
    </>
  );
});
