import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { useLoadSituationMarks } from '../../components/practice/useLoadSituationMarks';
import { SearchCrisisCard } from '../../components/search/SearchCrisisCard';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { TopicList } from '../../components/practice/TopicList';
import { LoadGate } from '../../components/storage/LoadGate';
import { AppText } from '../../components/ui/AppText';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { detectCrisisText } from '../../domain/crisis/crisisText';
import { isSearchable } from '../../domain/search/searchIndex';
import { useAppearance } from '../../hooks/useAppearance';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { translate } from '../../i18n/translate';
import { buildSearchIndex } from '../../content/situationSearch';

/** The query exists only in this component's state: not in a draft, a route param or storage. */
export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { colorScheme } = useAppearance();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const loadStatus = useLoadOnFocus(buildSearchIndex);
  useLoadSituationMarks();

  function openCrisis(): void {
    Keyboard.dismiss();
    navigation.navigate('Crisis', { reason: 'unsavedText', isDark: colorScheme === 'dark' });
  }

  function submitQuery(): void {
    if (detectCrisisText(query) === 'statement') openCrisis();
  }

  function renderContent(): ReactElement {
    if (detectCrisisText(deferredQuery)) return <SearchCrisisCard onOpenCrisis={openCrisis} />;
    if (isSearchable(deferredQuery)) {
      return (
        <LoadGate status={loadStatus}>
          <SearchResults query={deferredQuery} />
        </LoadGate>
      );
    }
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

  return (
    <Screen>
      <SearchField query={query} onChange={setQuery} onSubmit={submitQuery} />
      {renderContent()}
    </Screen>
  );
}
