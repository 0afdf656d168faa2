import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useCallback } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ThemeList } from '../../components/practice/ThemeList';
import { SearchButton } from '../../components/search/SearchButton';
import { TopicList } from '../../components/search/TopicList';
import { SelfCheckCard } from '../../components/selfCheck/SelfCheckCard';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Skeleton } from '../../components/ui/Skeleton';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore, useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const loadSeenIds = usePracticeStore((state) => state.loadSeenIds);
  const loadSelfCheck = useSelfCheckStore((state) => state.loadLatestSelfCheck);
  const loadStatus = useLoadOnFocus(
    useCallback(
      () => Promise.allSettled([loadSeenIds(), loadSelfCheck()]),
      [loadSeenIds, loadSelfCheck],
    ),
  );
  // The rows render once, with their counts and marks. A failed read does not block practice.
  if (loadStatus === 'loading')
    return (
      <Screen>
        <SearchButton />
        <Skeleton rowCount={6} />
      </Screen>
    );

  return (
    <Screen>
      <SearchButton />
      <ReadProblemNotice />
      <SelfCheckCard />
      <ListRow
        icon={Bookmark}
        tone="accent"
        title={translate('phrases.title')}
        subtitle={translate('phrases.subtitle')}
        onPress={() => navigation.navigate('Phrases')}
      />
      <SectionHeading title={translate('practice.themesHeading')} />
      <ThemeList />
      <TopicList />
    </Screen>
  );
}
