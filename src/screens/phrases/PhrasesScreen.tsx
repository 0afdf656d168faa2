import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { CrisisOffer } from '../../components/forms/CrisisOffer';
import { ListScreen } from '../../components/layout/ListScreen';
import { PhraseRow } from '../../components/phrases/PhraseRow';
import { ChooseThemeButton } from '../../components/practice/ChooseThemeButton';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextField } from '../../components/ui/TextField';
import { TextLink } from '../../components/ui/TextLink';
import { filterPhrases } from '../../content/phraseContent';
import { useCrisisText } from '../../hooks/useCrisisText';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useSearchInput } from '../../hooks/useSearchInput';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function PhrasesScreen(): ReactElement {
  const navigation = useNavigation();
  const phrases = usePhraseStore((state) => state.phrases);
  const loadStatus = useLoadOnFocus(usePhraseStore((state) => state.loadPhrases));
  const search = useSearchInput();
  const query = useDeferredValue(search.query);
  const crisis = useCrisisText([query], 'save');
  const matches = useMemo(() => filterPhrases(phrases, query), [phrases, query]);
  const hasSeveral = phrases.length > 1;

  return (
    <ListScreen
      isGrouped
      items={loadStatus === 'loading' || search.isTooLong ? [] : matches}
      getKey={({ id }) => id}
      renderItem={(phrase) => <PhraseRow phrase={phrase} />}
      actions={
        <Button
          variant={phrases.length > 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={translate('phrases.own.add')}
          onPress={() => navigation.navigate('PhraseEditor', {})}
        />
      }
    >
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {(hasSeveral || search.field.value !== '') && (
          <TextField {...search.field} label={translate('phrases.search.field')} />
        )}
        {crisis.hasSignal && <CrisisOffer onOpenCrisis={crisis.openCrisis} />}
        {hasSeveral && query === '' && (
          <TextLink
            icon={ArrowUpDown}
            label={translate('phrases.order.open')}
            onPress={() => navigation.navigate('PhraseOrder')}
            className="-my-2"
          />
        )}
        {phrases.length === 0 && (
          <EmptyState
            icon={Bookmark}
            title={translate('phrases.empty.title')}
            body={translate('phrases.empty.body')}
          >
            <ChooseThemeButton />
          </EmptyState>
        )}
        {phrases.length > 0 && matches.length === 0 && (
          <EmptyState
            icon={Search}
            title={translate('phrases.search.emptyTitle')}
            body={translate('phrases.search.emptyBody')}
          />
        )}
      </LoadGate>
    </ListScreen>
  );
}
