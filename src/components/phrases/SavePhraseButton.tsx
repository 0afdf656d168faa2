import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { createPhraseId } from '../../domain/practice/phrases';
import { useAction } from '../../hooks/useAction';
import { useScrollToView } from '../../hooks/useScrollToView';
import { useServices } from '../../hooks/useServices';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { isSavedPhrase } from '../../schemas/ownPhrase';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { TextLink } from '../ui/TextLink';

/**
 * Saves `source` as a phrase. Render it inside an `ActionRow`. It is not a toggle, because a second
 * tap would remove the phrase together with its `customText`.
 */
export function SavePhraseButton({ source }: { source: PhraseSource }): ReactElement {
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const linkRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  const savePhrase = usePhraseStore((state) => state.savePhrase);
  const save = useAction(async () => {
    await savePhrase(source);
    scrollToView(linkRef);
    accessibility.announceMessage(translate('phrases.saved'));
  });
  // A restored phrase can have any id, so the comparison uses its source.
  const isSaved = usePhraseStore(({ phrases }) =>
    phrases
      .filter(isSavedPhrase)
      .some((phrase) => createPhraseId(phrase) === createPhraseId(source)),
  );
  const saveLabel = translate(source.isFollowUp ? 'phrases.saveFollowUp' : 'phrases.save');

  return (
    <>
      <View ref={linkRef} collapsable={false} className="max-w-full">
        <TextLink
          icon={isSaved ? BookmarkCheck : Bookmark}
          tone={isSaved ? 'accent' : 'primary'}
          label={isSaved ? translate('phrases.openSaved') : saveLabel}
          onPress={
            isSaved
              ? () => navigation.navigate('Phrases', undefined, { pop: true })
              : save.runAction
          }
        />
      </View>
      {save.error && (
        <View className="w-full pb-3">
          <SaveErrorNotice error={save.error} />
        </View>
      )}
    </>
  );
}
