import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';

interface SavePhraseButtonProps {
  situationId: string;
  optionIndex: number;
}

/** It is no toggle: a second tap must not remove the phrase and the user's rewrite with it. */
export function SavePhraseButton({
  situationId,
  optionIndex,
}: SavePhraseButtonProps): ReactElement {
  const navigation = useNavigation();
  const save = useAction(usePhraseStore((state) => state.savePhrase));
  const isSaved = usePhraseStore(({ phrases }) =>
    phrases.some(
      (phrase) => phrase.situationId === situationId && phrase.optionIndex === optionIndex,
    ),
  );

  return (
    <View>
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        {isSaved && <StatusLine message={translate('phrases.saved')} />}
        <TextLink
          icon={isSaved ? undefined : Bookmark}
          label={translate(isSaved ? 'phrases.open' : 'phrases.save')}
          onPress={() =>
            isSaved
              ? navigation.navigate('Phrases', undefined, { pop: true })
              : save.runAction(situationId, optionIndex)
          }
        />
      </View>
      {save.error && (
        <View className="mt-2">
          <SaveErrorNotice error={save.error} />
        </View>
      )}
    </View>
  );
}
