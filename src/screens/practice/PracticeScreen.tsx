import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ThemeList } from '../../components/practice/ThemeList';
import { SearchButton } from '../../components/search/SearchButton';
import { TopicList } from '../../components/search/TopicList';
import { SelfCheckCard } from '../../components/selfCheck/SelfCheckCard';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  useLoadOnFocus(usePracticeStore((state) => state.load));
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
