import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { ListScreen } from '../../components/layout/ListScreen';
import { PhraseRow } from '../../components/phrases/PhraseRow';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function PhrasesScreen(): ReactElement {
  const navigation = useNavigation();
  const phrases = usePhraseStore((state) => state.phrases);
  const loadStatus = useLoadOnFocus(usePhraseStore((state) => state.loadPhrases));

  return (
    <ListScreen
      items={loadStatus === 'loading' ? [] : phrases}
      getKey={({ id }) => id}
      renderItem={(phrase) => <PhraseRow phrase={phrase} />}
    >
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {phrases.length > 0 ? (
          <AppText color="textMuted">{translate('phrases.introduction')}</AppText>
        ) : (
          <EmptyState
            icon={Bookmark}
            title={translate('phrases.empty.title')}
            body={translate('phrases.empty.body')}
          >
            <Button
              label={translate('phrases.empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true })}
            />
          </EmptyState>
        )}
      </LoadGate>
    </ListScreen>
  );
}
