import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useEffect } from 'react';

import { RESULT_MAX_COUNT } from '../../domain/search/searchIndex';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { searchSituations } from '../../content/situationSearch';
import { FilteredSituationRows } from '../practice/FilteredSituationRows';
import { ThemeGrid } from '../practice/ThemeGrid';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

/** The summary is announced after this pause in typing, so that it does not interrupt key echo. */
const ANNOUNCEMENT_DELAY_MS = 800;

function getSummary(count: number): string {
  if (count === 0) return translate('search.noMatch.title');
  return translate(count < RESULT_MAX_COUNT ? 'search.resultCount' : 'search.closestResults', {
    count,
  });
}

/** Needs the built index. It is memoized so that a deferred `query` keeps it out of a keystroke. */
export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { accessibility } = useServices();
  const situations = searchSituations(query);
  const summary = getSummary(situations.length);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => accessibility.announceMessage(summary),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [accessibility, query, summary]);

  if (situations.length === 0) {
    return (
      <>
        <EmptyState icon={SearchX} title={summary} body={translate('search.noMatch.body')} />
        <ThemeGrid />
      </>
    );
  }

  return (
    <>
      <AppText role="heading" variant="label" color="textMuted">
        {summary}
      </AppText>
      <FilteredSituationRows situations={situations} />
    </>
  );
});
