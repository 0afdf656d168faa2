import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createPhraseId } from '../../domain/practice/phrases';
import { useAction } from '../../hooks/useAction';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';

/**
 * Saves `source` as a phrase. It goes inside `ActionRow`. It is not a toggle, because a second tap
 * would remove the phrase together with the user's rewrite.
 */
export function SavePhraseButton({ source }: { source: PhraseSource }): ReactElement {
  const navigation = useNavigation();
  const save = useAction(usePhraseStore((state) => state.savePhrase));
  // A restored phrase can have any id, so the comparison uses its source.
  const isSaved = usePhraseStore(({ phrases }) =>
    phrases.some((phrase) => createPhraseId(phrase) === createPhraseId(source)),
  );
  const saveLabel = translate(source.isFollowUp ? 'phrases.saveFollowUp' : 'phrases.save');

  return (
    <>
      {isSaved && (
        <View className="min-h-12 max-w-full flex-row items-center">
          <StatusLine
            message={translate(source.isFollowUp ? 'phrases.savedFollowUp' : 'phrases.saved')}
          />
        </View>
      )}
      <TextLink
        icon={isSaved ? undefined : Bookmark}
        label={isSaved ? translate('phrases.open') : saveLabel}
        onPress={() =>
          isSaved
            ? navigation.navigate('Phrases', undefined, { pop: true })
            : save.runAction(source)
        }
      />
      {save.error && (
        <View className="w-full pb-3">
          <SaveErrorNotice error={save.error} />
        </View>
      )}
    </>
  );
}
